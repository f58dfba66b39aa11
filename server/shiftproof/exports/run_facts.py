"""The facts at the head of a run's record: its status, score, times and location."""

from shiftproof.domain.enums import RunStatus, Schedule
from shiftproof.exports import styles, wording
from shiftproof.exports.document import Cell, Text
from shiftproof.exports.records import SiteRecords
from shiftproof.exports.run_record import RunRecord
from shiftproof.schemas.runs import RunDocument


def describe_missing_location(records: SiteRecords, run: RunDocument) -> str:
    if run.located_by in (None, records.reader.user_id):
        return "Not recorded"
    # A manager reads every stored location, so this one was cleared with its author's data.
    if records.reader.is_manager:
        return "Deleted with a former member's data"
    return "Visible to supervisors only"


def describe_location(records: SiteRecords, run: RunDocument) -> Cell:
    if run.lat is None or run.lng is None:
        return [Text(describe_missing_location(records, run))]
    zone = "Inside the site's zone" if run.inside_fence else "Outside the site's zone"
    position = f"{run.lat:.5f}, {run.lng:.5f}, accurate to {run.accuracy_m or 0:,.0f} m"
    return [
        Text(
            f"{zone}, {run.distance_m or 0:,.0f} m from its centre",
            styles.BODY if run.inside_fence else wording.WARNING,
        ),
        Text(f"{position}, from the phone of {records.get_name(run.located_by)}", styles.CAPTION),
    ]


def describe_score(record: RunRecord) -> Cell:
    score = record.score
    counts = (
        f"{score.pass_count} passed, {score.fail_count} failed, {score.not_applicable_count} N/A"
    )
    if score.percent is None:
        return [Text(f"No score: {counts}")]
    return [
        Text(f"{score.percent}%: {counts}", wording.DANGER if score.fail_count else styles.BODY)
    ]


def list_abandonments(records: SiteRecords, record: RunRecord) -> list[tuple[str, Cell]]:
    """A resumed run no longer holds its abandonments, so they come from its audit events."""
    events = [
        event
        for event in record.status_changes
        if event.after and event.after.get("status") == RunStatus.ABANDONED
    ]
    facts: list[tuple[str, Cell]] = []
    for event in events[:-1] if record.run.status is RunStatus.ABANDONED else events:
        time = records.format_instant(event.device_time)
        summary = Text(f"{time} by {records.get_name(event.actor_id)}")
        reason = Text((event.after or {}).get("abandonReason") or "", styles.CAPTION)
        facts.append(("Abandoned, resumed", [summary, reason]))
    return facts


def list_run_facts(records: SiteRecords, record: RunRecord) -> list[tuple[str, Cell]]:
    run = record.run
    started_at = records.format_instant(run.started_at)
    status = wording.RUN_STATUS_LABELS[run.status]
    if run.status is not RunStatus.IN_PROGRESS:
        ended_at = records.format_instant(record.status_time)
        status = Text(
            f"{status.content} {ended_at} by {records.get_name(run.ended_by)}", status.style
        )
    received_at = Text(records.format_instant(run.server_time))
    schedule = "Daily" if run.schedule is Schedule.DAILY else "Ad hoc"
    return [
        ("Status", [status, Text(run.abandon_reason or "")]),
        ("Score", describe_score(record)),
        ("Started", [Text(f"{started_at} by {records.get_name(run.user_id)}")]),
        *list_abandonments(records, record),
        ("Location", describe_location(records, run)),
        (
            "Reached the server",
            [received_at, *wording.describe_sync(record.status_time, run.server_time)],
        ),
        ("Checklist", [Text(f"{schedule}, version {run.template_version}, record ID {run.id}")]),
    ]
