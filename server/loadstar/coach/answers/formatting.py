"""Formats sets and periods for an answer."""

import calendar
import datetime as dt
import itertools
from collections.abc import Iterable

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_count, format_date, format_day
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.dates import get_week_start
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.history import PerformedSet
from loadstar.training.engine.plan import PlannedExercise, SetKind
from loadstar.training.engine.units import format_estimated_weight

_RELATIVE_WEEKS = {-7: "last week", 0: "this week", 7: "next week"}


def format_set(context: CoachContext, exercise: Exercise, kg: float, reps: int) -> str:
    """For example "100 kg × 5", "12 reps" or, for a hold whose `reps` are seconds, "45 s"."""
    return _format_reps_at_weight(context, exercise, kg, [reps])


def format_sets(context: CoachContext, exercise: Exercise, sets: Iterable[PerformedSet]) -> str:
    """For example "100 kg × 5, 5, 4 and 90 kg × 8"."""
    return format_list(
        _format_reps_at_weight(context, exercise, kg, [item.reps for item in group])
        for kg, group in itertools.groupby(sets, key=lambda item: item.kg)
    )


def format_prescription(context: CoachContext, exercise: Exercise, planned: PlannedExercise) -> str:
    """For example "3 × 5 at 100 kg"."""
    sets = [item for item in planned.sets if item.kind == SetKind.WORKING]
    last_set = sets[-1]
    if exercise.load_type == LoadType.HOLD:
        return f"{len(sets)} × {last_set.target_duration_seconds} s"
    scheme = f"{len(sets)} × {last_set.target_reps}"
    if not last_set.target_kg:
        return scheme
    weight = context.format_weight(last_set.target_kg)
    if exercise.load_type == LoadType.ASSISTED:
        return f"{scheme} with {weight} of assistance"
    return f"{scheme} at {weight}"


def format_estimate(context: CoachContext, kg: float) -> str:
    return format_estimated_weight(kg, context.profile.weight_unit)


def format_short_date(date: dt.date) -> str:
    return f"{date:%a} {date.day} {date:%b}"


def format_period(period: DateRange, today: dt.date) -> str:
    """An adverbial such as "yesterday", "last week", "in November" or "since Monday 4 January"."""
    start, end = period.start_date, period.end_date
    if start == end:
        return format_day(start, today)
    week_name = _RELATIVE_WEEKS.get((get_week_start(start) - get_week_start(today)).days)
    is_to_week_end = end == today or end.weekday() == calendar.SUNDAY
    is_whole_week = start in (today, get_week_start(start)) and is_to_week_end
    if week_name and is_whole_week and get_week_start(start) == get_week_start(end):
        return week_name
    if start.day == 1 and end == start.replace(day=calendar.monthrange(start.year, start.month)[1]):
        is_within_year = abs((today - start).days) < 330
        return f"in {start:%B}" if is_within_year else f"in {start:%B %Y}"
    if end == today:
        return f"since {format_date(start, today)}"
    return f"from {format_date(start, today)} to {format_date(end, today)}"


def format_bullets(heading: str, lines: Iterable[str]) -> str:
    return "\n".join([heading, *(f"• {line}" for line in lines)])


def _format_load(context: CoachContext, exercise: Exercise, kg: float) -> str:
    weight = context.format_weight(kg)
    return f"{weight} each" if exercise.implement_count > 1 else weight


def _format_reps_at_weight(
    context: CoachContext, exercise: Exercise, kg: float, rep_counts: list[int]
) -> str:
    reps = ", ".join(map(str, rep_counts))
    if exercise.load_type == LoadType.HOLD:
        return f"{reps} s"
    if kg and exercise.load_type != LoadType.ASSISTED:
        return f"{_format_load(context, exercise, kg)} × {reps}"
    text = format_count(rep_counts[0], "rep") if len(rep_counts) == 1 else f"{reps} reps"
    return f"{text} with {context.format_weight(kg)} of assistance" if kg else text
