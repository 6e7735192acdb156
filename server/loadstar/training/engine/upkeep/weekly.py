"""One week's upkeep of a template."""

import datetime as dt
from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.training.engine.dates import ONE_WEEK, get_block_position
from loadstar.training.engine.overrides import (
    Deload,
    InjuryReturn,
    LifeMode,
    get_emphasis_on,
    select_overrides,
)
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import Template, TemplateDay, rotate_day
from loadstar.training.engine.upkeep.additions import MAJOR_MUSCLES, MINOR_MUSCLES, SetAllocator
from loadstar.training.engine.upkeep.changes import (
    SetCountsByDay,
    describe_rotation,
    describe_trim,
    describe_volume_changes,
    describe_volume_limits,
)
from loadstar.training.engine.upkeep.report import UpkeepChange, UpkeepReport
from loadstar.training.engine.upkeep.rotation import merge_rotations, select_rotations
from loadstar.training.engine.upkeep.week import UsualWeek
from loadstar.training.engine.volume import (
    MAX_WEEKLY_SETS,
    MIN_WEEKLY_SETS,
    count_direct_sets,
    count_sets_by_muscle,
)

ADDED_SET_COUNT = 2
# A muscle this close to its planned sets has performed its earlier additions.
PERFORMED_TOLERANCE_SETS = 1
FULL_WEEK_FRACTION = 0.85


@dataclass(frozen=True)
class UpkeepResult:
    state: PlanState
    # None after a week with no training and no change.
    report: UpkeepReport | None


def apply_upkeep(
    state: PlanState,
    logged_set_counts: Iterable[tuple[str, int]],
    *,
    week_start: dt.date,
    program_start: dt.date,
) -> UpkeepResult:
    """Prepare the week from the Monday `week_start`.

    `logged_set_counts` holds (exercise id, working set count) pairs for the week before it.
    """
    logged = dict(count_sets_by_muscle(logged_set_counts))
    position = get_block_position(program_start, week_start)
    upkeep = _Upkeep(state, week_start)
    if position.block_number > state.template.upkeep.block_number:
        upkeep.rotate_accessories(position.block_number)
        if logged and not upkeep.changes:
            upkeep.notes.append(
                "A new block starts with the same exercises. The main lifts always stay, and none "
                "of the smaller ones needs a variation."
            )
    if logged and _was_scaled(state, week_start):
        upkeep.notes.append("Last week was lighter on purpose, so no sets were added.")
    elif logged:
        upkeep.add_sets(logged)
        upkeep.report_trims()

    if logged and not upkeep.changes and not upkeep.notes:
        upkeep.notes.append("Your sets and your session times need no changes.")
    report = UpkeepReport(
        week_start,
        position.block_number,
        position.week_in_block,
        tuple(upkeep.changes),
        tuple(upkeep.notes),
    )
    return UpkeepResult(
        replace(state, template=upkeep.template), report if logged or report.changes else None
    )


def _was_scaled(state: PlanState, week_start: dt.date) -> bool:
    return any(
        item.start_date < week_start and item.end_date > week_start - ONE_WEEK
        for item in state.overrides
        if isinstance(item, LifeMode | Deload)
    )


class _Upkeep:
    """Each step updates `template` and adds to `changes` and `notes`."""

    def __init__(self, state: PlanState, week_start: dt.date) -> None:
        self.template: Template = state.template
        self.changes: list[UpkeepChange] = []
        self.notes: list[str] = []
        self._week = UsualWeek(state)
        self._week_start = week_start
        self._emphasis = get_emphasis_on(state.overrides, week_start)

    def rotate_accessories(self, block_number: int) -> None:
        days, record = self.template.days, self.template.upkeep
        rotations = select_rotations(self._week, self._week_start)
        self.changes += [describe_rotation(old, new, days) for old, new in rotations.items()]
        self.template = replace(
            self.template,
            days=tuple(rotate_day(day, rotations, self._week.profile) for day in days),
            upkeep=replace(
                record,
                block_number=block_number,
                rotations=merge_rotations(record.rotations, rotations),
            ),
        )

    def add_sets(self, logged: Mapping[Muscle, float]) -> None:
        # Added sets are never surplus, or two muscles would trade the same sets every week.
        surplus_muscles = {muscle for muscle, count in logged.items() if count > MIN_WEEKLY_SETS}
        allocator = SetAllocator(
            self._week,
            self.template.days,
            surplus_muscles=surplus_muscles - self.template.upkeep.added_set_counts.keys(),
            removable_ids=self._list_removable_ids(logged),
        )
        allocator.reclaim_sets(self.template.upkeep.added_set_counts)
        without_time, without_exercise = [], []
        for muscle in self._list_under_trained_muscles(logged):
            if muscle in allocator.displaced_muscles:
                continue
            if not allocator.can_train(muscle):
                without_exercise.append(muscle)
            elif allocator.add_sets(muscle, ADDED_SET_COUNT) == 0:
                without_time.append(muscle)
        planned = self._week.count_weekly_sets(allocator.days)
        before, after = map(self._count_visible_sets, (self.template.days, allocator.days))
        changes = describe_volume_changes(before, after, logged)
        self.changes = changes + self.changes
        # A muscle also gains sets when time freed from another brings back its trimmed ones.
        gained_muscles = {change.muscle for change in changes if change.set_count_change > 0}
        short_muscles = {
            item for item in Muscle if planned[item] < MIN_WEEKLY_SETS
        } - gained_muscles
        self.notes += describe_volume_limits(
            without_time=[muscle for muscle in without_time if muscle in short_muscles],
            without_exercise=[
                muscle for muscle in without_exercise if muscle in short_muscles and planned[muscle]
            ],
            above_range=[muscle for muscle in Muscle if logged.get(muscle, 0) > MAX_WEEKLY_SETS],
        )

        # Subtraction leaves out the muscles whose count is no longer positive.
        added_counts = (
            Counter(self.template.upkeep.added_set_counts)
            + count_direct_sets(allocator.days)
            - count_direct_sets(self.template.days)
        )
        record = replace(self.template.upkeep, added_set_counts=dict(added_counts))
        self.template = replace(self.template, days=tuple(allocator.days), upkeep=record)

    def report_trims(self) -> None:
        """Sessions are trimmed whenever they are resolved. Only a deeper trim is news."""
        reported_counts = dict(self.template.upkeep.reported_trim_counts)
        for day in self.template.days:
            trimmed = Counter({slot.exercise_id: slot.set_count for slot in day.slots})
            trimmed.subtract(self._week.count_trimmed_day(day))
            trimmed_count = trimmed.total()
            reported_count = reported_counts.get(day.name, 0)
            if trimmed_count > reported_count:
                reported_counts[day.name] = trimmed_count
                remaining = self._count_visible_sets([day])[day.name]
                untrimmed = Counter(self._week.apply_substitutes(day, trimmed)) + Counter(remaining)
                minutes = self._week.profile.session_minutes
                self.changes.append(
                    describe_trim(day.name, untrimmed, remaining, reported_count, minutes)
                )
        record = replace(self.template.upkeep, reported_trim_counts=reported_counts)
        self.template = replace(self.template, upkeep=record)

    def _count_visible_sets(self, days: Iterable[TemplateDay]) -> SetCountsByDay:
        """After the time limit, the emphasis and injury substitutes, as the sessions show them."""
        week = self._week
        return {
            day.name: week.apply_substitutes(day, week.count_emphasized_day(day, self._emphasis))
            for day in days
        }

    def _list_removable_ids(self, logged: Mapping[Muscle, float]) -> set[str]:
        """A partial week removes no exercise, and no upkeep removes one that it rotated in."""
        days = self._week.state.template.days
        planned_count = sum(self._week.count_weekly_sets(days).values())
        if sum(logged.values()) < FULL_WEEK_FRACTION * planned_count:
            return set()
        return {slot.exercise_id for day in days for slot in day.slots}

    def _list_under_trained_muscles(self, logged: Mapping[Muscle, float]) -> list[Muscle]:
        """Major muscles first, and within each group those that have gained the least."""
        added_counts = self.template.upkeep.added_set_counts
        visible_counts = self._count_visible_sets(self._week.state.template.days)
        planned = count_sets_by_muscle(
            item for counts in visible_counts.values() for item in counts.items()
        )
        injured_muscles = self._find_injured_muscles()

        def needs_sets(muscle: Muscle) -> bool:
            count = logged.get(muscle, 0)
            has_unperformed_sets = (
                muscle in added_counts and count < planned[muscle] - PERFORMED_TOLERANCE_SETS
            )
            return (
                count < MIN_WEEKLY_SETS
                and not has_unperformed_sets
                and muscle not in injured_muscles
            )

        return sorted(
            filter(needs_sets, (*MAJOR_MUSCLES, *MINOR_MUSCLES)),
            key=lambda muscle: (muscle in MINOR_MUSCLES, added_counts.get(muscle, 0)),
        )

    def _find_injured_muscles(self) -> set[Muscle]:
        """The muscles of the planned exercises that an injury paused during the past week."""
        regions = self._week.profile.injured_regions.union(
            item.body_region
            for item in select_overrides(self._week.state.overrides, InjuryReturn)
            if item.date > self._week_start - ONE_WEEK
        )
        catalogue = load_catalogue()
        exercises = (
            catalogue[slot.exercise_id] for day in self.template.days for slot in day.slots
        )
        return {
            muscle
            for exercise in exercises
            if not regions.isdisjoint(exercise.body_regions)
            for muscle in (exercise.primary_muscle, *exercise.secondary_muscles)
        }
