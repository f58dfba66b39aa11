"""Grading one answer against its item."""

from shiftproof.domain.barcode import MANUAL_SCAN_FORMAT, matches_expected_code
from shiftproof.domain.enums import ItemKind, ResponseResult
from shiftproof.schemas.templates import TemplateItem

AnswerValue = bool | float | str | None


def is_valid_value(item: TemplateItem, value: AnswerValue) -> bool:
    if value is None:
        return True
    if item.kind is ItemKind.PASSFAIL:
        return isinstance(value, bool)
    if item.kind is ItemKind.NUMBER:
        return not isinstance(value, bool | str)
    if item.kind in (ItemKind.PHOTO, ItemKind.SIGNATURE):
        return value is True
    return isinstance(value, str)


def is_passing(item: TemplateItem, value: bool | float | str, scan_format: str | None) -> bool:
    if item.kind is ItemKind.PASSFAIL:
        return value is True
    if item.kind is ItemKind.NUMBER:
        is_below = item.min is not None and float(value) < item.min
        is_above = item.max is not None and float(value) > item.max
        return not is_below and not is_above
    if item.kind is ItemKind.SCAN and item.expected_code is not None:
        code_format = scan_format or MANUAL_SCAN_FORMAT
        return matches_expected_code(str(value), code_format, item.expected_code)
    return True


def grade_answer(
    item: TemplateItem, value: AnswerValue, *, not_applicable: bool, scan_format: str | None
) -> ResponseResult | None:
    """Return None for an unanswered item."""
    if not_applicable:
        return ResponseResult.NA
    if value is None or not str(value).strip():
        return None
    return ResponseResult.PASS if is_passing(item, value, scan_format) else ResponseResult.FAIL


def can_fail(item: TemplateItem) -> bool:
    """Only these items count towards the score."""
    return (
        item.kind is ItemKind.PASSFAIL
        or (item.kind is ItemKind.NUMBER and (item.min is not None or item.max is not None))
        or (item.kind is ItemKind.SCAN and item.expected_code is not None)
    )
