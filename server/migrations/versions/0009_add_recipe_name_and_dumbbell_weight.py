"""Add a planned meal's recipe name, and how an imported file states dumbbell weights."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("meals", sa.Column("recipe_name", sa.String()))
    op.execute("UPDATE meals SET recipe_name = text, text = NULL WHERE method = 'plan'")
    op.add_column("workout_imports", sa.Column("dumbbell_weight", sa.String(32)))


def downgrade() -> None:
    op.drop_column("workout_imports", "dumbbell_weight")
    op.execute("UPDATE meals SET text = recipe_name WHERE method = 'plan'")
    op.drop_column("meals", "recipe_name")
