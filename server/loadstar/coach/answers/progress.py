"""Answers `ask_progress` with the strength trend, the bodyweight trend or the recovery score."""

import itertools
from dataclasses import dataclass, replace

from loadstar.coach.answers.exercises import list_main_lifts, resolve_performed_exercise
from loadstar.coach.answers.formatting import (
    format_bullets,
    format_estimate,
    format_period,
    format_set,
    format_short_date,
)
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.own_exercises import answer_own_exercise
from loadstar.coach.answers.phases import TIMELINE_PATTERN, answer_timeline, answer_weight_progress
from loadstar.coach.answers.queries import DatedSet, list_daily_top_sets
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange, Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_date, format_day
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise, LoadType
from loadstar.phases.queries import get_active_phase
from loadstar.progress.recovery import RecoveryLevel
from loadstar.progress.service import get_progress
from loadstar.training.engine.dates import ONE_DAY

DEFAULT_PERIOD_DAYS = 84
MIN_SESSION_COUNT = 2
MAX_LISTED_LIFT_COUNT = 5
MAX_SCANNED_LIFT_COUNT = 10
# A smaller change is within day-to-day variation.
MIN_CHANGE_FRACTION = 0.02
BODYWEIGHT_PATTERN = (
    r"cut|cutting|bulk|bulking|shred|diet|fat|scales?|pace|weigh|weight|bodyweight|leaner|loss"
    r"|lose|lost|losing|dropped|gaining|phase|maintenance|maintaining|dieting|put on|gained|heavier"
)
WEIGHT_GAIN_PATTERN = r"put on|gained|(?:gone|went|im) up|heavier|period|due on"
PHASE_PATTERN = r"(?:this|the|my) (?:cut|bulk|diet|phase)"
WATER_NOTE = (
    "A quick rise is mostly water, from new training, salt or the days around a period, so I go by "
    "weekly averages."
)
WEIGHT_PLATEAU_PATTERN = (
    r"(?:not|isnt|arent|hasnt|havent|wont) (?:\w+ )?(?:mov|budg|chang|shift|drop|los)\w+|stuck"
    r"|stall\w*|plateau\w*"
)
PLATEAU_NOTE = "Water can hide real progress for days, so I go by weekly averages."
MUSCLE_LOSS_PATTERN = r"(?:los\w+|keep\w*) (?:\w+ )?muscle"
MUSCLE_LOSS_NOTE = "I can’t measure muscle, but if your lifts hold, you’re very likely keeping it."
SCALE_PATTERN = r"scales?|weigh|bodyweight|leaner|fat|(?:my|losing|lost|gaining) weight"
STRENGTH_PATTERN = r"strong\w*|strength|lift\w*|weak\w*|muscle"
FORECAST_PATTERN = r"how long (?:till?|until|before)|when will i"
FORECAST_NOTE = "I can’t promise a date, because progress slows as you get stronger."
RESULTS_PATTERN = rf"(?:{FORECAST_PATTERN}) .*(?:results|difference|gains)"
RECOVERY_PATTERN = r"recover\w*"
RECOVERY_TEXTS = {
    RecoveryLevel.RECOVERED: "you’re fresh",
    RecoveryLevel.RECOVERING: "you’re still recovering",
    RecoveryLevel.FATIGUED: "you’re likely to feel tired",
}


@dataclass(frozen=True)
class _Trend:
    exercise: Exercise
    first: DatedSet
    last: DatedSet
    # The earliest set with the highest e1RM.
    best: DatedSet

    @property
    def change_fraction(self) -> float:
        """Of the e1RM, else of the assistance, else of the reps. Positive means stronger."""
        first, last = self.first, self.last
        if self.exercise.has_external_load and first.kg:
            return last.e1rm_kg / first.e1rm_kg - 1
        if self.exercise.load_type == LoadType.ASSISTED and first.kg != last.kg:
            return (first.kg - last.kg) / max(first.kg, last.kg)
        return last.reps / first.reps - 1


def answer_progress(context: CoachContext, request: Request) -> Reply:
    if reply := answer_own_exercise(context, request):
        return reply
    if request.slots.exercise:
        exercise = resolve_performed_exercise(
            context, request.slots.exercise, request.slots.date_range
        )
        reply = _describe_exercise(context, exercise, request.slots.date_range)
        is_forecast = contains_pattern(request.text, FORECAST_PATTERN)
        return replace(reply, text=f"{FORECAST_NOTE} {reply.text}") if is_forecast else reply
    if contains_pattern(request.text, RESULTS_PATTERN):
        return Reply(load_articles()["results_timeline"].answer)
    if contains_pattern(request.text, RECOVERY_PATTERN):
        return Reply(_describe_recovery(context))
    phase = get_active_phase(context.db, context.user.id)
    is_about_weight = contains_pattern(request.text, BODYWEIGHT_PATTERN)
    is_about_strength = request.slots.muscles or contains_pattern(request.text, STRENGTH_PATTERN)
    if is_about_weight and not is_about_strength:
        if phase and contains_pattern(request.text, TIMELINE_PATTERN):
            return answer_timeline(context, phase)
        return _describe_weight(context, request)
    if phase and request.slots.date_range is None and contains_pattern(request.text, PHASE_PATTERN):
        request = update_slots(request, date_range=DateRange(phase.start_date, context.today))
    lifts_text = _describe_main_lifts(context, request)
    if contains_pattern(request.text, MUSCLE_LOSS_PATTERN):
        return Reply(f"{MUSCLE_LOSS_NOTE} {lifts_text}")
    if contains_pattern(request.text, SCALE_PATTERN) or (phase and not is_about_strength):
        reply = answer_weight_progress(context, request.slots.date_range)
        return replace(reply, text=f"{reply.text}\n\n{lifts_text}")
    return Reply(lifts_text)


def describe_best_gain(context: CoachContext, period: DateRange) -> str:
    """The main lift that rose the most in `period`. Empty if none rose."""
    trends = _list_trends(context, list_main_lifts(context), period)
    best = max(trends, key=lambda trend: trend.change_fraction, default=None)
    if best is None or _get_direction(best.change_fraction) != "up":
        return ""
    first, last = (
        format_set(context, best.exercise, item.kg, item.reps) for item in (best.first, best.last)
    )
    return f"Your {format_name(best.exercise)} went from {first} to {last}."


def _describe_weight(context: CoachContext, request: Request) -> Reply:
    if contains_pattern(request.text, WEIGHT_PLATEAU_PATTERN):
        reply = answer_weight_progress(context)
        return replace(reply, text=f"{PLATEAU_NOTE} {reply.text}")
    reply = answer_weight_progress(context, request.slots.date_range)
    is_worried = contains_pattern(request.text, WEIGHT_GAIN_PATTERN)
    return replace(reply, text=f"{reply.text} {WATER_NOTE}") if is_worried else reply


def _describe_recovery(context: CoachContext) -> str:
    recovery = get_progress(context.db, context.user.id, context.today).recovery
    if recovery is None:
        return "I need a recent session to estimate your recovery."
    level = RECOVERY_TEXTS[recovery.level]
    return f"Your recovery score today is {recovery.score} out of 100, so {level}."


def _describe_exercise(
    context: CoachContext, exercise: Exercise, period: DateRange | None
) -> Reply:
    name = format_name(exercise)
    trend = _load_trend(context, exercise, period)
    if trend is None:
        text = f"I need two {name} sessions {_format_window(context, period)} to show a trend."
        return Reply(f"{text} I don’t have them yet.", exercise_id=exercise.id)

    first, last = (
        f"{format_set(context, exercise, item.kg, item.reps)} "
        + format_day(item.date, context.today)
        for item in (trend.first, trend.last)
    )
    direction = _get_direction(trend.change_fraction)
    text = context.render(f"answers.exercise_trend_{direction}", exercise=name)
    text += f" Your top set went from {first} to {last}."
    if exercise.has_external_load and direction != "level":
        text += (
            f" That takes your estimated max from {format_estimate(context, trend.first.e1rm_kg)}"
            f" to {format_estimate(context, trend.last.e1rm_kg)}."
        )
    if exercise.has_external_load and trend.best not in (trend.first, trend.last):
        best_set = format_set(context, exercise, trend.best.kg, trend.best.reps)
        text += f" It hasn’t passed {best_set} since {format_date(trend.best.date, context.today)}."
    reason_request = create_request(Intent.ASK_REASON, Slots(exercise=create_mention(exercise)))
    return Reply(text, (QuickReply("Why this target?", reason_request),), exercise_id=exercise.id)


def _describe_main_lifts(context: CoachContext, request: Request) -> str:
    period = request.slots.date_range
    trends = _list_trends(context, list_main_lifts(context, request.slots.muscles), period)
    if not trends:
        return context.render("answers.no_trend", period=_format_window(context, period))

    rising_count = sum(_get_direction(trend.change_fraction) == "up" for trend in trends)
    key = "answers.trend_up" if rising_count * 2 > len(trends) else "answers.trend_mixed"
    return format_bullets(context.render(key), (_format_trend(context, item) for item in trends))


def _list_trends(
    context: CoachContext, exercises: list[Exercise], period: DateRange | None
) -> list[_Trend]:
    trends = (_load_trend(context, item, period) for item in exercises[:MAX_SCANNED_LIFT_COUNT])
    return list(itertools.islice(filter(None, trends), MAX_LISTED_LIFT_COUNT))


def _format_trend(context: CoachContext, trend: _Trend) -> str:
    first, last = (
        f"{format_set(context, trend.exercise, item.kg, item.reps)} "
        f"({format_short_date(item.date)})"
        for item in (trend.first, trend.last)
    )
    text = f"{trend.exercise.name}: {first} to {last}"
    if not trend.exercise.has_external_load or trend.first.reps == trend.last.reps:
        return text
    before, after = (format_estimate(context, item.e1rm_kg) for item in (trend.first, trend.last))
    return f"{text}, estimated max {before} to {after}"


def _load_trend(
    context: CoachContext, exercise: Exercise, period: DateRange | None
) -> _Trend | None:
    period = period or DateRange(context.today - DEFAULT_PERIOD_DAYS * ONE_DAY, context.today)
    top_sets = list_daily_top_sets(context.db, context.user.id, exercise, period)
    if len(top_sets) < MIN_SESSION_COUNT:
        return None
    return _Trend(exercise, top_sets[0], top_sets[-1], max(top_sets, key=lambda item: item.e1rm_kg))


def _format_window(context: CoachContext, period: DateRange | None) -> str:
    if period:
        return format_period(period, context.today)
    return f"in the last {DEFAULT_PERIOD_DAYS // 7} weeks"


def _get_direction(change_fraction: float) -> str:
    if abs(change_fraction) < MIN_CHANGE_FRACTION:
        return "level"
    return "up" if change_fraction > 0 else "down"
