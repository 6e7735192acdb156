"""Starts a program, keeps its sessions current and reads it for the app."""

import datetime as dt
import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.queries import list_cardio_sessions
from loadstar.training.engine.cardio import create_lifting_day, place_cardio
from loadstar.training.engine.dates import (
    get_block_position,
    get_week_start,
    list_training_dates,
)
from loadstar.training.engine.generation import generate_first_template
from loadstar.training.engine.history import ExerciseHistory
from loadstar.training.engine.overrides import LifeMode, list_unfinished_life_modes
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.logs.queries import get_logged_sets_by_session
from loadstar.training.logs.schemas import LoggedSetResponse
from loadstar.training.plans.loading import (
    OPEN_STATUSES,
    load_histories,
    load_plan,
    require_program,
)
from loadstar.training.plans.models import ExerciseState, PlannedSession, Program, SessionStatus
from loadstar.training.plans.saving import save_plan
from loadstar.training.plans.schemas import (
    ExerciseResults,
    LifeModeResponse,
    PlanResponse,
    PreviousSet,
    SessionResponse,
)


def start_program(db: Session, user: User, profile: TrainingProfile, now: dt.datetime) -> None:
    today = get_local_date(user, now)
    db.add(
        Program(
            user_id=user.id,
            template=generate_first_template(profile, load_histories(db, user.id), today),
            start_date=list_training_dates(profile.weekdays, today, started_dates=())[0],
            resolved_date=today,
        )
    )
    refresh_plan(db, user, now)


def refresh_plan(
    db: Session, user: User, now: dt.datetime, *, only_exercise_ids: Collection[str] | None = None
) -> None:
    """Resolve the plan for the current date and history. Requires the lock on `user`."""
    stored = load_plan(db, user, now)
    save_plan(db, stored, stored.state, now, only_exercise_ids=only_exercise_ids)


def require_current_program(db: Session, user: User, now: dt.datetime) -> Program:
    """Return the program, first resolving its sessions if that has not happened today."""
    program = require_program(db, user.id)
    if program.resolved_date != get_local_date(user, now):
        lock_user(db, user.id)
        refresh_plan(db, user, now)
    return program


def get_plan(db: Session, user: User, now: dt.datetime) -> PlanResponse:
    today = get_local_date(user, now)
    program = require_current_program(db, user, now)
    sessions = _load_visible_sessions(db, user.id, today)
    logged_sets = get_logged_sets_by_session(
        db, [session.id for session in sessions if session.status != SessionStatus.PLANNED]
    )
    life_modes = list_unfinished_life_modes(program.overrides, today)
    cardio = list_cardio_sessions(db, user.id, CardioSession.date >= get_week_start(today))
    return PlanResponse(
        today=today,
        sessions=[
            _build_session_response(session, program, logged_sets[session.id])
            for session in sessions
        ],
        results_by_exercise=_load_exercise_results(db, user.id, sessions),
        planned_cardio=place_cardio(
            program.cardio_allowance,
            [
                create_lifting_day(
                    session.date,
                    (item.exercise_id for item in session.exercises),
                    program.template.get_day(session.sequence),
                )
                for session in sessions
            ],
            [(item.date, item.type) for item in cardio],
            program.overrides,
            today=today,
            start_date=program.start_date,
        ),
        cardio_sessions=cardio,
        notices=program.notices,
        life_modes=[_build_life_mode_response(life_mode) for life_mode in life_modes],
    )


def _build_life_mode_response(life_mode: LifeMode) -> LifeModeResponse:
    equipment = life_mode.restriction.equipment if life_mode.restriction else None
    return LifeModeResponse(
        mode=life_mode.mode,
        start_date=life_mode.start_date,
        end_date=life_mode.end_date,
        is_full_rest=life_mode.is_full_rest,
        equipment=None if equipment is None else sorted(equipment),
    )


def _load_visible_sessions(
    db: Session, user_id: uuid.UUID, today: dt.date
) -> Sequence[PlannedSession]:
    is_done_this_week = and_(
        PlannedSession.status == SessionStatus.DONE, PlannedSession.date >= get_week_start(today)
    )
    return db.scalars(
        select(PlannedSession)
        .filter_by(user_id=user_id, is_deleted=False, import_id=None)
        .where(or_(PlannedSession.status.in_(OPEN_STATUSES), is_done_this_week))
        .order_by(PlannedSession.date, PlannedSession.started_at)
    ).all()


def _build_session_response(
    session: PlannedSession, program: Program, logged_sets: list[LoggedSetResponse]
) -> SessionResponse:
    position = get_block_position(program.start_date, session.date)
    return SessionResponse(
        id=session.id,
        name=session.name,
        date=session.date,
        status=session.status,
        adjustments=session.adjustments,
        revision=session.revision,
        block_number=position.block_number,
        week_in_block=position.week_in_block,
        estimated_minutes=session.estimated_minutes,
        trimmed_set_count=session.trimmed_set_count,
        started_at=session.started_at,
        finished_at=session.finished_at,
        exercises=session.exercises,
        logged_sets=logged_sets,
    )


def _load_exercise_results(
    db: Session, user_id: uuid.UUID, sessions: Sequence[PlannedSession]
) -> dict[str, ExerciseResults]:
    in_progress_ids = {item.id for item in sessions if item.status == SessionStatus.IN_PROGRESS}
    exercise_ids = {exercise.exercise_id for session in sessions for exercise in session.exercises}
    rows = db.execute(
        select(ExerciseState.exercise_id, ExerciseState.history)
        .filter_by(user_id=user_id)
        .where(ExerciseState.exercise_id.in_(exercise_ids))
    )
    results = {}
    for exercise_id, full_history in rows:
        history = full_history.exclude_sessions(in_progress_ids)
        if history.recent:
            results[exercise_id] = _build_exercise_results(load_catalogue()[exercise_id], history)
    return results


def _build_exercise_results(exercise: Exercise, history: ExerciseHistory) -> ExerciseResults:
    # Targets build on the last session that was not lightened.
    last_performance = next(
        (item for item in history.recent if not item.is_lightened), history.recent[0]
    )
    is_hold = exercise.load_type == LoadType.HOLD
    bests = history.calculate_bests()
    return ExerciseResults(
        last_date=last_performance.date,
        last_sets=[
            PreviousSet(
                kg=performed.kg,
                reps=0 if is_hold else performed.reps,
                duration_seconds=performed.reps if is_hold else None,
            )
            for performed in last_performance.sets
        ],
        best_kg=(bests.kg or None) if exercise.has_external_load else None,
        best_e1rm_kg=(bests.e1rm_kg or None) if exercise.has_external_load else None,
    )
