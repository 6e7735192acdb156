"""Chooses the decision that a "why" question is about."""

from loadstar.coach.answers.exercises import (
    create_exercise_choice,
    find_next_occurrence,
    list_main_lifts,
    resolve_performed_exercise,
)
from loadstar.coach.answers.formatting import format_period, format_set
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.nutrition import answer_nutrition
from loadstar.coach.answers.reasons.decisions import (
    BREAK_RULES,
    TargetChange,
    list_approvals,
    list_target_changes,
)
from loadstar.coach.answers.reasons.plan_changes import (
    explain_adjustments,
    explain_approval,
    explain_exercise_approval,
    explain_pause,
    explain_set_count,
)
from loadstar.coach.answers.reasons.questions import (
    NUTRITION_PATTERN,
    ORDER_PATTERN,
    PAUSE_PATTERN,
    PLAN_PATTERN,
    SELECTION_PATTERN,
    SET_COUNT_PATTERN,
    TODAY_PATTERN,
    UNCHANGED_PATTERN,
    read_trend,
)
from loadstar.coach.answers.reasons.targets import explain_back_off, explain_change
from loadstar.coach.answers.reasons.upkeep import explain_exercise_upkeep, explain_latest_upkeep
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request
from loadstar.coach.wording.formatting import format_date, format_day, format_list
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.adjustments import LIGHTENING_ADJUSTMENTS
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule

MAX_DECISION_COUNT = 500
# These apply when a question names no exercise.
MAX_SCANNED_LIFT_COUNT = 20
MAX_SCANNED_DECISION_COUNT = 40
MAX_CHOICE_COUNT = 3


def answer_reason(context: CoachContext, request: Request) -> Reply:
    if contains_pattern(request.text, NUTRITION_PATTERN):
        return answer_nutrition(context, request)
    if read_trend(request.text) is None and contains_pattern(request.text, ORDER_PATTERN):
        return Reply(load_articles()["exercise_order"].answer)
    if request.slots.exercise is None:
        return _explain_latest_change(context, request)
    if contains_pattern(request.text, SELECTION_PATTERN):
        # The exercise may have left the plan, where a similar name would take its place.
        exercise = resolve_performed_exercise(context, request.slots.exercise, None)
    else:
        exercise = context.resolve_exercise(request.slots.exercise)
    text = _explain_placement(context, request, exercise)
    return Reply(text or _explain_target(context, request, exercise), exercise_id=exercise.id)


def _explain_placement(context: CoachContext, request: Request, exercise: Exercise) -> str | None:
    """Why `exercise` is paused, lightened, present or absent. None if its target is meant."""
    name, trend = format_name(exercise), read_trend(request.text)
    is_about_selection = contains_pattern(request.text, SELECTION_PATTERN)
    occurrence = find_next_occurrence(context, exercise)
    if occurrence is None:
        if trend and not is_about_selection and context.state.get_history(exercise.id).recent:
            return None
        return _explain_selection(context, exercise) or (
            f"{exercise.name} isn’t in your coming sessions, and I have no recent change to it "
            "on record. Ask me to add it if you’d like it."
        )

    session, planned = occurrence
    if planned.paused_region and trend is None:
        return explain_pause(name, planned.paused_region)
    if contains_pattern(request.text, PAUSE_PATTERN):
        return f"{exercise.name} isn’t paused. It’s next {format_day(session.date, context.today)}."
    if is_about_selection:
        return _explain_selection(context, exercise) or (
            f"{exercise.name} is in {session.name} {format_day(session.date, context.today)} to "
            f"train your {exercise.primary_muscle}, and it suits your equipment and experience. "
            "Ask me for a swap if you’d prefer another."
        )
    if contains_pattern(request.text, SET_COUNT_PATTERN):
        return explain_set_count(context, exercise, session, planned)
    if planned.reason.rule == TargetRule.BACK_OFF and trend != Trend.UP:
        return explain_back_off(context, exercise, planned)
    if planned.reason.rule == TargetRule.USER_REQUEST:
        return explain_exercise_approval(context, exercise, is_modification=True)
    is_lightened = not LIGHTENING_ADJUSTMENTS.isdisjoint(session.adjustments)
    return explain_adjustments(context, session) if is_lightened and trend != Trend.UP else None


def _explain_selection(context: CoachContext, exercise: Exercise) -> str | None:
    approval = explain_exercise_approval(context, exercise)
    return approval or explain_exercise_upkeep(context, exercise)


def _explain_target(context: CoachContext, request: Request, exercise: Exercise) -> str:
    name, trend = format_name(exercise), read_trend(request.text)
    changes = _list_changes(context, exercise, MAX_DECISION_COUNT)
    if not changes:
        return f"I have no decision about {name} on record yet."
    latest, change = changes[0], _find_change(request, exercise, changes)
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


def _list_changes(context: CoachContext, exercise: Exercise, limit: int) -> list[TargetChange]:
    """Leaves out a break that the session in progress is about to avert."""
    changes = list_target_changes(context.db, context.user.id, exercise.id, limit)
    if changes and changes[0].rule in BREAK_RULES:
        session, planned = find_next_occurrence(context, exercise) or (None, None)
        if session and planned and session.is_started and planned.reason.rule != changes[0].rule:
            return changes[1:]
    return changes


def _find_change(
    request: Request, exercise: Exercise, changes: list[TargetChange]
) -> TargetChange | None:
    """The newest of `changes` that has the direction and the dates that `request` names."""
    trend, period = read_trend(request.text), request.slots.date_range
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
    trend = read_trend(request.text)
    if trend != Trend.UP and (text := _explain_next_session(context, request)):
        return Reply(text)

    changes = _list_latest_changes(context, request)
    approvals = list_approvals(context.db, context.user.id)
    is_about_plan = contains_pattern(request.text, PLAN_PATTERN)
    latest_id = max((change.id for change, _ in changes), default=0)
    approval_id = approvals[0].decision_id if approvals else 0
    if is_about_plan and (
        text := explain_latest_upkeep(context, request.slots.muscles, after_decision_id=approval_id)
    ):
        return Reply(text)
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


def _list_latest_changes(
    context: CoachContext, request: Request
) -> list[tuple[TargetChange, Exercise]]:
    """The latest matching change of each lift, newest first."""
    is_about_repeat = read_trend(request.text) is None and contains_pattern(
        request.text, UNCHANGED_PATTERN
    )
    latest_changes = []
    for exercise in _list_candidate_lifts(context, request):
        changes = [
            change
            for change in _list_changes(context, exercise, MAX_SCANNED_DECISION_COUNT)
            if (change.before == change.after) == is_about_repeat
        ]
        if change := _find_change(request, exercise, changes):
            latest_changes.append((change, exercise))
    return sorted(latest_changes, key=lambda item: item[0].date, reverse=True)


def _list_candidate_lifts(context: CoachContext, request: Request) -> list[Exercise]:
    exercises = list_main_lifts(context, request.slots.muscles)
    if context.sessions and contains_pattern(request.text, TODAY_PATTERN):
        planned_ids = {item.exercise_id for item in context.sessions[0].exercises}
        exercises = [exercise for exercise in exercises if exercise.id in planned_ids]
    return exercises[:MAX_SCANNED_LIFT_COUNT]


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
    for planned in reversed(session.exercises):
        if planned.reason.rule == TargetRule.BACK_OFF:
            return explain_back_off(context, load_catalogue()[planned.exercise_id], planned)
    if session.adjustments or contains_pattern(request.text, SET_COUNT_PATTERN):
        return explain_adjustments(context, session)
    return None
