"""Reads logged walks and runs."""

import uuid

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.schemas import CardioSessionResponse

_NEWEST_FIRST = (
    select(*(getattr(CardioSession, name) for name in CardioSessionResponse.model_fields))
    .where(~CardioSession.is_deleted)
    .order_by(CardioSession.started_at.desc(), CardioSession.id.desc())
)


def list_cardio_sessions(
    db: Session, user_id: uuid.UUID, condition: ColumnElement[bool], limit: int | None = None
) -> list[CardioSessionResponse]:
    """The user's walks and runs that meet `condition`, newest first."""
    query = _NEWEST_FIRST.where(CardioSession.user_id == user_id, condition).limit(limit)
    return [CardioSessionResponse(**row) for row in db.execute(query).mappings()]
