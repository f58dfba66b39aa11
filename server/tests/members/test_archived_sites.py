from tests.support.entries import create_handover_entry, create_incident_entry
from tests.support.sync import apply_entries, create_edit_entry, pull_documents
from tests.support.time_entries import create_work_session


def test_work_that_arrives_after_archiving_is_stored(tenant):
    clock_in, clock_out = create_work_session()
    apply_entries(tenant.admin, [create_edit_entry("sites", tenant.site_id, archived=True)])

    entries = [clock_in, create_incident_entry(), clock_out, create_handover_entry(clock_out)]
    apply_entries(tenant.worker, entries)

    collections = ["timeEntries", "incidents", "handovers"]
    assert [len(pull_documents(tenant.admin, name)) for name in collections] == [2, 1, 1]
