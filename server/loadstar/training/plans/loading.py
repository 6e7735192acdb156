"""Reads a user's plan rows, and the engine state that they describe."""

import datetime as dt
import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session, defer

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.memory.plan_memory import load_plan_memory
from loadstar.profiles.models import Profile
from loadstar.profiles.service import NotOnboardedError, build_training_profile
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.engine.state import PlanState, StartedSession
from loadstar.training.plans.models import (
    ExerciseState,
    PlannedSession,
    Program,
    SessionStatus,
)

OPEN_STATUSES = (SessionStatus.PLANNED, SessionStatus.IN_PROGRESS)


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


def load_plan(db: Session, user: User, now: dt.datetime) -> StoredPlan:
    """A caller that goes on to write must already hold the lock on `user`."""
    row = db.execute(
        select(Program, Profile)
        .join(Profile, Profile.user_id == Program.user_id)
        .where(Program.user_id == user.id)
        # The rows may have been read before the lock was taken.
        .execution_options(populate_existing=True)
    ).one_or_none()
    if row is None:
        raise NotOnboardedError
    program, profile = row

    today = get_local_date(user, now)
    sessions = _load_current_sessions(db, user.id, today)
    exercise_states = {
        row.exercise_id: row for row in db.scalars(select(ExerciseState).filter_by(user_id=user.id))
    }
    state = PlanState(
        program_id=program.id,
        today=today,
        profile=build_training_profile(profile, load_plan_memory(db, user.id)),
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


def _load_current_sessions(
    db: Session, user_id: uuid.UUID, today: dt.date
) -> Sequence[PlannedSession]:
    """The open sessions, and the finished ones that affect how they are scheduled."""
    # With no unstarted session left, the last session tells where the rotation continues.
    first_sequence = func.coalesce(
        select(func.min(PlannedSession.sequence))
        .filter_by(user_id=user_id, status=SessionStatus.PLANNED)
        .scalar_subquery(),
        select(func.max(PlannedSession.sequence)).filter_by(user_id=user_id).scalar_subquery(),
    )
    return db.scalars(
        select(PlannedSession)
        .filter_by(user_id=user_id)
        .where(
            or_(
                PlannedSession.sequence >= first_sequence,
                PlannedSession.status == SessionStatus.IN_PROGRESS,
                and_(
                    PlannedSession.status == SessionStatus.DONE,
                    PlannedSession.date >= get_week_start(today) - ONE_DAY,
                ),
            )
        )
        .options(defer(PlannedSession.exercises))
        .order_by(PlannedSession.sequence)
    ).all()


def _get_first_unstarted_sequence(sessions: Sequence[PlannedSession]) -> int:
    for session in sessions:
        if session.status == SessionStatus.PLANNED:
            return session.sequence
    return sessions[-1].sequence + 1 if sessions else 0
