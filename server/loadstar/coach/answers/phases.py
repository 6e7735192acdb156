"""Describes the running phase and its targets."""

from loadstar.coach.answers.bodyweight import describe_bodyweight, format_weight_change
from loadstar.coach.answers.formatting import format_bullets, format_estimate
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.wording.formatting import format_date
from loadstar.nutrition.targets.service import get_calorie_target, get_daily_targets
from loadstar.nutrition.targets.tdee import MAX_WEEKLY_STEP_KCAL
from loadstar.phases import texts
from loadstar.phases.measurements import load_average_kg
from loadstar.phases.models import Phase
from loadstar.phases.queries import get_active_phase
from loadstar.phases.schemas import PhaseAdvice, PhaseSummary
from loadstar.phases.summaries import summarize_phase
from loadstar.training.engine.dates import ONE_WEEK

PHASE_LINK = Link(LinkKind.PHASE, "See your phase")
PHASE_SETUP_LINK = Link(LinkKind.PHASE_SETUP, "Set up a phase")
TIMELINE_PATTERN = (
    r"when (?:does|do|will|should|is|can)|how (?:long|much longer|far)|comes? (?:after|next)"
    r"|(?:wh\w+|many(?: more)?) weeks?|weeks left|end date"
)


def answer_weight_progress(context: CoachContext, period: DateRange | None = None) -> Reply:
    phase = get_active_phase(context.db, context.user.id)
    if phase is None:
        return Reply(describe_bodyweight(context, period), links=(PHASE_SETUP_LINK,))
    summary = summarize_phase(context.db, context.profile, phase, context.today)
    change = describe_bodyweight(context, period) if period else _describe_change(context, phase)
    assessment = describe_pace(context, summary)
    if summary.advice:
        assessment += f" {describe_advice(summary.advice)}"
    return Reply(f"{change} {assessment}", links=(PHASE_LINK,), assessment=assessment)


def answer_timeline(context: CoachContext, phase: Phase) -> Reply:
    week_number = (context.today - phase.start_date) // ONE_WEEK + 1
    heading = f"You’re in week {week_number} of your {texts.GOAL_NOUNS[phase.goal]}."
    lines = (
        f"When to end: {texts.END_RULE_TEXTS[phase.goal]}",
        f"What comes next: {texts.NEXT_STEP_TEXTS[phase.goal]}",
    )
    text = format_bullets(heading, lines)
    if advice := summarize_phase(context.db, context.profile, phase, context.today).advice:
        text += f"\n\n{describe_advice(advice)}"
    return Reply(text, links=(PHASE_LINK,))


def describe_pace(context: CoachContext, summary: PhaseSummary) -> str:
    if summary.advice == texts.ILLNESS_FOOD_ADVICE:
        # The text for a paused pace withholds a verdict, which this advice would contradict.
        return "Your weight has been falling fast."
    text = context.render(f"phases.{summary.pace}", phase=texts.GOAL_NOUNS[summary.goal])
    if summary.rate_percent is None:
        return text
    text += (
        f" Your weekly average moved {_format_rate(summary.rate_percent)}, against a target of"
        f" {_format_rate(summary.target_rate_percent)}."
    )
    if summary.rate_percent:
        change_kg = context.profile.bodyweight_kg * summary.rate_percent / 100
        text += f" That’s {format_weight_change(context, change_kg)} in a week."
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


def _describe_change(context: CoachContext, phase: Phase) -> str:
    current_kg = load_average_kg(context.db, context.profile, context.today)
    start, current = (format_estimate(context, kg) for kg in (phase.start_kg, current_kg))
    start_day = format_date(phase.start_date, context.today)
    change = format_weight_change(context, current_kg - phase.start_kg)
    return f"You started at {start} on {start_day}, and you’re at {current} now: {change}."


def _format_rate(percent: float) -> str:
    return f"{percent:+g}%".replace("-", "−") if percent else "0%"
