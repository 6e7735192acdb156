"""Create the tables of imports and exercise matches, and link sessions to their import."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "workout_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("workout_count", sa.Integer(), nullable=False),
        sa.Column("set_count", sa.Integer(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "exercise_matches",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("name_key", sa.String(), primary_key=True),
        sa.Column("exercise_id", sa.String(), nullable=False),
    )
    op.add_column(
        "planned_sessions",
        sa.Column(
            "import_id",
            sa.Uuid(),
            sa.ForeignKey("workout_imports.id", ondelete="CASCADE"),
            index=True,
        ),
    )
    op.add_column("planned_sessions", sa.Column("local_start_time", sa.DateTime()))


def downgrade() -> None:
    op.execute("DELETE FROM workout_imports")
    op.drop_column("planned_sessions", "local_start_time")
    op.drop_column("planned_sessions", "import_id")
    op.drop_table("exercise_matches")
    op.drop_table("workout_imports")
