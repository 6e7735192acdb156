"""Turns a message about food into a draft meal, which counts once the user confirms its card."""

import re

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import read_past_day
from loadstar.coach.replies import FOOD_LINK, Reply, Request
from loadstar.coach.wording.formatting import format_list
from loadstar.coach.wording.nutrition import format_kcal_and_protein
from loadstar.nutrition.meals.entries import compute_entry_nutrients, sum_entry_nutrients
from loadstar.nutrition.meals.models import MealMethod
from loadstar.nutrition.meals.writer import create_draft
from loadstar.nutrition.parsing.service import parse_entries

# "Log a meal" and "track my lunch" name no food.
_NO_FOOD_PATTERN = re.compile(
    r"\W*(?:(?:log|track|add|record|a|my|some|meal|food|breakfast|lunch|dinner|snack)\b\W*)*",
    re.IGNORECASE,
)


def log_meal(context: CoachContext, request: Request) -> Reply:
    db, user_id = context.db, context.user.id
    if _NO_FOOD_PATTERN.fullmatch(request.text):
        return Reply(context.render("nutrition.which_food"), links=(FOOD_LINK,))
    entries = parse_entries(db, user_id, request.text)
    unmatched_names = [
        f"“{entry.name}”" for entry in entries if compute_entry_nutrients(entry) is None
    ]
    if len(unmatched_names) == len(entries):
        return Reply(context.render("nutrition.no_food_matched"), links=(FOOD_LINK,))

    meal = create_draft(
        db,
        user_id,
        entries,
        method=MealMethod.COACH,
        text=request.text,
        date=read_past_day(request.text, context.today),
        now=context.now,
    )
    nutrients = format_kcal_and_protein(sum_entry_nutrients(entries))
    text = context.render("nutrition.meal_draft", nutrients=nutrients)
    if unmatched_names:
        text += " " + context.render("nutrition.unmatched", names=format_list(unmatched_names))
    return Reply(text, meal_draft_id=meal.id)
