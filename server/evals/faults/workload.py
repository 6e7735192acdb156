"""Users, and the writes that each has queued during three weeks of training and eating."""

import datetime as dt
import itertools
import random
import uuid
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from dev.seed import GYM_USER_ANSWERS
from dev.simulation import build_set_data
from loadstar.accounts.service import get_or_create_user
from loadstar.accounts.tokens import issue_token
from loadstar.core.settings import Settings
from loadstar.onboarding.service import complete_onboarding
from loadstar.sync.schemas import SyncItem
from loadstar.training.plans.schemas import SessionResponse
from loadstar.training.plans.service import get_plan

# Longer than a plan, so that every generated time is in the past.
ACCOUNT_AGE = dt.timedelta(days=30)
MEAL_HOURS = (8, 13, 20)
EDIT_PROBABILITY = 0.25
DELETION_PROBABILITY = 0.08

_item_adapter: TypeAdapter[SyncItem] = TypeAdapter(SyncItem)


@dataclass(frozen=True)
class Workload:
    user_id: uuid.UUID
    token: str
    device_id: uuid.UUID
    items: list[SyncItem]


def create_workload(
    db: Session, settings: Settings, now: dt.datetime, *, seed: str, write_count: int
) -> Workload:
    """Create an onboarded user. `seed` also names the user, so it must be unique in `db`."""
    created_at = now - ACCOUNT_AGE
    user = get_or_create_user(db, f"faults-{seed}@example.com", "UTC", created_at)
    complete_onboarding(db, user, GYM_USER_ANSWERS, created_at)
    generator = _WriteGenerator(random.Random(seed))
    for session in get_plan(db, user, created_at).sessions:
        generator.add_day(session)
    if len(generator.items) < write_count:
        raise ValueError(f"write_count={write_count} exceeds the {len(generator.items)} generated")
    token = issue_token(db, settings, user, now)
    db.commit()
    return Workload(user.id, token, generator.create_id(), generator.items[:write_count])


class _WriteGenerator:
    def __init__(self, rng: random.Random) -> None:
        self.items: list[SyncItem] = []
        self._rng = rng
        self._sequences = itertools.count(1)

    def create_id(self) -> uuid.UUID:
        return uuid.UUID(int=self._rng.getrandbits(128), version=4)

    def add_day(self, session: SessionResponse) -> None:
        midnight = dt.datetime.combine(session.date, dt.time(), dt.UTC)
        self._add_weigh_in(midnight + dt.timedelta(hours=7))
        self._add_walk(midnight + dt.timedelta(hours=12))
        for hour in MEAL_HOURS:
            self._add_meal(midnight + dt.timedelta(hours=hour))
        self._add_session(session, midnight + dt.timedelta(hours=18))

    def _add_weigh_in(self, time: dt.datetime) -> None:
        kg = self._rng.randint(750, 850) / 10
        data = {"date": time.date(), "logged_at": time, "kg": kg, "source": "manual"}
        self._add_record("weigh_in", data, edit={"kg": kg + 1})

    def _add_walk(self, time: dt.datetime) -> None:
        minutes = self._rng.randint(10, 60)
        data = {"type": "walk", "date": time.date(), "started_at": time, "minutes": minutes}
        data["average_heart_rate_bpm"] = None
        self._add_record("cardio_session", data, edit={"minutes": minutes + 5})

    def _add_meal(self, time: dt.datetime) -> None:
        data = {"date": time.date(), "logged_at": time, "method": "quick_add", "status": "saved"}
        self._add_record(
            "meal",
            {**data, "entries": self._create_entries()},
            edit={"entries": self._create_entries()},
            deletion={"entries": []},
        )

    def _create_entries(self) -> list[dict[str, Any]]:
        kcal = self._rng.randint(200, 900)
        nutrients = {"kcal": kcal, "protein_g": 30, "carbs_g": 20, "fat_g": 5}
        return [{"name": "Quick add", "fixed_nutrients": nutrients}]

    def _add_session(self, session: SessionResponse, started_at: dt.datetime) -> None:
        start = {"date": session.date, "started_at": started_at, "finished_at": None}
        self._add_write("session", session.id, {**start, "status": "in_progress"})
        time = started_at
        for exercise in session.exercises:
            for planned_set in exercise.sets:
                time += dt.timedelta(minutes=2)
                data = build_set_data(session.id, exercise.exercise_id, planned_set, time)
                self._add_record("logged_set", dict(data), edit={"rir": self._rng.randint(0, 4)})
        self._add_write("session", session.id, {**start, "status": "done", "finished_at": time})

    def _add_record(
        self,
        entity: str,
        data: dict[str, Any],
        *,
        edit: dict[str, Any],
        deletion: dict[str, Any] | None = None,
    ) -> None:
        """Write a new record, and sometimes edit or delete it."""
        record_id = self.create_id()
        data = {**data, "is_deleted": False}
        self._add_write(entity, record_id, data)
        if self._rng.random() < EDIT_PROBABILITY:
            self._add_write(entity, record_id, data | edit)
        if self._rng.random() < DELETION_PROBABILITY:
            self._add_write(entity, record_id, data | (deletion or {}) | {"is_deleted": True})

    def _add_write(self, entity: str, record_id: uuid.UUID, data: dict[str, Any]) -> None:
        header = {"id": record_id, "sequence": next(self._sequences), "base_revision": 0}
        self.items.append(_item_adapter.validate_python({"entity": entity, **header, "data": data}))
