"""What the phase screens and the coach say about a phase, whatever the persona."""

from loadstar.phases.rules.body_fat import BodyFatBand
from loadstar.phases.rules.direction import Rationale
from loadstar.phases.rules.endings import EndReason
from loadstar.phases.rules.goals import Limit, PhaseGoal
from loadstar.phases.rules.pace import TOLERANCE_PERCENT
from loadstar.phases.rules.strength import StrengthTrend
from loadstar.phases.schemas import PhaseAdvice

GOAL_NOUNS = {
    PhaseGoal.CUT: "cut",
    PhaseGoal.MAINTAIN: "maintenance phase",
    PhaseGoal.BULK: "bulk",
}
LIMIT_TEXTS = {
    Limit.UNDER_18: "Cuts and bulks are for ages 18 and up. Eating enough fuels your training.",
    Limit.LOW_BMI: "Your weight is already low for your height, so a cut isn’t safe.",
    Limit.CALORIE_FLOOR: "A cut would leave you too little to eat each day.",
    Limit.GLP1_MODE: "A bulk isn’t offered in GLP-1 mode, which is about keeping your muscle.",
}
RATIONALE_TEXTS = {
    Rationale.HIGH_BODY_FAT: "A steady cut will make the most difference right now.",
    Rationale.LEAN_AND_STALLING: "You’re lean and your lifts have slowed. More food will help.",
    Rationale.LEAN_AND_NOT_STALLING: "You’re lean, and a bulk can wait until your lifts slow down.",
    Rationale.MODERATE_BODY_FAT: "You’re in a good range to get stronger at the weight you are.",
    Rationale.ALREADY_LOSING: "Your weight is already falling fast, so don’t eat any less.",
    Rationale.DIET_BREAK: "After a long cut, two weeks at maintenance let your body settle.",
}
BAND_TEXTS = {
    BodyFatBand.LEAN: "Your body fat is in the lean range.",
    BodyFatBand.MODERATE: "Your body fat is in the moderate range.",
    BodyFatBand.HIGH: "Your body fat is in the higher range.",
}
STRENGTH_TEXTS = {
    StrengthTrend.RISING: "Your main lifts are still going up.",
    StrengthTrend.STALLING: "Your main lifts have levelled off.",
    StrengthTrend.FALLING: "Your main lifts have dipped lately.",
    StrengthTrend.UNKNOWN: "There isn’t enough recent lifting to show a trend.",
}
EMPHASIS_TEXTS = {
    PhaseGoal.CUT: "To keep your muscle, your sets stay just as hard. You do up to two fewer a "
    "session, to recover on less food.",
    PhaseGoal.MAINTAIN: "You train on your usual plan.",
    PhaseGoal.BULK: "Up to two more sets a session go to your least-trained muscles. Rests get "
    "a little shorter where time is tight.",
}
END_RULE_TEXTS = {
    PhaseGoal.CUT: "After 12 weeks, or sooner if you’re behind pace two weeks running while your "
    "lifts are falling.",
    PhaseGoal.MAINTAIN: "Whenever you like. Maintenance has no time limit.",
    PhaseGoal.BULK: "When you gain at twice the target for three weeks running.",
}
NEXT_STEP_TEXTS = {
    PhaseGoal.CUT: "At least two weeks at maintenance, then a fresh recommendation.",
    PhaseGoal.MAINTAIN: "A cut or a bulk, when you want your weight to move.",
    PhaseGoal.BULK: "Maintenance, to settle at your new weight, then a cut if you want one.",
}
MORE_FOOD_ADVICE = PhaseAdvice(
    title="Try to eat a little more",
    text="You’ve lost more than 1% a week for two weeks, which can cost muscle. Add some food, "
    "protein first, and have a word with your prescriber.",
    should_end=False,
)
ILLNESS_FOOD_ADVICE = PhaseAdvice(
    title=MORE_FOOD_ADVICE.title,
    text="Illness may explain some of it, but losing more than 1% a week for two weeks can cost "
    "muscle. Add some food as you recover, protein first, and have a word with your prescriber.",
    should_end=False,
)
FAST_WEEK_ADVICE = PhaseAdvice(
    title="Faster than planned",
    text="GLP-1 mode aims for at most 1% a week, to keep your muscle. Try to reach your calorie "
    "and protein targets this week.",
    should_end=False,
)
_GLP1_REVIEW_ADVICE = PhaseAdvice(
    title="Time to review your food targets",
    text="You’ve had these food targets for 12 weeks. Review them now, and consider a spell at "
    "maintenance.",
    should_end=True,
)
_END_CAUSES = {
    EndReason.TWELVE_WEEKS: "You’ve been cutting for 12 weeks, which is long enough in one go.",
    EndReason.BEHIND_AND_WEAKER: "You’ve been behind pace for two weeks and your lifts are down, "
    "so your body could use a break.",
    EndReason.GAINING_TOO_FAST: "You’ve gained at twice the target for three weeks, and more of "
    "that will be fat than muscle.",
    **{EndReason(limit): text for limit, text in LIMIT_TEXTS.items()},
}


def describe_cause(cause: Rationale | Limit) -> str:
    return LIMIT_TEXTS[cause] if isinstance(cause, Limit) else RATIONALE_TEXTS[cause]


def write_end_advice(goal: PhaseGoal, reason: EndReason, *, is_glp1_mode: bool) -> PhaseAdvice:
    if is_glp1_mode and reason == EndReason.TWELVE_WEEKS:
        return _GLP1_REVIEW_ADVICE
    return PhaseAdvice(
        title=f"Time to end this {GOAL_NOUNS[goal]}",
        text=f"{_END_CAUSES[reason]} Maintenance comes next.",
        should_end=True,
    )


def describe_weight_trend(rate_percent: float | None) -> str:
    if rate_percent is None:
        return "Your weigh-ins don’t show a clear trend yet."
    if abs(rate_percent) <= TOLERANCE_PERCENT:
        return "Your weight is holding steady."
    direction = "up" if rate_percent > 0 else "down"
    return f"Your weight is {direction} {abs(rate_percent):.1f}% on the week before."
