"""Chooses the decision that a "why" question is about."""

from loadstar.coach.answers.exercises import (
    create_exercise_choice,
    find_next_occurrence,
    list_main_lifts,
)
from loadstar.coach.answers.formatting import format_name, format_period, format_set
from loadstar.coach.answers.reasons.decisions import (
    TargetChange,
    list_approvals,
    list_target_changes,
)
from loadstar.coach.answers.reasons.plan_changes import (
    explain_adjustments,
    explain_approval,
    explain_exercise_approval,
    explain_pause,
)
from loadstar.coach.answers.reasons.targets import explain_change
from loadstar.coach.answers.text import contains_pattern
from loadstar.coach.context import CoachContext
from loadstar.coach.replies import Reply, Request
from loadstar.coach.wording.formatting import format_date, format_day, format_list
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.adjustments import LIGHTENING_ADJUSTMENTS
from loadstar.training.engine.reasons import Trend

DECREASE_PATTERN = (
    r"down|drop\w*|lower\w*|light\w*|less|fewer|reduc\w+|decreas\w+|deload\w*|reset|cut|fell|easier"
    r"|back(?:ed)? off|backwards?|regress\w*|t\w+ (?:\w+ ){1,2}off"
)
INCREASE_PATTERN = r"up|increas\w+|heav\w+|jump\w*|more|rais\w+|bump\w*|higher|harder|add\w*"
UNCHANGED_PATTERN = r"same|still|stuck|stay\w*|repeat\w*|not|didnt|hasnt|isnt|wont|havent|doesnt"
SELECTION_PATTERN = (
    r"swap\w*|replac\w+|switch\w*|remov\w+|gone|missing|disappear\w*|instead|anymore|pick\w*"
    r"|cho[os]+se|(?:am i|do i have to|do i|are we) do(?:ing)?|in (?:my|the) (?:plan|program\w*)"
    r"|t\w+ (?:\w+ ){0,2}(?:out|away)|(?:you|u) add\w*(?! (?:\d|weight|more|a rep|reps))"
)
SET_COUNT_PATTERN = r"sets?|trim\w*|short\w*|volume"
PAUSE_PATTERN = r"paus\w+|gr[ae]yed|blocked|on hold|locked"
SCHEDULE_PATTERN = r"mov\w+|rest day|days?|schedule"
MAX_SCANNED_LIFT_COUNT = 12
MAX_CHOICE_COUNT = 3


def answer_reason(context: CoachContext, request: Request) -> Reply:
    if request.slots.exercise is None:
        return _explain_latest_change(context, request)
    exercise = context.resolve_exercise(request.slots.exercise)
    text = _explain_placement(context, request, exercise)
    return Reply(text or _explain_target(context, request, exercise), exercise_id=exercise.id)


def _explain_placement(context: CoachContext, request: Request, exercise: Exercise) -> str | None:
    """Why `exercise` is paused, lightened, present or absent. None if its target is meant."""
    name, trend = format_name(exercise), _read_trend(request.text)
    is_about_selection = contains_pattern(request.text, SELECTION_PATTERN)
    occurrence = find_next_occurrence(context, exercise)
    if occurrence is None:
        if trend and not is_about_selection and context.state.get_history(exercise.id).recent:
            return None
        return explain_exercise_approval(context, exercise) or (
            f"{exercise.name} isn’t in your coming sessions, and I have no recent change to it "
            "on record. Ask me to add it if you’d like it."
        )

    session, planned = occurrence
    if planned.paused_region and trend is None:
        return explain_pause(name, planned.paused_region)
    if contains_pattern(request.text, PAUSE_PATTERN):
        return f"{exercise.name} isn’t paused. It’s next {format_day(session.date, context.today)}."
    if is_about_selection:
        return explain_exercise_approval(context, exercise) or (
            f"{exercise.name} is in {session.name} {format_day(session.date, context.today)} to "
            f"train your {exercise.primary_muscle}, and it suits your equipment and experience. "
            "Ask me for a swap if you’d prefer another."
        )
    if contains_pattern(request.text, SET_COUNT_PATTERN):
        return (
            explain_adjustments(context, session)
            or explain_exercise_approval(context, exercise, is_set_count=True)
            or f"{exercise.name} has the sets that fit your {context.profile.session_minutes} "
            f"minutes and a sensible weekly total for your {exercise.primary_muscle}."
        )
    is_lightened = not LIGHTENING_ADJUSTMENTS.isdisjoint(session.adjustments)
    return explain_adjustments(context, session) if is_lightened and trend != Trend.UP else None


def _explain_target(context: CoachContext, request: Request, exercise: Exercise) -> str:
    name, trend = format_name(exercise), _read_trend(request.text)
    changes = list_target_changes(context.db, context.user.id, exercise.id)
    if not changes:
        return f"I have no decision about {name} on record yet."
    latest, change = changes[0], _find_change(request, exercise, changes)
    if change is None:
        period = request.slots.date_range
        when = (
            format_period(period, context.today)
            if period
            else f"since {format_date(changes[-1].date, context.today)}"
        )
        movement = f"{'drop' if trend == Trend.DOWN else 'rise'}" if trend else "change"
        opening = context.render("reasons.no_change", exercise=name, movement=movement, period=when)
        return f"{opening} {explain_change(context, exercise, latest)}"

    text = explain_change(context, exercise, change)
    if change.after == latest.after:
        return text
    return f"{text} It’s now {format_set(context, exercise, latest.after.kg, latest.after.reps)}."


def _find_change(
    request: Request, exercise: Exercise, changes: list[TargetChange]
) -> TargetChange | None:
    """The newest of `changes` that has the direction and the dates that `request` names."""
    trend, period = _read_trend(request.text), request.slots.date_range
    is_about_reps = contains_pattern(request.text, "reps?")
    matches = [
        change
        for change in changes
        if trend in (None, change.rep_trend if is_about_reps else change.get_trend(exercise))
    ]
    if period is None:
        return next(iter(matches), None)
    dated_matches = (item for item in matches if period.start_date <= item.date <= period.end_date)
    # A target is decided days before the session in which the user notices it.
    earlier_matches = (item for item in matches if item.date < period.start_date)
    is_recent = (period.end_date - period.start_date).days < 7
    return next(dated_matches, None) or (next(earlier_matches, None) if is_recent else None)


def _explain_latest_change(context: CoachContext, request: Request) -> Reply:
    trend = _read_trend(request.text)
    if trend != Trend.UP and (text := _explain_next_session(context, request)):
        return Reply(text)

    changes = [
        (change, exercise)
        for exercise in list_main_lifts(context, MAX_SCANNED_LIFT_COUNT)
        if not request.slots.muscles or exercise.primary_muscle in request.slots.muscles
        if (
            change := _find_change(
                request, exercise, list_target_changes(context.db, context.user.id, exercise.id)
            )
        )
    ]
    changes.sort(key=lambda item: item[0].date, reverse=True)
    approvals = list_approvals(context.db, context.user.id)
    is_about_plan = contains_pattern(
        request.text, f"{SELECTION_PATTERN}|{SET_COUNT_PATTERN}|{SCHEDULE_PATTERN}"
    )
    latest_id = max((change.id for change, _ in changes), default=0)
    if approvals and (is_about_plan or (trend is None and approvals[0].decision_id > latest_id)):
        return Reply(explain_approval(context, approvals[0]))
    if is_about_plan:
        return Reply(context.render("reasons.plan_unchanged"))
    if not changes:
        return Reply(context.render("reasons.no_record"))

    (change, exercise), *others = changes
    choices = tuple(create_exercise_choice(request, item) for _, item in others[:MAX_CHOICE_COUNT])
    text = explain_change(context, exercise, change)
    return Reply(
        f"{text} Or did you mean another lift?" if choices else text,
        choices,
        exercise_id=exercise.id,
    )


def _explain_next_session(context: CoachContext, request: Request) -> str | None:
    if not context.sessions:
        return None
    session = context.sessions[0]
    if contains_pattern(request.text, PAUSE_PATTERN):
        paused = [item for open_session in context.sessions for item in open_session.exercises]
        region = next((item.paused_region for item in paused if item.paused_region), None)
        if region is None:
            return "Nothing in your plan is paused right now."
        ids = dict.fromkeys(item.exercise_id for item in paused if item.paused_region == region)
        return explain_pause(format_list(format_name(load_catalogue()[id_]) for id_ in ids), region)
    if session.adjustments or contains_pattern(request.text, SET_COUNT_PATTERN):
        return explain_adjustments(context, session)
    return None


def _read_trend(text: str) -> Trend | None:
    """None for a question about the current target, such as "why didn't it go up?"."""
    if contains_pattern(text, UNCHANGED_PATTERN) and not contains_pattern(text, DECREASE_PATTERN):
        return None
    if contains_pattern(text, DECREASE_PATTERN):
        return Trend.DOWN
    return Trend.UP if contains_pattern(text, INCREASE_PATTERN) else None
