"""Reads and writes memory items. This is the only store of disliked exercises."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from loadstar.exercises.types import Exercise
from loadstar.memory.models import MemoryItem, MemoryKind


def add_dislike(db: Session, user_id: uuid.UUID, exercise: Exercise, now: datetime) -> None:
    db.add(
        MemoryItem(
            user_id=user_id,
            kind=MemoryKind.PREFERENCE,
            text=f"Would rather not do: {exercise.name}",
            disliked_exercise_ids=[exercise.id],
            created_at=now,
        )
    )
