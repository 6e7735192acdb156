"""Applies a phase's training emphasis to the set counts of a session.

The exercises that it changes are chosen from the days as they were when the emphasis began, so a
later edit of one exercise changes no other. It applies to a session that is already trimmed to its
time limit, so the time that it frees brings back no trimmed set.
"""

from collections.abc import Iterable, Sequence
from dataclasses import replace

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Muscle
from loadstar.training.engine.adjustments import EmphasisKind, is_lightened, is_scaled
from loadstar.training.engine.operations import AddExercise, ExerciseOperation, ModifyExercise
from loadstar.training.engine.overrides import Emphasis, get_emphasis_on
from loadstar.training.engine.schedule import ScheduledSession
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import MIN_SET_COUNT, Slot, TemplateDay
from loadstar.training.engine.timing import Prescription, estimate_minutes
from loadstar.training.engine.volume import MAX_WEEKLY_SETS, count_template_sets

CHANGED_EXERCISE_COUNT = 2
REST_REDUCTION_SECONDS = 15
MIN_REST_SECONDS = 45


def emphasize_session(
    state: PlanState, session: ScheduledSession, prescriptions: list[Prescription]
) -> list[Prescription]:
    emphasis = get_emphasis_on(state.overrides, session.date)
    # A scaled session is scaled from the usual plan, so the two changes never compound.
    if emphasis is None or is_scaled(session.adjustments):
        return prescriptions
    is_recovering = bool(session.injured_regions) or is_lightened(session.adjustments)
    if emphasis.emphasis == EmphasisKind.BUILD_MUSCLE and is_recovering:
        return prescriptions
    session_state = replace(state, profile=session.profile)
    return apply_emphasis(session_state, emphasis, session.day, prescriptions, session.edits)


def apply_emphasis(
    state: PlanState,
    emphasis: Emphasis,
    day: TemplateDay,
    prescriptions: list[Prescription],
    session_edits: Iterable[ExerciseOperation] = (),
) -> list[Prescription]:
    """Changes no exercise and no target, and no set count that the user chose."""
    fixed_ids = {
        operation.exercise_id
        for operation in (*(edit.operation for edit in state.template.edits), *session_edits)
        if isinstance(operation, AddExercise | ModifyExercise) and operation.set_count
    }
    initial_days = emphasis.initial_days or state.template.days
    initial_day = next((item for item in initial_days if item.name == day.name), day)
    if emphasis.emphasis == EmphasisKind.BUILD_MUSCLE:
        candidates = _rank_for_bulk(initial_day, initial_days)
        return _add_sets(
            state, _select_slots(candidates, initial_day, day, fixed_ids), prescriptions
        )

    candidates = _rank_for_cut(initial_day, is_glp1_mode=state.profile.is_glp1_mode)
    exercise_ids = {
        slot.exercise_id for slot in _select_slots(candidates, initial_day, day, fixed_ids)
    }
    return [
        replace(item, set_count=item.set_count - 1)
        if item.exercise.id in exercise_ids and item.set_count > MIN_SET_COUNT
        else item
        for item in prescriptions
    ]


def _select_slots(
    candidates: list[Slot], initial_day: TemplateDay, day: TemplateDay, fixed_ids: set[str]
) -> list[Slot]:
    """The slots of `day` that stand for the first `candidates`, at most one for each muscle."""
    slots_by_muscle: dict[Muscle, Slot] = {}
    for slot in candidates:
        slots_by_muscle.setdefault(_get_muscle(slot), slot)
    initial_slots = list(slots_by_muscle.values())[:CHANGED_EXERCISE_COUNT]
    successors = (_find_successor(slot, initial_day, day) for slot in initial_slots)
    return [slot for slot in successors if slot and slot.exercise_id not in fixed_ids]


def _rank_for_cut(day: TemplateDay, *, is_glp1_mode: bool) -> list[Slot]:
    """The last exercises first.

    The first exercise, or a compound in GLP-1 mode, is chosen only if no other has a spare set.
    """
    reducible = [slot for slot in reversed(day.slots) if slot.set_count > MIN_SET_COUNT]
    candidates = [
        slot
        for slot in reducible
        if slot != day.slots[0]
        and not (is_glp1_mode and load_catalogue()[slot.exercise_id].is_compound)
    ]
    return candidates or reducible[:1]


def _rank_for_bulk(day: TemplateDay, days: Sequence[TemplateDay]) -> list[Slot]:
    """The least-trained muscles first. Core is last, because it always has few direct sets."""
    counts = count_template_sets(days)
    return sorted(
        day.slots, key=lambda slot: (_get_muscle(slot) == Muscle.CORE, counts[_get_muscle(slot)])
    )


def _find_successor(initial_slot: Slot, initial_day: TemplateDay, day: TemplateDay) -> Slot | None:
    """The slot with the same exercise, or else one that has since joined for the same muscle."""
    slots = [slot for slot in day.slots if slot.usual_exercise_id == initial_slot.exercise_id]
    slots += [
        slot
        for slot in day.slots
        if initial_day.get_slot(slot.usual_exercise_id) is None
        and _get_muscle(slot) == _get_muscle(initial_slot)
    ]
    return next(iter(slots), None)


def _add_sets(
    state: PlanState, slots: list[Slot], prescriptions: list[Prescription]
) -> list[Prescription]:
    """Give each of `slots` a set, with shorter rests if it does not fit otherwise."""
    weekly_counts = count_template_sets(state.template.days)
    # Leaves room for one more set on every day of the week.
    max_count = MAX_WEEKLY_SETS - len(state.template.days)
    max_minutes = state.profile.session_minutes
    has_usual_rests = True
    for slot in slots:
        if weekly_counts[_get_muscle(slot)] > max_count:
            continue
        extended = [
            replace(item, set_count=item.set_count + 1)
            if item.exercise.id == slot.exercise_id
            else item
            for item in prescriptions
        ]
        if estimate_minutes(extended) <= max_minutes:
            prescriptions = extended
        elif has_usual_rests and estimate_minutes(_shorten_rests(extended)) <= max_minutes:
            prescriptions, has_usual_rests = _shorten_rests(extended), False
    return prescriptions


def _get_muscle(slot: Slot) -> Muscle:
    """That of the usual exercise, so that a substitute keeps the slot's set count."""
    return load_catalogue()[slot.usual_exercise_id].primary_muscle


def _shorten_rests(prescriptions: list[Prescription]) -> list[Prescription]:
    return [
        replace(
            item, rest_seconds=max(MIN_REST_SECONDS, item.rest_seconds - REST_REDUCTION_SECONDS)
        )
        for item in prescriptions
    ]
