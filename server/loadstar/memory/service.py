"""Reads and writes memory items. This is the only store of disliked exercises."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.exercises.types import Exercise
from loadstar.memory.models import MemoryItem, MemoryKind


def add_dislike(db: Session, user_id: uuid.UUID, exercise: Exercise, now: datetime) -> None:
    db.add(
        MemoryItem(
            user_id=user_id,
            kind=MemoryKind.PREFERENCE,
            text=f"Would rather not do: {exercise.name}",
            disliked_exercise_id=exercise.id,
            created_at=now,
        )
    )


def get_disliked_exercise_ids(db: Session, user_id: uuid.UUID) -> frozenset[str]:
    exercise_ids = db.scalars(select(MemoryItem.disliked_exercise_id).filter_by(user_id=user_id))
    return frozenset(exercise_id for exercise_id in exercise_ids if exercise_id)
