"""Changes the training days and the length of every session."""

import calendar
import itertools
import re
from collections.abc import Collection
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change
from loadstar.coach.handlers.limits import (
    MAX_DAY_COUNT,
    MAX_SESSION_MINUTES,
    MIN_DAY_COUNT,
    MIN_SESSION_MINUTES,
)
from loadstar.coach.handlers.lookup import list_named_sessions
from loadstar.coach.interpretation.dates import WEEKDAY_NAMES
from loadstar.coach.interpretation.types import Direction, Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    SETTINGS_LINK,
    Question,
    QuickReply,
    Reply,
    Request,
    create_request,
)
from loadstar.coach.wording.formatting import format_weekdays
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import ChangeSchedule
from loadstar.training.engine.profile import TrainingProfile

ALL_WEEKDAYS = frozenset(range(7))
MINUTE_OPTIONS = (30, 45, 60, 75, 90)
SPLIT_NAMES = {3: "Full body", 4: "Upper and lower", 5: "A mix", 6: "Push, pull, legs"}
_SPLIT_PATTERN = r"split|ppl|push,? pull|upper (?:and )?lower|full body"
_DAY_ABBREVIATIONS = tuple(name[:3] for name in WEEKDAY_NAMES)
_DAY_PATTERN = rf"(?:{'|'.join(_DAY_ABBREVIATIONS)})\w*"
_DAY_ADDITION_PATTERN = rf"add|also (?:\w+ ){{0,2}}{_DAY_PATTERN}|{_DAY_PATTERN} (?:too|as well)"
# "Drop to Monday and Friday" lists the days that stay.
_DAY_REMOVAL_PATTERN = rf"(?:drop|remove|stop|cut|no more) (?:(?!to )\w+ ){{0,2}}{_DAY_PATTERN}"
_DAY_EXCHANGE_PATTERN = (
    rf"(?:instead of|swap|replace|change|move|switch) (?:my |the |on )?{_DAY_PATTERN}"
    rf"|(?:change|move|switch) (?:\w+ ){{0,4}}from {_DAY_PATTERN}"
)
_DAY_RANGE_PATTERN = re.compile(
    rf"\b({_DAY_PATTERN}) ?(?:to|through|thru|[-\u2013]) ?({_DAY_PATTERN})", re.IGNORECASE
)


def change_schedule(context: CoachContext, request: Request) -> Reply:
    slots, profile = request.slots, context.state.profile
    if not slots.weekdays and (slots.days_per_week, slots.duration_minutes) == (None, None):
        return _offer_split(context, request) or _ask_for_schedule(context, request)
    if question := _ask_for_scope(context, request):
        return question
    minutes = profile.session_minutes if slots.duration_minutes is None else slots.duration_minutes
    if not MIN_SESSION_MINUTES <= minutes <= MAX_SESSION_MINUTES:
        raise PlanError(
            f"A regular session can be {MIN_SESSION_MINUTES} to {MAX_SESSION_MINUTES} minutes long."
        )
    weekdays = _read_weekdays(request, profile)
    _check_day_count(len(weekdays))

    facts = {"weekdays": format_weekdays(weekdays), "minutes": minutes}
    if (weekdays, minutes) == (set(profile.weekdays), profile.session_minutes):
        return Reply(context.render("settings_changes.same_schedule", **facts))
    proposal = draft_plan_change(context, ChangeSchedule("change_schedule", weekdays, minutes))
    text = context.render(
        "settings_changes.schedule",
        before=proposal.comparison.before.working_set_count,
        after=proposal.comparison.after.working_set_count,
        **facts,
    )
    explanation = (
        "I space the days for recovery, keep as many of your current ones as I can, and split "
        "the work to suit their number. Name other days if they suit you better."
    )
    is_chosen = not slots.weekdays and weekdays != set(profile.weekdays)
    return Reply(text, proposal=proposal, explanation=explanation if is_chosen else None)


def choose_weekdays(day_count: int, allowed: Collection[int], current: Collection[int]) -> set[int]:
    """Return the most evenly spaced days, and of those the closest to `current`."""

    def get_rank(weekdays: tuple[int, ...]) -> tuple[int, int, int]:
        gaps = (b - a for a, b in itertools.pairwise((*weekdays, weekdays[0] + 7)))
        weekend_count = sum(weekday >= calendar.SATURDAY for weekday in weekdays)
        return sum(gap**2 for gap in gaps), len(set(weekdays).difference(current)), weekend_count

    return set(min(itertools.combinations(sorted(allowed), day_count), key=get_rank))


def _read_weekdays(request: Request, profile: TrainingProfile) -> set[int]:
    named, current = set(request.slots.weekdays), set(profile.weekdays)
    day_count = request.slots.days_per_week
    day_range = _read_day_range(request.text)
    if named < day_range and day_count in (len(named), len(day_range)):
        return day_range
    is_full_list = len(named) >= MIN_DAY_COUNT and contains_pattern(request.text, "only|just")
    if is_full_list and day_count == len(current):
        # In "3 days is too much, Monday and Thursday only", the number is the current schedule's.
        return named
    if named and day_count in (None, len(named)):
        # The interpreter counts two or more weekdays as `days_per_week`, also in an edit.
        if day_count != 1 and _is_edit(request.text, named, current):
            # Naming a training day drops it, and naming a free day adds it.
            return current ^ named
        return named
    if day_count is None or day_count == len(current):
        return current
    _check_day_count(day_count)
    allowed = ALL_WEEKDAYS - profile.blocked_weekdays
    if day_count > len(allowed):
        raise PlanError(f"The days you’ve ruled out leave only {format_weekdays(allowed)}.")
    return choose_weekdays(day_count, allowed, current | named)


def _read_day_range(text: str) -> set[int]:
    """The days of "Monday to Thursday". Empty for "change Monday to Thursday"."""
    match = _DAY_RANGE_PATTERN.search(text)
    if match is None or contains_pattern(text, _DAY_EXCHANGE_PATTERN):
        return set()
    first, last = (_DAY_ABBREVIATIONS.index(name[:3].lower()) for name in match.groups())
    return {(first + offset) % 7 for offset in range((last - first) % 7 + 1)}


def _is_edit(text: str, named: set[int], current: set[int]) -> bool:
    """Whether `text` adds, drops or exchanges days, as opposed to listing all of them."""
    if len(named) == 1:
        return True
    if named.isdisjoint(current):
        return contains_pattern(text, _DAY_ADDITION_PATTERN)
    if named <= current:
        return contains_pattern(text, _DAY_REMOVAL_PATTERN)
    is_one_for_one = len(named) == 2 * len(named & current)
    return is_one_for_one and contains_pattern(text, _DAY_EXCHANGE_PATTERN)


def _check_day_count(day_count: int) -> None:
    if day_count > MAX_DAY_COUNT:
        raise PlanError(f"I plan up to {MAX_DAY_COUNT} days a week, since you grow on the day off.")
    if day_count < MIN_DAY_COUNT:
        raise PlanError(
            f"I plan at least {MIN_DAY_COUNT} days a week. They can be as short as "
            f"{MIN_SESSION_MINUTES} minutes, and a missed one simply waits for you."
        )


def _ask_for_scope(context: CoachContext, request: Request) -> Reply | None:
    """None unless `request` sets the length of a named session. A schedule has one length."""
    slots = request.slots
    named = list_named_sessions(context.sessions, request)
    if not named or slots.duration_minutes is None or slots.weekdays or slots.days_per_week:
        return None
    length = Slots(duration_minutes=slots.duration_minutes)
    once = create_request(Intent.SHORTEN_SESSION, replace(length, session_date=named[0].date))
    chips = (
        QuickReply(f"Just the next {named[0].name}", once),
        QuickReply("Every session", create_request(Intent.CHANGE_SCHEDULE, length)),
    )
    return Reply("Is that for one session, or for every session from now on?", chips)


def _offer_split(context: CoachContext, request: Request) -> Reply | None:
    """None unless `request` is about the split, which follows from the number of days."""
    if not contains_pattern(request.text, _SPLIT_PATTERN):
        return None
    chips = tuple(
        QuickReply(
            f"{name}, {day_count} days",
            create_request(Intent.CHANGE_SCHEDULE, Slots(days_per_week=day_count)),
        )
        for day_count, name in SPLIT_NAMES.items()
        if day_count != len(context.state.profile.weekdays)
    )
    return Reply("Your split follows how many days you train. Which would suit you?", chips)


def _ask_for_schedule(context: CoachContext, request: Request) -> Reply:
    profile, direction = context.state.profile, request.slots.direction
    is_about_length = request.intent == Intent.SHORTEN_SESSION or contains_pattern(
        request.text, "long|longer|short|shorter|length|minutes"
    )
    if is_about_length:
        slot_name, current = "duration_minutes", profile.session_minutes
        options = {f"{n} minutes": (n, Slots(duration_minutes=n)) for n in MINUTE_OPTIONS}
    else:
        slot_name, current = "days_per_week", len(profile.weekdays)
        day_counts = range(MIN_DAY_COUNT, MAX_DAY_COUNT + 1)
        options = {f"{n} days a week": (n, Slots(days_per_week=n)) for n in day_counts}
    chips = tuple(
        QuickReply(label, create_request(Intent.CHANGE_SCHEDULE, slots))
        for label, (value, slots) in options.items()
        if (value > current and direction != Direction.DECREASE)
        or (value < current and direction != Direction.INCREASE)
    )
    text = context.render(
        "settings_changes.ask_schedule",
        weekdays=format_weekdays(profile.weekdays),
        minutes=profile.session_minutes,
    )
    question = Question(create_request(Intent.CHANGE_SCHEDULE), slot_name)
    return Reply(text, chips, (SETTINGS_LINK,), question=question)
