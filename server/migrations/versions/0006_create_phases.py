"""Create the tables for phases and calorie targets, and schedule the weekly phase check."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("profiles", sa.Column("max_protein_g", sa.Integer(), nullable=True))
    op.create_table(
        "calorie_targets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("tdee_kcal", sa.Integer(), nullable=False),
        sa.Column("formula_kcal", sa.Integer(), nullable=False),
        sa.Column("bodyweight_kg", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_calorie_targets_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "start_date", name=op.f("pk_calorie_targets")),
    )
    op.create_table(
        "phases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("goal", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("start_kg", sa.Double(), nullable=False),
        sa.Column("target_rate_percent", sa.Double(), nullable=False),
        sa.Column("offset_kcal", sa.Integer(), nullable=False),
        sa.Column("body_fat_band", sa.String(32), nullable=False),
        sa.Column("waist_cm", sa.Double(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("end_kg", sa.Double(), nullable=True),
        sa.Column("end_reason", sa.String(32), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_phases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phases")),
    )
    op.create_index(op.f("ix_phases_user_id"), "phases", ["user_id"])
    op.create_index(
        "ix_phases_active",
        "phases",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("end_date IS NULL"),
    )
    op.create_table(
        "phase_reports",
        sa.Column("phase_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("pace", sa.String(32), nullable=False),
        sa.Column("average_kg", sa.Double(), nullable=True),
        sa.Column("rate_percent", sa.Double(), nullable=True),
        sa.Column("is_early_estimate", sa.Boolean(), nullable=False),
        sa.Column("is_strength_falling", sa.Boolean(), nullable=False),
        sa.Column("is_losing_too_fast", sa.Boolean(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("kcal_change", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["phase_id"],
            ["phases.id"],
            name=op.f("fk_phase_reports_phase_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("phase_id", "date", name=op.f("pk_phase_reports")),
    )
    # The check is due 15 minutes before each user's pending upkeep.
    op.execute(
        """
        INSERT INTO job_runs (user_id, job_name, period, local_time, due_at, failure_count)
        SELECT user_id, 'phase_check', period, '19:45', due_at - interval '15 minutes', 0
        FROM job_runs
        WHERE job_name = 'weekly_upkeep' AND finished_at IS NULL
        """
    )


def downgrade() -> None:
    op.execute("DELETE FROM job_runs WHERE job_name = 'phase_check'")
    op.drop_table("phase_reports")
    op.drop_table("phases")
    op.drop_table("calorie_targets")
    op.drop_column("profiles", "max_protein_g")
