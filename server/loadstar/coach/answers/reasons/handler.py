"""Chooses the decision that a "why" question is about."""

from dataclasses import replace

from loadstar.coach.answers.cautions import find_injured_region
from loadstar.coach.answers.exercises import (
    create_exercise_choice,
    find_next_occurrence,
    list_main_lifts,
    resolve_performed_exercise,
)
from loadstar.coach.answers.formatting import format_period, format_set
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.nutrition import answer_nutrition
from loadstar.coach.answers.plan import answer_plan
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
    explain_exercise_change,
    explain_pause,
    explain_set_count,
)
from loadstar.coach.answers.reasons.questions import (
    ABSENCE_PATTERN,
    LENGTH_PATTERN,
    NUTRITION_PATTERN,
    ORDER_PATTERN,
    PAUSE_PATTERN,
    PLAN_PATTERN,
    SELECTION_PATTERN,
    SET_COUNT_PATTERN,
    TODAY_PATTERN,
    TOO_LIGHT_PATTERN,
    UNCHANGED_PATTERN,
    read_trend,
    remove_comparison,
)
from loadstar.coach.answers.reasons.targets import explain_back_off, explain_change
from loadstar.coach.answers.reasons.upkeep import explain_latest_upkeep
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.lookup import find_similar_planned
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Direction, ExerciseMention, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
    update_slots,
)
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
    if (question := remove_comparison(request.text)) != request.text:
        period = extract_slots(request.intent, question, context.today).date_range
        request = update_slots(replace(request, text=question), date_range=period)
    if request.slots.exercise is None:
        if contains_pattern(request.text, LENGTH_PATTERN):
            return Reply(load_articles()["time_limit"].answer)
        if request.slots.muscles and contains_pattern(request.text, ABSENCE_PATTERN):
            return answer_plan(context, request)
        return _find_general_reason(request) or _explain_latest_change(context, request)
    exercise = _resolve_subject(context, request, request.slots.exercise)
    text = _explain_placement(context, request, exercise)
    return Reply(
        text or _explain_target(context, request, exercise),
        _offer_change(context, request, exercise),
        exercise_id=exercise.id,
    )


def _find_general_reason(request: Request) -> Reply | None:
    """The article for a question about no change, such as "why so much rest?"."""
    pattern = f"{PLAN_PATTERN}|{PAUSE_PATTERN}|{UNCHANGED_PATTERN}"
    if read_trend(request.text) or contains_pattern(request.text, pattern):
        return None
    result = search_articles(request.text)
    return Reply(result.article.answer) if result.article and result.is_close_match else None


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
