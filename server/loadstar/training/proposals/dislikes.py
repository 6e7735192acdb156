"""The memory items that an approval stores and an undo removes."""

import datetime as dt
import uuid
from collections.abc import Iterable

from sqlalchemy.orm import Session

from loadstar.exercises.catalogue import load_catalogue
from loadstar.memory.service import add_dislike, remove_item, require_item


def remember_dislikes(
    db: Session, user_id: uuid.UUID, exercise_ids: Iterable[str], now: dt.datetime
) -> list[uuid.UUID]:
    """Return the ids of the memory items."""
    exercises = (load_catalogue()[exercise_id] for exercise_id in sorted(exercise_ids))
    return [add_dislike(db, user_id, exercise, now).id for exercise in exercises]


def forget_dislikes(db: Session, user_id: uuid.UUID, item_ids: Iterable[uuid.UUID]) -> None:
    for item_id in item_ids:
        remove_item(db, require_item(db, user_id, item_id))
