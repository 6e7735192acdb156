"""Answers a "why" question about one exercise: its place in the plan, or its target."""

from loadstar.coach.answers.cautions import find_injured_region
from loadstar.coach.answers.exercises import (
    find_next_occurrence,
    resolve_performed_exercise,
)
from loadstar.coach.answers.formatting import format_period, format_set
from loadstar.coach.answers.reasons.decisions import (
    TargetChange,
)
from loadstar.coach.answers.reasons.matching import find_change, list_changes
from loadstar.coach.answers.reasons.plan_changes import (
    explain_adjustments,
    explain_exercise_approval,
    explain_exercise_change,
    explain_pause,
    explain_set_count,
)
from loadstar.coach.answers.reasons.questions import (
    PAUSE_PATTERN,
    SELECTION_PATTERN,
    SET_COUNT_PATTERN,
    TOO_LIGHT_PATTERN,
    read_trend,
)
from loadstar.coach.answers.reasons.targets import explain_back_off, explain_change
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.lookup import find_similar_planned
from loadstar.coach.interpretation.types import Direction, ExerciseMention, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
)
from loadstar.coach.wording.formatting import format_date, format_day
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.adjustments import LIGHTENING_ADJUSTMENTS
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule

MAX_DECISION_COUNT = 500


def explain_exercise(context: CoachContext, request: Request, mention: ExerciseMention) -> Reply:
    exercise = _resolve_subject(context, request, mention)
    text = _explain_placement(context, request, exercise)
    return Reply(
        text or _explain_target(context, request, exercise),
        _offer_change(context, request, exercise),
        exercise_id=exercise.id,
    )


def _resolve_subject(context: CoachContext, request: Request, mention: ExerciseMention) -> Exercise:
    if contains_pattern(request.text, SELECTION_PATTERN) and not _is_about_target(request):
        # The exercise may have left the plan, where a similar name would take its place.
        return resolve_performed_exercise(context, mention, None)
    exercise = context.resolve_exercise(mention)
    is_known = context.state.get_history(exercise.id).recent or find_next_occurrence(
        context, exercise
    )
    if is_known or not _is_about_target(request):
        return exercise
    # An exercise that was never planned has no target, so "benching" means the planned press.
    return find_similar_planned(context, exercise) or exercise


def _is_about_target(request: Request) -> bool:
    return contains_pattern(request.text, rf"{TOO_LIGHT_PATTERN}|\d+ ?(?:kgs?|lbs?)?|weight|reps")


def _offer_change(
    context: CoachContext, request: Request, exercise: Exercise
) -> tuple[QuickReply, ...]:
    """A chip for the change that the question implies."""
    occurrence = find_next_occurrence(context, exercise)
    if occurrence is None or occurrence[1].is_paused:
        return ()
    mention = create_mention(exercise)
    if contains_pattern(request.text, SET_COUNT_PATTERN):
        return ()
    if contains_pattern(request.text, TOO_LIGHT_PATTERN):
        slots = Slots(exercise=mention, direction=Direction.INCREASE)
        return (QuickReply("Make it harder", create_request(Intent.CHANGE_PRESCRIPTION, slots)),)
    if contains_pattern(request.text, SELECTION_PATTERN) and not _is_about_target(request):
        slots = Slots(exercise=mention, scope=Scope.FROM_NOW_ON)
        return (QuickReply("Swap it for good", create_request(Intent.SWAP_EXERCISE, slots)),)
    return ()


def _explain_placement(context: CoachContext, request: Request, exercise: Exercise) -> str | None:
    """Why `exercise` is paused, lightened, present or absent. None if its target is meant."""
    trend, occurrence = read_trend(request.text), find_next_occurrence(context, exercise)
    is_about_selection = contains_pattern(request.text, SELECTION_PATTERN)
    region = find_injured_region(context, exercise)
    if region and (trend is None or is_about_selection):
        return explain_pause(format_name(exercise), region)
    if occurrence is None:
        if trend and not is_about_selection and context.state.get_history(exercise.id).recent:
            return None
        return explain_exercise_change(context, exercise) or (
            f"{exercise.name} isn’t in your coming sessions, and I have no recent change to it "
            "on record. Ask me to add it if you’d like it."
        )

    session, planned = occurrence
    if contains_pattern(request.text, PAUSE_PATTERN):
        return f"{exercise.name} isn’t paused. It’s next {format_day(session.date, context.today)}."
    if contains_pattern(request.text, SET_COUNT_PATTERN):
        return explain_set_count(context, exercise, session, planned)
    if is_about_selection and not _is_about_target(request):
        return explain_exercise_change(context, exercise) or (
            f"{exercise.name} is in {session.name} {format_day(session.date, context.today)} to "
            f"train your {exercise.primary_muscle}, and it suits your equipment and experience."
        )
    if planned.reason.rule == TargetRule.BACK_OFF and trend != Trend.UP:
        return explain_back_off(context, exercise, planned)
    if planned.reason.rule == TargetRule.USER_REQUEST:
        return explain_exercise_approval(context, exercise)
    is_lightened = not LIGHTENING_ADJUSTMENTS.isdisjoint(session.adjustments)
    return explain_adjustments(context, session) if is_lightened and trend != Trend.UP else None


def _explain_target(context: CoachContext, request: Request, exercise: Exercise) -> str:
    name, trend = format_name(exercise), read_trend(request.text)
    changes = list_changes(context, exercise, MAX_DECISION_COUNT)
    if not changes:
        return f"I have no decision about {name} on record yet."
    latest, change = changes[0], find_change(request, exercise, changes)
    if change is None and trend is None:
        return _explain_latest(context, exercise, latest)
    if change is None:
        period = request.slots.date_range
        when = (
            format_period(period, context.today)
            if period
            else f"since {format_date(changes[-1].date, context.today)}"
        )
        movement = "drop" if trend == Trend.DOWN else "rise"
        opening = context.render("reasons.no_change", exercise=name, movement=movement, period=when)
        return f"{opening} {_explain_latest(context, exercise, latest)}"
    if change is latest:
        return _explain_latest(context, exercise, latest)

    text = explain_change(context, exercise, change)
    return f"{text} It’s now {format_set(context, exercise, latest.after.kg, latest.after.reps)}."


def _explain_latest(context: CoachContext, exercise: Exercise, latest: TargetChange) -> str:
    """A session that leaves both the target and its reason unchanged stores no decision."""
    text = explain_change(context, exercise, latest)
    history = context.state.get_history(exercise.id)
    if history.last_session_id in (None, latest.inputs.session_id):
        return text
    day = format_day(history.recent[0].date, context.today)
    return f"{text} That still held after your session {day}."
