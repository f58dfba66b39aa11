"""Applies outbox entries of teams."""

from collections.abc import Sequence
from uuid import UUID

from shiftproof.domain.enums import AuditAction, EntryOutcome
from shiftproof.models.organisation import Team
from shiftproof.schemas.organisation import TeamCreate, TeamEdit, TeamEntry
from shiftproof.sync.audited_writes import save_creation, save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit


def list_requested_member_ids(entry: TeamEntry) -> list[UUID]:
    payload = entry.payload
    if payload is None:
        return []
    if payload.action == "create":
        return payload.member_ids
    return payload.changes.get("member_ids", [])


def preload_rows(context: PushContext, entries: Sequence[TeamEntry]) -> None:
    id_lists = [list_requested_member_ids(entry) for entry in entries]
    id_lists += [team.member_ids for team in context.rows.list_loaded(Team)]
    context.members.load_members(user_id for user_ids in id_lists for user_id in user_ids)


def authorize_members(context: PushContext, user_ids: list[UUID]) -> None:
    """A team concerns the sites of its members, and each of those must be the caller's."""
    for user_id in user_ids:
        if member := context.members.find_active_member(user_id):
            context.caller.require_sites(member.site_ids)


def list_active_ids(context: PushContext, user_ids: list[UUID]) -> list[UUID]:
    """Omit duplicates, and people who left the organisation while the device was offline."""
    return [
        user_id
        for user_id in dict.fromkeys(user_ids)
        if context.members.find_active_member(user_id)
    ]


def create_team(context: PushContext, entry: TeamEntry, payload: TeamCreate) -> EntryOutcome:
    fields = {"name": payload.name, "member_ids": list_active_ids(context, payload.member_ids)}
    updated_at = context.correct_time(entry, payload.updated_at)
    team = Team(id=entry.doc_id, org_id=context.caller.org_id, updated_at=updated_at, **fields)
    return save_creation(context, entry, team, fields)


def edit_team(
    context: PushContext, entry: TeamEntry, team: Team, payload: TeamEdit
) -> EntryOutcome:
    changes = payload.changes.copy()
    if "member_ids" in changes:
        changes["member_ids"] = list_active_ids(context, changes["member_ids"])
    updated_at = context.correct_time(entry, payload.updated_at)
    return save_edit(context, entry, team, plan_edit(team, changes, updated_at))


def delete_team(context: PushContext, entry: TeamEntry, team: Team) -> EntryOutcome:
    before = {"name": team.name, "member_ids": team.member_ids}
    context.record_audit_event(entry, team, AuditAction.DELETED, before)
    context.delete(team)
    return EntryOutcome.APPLIED


def apply_entry(context: PushContext, entry: TeamEntry) -> EntryOutcome:
    context.caller.require_manager()
    team = context.rows.find(Team, entry.doc_id)
    authorize_members(context, list_requested_member_ids(entry) + (team.member_ids if team else []))
    payload = entry.payload
    if payload is None:
        return delete_team(context, entry, team) if team else EntryOutcome.APPLIED
    if payload.action == "create":
        return EntryOutcome.SUPERSEDED if team else create_team(context, entry, payload)
    # A deletion wins over a concurrent edit.
    return edit_team(context, entry, team, payload) if team else EntryOutcome.SUPERSEDED


HANDLER = Handler(Team, apply_entry, preload_rows)
