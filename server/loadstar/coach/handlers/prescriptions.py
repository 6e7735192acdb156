"""Changes the sets, reps or weight of one exercise."""

from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    describe_planned,
    describe_trimming,
    draft_session_change,
    find_change,
    get_minute_limit,
    join_sentences,
)
from loadstar.coach.handlers.limits import check_counts, offer_longer_sessions
from loadstar.coach.handlers.lookup import (
    Occurrence,
    describe_delay,
    describe_scope,
    find_occurrence,
    find_unscaled_occurrence,
    get_scope,
    report_not_planned,
)
from loadstar.coach.handlers.prescription_options import ask_for_subject, list_change_options
from loadstar.coach.handlers.prescription_steps import (
    WEIGHT_STEP_PATTERN,
    build_step,
    get_reps,
    set_weight,
    step_session,
    step_weight,
)
from loadstar.coach.handlers.workout_logs import log_sets
from loadstar.coach.interpretation.types import Direction, Scope
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request, has_amount, update_slots
from loadstar.coach.wording.formatting import format_day
from loadstar.exercises.names import format_name
from loadstar.exercises.types import LoadType
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.loads import MAX_KG, get_load_scale, is_heavier
from loadstar.training.engine.operations import DiffScope, ModifyExercise
from loadstar.training.engine.units import convert_to_kg

# The same threshold at which a logged weight asks for confirmation.
MAX_UNQUESTIONED_RATIO = 1.3
# The notation of a training log, as in "315x5x3 @8".
LOG_ENTRY_PATTERN = r"\d{2,} ?x ?\d+ ?x ?\d+|\d+ ?@ ?(?:rpe ?)?(?:[6-9](?:\.5)?|10)(?! ?(?:kg|lb))"
WHOLE_SESSION_PATTERN = "everything|it all|whole (?:session|workout|thing)"


def change_prescription(context: CoachContext, request: Request) -> Reply:
    slots = request.slots
    if slots.exercise is None:
        if request.is_for_all_exercises or _is_step_for_whole_session(request):
            return step_session(context, request)
        return ask_for_subject(context, request)
    if contains_pattern(request.text, LOG_ENTRY_PATTERN):
        return log_sets(context, request)
    occurrence = find_occurrence(context, slots.exercise, slots)
    if occurrence is None:
        return report_not_planned(context, request, slots.exercise)

    operation = _build_operation(context, request, occurrence)
    if operation is None:
        options = list_change_options(context, request, occurrence)
        if len(options) == 1 and options[0].request:
            return change_prescription(context, options[0].request)
        text = context.render(
            "prescriptions.ask_change",
            exercise=format_name(occurrence.exercise),
            prescription=describe_planned(context, occurrence.planned),
        )
        return Reply(text, options, exercise_id=occurrence.exercise.id)
    is_lasting = get_scope(slots, occurrence.session) == DiffScope.TEMPLATE
    if operation.set_count is not None and is_lasting and occurrence.session.is_scaled:
        # The card shows the usual set counts. A temporary substitute is in no usual session.
        occurrence = find_unscaled_occurrence(context, operation.exercise_id) or occurrence
        operation = _build_operation(context, request, occurrence) or operation
    check_counts(occurrence.exercise, operation.set_count, operation.reps)
    if operation.kg is not None and not request.is_confirmed:
        _check_weight(context, operation.kg)
        if question := _question_weight(context, request, occurrence, operation.kg):
            return question
    return _propose_change(context, request, occurrence, operation)


def _is_step_for_whole_session(request: Request) -> bool:
    slots = request.slots
    is_step = slots.direction is not None and not has_amount(slots)
    return is_step and contains_pattern(request.text, WHOLE_SESSION_PATTERN)


def _build_operation(
    context: CoachContext, request: Request, occurrence: Occurrence
) -> ModifyExercise | None:
    """Return None if the request does not say what to change. An earlier part takes precedence."""
    further = (replace(request, slots=part.slots, text=part.text) for part in request.further_parts)
    built = (_build_part(context, part, occurrence) for part in (request, *further))
    operations = [operation for operation in built if operation]
    if not operations:
        return None
    return replace(
        operations[0],
        set_count=next((item.set_count for item in operations if item.set_count is not None), None),
        reps=next((item.reps for item in operations if item.reps is not None), None),
        kg=next((item.kg for item in operations if item.kg is not None), None),
    )


def _build_part(
    context: CoachContext, request: Request, occurrence: Occurrence
) -> ModifyExercise | None:
    slots, planned = request.slots, occurrence.planned
    if occurrence.exercise.bodyweight_ratios is None and slots.weight and not slots.weight_unit:
        # A bare number for an exercise with no weights is reps, or seconds for a hold.
        slots = replace(
            slots,
            weight=None,
            rep_count=round(slots.weight),
            is_rep_count_difference=slots.is_weight_difference,
        )
    if not has_amount(slots):
        return build_step(context, request, occurrence) if slots.direction else None

    def apply_amount(current: float, amount: float, is_difference: bool) -> float:
        if not is_difference:
            return amount
        return current - amount if slots.direction == Direction.DECREASE else current + amount

    operation = ModifyExercise("modify_exercise", planned.exercise_id)
    if slots.set_count is not None:
        count = apply_amount(
            planned.working_set_count, slots.set_count, slots.is_set_count_difference
        )
        operation = replace(operation, set_count=int(count))
    if slots.rep_count is not None:
        reps = apply_amount(get_reps(occurrence), slots.rep_count, slots.is_rep_count_difference)
        operation = replace(operation, reps=int(reps))
    if slots.weight is not None:
        kg = convert_to_kg(slots.weight, slots.weight_unit or context.profile.weight_unit)
        kg = apply_amount(planned.sets[-1].target_kg, kg, slots.is_weight_difference)
        operation = set_weight(context, occurrence, operation, kg)
    elif occurrence.exercise.has_external_load and contains_pattern(
        request.text, WEIGHT_STEP_PATTERN
    ):
        is_increase = contains_pattern(request.text, "heavier")
        operation = step_weight(context, occurrence, operation, is_increase=is_increase)
    is_contradiction = slots.direction == Direction.INCREASE and _is_easier(occurrence, operation)
    return None if is_contradiction and contains_pattern(request.text, "light|easy") else operation


def _is_easier(occurrence: Occurrence, operation: ModifyExercise) -> bool:
    """Whether `operation` lowers the weight, or only the set count or reps."""
    planned = occurrence.planned
    if operation.kg is not None:
        is_assisted = occurrence.exercise.load_type == LoadType.ASSISTED
        return (operation.kg < planned.sets[-1].target_kg) != is_assisted
    return (operation.set_count or 0) <= planned.working_set_count and (
        operation.reps or 0
    ) <= get_reps(occurrence)


def _check_weight(context: CoachContext, kg: float) -> None:
    if not 0 <= kg <= MAX_KG:
        raise PlanError(f"I can plan weights from 0 to {context.format_weight(MAX_KG)}.")


def _question_weight(
    context: CoachContext, request: Request, occurrence: Occurrence, kg: float
) -> Reply | None:
    """Ask before proposing a weight far above the user's best, or the estimate if none exists."""
    exercise, target_kg = occurrence.exercise, occurrence.planned.sets[-1].target_kg
    if not exercise.has_external_load:
        return None
    scale = get_load_scale(exercise, context.state.profile.load_settings)
    best_kg = context.state.get_history(exercise.id).calculate_bests().kg
    step_kg = scale.get_next_heavier(target_kg)
    if not is_heavier(kg, max((best_kg or target_kg) * MAX_UNQUESTIONED_RATIO, step_kg)):
        return None

    weight = context.format_weight(kg)
    text = context.render(
        "prescriptions.above_best" if best_kg else "prescriptions.above_estimate",
        exercise=format_name(exercise),
        weight=weight,
        reference=context.format_weight(best_kg or target_kg),
    )
    confirmation = QuickReply(f"Yes, {weight}", replace(request, is_confirmed=True))
    unit = context.profile.weight_unit
    smaller = update_slots(
        request,
        weight=step_kg / convert_to_kg(1, unit),
        weight_unit=unit,
        is_weight_difference=False,
    )
    chips = (QuickReply(f"Make it {context.format_weight(step_kg)}", smaller), confirmation)
    return Reply(text, chips, yes_reply=confirmation, exercise_id=exercise.id)


def _propose_change(
    context: CoachContext, request: Request, occurrence: Occurrence, operation: ModifyExercise
) -> Reply:
    exercise, session = occurrence.exercise, occurrence.session
    scope = get_scope(request.slots, session)
    proposal = draft_session_change(context, session, operation, scope=scope)
    change = find_change(proposal, exercise.id)
    if change is None or change.before is None or change.after is None:
        return _report_no_change(context, occurrence, operation)

    # A lasting weight holds until the next performance, from which progression continues.
    is_weight_only = operation.set_count is None and operation.reps is None
    is_starting_weight = scope == DiffScope.TEMPLATE and is_weight_only
    text = context.render(
        "prescriptions.change",
        exercise=format_name(exercise),
        before=describe_planned(context, change.before),
        after=describe_planned(context, change.after),
        scope=f"starting {format_day(session.date, context.today)}"
        if is_starting_weight
        else describe_scope(context, scope, session),
    )
    old_kg, new_kg = change.before.sets[-1].target_kg, change.after.sets[-1].target_kg
    notes = []
    if operation.kg is None and new_kg != old_kg:
        notes.append("The weight moves with the reps, so the effort stays the same.")
    if operation.kg is not None and context.format_weight(operation.kg) != context.format_weight(
        new_kg
    ):
        notes.append("That’s the nearest weight you can load.")
    if change.after.working_set_count < (operation.set_count or 0):
        notes.append("That’s as many sets as there’s time for.")
    notes.append(describe_trimming(context, proposal, {exercise.id}))
    chips: tuple[QuickReply, ...] = ()
    is_deferred = scope == DiffScope.TEMPLATE and not session.is_scaled and describe_delay(context)
    if operation.set_count is not None and is_deferred:
        notes.append(describe_delay(context))
        chips = (QuickReply("Just my next session", update_slots(request, scope=Scope.TODAY_ONLY)),)
    return Reply(join_sentences(text, *notes), chips, proposal=proposal, exercise_id=exercise.id)


def _report_no_change(
    context: CoachContext, occurrence: Occurrence, operation: ModifyExercise
) -> Reply:
    exercise, planned = occurrence.exercise, occurrence.planned
    if (operation.set_count or 0) > planned.working_set_count:
        text = context.render(
            "exercises.no_time",
            addition=f"more sets of {format_name(exercise)}",
            minutes=get_minute_limit(context, occurrence.session.id),
        )
        return Reply(text, offer_longer_sessions(context), exercise_id=exercise.id)
    text = context.render(
        "prescriptions.unchanged",
        exercise=format_name(exercise),
        prescription=describe_planned(context, planned),
    )
    return Reply(text, exercise_id=exercise.id)
