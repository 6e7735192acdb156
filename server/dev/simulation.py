"""A simulated user who trains through the real services, to seed history."""

import datetime as dt
import itertools
import random
import uuid
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.exercises.catalogue import load_catalogue
from loadstar.sync.schemas import LoggedSetItem, SessionItem, SyncItem, SyncStatus
from loadstar.sync.service import sync_items
from loadstar.training.engine.history import estimate_one_rep_max
from loadstar.training.engine.plan import PlannedExercise, PlannedSet, SetKind
from loadstar.training.logs.models import SetSource
from loadstar.training.logs.schemas import LoggedSetData, SessionLogData
from loadstar.training.plans.models import SessionStatus
from loadstar.training.plans.schemas import SessionResponse
from loadstar.training.plans.service import get_plan

START_TIME = dt.time(18)
MAX_SESSION_DURATION = dt.timedelta(hours=2)
INITIAL_RIR = 8
STRENGTH_GAIN_PER_SESSION = 0.018
MAX_STRENGTH_GAIN = 1.8
MAX_REPORTED_RIR = 3


class SimulatedUser:
    def __init__(self, db: Session, user: User, seed: int) -> None:
        self._db = db
        self._user = user
        self._random = random.Random(seed)
        self._device_id = uuid.uuid4()
        self._sequences = itertools.count(1)
        self._initial_strength: dict[str, float] = {}
        self._strength: dict[str, float] = {}

    def train(self, start_date: dt.date, day_count: int = 1) -> int:
        """Follow the plan for `day_count` days, sync once, and return the number of sets."""
        end_date = start_date + dt.timedelta(days=day_count - 1)
        plan = get_plan(self._db, self._user, self._get_start_time(start_date))
        items: list[SyncItem] = []
        for session in plan.sessions:
            if session.status == SessionStatus.PLANNED and session.date <= end_date:
                items += self._perform_session(session)

        sync_time = self._get_start_time(end_date) + MAX_SESSION_DURATION
        for result in sync_items(self._db, self._user, self._device_id, items, sync_time):
            if result.status != SyncStatus.APPLIED:
                raise RuntimeError(f"Sync refused a simulated item: {result}")
        return sum(isinstance(item, LoggedSetItem) for item in items)

    def _get_start_time(self, date: dt.date) -> dt.datetime:
        return dt.datetime.combine(date, START_TIME, ZoneInfo(self._user.time_zone))

    def _perform_session(self, session: SessionResponse) -> list[SyncItem]:
        started_at = self._get_start_time(session.date)
        finished_at = started_at + dt.timedelta(minutes=session.estimated_minutes)
        set_items = self._perform_sets(session, started_at, finished_at)
        data = SessionLogData(
            status=SessionStatus.DONE,
            date=session.date,
            started_at=started_at,
            finished_at=finished_at,
        )
        session_item = SessionItem(
            entity="session",
            id=session.id,
            sequence=next(self._sequences),
            base_revision=session.revision,
            data=data,
        )
        return [*set_items, session_item]

    def _perform_sets(
        self, session: SessionResponse, started_at: dt.datetime, finished_at: dt.datetime
    ) -> list[SyncItem]:
        sets = [(exercise, item) for exercise in session.exercises for item in exercise.sets]
        interval = (finished_at - started_at) / (len(sets) + 1)
        items: list[SyncItem] = []
        for index, (exercise, planned_set) in enumerate(sets, start=1):
            logged_at = started_at + index * interval
            data = build_set_data(session.id, exercise.exercise_id, planned_set, logged_at)
            if planned_set.kind == SetKind.WORKING and planned_set.target_reps:
                self._apply_effort(data, exercise, planned_set)
            items.append(
                LoggedSetItem(
                    entity="logged_set",
                    id=uuid.uuid4(),
                    sequence=next(self._sequences),
                    base_revision=0,
                    data=data,
                )
            )
        return items

    def _apply_effort(
        self, data: LoggedSetData, exercise: PlannedExercise, planned_set: PlannedSet
    ) -> None:
        """Set reps and RIR from a hidden one-rep maximum that grows towards a limit."""
        exercise_id = exercise.exercise_id
        kg = planned_set.target_kg if load_catalogue()[exercise_id].has_external_load else 1
        initial = self._initial_strength.setdefault(
            exercise_id, estimate_one_rep_max(kg, planned_set.target_reps + INITIAL_RIR)
        )
        strength = self._strength.get(exercise_id, initial)
        if planned_set.order == 0:
            strength = min(strength * (1 + STRENGTH_GAIN_PER_SESSION), initial * MAX_STRENGTH_GAIN)
            self._strength[exercise_id] = strength
        max_reps = max(1, round(30 * (strength / kg - 1) + self._random.gauss(0, 0.7)))
        data.reps = min(planned_set.target_reps, max_reps)
        data.rir = min(max_reps - data.reps, MAX_REPORTED_RIR)


def build_set_data(
    session_id: uuid.UUID, exercise_id: str, planned_set: PlannedSet, logged_at: dt.datetime
) -> LoggedSetData:
    """A log of `planned_set` performed exactly as prescribed."""
    return LoggedSetData(
        session_id=session_id,
        planned_set_id=planned_set.id,
        exercise_id=exercise_id,
        kind=planned_set.kind,
        order=planned_set.order,
        kg=planned_set.target_kg,
        reps=planned_set.target_reps,
        duration_seconds=planned_set.target_duration_seconds,
        rir=None,
        is_failed_attempt=False,
        target_kg=planned_set.target_kg,
        target_reps=planned_set.target_reps,
        target_duration_seconds=planned_set.target_duration_seconds,
        logged_at=logged_at,
        source=SetSource.PHONE,
        heart_rate_bpm=None,
        is_deleted=False,
    )
