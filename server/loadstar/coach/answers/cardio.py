"""Answers questions about the user's planned walks and runs."""

import datetime as dt

from loadstar.coach.context import CoachContext
from loadstar.coach.replies import Reply, Request
from loadstar.coach.wording.formatting import format_body_region, format_day
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.cardio import LEG_REGIONS, WALKING_REGIONS, PlannedCardio
from loadstar.training.engine.overrides import get_life_mode_on
from loadstar.training.plans.service import get_plan

# "Walk me through it" and "farmer's walk" are not cardio.
CARDIO_PATTERN = (
    r"(?<!farmers )(?:walks?|walking(?! lunge)|runs?|running|jogs?|jogging|cardio)"
    r"(?! (?:me|through|down|over|late|out)\b)"
)


def answer_cardio(context: CoachContext, request: Request) -> Reply:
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
    if regions := WALKING_REGIONS & context.state.profile.injured_regions:
        region = format_body_region(min(regions))
        return f"Walks and runs are paused for your {region}. Move only as far as is free of pain."
    if regions := LEG_REGIONS & context.state.profile.injured_regions:
        region = format_body_region(min(regions))
        return f"Runs are paused for your {region}. Walk only as far as is free of pain."
    return None
