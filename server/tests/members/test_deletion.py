from dataclasses import dataclass, replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from shiftproof.domain.enums import Role
from shiftproof.domain.ids import derive_former_member_id
from shiftproof.jobs import deletions
from shiftproof.models.departures import PendingDeletion
from shiftproof.models.organisation import Site
from shiftproof.services.inspection_packs import get_export_directory
from shiftproof.services.tokens import decode_token, encode_token
from tests.support.accounts import get_refusal, send_invite
from tests.support.entries import (
    create_comment_entry,
    create_completion_moves,
    create_media_entry,
    create_team_entry,
    push_task,
)
from tests.support.media import encode_image, upload_file
from tests.support.members import (
    delete_account,
    find_tables_containing,
    pull_member,
    remove_member,
    run_job,
)
from tests.support.rows import RowFactory, store_rows
from tests.support.runs import prepare_run
from tests.support.sync import (
    apply_entries,
    create_edit_entry,
    create_entry,
    pull_documents,
    pull_page,
)
from tests.support.templates import create_item, create_template
from tests.support.tenants import SITE_LAT, MemberClient, Tenant, create_member, create_tenant
from tests.support.time_entries import (
    create_clock_in,
    create_clock_out,
    create_location_fix,
    create_work_session,
    get_instant,
)
from tests.support.time_reviews import create_correction, push_flagged_clock_in

LOCATION_FIX = create_location_fix(lat=51.5987654, lng=-0.1298765)
REASON = "Delayed at the fracture clinic"
SIGNATURE = encode_image("PNG", (311, 97))
REPLACED_SIGNATURE = encode_image("PNG", (313, 97))
PHOTO = encode_image()


@dataclass
class DepartingUser:
    member: MemberClient
    name: str
    email: str
    signature_id: str
    photo_id: str


@dataclass
class Deletion:
    tenant: Tenant
    departing_user: DepartingUser
    # The page that a colleague's device pulls after the deletion.
    colleague_page: dict


def attach_file(member, parent_collection, parent_id, kind, content):
    entry = create_media_entry(parent_collection, parent_id, kind=kind)
    apply_entries(member, [entry])
    assert upload_file(member, entry["docId"], content).is_success
    return entry["docId"]


def push_signed_run(tenant, member, name):
    """Return the id of the run's signature, which replaced another."""
    items = [create_item(kind="signature", guidance=f"Ask {name}")]
    run = prepare_run(member, create_template(tenant.admin, items))
    apply_entries(member, [run.create_start(locationFix=LOCATION_FIX), run.create_answer(0, True)])
    parent = ("responses", run.get_response_id(0))
    replaced_id = attach_file(member, *parent, "signature", REPLACED_SIGNATURE)
    apply_entries(member, [create_entry("media", None, replaced_id)])
    signature_id = attach_file(member, *parent, "signature", SIGNATURE)
    abandonment = run.create_abandonment()
    abandonment["payload"]["reason"] = REASON
    apply_entries(member, [abandonment])
    return signature_id


def push_work_session(member):
    clock_in = create_clock_in(locationFix=LOCATION_FIX, reason=REASON)
    clock_out = create_clock_out(clock_in, locationFix=LOCATION_FIX, reason=REASON)
    apply_entries(member, [clock_in, clock_out])


def create_departing_user(client, tenant):
    """A supervisor of both sites, with records of every kind and mentions by colleagues."""
    name = f"Zoë O'Q{uuid4().hex[:8]}"
    site_ids = [tenant.site_id, tenant.other_site_id]
    member = create_member(client, tenant.org_id, site_ids, Role.SUPERVISOR, name)
    email = member.get("/me").json()["email"]
    push_work_session(member)
    flagged_clock_in = push_flagged_clock_in(member, hour=30)
    apply_entries(tenant.admin, [create_correction(flagged_clock_in, 30, 34, reason=REASON)])
    other_site_member = replace(member, site_id=tenant.other_site_id)
    store_rows(other_site_member, RowFactory(other_site_member, 90).create_site_history())
    task_id = push_task(tenant.admin, title=f"Call {name.upper()}", assigneeId=member.user_id)
    photo_id = attach_file(member, "tasks", task_id, "photo", PHOTO)
    apply_entries(member, create_completion_moves(task_id, locationFix=LOCATION_FIX))
    apply_entries(tenant.colleague, [create_comment_entry(task_id, f"Ask {name} ({email})")])
    push_task(member, assigneeId=tenant.worker.user_id)
    supervisor_edit = create_edit_entry("sites", tenant.site_id, supervisorId=member.user_id)
    apply_entries(tenant.admin, [create_team_entry([member.user_id]), supervisor_edit])
    assert send_invite(member).is_success
    return DepartingUser(member, name, email, push_signed_run(tenant, member, name), photo_id)


@pytest.fixture
def departing_user(client, tenant):
    return create_departing_user(client, tenant)


@pytest.fixture(scope="module")
def deletion(client):
    """One finished deletion, shared by the tests that only read its result."""
    tenant = create_tenant(client)
    departing_user = create_departing_user(client, tenant)
    cursor = pull_page(tenant.colleague)["cursor"]
    delete_account(departing_user.member)
    return Deletion(tenant, departing_user, pull_page(tenant.colleague, cursor))


def list_stored_files(settings, org_id):
    paths = (settings.media_directory / str(org_id)).rglob("*")
    return [path.read_bytes() for path in paths if path.is_file()]


def test_no_table_holds_personal_data(tenant, session, departing_user):
    coordinates = [str(LOCATION_FIX["lat"]), str(LOCATION_FIX["lng"])]
    texts = [*departing_user.name.split()[1:], departing_user.email, REASON, *coordinates]
    assert all(find_tables_containing(session, text, tenant.org_id) for text in texts)

    delete_account(departing_user.member)

    tables = {text: find_tables_containing(session, text, tenant.org_id) for text in texts}
    assert tables == {text: [] for text in texts}


def test_user_id_remains_only_on_the_empty_user_row(session, deletion):
    user_id = str(deletion.departing_user.member.user_id)

    assert find_tables_containing(session, user_id, deletion.tenant.org_id) == ["users"]


def test_media_store_keeps_the_photo_and_no_signature(tenant, settings, departing_user):
    assert len(list_stored_files(settings, tenant.org_id)) == 3

    delete_account(departing_user.member)

    assert list_stored_files(settings, tenant.org_id) == [PHOTO]


def test_photo_is_still_served(deletion):
    assert deletion.tenant.admin.get(f"/media/{deletion.departing_user.photo_id}").content == PHOTO


def test_colleagues_receive_the_signatures_deletion(deletion):
    deleted_ids = [row["id"] for row in deletion.colleague_page["deletions"]]

    assert deleted_ids == [deletion.departing_user.signature_id]


def test_colleagues_receive_their_text_without_the_name(deletion):
    [comment] = deletion.colleague_page["documents"]["comments"]

    assert comment["body"] == "Ask Former member (Former member)"


def test_deleted_users_share_one_former_member(tenant):
    for member in (tenant.worker, tenant.colleague):
        push_work_session(member)
        delete_account(member)

    [user_id] = {entry["userId"] for entry in pull_documents(tenant.admin, "timeEntries")}
    assert pull_member(tenant.admin, user_id)["displayName"] == "Former member"


def sum_worked_minutes(reader):
    period = {"fromDate": str(get_instant(-24).date()), "toDate": str(get_instant(48).date())}
    people = reader.get("/timesheets", params=period).json()["people"]
    return sum(person["workedMinutes"] for person in people)


def test_attendance_totals_are_unchanged(tenant, departing_user):
    """The two people's sessions overlap each other, and two of the worker's overlap as well."""
    apply_entries(tenant.worker, create_work_session(8, 16))
    apply_entries(tenant.worker, create_work_session(7, 10))
    minutes_before = sum_worked_minutes(tenant.admin)

    delete_account(departing_user.member)
    delete_account(tenant.worker)

    assert sum_worked_minutes(tenant.admin) == minutes_before == (8 + 4 + 9) * 60


def test_stored_exports_are_removed(tenant, settings):
    export_path = get_export_directory(settings, tenant.org_id) / "pack.pdf"
    export_path.parent.mkdir(parents=True)
    export_path.write_bytes(b"%PDF")

    delete_account(tenant.worker)

    assert not export_path.exists()


def test_colleagues_time_entries_are_unchanged(tenant):
    push_work_session(tenant.colleague)
    time_entries = pull_documents(tenant.colleague, "timeEntries")

    delete_account(tenant.worker)

    assert pull_documents(tenant.colleague, "timeEntries") == time_entries


def test_site_keeps_its_centre(session, deletion):
    assert session.get(Site, deletion.tenant.site_id).lat == SITE_LAT


def test_organisation_that_removed_the_user_is_covered(tenant, session, departing_user):
    remove_member(tenant.admin, departing_user.member)

    delete_account(departing_user.member)

    assert find_tables_containing(session, departing_user.name, tenant.org_id) == []


def test_interrupted_deletion_resumes(client, tenant, session, departing_user, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(deletions.files, "remove_author_files", raise_disk_error)
        with pytest.raises(OSError, match="disk"):
            delete_account(departing_user.member)
    session.execute(update(PendingDeletion).values(next_attempt_at=datetime.now(UTC)))
    session.commit()

    run_job(client, deletions.delete_due_accounts)

    assert find_tables_containing(session, str(departing_user.member.user_id), tenant.org_id) == [
        "users"
    ]


def raise_disk_error(*_arguments):
    raise OSError("disk is unavailable")


def test_refresh_reports_the_deletion(client, tenant, settings):
    claims = decode_token(settings, "access", tenant.worker.access_token)
    token = encode_token(settings, "refresh", claims.user_id, claims.auth_session_id, 0)

    delete_account(tenant.worker)

    response = client.post("/auth/refresh", json={"refreshToken": token})
    assert get_refusal(response) == (401, "account_deleted")


def test_former_member_cannot_be_given_access(tenant):
    delete_account(tenant.worker)
    path = f"/members/{derive_former_member_id(tenant.org_id)}"

    response = tenant.admin.request("PUT", path, json={"role": "admin", "siteIds": []})

    assert response.status_code == 404
