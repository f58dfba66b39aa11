"""Creates records of every collection through the API, with text that a leak check can find."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import count

from sqlalchemy import delete

from shiftproof.domain.ids import derive_acknowledgement_id
from shiftproof.models.exports import InspectionPack
from tests.support.accounts import create_email_address, create_invite_code
from tests.support.entries import (
    create_comment_entry,
    create_completion_moves,
    create_handover_entry,
    create_incident_entry,
    create_media_entry,
    create_shift_entry,
    create_task_entry,
    create_team_entry,
    push_region,
)
from tests.support.exports import attach_photo, build_pack
from tests.support.media import encode_image
from tests.support.runs import prepare_run
from tests.support.sync import apply_entries, create_entry
from tests.support.templates import create_item, create_template
from tests.support.tenants import MemberClient, create_member
from tests.support.time_entries import create_clock_in, create_clock_out, create_location_fix
from tests.support.time_reviews import create_approval, push_flagged_clock_in

MARKER = "Confidential"
# Each work session starts a day before the previous one, so none falls inside an open one.
START_HOURS = count(-24, -24)


def change_payload(entry, **fields):
    return entry | {"payload": entry["payload"] | fields}


def create_immediate_clock_out(clock_in):
    return create_clock_out(clock_in, deviceTime=clock_in["payload"]["deviceTime"])


def create_acknowledgement_entry(handover_id, user_id):
    payload = {"action": "create", "handoverId": handover_id, "createdAt": datetime.now(UTC)}
    return create_entry(
        "acknowledgements", payload, derive_acknowledgement_id(handover_id, user_id)
    )


@dataclass
class SiteRecords:
    """Each method stores a new record at the member's site, and returns its id or its entry.

    `member` is the author where a record has one, and `admin` creates the rest. `text` fills their
    free-text fields.
    """

    member: MemberClient
    admin: MemberClient
    text: str

    def push(self, entry, author=None):
        apply_entries(author or self.member, [entry])
        return entry["docId"]

    def push_region(self):
        return push_region(self.admin)

    def push_team(self):
        return self.push(create_team_entry([self.member.user_id]), self.admin)

    def push_template(self):
        item = create_item(kind="number", min=0, max=5, required=False)
        return create_template(self.admin, [item])

    def push_shift(self):
        return self.push(create_shift_entry(self.member.user_id), self.admin)

    def push_clock_in(self):
        clock_in = create_clock_in(next(START_HOURS), reason=self.text)
        self.push(clock_in)
        return clock_in

    def push_clock_out(self):
        clock_out = create_immediate_clock_out(self.push_clock_in())
        self.push(clock_out)
        return clock_out

    def push_review(self):
        return self.push(create_approval(self.push_clock_in(), reason=self.text), self.admin)

    def push_run(self):
        run = prepare_run(self.member, self.push_template())
        self.push(run.create_start(locationFix=create_location_fix()))
        return run

    def push_response(self):
        return self.push(self.push_run().create_answer(0, 9, note=self.text))

    def push_task(self):
        entry = create_task_entry(title=self.text, assigneeId=self.member.user_id)
        return self.push(entry, self.admin)

    def push_comment(self):
        return self.push(create_comment_entry(self.push_task(), self.text))

    def push_incident(self, **fields):
        return self.push(change_payload(create_incident_entry(), description=self.text, **fields))

    def push_handover(self, **fields):
        return self.push(create_handover_entry(self.push_clock_out(), note=self.text, **fields))

    def push_acknowledgement(self):
        return self.push(create_acknowledgement_entry(self.push_handover(), self.member.user_id))

    def push_media(self):
        return self.push(create_media_entry("tasks", self.push_task()))


def create_site_records(tenant, role, site_id, text=MARKER):
    member = create_member(tenant.admin.client, tenant.org_id, [site_id], role, f"{role} {text}")
    return SiteRecords(member, replace(tenant.admin, site_id=site_id), text)


def push_invite(admin, email):
    """Return the invite's id and code."""
    code = create_invite_code(admin, email)
    [invite] = [invite for invite in admin.get("/invites").json() if invite["email"] == email]
    return invite["id"], code


def populate_site(records):
    """Store a record of every collection, an invite and a pack, and return their ids by name."""
    member, admin = records.member, records.admin
    client, now = member.client, datetime.now(UTC)
    old_time = (now - timedelta(days=40)).isoformat()
    period = {"fromDate": str(now.date() - timedelta(days=5)), "toDate": str(now.date())}

    run, task_id, clock_in = records.push_run(), records.push_task(), push_flagged_clock_in(member)
    response_id = records.push(run.create_answer(0, 9, note=MARKER))
    records.push(run.create_completion())
    moves = create_completion_moves(records.push_task(), locationFix=create_location_fix())
    apply_entries(member, moves)
    clock_out = create_clock_out(clock_in)
    records.push(clock_out)
    with client.app.state.session_factory.begin() as session:
        # The pack job would otherwise also build the packs that earlier tests queued.
        session.execute(delete(InspectionPack).where(InspectionPack.next_attempt_at.is_not(None)))
    ids = {
        "org_id": member.org_id,
        "site_id": member.site_id,
        "user_id": member.user_id,
        "region_id": records.push_region(),
        "team_id": records.push_team(),
        "template_id": run.template.id,
        "template_version_id": run.template.version_id,
        "item_id": run.template.items[0]["id"],
        "shift_id": records.push_shift(),
        "clock_in_id": clock_in["docId"],
        "clock_out_id": clock_out["docId"],
        "review_id": records.push_review(),
        "run_id": run.run_id,
        "response_id": response_id,
        "task_id": task_id,
        "done_task_id": moves[0]["docId"],
        "comment_id": records.push_comment(),
        "incident_id": records.push_incident(),
        "old_incident_id": records.push_incident(createdAt=old_time),
        "handover_id": records.push_handover(),
        "old_handover_id": records.push_handover(createdAt=old_time),
        "acknowledgement_id": records.push_acknowledgement(),
        "media_id": attach_photo(member, "tasks", task_id, encode_image()),
        "pack_id": build_pack(admin, fromDate=period["fromDate"], toDate=period["fromDate"]),
        "invite_id": push_invite(admin, create_email_address())[0],
        "notification_id": member.get("/notifications").json()["notifications"][0]["id"],
        "from_date": period["fromDate"],
        "to_date": period["toDate"],
    }
    return {name: str(value) for name, value in ids.items()}
