import pytest

from tests.support.accounts import register_user


@pytest.fixture
def tokens(client, email):
    return register_user(client, email=email).json()
