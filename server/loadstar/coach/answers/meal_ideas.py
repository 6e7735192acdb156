"""Suggests meals that fit what remains of the day's targets."""

import re
from dataclasses import replace

from loadstar.coach.answers.daily_intake import (
    REMAINING_REPLY,
    get_eaten,
    get_targets,
)
from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEAL_PLAN_LINK, Reply
from loadstar.coach.wording.nutrition import format_kcal, format_kcal_and_protein
from loadstar.nutrition.meals.entries import sum_entry_nutrients
from loadstar.nutrition.plans.ideas import suggest_meals
from loadstar.nutrition.plans.ingredients import Ingredient
from loadstar.nutrition.plans.preferences import find_ingredients
from loadstar.nutrition.plans.recipes import Course
from loadstar.nutrition.plans.service import list_remaining_slots, load_preferences

MEAL_PLAN_PATTERN = r"meal ?plans?|plan (?:\w+ ){0,3}(?:meals|food)"
IDEA_PATTERN = (
    r"ideas?|suggest\w*|recommend\w*|inspire|hungry|starving|peckish|cook|snack"
    rf"|{MEAL_PLAN_PATTERN}|what(?:s| is) for (?:breakfast|lunch|dinner|tea)"
    r"|what(?:ll| should| can| could| do| to| i should)(?: i)? (?:eat|have|order)(?! left)"
    r"|(?:what|that) fits|(?:breakfast|lunch|dinner) be|give me a meal|good (?:\w+ ){0,3}to eat"
    r"|what(?:s| is) a good (?:\w+ ){0,2}(?:breakfast|lunch|dinner)"
)
COURSE_PATTERNS = {
    Course.BREAKFAST: r"breakfast|brekkie|morning",
    Course.SNACK: r"snack\w*|small|peckish|dessert|before|pre",
    Course.LUNCH: r"lunch",
    Course.DINNER: r"dinner|tea|supper|tonight",
}
# The group is the food, in "a snack without dairy".
_REFUSED_FOOD_PATTERN = re.compile(
    r"\b(?:without|nothing with|no(?! idea| clue)) ([^,.?!]+)", re.IGNORECASE
)


def is_idea_request(text: str) -> bool:
    return contains_pattern(text, IDEA_PATTERN)


def list_refused_foods(text: str) -> list[str]:
    return _REFUSED_FOOD_PATTERN.findall(text)


def find_refused_ingredients(text: str) -> frozenset[Ingredient]:
    return find_ingredients(list_refused_foods(text))


def answer_meal_ideas(context: CoachContext, text: str) -> Reply:
    db, today = context.db, context.today
    courses = (key for key, pattern in COURSE_PATTERNS.items() if contains_pattern(text, pattern))
    preferences = load_preferences(db, context.profile)
    refused = find_refused_ingredients(text)
    targets, eaten = get_targets(context, today), get_eaten(context)
    ideas = suggest_meals(
        next(courses, None),
        list_remaining_slots(db, context.user, today, context.now),
        targets,
        eaten,
        replace(preferences, disliked=preferences.disliked | refused),
        seed=int(context.now.timestamp()),
    )
    if not ideas:
        return Reply(context.render("nutrition.no_ideas"), (REMAINING_REPLY,), (MEAL_PLAN_LINK,))
    reply_text = format_bullets(
        context.render("nutrition.ideas", kcal=format_kcal(targets.kcal - eaten.kcal)),
        [
            f"{idea.recipe.name}: {format_kcal_and_protein(sum_entry_nutrients(idea.entries))}"
            for idea in ideas
        ],
    )
    if context.profile.allergies:
        reply_text += "\n" + context.render("nutrition.check_labels")
    return Reply(reply_text, links=(MEAL_PLAN_LINK,))
