from uuid import uuid4


def register_user(client, **overrides):
    registration = {
        "displayName": "Maya Osei",
        "email": f"{uuid4().hex}@example.com",
        "password": "correct horse",
    }
    return client.post("/auth/register", json=registration | overrides)


def test_new_user_has_no_membership(client):
    assert register_user(client).json()["me"]["memberships"] == []
