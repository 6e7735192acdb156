"""Changes the weekly sets of a muscle."""

from collections.abc import Iterable
from dataclasses import dataclass

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    describe_trimming,
    draft_session_change,
    format_names,
    join_sentences,
)
from loadstar.coach.handlers.limits import MAX_SET_COUNT, offer_longer_sessions
from loadstar.coach.handlers.lookup import (
    describe_delay,
    list_planned_ids,
    list_rotation,
    offer_exchange,
)
from loadstar.coach.interpretation.types import Direction, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Question, QuickReply, Reply, Request, update_slots
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, MovementPattern, Muscle
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import (
    AddExercise,
    DiffScope,
    ExerciseOperation,
    ModifyExercise,
    RemoveExercise,
)
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.profile import is_eligible, is_paused, suits_ability
from loadstar.training.engine.volume import count_sets_by_muscle
from loadstar.training.proposals.models import ChangeProposal

DEFAULT_SET_DIFFERENCE = 2
MAX_SET_DIFFERENCE = 6
# Beyond this, further sets go to a new exercise.
MAX_SETS_PER_EXERCISE = 5
HIGH_WEEKLY_SET_COUNT = 20


@dataclass(frozen=True)
class _Target:
    """A muscle, or the part of it that `movement_pattern` trains."""

    name: str
    muscle: Muscle
    movement_pattern: MovementPattern | None = None

    def is_trained_by(self, exercise: Exercise) -> bool:
        is_match = self.movement_pattern in (None, exercise.movement_pattern)
        return exercise.primary_muscle == self.muscle and is_match


# Keyed by the pattern of the words that name each.
_DELTOID_TARGETS = {
    "rear|posterior": _Target("rear delts", Muscle.SHOULDERS, MovementPattern.REAR_DELT),
    "side|lateral|medial": _Target("side delts", Muscle.SHOULDERS, MovementPattern.LATERAL_RAISE),
}


def change_volume(context: CoachContext, request: Request) -> Reply:
    slots = request.slots
    muscles = slots.muscles or ((slots.muscle,) if slots.muscle else ())
    if not muscles:
        return _ask_for_muscle(context, request)
    difference = _read_difference(context, slots, muscles[0])
    if difference == 0:
        return Reply(f"You already get about {slots.set_count} sets a week for your {muscles[0]}.")
    sign = 1 if difference > 0 else -1
    targets = [_read_target(request.text, muscle) for muscle in muscles]

    drafts = [
        draft_session_change(context, session, *operations, scope=DiffScope.TEMPLATE)
        for session in list_rotation(context)
        if (operations := _build_operations(context, session, targets, difference))
    ]
    effective = [item for item in drafts if sign * sum(_count_changes(item, muscles)) > 0]
    if not effective:
        return _report_no_change(context, targets, is_increase=sign > 0, has_drafts=bool(drafts))
    proposal = min(
        effective,
        key=lambda item: (
            sum(abs(change - difference) for change in _count_changes(item, muscles)),
            len(item.comparison.changes),
        ),
    )
    return _describe_proposal(
        context, proposal, muscles, is_partial=(slots.set_count or 0) > MAX_SET_DIFFERENCE
    )


def _read_target(text: str, muscle: Muscle) -> _Target:
    parts = (
        target
        for pattern, target in _DELTOID_TARGETS.items()
        if target.muscle == muscle
        and contains_pattern(text, rf"(?:{pattern}) (?:delt|shoulder)\w*")
    )
    return next(parts, _Target(muscle, muscle))


def _read_difference(context: CoachContext, slots: Slots, muscle: Muscle) -> int:
    """A count too large for a difference is a weekly total."""
    count = slots.set_count or DEFAULT_SET_DIFFERENCE
    if count > MAX_SET_DIFFERENCE and not slots.is_set_count_difference:
        count = round(count - _count_weekly_sets(context)[muscle])
    elif slots.direction == Direction.DECREASE:
        count = -count
    return max(-MAX_SET_DIFFERENCE, min(count, MAX_SET_DIFFERENCE))


def _count_weekly_sets(context: CoachContext) -> dict[Muscle, float]:
    return count_sets_by_muscle(
        (item.exercise_id, item.working_set_count)
        for session in list_rotation(context)
        for item in session.exercises
    )


def _ask_for_muscle(context: CoachContext, request: Request) -> Reply:
    chips = tuple(
        QuickReply(muscle.capitalize(), update_slots(request, muscle=muscle)) for muscle in Muscle
    )
    return Reply(
        context.render("volume_changes.ask_muscle"), chips, question=Question(request, "muscle")
    )


def _build_operations(
    context: CoachContext, session: ResolvedSession, targets: Iterable[_Target], difference: int
) -> list[ExerciseOperation]:
    operations = (_build_operation(context, session, target, difference) for target in targets)
    built = [operation for operation in operations if operation]
    removal_count = sum(isinstance(operation, RemoveExercise) for operation in built)
    return built if removal_count < len(session.exercises) else []


def _build_operation(
    context: CoachContext, session: ResolvedSession, target: _Target, difference: int
) -> ExerciseOperation | None:
    """Change the session's last exercise for `target`, or add one."""
    catalogue = load_catalogue()
    direct = [
        item
        for item in session.exercises
        if target.is_trained_by(catalogue[item.exercise_id]) and not item.is_paused
    ]
    if direct:
        exercise_id, set_count = direct[-1].exercise_id, direct[-1].working_set_count + difference
        if set_count < 1:
            return RemoveExercise("remove_exercise", exercise_id)
        if set_count <= MAX_SETS_PER_EXERCISE or difference < 0:
            return ModifyExercise("modify_exercise", exercise_id, min(set_count, MAX_SET_COUNT))
    addition = _select_addition(context, target) if difference > 0 else None
    return AddExercise("add_exercise", addition.id, difference) if addition else None


def _select_addition(context: CoachContext, target: _Target) -> Exercise | None:
    profile, template = context.state.profile, context.state.template
    taken_ids = {slot.exercise_id for day in template.days for slot in day.slots}
    taken_ids.update(list_planned_ids(context))
    candidates = (
        exercise
        for exercise in load_catalogue().values()
        if target.is_trained_by(exercise)
        and exercise.id not in taken_ids
        and exercise.movement_pattern != MovementPattern.OLYMPIC_LIFT
        and is_eligible(exercise, profile)
        and suits_ability(exercise, profile)
        and not is_paused(exercise, profile)
    )
    return min(candidates, key=lambda item: (item.is_compound, item.priority), default=None)


def _count_changes(proposal: ChangeProposal, muscles: Iterable[Muscle]) -> list[float]:
    """The difference in weekly sets of each of `muscles`."""
    differences = count_sets_by_muscle(
        (planned.exercise_id, sign * planned.working_set_count * len(change.session_names))
        for change in proposal.comparison.changes
        for sign, planned in ((-1, change.before), (1, change.after))
        if planned
    )
    return [differences[muscle] for muscle in muscles]


def _describe_proposal(
    context: CoachContext,
    proposal: ChangeProposal,
    muscles: tuple[Muscle, ...],
    *,
    is_partial: bool,
) -> Reply:
    totals = _count_weekly_sets(context)
    differences = dict(zip(muscles, _count_changes(proposal, muscles), strict=True))
    new_totals = {m: totals[m] + difference for m, difference in differences.items() if difference}
    exercise_ids = [
        operation.exercise_id
        for operation in proposal.diff.operations
        if isinstance(operation, ExerciseOperation)
    ]
    text = context.render(
        "volume_changes.change",
        totals=format_list(f"{m} from {totals[m]:g} to {new:g}" for m, new in new_totals.items()),
        exercises=format_names(exercise_ids),
    )
    is_high = any(new > max(HIGH_WEEKLY_SET_COUNT, totals[m]) for m, new in new_totals.items())
    warning = f"Past {HIGH_WEEKLY_SET_COUNT} sets a week, more work mostly adds fatigue."
    return Reply(
        join_sentences(
            text,
            "I change volume a few sets at a time, so ask again for more." if is_partial else "",
            warning if is_high else "",
            describe_trimming(context, proposal, exercise_ids),
            describe_delay(context),
        ),
        proposal=proposal,
        explanation=(
            "Most people grow well on 10 to 20 sets a muscle a week. A small step lets you see "
            "how you recover before we change more."
        ),
    )


def _report_no_change(
    context: CoachContext, targets: list[_Target], *, is_increase: bool, has_drafts: bool
) -> Reply:
    names = format_list(target.name for target in targets)
    if not is_increase:
        return Reply(f"Your plan has no direct work for your {names}, so there’s nothing to cut.")
    if not has_drafts:
        return Reply(f"I have nothing more for your {names} that fits your equipment and my notes.")
    text = context.render(
        "exercises.no_time",
        addition=f"more work for your {names}",
        minutes=context.profile.session_minutes,
    )
    addition = _select_addition(context, targets[0])
    exchanges = (offer_exchange(list_rotation(context)[0], addition),) if addition else ()
    return Reply(text, (*exchanges, *offer_longer_sessions(context)))
