"""Connects each entity of a sync batch to the domain that stores it."""

import datetime as dt
import uuid
from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.proactive.sessions import send_session_prompts, send_start_prompts
from loadstar.core.columns import SyncedMixin
from loadstar.core.ownership import find_own_row
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.nutrition.meals.models import Meal
from loadstar.nutrition.meals.writer import write_meal
from loadstar.phases.reports import revise_reports
from loadstar.sync.schemas import (
    CardioSessionItem,
    LoggedSetItem,
    MealItem,
    SessionItem,
    SyncItem,
    WeighInItem,
)
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.writer import write_cardio_session
from loadstar.training.logs.writer import LogWriter
from loadstar.weigh_ins.models import WeighIn
from loadstar.weigh_ins.writer import find_sample, update_bodyweight, write_weigh_in

ItemT = TypeVar("ItemT", bound=SyncItem)


@dataclass(frozen=True)
class Batch:
    db: Session
    user: User
    device_id: uuid.UUID
    items: Sequence[SyncItem]
    now: dt.datetime


class EntityWriter(ABC, Generic[ItemT]):
    """Exists only for a batch that holds its entity. A method that raises has changed nothing."""

    def __init__(self, batch: Batch) -> None:
        self.db = batch.db
        self.user = batch.user
        self.device_id = batch.device_id
        self.now = batch.now

    @abstractmethod
    def find_row(self, item: ItemT) -> SyncedMixin | None: ...

    @abstractmethod
    def write_row(self, item: ItemT) -> SyncedMixin: ...

    @abstractmethod
    def finish(self) -> None:
        """Called once, after the last item, if any of this writer's items was applied."""

    def find_original(self, _item: ItemT) -> SyncedMixin | None:
        """Return the row that a new item duplicates under another id."""
        return None

    def publish_change(self, topic: EventTopic) -> None:
        publish_event(self.db, self.user.id, topic, device_id=self.device_id)


class TrainingWriter(EntityWriter[LoggedSetItem | SessionItem]):
    """Sets and sessions share a writer, because a write to either can change the other."""

    def __init__(self, batch: Batch) -> None:
        super().__init__(batch)
        set_items = [item for item in batch.items if isinstance(item, LoggedSetItem)]
        session_items = [item for item in batch.items if isinstance(item, SessionItem)]
        self._session_ids = {item.id for item in session_items}
        self._log = LogWriter(
            self.db,
            self.user,
            self.now,
            session_ids=self._session_ids | {item.data.session_id for item in set_items},
            set_ids={item.id for item in set_items},
            discarded_set_ids={
                set_id for item in session_items for set_id in item.data.discarded_set_ids
            },
        )

    def find_row(self, item: LoggedSetItem | SessionItem) -> SyncedMixin | None:
        if isinstance(item, SessionItem):
            return self._log.get_session(item.id)
        return self._log.get_set(item.id)

    def write_row(self, item: LoggedSetItem | SessionItem) -> SyncedMixin:
        if isinstance(item, SessionItem):
            return self._log.write_session(item.id, item.data)
        return self._log.write_set(item.id, item.data)

    def finish(self) -> None:
        self._log.finish()
        if self._session_ids:
            send_start_prompts(self.db, self.user, self.now)
        send_session_prompts(self.db, self.user, self._log.list_sessions(), self.now)
        self.publish_change(EventTopic.PLAN)


class CardioWriter(EntityWriter[CardioSessionItem]):
    def find_row(self, item: CardioSessionItem) -> CardioSession | None:
        return find_own_row(self.db, CardioSession, item.id, self.user.id)

    def write_row(self, item: CardioSessionItem) -> CardioSession:
        return write_cardio_session(self.db, self.user, item.id, item.data, self.now)

    def finish(self) -> None:
        self.publish_change(EventTopic.PLAN)


class MealWriter(EntityWriter[MealItem]):
    def find_row(self, item: MealItem) -> Meal | None:
        return find_own_row(self.db, Meal, item.id, self.user.id)

    def write_row(self, item: MealItem) -> Meal:
        return write_meal(self.db, self.user.id, item.id, item.data, self.now)

    def finish(self) -> None:
        self.publish_change(EventTopic.MEALS)


class WeighInWriter(EntityWriter[WeighInItem]):
    def find_row(self, item: WeighInItem) -> WeighIn | None:
        return find_own_row(self.db, WeighIn, item.id, self.user.id)

    def find_original(self, item: WeighInItem) -> WeighIn | None:
        return find_sample(self.db, self.user.id, item.data.health_sample_id)

    def write_row(self, item: WeighInItem) -> WeighIn:
        return write_weigh_in(self.db, self.user.id, item.id, item.data, self.now)

    def finish(self) -> None:
        update_bodyweight(self.db, self.user)
        revise_reports(self.db, self.user.id)
        self.publish_change(EventTopic.WEIGH_INS)


WRITER_CLASSES: dict[str, type[EntityWriter[Any]]] = {
    "logged_set": TrainingWriter,
    "session": TrainingWriter,
    "cardio_session": CardioWriter,
    "meal": MealWriter,
    "weigh_in": WeighInWriter,
}
