"""Periods of dates. Both `from_date` and `to_date` are included."""

from datetime import date, timedelta

from shiftproof.errors import ApiError, ErrorCode


def count_days(from_date: date, to_date: date) -> int:
    return (to_date - from_date).days + 1


def list_dates(from_date: date, to_date: date) -> list[date]:
    return [from_date + timedelta(days=offset) for offset in range(count_days(from_date, to_date))]


def validate_period(
    from_date: date, to_date: date, max_day_count: int, code: ErrorCode = ErrorCode.INVALID_REQUEST
) -> None:
    day_count = count_days(from_date, to_date)
    if not 1 <= day_count <= max_day_count:
        message = f"fromDate to toDate must span 1 to {max_day_count} days, got {day_count}"
        raise ApiError(422, code, message)
