"""Store whether a work session needs review"""

import sqlalchemy as sa
from alembic import op

revision = "810808a1eb2b"
down_revision = "e3446da0f4e1"


def upgrade() -> None:
    op.add_column(
        "time_entries",
        sa.Column("needs_review", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_index(
        op.f("ix_time_entries_flagged"), table_name="time_entries", postgresql_where="flagged"
    )
    op.create_index(
        "ix_time_entries_needs_review",
        "time_entries",
        ["site_id"],
        unique=False,
        postgresql_where="needs_review",
    )
