"""Create the tables for meals and weigh-ins, and the columns of their cards in the chat."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "meals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column("photo_storage_key", sa.String(), nullable=True),
        sa.Column("entries", postgresql.JSON(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("kcal", sa.Double(), nullable=False),
        sa.Column("protein_g", sa.Double(), nullable=False),
        sa.Column("carbs_g", sa.Double(), nullable=False),
        sa.Column("fat_g", sa.Double(), nullable=False),
        sa.Column("has_unmatched_entry", sa.Boolean(), nullable=False),
        sa.Column("has_correction", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("device_sequences", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meals")),
    )
    op.create_index(op.f("ix_meals_user_id_date"), "meals", ["user_id", "date"])
    op.create_table(
        "weigh_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kg", sa.Double(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("health_sample_id", sa.String(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("device_sequences", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weigh_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weigh_ins")),
        sa.UniqueConstraint(
            "health_sample_id", "user_id", name=op.f("uq_weigh_ins_health_sample_id_user_id")
        ),
    )
    op.create_index(op.f("ix_weigh_ins_user_id_date"), "weigh_ins", ["user_id", "date"])
    op.create_table(
        "starting_weights",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kg", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_starting_weights_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_starting_weights")),
    )
    op.add_column("coach_messages", sa.Column("meal_id", sa.Uuid(), nullable=True))
    op.add_column("coach_messages", sa.Column("weigh_in_draft", postgresql.JSON(), nullable=True))


def downgrade() -> None:
    op.drop_column("coach_messages", "weigh_in_draft")
    op.drop_column("coach_messages", "meal_id")
    op.drop_table("starting_weights")
    op.drop_table("weigh_ins")
    op.drop_table("meals")
