from datetime import timedelta
from uuid import uuid4

from tests.support.runs import prepare_run
from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries
from tests.support.templates import create_item, create_template, create_version_entry
from tests.support.tenants import SITE_LAT, SITE_LNG


def pull_run(tenant):
    [run_document] = pull_documents(tenant.supervisor, "runs")
    return run_document


def test_two_offline_phones_share_one_run_with_both_answers(tenant, run, colleague_run):
    push_entries(tenant.worker, run.create_completed_run(4))
    push_entries(tenant.colleague, colleague_run.create_completed_run(3))

    responses = pull_documents(tenant.supervisor, "responses")

    assert {(row["runId"], row["value"]) for row in responses} == {
        (pull_run(tenant)["id"], 4),
        (pull_run(tenant)["id"], 3),
    }


def test_earliest_start_is_kept(tenant, run, colleague_run):
    apply_entries(tenant.worker, [run.create_start()])
    earlier_start = colleague_run.create_start(startedAt=run.instant - timedelta(minutes=5))

    apply_entries(tenant.colleague, [earlier_start])

    assert pull_run(tenant)["userId"] == str(tenant.colleague.user_id)


def test_first_completion_is_kept(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))

    push_entries(tenant.colleague, colleague_run.create_completed_run(3))

    assert pull_run(tenant)["endedBy"] == str(tenant.worker.user_id)


def test_completed_run_cannot_be_abandoned(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))

    assert push_entries(tenant.colleague, [colleague_run.create_abandonment()]) == ["superseded"]


def test_abandoned_daily_run_is_resumed_by_a_new_start(tenant, run):
    apply_entries(tenant.worker, [run.create_start(), run.create_abandonment(), run.create_start()])

    assert pull_run(tenant)["status"] == "in_progress"


def test_completion_with_an_unanswered_required_item_is_rejected(tenant, run):
    outcomes = push_entries(tenant.worker, [run.create_start(), run.create_completion()])

    assert outcomes == ["applied", "required_item_unanswered"]


def test_photo_answer_without_media_does_not_count_as_answered(tenant):
    run = prepare_run(tenant.worker, create_template(tenant.admin, [create_item(kind="photo")]))

    outcomes = push_entries(tenant.worker, run.create_completed_run(True))

    assert outcomes[-1] == "required_item_unanswered"


def test_daily_run_with_another_id_is_rejected(tenant, run):
    entry = run.create_start() | {"docId": str(uuid4())}

    assert push_entries(tenant.worker, [entry]) == ["invalid_entry"]


def test_run_dated_far_from_its_start_is_rejected(tenant, run):
    entry = run.create_start(schedule="adhoc", forDate=run.for_date - timedelta(days=5))

    assert push_entries(tenant.worker, [entry]) == ["invalid_entry"]


def test_run_of_another_organisations_template_is_forbidden(other_tenant, template):
    run = prepare_run(other_tenant.worker, template)

    assert push_entries(other_tenant.worker, [run.create_start()]) == ["forbidden"]


def test_server_evaluates_the_location_of_a_run(tenant, run):
    location_fix = {"lat": SITE_LAT + 0.01, "lng": SITE_LNG, "accuracyM": 10, "mocked": False}

    apply_entries(tenant.worker, [run.create_start(locationFix=location_fix)])

    assert pull_run(tenant)["insideFence"] is False


def test_offline_run_is_graded_as_answered_after_its_template_changes(tenant, template, run):
    stricter_items = [template.items[0] | {"max": 2}, create_item()]
    deactivation = {"action": "edit", "changes": {"active": False}, "updatedAt": run.instant}
    apply_entries(
        tenant.admin,
        [
            create_version_entry(template.id, stricter_items),
            create_entry("templates", deactivation, template.id),
        ],
    )

    apply_entries(tenant.worker, run.create_completed_run(4))

    assert pull_documents(tenant.supervisor, "responses")[0]["result"] == "pass"


def create_location_entry(run, lat):
    location_fix = {"lat": lat, "lng": SITE_LNG, "accuracyM": 10, "mocked": False}
    return create_entry("runs", {"action": "locate", "locationFix": location_fix}, run.run_id)


def test_abandoned_run_keeps_the_location_that_followed_its_start(tenant, run):
    entries = [run.create_start(), create_location_entry(run, SITE_LAT), run.create_abandonment()]

    apply_entries(tenant.worker, entries)

    assert pull_run(tenant)["insideFence"] is True


def test_later_location_does_not_replace_the_first(tenant, run, colleague_run):
    apply_entries(tenant.worker, [run.create_start(), create_location_entry(run, SITE_LAT)])

    push_entries(tenant.colleague, [create_location_entry(colleague_run, SITE_LAT + 1)])

    assert pull_run(tenant)["lat"] == SITE_LAT
