"""Describes the working sets logged per muscle."""

from collections.abc import Sequence

from loadstar.coach.answers.formatting import format_bullets, format_period
from loadstar.coach.answers.queries import count_sets_by_exercise
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_count
from loadstar.exercises.types import Muscle
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.volume import count_sets_by_muscle

COUNTING_NOTE = "A set counts as half for a muscle that only helps."


def describe_volume(
    context: CoachContext, muscles: Sequence[Muscle], period: DateRange | None
) -> str:
    """Without `period`, covers this week and last week. Without `muscles`, covers all."""
    week_start = get_week_start(context.today)
    this_week = DateRange(week_start, week_start + 6 * ONE_DAY)
    last_week = DateRange(week_start - 7 * ONE_DAY, week_start - ONE_DAY)
    totals_by_period = {
        format_period(item, context.today): count_sets_by_muscle(
            count_sets_by_exercise(context.db, context.user.id, item)
        )
        for item in ([period] if period else [this_week, last_week])
    }
    trained_muscles = [
        muscle
        for muscle in muscles or Muscle
        if any(totals[muscle] for totals in totals_by_period.values())
    ]
    if not trained_muscles:
        subject = f"sets for {format_list(muscles, 'or')}" if muscles else "sets"
        return f"I have no {subject} logged {format_list(totals_by_period, 'or')}."

    lines = [
        f"{muscle.capitalize()}: "
        + ", ".join(
            f"{format_count(totals[muscle], 'set')} {when}"
            for when, totals in totals_by_period.items()
        )
        for muscle in muscles or trained_muscles
    ]
    return f"{format_bullets(context.render('answers.volume'), lines)}\n{COUNTING_NOTE}"
