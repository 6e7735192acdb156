"""Finds room in the week for more sets of a muscle."""

from collections import Counter
from collections.abc import Collection, Iterator, Mapping
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import LEG_MUSCLES, Exercise, Experience, MovementPattern, Muscle
from loadstar.training.engine.profile import is_paused
from loadstar.training.engine.selection import list_candidates
from loadstar.training.engine.template import (
    MIN_SET_COUNT,
    STANDARD_SET_COUNT,
    Slot,
    TemplateDay,
    create_slot,
)
from loadstar.training.engine.upkeep.week import UsualWeek
from loadstar.training.engine.volume import (
    MIN_WEEKLY_SETS,
    count_direct_sets,
    is_within_max_volume,
)

# Served first, and in this order.
MAJOR_MUSCLES = (
    Muscle.CHEST, Muscle.BACK, Muscle.QUADS, Muscle.HAMSTRINGS, Muscle.GLUTES, Muscle.SHOULDERS,
)  # fmt: skip
MINOR_MUSCLES = (Muscle.BICEPS, Muscle.TRICEPS, Muscle.CALVES, Muscle.CORE)
MAX_COMPOUND_SET_COUNTS = {Experience.NEW: 4, Experience.INTERMEDIATE: 5, Experience.ADVANCED: 5}
MAX_ACCESSORY_SET_COUNT = 4
MAX_SESSION_SET_COUNTS = {Experience.NEW: 24, Experience.INTERMEDIATE: 30, Experience.ADVANCED: 32}
# Left free, so that the next rep that the user gains does not trim the added set.
HEADROOM_SECONDS = 30

_ACCESSORY_PATTERNS = {
    Muscle.CHEST: (MovementPattern.CHEST_FLY,),
    Muscle.BACK: (MovementPattern.PULLOVER, MovementPattern.BACK_EXTENSION),
    Muscle.QUADS: (MovementPattern.KNEE_EXTENSION,),
    Muscle.HAMSTRINGS: (MovementPattern.KNEE_FLEXION,),
    Muscle.GLUTES: (MovementPattern.HIP_ISOLATION,),
    Muscle.SHOULDERS: (MovementPattern.LATERAL_RAISE, MovementPattern.REAR_DELT),
    Muscle.BICEPS: (MovementPattern.ELBOW_FLEXION,),
    Muscle.TRICEPS: (MovementPattern.ELBOW_EXTENSION,),
    Muscle.CALVES: (MovementPattern.CALF_RAISE,),
    Muscle.CORE: (MovementPattern.TRUNK_FLEXION, MovementPattern.TRUNK_STABILITY),
}


class SetAllocator:
    """Grows `days`. A muscle that gains sets loses none, and one that loses sets gains none."""

    def __init__(
        self,
        week: UsualWeek,
        days: Collection[TemplateDay],
        *,
        surplus_muscles: Collection[Muscle] = (),
        removable_ids: Collection[str] = (),
    ) -> None:
        """`surplus_muscles` may give up sets. Only `removable_ids` may lose all their sets."""
        self.days = list(days)
        self.displaced_muscles: set[Muscle] = set()
        self._week = week
        self._surplus_muscles = surplus_muscles
        self._removable_ids = removable_ids
        self._served_muscles: set[Muscle] = set()

    def can_train(self, muscle: Muscle) -> bool:
        """Whether `muscle` could take another set, given the time."""
        return bool(self._list_options(muscle, MIN_SET_COUNT))

    def add_sets(self, muscle: Muscle, set_count: int) -> int:
        """Return how many of `set_count` direct sets found room."""
        added_count = 0
        while added_count < set_count and (
            count := self._apply_first_option(muscle, set_count - added_count)
        ):
            added_count += count
            self._served_muscles.add(muscle)
        return added_count

    def reclaim_sets(self, added_counts: Mapping[Muscle, int]) -> None:
        """Take back sets of `added_counts` where they push a major muscle out of its session."""
        remaining_counts = Counter(added_counts)
        for index, day in enumerate(self.days):
            reduced, counts = day, remaining_counts.copy()
            while self._loses_major_muscle(reduced) and (
                slot := self._find_added_set(reduced, counts)
            ):
                reduced = _resize_slot(reduced, slot, slot.set_count - 1)
                counts[_get_exercise(slot).primary_muscle] -= 1
            if not self._loses_major_muscle(reduced):
                self.displaced_muscles |= set(remaining_counts - counts)
                self.days[index], remaining_counts = reduced, counts

    def _loses_major_muscle(self, day: TemplateDay) -> bool:
        """Whether the time limit trims away every exercise that `day` has for a major muscle."""
        kept_ids = self._week.count_trimmed_day(day)
        kept_muscles = {load_catalogue()[exercise_id].primary_muscle for exercise_id in kept_ids}
        muscles = {_get_exercise(slot).primary_muscle for slot in day.slots}
        return not (muscles - kept_muscles).isdisjoint(MAJOR_MUSCLES)

    def _find_added_set(self, day: TemplateDay, added_counts: Counter[Muscle]) -> Slot | None:
        """The largest slot above the standard set count, of a muscle that upkeep has added to."""
        slots = (
            slot
            for slot in reversed(day.slots)
            if slot.set_count > STANDARD_SET_COUNT
            and added_counts[_get_exercise(slot).primary_muscle] > 0
            and slot.exercise_id not in self._week.fixed_ids
        )
        return max(slots, key=lambda slot: slot.set_count, default=None)

    def _apply_first_option(self, muscle: Muscle, max_count: int) -> int:
        """Apply the first option that fits in spare time, or else by displacing other sets."""
        options = self._list_options(muscle, max_count)
        is_under_planned = self._week.count_weekly_sets(self.days)[muscle] < MIN_WEEKLY_SETS
        # (may displace sets, may displace whole exercises)
        for can_displace, can_remove in ((False, False), (True, False), (True, is_under_planned)):
            for index, grown_day in options:
                day: TemplateDay | None = grown_day
                while day and not self._is_within_session_limits(day):
                    day = (
                        self._displace_sets(index, day, muscle, can_remove)
                        if can_displace
                        else None
                    )
                if day and is_within_max_volume(self.days, self._replace_day(index, day)):
                    added_count = grown_day.set_count - self.days[index].set_count
                    lost = set(grown_day.slots) - set(day.slots)
                    self.displaced_muscles |= {_get_exercise(slot).primary_muscle for slot in lost}
                    self.days[index] = day
                    return added_count
        return 0

    def _list_options(self, muscle: Muscle, max_count: int) -> list[tuple[int, TemplateDay]]:
        """(day index, grown day): a set on the smallest slot first, then a new accessory."""
        slots = [
            (index, slot)
            for index, day in enumerate(self.days)
            for slot in day.slots
            if _get_exercise(slot).primary_muscle == muscle and self._can_grow(slot)
        ]
        slots.sort(key=lambda item: (item[1].set_count, _get_exercise(item[1]).is_compound))
        options = [
            (index, _resize_slot(self.days[index], slot, slot.set_count + 1))
            for index, slot in slots
        ]
        if max_count >= MIN_SET_COUNT:
            options += self._list_new_slots(muscle)
        return options

    def _can_grow(self, slot: Slot) -> bool:
        exercise = _get_exercise(slot)
        max_set_count = MAX_ACCESSORY_SET_COUNT
        if exercise.movement_pattern == MovementPattern.DEADLIFT:
            max_set_count = STANDARD_SET_COUNT
        elif exercise.is_compound:
            max_set_count = MAX_COMPOUND_SET_COUNTS[self._week.profile.experience]
        return (
            slot.set_count < max_set_count
            and exercise.id not in self._week.fixed_ids
            and not self._week.is_stalled(slot)
            and not is_paused(exercise, self._week.profile)
        )

    def _list_new_slots(self, muscle: Muscle) -> Iterator[tuple[int, TemplateDay]]:
        """One for each day that suits `muscle` and has no accessory for it."""
        profile = self._week.profile
        candidates = (
            exercise
            for pattern in _ACCESSORY_PATTERNS[muscle]
            for exercise in list_candidates(pattern, profile)
            if exercise.primary_muscle == muscle
            and exercise.id not in self._week.edited_ids
            and not is_paused(exercise, profile)
        )
        planned_ids = {slot.exercise_id for day in self.days for slot in day.slots}
        accessory = min(candidates, key=lambda item: item.id not in planned_ids, default=None)
        if accessory is None:
            return
        for index, day in enumerate(self.days):
            exercises = [_get_exercise(slot) for slot in day.slots]
            has_accessory = any(
                item.primary_muscle == muscle and not item.is_compound for item in exercises
            )
            if not has_accessory and any(_suits_muscle(item, muscle) for item in exercises):
                slot = create_slot(accessory, MIN_SET_COUNT, profile)
                yield index, replace(day, slots=(*day.slots, slot))

    def _is_within_session_limits(self, day: TemplateDay) -> bool:
        return (
            day.set_count <= MAX_SESSION_SET_COUNTS[self._week.profile.experience]
            and self._week.get_spare_seconds(day) >= HEADROOM_SECONDS
        )

    def _displace_sets(
        self, index: int, day: TemplateDay, recipient: Muscle, can_remove: bool
    ) -> TemplateDay | None:
        """`day` with less accessory work, last-in first, or None if none can be spared."""
        minor_options = []
        for slot in reversed(day.slots):
            exercise = _get_exercise(slot)
            donor = exercise.primary_muscle
            is_last_sets = slot.set_count <= MIN_SET_COUNT
            if (
                exercise.is_compound
                or exercise.id in self._week.kept_ids
                or donor in {recipient, *self._served_muscles}
                or (is_last_sets and not (can_remove and exercise.id in self._removable_ids))
            ):
                continue
            reduced = _resize_slot(day, slot, 0 if is_last_sets else slot.set_count - 1)
            days = self._replace_day(index, reduced)
            remaining_count = self._week.count_weekly_sets(days)[donor]
            if donor in self._surplus_muscles and remaining_count >= MIN_WEEKLY_SETS:
                return reduced
            is_outranked = donor in MINOR_MUSCLES and recipient in MAJOR_MUSCLES
            # Compounds train the arms well enough, but only brace the core.
            loses_core = donor == Muscle.CORE and not count_direct_sets(days)[donor]
            if is_outranked and remaining_count >= MIN_SET_COUNT and not loses_core:
                minor_options.append(reduced)
        return max(minor_options, key=lambda option: option.set_count, default=None)

    def _replace_day(self, index: int, day: TemplateDay) -> list[TemplateDay]:
        return [*self.days[:index], day, *self.days[index + 1 :]]


def _suits_muscle(exercise: Exercise, muscle: Muscle) -> bool:
    """Whether a day with `exercise` is a suitable one for an accessory of `muscle`."""
    if muscle in LEG_MUSCLES:
        return exercise.is_compound and exercise.primary_muscle in LEG_MUSCLES
    return muscle in (Muscle.CORE, exercise.primary_muscle, *exercise.secondary_muscles)


def _get_exercise(slot: Slot) -> Exercise:
    return load_catalogue()[slot.exercise_id]


def _resize_slot(day: TemplateDay, slot: Slot, set_count: int) -> TemplateDay:
    """A `set_count` of 0 removes `slot`."""
    slots = (replace(item, set_count=set_count) if item == slot else item for item in day.slots)
    return replace(day, slots=tuple(item for item in slots if item.set_count))
