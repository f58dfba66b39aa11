"""Outbox entries of checklist runs, as a device builds them."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from shiftproof.domain.ids import derive_daily_run_id, derive_response_id
from shiftproof.domain.site_time import get_site_date
from tests.support.sync import create_entry
from tests.support.templates import PublishedTemplate
from tests.support.tenants import MemberClient


@dataclass
class RunEntries:
    """Builds one member's entries for the daily run that starts at `instant`."""

    member: MemberClient
    template: PublishedTemplate
    instant: datetime

    @property
    def for_date(self):
        return get_site_date(self.instant, "Europe/London")

    @property
    def run_id(self):
        return derive_daily_run_id(UUID(self.template.id), self.member.site_id, self.for_date)

    def get_response_id(self, item_index):
        item_id = UUID(self.template.items[item_index]["id"])
        return derive_response_id(self.run_id, item_id, self.member.user_id)

    def create_start(self, **overrides):
        payload = {
            "action": "start",
            "templateVersionId": self.template.version_id,
            "schedule": "daily",
            "forDate": self.for_date,
            "startedAt": self.instant,
            "locationFix": None,
        }
        doc_id = uuid4() if overrides.get("schedule") == "adhoc" else self.run_id
        return create_entry("runs", payload | overrides, doc_id)

    def create_answer(self, item_index, value, **overrides):
        payload = {
            "action": "answer",
            "runId": self.run_id,
            "itemId": self.template.items[item_index]["id"],
            "templateVersionId": self.template.version_id,
            "value": value,
            "notApplicable": False,
            "note": None,
            "scanFormat": None,
            "answeredAt": self.instant,
        }
        return create_entry("responses", payload | overrides, self.get_response_id(item_index))

    def create_completion(self, **overrides):
        payload = {
            "action": "complete",
            "templateVersionId": self.template.version_id,
            "completedAt": self.instant,
            "locationFix": None,
        }
        return create_entry("runs", payload | overrides, self.run_id)

    def create_abandonment(self):
        payload = {"action": "abandon", "abandonedAt": self.instant, "reason": "Power cut"}
        return create_entry("runs", payload, self.run_id)

    def create_completed_run(self, *values):
        answers = [self.create_answer(index, value) for index, value in enumerate(values)]
        return [self.create_start(), *answers, self.create_completion()]


def prepare_run(member, template, instant=None):
    return RunEntries(member, template, instant or datetime.now(UTC))
