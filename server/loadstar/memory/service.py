"""Reads and writes memory items. This is the only store of disliked exercises.

Every write requires the lock on the user, and the caller then refreshes the plan.
"""

import datetime as dt
import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.errors import ConflictError, NotFoundError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.exercises.types import BodyRegion, Exercise
from loadstar.memory.models import MemoryItem, MemoryKind, MemoryStatus

INJURY_DURATION = dt.timedelta(days=14)
MAX_NOTE_COUNT = 100
MAX_TEXT_LENGTH = 200


class MemoryFullError(ConflictError):
    code = "memory_full"

    def __init__(self) -> None:
        super().__init__(
            f"I can remember up to {MAX_NOTE_COUNT} notes. Delete one in Memory to make room."
        )


def list_items(db: Session, user_id: uuid.UUID) -> Sequence[MemoryItem]:
    """The items that are not removed, newest first."""
    query = _select_items(user_id).order_by(MemoryItem.created_at.desc(), MemoryItem.text)
    return db.scalars(query).all()


def require_item(db: Session, user_id: uuid.UUID, item_id: uuid.UUID) -> MemoryItem:
    """Return the item, also if it is removed."""
    item = db.scalar(select(MemoryItem).filter_by(id=item_id, user_id=user_id))
    if item is None:
        raise NotFoundError("We couldn’t find that in your coach’s memory.")
    return item


def find_injury(db: Session, user_id: uuid.UUID, body_region: BodyRegion) -> MemoryItem | None:
    return db.scalar(_select_items(user_id).filter_by(body_region=body_region))


def list_expired_injuries(db: Session, user_id: uuid.UUID, today: dt.date) -> Sequence[MemoryItem]:
    query = _select_items(user_id).where(MemoryItem.expires_on <= today)
    return db.scalars(query.order_by(MemoryItem.expires_on, MemoryItem.body_region)).all()


def get_status(item: MemoryItem, today: dt.date) -> MemoryStatus:
    """AWAITING_CHECK is computed here and never stored, so it does not depend on a job."""
    is_expired = item.expires_on is not None and item.expires_on <= today
    return MemoryStatus.AWAITING_CHECK if is_expired else item.status


def add_note(
    db: Session,
    user_id: uuid.UUID,
    kind: MemoryKind,
    text: str,
    now: dt.datetime,
    *,
    disliked_exercise_ids: Collection[str] = (),
    liked_exercise_ids: Collection[str] = (),
    blocked_weekdays: Collection[int] = (),
) -> MemoryItem:
    """Store a constraint, preference or decision, or return the item with the same `text`.

    Raises MemoryFullError at MAX_NOTE_COUNT items. Injuries and dislikes of one exercise are
    never refused, because the body regions and the catalogue bound their number.
    """
    text = _truncate_text(text)
    items = list_items(db, user_id)
    for item in items:
        if item.kind == kind and item.text.casefold() == text.casefold():
            return item
    if len(items) >= MAX_NOTE_COUNT:
        raise MemoryFullError
    note = MemoryItem(
        user_id=user_id,
        kind=kind,
        text=text,
        created_at=now,
        disliked_exercise_ids=sorted(disliked_exercise_ids),
        liked_exercise_ids=sorted(liked_exercise_ids),
        blocked_weekdays=sorted(blocked_weekdays),
    )
    return _save_item(db, note)


def add_dislike(
    db: Session, user_id: uuid.UUID, exercise: Exercise, now: dt.datetime
) -> MemoryItem:
    """Store the dislike, or return the item that already holds it alone."""
    existing = db.scalar(_select_items(user_id).filter_by(disliked_exercise_ids=[exercise.id]))
    if existing:
        return existing
    dislike = MemoryItem(
        user_id=user_id,
        kind=MemoryKind.PREFERENCE,
        text=f"Would rather not do: {exercise.name}",
        disliked_exercise_ids=[exercise.id],
        created_at=now,
    )
    return _save_item(db, dislike)


def add_injury(db: Session, user: User, body_region: BodyRegion, now: dt.datetime) -> MemoryItem:
    """Store an injury, or renew the one that `body_region` already has."""
    injury = find_injury(db, user.id, body_region) or MemoryItem(
        user_id=user.id,
        kind=MemoryKind.INJURY,
        text=f"{body_region.replace('_', ' ').capitalize()} hurts",
        body_region=body_region,
        created_at=now,
    )
    return renew_injury(db, user, injury, now)


def renew_injury(db: Session, user: User, injury: MemoryItem, now: dt.datetime) -> MemoryItem:
    injury.expires_on = get_local_date(user, now) + INJURY_DURATION
    return _save_item(db, injury)


def remove_item(db: Session, item: MemoryItem) -> None:
    """Erase the item's content. The row stays, so that a repeated removal succeeds."""
    item.status = MemoryStatus.REMOVED
    item.text = ""
    item.expires_on = None
    item.body_region = None
    item.disliked_exercise_ids = []
    item.liked_exercise_ids = []
    item.blocked_weekdays = []
    _save_item(db, item)


def _select_items(user_id: uuid.UUID) -> Select[MemoryItem]:
    return (
        select(MemoryItem)
        .filter_by(user_id=user_id)
        .where(MemoryItem.status != MemoryStatus.REMOVED)
    )


def _truncate_text(text: str) -> str:
    text = " ".join(text.split())
    return text if len(text) <= MAX_TEXT_LENGTH else text[: MAX_TEXT_LENGTH - 1] + "…"


def _save_item(db: Session, item: MemoryItem) -> MemoryItem:
    db.add(item)
    db.flush()
    publish_event(db, item.user_id, EventTopic.MEMORY)
    return item
