from tests.support.sync import create_entry, push_entries


def test_invalid_entry_is_rejected_without_failing_the_request(tenant):
    entry = create_entry("regions", {"action": "create"})

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]
