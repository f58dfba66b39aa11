"""Add the refresh time of an auth session"""

import sqlalchemy as sa
from alembic import op

revision = "9b1f52c7d0e4"
down_revision = "4c268078a121"


def upgrade() -> None:
    op.add_column(
        "auth_sessions",
        sa.Column(
            "refreshed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
