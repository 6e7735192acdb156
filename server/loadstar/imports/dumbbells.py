"""Converts the combined weight of two dumbbells to the weight per hand, which the app stores."""

import uuid
from collections.abc import Iterable
from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.imports.types import MatchedSet
from loadstar.training.logs.models import DumbbellWeight, ImportSource, WorkoutImport


def get_implement_count(exercise_id: str) -> int:
    """1 for an own exercise, whose implements are unknown."""
    exercise = load_catalogue().get(exercise_id)
    return exercise.implement_count if exercise else 1


def convert_to_per_hand(sets: Iterable[MatchedSet]) -> list[MatchedSet]:
    converted_sets = []
    for item in sets:
        kg = item.parsed.kg / get_implement_count(item.exercise_id)
        converted_sets.append(MatchedSet(item.exercise_id, replace(item.parsed, kg=kg)))
    return converted_sets


def find_dumbbell_weight(
    db: Session, user_id: uuid.UUID, source: ImportSource
) -> DumbbellWeight | None:
    """Return the user's latest answer for a file from `source`, or None if there is none."""
    if source == ImportSource.LOADSTAR:
        return DumbbellWeight.PER_HAND
    return db.scalar(
        select(WorkoutImport.dumbbell_weight)
        .filter_by(user_id=user_id, source=source)
        .where(WorkoutImport.dumbbell_weight.is_not(None))
        .order_by(WorkoutImport.created_at.desc())
        .limit(1)
    )
