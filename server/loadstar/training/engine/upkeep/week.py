"""Measures template days, and tells which exercises upkeep must leave alone."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import replace

from loadstar.exercises.types import Muscle
from loadstar.training.engine.emphasis import apply_emphasis
from loadstar.training.engine.operations import ExerciseOperation, ModifyExercise, ReplaceExercise
from loadstar.training.engine.overrides import Emphasis, InjuryCover, SessionEdit, select_overrides
from loadstar.training.engine.prescribing import prescribe_slot, trim_session
from loadstar.training.engine.slot_targets import calculate_slot_target
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import restrict_day, restrict_profile
from loadstar.training.engine.targets import TargetRule
from loadstar.training.engine.template import Slot, TemplateDay
from loadstar.training.engine.timing import Prescription, estimate_seconds
from loadstar.training.engine.volume import count_sets_by_muscle


class UsualWeek:
    """The user's week with today's targets and no override."""

    def __init__(self, state: PlanState) -> None:
        self.state = state
        covers = select_overrides(state.overrides, InjuryCover)
        regions = state.profile.injured_regions.union(cover.body_region for cover in covers)
        # An injury counts until the user has approved the return from it.
        self.profile = replace(state.profile, injured_regions=regions)
        operations = [edit.operation for edit in state.template.edits]
        operations += [edit.operation for edit in select_overrides(state.overrides, SessionEdit)]
        # Exercises that the user added, removed, swapped in, swapped out or modified.
        self.edited_ids = {item for operation in operations for item in _list_ids(operation)}
        # Exercises whose set count the user chose.
        self.fixed_ids = {
            operation.exercise_id
            for operation in operations
            if isinstance(operation, ModifyExercise) and operation.set_count
        }
        # Exercises that upkeep neither rotates nor displaces.
        self.kept_ids = self.edited_ids | state.profile.liked_exercise_ids
        self._restrictions = [cover.restriction for cover in covers]
        self._prescriptions: dict[Slot, Prescription] = {}

    def get_spare_seconds(self, day: TemplateDay) -> int:
        """Negative if `day` needs trimming."""
        return self.profile.session_minutes * 60 - estimate_seconds(
            map(self._get_prescription, day.slots)
        )

    def is_stalled(self, slot: Slot) -> bool:
        return self._get_prescription(slot).target.rule == TargetRule.STALL

    def count_trimmed_day(self, day: TemplateDay) -> dict[str, int]:
        """The working sets that remain after trimming, keyed by exercise id."""
        return self.count_emphasized_day(day, None)

    def count_emphasized_day(self, day: TemplateDay, emphasis: Emphasis | None) -> dict[str, int]:
        """The working sets that the user sees during `emphasis`, keyed by exercise id."""
        prescriptions = trim_session(list(map(self._get_prescription, day.slots)), self.profile)
        if emphasis:
            prescriptions = apply_emphasis(self.state, emphasis, day, prescriptions)
        return {item.exercise.id: item.set_count for item in prescriptions}

    def apply_substitutes(self, day: TemplateDay, counts: Mapping[str, int]) -> dict[str, int]:
        """`counts` keyed by the exercises that replace those of `day` during an injury."""
        if self._restrictions:
            day = restrict_day(day, restrict_profile(self.state.profile, self._restrictions))
        ids = {slot.usual_exercise_id: slot.exercise_id for slot in day.slots}
        return {ids.get(usual_id, usual_id): count for usual_id, count in counts.items()}

    def count_weekly_sets(self, days: Iterable[TemplateDay]) -> defaultdict[Muscle, float]:
        return count_sets_by_muscle(
            item for day in days for item in self.count_trimmed_day(day).items()
        )

    def _get_prescription(self, slot: Slot) -> Prescription:
        if slot not in self._prescriptions:
            history = self.state.get_history(slot.exercise_id)
            target = calculate_slot_target(self.state, slot, self.state.today, history)
            self._prescriptions[slot] = prescribe_slot(slot, target, self.profile)
        return self._prescriptions[slot]


def _list_ids(operation: ExerciseOperation) -> list[str]:
    if isinstance(operation, ReplaceExercise):
        return [operation.exercise_id, operation.replacement_id]
    return [operation.exercise_id]
