"""One attempt for each action in the roles table."""

from dataclasses import dataclass
from uuid import uuid4

from shiftproof.domain.enums import Role
from tests.support.accounts import send_invite
from tests.support.entries import (
    create_comment_entry,
    create_handover_entry,
    create_incident_entry,
    create_move,
    create_region_entry,
    create_resolution,
    create_shift_entry,
    create_site_entry,
    create_task_edit,
    create_task_entry,
    create_team_entry,
    push_task,
)
from tests.support.members import remove_member, update_member
from tests.support.runs import prepare_run
from tests.support.sync import apply_entries, create_edit_entry, send_push
from tests.support.templates import create_item, create_template, create_template_entry
from tests.support.tenants import MemberClient, create_member, create_site
from tests.support.time_entries import create_work_session
from tests.support.time_reviews import create_approval, create_correction, push_flagged_clock_in

PERIOD = {"fromDate": "2026-01-05", "toDate": "2026-01-11"}


@dataclass
class Attempt:
    """Each public method returns whether the server let `actor` do it at `actor.site_id`."""

    actor: MemberClient
    admin: MemberClient
    # A worker of that site alone.
    colleague: MemberClient

    def _is_allowed(self, response):
        assert response.is_success or response.status_code == 403, response.text
        return response.is_success

    def _push(self, *entries):
        response = send_push(self.actor, list(entries))
        if not self._is_allowed(response):
            return False
        errors = [result["error"] for result in response.json()["results"] if result["error"]]
        assert all(error["status"] == 403 for error in errors), errors
        return not errors

    def _get(self, path, **params):
        return self.actor.get(path, params={"siteId": str(self.actor.site_id), **params})

    def _pull_any(self, collection):
        response = self._get("/sync/pull")
        return self._is_allowed(response) and collection in response.json()["documents"]

    def _push_own_task(self):
        return push_task(self.admin, assigneeId=self.actor.user_id)

    def _push_colleagues_task(self):
        return push_task(self.admin, assigneeId=self.colleague.user_id)

    def _create_supervisor(self):
        return create_member(
            self.actor.client, self.actor.org_id, [self.actor.site_id], Role.SUPERVISOR
        )

    def open_site(self):
        return self._is_allowed(self._get("/sync/pull"))

    def clock_in_and_out(self):
        return self._push(*create_work_session())

    def run_checklist(self):
        template = create_template(self.admin, [create_item()])
        return self._push(*prepare_run(self.actor, template).create_completed_run(True))

    def comment_on_task(self):
        return self._push(create_comment_entry(self._push_colleagues_task()))

    def report_incident(self):
        return self._push(create_incident_entry())

    def hand_over(self):
        clock_in, clock_out = create_work_session()
        return self._push(clock_in, clock_out, create_handover_entry(clock_out))

    def read_own_time(self):
        return self.clock_in_and_out() and self._pull_any("timeEntries")

    def read_colleagues_time(self):
        apply_entries(self.colleague, create_work_session())
        return self._pull_any("timeEntries")

    def start_own_task(self):
        return self._push(create_move(self._push_own_task(), "open", "in_progress"))

    def cancel_own_task(self):
        return self._push(create_move(self._push_own_task(), "open", "cancelled"))

    def start_colleagues_task(self):
        return self._push(create_move(self._push_colleagues_task(), "open", "in_progress"))

    def create_task(self):
        return self._push(create_task_entry())

    def create_handover_task(self):
        return self._push(create_task_entry(source="handover"))

    def edit_task(self):
        return self._push(create_task_edit(push_task(self.admin), {"title": "Mop up"}))

    def reassign_task(self):
        changes = {"assigneeId": self.colleague.user_id}
        return self._push(create_task_edit(push_task(self.admin), changes))

    def take_unassigned_task(self):
        changes = {"assigneeId": self.actor.user_id}
        return self._push(create_task_edit(push_task(self.admin), changes))

    def take_carried_task(self):
        task_id = self._push_colleagues_task()
        clock_in, clock_out = create_work_session()
        handover = create_handover_entry(clock_out, carriedTaskIds=[task_id])
        apply_entries(self.colleague, [clock_in, clock_out, handover])
        return self._push(create_task_edit(task_id, {"assigneeId": self.actor.user_id}))

    def read_own_shift(self):
        apply_entries(self.admin, [create_shift_entry(self.actor.user_id)])
        return self._pull_any("shifts")

    def read_own_hours(self):
        return self._is_allowed(self._get(f"/timesheets/people/{self.actor.user_id}", **PERIOD))

    def read_colleagues_shift(self):
        apply_entries(self.admin, [create_shift_entry(self.colleague.user_id)])
        return self._pull_any("shifts")

    def read_colleagues_hours(self):
        return self._is_allowed(self._get(f"/timesheets/people/{self.colleague.user_id}", **PERIOD))

    def plan_shift(self):
        return self._push(create_shift_entry(self.colleague.user_id))

    def read_review_queue(self):
        return self._is_allowed(self._get("/review-queue"))

    def approve_time(self):
        return self._push(create_approval(push_flagged_clock_in(self.colleague)))

    def correct_time(self):
        return self._push(create_correction(push_flagged_clock_in(self.colleague)))

    def approve_own_time(self):
        return self._push(create_approval(push_flagged_clock_in(self.actor)))

    def correct_own_time(self):
        return self._push(create_correction(push_flagged_clock_in(self.actor)))

    def read_timesheet(self):
        return self._is_allowed(self._get("/timesheets", **PERIOD))

    def export_timesheet(self):
        return self._is_allowed(self._get("/timesheets/csv", **PERIOD))

    def read_overview(self):
        return self._is_allowed(self._get("/overview/records"))

    def read_report(self):
        body = {"siteIds": [str(self.actor.site_id)], "templateId": None, **PERIOD}
        return self._is_allowed(self.actor.post("/reports/trends", json=body))

    def request_inspection_pack(self):
        body = {"id": str(uuid4()), "siteId": str(self.actor.site_id), **PERIOD}
        return self._is_allowed(self.actor.post("/inspection-packs", json=body))

    def resolve_incident(self):
        incident = create_incident_entry()
        apply_entries(self.colleague, [incident])
        return self._push(create_resolution(incident["docId"]))

    def create_template(self):
        return self._push(create_template_entry(self.actor))

    def edit_template(self):
        template = create_template(self.admin, [create_item()])
        return self._push(create_edit_entry("templates", template.id, name="Closing"))

    def create_team(self):
        return self._push(create_team_entry([self.colleague.user_id]))

    def edit_site(self):
        return self._push(create_edit_entry("sites", self.actor.site_id, radiusM=50))

    def invite_worker(self):
        return self._is_allowed(send_invite(self.actor))

    def remove_worker(self):
        return self._is_allowed(remove_member(self.actor, self.colleague))

    def add_worker_to_site(self):
        new_site_id = create_site(self.actor.client, self.actor.org_id)
        worker = create_member(self.actor.client, self.actor.org_id, [new_site_id], Role.WORKER)
        site_ids = [new_site_id, self.actor.site_id]
        return self._is_allowed(update_member(self.actor, worker, site_ids=site_ids))

    def invite_supervisor(self):
        return self._is_allowed(send_invite(self.actor, role="supervisor"))

    def remove_supervisor(self):
        return self._is_allowed(remove_member(self.actor, self._create_supervisor()))

    def create_site(self):
        return self._push(create_site_entry())

    def archive_site(self):
        return self._push(create_edit_entry("sites", self.actor.site_id, archived=True))

    def create_region(self):
        return self._push(create_region_entry())

    def rename_organisation(self):
        return self._push(create_edit_entry("orgs", self.actor.org_id, name="Quay Foods"))

    def change_role(self):
        return self._is_allowed(update_member(self.actor, self.colleague, "supervisor"))
