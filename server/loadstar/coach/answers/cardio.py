"""Answers questions and reports about the user's own walks and runs."""

import datetime as dt

from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request
from loadstar.coach.wording.formatting import format_body_region, format_day
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.cardio import LEG_REGIONS, PlannedCardio
from loadstar.training.engine.overrides import get_life_mode_on
from loadstar.training.plans.service import get_plan

_ACTIVITY = r"(?:walk|run|jog|cardio)"
_CLAUSE_END = r"(?=\W*$| (?:today|tonight|tomorrow|this|on \w+day|with my))"
_QUESTION_PATTERN = (
    rf"(?:can|should|may|do) i (?:still )?(?:go for a |go |do |have (?:a |any )?)?"
    rf"{_ACTIVITY}(?:[ng]?ing)?{_CLAUSE_END}"
    rf"|(?:when|what)(?:s| is)? my (?:next )?{_ACTIVITY}|any cardio{_CLAUSE_END}"
)
_REPORT_PATTERN = (
    rf"(?:went (?:for|on)|did an?|been for|log|finished) (?:[\w-]+ ){{0,3}}(?<!farmers ){_ACTIVITY}"
    r"|i (?:just )?(?:walked|jogged|ran(?! (?:out|into|over|late|short)))"
)
_REFUSAL_PATTERN = (
    r"(?:dont want to|rather not|cant|wont) (?:run|jog)(?: on \w+days?| anymore)?(?=\W*$|,? just)"
    r"|no (?:more )?runs"
)
CARDIO_PATTERN = f"{_QUESTION_PATTERN}|{_REPORT_PATTERN}|{_REFUSAL_PATTERN}"


def answer_cardio(context: CoachContext, request: Request) -> Reply:
    if contains_pattern(request.text, _REPORT_PATTERN):
        return Reply(
            "Walks and runs count towards your streak. Log yours from Today, with its minutes."
        )
    if contains_pattern(request.text, _REFUSAL_PATTERN):
        return Reply(
            "Running is optional. Log a walk from Today instead, and it replaces that day’s run."
        )
    date = max(request.slots.session_date or context.today, context.today)
    planned = get_plan(context.db, context.user, context.now).planned_cardio
    cardio = next((item for item in planned if item.date >= date), None)
    text = _describe_cardio(context, cardio, date)
    advice = _describe_caution(context, date)
    if advice is None and (cardio is None or cardio.date > date):
        advice = "You can still go whenever you like, and log it from Today."
    return Reply(f"{text} {advice}" if advice else text)


def _describe_cardio(context: CoachContext, cardio: PlannedCardio | None, date: dt.date) -> str:
    day = format_day(date, context.today)
    if cardio is None:
        return f"No walk or run is planned {day}."
    activity = f"a {cardio.minutes}-minute {cardio.type} {format_day(cardio.date, context.today)}"
    if cardio.date == date:
        return f"You have {activity}."
    return f"No walk or run is planned {day}. Next is {activity}."


def _describe_caution(context: CoachContext, date: dt.date) -> str | None:
    life_mode = get_life_mode_on(context.state.overrides, date)
    if life_mode and life_mode.mode == LifeModeKind.ILLNESS:
        return "Runs wait until you’re well. A gentle walk is fine if you have no fever."
    if regions := LEG_REGIONS & context.state.profile.injured_regions:
        region = format_body_region(min(regions))
        return f"Runs are paused for your {region}. Walk only as far as is free of pain."
    return None
