"""Finds the logged sets that were records when they were lifted."""

import uuid
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.history import MAX_RECORD_REPS, estimate_one_rep_max
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import LoggedSet
from loadstar.training.logs.schemas import LoggedSetResponse


def find_record_set_ids(
    db: Session, user_id: uuid.UUID, sessions: Sequence[Sequence[LoggedSetResponse]]
) -> set[uuid.UUID]:
    """Each session's best set of an exercise, if its e1RM exceeds that of every earlier session.

    `sessions` holds the sets of consecutive sessions, oldest first. A first result is left out.
    """
    best_sets = [item for sets in sessions for item in _list_best_sets(sets)]
    if not best_sets:
        return set()

    best_e1rms_kg = _load_earlier_e1rms_kg(db, user_id, best_sets)
    record_set_ids = set()
    for item in best_sets:
        e1rm_kg, previous_kg = _calculate_e1rm_kg(item), best_e1rms_kg[item.exercise_id]
        if previous_kg and is_heavier(e1rm_kg, previous_kg):
            record_set_ids.add(item.id)
        best_e1rms_kg[item.exercise_id] = max(previous_kg, e1rm_kg)
    return record_set_ids


def _calculate_e1rm_kg(logged_set: LoggedSetResponse) -> float:
    return estimate_one_rep_max(logged_set.kg, logged_set.reps)


def _can_be_record(logged_set: LoggedSetResponse) -> bool:
    exercise = load_catalogue().get(logged_set.exercise_id)
    return (
        exercise is not None
        and exercise.has_external_load
        and logged_set.kind == SetKind.WORKING
        and 1 <= logged_set.reps <= MAX_RECORD_REPS
    )


def _list_best_sets(sets: Sequence[LoggedSetResponse]) -> list[LoggedSetResponse]:
    """The set of each exercise with the highest e1RM. A tie goes to the first of `sets`."""
    sets_by_exercise = defaultdict(list)
    for item in filter(_can_be_record, sets):
        sets_by_exercise[item.exercise_id].append(item)
    return [max(items, key=_calculate_e1rm_kg) for items in sets_by_exercise.values()]


def _load_earlier_e1rms_kg(
    db: Session, user_id: uuid.UUID, sets: Sequence[LoggedSetResponse]
) -> defaultdict[str, float]:
    """The best e1RM of each exercise of `sets`, from before the sessions of `sets`."""
    rows = db.execute(
        select(LoggedSet.exercise_id, func.max(LoggedSet.kg), LoggedSet.reps)
        .filter_by(user_id=user_id, kind=SetKind.WORKING)
        .where(
            ~LoggedSet.is_deleted,
            LoggedSet.exercise_id.in_({item.exercise_id for item in sets}),
            LoggedSet.session_id.not_in({item.session_id for item in sets}),
            LoggedSet.logged_at < min(item.logged_at for item in sets),
            LoggedSet.reps.between(1, MAX_RECORD_REPS),
        )
        .group_by(LoggedSet.exercise_id, LoggedSet.reps)
    )
    e1rms_kg: defaultdict[str, float] = defaultdict(float)
    for exercise_id, kg, reps in rows:
        e1rms_kg[exercise_id] = max(e1rms_kg[exercise_id], estimate_one_rep_max(kg, reps))
    return e1rms_kg
