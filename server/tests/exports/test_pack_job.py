from contextlib import suppress
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import time_machine
from psycopg.errors import AdminShutdown
from sqlalchemy import update

from shiftproof.exports.rendering import RenderedPdf
from shiftproof.jobs.inspection_packs import MAX_ATTEMPT_COUNT, purge_expired_packs
from shiftproof.models.exports import InspectionPack
from shiftproof.models.organisation import Membership
from shiftproof.services.inspection_packs import delete_org_exports, get_export_directory
from tests.support.exports import build_pack, download_pack, list_packs, request_pack, run_pack_job
from tests.support.members import delete_account

RENDER_PACK = "shiftproof.jobs.inspection_packs.render_pack"
EMPTY_PDF = RenderedPdf(bytearray(b"%PDF"), 1)


def get_status(member):
    [pack] = list_packs(member)
    return pack["status"]


def list_files(settings, tenant):
    return list(get_export_directory(settings, tenant.org_id).glob("*"))


def kill_job_while_rendering(client):
    with patch(RENDER_PACK, side_effect=SystemExit), suppress(SystemExit):
        run_pack_job(client)


def travel_forward(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def expire_packs(session):
    session.execute(update(InspectionPack).values(expires_at=datetime.now(UTC)))
    session.commit()


def test_ready_pack_states_its_size(tenant):
    content = download_pack(tenant.admin, build_pack(tenant.admin)).content

    [pack] = list_packs(tenant.admin)

    assert (pack["status"], pack["pageCount"], pack["sizeBytes"]) == ("ready", 2, len(content))


def test_progress_is_visible_while_rendering(tenant):
    listed_packs = []

    def render(_session, _settings, _caller, _pack, report_progress):
        report_progress(40)
        listed_packs.extend(list_packs(tenant.admin))
        return EMPTY_PDF

    with patch(RENDER_PACK, render):
        build_pack(tenant.admin)

    assert [(pack["status"], pack["progressPercent"]) for pack in listed_packs] == [("running", 40)]


def test_process_builds_one_pack_at_a_time(client, tenant):
    statuses = []

    def render(*_arguments):
        run_pack_job(client)
        statuses.append(sorted(pack["status"] for pack in list_packs(tenant.admin)))
        return EMPTY_PDF

    request_pack(tenant.admin)
    with patch(RENDER_PACK, render):
        build_pack(tenant.admin)

    assert statuses[0] == ["queued", "running"]


def test_leased_pack_is_not_claimed(client, tenant):
    request_pack(tenant.admin)
    kill_job_while_rendering(client)

    run_pack_job(client)

    assert get_status(tenant.admin) == "running"


def test_killed_workers_pack_is_built_after_its_lease(client, tenant):
    request_pack(tenant.admin)
    kill_job_while_rendering(client)

    with travel_forward(minutes=3):
        run_pack_job(client)

    assert get_status(tenant.admin) == "ready"


def test_pack_that_kills_every_worker_fails(client, tenant):
    request_pack(tenant.admin)

    for attempt_index in range(MAX_ATTEMPT_COUNT + 1):
        with travel_forward(minutes=3 * attempt_index, seconds=1):
            kill_job_while_rendering(client)

    assert get_status(tenant.admin) == "failed"


def test_rendering_error_fails_the_pack(tenant):
    with patch(RENDER_PACK, side_effect=OSError):
        build_pack(tenant.admin)

    assert get_status(tenant.admin) == "failed"


def test_pack_is_built_after_a_database_outage(client, tenant):
    with patch(RENDER_PACK, side_effect=AdminShutdown):
        build_pack(tenant.admin)

    with travel_forward(minutes=3):
        run_pack_job(client)

    assert get_status(tenant.admin) == "ready"


def test_failed_pack_is_built_after_a_retry(client, tenant):
    with patch(RENDER_PACK, side_effect=OSError):
        pack_id = build_pack(tenant.admin)

    tenant.admin.post(f"/inspection-packs/{pack_id}/retry")
    run_pack_job(client)

    assert get_status(tenant.admin) == "ready"


def test_pack_of_a_removed_member_fails(client, session, tenant):
    request_pack(tenant.supervisor)
    session.execute(
        update(Membership).filter_by(user_id=tenant.supervisor.user_id).values(active=False)
    )
    session.commit()

    run_pack_job(client)

    assert get_status(tenant.admin) == "failed"


def test_expired_pack_is_refused(session, tenant):
    pack_id = build_pack(tenant.admin)
    expire_packs(session)

    assert download_pack(tenant.admin, pack_id).json()["code"] == "pack_expired"


def test_purge_removes_only_expired_files(session, settings, tenant):
    build_pack(tenant.admin)
    expire_packs(session)
    recent_pack_id = build_pack(tenant.admin)

    purge_expired_packs(session, settings)

    assert [path.stem for path in list_files(settings, tenant)] == [recent_pack_id]


def test_deletion_keeps_another_organisations_files(session, settings, tenant, other_tenant):
    build_pack(other_tenant.admin)

    delete_org_exports(session, settings, tenant.org_id)
    session.commit()

    assert len(list_files(settings, other_tenant)) == 1


def test_pack_deleted_while_rendering_leaves_no_file(session, settings, tenant):
    def render(*_arguments):
        delete_org_exports(session, settings, tenant.org_id)
        session.commit()
        return EMPTY_PDF

    with patch(RENDER_PACK, render):
        build_pack(tenant.admin)

    assert list_files(settings, tenant) == []


def test_account_deletion_removes_the_organisations_packs(settings, tenant):
    build_pack(tenant.supervisor)

    delete_account(tenant.supervisor)

    assert list_files(settings, tenant) == []
