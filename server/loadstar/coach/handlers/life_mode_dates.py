"""Reads, checks and asks for the end date of a life mode."""

import datetime as dt
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import join_sentences
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_bare_day, format_date
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs.life_modes import MAX_LIFE_MODE_DAYS

DURATION_OPTIONS = {"3 days": 3, "A week": 7, "2 weeks": 14}
_RECENT_DATE_OFFSETS = range(300, 365)
_WHOLE_WEEK_PATTERN = r"(?<!rest of )(?:this|all) week"


def read_end_date(context: CoachContext, request: Request) -> dt.date | None:
    """On a Sunday, "this week" is the week that is about to start."""
    end_date = request.slots.end_date
    if end_date == context.today + ONE_DAY and contains_pattern(request.text, _WHOLE_WEEK_PATTERN):
        return context.today + 8 * ONE_DAY
    return end_date


def describe_date_problem(context: CoachContext, start_date: dt.date, end_date: dt.date) -> str:
    """An empty string if the dates are usable."""
    today = context.today
    if end_date < today:
        return f"{format_date(end_date, today)} has already passed."
    # The interpreter reads a date with no year as the next one, which is nearly a year away.
    if (end_date - today).days in _RECENT_DATE_OFFSETS:
        return f"{end_date.day} {end_date:%B} has already passed."
    if end_date <= start_date:
        first_day = format_bare_day(start_date, today)
        return f"Your first normal day has to be after {first_day}."
    if (end_date - today).days > MAX_LIFE_MODE_DAYS:
        return f"I can plan up to {MAX_LIFE_MODE_DAYS} days ahead, and we can extend it later."
    return ""


def ask_for_end_date(context: CoachContext, request: Request, start_date: dt.date) -> Reply:
    end_date = request.slots.end_date
    problem = describe_date_problem(context, start_date, end_date) if end_date else ""
    request = replace(request, intent=Intent.START_LIFE_MODE, text="")
    chips = tuple(
        QuickReply(label, update_slots(request, end_date=start_date + dt.timedelta(days=day_count)))
        for label, day_count in DURATION_OPTIONS.items()
    )
    is_ill = request.slots.mode == LifeModeKind.ILLNESS
    return Reply(
        join_sentences(problem, context.render("life_modes.ask_end")),
        chips,
        question=Question(request, "end_date", chips[0 if is_ill else 1]),
    )
