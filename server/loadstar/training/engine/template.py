"""The program template, and exercise edits to one of its days."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field, replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.operations import (
    AddExercise,
    ExerciseOperation,
    ModifyExercise,
    RemoveExercise,
    ReplaceExercise,
)
from loadstar.training.engine.profile import TrainingProfile, is_eligible
from loadstar.training.engine.upkeep.record import UpkeepRecord

MIN_SET_COUNT = 2
STANDARD_SET_COUNT = 3


@dataclass(frozen=True)
class Slot:
    exercise_id: str
    set_count: int
    # Where progression starts. Seconds for a hold.
    starting_reps: int
    # The exercises that overrides replaced in this slot, oldest first.
    replaced_exercise_ids: tuple[str, ...] = ()

    @property
    def usual_exercise_id(self) -> str:
        return next(iter(self.replaced_exercise_ids), self.exercise_id)


@dataclass(frozen=True)
class TemplateDay:
    name: str
    slots: tuple[Slot, ...]

    @property
    def set_count(self) -> int:
        return sum(slot.set_count for slot in self.slots)

    def get_slot(self, exercise_id: str) -> Slot | None:
        return next((slot for slot in self.slots if slot.exercise_id == exercise_id), None)


@dataclass(frozen=True)
class TemplateEdit:
    operation: ExerciseOperation
    # None applies the operation to every day.
    day_name: str | None


@dataclass(frozen=True)
class Template:
    """The days in rotation order, with `edits` already applied."""

    days: tuple[TemplateDay, ...]
    # The user's lasting edits, replayed when the days are generated again.
    edits: tuple[TemplateEdit, ...] = ()
    upkeep: UpkeepRecord = field(default_factory=UpkeepRecord)
    # What the user was performing before the program began. Generation prefers these.
    familiar_exercise_ids: frozenset[str] = frozenset()

    def get_day(self, sequence: int) -> TemplateDay:
        return self.days[sequence % len(self.days)]


def create_slot(exercise: Exercise, set_count: int, profile: TrainingProfile) -> Slot:
    return Slot(exercise.id, set_count, exercise.starting_reps[profile.experience])


def replace_slot_exercise(slot: Slot, exercise: Exercise, profile: TrainingProfile) -> Slot:
    replaced_ids = (*slot.replaced_exercise_ids, slot.exercise_id)
    return replace(
        create_slot(exercise, slot.set_count, profile), replaced_exercise_ids=replaced_ids
    )


def sort_compounds_first(slots: list[Slot]) -> tuple[Slot, ...]:
    catalogue = load_catalogue()
    return tuple(sorted(slots, key=lambda slot: not catalogue[slot.exercise_id].is_compound))


def edit_template(template: Template, edit: TemplateEdit, profile: TrainingProfile) -> Template:
    days = []
    for day in template.days:
        is_affected = edit.day_name in (None, day.name)
        edited_day = edit_day(day, edit.operation, profile) if is_affected else day
        slots = tuple(replace(slot, replaced_exercise_ids=()) for slot in edited_day.slots)
        days.append(TemplateDay(day.name, slots))
    return replace(template, days=tuple(days), edits=(*template.edits, edit))


def apply_session_edits(
    day: TemplateDay, operations: Iterable[ExerciseOperation], profile: TrainingProfile
) -> TemplateDay:
    """The user approved `operations`, so a dislike that was stored later does not undo them."""
    for operation in operations:
        day = edit_day(day, operation, replace(profile, disliked_exercise_ids=frozenset()))
    return day


def rotate_day(
    day: TemplateDay, rotations: Mapping[str, str], profile: TrainingProfile
) -> TemplateDay:
    """Replace exercises by id, all at once. An ineligible or repeated replacement is left out."""
    catalogue = load_catalogue()
    staying_ids = {slot.exercise_id for slot in day.slots if slot.exercise_id not in rotations}
    slots = []
    for slot in day.slots:
        exercise = catalogue[rotations.get(slot.exercise_id, slot.exercise_id)]
        is_replaced = exercise.id not in staying_ids and is_eligible(exercise, profile)
        slots.append(create_slot(exercise, slot.set_count, profile) if is_replaced else slot)
    is_repeated = len({slot.exercise_id for slot in slots}) < len(slots)
    return day if is_repeated else TemplateDay(day.name, tuple(slots))


def edit_day(
    day: TemplateDay, operation: ExerciseOperation, profile: TrainingProfile
) -> TemplateDay:
    """Apply `operation`, or return `day` unchanged if the operation no longer applies to it."""
    slots = list(day.slots)
    slot = day.get_slot(operation.exercise_id)
    match operation:
        case AddExercise() if slot is None:
            exercise = load_catalogue()[operation.exercise_id]
            if is_eligible(exercise, profile):
                slots.append(create_slot(exercise, operation.set_count, profile))
        case RemoveExercise() if slot and len(slots) > 1:
            slots.remove(slot)
        case ModifyExercise() if slot:
            slots[slots.index(slot)] = replace(
                slot,
                set_count=operation.set_count or slot.set_count,
                starting_reps=operation.reps or slot.starting_reps,
            )
        case ReplaceExercise() if slot and operation.replacement_id != slot.exercise_id:
            replacement = load_catalogue()[operation.replacement_id]
            if day.get_slot(replacement.id):
                slots.remove(slot)
            elif is_eligible(replacement, profile):
                slots[slots.index(slot)] = replace_slot_exercise(slot, replacement, profile)
    return TemplateDay(day.name, sort_compounds_first(slots))
