"""Add clock history, device push tokens and shift hours"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "3575fcaa462d"
down_revision = "810808a1eb2b"


def upgrade() -> None:
    op.add_column("auth_sessions", sa.Column("push_token", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_auth_sessions_push_token"), "auth_sessions", ["push_token"], unique=False
    )
    op.add_column(
        "notifications", sa.Column("shift_start", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "notifications", sa.Column("shift_end", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "sites",
        sa.Column(
            "clock_history",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
    )
    op.drop_index(op.f("ix_users_push_token"), table_name="users")
    op.drop_column("users", "push_token")
