"""Add the base of a template version"""

import sqlalchemy as sa
from alembic import op

revision = "4c268078a121"
down_revision = "3575fcaa462d"


def upgrade() -> None:
    op.add_column("template_versions", sa.Column("base_version_id", sa.Uuid(), nullable=True))
    op.add_column(
        "template_versions",
        sa.Column("overridden", sa.Boolean(), server_default="false", nullable=False),
    )
