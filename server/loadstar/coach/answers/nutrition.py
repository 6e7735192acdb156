"""Answers questions about food from the user's targets and log."""

import datetime as dt
import re
from dataclasses import replace

from loadstar.coach.answers.concepts import answer_concept
from loadstar.coach.answers.daily_intake import (
    IDEAS_REPLY,
    REMAINING_REPLY,
    get_remaining_kcal,
    get_targets,
)
from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.answers.health import answer_medical_question
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.answers.meal_ideas import answer_meal_ideas, is_idea_request
from loadstar.coach.answers.phases import explain_calorie_target
from loadstar.coach.answers.target_concerns import MIN_CLOSE_FRACTION, answer_target_concern
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import read_past_day
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    FOOD_LINK,
    Reply,
    Request,
)
from loadstar.coach.wording.formatting import format_day
from loadstar.coach.wording.nutrition import format_kcal, format_macros
from loadstar.nutrition.meals.entries import Nutrients, sum_entry_nutrients
from loadstar.nutrition.meals.models import Meal, MealStatus
from loadstar.nutrition.meals.queries import list_daily_intake, list_meals
from loadstar.nutrition.parsing.service import parse_items
from loadstar.profiles.models import DietType
from loadstar.training.engine.formatting import format_list

ARTICLE_CATEGORIES = ("nutrition", "supplements")
MACRO_NAMES = {"protein_g": "Protein", "carbs_g": "Carbs", "fat_g": "Fat"}

REASON_PATTERN = r"why|how come|tdee|maintenance|deficit|surplus"
CALORIE_PATTERN = r"calories?|k?cals?|targets?|macros|tdee|maintenance|deficit|surplus"
EXERCISE_CALORIE_PATTERN = r"eat back|(?:more|less|same) on (?:training|gym|lifting|rest) days"
INTAKE_PATTERN = (
    r"left|remain\w*|over|under|hit|so far|enough|short|still|eaten|ate|did i|have i|am i doing"
    r"|exceed\w*|intake|budget|looking|room|missing|where\w*"
)
TARGET_PATTERN = (
    r"targets?|goals?|limit|allow\w*|meant to|supposed to|should i (?:be )?(?:eat|hav|get)\w*"
    r"|do i (?:need|get)|(?:per|a) day|daily|my (?:\w+ )?(?:macros|calories|numbers|protein)"
)
FOOD_LIST_PATTERN = r"what (?:did|have) i (?:eat|eaten|had|have|log|logged)(?! left)"
LATEST_MEAL_PATTERN = (
    r"(?:calories|k?cals?|protein|carbs|fat|macros)(?: (?:was|were|in))+ (?:that|it)\W*$"
)
# The group is the food, in "can I fit a pizza in", "room for dessert" or "calories in a banana".
_FOOD_QUESTION_PATTERN = re.compile(
    r"\b(?:can i (?:still )?(?:fit|have|eat|afford|get away with)|(?:room|space) for|would"
    r"|(?:calories|k?cals?|protein|carbs|fat|macros)(?: is| are)?(?: there)? in) (.+?)"
    r"(?: (?:in|today|tonight|fit|be|wreck)\b|[?.!]|$)",
    re.IGNORECASE,
)


def answer_nutrition(context: CoachContext, request: Request) -> Reply:
    text = request.text
    if (
        reply := answer_medical_question(context, text)
        or answer_target_concern(context, text)
        or answer_log_edit(text)
    ):
        return reply
    if contains_pattern(text, EXERCISE_CALORIE_PATTERN):
        return Reply(load_articles()["exercise_calories"].answer)
    if contains_pattern(text, REASON_PATTERN):
        if contains_pattern(text, CALORIE_PATTERN):
            return Reply(explain_calorie_target(context), (REMAINING_REPLY,))
        return answer_concept(context, request)
    if is_idea_request(text):
        return answer_meal_ideas(context, text)
    if contains_pattern(text, LATEST_MEAL_PATTERN):
        return _report_latest_meal(context)
    return _answer_food_question(context, text) or _answer_day_question(context, text)


def _answer_day_question(context: CoachContext, text: str) -> Reply:
    """A question that matches no pattern and no article gets the day's totals."""
    date = read_past_day(text, context.today)
    if contains_pattern(text, FOOD_LIST_PATTERN):
        return _report_foods(context, date)
    if contains_pattern(text, INTAKE_PATTERN):
        return _report_intake(context, date)
    if contains_pattern(text, TARGET_PATTERN):
        return _report_targets(context)
    result = search_articles(text)
    if result.article and result.is_close_match and result.article.category in ARTICLE_CATEGORIES:
        return Reply(result.article.answer, (REMAINING_REPLY,))
    return _report_intake(context, date)


def _report_targets(context: CoachContext) -> Reply:
    targets = format_macros(get_targets(context, context.today))
    text = context.render("nutrition.targets", targets=targets)
    assessment = (
        "Your targets are worked out from your size, your training and your goal, so they’re a "
        "sound place to be. Within about 10% of them on most days is close enough."
    )
    return Reply(text, (REMAINING_REPLY, IDEAS_REPLY), (FOOD_LINK,), assessment=assessment)


def _report_latest_meal(context: CoachContext) -> Reply:
    meals = list_meals(context.db, context.user.id, context.today, context.today)
    if not meals or not meals[-1].entries:
        return _report_intake(context, context.today)
    meal = meals[-1]
    text = f"{_format_foods(meal)}: about {format_macros(sum_entry_nutrients(meal.entries))}."
    if meal.status == MealStatus.DRAFT:
        text += " It counts once you log it on its card."
    return Reply(text, (REMAINING_REPLY,), (FOOD_LINK,))


def _report_foods(context: CoachContext, date: dt.date) -> Reply:
    reply = _report_intake(context, date)
    lines = [
        _format_foods(meal)
        for meal in list_meals(context.db, context.user.id, date, date)
        if meal.status == MealStatus.SAVED
    ]
    if not lines:
        return reply
    return replace(reply, text=f"{reply.text}\n\n{format_bullets('Your meals:', lines)}")


def _format_foods(meal: Meal) -> str:
    return ", ".join(entry.name for entry in meal.entries)


def _report_intake(context: CoachContext, date: dt.date) -> Reply:
    targets, day = get_targets(context, date), format_day(date, context.today)
    quick_replies = (IDEAS_REPLY,) if date == context.today else ()
    intake = next(iter(list_daily_intake(context.db, context.user.id, date, date)), None)
    if intake is None:
        text = context.render("nutrition.nothing_logged", day=day, targets=format_macros(targets))
        assessment = "I can only tell from your log. Tell me what you ate and I’ll add it up."
        return Reply(text, quick_replies, (FOOD_LINK,), assessment=assessment)

    eaten = intake.nutrients
    remaining_kcal = targets.kcal - eaten.kcal
    if date != context.today:
        heading = context.render("nutrition.past_intake", day=day)
    elif round(remaining_kcal) >= 0:
        heading = context.render("nutrition.remaining", kcal=format_kcal(remaining_kcal))
    else:
        heading = context.render("nutrition.over_target", kcal=format_kcal(-remaining_kcal))
    lines = [f"Calories: {round(eaten.kcal):,} of {format_kcal(targets.kcal)}"]
    for field, name in MACRO_NAMES.items():
        eaten_g, target_g = round(getattr(eaten, field)), round(getattr(targets, field))
        remainder = (
            f", {target_g - eaten_g} g to go" if quick_replies and eaten_g < target_g else ""
        )
        lines.append(f"{name}: {eaten_g} of {target_g} g{remainder}")
    text = format_bullets(heading, lines)
    if intake.has_unmatched_entry:
        text += "\n" + context.render("nutrition.incomplete_day")
    return Reply(text, quick_replies, (FOOD_LINK,), assessment=_assess_intake(eaten, targets))


def _assess_intake(eaten: Nutrients, targets: Nutrients) -> str:
    shortfalls = []
    if eaten.kcal < MIN_CLOSE_FRACTION * targets.kcal:
        shortfalls.append(format_kcal(targets.kcal - eaten.kcal))
    if eaten.protein_g < MIN_CLOSE_FRACTION * targets.protein_g:
        shortfalls.append(f"{round(targets.protein_g) - round(eaten.protein_g)} g protein")
    verdict = (
        f"That’s {format_list(shortfalls)} under the day’s targets."
        if shortfalls
        else "That covers the day’s calories and protein."
    )
    return f"{verdict} Within about 10% of them on most days is close enough."


def _answer_food_question(context: CoachContext, text: str) -> Reply | None:
    """Return None unless `text` asks about foods that are all known."""
    match = _FOOD_QUESTION_PATTERN.search(text)
    items = parse_items(context.db, context.user.id, match[1]) if match else []
    foods = [item.food for item in items if item.food]
    if not foods or len(foods) < len(items):
        return None

    nutrients = sum_entry_nutrients(item.entry for item in items)
    names = format_list(f"{item.entry.name} ({item.entry.grams:.0f} g)" for item in items)
    sentences = [f"{names}: about {format_macros(nutrients)}."]
    allergies = frozenset(context.profile.allergies)
    has_restriction = allergies or context.profile.diet_type != DietType.OMNIVORE
    if has_restriction and not all(
        food.is_permitted(context.profile.diet_type, allergies) for food in foods
    ):
        sentences.append(context.render("nutrition.food_restricted"))
    remaining_kcal = get_remaining_kcal(context) - nutrients.kcal
    key = "nutrition.food_fits" if remaining_kcal >= 0 else "nutrition.food_exceeds"
    sentences.append(context.render(key, kcal=format_kcal(abs(remaining_kcal))))
    return Reply(" ".join(sentences))
