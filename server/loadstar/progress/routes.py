"""Endpoints for the Progress tab, records, exercise history and health readings."""

import datetime as dt
import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from loadstar.accounts.dependencies import CurrentUser
from loadstar.accounts.service import get_local_date
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.exercises.types import Muscle
from loadstar.progress import health_days, records, service, sessions
from loadstar.progress.schemas import (
    ExerciseProgressResponse,
    ExerciseRecords,
    ExerciseSession,
    ExerciseSessionPage,
    HealthDaysRequest,
    ProgressResponse,
    TrendsResponse,
)

router = APIRouter(tags=["progress"])

# A query parameter, because the id of a user's own exercise may contain a slash.
ExerciseId = Annotated[str, Query(max_length=200, pattern=r"^[^\x00]+$")]
WeekDate = Annotated[dt.date, Query(ge=dt.date(1970, 1, 1), le=dt.date(2999, 12, 31))]


@router.get("/progress")
def get_progress(user: CurrentUser, db: DatabaseSession, now: Now) -> ProgressResponse:
    """Return everything that the Progress tab shows when it opens."""
    return service.get_progress(db, user.id, get_local_date(user, now))


@router.get("/progress/trends")
def get_all_trends(user: CurrentUser, db: DatabaseSession, now: Now) -> TrendsResponse:
    """Return the weekly series of the whole log."""
    return service.get_all_trends(db, user.id, get_local_date(user, now))


@router.get("/progress/muscles/{muscle}")
def list_muscle_sessions(
    user: CurrentUser, db: DatabaseSession, muscle: Muscle, date: WeekDate
) -> list[ExerciseSession]:
    """Return the sets that count for a muscle in the week of `date`, newest session first."""
    return sessions.list_muscle_sessions(db, user.id, muscle, date)


@router.get("/progress/records")
def list_records(user: CurrentUser, db: DatabaseSession) -> list[ExerciseRecords]:
    """Return the best sets of every performed exercise, the most recently performed first."""
    return records.list_records(db, user.id)


@router.get("/progress/exercise")
def get_exercise_progress(
    user: CurrentUser, db: DatabaseSession, exercise_id: ExerciseId
) -> ExerciseProgressResponse:
    """Return one exercise's records and weekly bests."""
    return records.get_exercise_progress(db, user.id, exercise_id)


@router.get("/progress/exercise/sessions")
def list_exercise_sessions(
    user: CurrentUser, db: DatabaseSession, exercise_id: ExerciseId, cursor: uuid.UUID | None = None
) -> ExerciseSessionPage:
    """Return a page of one exercise's sessions with their working sets, newest first."""
    return sessions.get_exercise_session_page(db, user.id, exercise_id, cursor)


@router.put("/health-days", status_code=HTTPStatus.NO_CONTENT)
def save_health_days(
    user: CurrentUser, db: DatabaseSession, now: Now, body: HealthDaysRequest
) -> None:
    """Store sleep and resting heart rate. Each day replaces the stored one, so a retry is safe."""
    health_days.save_health_days(db, user.id, body.days, get_local_date(user, now))
