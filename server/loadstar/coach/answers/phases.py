"""Describes the bodyweight trend and the running phase."""

from loadstar.coach.answers.formatting import format_estimate
from loadstar.coach.context import CoachContext
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.wording.formatting import format_date
from loadstar.nutrition.targets.service import get_calorie_target, get_daily_targets
from loadstar.nutrition.targets.tdee import MAX_WEEKLY_STEP_KCAL
from loadstar.phases import texts
from loadstar.phases.measurements import load_average_kg, load_weights
from loadstar.phases.models import Phase
from loadstar.phases.queries import get_active_phase
from loadstar.phases.rules.pace import calculate_rate, calculate_week_average
from loadstar.phases.schemas import PhaseAdvice, PhaseSummary
from loadstar.phases.summaries import summarize_phase

PHASE_LINK = Link(LinkKind.PHASE, "See your phase")
PHASE_SETUP_LINK = Link(LinkKind.PHASE_SETUP, "Set up a phase")


def answer_weight_progress(context: CoachContext) -> Reply:
    phase = get_active_phase(context.db, context.user.id)
    if phase is None:
        return Reply(_describe_weight_trend(context), links=(PHASE_SETUP_LINK,))
    summary = summarize_phase(context.db, context.profile, phase, context.today)
    sentences = [describe_pace(context, summary), _describe_total_change(context, phase)]
    if summary.advice:
        sentences.append(describe_advice(summary.advice))
    return Reply(" ".join(sentences), links=(PHASE_LINK,))


def describe_pace(context: CoachContext, summary: PhaseSummary) -> str:
    text = context.render(f"phases.{summary.pace}", phase=texts.GOAL_NOUNS[summary.goal])
    if summary.rate_percent is None:
        return text
    text += (
        f" Your weekly average moved {_format_rate(summary.rate_percent)}, against a target of"
        f" {_format_rate(summary.target_rate_percent)}."
    )
    if summary.is_early_estimate:
        text += " That’s an early estimate, from only a few weigh-ins."
    return text


def describe_advice(advice: PhaseAdvice) -> str:
    return f"{advice.title}. {advice.text}"


def describe_end(context: CoachContext, phase: Phase) -> str:
    kcal = get_daily_targets(context.db, context.profile, context.today).kcal
    return context.render("phases.ended", phase=texts.GOAL_NOUNS[phase.goal], kcal=f"{kcal:,}")


def explain_calorie_target(context: CoachContext) -> str:
    target = get_calorie_target(context.db, context.user.id, context.today)
    if target is None:
        kcal = get_daily_targets(context.db, context.profile, context.today).kcal
        return (
            f"Your {kcal:,} kcal is an estimate of what holds your weight steady, from your size, "
            "age, sex and training days."
        )
    offset_kcal = target.kcal - target.tdee_kcal
    relation = (
        f"{abs(offset_kcal)} {'over' if offset_kcal > 0 else 'under'} " if offset_kcal else ""
    )
    return (
        f"Your target has been {target.kcal:,} kcal since "
        f"{format_date(target.start_date, context.today)}. That’s {relation}the "
        f"{target.tdee_kcal:,} I reckon you burn. Each Sunday I check that against your fully "
        f"logged days and your weight trend, and move it by {MAX_WEEKLY_STEP_KCAL} kcal at most."
    )


def _describe_total_change(context: CoachContext, phase: Phase) -> str:
    start = format_estimate(context, phase.start_kg)
    current = format_estimate(context, load_average_kg(context.db, context.profile, context.today))
    start_day = format_date(phase.start_date, context.today)
    return f"You started at {start} on {start_day}, and you’re at {current} now."


def _describe_weight_trend(context: CoachContext) -> str:
    weights = load_weights(context.db, context.user.id, context.today)
    average_kg = calculate_week_average(weights, context.today)
    if average_kg is None:
        return "I have no weigh-in from the last seven days. Tell me your weight to start a trend."
    rate = calculate_rate(weights, context.today)
    trend = texts.describe_weight_trend(rate.percent if rate else None)
    return f"Your seven-day average is {format_estimate(context, average_kg)}. {trend}"


def _format_rate(percent: float) -> str:
    return f"{percent:+g}%".replace("-", "−") if percent else "0%"
