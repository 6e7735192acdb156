"""The data that handlers share while they answer one message."""

import datetime as dt
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.interpretation.types import ExerciseMention
from loadstar.coach.models import CoachThread
from loadstar.coach.replies import Reply, Request
from loadstar.coach.wording.templates import Wording
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.profiles.models import Profile
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.units import format_weight
from loadstar.training.plans.loading import load_plan


@dataclass
class CoachContext:
    db: Session
    user: User
    profile: Profile
    thread: CoachThread
    now: dt.datetime

    @property
    def today(self) -> dt.date:
        return get_local_date(self.user, self.now)

    @cached_property
    def state(self) -> PlanState:
        return load_plan(self.db, self.user, self.now).state

    @cached_property
    def sessions(self) -> tuple[ResolvedSession, ...]:
        """The open sessions: those in progress first, then in date order."""
        return resolve_plan(self.state).sessions

    def discard_cached_plan(self) -> None:
        """Call after a write to memory."""
        vars(self).pop("state", None)
        vars(self).pop("sessions", None)

    def render(self, key: str, **facts: object) -> str:
        wording = Wording(self.profile.coach_persona, self.thread.template_use_counts)
        return wording.render(key, **facts)

    def format_weight(self, kg: float) -> str:
        return format_weight(kg, self.profile.weight_unit)

    def resolve_exercise(self, mention: ExerciseMention) -> Exercise:
        """Return the first candidate that is planned, else performed, else the best match."""
        planned_ids = {item.exercise_id for session in self.sessions for item in session.exercises}
        exercise_id = min(
            mention.candidate_ids,
            key=lambda id_: (id_ not in planned_ids, id_ not in self.state.histories),
        )
        return load_catalogue()[exercise_id]


Handler = Callable[[CoachContext, Request], Reply]
