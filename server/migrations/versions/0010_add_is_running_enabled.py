"""Add the setting that switches planned runs off."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "profiles",
        sa.Column("is_running_enabled", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.alter_column("profiles", "is_running_enabled", server_default=None)


def downgrade() -> None:
    op.drop_column("profiles", "is_running_enabled")
