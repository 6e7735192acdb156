"""The chips for a request that does not name its exercise, or what to change."""

from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.limits import MAX_SET_COUNT
from loadstar.coach.handlers.lookup import Occurrence, ask_for_exercise
from loadstar.coach.interpretation.types import Direction, Goal, Intent, Slots
from loadstar.coach.replies import (
    QuickReply,
    Reply,
    Request,
    create_request,
    has_amount,
    update_slots,
)
from loadstar.exercises.types import LoadType
from loadstar.training.engine.diffs.exercises import MAX_REQUESTED_REPS
from loadstar.training.engine.units import convert_to_kg

# A bare number below this share of the current weight is not read as a weight.
MIN_WEIGHT_RATIO = 0.5


def ask_for_subject(context: CoachContext, request: Request) -> Reply:
    """Besides one exercise, "too easy" can mean all of them and "take 5 kg off" the bodyweight."""
    slots, reply = request.slots, ask_for_exercise(context, request, "change")
    if slots.is_weight_difference:
        goal = Goal.CUT if slots.direction == Direction.DECREASE else Goal.BULK
        phase_change = create_request(Intent.CHANGE_PHASE, Slots(goal=goal))
        chip = QuickReply("I mean my bodyweight", phase_change, "body ?weight|my weight|myself")
    elif slots.direction and not has_amount(slots):
        everything = replace(request, is_for_all_exercises=True)
        chip = QuickReply("The whole session", everything, "all|everything|whole")
    else:
        return reply
    return replace(reply, quick_replies=(chip, *reply.quick_replies))


def list_change_options(
    context: CoachContext, request: Request, occurrence: Occurrence
) -> tuple[QuickReply, ...]:
    slots = request.slots
    base = create_request(request.intent, Slots(exercise=slots.exercise, scope=slots.scope))
    if slots.number and (readings := _list_readings(context, base, occurrence, slots.number)):
        return readings
    set_count = occurrence.planned.working_set_count
    return (
        QuickReply("Make it harder", update_slots(base, direction=Direction.INCREASE)),
        QuickReply("Make it easier", update_slots(base, direction=Direction.DECREASE)),
        QuickReply("One more set", update_slots(base, set_count=set_count + 1)),
        QuickReply("One set fewer", update_slots(base, set_count=set_count - 1)),
    )


def _list_readings(
    context: CoachContext, base: Request, occurrence: Occurrence, number: float
) -> tuple[QuickReply, ...]:
    """The plausible meanings of a number with no unit."""
    exercise, unit, count = occurrence.exercise, context.profile.weight_unit, round(number)
    options = []
    if count <= MAX_SET_COUNT:
        options.append(QuickReply(f"{count} sets", update_slots(base, set_count=count), "^sets$"))
    if exercise.load_type == LoadType.HOLD:
        options.append(QuickReply(f"{count} seconds", update_slots(base, rep_count=count)))
    elif count <= MAX_REQUESTED_REPS:
        options.append(QuickReply(f"{count} reps", update_slots(base, rep_count=count), "^reps$"))
    min_kg = occurrence.planned.sets[-1].target_kg * MIN_WEIGHT_RATIO
    if exercise.bodyweight_ratios and convert_to_kg(number, unit) >= min_kg:
        weight = update_slots(base, weight=number)
        options.append(QuickReply(f"{number:g} {unit}", weight, f"^(?:{unit}|weight)$"))
    return tuple(options)
