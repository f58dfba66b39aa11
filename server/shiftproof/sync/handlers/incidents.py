"""Applies outbox entries of incidents. The first resolution stands."""

from shiftproof.domain.enums import AuditAction, EntryOutcome, IncidentSeverity, NotificationKind
from shiftproof.models.handovers import Incident
from shiftproof.notifications import Audience
from shiftproof.schemas.handovers import IncidentCreate, IncidentEntry, IncidentResolution
from shiftproof.sync.context import Handler, PushContext


def create_incident(
    context: PushContext, entry: IncidentEntry, payload: IncidentCreate
) -> EntryOutcome:
    if context.rows.find(Incident, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    incident = Incident(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        site_id=context.writer.stream_id,
        reporter_id=context.caller.user_id,
        severity=payload.severity,
        description=payload.description,
        media_ids=[],
        created_at=payload.created_at,
        resolved=False,
    )
    context.save(incident)
    if incident.severity is IncidentSeverity.HIGH:
        reported_at = context.correct_time(entry, payload.created_at)
        context.notify(
            NotificationKind.SERIOUS_INCIDENT, incident, [Audience.SUPERVISORS], reported_at
        )
    return EntryOutcome.APPLIED


def resolve_incident(
    context: PushContext, entry: IncidentEntry, resolution: IncidentResolution
) -> EntryOutcome:
    context.caller.require_manager()
    incident = context.rows.get(Incident, entry.doc_id)
    if incident.resolved:
        return EntryOutcome.SUPERSEDED
    incident.resolved = True
    incident.resolved_by = context.caller.user_id
    incident.resolved_at = resolution.resolved_at
    incident.resolution_note = resolution.note
    context.save(incident)
    context.record_audit_event(
        entry, incident, AuditAction.STATUS_CHANGED, {"resolved": False}, {"resolved": True}
    )
    return EntryOutcome.APPLIED


def apply_entry(context: PushContext, entry: IncidentEntry) -> EntryOutcome:
    if entry.payload.action == "create":
        return create_incident(context, entry, entry.payload)
    return resolve_incident(context, entry, entry.payload)


HANDLER = Handler(Incident, apply_entry)
