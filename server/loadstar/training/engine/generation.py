"""Generates a program template that fits the user's days, minutes and equipment."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass, replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Experience, MovementPattern
from loadstar.training.engine.calibration import estimate_first_target
from loadstar.training.engine.coverage import can_pull
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.history import ExerciseHistory
from loadstar.training.engine.prescribing import prescribe_slot
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.selection import select_exercise
from loadstar.training.engine.splits import FALLBACK_ROLES, Role, SplitDay, get_split
from loadstar.training.engine.template import (
    MIN_SET_COUNT,
    STANDARD_SET_COUNT,
    Slot,
    Template,
    TemplateDay,
    TemplateEdit,
    create_slot,
    edit_template,
    rotate_day,
    sort_compounds_first,
)
from loadstar.training.engine.timing import (
    SECONDS_PER_REP,
    estimate_seconds,
    get_rest_periods,
)
from loadstar.training.engine.volume import count_sets_by_muscle

MAIN_EXERCISE_COUNT = 3
LEAD_EXERCISE_COUNT = 2
MIN_EXERCISE_COUNT = 2
GENTLE_SESSION_SET_COUNT = 14
# Time left free each week for accessory sets added later.
RESERVED_WEEKLY_SET_COUNT = 4
RESERVED_SET_REPS = 10
# A light first target needs fewer warm-ups than the weight that the user soon reaches.
EXPECTED_WEIGHT_GROWTH = 2
MAX_FAMILIAR_AGE = dt.timedelta(weeks=8)


@dataclass(frozen=True)
class _VolumeLimits:
    lead_exercise_sets: int
    session_sets: int
    weekly_muscle_sets: int


_VOLUME_LIMITS = {
    Experience.NEW: _VolumeLimits(lead_exercise_sets=3, session_sets=20, weekly_muscle_sets=15),
    Experience.INTERMEDIATE: _VolumeLimits(
        lead_exercise_sets=4, session_sets=26, weekly_muscle_sets=18
    ),
    Experience.ADVANCED: _VolumeLimits(
        lead_exercise_sets=4, session_sets=28, weekly_muscle_sets=20
    ),
}


def generate_first_template(
    profile: TrainingProfile, histories: Mapping[str, ExerciseHistory], today: dt.date
) -> Template:
    """Prefers the exercises that `histories`, which come from an import, show to be in use."""
    familiar_ids = frozenset(
        exercise_id
        for exercise_id, history in histories.items()
        if history.recent and today - history.recent[0].date <= MAX_FAMILIAR_AGE
    )
    return generate_template(profile, familiar_exercise_ids=familiar_ids)


def generate_template(
    profile: TrainingProfile,
    edits: tuple[TemplateEdit, ...] = (),
    rotations: Mapping[str, str] | None = None,
    familiar_exercise_ids: frozenset[str] = frozenset(),
) -> Template:
    """Fill all days together, one role at a time, so that they share the weekly volume evenly."""
    split = get_split(len(profile.weekdays), can_fill_pull_day=can_pull(profile))
    preferred_ids = profile.liked_exercise_ids | familiar_exercise_ids
    week = _WeekBuilder(replace(profile, liked_exercise_ids=preferred_ids), split)
    roles_by_day = [day.roles for day in split]

    week.add_exercises([roles[:MAIN_EXERCISE_COUNT] for roles in roles_by_day], is_main=True)
    week.fill_short_days()
    week.add_sets(STANDARD_SET_COUNT, slot_count=MAIN_EXERCISE_COUNT)
    week.add_exercises([roles[MAIN_EXERCISE_COUNT:] for roles in roles_by_day], is_main=False)
    week.add_sets(STANDARD_SET_COUNT)
    week.add_sets(week.limits.lead_exercise_sets, slot_count=LEAD_EXERCISE_COUNT)

    days = (
        TemplateDay(day.name, sort_compounds_first(slots))
        for day, slots in zip(split, week.days, strict=True)
    )
    # Rotations come first, because the user's edits name the rotated accessories.
    template = Template(
        tuple(rotate_day(day, rotations or {}, profile) for day in days),
        familiar_exercise_ids=familiar_exercise_ids,
    )
    for edit in edits:
        template = edit_template(template, edit, profile)
    return template


class _WeekBuilder:
    """The slots of each day, grown only while they stay within the time and volume limits."""

    def __init__(self, profile: TrainingProfile, split: tuple[SplitDay, ...]) -> None:
        self.profile = profile
        self.limits = _VOLUME_LIMITS[profile.experience]
        if profile.needs_gentle_start:
            self.limits = replace(self.limits, session_sets=GENTLE_SESSION_SET_COUNT)
        self.days: list[list[Slot]] = [[] for _ in split]
        self._roles = {role for day in split for role in day.roles}
        self._seconds_by_slot: dict[Slot, int] = {}

    def add_exercises(self, roles_by_day: list[tuple[Role, ...]], *, is_main: bool) -> None:
        for role_index in range(max(len(roles) for roles in roles_by_day)):
            for slots, roles in zip(self.days, roles_by_day, strict=True):
                if role_index < len(roles):
                    self._add_exercise(slots, roles[role_index], is_main=is_main)

    def fill_short_days(self) -> None:
        for slots in self.days:
            for role in FALLBACK_ROLES:
                if len(slots) < MIN_EXERCISE_COUNT:
                    self._add_exercise(slots, role, is_main=True)
            if not slots:
                raise PlanError(
                    "That leaves too few exercises to build a plan. "
                    "Add some equipment or rule out fewer movements."
                )

    def add_sets(self, max_set_count: int, slot_count: int | None = None) -> None:
        """Add one set to each of the first `slot_count` slots of every day, or to all slots."""
        for index in range(slot_count or max(len(slots) for slots in self.days)):
            for slots in self.days:
                if index < len(slots) and slots[index].set_count < max_set_count:
                    self._add_set(slots, index)

    def _add_exercise(self, slots: list[Slot], role: Role, *, is_main: bool) -> None:
        exercise = select_exercise(
            role,
            self.profile,
            day_exercise_ids={slot.exercise_id for slot in slots},
            week_exercise_ids=self._list_week_ids(role),
        )
        if exercise is None:
            return
        slots.append(create_slot(exercise, MIN_SET_COUNT, self.profile))
        # Main exercises keep a session balanced, so they may use the reserved time.
        if not self._is_within_limits() or not (is_main or self._has_reserved_time()):
            slots.pop()

    def _list_week_ids(self, role: Role) -> list[str]:
        """The week's exercises, with the one that the plain form of `role` has yet to take."""
        week_ids = [slot.exercise_id for day in self.days for slot in day]
        plain_role = replace(role, is_variation=False)
        if role.is_variation and plain_role in self._roles:
            exercise = select_exercise(plain_role, self.profile, (), ())
            if exercise and exercise.id not in week_ids:
                week_ids.append(exercise.id)
        return week_ids

    def _add_set(self, slots: list[Slot], index: int) -> None:
        slot = slots[index]
        exercise = load_catalogue()[slot.exercise_id]
        is_deadlift = exercise.movement_pattern == MovementPattern.DEADLIFT
        if is_deadlift and slot.set_count >= STANDARD_SET_COUNT:
            return
        slots[index] = replace(slot, set_count=slot.set_count + 1)
        if not self._is_within_limits() or not self._has_reserved_time():
            slots[index] = slot

    def _is_within_limits(self) -> bool:
        weekly_sets = count_sets_by_muscle(
            (slot.exercise_id, slot.set_count) for slots in self.days for slot in slots
        )
        return max(weekly_sets.values()) <= self.limits.weekly_muscle_sets and all(
            sum(slot.set_count for slot in slots) <= self.limits.session_sets
            and self._get_spare_seconds(slots) >= 0
            for slots in self.days
        )

    def _has_reserved_time(self) -> bool:
        rest_seconds = get_rest_periods(self.profile.session_minutes).accessory_seconds
        set_seconds = RESERVED_SET_REPS * SECONDS_PER_REP + rest_seconds
        spare_set_count = sum(self._get_spare_seconds(slots) // set_seconds for slots in self.days)
        return spare_set_count >= RESERVED_WEEKLY_SET_COUNT

    def _get_spare_seconds(self, slots: list[Slot]) -> int:
        return self.profile.session_minutes * 60 - sum(map(self._estimate_seconds, slots))

    def _estimate_seconds(self, slot: Slot) -> int:
        if slot not in self._seconds_by_slot:
            exercise = load_catalogue()[slot.exercise_id]
            target = estimate_first_target(exercise, slot.starting_reps, self.profile)
            target = replace(target, kg=target.kg * EXPECTED_WEIGHT_GROWTH)
            prescription = prescribe_slot(slot, target, self.profile)
            self._seconds_by_slot[slot] = estimate_seconds([prescription])
        return self._seconds_by_slot[slot]
