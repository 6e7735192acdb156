"""Create the food table and the users' typed labels."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "foods",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("barcode", sa.String(14)),
        sa.Column("usda_id", sa.String(), nullable=False),
        sa.Column("is_bundled", sa.Boolean(), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.String(32))),
        sa.Column("diet", sa.String(32)),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        *_create_food_columns(),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_foods_search_vector",
        "foods",
        ["search_vector"],
        postgresql_using="gin",
    )
    op.create_table(
        "food_labels",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("barcode", sa.String(14), nullable=False),
        *_create_food_columns(),
        sa.PrimaryKeyConstraint("user_id", "barcode"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("food_labels")
    op.drop_table("foods")


def _create_food_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("brand", sa.String()),
        sa.Column("kcal", sa.Float(), nullable=False),
        sa.Column("protein_g", sa.Float(), nullable=False),
        sa.Column("carbs_g", sa.Float(), nullable=False),
        sa.Column("fat_g", sa.Float(), nullable=False),
        sa.Column("portions", postgresql.JSON(), nullable=False),
    ]
