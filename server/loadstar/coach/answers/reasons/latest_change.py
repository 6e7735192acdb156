"""Answers a "why" question that names no exercise, with the latest change that fits it."""

from loadstar.coach.answers.exercises import (
    create_exercise_choice,
    list_main_lifts,
)
from loadstar.coach.answers.reasons.decisions import (
    TargetChange,
    list_approvals,
)
from loadstar.coach.answers.reasons.matching import find_change, list_changes
from loadstar.coach.answers.reasons.plan_changes import (
    explain_adjustments,
    explain_approval,
    explain_pause,
)
from loadstar.coach.answers.reasons.questions import (
    PAUSE_PATTERN,
    PLAN_PATTERN,
    SET_COUNT_PATTERN,
    TODAY_PATTERN,
    UNCHANGED_PATTERN,
    read_trend,
)
from loadstar.coach.answers.reasons.targets import explain_back_off, explain_change
from loadstar.coach.answers.reasons.upkeep import explain_latest_upkeep
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Reply,
    Request,
)
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule

MAX_SCANNED_LIFT_COUNT = 20
MAX_SCANNED_DECISION_COUNT = 40
MAX_CHOICE_COUNT = 3


def explain_latest_change(context: CoachContext, request: Request) -> Reply:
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
            for change in list_changes(context, exercise, MAX_SCANNED_DECISION_COUNT)
            if (change.before == change.after) == is_about_repeat
        ]
        if change := find_change(request, exercise, changes):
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
