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

Handlers = dict[str, Handler[Any]]


def index_handlers(*handlers: Handler[Any]) -> Handlers:
    return {handler.model.collection: handler for handler in handlers}


ORG_STREAM_HANDLERS = index_handlers(
    orgs.HANDLER,
    regions.HANDLER,
    sites.HANDLER,
    teams.HANDLER,
    templates.HANDLER,
    template_versions.HANDLER,
)

SITE_STREAM_HANDLERS = index_handlers(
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
)
