"""Answers a user who cannot reach a food target, or wants to change one."""

import re

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.phases import PHASE_SETUP_LINK, explain_calorie_target
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEAL_PLAN_LINK, SETTINGS_LINK, QuickReply, Reply, create_request
from loadstar.coach.wording.nutrition import format_kcal
from loadstar.nutrition.targets.service import get_daily_targets
from loadstar.profiles.models import DietType

APPETITE_PATTERN = (
    r"appetite|(?:barely|hardly) eat|cant (?:finish|eat (?:much|anything|enough|that|it))"
    r"|(?:not|never) (?:very |that |really )?hungry|too full"
)
UNDEREATING_PATTERN = (
    r"only (?:eating|having|manag\w+|(?:ate|had) .*(?:yesterday|all day))|way under|too low"
    r"|less than my target"
)
CHANGE_PATTERN = r"(?:change|set|lower|drop|raise|reduce|increase|want (?:fewer|more|less))"
DIFFICULTY_PATTERN = (
    r"too (?:high|much)|how (?:am|can|do) i (?:\w+ to )?(?:eat|hit|get|reach)|struggl\w+|impossible"
    r"|(?:cant|never) (?:hit|get|reach)|why|way too"
)
FOOD_REQUEST_PATTERN = r"what (?:can|should|could) i (?:eat|have)|ideas?"
APPROVAL_PATTERN = r"is (?:\w+ ){1,5}(?:ok|okay|alright|safe|enough|fine|too little)"
MIN_CLOSE_FRACTION = 0.9
SNACK_REPLY = QuickReply("Snack ideas", create_request(Intent.ASK_NUTRITION, text="Snack ideas"))
_DAILY_KCAL_PATTERN = re.compile(r"\b([89]\d\d|\d{4}) ?(?:calories|k?cals?|a day|per day)")


def answer_target_concern(context: CoachContext, text: str) -> Reply | None:
    """Return None if `text` voices no such concern."""
    has_low_appetite = contains_pattern(text, APPETITE_PATTERN)
    if contains_pattern(text, "protein") and (
        reply := _answer_protein_concern(context, text, has_low_appetite=has_low_appetite)
    ):
        return reply
    if has_low_appetite:
        return Reply(load_articles()["low_appetite"].answer, (SNACK_REPLY,), (MEAL_PLAN_LINK,))
    if verdict := _judge_intake(context, text):
        return Reply(verdict, links=(MEAL_PLAN_LINK,), assessment=verdict)
    if contains_pattern(text, rf"^(?!why).*\b{CHANGE_PATTERN} (?:my )?(?:calories?|k?cals?)"):
        text = f"{explain_calorie_target(context)} To eat more or less, start or change a phase."
        return Reply(text, links=(PHASE_SETUP_LINK,))
    return None


def _answer_protein_concern(
    context: CoachContext, text: str, *, has_low_appetite: bool
) -> Reply | None:
    if has_low_appetite:
        advice = load_articles()["low_appetite"].answer
        if contains_pattern(text, FOOD_REQUEST_PATTERN):
            return Reply(f"{_list_foods(context)}\n\n{advice}", (SNACK_REPLY,), (MEAL_PLAN_LINK,))
    elif contains_pattern(text, DIFFICULTY_PATTERN):
        advice = _list_foods(context)
    elif contains_pattern(text, CHANGE_PATTERN):
        return Reply(_explain_protein(context), links=(SETTINGS_LINK,))
    else:
        return None
    return Reply(f"{_explain_protein(context)}\n\n{advice}", (SNACK_REPLY,), (SETTINGS_LINK,))


def _judge_intake(context: CoachContext, text: str) -> str | None:
    """Compares a daily intake that `text` states, or calls low, with the target."""
    text = text.lower().replace(",", "")
    match = _DAILY_KCAL_PATTERN.search(text)
    is_undereating = contains_pattern(text, UNDEREATING_PATTERN)
    if not is_undereating and not (match and contains_pattern(text, APPROVAL_PATTERN)):
        return None
    target_kcal = get_daily_targets(context.db, context.profile, context.today).kcal
    opening = f"Your target is {format_kcal(target_kcal)} a day."
    if match and int(match[1]) >= MIN_CLOSE_FRACTION * target_kcal:
        return f"{opening} Within about 10% of it on most days is close enough."
    advice = load_articles()["low_appetite"].answer if context.profile.is_glp1_mode else ""
    return (
        f"{opening} A low day is fine, but staying well under it costs muscle and energy, so work "
        f"up towards it. {advice}"
    ).strip()


def _explain_protein(context: CoachContext) -> str:
    profile = context.profile
    protein_g = get_daily_targets(context.db, profile, context.today).protein_g
    purpose = (
        "GLP-1 mode sets it high, because fast weight loss can take muscle with it"
        if profile.is_glp1_mode
        else "It’s worked out from your bodyweight, to build and keep muscle"
    )
    return (
        f"Your target is {protein_g} g of protein. {purpose}. Getting part of the way still helps, "
        "and you can set a lower one in Settings, under Body and protein."
    )


def _list_foods(context: CoachContext) -> str:
    foods = {
        DietType.VEGAN: "tofu, tempeh, seitan, lentils, beans and pea or soy powder",
        DietType.VEGETARIAN: "Greek yogurt, cottage cheese, eggs, tofu, lentils and beans",
        DietType.PESCATARIAN: "fish, prawns, eggs, Greek yogurt, tofu and lentils",
        DietType.OMNIVORE: "chicken, fish, lean meat, eggs, Greek yogurt and lentils",
    }[context.profile.diet_type]
    return f"The easiest sources are {foods}, allergies allowing. Build each meal around one."
