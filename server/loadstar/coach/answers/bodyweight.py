"""Describes the user's weigh-ins."""

import statistics

from loadstar.coach.answers.formatting import format_estimate, format_period
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_day
from loadstar.phases import texts
from loadstar.phases.measurements import load_weights
from loadstar.phases.rules.pace import calculate_rate, calculate_week_average
from loadstar.weigh_ins.queries import list_daily_weights


def describe_bodyweight(context: CoachContext, period: DateRange | None) -> str:
    """Without a `period`, describes the last seven days."""
    return _describe_period(context, period) if period else _describe_trend(context)


def format_weight_change(context: CoachContext, change_kg: float) -> str:
    """For example "down 1.6 kg" or "no change"."""
    amount = format_estimate(context, abs(change_kg))
    if amount == format_estimate(context, 0):
        return "no change"
    return f"{'up' if change_kg > 0 else 'down'} {amount}"


def _describe_period(context: CoachContext, period: DateRange) -> str:
    weights = list_daily_weights(context.db, context.user.id, period.start_date, period.end_date)
    period_text = format_period(period, context.today)
    if not weights:
        return f"I have no weigh-in {period_text}."
    first, last = (
        f"{context.format_weight(item.kg)} {format_day(item.date, context.today)}"
        for item in (weights[0], weights[-1])
    )
    if len(weights) == 1:
        return f"You weighed {first}."
    average = format_estimate(context, statistics.fmean(item.kg for item in weights))
    change = format_weight_change(context, weights[-1].kg - weights[0].kg)
    return (
        f"Your weigh-ins {period_text} averaged {average}. They went from {first} to {last}: "
        f"{change}."
    )


def _describe_trend(context: CoachContext) -> str:
    weights = load_weights(context.db, context.user.id, context.today)
    average_kg = calculate_week_average(weights, context.today)
    if average_kg is None:
        return "I have no weigh-in from the last seven days. Tell me your weight to start a trend."
    rate = calculate_rate(weights, context.today)
    trend = texts.describe_weight_trend(rate.percent if rate else None)
    date = max(weights)
    return (
        f"You weighed {context.format_weight(weights[date])} {format_day(date, context.today)}, "
        f"and your seven-day average is {format_estimate(context, average_kg)}. {trend}"
    )
