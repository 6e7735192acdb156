"""Describes a user's best sets."""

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
from loadstar.coach.wording.formatting import format_day
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise

MAX_LISTED_LIFT_COUNT = 5
TOTAL_EXERCISE_IDS = ("back_squat", "bench_press", "deadlift")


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
        if best := best or find_heaviest_set(db, user_id, exercise, period):
            lines.append(f"{exercise.name}: {_format_dated_set(context, exercise, best)}")
    if lines:
        return format_bullets(context.render("answers.records", period=when), lines)
    if period:
        return f"I have no sets of your main lifts logged {when}."
    return context.render("answers.empty_log")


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
