"""The declarative base, and the columns and constraints that synced tables share."""

from datetime import datetime
from enum import Enum as PythonEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKeyConstraint, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from shiftproof.domain.enums import Collection

JsonObject = dict[str, Any]


def list_enum_values(enum_class: type[PythonEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        PythonEnum: Enum(
            PythonEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
        list[UUID]: ARRAY(Uuid),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
    }


class SyncedRow(Base):
    """A row that devices receive. Only `StreamWriter` assigns `sync_version`."""

    __abstract__ = True

    collection: ClassVar[Collection]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    org_id: Mapped[UUID] = mapped_column(sort_order=-2)
    sync_version: Mapped[int] = mapped_column(BigInteger)


class SiteRow(SyncedRow):
    """A row of a site's stream."""

    __abstract__ = True

    site_id: Mapped[UUID] = mapped_column(sort_order=-1)


class Editable:
    """The timestamps of a last-writer-wins document."""

    updated_at: Mapped[datetime]
    # Attribute name to the ISO time of its last edit, so edits of different fields both apply.
    field_updated_at: Mapped[JsonObject] = mapped_column(default=dict)


def create_tenant_foreign_key(column: str, table: str, key: str = "id") -> ForeignKeyConstraint:
    """Return a foreign key that includes `org_id`, so it cannot cross organisations.

    The check is deferred because one flush inserts parents and children in any table order.
    """
    return ForeignKeyConstraint(
        ["org_id", column],
        [f"{table}.org_id", f"{table}.{key}"],
        deferrable=True,
        initially="DEFERRED",
    )


def create_member_foreign_key(column: str) -> ForeignKeyConstraint:
    return create_tenant_foreign_key(column, "memberships", "user_id")


def create_org_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["org_id"], ["orgs.id"], deferrable=True, initially="DEFERRED")


def create_org_stream_constraints() -> tuple[ForeignKeyConstraint, Index]:
    return create_org_foreign_key(), Index(None, "org_id", "sync_version")


def create_site_stream_constraints() -> tuple[ForeignKeyConstraint, Index]:
    return create_tenant_foreign_key("site_id", "sites"), Index(None, "site_id", "sync_version")
