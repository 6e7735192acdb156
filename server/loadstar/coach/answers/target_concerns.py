"""Answers a user who cannot reach a food target, or wants to change one."""

from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.phases import PHASE_SETUP_LINK, explain_calorie_target
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEAL_PLAN_LINK, SETTINGS_LINK, Reply
from loadstar.coach.wording.nutrition import format_kcal
from loadstar.nutrition.targets.service import get_daily_targets
from loadstar.profiles.models import DietType

APPETITE_PATTERN = r"appetite|(?:barely|hardly|cant) (?:eat|finish)|(?:not|never) hungry|too full"
UNDEREATING_PATTERN = r"only (?:eating|having|manag\w+)|way under|too low|less than my target"
CHANGE_PATTERN = r"(?:change|set|lower|drop|raise|reduce|increase|want (?:fewer|more|less))"
DIFFICULTY_PATTERN = (
    r"too (?:high|much)|how (?:am|can|do) i (?:\w+ to )?(?:eat|hit|get|reach)|struggl\w+|impossible"
    r"|(?:cant|never) (?:hit|get|reach)|why|way too"
)


def answer_target_concern(context: CoachContext, text: str) -> Reply | None:
    """Return None if `text` voices no such concern."""
    has_low_appetite = contains_pattern(text, APPETITE_PATTERN)
    if contains_pattern(text, "protein") and (
        has_low_appetite or contains_pattern(text, f"{CHANGE_PATTERN}|{DIFFICULTY_PATTERN}")
    ):
        advice = (
            load_articles()["low_appetite"].answer if has_low_appetite else _list_foods(context)
        )
        return Reply(f"{_explain_protein(context)}\n\n{advice}", links=(SETTINGS_LINK,))
    if has_low_appetite:
        return Reply(load_articles()["low_appetite"].answer, links=(MEAL_PLAN_LINK,))
    if contains_pattern(text, UNDEREATING_PATTERN):
        kcal = format_kcal(get_daily_targets(context.db, context.profile, context.today).kcal)
        text = (
            f"Your target is {kcal} a day. A low day is fine, but staying well under it costs "
            f"muscle and energy. {load_articles()['low_appetite'].answer}"
        )
        return Reply(text, links=(MEAL_PLAN_LINK,))
    if contains_pattern(text, rf"^(?!why).*\b{CHANGE_PATTERN} (?:my )?(?:calories?|k?cals?)"):
        text = f"{explain_calorie_target(context)} To eat more or less, start or change a phase."
        return Reply(text, links=(PHASE_SETUP_LINK,))
    return None


def _explain_protein(context: CoachContext) -> str:
    protein_g = get_daily_targets(context.db, context.profile, context.today).protein_g
    return (
        f"Your target is {protein_g} g of protein, to build and keep muscle. Getting part of the "
        "way still helps, and you can set a lower one in Settings, under Body and protein."
    )


def _list_foods(context: CoachContext) -> str:
    foods = {
        DietType.VEGAN: "tofu, tempeh, seitan, lentils, beans and pea or soy powder",
        DietType.VEGETARIAN: "Greek yogurt, cottage cheese, eggs, tofu, lentils and beans",
        DietType.PESCATARIAN: "fish, prawns, eggs, Greek yogurt, tofu and lentils",
        DietType.OMNIVORE: "chicken, fish, lean meat, eggs, Greek yogurt and lentils",
    }[context.profile.diet_type]
    return f"The easiest sources are {foods}, allergies allowing. Build each meal around one."
