"""SQL conditions that several layers query by."""

from sqlalchemy import (
    ColumnElement,
    and_,
    any_,
    exists,
    or_,
)
from sqlalchemy.orm import aliased

from shiftproof.domain.enums import Role, TimeEntryType
from shiftproof.models.attendance import TimeEntry, TimeReview
from shiftproof.models.organisation import Membership, Site


def create_open_clock_in_condition() -> ColumnElement[bool]:
    """Match the `TimeEntry` rows that are clock-ins with neither a clock-out nor a correction."""
    clock_out = aliased(TimeEntry)
    return and_(
        TimeEntry.type == TimeEntryType.IN,
        ~exists().where(clock_out.clock_in_id == TimeEntry.id),
        ~exists().where(
            TimeReview.clock_in_id == TimeEntry.id, TimeReview.corrected_end.is_not(None)
        ),
    )


def create_site_access_condition() -> ColumnElement[bool]:
    """The SQL form of `Caller.can_access_site`, for joining `Membership` and `Site`."""
    return and_(
        Membership.org_id == Site.org_id,
        Membership.active,
        or_(Membership.role == Role.ADMIN, Site.id == any_(Membership.site_ids)),
    )
