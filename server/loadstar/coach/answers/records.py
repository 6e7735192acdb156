"""Describes a user's best sets."""

import re
from collections.abc import Sequence

from loadstar.coach.answers.exercises import list_main_lifts
from loadstar.coach.answers.formatting import (
    format_bullets,
    format_estimate,
    format_period,
    format_set,
)
from loadstar.coach.answers.queries import DatedSet, find_heaviest_set, find_record_set
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_count, format_day
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise

MAX_LISTED_LIFT_COUNT = 5
TOTAL_EXERCISE_IDS = ("back_squat", "bench_press", "deadlift")
NAMED_REP_COUNTS = {"single": 1, "double": 2, "triple": 3}
_RECORD_REPS_PATTERN = re.compile(
    r"\b(?:(?:single|double|triple)(?![ -](?:leg|arm))|([2-9]|1\d) ?(?:rm|rep max)"
    r"|(?:for|set of) ([1-9]\d?)(?! ?(?:day|week|month|year)))\b"
)


def describe_record(context: CoachContext, exercise: Exercise, period: DateRange | None) -> str:
    when = format_period(period, context.today) if period else "so far"
    heaviest = find_heaviest_set(context.db, context.user.id, exercise, period)
    if heaviest is None:
        return f"I have no completed {format_name(exercise)} sets logged {when}."
    record = find_record_set(context.db, context.user.id, exercise, period)
    text = context.render(
        "answers.record",
        exercise=format_name(exercise),
        period=when,
        set=_format_dated_set(context, exercise, record or heaviest),
    )
    if record:
        text += f" That’s an estimated max of {format_estimate(context, record.e1rm_kg)}."
        if heaviest.kg > record.kg:
            text += f" Your heaviest was {_format_dated_set(context, exercise, heaviest)}."
    return text


def describe_records(context: CoachContext, period: DateRange | None) -> str:
    db, user_id = context.db, context.user.id
    when = format_period(period, context.today) if period else "so far"
    lines = []
    for exercise in list_main_lifts(context)[:MAX_LISTED_LIFT_COUNT]:
        best = find_record_set(db, user_id, exercise, period)
        heaviest = find_heaviest_set(db, user_id, exercise, period)
        if heaviest is None:
            continue
        line = f"{exercise.name}: {_format_dated_set(context, exercise, best or heaviest)}"
        if best and heaviest.kg > best.kg:
            line += f" (heaviest {format_set(context, exercise, heaviest.kg, heaviest.reps)})"
        lines.append(line)
    if lines:
        return format_bullets(context.render("answers.records", period=when), lines)
    if period:
        return f"I have no sets of your main lifts logged {when}."
    return context.render("answers.empty_log")


def read_record_reps(text: str) -> int | None:
    """The rep count in "best triple", "best for 5" or "5RM". None for a one-rep max."""
    match = _RECORD_REPS_PATTERN.search(text.lower())
    if match is None:
        return None
    return NAMED_REP_COUNTS.get(match[0]) or int(match[1] or match[2])


def describe_rep_records(
    context: CoachContext, exercises: Sequence[Exercise], period: DateRange | None, reps: int
) -> str:
    """The heaviest set of at least `reps` reps of each of the first `exercises`."""
    when = format_period(period, context.today) if period else "so far"
    lines = [
        f"{exercise.name}: {_format_dated_set(context, exercise, best)}"
        for exercise in exercises[:MAX_LISTED_LIFT_COUNT]
        if (best := find_heaviest_set(context.db, context.user.id, exercise, period, reps))
    ]
    rep_count = f"{format_count(reps, 'rep')} or more"
    if not lines:
        return f"I have no such set of {rep_count} logged {when}."
    return format_bullets(f"Your heaviest for {rep_count} {when}:", lines)


def describe_total(context: CoachContext) -> str:
    """The sum of the heaviest squat, bench press and deadlift."""
    lines, total_kg = [], 0.0
    for exercise in (load_catalogue()[exercise_id] for exercise_id in TOTAL_EXERCISE_IDS):
        heaviest = find_heaviest_set(context.db, context.user.id, exercise)
        if heaviest is None:
            return f"I need a logged {format_name(exercise)} to add up your total."
        lines.append(f"{exercise.name}: {_format_dated_set(context, exercise, heaviest)}")
        total_kg += heaviest.kg
    return format_bullets(f"Your heaviest lifts total {context.format_weight(total_kg)}:", lines)


def _format_dated_set(context: CoachContext, exercise: Exercise, item: DatedSet) -> str:
    day = format_day(item.date, context.today)
    return f"{format_set(context, exercise, item.kg, item.reps)} {day}"
