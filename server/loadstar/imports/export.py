"""Writes a user's workouts as a CSV file that the import reads back."""

import csv
import io
from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import extract, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.exercises.own import get_exercise_name, is_own_exercise_id
from loadstar.imports.duplicates import select_start_time
from loadstar.imports.text import escape_cell
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession

# The "Exercise ID" of an own exercise. Like any id outside the catalogue, it is imported as one.
OWN_EXERCISE_LABEL = "own"
HEADER = (
    "Date",
    "Workout Name",
    "Duration (sec)",
    "Exercise Name",
    "Exercise ID",
    "Set Type",
    "Weight (kg)",
    "Reps",
    "Seconds",
    "RIR",
    "Failed Attempt",
    "Heart Rate (bpm)",
)


def export_workouts_csv(db: Session, user: User) -> bytes:
    """One row a set, oldest first. The byte-order mark makes spreadsheets read it as UTF-8."""
    rows: Iterable[Sequence[Any]] = db.execute(
        select(
            select_start_time(user),
            PlannedSession.name,
            extract("epoch", PlannedSession.finished_at - PlannedSession.started_at),
            LoggedSet.exercise_id,
            LoggedSet.is_failed_attempt,
            LoggedSet.heart_rate_bpm,
            # The columns from "Set Type" to "RIR", which are written unchanged.
            LoggedSet.kind,
            LoggedSet.kg,
            LoggedSet.reps,
            LoggedSet.duration_seconds,
            LoggedSet.rir,
        )
        .select_from(LoggedSet)
        .join(PlannedSession)
        .where(LoggedSet.user_id == user.id, ~LoggedSet.is_deleted)
        .order_by(
            PlannedSession.started_at, PlannedSession.name, LoggedSet.logged_at, LoggedSet.order
        )
        .execution_options(yield_per=1000)
    )
    # Encoded as it is written: one emoji would quadruple the size of a single string.
    output = io.TextIOWrapper(io.BytesIO(), "utf-8-sig", newline="")
    writer = csv.writer(output)
    writer.writerow(HEADER)
    for start_time, name, seconds, exercise_id, is_failed_attempt, heart_rate_bpm, *result in rows:
        writer.writerow(
            (
                start_time.isoformat(" ", "seconds"),
                escape_cell(name),
                round(seconds or 0) or None,
                escape_cell(get_exercise_name(exercise_id)),
                OWN_EXERCISE_LABEL if is_own_exercise_id(exercise_id) else exercise_id,
                *result,
                "yes" if is_failed_attempt else None,
                heart_rate_bpm,
            )
        )
    return output.detach().getvalue()
