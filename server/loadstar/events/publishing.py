"""Publishes events to every server process through PostgreSQL."""

import uuid
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "loadstar_events"


class EventTopic(StrEnum):
    COACH = "coach"
    PLAN = "plan"
    MEALS = "meals"
    WEIGH_INS = "weigh_ins"
    MEMORY = "memory"
    PROFILE = "profile"
    PHASES = "phases"
    PHOTOS = "photos"
    # One of the user's tokens was revoked. Sockets check theirs and forward nothing.
    REVOCATION = "revocation"
    # Never published: the hub delivers it whenever it starts to listen.
    READY = "ready"


@dataclass(frozen=True)
class Event:
    topic: EventTopic
    # The device whose sync caused the event, and which therefore needs no refetch.
    device_id: uuid.UUID | None = None


def publish_event(
    db: Session, user_id: uuid.UUID, topic: EventTopic, *, device_id: uuid.UUID | None = None
) -> None:
    """PostgreSQL delivers the event on commit, and once however often it is published."""
    db.execute(select(func.pg_notify(CHANNEL, f"{user_id},{topic},{device_id or ''}")))


def parse_payload(payload: str) -> tuple[uuid.UUID, Event]:
    """The inverse of `publish_event`. Raises ValueError for any other `payload`."""
    user_id, topic, device_id = payload.split(",")
    return uuid.UUID(user_id), Event(EventTopic(topic), uuid.UUID(device_id) if device_id else None)
