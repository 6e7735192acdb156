"""The part of a user's memory that shapes the plan."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.exercises.types import BodyRegion
from loadstar.memory.models import MemoryItem, MemoryStatus


@dataclass(frozen=True)
class PlanMemory:
    disliked_exercise_ids: frozenset[str] = frozenset()
    liked_exercise_ids: frozenset[str] = frozenset()
    injured_regions: frozenset[BodyRegion] = frozenset()
    blocked_weekdays: frozenset[int] = frozenset()


def load_plan_memory(db: Session, user_id: uuid.UUID) -> PlanMemory:
    items = db.scalars(
        select(MemoryItem)
        .filter_by(user_id=user_id)
        .where(MemoryItem.status != MemoryStatus.REMOVED)
    ).all()
    return PlanMemory(
        disliked_exercise_ids=frozenset().union(*(item.disliked_exercise_ids for item in items)),
        liked_exercise_ids=frozenset().union(*(item.liked_exercise_ids for item in items)),
        injured_regions=frozenset(item.body_region for item in items if item.body_region),
        blocked_weekdays=frozenset().union(*(item.blocked_weekdays for item in items)),
    )
