"""Previews, stores, lists and undoes imports."""

import datetime as dt
import uuid
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.core.errors import ConflictError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.exercises.own import create_own_exercise_id, is_own_exercise_id
from loadstar.imports.dumbbells import convert_to_per_hand, find_dumbbell_weight
from loadstar.imports.duplicates import split_duplicates
from loadstar.imports.matching import create_name_key, match_names, match_sets
from loadstar.imports.models import ExerciseMatch
from loadstar.imports.parsing import parse_file
from loadstar.imports.reports import build_preview, list_best_sets
from loadstar.imports.schemas import (
    Choices,
    ImportPreviewResponse,
    ImportResponse,
    ImportResultResponse,
)
from loadstar.imports.storing import store_sets
from loadstar.imports.text import clean_text
from loadstar.imports.types import MatchedSet
from loadstar.profiles.models import Profile
from loadstar.training.engine.units import WeightUnit
from loadstar.training.logs.histories import rebuild_history
from loadstar.training.logs.models import DumbbellWeight, LoggedSet, WorkoutImport
from loadstar.training.plans.models import PlannedSession
from loadstar.training.plans.service import refresh_plan

MAX_FILE_NAME_LENGTH = 200


def preview_import(
    db: Session, user: User, content: bytes, unit: WeightUnit, now: dt.datetime
) -> ImportPreviewResponse:
    file = parse_file(content, unit, get_local_date(user, now))
    ids_by_name_key = match_names(file.sets, _load_matches(db, user.id))
    matched_sets = match_sets(file.sets, ids_by_name_key)
    new_sets, duplicates = split_duplicates(db, user, matched_sets, file.source)
    dumbbell_weight = find_dumbbell_weight(db, user.id, file.source)
    return build_preview(
        file, unit, ids_by_name_key, new_sets, duplicates, dumbbell_weight=dumbbell_weight
    )


def create_import(
    db: Session,
    user: User,
    content: bytes,
    unit: WeightUnit,
    now: dt.datetime,
    *,
    file_name: str,
    choices: Choices,
    dumbbell_weight: DumbbellWeight | None,
) -> ImportResultResponse:
    file = parse_file(content, unit, get_local_date(user, now))
    lock_user(db, user.id)
    ids_by_name_key = match_names(file.sets, _load_matches(db, user.id))
    matched_sets = match_sets(file.sets, ids_by_name_key)
    new_sets, duplicates = split_duplicates(db, user, matched_sets, file.source)
    if chosen_ids := _select_chosen_ids(choices, new_sets, duplicates):
        ids_by_name_key |= chosen_ids
        matched_sets = match_sets(file.sets, ids_by_name_key)
        new_sets, duplicates = split_duplicates(db, user, matched_sets, file.source)
    if not new_sets:
        raise ConflictError(
            "Every set in this file is already in your history.", code="no_new_sets"
        )

    dumbbell_weight = dumbbell_weight or find_dumbbell_weight(db, user.id, file.source)
    if dumbbell_weight == DumbbellWeight.COMBINED:
        new_sets = convert_to_per_hand(new_sets)
    workouts = {item.parsed.workout for item in new_sets}
    workout_import = WorkoutImport(
        user_id=user.id,
        file_name=clean_text(file_name)[:MAX_FILE_NAME_LENGTH],
        source=file.source,
        dumbbell_weight=dumbbell_weight,
        workout_count=len(workouts),
        set_count=len(new_sets),
        first_date=min(workout.start_time for workout in workouts).date(),
        last_date=max(workout.start_time for workout in workouts).date(),
        created_at=now,
    )
    db.add(workout_import)
    db.flush()
    store_sets(db, user, workout_import.id, new_sets)
    _save_matches(db, user.id, ids_by_name_key, new_sets)
    exercise_ids = {item.exercise_id for item in new_sets}
    _update_plan(db, user, exercise_ids, now)
    return ImportResultResponse(
        workout_import=ImportResponse.model_validate(workout_import),
        duplicate_count=len(duplicates),
        rejected_count=len(file.rejected_rows),
        own_exercise_count=sum(map(is_own_exercise_id, exercise_ids)),
        best_sets=list_best_sets(new_sets),
    )


def list_imports(db: Session, user_id: uuid.UUID) -> Sequence[WorkoutImport]:
    query = select(WorkoutImport).filter_by(user_id=user_id)
    return db.scalars(query.order_by(WorkoutImport.created_at.desc())).all()


def undo_import(db: Session, user: User, import_id: uuid.UUID, now: dt.datetime) -> None:
    """Does nothing if the user has no such import, so that a retry succeeds."""
    lock_user(db, user.id)
    workout_import = db.scalar(select(WorkoutImport).filter_by(id=import_id, user_id=user.id))
    if workout_import is None:
        return
    exercise_ids = db.scalars(
        select(LoggedSet.exercise_id)
        .join(PlannedSession)
        .where(PlannedSession.import_id == import_id)
        .distinct()
    ).all()
    db.delete(workout_import)
    _update_plan(db, user, exercise_ids, now)


def _select_chosen_ids(
    choices: Choices, new_sets: Sequence[MatchedSet], duplicates: Sequence[MatchedSet]
) -> dict[str, str]:
    """A name with duplicates keeps its exercise, because another would import them again."""
    open_keys = {create_name_key(item.parsed.exercise_name) for item in new_sets}
    open_keys -= {create_name_key(item.parsed.exercise_name) for item in duplicates}
    return {
        create_name_key(name): exercise_id or create_own_exercise_id(name)
        for name, exercise_id in choices.items()
        if create_name_key(name) in open_keys
    }


def _load_matches(db: Session, user_id: uuid.UUID) -> dict[str, str]:
    matches = db.scalars(select(ExerciseMatch).filter_by(user_id=user_id))
    return {match.name_key: match.exercise_id for match in matches}


def _save_matches(
    db: Session, user_id: uuid.UUID, ids_by_name_key: Mapping[str, str], sets: Iterable[MatchedSet]
) -> None:
    """Also saves the automatic matches, so that a later change of aliases duplicates nothing."""
    assigned_ids = {
        create_name_key(item.parsed.exercise_name): item.exercise_id
        for item in sets
        if item.parsed.exercise_id is None
    }
    rows = [
        {"user_id": user_id, "name_key": key, "exercise_id": ids_by_name_key.get(key, exercise_id)}
        for key, exercise_id in assigned_ids.items()
    ]
    if rows:
        statement = insert(ExerciseMatch).values(rows)
        db.execute(
            statement.on_conflict_do_update(
                index_elements=[ExerciseMatch.user_id, ExerciseMatch.name_key],
                set_={"exercise_id": statement.excluded.exercise_id},
            )
        )


def _update_plan(db: Session, user: User, exercise_ids: Iterable[str], now: dt.datetime) -> None:
    for exercise_id in sorted(exercise_ids):
        if not is_own_exercise_id(exercise_id):
            rebuild_history(db, user.id, exercise_id)
    # During onboarding there is no plan yet.
    if db.get(Profile, user.id):
        refresh_plan(db, user, now)
        publish_event(db, user.id, EventTopic.PLAN)
