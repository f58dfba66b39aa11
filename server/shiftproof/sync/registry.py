"""The handler of each collection that accepts pushes."""

from typing import Any

from shiftproof.sync.context import Handler
from shiftproof.sync.handlers import (
    acknowledgements,
    comments,
    handovers,
    incidents,
    media,
    orgs,
    regions,
    responses,
    runs,
    shifts,
    sites,
    tasks,
    teams,
    template_versions,
    templates,
    time_entries,
    time_reviews,
)

ORG_STREAM_HANDLERS: list[Handler[Any]] = [
    orgs.HANDLER,
    regions.HANDLER,
    sites.HANDLER,
    teams.HANDLER,
    templates.HANDLER,
    template_versions.HANDLER,
]

SITE_STREAM_HANDLERS: list[Handler[Any]] = [
    shifts.HANDLER,
    time_entries.HANDLER,
    time_reviews.HANDLER,
    runs.HANDLER,
    responses.HANDLER,
    tasks.HANDLER,
    comments.HANDLER,
    incidents.HANDLER,
    handovers.HANDLER,
    acknowledgements.HANDLER,
    media.HANDLER,
]
