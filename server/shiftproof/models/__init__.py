"""Importing this package registers every table on `Base.metadata`."""

from shiftproof.models import (
    accounts,
    attendance,
    audit,
    credentials,
    departures,
    exports,
    handovers,
    invites,
    mail,
    media,
    notifications,
    organisation,
    runs,
    streams,
    tasks,
    templates,
)

__all__ = [
    "accounts",
    "attendance",
    "audit",
    "credentials",
    "departures",
    "exports",
    "handovers",
    "invites",
    "mail",
    "media",
    "notifications",
    "organisation",
    "runs",
    "streams",
    "tasks",
    "templates",
]
