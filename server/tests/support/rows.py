"""Stores rows without their handlers, for tests that need old or unusual data."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from shiftproof.models.attendance import Shift, TimeEntry, TimeReview
from shiftproof.models.audit import AuditEvent
from shiftproof.models.handovers import Acknowledgement, Handover, Incident
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Comment, Task
from shiftproof.models.templates import Template, TemplateVersion
from shiftproof.schemas.templates import TemplateItem
from shiftproof.streams import write_stream


def store_rows(member, rows, *, is_org_stream=False):
    site_id = None if is_org_stream else member.site_id
    with (
        member.client.app.state.session_factory.begin() as session,
        write_stream(session, member.org_id, site_id) as writer,
    ):
        for row in rows:
            writer.save(row)
    return rows


class RowFactory:
    """Builds rows of the member's site, authored by the member and dated `age_days` ago."""

    def __init__(self, member, age_days=0):
        self.member = member
        self.user_id = member.user_id
        self.time = datetime.now(UTC) - timedelta(days=age_days)

    def create_row(self, model, overrides, **fields):
        keys = {"id": uuid4(), "org_id": self.member.org_id}
        if hasattr(model, "site_id"):
            keys["site_id"] = self.member.site_id
        return model(**(keys | fields | overrides))

    def store_template_version(self):
        item = TemplateItem(
            id=uuid4(),
            label="Fridge",
            kind="number",
            section=None,
            guidance=None,
            required=True,
            critical=True,
            safety_critical=False,
            min=0,
            max=5,
            unit="°C",
            expected_code=None,
        )
        template = self.create_row(
            Template,
            {},
            name="Opening",
            site_ids=[self.member.site_id],
            schedule="adhoc",
            weekdays=[1],
            active=True,
            schedule_history=[],
            version=1,
            created_at=self.time,
            updated_at=self.time,
        )
        version = self.create_row(
            TemplateVersion,
            {},
            template_id=template.id,
            number=1,
            name="Opening",
            items=[item.model_dump(mode="json")],
            created_by=self.user_id,
            created_at=self.time,
        )
        store_rows(self.member, [template, version], is_org_stream=True)
        return version

    def create_run(self, **overrides):
        version = self.store_template_version()
        return self.create_row(
            Run,
            overrides,
            template_id=version.template_id,
            template_version_id=version.id,
            template_version=1,
            schedule="adhoc",
            for_date=self.time.date(),
            user_id=self.user_id,
            status="completed",
            started_at=self.time,
            completed_at=self.time,
            server_time=self.time,
            located_by=self.user_id,
            lat=51.5,
            lng=-0.12,
            accuracy_m=10,
            distance_m=0.1 + 0.2,
            inside_fence=True,
        )

    def create_response(self, run, **overrides):
        return self.create_row(
            ItemResponse,
            overrides,
            run_id=run.id,
            item_id=uuid4(),
            user_id=self.user_id,
            template_version_id=run.template_version_id,
            value=5.9,
            result="fail",
            media_ids=[],
            answered_at=self.time,
            server_time=self.time,
        )

    def create_task(self, **overrides):
        return self.create_row(
            Task,
            overrides,
            title="Fix the fridge",
            description='Say "hi"\n\\ 🧊',
            source="manual",
            status="open",
            status_updated_at=self.time,
            priority="high",
            created_by=self.user_id,
            created_at=self.time,
            updated_at=self.time,
        )

    def create_comment(self, task):
        return self.create_row(
            Comment, {}, task_id=task.id, author_id=self.user_id, body="On it", created_at=self.time
        )

    def create_media(self, parent):
        return self.create_row(
            Media,
            {},
            kind="photo",
            parent_collection=parent.collection.value,
            parent_id=parent.id,
            author_id=self.user_id,
            width=8,
            height=6,
            captured_at=self.time,
            upload_state="pending",
        )

    def create_shift(self, **overrides):
        return self.create_row(
            Shift,
            overrides,
            user_id=self.user_id,
            scheduled_start=self.time,
            cancelled=False,
            scheduled_end=self.time + timedelta(hours=8),
            updated_at=self.time,
        )

    def create_clock_in(self, **overrides):
        time_entry = self.create_row(
            TimeEntry,
            overrides,
            user_id=self.user_id,
            type="in",
            device_time=self.time,
            server_time=self.time,
            inside_fence=False,
            flagged=True,
            flags=["no_fix"],
        )
        time_entry.needs_review = time_entry.type == "in" and time_entry.flagged
        return time_entry

    def create_clock_out(self, clock_in):
        return self.create_clock_in(type="out", clock_in_id=clock_in.id)

    def create_time_review(self, clock_in, **overrides):
        return self.create_row(
            TimeReview,
            overrides,
            user_id=clock_in.user_id,
            reviewer_id=self.user_id,
            clock_in_id=clock_in.id,
            clock_in_flags=clock_in.flags,
            created_at=self.time,
        )

    def create_incident(self, **overrides):
        return self.create_row(
            Incident,
            overrides,
            reporter_id=self.user_id,
            severity="low",
            description="Spill",
            media_ids=[],
            created_at=self.time,
            resolved=False,
        )

    def create_handover(self, clock_out):
        return self.create_row(
            Handover,
            {},
            from_user_id=self.user_id,
            from_time_entry_id=clock_out.id,
            note="Quiet",
            period_start=self.time,
            carried_task_ids=[],
            incident_ids=[],
            created_at=self.time,
            acknowledged_by=[],
        )

    def create_acknowledgement(self, handover):
        return self.create_row(
            Acknowledgement, {}, handover_id=handover.id, user_id=self.user_id, created_at=self.time
        )

    def create_audit_event(self, row, **overrides):
        return self.create_row(
            AuditEvent,
            overrides,
            actor_id=self.user_id,
            action="edited",
            doc_id=row.id,
            doc_collection=row.collection,
            device_time=self.time,
            server_time=self.time,
        )

    def create_site_history(self):
        """Return closed records that hold a row of every collection of a site's stream."""
        run = self.create_run()
        response = self.create_response(run)
        task = self.create_task(status="done", source="corrective", source_run_id=run.id)
        clock_in = self.create_clock_in()
        clock_out = self.create_clock_out(clock_in)
        handover = self.create_handover(clock_out)
        return [
            *(run, response, self.create_media(response), task, self.create_comment(task)),
            *(clock_in, clock_out, handover, self.create_acknowledgement(handover)),
            self.create_time_review(clock_in, clock_out_id=clock_out.id),
            self.create_shift(),
            self.create_incident(resolved=True, resolved_at=self.time),
            self.create_audit_event(response, after={"value": 5.9}),
        ]


def list_row_ids(rows):
    return {row.id for row in rows}
