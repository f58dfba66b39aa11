"""The statements of a pull. Each is built once per role and takes its values as parameters."""

from functools import cache
from typing import Any

from sqlalchemy import (
    CompoundSelect,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from shiftproof.models.attendance import Shift
from shiftproof.models.streams import Tombstone
from shiftproof.sync.documents import (
    ORG_STREAM_SCHEMAS,
    SITE_STREAM_SCHEMAS,
    DocumentGroups,
    group_documents,
    select_documents,
)
from shiftproof.sync.visibility import STREAM_ID, create_stream_filter, create_worker_filter
from shiftproof.sync.window import (
    PARENT_IDS,
    SINCE_VERSION,
    create_id_filter,
    create_version_filter,
    select_changed_old_root_ids,
    select_current_root_ids,
    select_parent_ids,
)

# Deletions share the page with documents, under this collection name.
DELETIONS = "deletions"
PAGE_SIZE = bindparam("page_size", type_=Integer)

CHANGED_OLD_ROOT_IDS: CompoundSelect[Any] = select_changed_old_root_ids()


def select_deletions(collection: Any, doc_id: Any, sync_version: Any) -> Select[str, int, str]:
    deletion = func.json_build_object("collection", collection, "id", doc_id)
    return select(
        literal(DELETIONS).label("collection"),
        sync_version.label("sync_version"),
        cast(deletion, Text).label("document"),
    ).where(create_version_filter(sync_version))


def select_page(branches: list[Select[str, int, str]]) -> DocumentGroups:
    """Merge `branches` in version order. Sorting each one lets PostgreSQL stop at the limit."""
    sorted_branches = [
        branch.order_by(branch.selected_columns.sync_version).limit(PAGE_SIZE)
        for branch in branches
    ]
    return group_documents(
        union_all(*sorted_branches).order_by("sync_version").limit(PAGE_SIZE).subquery()
    )


@cache
def select_changes(is_site_stream: bool, is_manager: bool) -> DocumentGroups:
    branches = [
        select_documents(model, is_manager, create_version_filter(model.sync_version))
        for model in (SITE_STREAM_SCHEMAS if is_site_stream else ORG_STREAM_SCHEMAS)
    ]
    branches.append(
        select_deletions(Tombstone.collection, Tombstone.doc_id, Tombstone.sync_version).where(
            Tombstone.stream_id == STREAM_ID
        )
    )
    if is_site_stream and not is_manager:
        # A shift that moves to a colleague must leave the device of the worker who had it.
        branches.append(
            select_deletions(Shift.collection.value, Shift.id, Shift.sync_version).where(
                create_stream_filter(Shift), create_worker_filter(Shift).is_not(True)
            )
        )
    return select_page(branches)


@cache
def select_current_records(is_manager: bool) -> DocumentGroups:
    parent_ids = select(select_parent_ids(select_current_root_ids().cte("root_ids")).c.id)
    return select_page(
        [
            select_documents(
                model,
                is_manager,
                create_version_filter(model.sync_version),
                # IS TRUE makes this a hash lookup. As a join, it is quadratic on stale statistics.
                PARENT_IDS[model].in_(parent_ids).is_(True),
            )
            for model in SITE_STREAM_SCHEMAS
        ]
    )


@cache
def select_unchanged_rows(is_manager: bool) -> DocumentGroups:
    """Select the rows of the records in `root_ids` that are not newer than `since_version`."""
    root_ids = select(func.unnest(bindparam("root_ids", type_=ARRAY(Uuid))).label("id"))
    parent_ids = select_parent_ids(root_ids.cte("root_ids"))
    branches = [
        select_documents(
            model,
            is_manager,
            model.sync_version <= SINCE_VERSION,
            create_id_filter(PARENT_IDS[model], parent_ids),
        )
        for model in SITE_STREAM_SCHEMAS
    ]
    return group_documents(union_all(*branches).subquery())
