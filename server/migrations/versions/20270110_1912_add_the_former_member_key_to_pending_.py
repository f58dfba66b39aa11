"""Add the former member key to pending deletions"""

import sqlalchemy as sa
from alembic import op

revision = "e2e458d6af03"
down_revision = "e6e0385cc8ee"


def upgrade() -> None:
    op.add_column(
        "pending_deletions",
        sa.Column(
            "former_member_key", sa.Uuid(), nullable=False, server_default=sa.func.gen_random_uuid()
        ),
    )
    op.alter_column("pending_deletions", "former_member_key", server_default=None)
