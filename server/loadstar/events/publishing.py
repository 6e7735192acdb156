"""Publishes events to every server process through PostgreSQL."""

import uuid
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "loadstar_events"


class EventTopic(StrEnum):
    COACH = "coach"
    PLAN = "plan"
    MEMORY = "memory"
    PROFILE = "profile"
    # One of the user's tokens was revoked. Sockets check theirs and forward nothing.
    REVOCATION = "revocation"
    # Never published: the hub delivers it whenever it starts to listen.
    READY = "ready"


def publish_event(db: Session, user_id: uuid.UUID, topic: EventTopic) -> None:
    """PostgreSQL delivers the event on commit, and once however often it is published."""
    db.execute(select(func.pg_notify(CHANNEL, f"{user_id} {topic}")))


def parse_payload(payload: str) -> tuple[uuid.UUID, EventTopic]:
    """The inverse of `publish_event`. Raises ValueError for any other `payload`."""
    user_id, topic = payload.split()
    return uuid.UUID(user_id), EventTopic(topic)
