"""Create the tables for profiles, memory, training and the coach."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cardio_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("kcal", sa.Integer(), nullable=False),
        sa.Column("average_heart_rate_bpm", sa.Integer(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("device_sequences", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cardio_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cardio_sessions")),
    )
    op.create_index(
        op.f("ix_cardio_sessions_user_id_date"),
        "cardio_sessions",
        ["user_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cardio_sessions_user_id_started_at"),
        "cardio_sessions",
        ["user_id", "started_at"],
        unique=False,
    )
    op.create_table(
        "change_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("diff", postgresql.JSON(), nullable=False),
        sa.Column("comparison", postgresql.JSON(), nullable=False),
        sa.Column("fingerprint", sa.String(), nullable=False),
        sa.Column("applied_change", postgresql.JSON(), nullable=True),
        sa.Column("memory_item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_change_proposals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_proposals")),
    )
    op.create_index(
        op.f("ix_change_proposals_message_id"), "change_proposals", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_change_proposals_user_id"), "change_proposals", ["user_id"], unique=False
    )
    op.create_table(
        "coach_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("is_streak_prompt", sa.Boolean(), nullable=False),
        sa.Column("upkeep_report", postgresql.JSON(), nullable=True),
        sa.Column("quick_replies", postgresql.JSON(), nullable=False),
        sa.Column("links", postgresql.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_messages")),
    )
    op.create_index(
        op.f("ix_coach_messages_reply_to_id"), "coach_messages", ["reply_to_id"], unique=False
    )
    op.create_index(
        op.f("ix_coach_messages_user_id_sequence"),
        "coach_messages",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "coach_threads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("dialogue", postgresql.JSON(), nullable=False),
        sa.Column("template_use_counts", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_coach_threads")),
    )
    op.create_table(
        "exercise_states",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=False),
        sa.Column("history", postgresql.JSON(), nullable=False),
        sa.Column("target", postgresql.JSON(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exercise_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "exercise_id", name=op.f("pk_exercise_states")),
    )
    op.create_table(
        "job_runs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_name", sa.String(), nullable=False),
        sa.Column("period", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_job_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "job_name", "period", name=op.f("pk_job_runs")),
    )
    op.create_index(
        op.f("ix_job_runs_due_at"),
        "job_runs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "memory_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("body_region", sa.String(32), nullable=True),
        sa.Column("disliked_exercise_ids", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("liked_exercise_ids", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("blocked_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memory_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memory_items")),
    )
    op.create_index(op.f("ix_memory_items_user_id"), "memory_items", ["user_id"], unique=False)
    op.create_table(
        "plan_decisions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=True),
        sa.Column("rule", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("inputs", postgresql.JSONB(), nullable=False),
        sa.Column("before", postgresql.JSONB(), nullable=True),
        sa.Column("after", postgresql.JSONB(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_decisions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_decisions")),
    )
    op.create_index(
        op.f("ix_plan_decisions_user_id_exercise_id_id"),
        "plan_decisions",
        ["user_id", "exercise_id", "id"],
        unique=False,
    )
    op.create_table(
        "planned_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("adjustments", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("estimated_minutes", sa.Integer(), nullable=False),
        sa.Column("trimmed_set_count", sa.Integer(), nullable=False),
        sa.Column("exercises", postgresql.JSON(), nullable=False),
        sa.Column("template_day", postgresql.JSON(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("device_sequences", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_planned_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_sessions")),
        sa.UniqueConstraint(
            "user_id", "sequence", name=op.f("uq_planned_sessions_user_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_planned_sessions_user_id_started_at"),
        "planned_sessions",
        ["user_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_planned_sessions_user_id_status_date"),
        "planned_sessions",
        ["user_id", "status", "date"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sex", sa.String(32), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("height_cm", sa.Double(), nullable=False),
        sa.Column("bodyweight_kg", sa.Double(), nullable=False),
        sa.Column("height_unit", sa.String(32), nullable=False),
        sa.Column("diet_type", sa.String(32), nullable=False),
        sa.Column("allergies", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("experience", sa.String(32), nullable=False),
        sa.Column("coach_persona", sa.String(32), nullable=False),
        sa.Column("has_voice_cues", sa.Boolean(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("session_minutes", sa.Integer(), nullable=False),
        sa.Column("equipment", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("is_glp1_mode", sa.Boolean(), nullable=False),
        sa.Column("weight_unit", sa.String(32), nullable=False),
        sa.Column("bar_kg", sa.Double(), nullable=False),
        sa.Column("max_dumbbell_kg", sa.Double(), nullable=True),
        sa.Column("step_kg_by_exercise", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "programs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("template", postgresql.JSON(), nullable=False),
        sa.Column("overrides", postgresql.JSON(), nullable=False),
        sa.Column("notices", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("cardio_allowance", postgresql.JSON(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("resolved_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_programs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programs")),
        sa.UniqueConstraint("user_id", name=op.f("uq_programs_user_id")),
    )
    op.create_table(
        "sent_prompts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sent_prompts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "subject", "date", name=op.f("pk_sent_prompts")),
    )
    op.create_index(
        op.f("ix_sent_prompts_user_id_date"), "sent_prompts", ["user_id", "date"], unique=False
    )
    op.create_table(
        "logged_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("planned_set_id", sa.Uuid(), nullable=True),
        sa.Column("exercise_id", sa.String(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("kg", sa.Double(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("rir", sa.Integer(), nullable=True),
        sa.Column("is_failed_attempt", sa.Boolean(), nullable=False),
        sa.Column("target_kg", sa.Double(), nullable=False),
        sa.Column("target_reps", sa.Integer(), nullable=False),
        sa.Column("target_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("heart_rate_bpm", sa.Integer(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_device_id", sa.Uuid(), nullable=True),
        sa.Column("device_sequences", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["planned_sessions.id"],
            name=op.f("fk_logged_sets_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_logged_sets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logged_sets")),
    )
    op.create_index(op.f("ix_logged_sets_session_id"), "logged_sets", ["session_id"], unique=False)
    op.create_index(op.f("ix_logged_sets_user_id"), "logged_sets", ["user_id"], unique=False)
    op.create_index(
        "ix_logged_sets_working_history",
        "logged_sets",
        ["user_id", "exercise_id", "logged_at"],
        unique=False,
        postgresql_include=["session_id", "kg", "reps"],
        postgresql_where=sa.text("kind = 'working' AND NOT is_deleted"),
    )
    op.create_table(
        "missed_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["planned_sessions.id"],
            name=op.f("fk_missed_sessions_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_missed_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_missed_sessions")),
    )
    op.create_index(
        op.f("ix_missed_sessions_session_id"), "missed_sessions", ["session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_missed_sessions_session_id"), table_name="missed_sessions")
    op.drop_table("missed_sessions")
    op.drop_index(
        "ix_logged_sets_working_history",
        table_name="logged_sets",
        postgresql_include=["session_id", "kg", "reps"],
        postgresql_where=sa.text("kind = 'working' AND NOT is_deleted"),
    )
    op.drop_index(op.f("ix_logged_sets_user_id"), table_name="logged_sets")
    op.drop_index(op.f("ix_logged_sets_session_id"), table_name="logged_sets")
    op.drop_table("logged_sets")
    op.drop_index(op.f("ix_sent_prompts_user_id_date"), table_name="sent_prompts")
    op.drop_table("sent_prompts")
    op.drop_table("programs")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_planned_sessions_user_id_status_date"), table_name="planned_sessions")
    op.drop_index(op.f("ix_planned_sessions_user_id_started_at"), table_name="planned_sessions")
    op.drop_table("planned_sessions")
    op.drop_index(op.f("ix_plan_decisions_user_id_exercise_id_id"), table_name="plan_decisions")
    op.drop_table("plan_decisions")
    op.drop_index(op.f("ix_memory_items_user_id"), table_name="memory_items")
    op.drop_table("memory_items")
    op.drop_index(
        op.f("ix_job_runs_due_at"),
        table_name="job_runs",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_table("job_runs")
    op.drop_table("exercise_states")
    op.drop_table("coach_threads")
    op.drop_index(op.f("ix_coach_messages_user_id_sequence"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_reply_to_id"), table_name="coach_messages")
    op.drop_table("coach_messages")
    op.drop_index(op.f("ix_change_proposals_user_id"), table_name="change_proposals")
    op.drop_index(op.f("ix_change_proposals_message_id"), table_name="change_proposals")
    op.drop_table("change_proposals")
    op.drop_index(op.f("ix_cardio_sessions_user_id_started_at"), table_name="cardio_sessions")
    op.drop_index(op.f("ix_cardio_sessions_user_id_date"), table_name="cardio_sessions")
    op.drop_table("cardio_sessions")
