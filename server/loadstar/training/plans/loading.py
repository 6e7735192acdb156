"""Reads a user's plan rows, and the engine state that they describe."""

import datetime as dt
import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Uuid, and_, bindparam, func, or_, select
from sqlalchemy.orm import Session, defer

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.memory.plan_memory import load_plan_memory
from loadstar.profiles.models import Profile
from loadstar.profiles.service import NotOnboardedError, build_training_profile
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.engine.history import ExerciseHistory
from loadstar.training.engine.state import PlanState, StartedSession
from loadstar.training.plans.models import (
    ExerciseState,
    PlannedSession,
    Program,
    SessionStatus,
)

OPEN_STATUSES = (SessionStatus.PLANNED, SessionStatus.IN_PROGRESS)

# These run for every logged set, and building a statement costs more than executing it.
_USER_ID = bindparam("user_id", type_=Uuid)
_PROGRAM_AND_PROFILE_QUERY = (
    select(Program, Profile)
    .join(Profile, Profile.user_id == Program.user_id)
    .where(Program.user_id == _USER_ID)
    # The rows may have been read before the lock was taken.
    .execution_options(populate_existing=True)
)
_EXERCISE_STATES_QUERY = select(ExerciseState).filter_by(user_id=_USER_ID)
# With no unstarted session left, the last session tells where the rotation continues.
_FIRST_SEQUENCE = func.coalesce(
    select(func.min(PlannedSession.sequence))
    .filter_by(user_id=_USER_ID, status=SessionStatus.PLANNED)
    .scalar_subquery(),
    select(func.max(PlannedSession.sequence)).filter_by(user_id=_USER_ID).scalar_subquery(),
)
# The open sessions, and the finished ones that affect how they are scheduled.
_CURRENT_SESSIONS_QUERY = (
    select(PlannedSession)
    .filter_by(user_id=_USER_ID, import_id=None)
    .where(
        or_(
            PlannedSession.sequence >= _FIRST_SEQUENCE,
            PlannedSession.status == SessionStatus.IN_PROGRESS,
            and_(
                PlannedSession.status == SessionStatus.DONE,
                PlannedSession.date >= bindparam("done_since"),
            ),
        )
    )
    .options(defer(PlannedSession.exercises))
    .order_by(PlannedSession.sequence)
)


@dataclass(frozen=True)
class StoredPlan:
    profile: Profile
    program: Program
    sessions: dict[uuid.UUID, PlannedSession]
    exercise_states: dict[str, ExerciseState]
    state: PlanState


def require_program(db: Session, user_id: uuid.UUID) -> Program:
    program = db.scalar(select(Program).filter_by(user_id=user_id))
    if program is None:
        raise NotOnboardedError
    return program


def load_histories(db: Session, user_id: uuid.UUID) -> dict[str, ExerciseHistory]:
    """For a user with no program yet, who has histories only from an import."""
    rows = db.scalars(_EXERCISE_STATES_QUERY, {"user_id": user_id})
    return {row.exercise_id: row.history for row in rows}


def load_plan(db: Session, user: User, now: dt.datetime) -> StoredPlan:
    """A caller that goes on to write must already hold the lock on `user`."""
    user_key = {"user_id": user.id}
    row = db.execute(_PROGRAM_AND_PROFILE_QUERY, user_key).one_or_none()
    if row is None:
        raise NotOnboardedError
    program, profile = row

    today = get_local_date(user, now)
    last_sunday = get_week_start(today) - ONE_DAY
    sessions = db.scalars(_CURRENT_SESSIONS_QUERY, {**user_key, "done_since": last_sunday}).all()
    exercise_states = {row.exercise_id: row for row in db.scalars(_EXERCISE_STATES_QUERY, user_key)}
    state = PlanState(
        program_id=program.id,
        today=today,
        profile=build_training_profile(profile, load_plan_memory(db, user.id), today),
        template=program.template,
        overrides=program.overrides,
        histories={exercise_id: row.history for exercise_id, row in exercise_states.items()},
        first_unstarted_sequence=_get_first_unstarted_sequence(sessions),
        started_sessions=tuple(
            StartedSession(session.sequence, session.date, session.template_day)
            for session in sessions
            if session.status in (SessionStatus.IN_PROGRESS, SessionStatus.DONE)
        ),
        skipped_sequences=frozenset(
            session.sequence for session in sessions if session.status == SessionStatus.SKIPPED
        ),
    )
    sessions_by_id = {session.id: session for session in sessions}
    return StoredPlan(profile, program, sessions_by_id, exercise_states, state)


def _get_first_unstarted_sequence(sessions: Sequence[PlannedSession]) -> int:
    for session in sessions:
        if session.status == SessionStatus.PLANNED:
            return session.sequence
    return sessions[-1].sequence + 1 if sessions else 0
