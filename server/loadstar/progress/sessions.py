"""Lists working sets, grouped by session and exercise."""

import datetime as dt
import uuid

from sqlalchemy import ColumnElement, exists, select, tuple_
from sqlalchemy.orm import Session

from loadstar.core.errors import NotFoundError
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.progress.conditions import is_started_session, is_working_set
from loadstar.progress.schemas import ExerciseSession, ExerciseSessionPage, SetResult
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession

PAGE_SIZE = 20

_NEWEST_FIRST = (PlannedSession.started_at.desc(), PlannedSession.sequence.desc())


def list_muscle_sessions(
    db: Session, user_id: uuid.UUID, muscle: Muscle, date: dt.date
) -> list[ExerciseSession]:
    """The sets that count for `muscle` in the week of `date`."""
    exercise_ids = [
        exercise.id
        for exercise in load_catalogue().values()
        if muscle in (exercise.primary_muscle, *exercise.secondary_muscles)
    ]
    week_start = get_week_start(date)
    is_in_week = PlannedSession.date.between(week_start, week_start + 6 * ONE_DAY)
    return _list_sessions(db, user_id, is_in_week & LoggedSet.exercise_id.in_(exercise_ids))


def get_exercise_session_page(
    db: Session, user_id: uuid.UUID, exercise_id: str, cursor: uuid.UUID | None
) -> ExerciseSessionPage:
    """`cursor` is the session that ended the previous page."""
    has_sets = exists().where(
        LoggedSet.session_id == PlannedSession.id, is_working_set(user_id, exercise_id)
    )
    query = select(PlannedSession.id).where(is_started_session(user_id), has_sets)
    if cursor:
        query = query.where(_is_older_than(db, user_id, cursor))
    session_ids = db.scalars(query.order_by(*_NEWEST_FIRST).limit(PAGE_SIZE + 1)).all()

    page_ids = session_ids[:PAGE_SIZE]
    is_in_page = PlannedSession.id.in_(page_ids) & (LoggedSet.exercise_id == exercise_id)
    return ExerciseSessionPage(
        sessions=_list_sessions(db, user_id, is_in_page),
        next_cursor=page_ids[-1] if len(session_ids) > PAGE_SIZE else None,
    )


def _is_older_than(db: Session, user_id: uuid.UUID, session_id: uuid.UUID) -> ColumnElement[bool]:
    position = (PlannedSession.started_at, PlannedSession.sequence)
    row = db.execute(
        select(*position).where(PlannedSession.id == session_id, is_started_session(user_id))
    ).first()
    if row is None:
        raise NotFoundError("We couldn’t find that part of your history.")
    return tuple_(*position) < (row.started_at, row.sequence)


def _list_sessions(
    db: Session, user_id: uuid.UUID, condition: ColumnElement[bool]
) -> list[ExerciseSession]:
    """The newest session first, and its sets in the order performed."""
    rows = db.execute(
        select(
            LoggedSet.session_id,
            LoggedSet.exercise_id,
            PlannedSession.name,
            PlannedSession.date,
            *(getattr(LoggedSet, field_name) for field_name in SetResult.model_fields),
        )
        .join_from(LoggedSet, PlannedSession)
        .where(is_started_session(user_id), is_working_set(user_id), condition)
        .order_by(*_NEWEST_FIRST, LoggedSet.logged_at, LoggedSet.order)
    )
    sessions: dict[tuple[uuid.UUID, str], ExerciseSession] = {}
    for row in rows:
        key = (row.session_id, row.exercise_id)
        if key not in sessions:
            sessions[key] = ExerciseSession(
                session_id=row.session_id,
                session_name=row.name,
                date=row.date,
                exercise_id=row.exercise_id,
                sets=[],
            )
        sessions[key].sets.append(SetResult.model_validate(row))
    return list(sessions.values())
