"""Applies outbox entries of template versions, whose content is immutable."""

from collections.abc import Sequence
from uuid import UUID

from shiftproof.domain.enums import AuditAction, EntryOutcome, ItemKind
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.templates import Template, TemplateVersion
from shiftproof.schemas.templates import TemplateItem, TemplateVersionEntry
from shiftproof.sync.audited_writes import save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit
from shiftproof.sync.handlers.templates import require_template_access


def find_item_problem(item: TemplateItem) -> str | None:
    has_number_fields = any(value is not None for value in (item.min, item.max, item.unit))
    if has_number_fields and item.kind is not ItemKind.NUMBER:
        return f"min, max and unit must be null when kind is {item.kind}"
    if item.expected_code is not None and item.kind is not ItemKind.SCAN:
        return f"expected_code must be null when kind is {item.kind}"
    if item.min is not None and item.max is not None and item.min > item.max:
        return f"min must not exceed max, got {item.min} and {item.max}"
    if item.safety_critical and not item.critical:
        return "critical must be true when safety_critical is true"
    return None


def check_items(items: Sequence[TemplateItem]) -> None:
    if len({item.id for item in items}) < len(items):
        raise ApiError(422, ErrorCode.INVALID_ENTRY, "items must have unique ids")
    for index, item in enumerate(items):
        if problem := find_item_problem(item):
            raise ApiError(422, ErrorCode.INVALID_ENTRY, f"items.{index}: {problem}")


def find_base_id(context: PushContext, template: Template, base_id: UUID | None) -> UUID | None:
    """Fall back to the current version, because the author may have discarded the base."""
    base = context.rows.find(TemplateVersion, base_id) if base_id else None
    return base.id if base and base.template_id == template.id else template.current_version_id


def mark_overridden_versions(context: PushContext, template: Template) -> None:
    """The device of an overridden version's author shows a notice when it receives the change."""
    versions = context.rows.list_by(TemplateVersion, TemplateVersion.template_id, template.id)
    kept_id = template.current_version_id
    # A base has a lower number, so one descending pass follows the current version's ancestors.
    for version in sorted(versions, key=lambda version: version.number, reverse=True):
        is_overridden = version.id != kept_id
        if not is_overridden:
            kept_id = version.base_version_id
        if version.overridden != is_overridden:
            version.overridden = is_overridden
            context.save(version)


def apply_entry(context: PushContext, entry: TemplateVersionEntry) -> EntryOutcome:
    payload = entry.payload
    template = context.rows.get(Template, payload.template_id)
    require_template_access(context.caller, template.site_ids)
    if context.rows.find(TemplateVersion, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    check_items(payload.items)

    versions = context.rows.list_by(TemplateVersion, TemplateVersion.template_id, template.id)
    version = TemplateVersion(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        template_id=template.id,
        number=len(versions) + 1,
        name=payload.name,
        items=[item.model_dump(mode="json") for item in payload.items],
        created_by=context.caller.user_id,
        created_at=payload.created_at,
        base_version_id=find_base_id(context, template, payload.base_version_id),
        overridden=False,
    )
    context.save(version)
    context.record_audit_event(
        entry,
        version,
        AuditAction.CREATED,
        after={"template_id": template.id, "number": version.number},
    )

    # A version that loses to a later one is still stored, because offline runs may name it.
    changes = {"current_version_id": version.id, "version": version.number}
    published_at = context.correct_time(entry, payload.created_at)
    save_edit(context, entry, template, plan_edit(template, changes, published_at))
    mark_overridden_versions(context, template)
    return EntryOutcome.APPLIED


def preload_rows(context: PushContext, entries: Sequence[TemplateVersionEntry]) -> None:
    template_ids = [entry.payload.template_id for entry in entries]
    context.rows.load(Template, template_ids)
    context.rows.load_by(TemplateVersion, TemplateVersion.template_id, template_ids)


HANDLER = Handler(TemplateVersion, apply_entry, preload_rows)
