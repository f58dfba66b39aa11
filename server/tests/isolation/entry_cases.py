"""The isolation cases of every collection, named "collection field".

Each builds an entry from two `SiteRecords`: the named field holds an id of `target`, and every
other field an id of `own`. With the same records as both, the entry is valid.
"""

from pydantic_core import to_jsonable_python

from tests.support.entries import (
    create_comment_entry,
    create_handover_entry,
    create_incident_entry,
    create_media_entry,
    create_move,
    create_region_entry,
    create_resolution,
    create_shift_entry,
    create_site_entry,
    create_task_edit,
    create_task_entry,
    create_team_entry,
)
from tests.support.runs import RunEntries, prepare_run
from tests.support.site_records import (
    START_HOURS,
    create_acknowledgement_entry,
    create_immediate_clock_out,
)
from tests.support.sync import create_edit_entry, create_entry
from tests.support.templates import create_item, create_template_entry, create_version_entry
from tests.support.time_entries import create_clock_in, create_location_fix
from tests.support.time_reviews import create_approval

# Only the server writes these.
READ_ONLY_COLLECTIONS = ["members", "auditEvents"]


def reuse_id(entry, doc_id):
    return entry | {"docId": to_jsonable_python(doc_id)}


def create_clock_out_approval(own, target):
    clock_out = own.push_clock_out()
    clock_in = {"docId": clock_out["payload"]["clockInId"]}
    named_clock_out = clock_out if target is own else target.push_clock_out()
    return create_approval(clock_in, clockOutId=named_clock_out["docId"])


def create_versioned_entry(own, target, create_run_entry):
    run = own.push_run()
    template = run.template if target is own else target.push_template()
    return create_run_entry(run, templateVersionId=template.version_id)


def create_answer(run, **overrides):
    return run.create_answer(0, 3, **overrides)


# The id belongs to one site, so members of the organisation's other sites are refused too.
SITE_CASES = {
    "sites docId of an edit": lambda own, target: create_edit_entry(
        "sites", target.member.site_id, radiusM=200
    ),
    "teams docId of an edit": lambda own, target: create_edit_entry(
        "teams", target.push_team(), name="Mine"
    ),
    "teams docId of a deletion": lambda own, target: create_entry(
        "teams", None, target.push_team()
    ),
    "teams memberIds": lambda own, target: create_team_entry(
        [own.member.user_id, target.member.user_id]
    ),
    "teams changes.memberIds": lambda own, target: create_edit_entry(
        "teams", own.push_team(), memberIds=[target.member.user_id]
    ),
    "templates docId of an edit": lambda own, target: create_edit_entry(
        "templates", target.push_template().id, active=False
    ),
    "templates siteIds": lambda own, target: create_template_entry(
        own.member, siteIds=[own.member.site_id, target.member.site_id]
    ),
    "templates changes.siteIds": lambda own, target: create_edit_entry(
        "templates", own.push_template().id, siteIds=[target.member.site_id]
    ),
    "templateVersions templateId": lambda own, target: create_version_entry(
        target.push_template().id, [create_item()]
    ),
    "shifts docId": lambda own, target: reuse_id(create_shift_entry(None), target.push_shift()),
    "shifts docId of an edit": lambda own, target: create_edit_entry(
        "shifts", target.push_shift(), cancelled=True
    ),
    "timeEntries docId": lambda own, target: reuse_id(
        create_clock_in(next(START_HOURS)), target.push_clock_in()["docId"]
    ),
    "timeEntries clockInId": lambda own, target: create_immediate_clock_out(target.push_clock_in()),
    "timeReviews docId": lambda own, target: reuse_id(
        create_approval(own.push_clock_in()), target.push_review()
    ),
    "timeReviews clockInId": lambda own, target: create_approval(target.push_clock_in()),
    "timeReviews clockOutId": create_clock_out_approval,
    "runs docId of a start": lambda own, target: target.push_run().create_start(),
    "runs docId of a location": lambda own, target: create_entry(
        "runs", {"action": "locate", "locationFix": create_location_fix()}, target.push_run().run_id
    ),
    "runs docId of a completion": lambda own, target: target.push_run().create_completion(),
    "runs docId of an abandonment": lambda own, target: target.push_run().create_abandonment(),
    "responses runId": lambda own, target: create_answer(target.push_run()),
    "tasks docId": lambda own, target: reuse_id(
        create_task_entry(source="handover"), target.push_task()
    ),
    "tasks docId of an edit": lambda own, target: create_task_edit(
        target.push_task(), {"assigneeId": own.member.user_id}
    ),
    "tasks docId of a move": lambda own, target: create_move(
        target.push_task(), "open", "in_progress"
    ),
    "comments docId": lambda own, target: reuse_id(
        create_comment_entry(own.push_task()), target.push_comment()
    ),
    "comments taskId": lambda own, target: create_comment_entry(target.push_task()),
    "incidents docId": lambda own, target: reuse_id(
        create_incident_entry(), target.push_incident()
    ),
    "incidents docId of a resolution": lambda own, target: create_resolution(
        target.push_incident()
    ),
    "handovers docId": lambda own, target: reuse_id(
        create_handover_entry(own.push_clock_out()), target.push_handover()
    ),
    "handovers fromTimeEntryId": lambda own, target: create_handover_entry(target.push_clock_out()),
    "handovers carriedTaskIds": lambda own, target: create_handover_entry(
        own.push_clock_out(), carriedTaskIds=[own.push_task(), target.push_task()]
    ),
    "handovers incidentIds": lambda own, target: create_handover_entry(
        own.push_clock_out(), incidentIds=[own.push_incident(), target.push_incident()]
    ),
    "acknowledgements handoverId": lambda own, target: create_acknowledgement_entry(
        target.push_handover(), own.member.user_id
    ),
    "media docId": lambda own, target: reuse_id(
        create_media_entry("tasks", own.push_task()), target.push_media()
    ),
    "media docId of a deletion": lambda own, target: create_entry(
        "media", None, target.push_media()
    ),
    "media docId of a discarded upload": lambda own, target: create_entry(
        "media", {"action": "discardUpload"}, target.push_media()
    ),
    "media parentId of a task": lambda own, target: create_media_entry("tasks", target.push_task()),
    "media parentId of an incident": lambda own, target: create_media_entry(
        "incidents", target.push_incident()
    ),
    "media parentId of a response": lambda own, target: create_media_entry(
        "responses", target.push_response()
    ),
}

# The id belongs to the whole organisation, so another organisation's admin is refused.
ORG_CASES = {
    "orgs docId": lambda own, target: create_edit_entry("orgs", target.member.org_id, name="Mine"),
    "regions docId": lambda own, target: reuse_id(create_region_entry(), target.push_region()),
    "regions docId of an edit": lambda own, target: create_edit_entry(
        "regions", target.push_region(), name="Mine"
    ),
    "regions docId of a deletion": lambda own, target: create_entry(
        "regions", None, target.push_region()
    ),
    "sites docId": lambda own, target: create_site_entry(target.member.site_id),
    "sites regionId": lambda own, target: create_site_entry(regionId=target.push_region()),
    "sites supervisorId": lambda own, target: create_site_entry(supervisorId=target.admin.user_id),
    "sites changes.regionId": lambda own, target: create_edit_entry(
        "sites", own.member.site_id, regionId=target.push_region()
    ),
    "sites changes.supervisorId": lambda own, target: create_edit_entry(
        "sites", own.member.site_id, supervisorId=target.admin.user_id
    ),
    "teams docId": lambda own, target: reuse_id(create_team_entry([]), target.push_team()),
    "templates docId": lambda own, target: reuse_id(
        create_template_entry(own.member), target.push_template().id
    ),
    "templateVersions docId": lambda own, target: reuse_id(
        create_version_entry(own.push_template().id, [create_item()]),
        target.push_template().version_id,
    ),
    "templateVersions baseVersionId": lambda own, target: create_version_entry(
        own.push_template().id, [create_item()], baseVersionId=target.push_template().version_id
    ),
    "shifts userId": lambda own, target: create_shift_entry(target.member.user_id),
    "shifts changes.userId": lambda own, target: create_edit_entry(
        "shifts", own.push_shift(), userId=target.member.user_id
    ),
    "runs templateVersionId of a start": lambda own, target: prepare_run(
        own.member, target.push_template()
    ).create_start(),
    "runs templateVersionId of a completion": lambda own, target: create_versioned_entry(
        own, target, RunEntries.create_completion
    ),
    "responses templateVersionId": lambda own, target: create_versioned_entry(
        own, target, create_answer
    ),
    "tasks assigneeId": lambda own, target: create_task_entry(assigneeId=target.member.user_id),
    "tasks changes.assigneeId": lambda own, target: create_task_edit(
        own.push_task(), {"assigneeId": target.member.user_id}
    ),
}
