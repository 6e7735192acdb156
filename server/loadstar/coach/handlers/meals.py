"""Turns a message about food into a draft meal, which counts once the user confirms its card."""

import re

from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import read_past_day
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.log_cards import CORRECTION_PATTERN, answer_card, find_open_card
from loadstar.coach.replies import FOOD_LINK, Reply, Request
from loadstar.coach.schemas import MealCardResponse
from loadstar.coach.wording.nutrition import format_kcal_and_protein
from loadstar.nutrition.meals.entries import (
    MAX_ENTRY_KCAL,
    MealEntry,
    compute_entry_nutrients,
    sum_entry_nutrients,
)
from loadstar.nutrition.meals.models import MealMethod
from loadstar.nutrition.meals.writer import create_draft
from loadstar.nutrition.parsing.service import parse_entries
from loadstar.training.engine.formatting import format_list

# "Log a meal" and "track my lunch" name no food.
_NO_FOOD_PATTERN = re.compile(
    r"\W*(?:(?:log|track|add|record|a|my|some|meal|food|breakfast|lunch|dinner|snack)\b\W*)*",
    re.IGNORECASE,
)
_ADDITION_PATTERN = r"^(?:oh,? )?(?:and|plus|also)|(?:too|as well)\W*$"
# "And pasta for dinner" is a meal of its own.
_MEAL_PATTERN = r"breakfast|lunch|dinner|supper|snack|later|earlier|yesterday"
_RESTATEMENT_PATTERN = r"(?:it|that) was|meant|make (?:it|that)|\d+ ?(?:g|grams?|ml|oz)"
# The groups are the number and the unit, in "actually it was three slices".
_AMOUNT_PATTERN = re.compile(r"\b(\d+(?:\.\d+)?|one|two|three|four|five|six) ?([a-z]*)$")


def log_meal(context: CoachContext, request: Request) -> Reply:
    db, user_id = context.db, context.user.id
    if _NO_FOOD_PATTERN.fullmatch(request.text):
        return Reply(context.render("nutrition.which_food"), links=(FOOD_LINK,))
    if reply := answer_log_edit(request.text):
        return reply
    card = find_open_card(context)
    is_correction = contains_pattern(request.text, CORRECTION_PATTERN)
    entries = parse_entries(db, user_id, request.text)
    if isinstance(card, MealCardResponse) and is_correction and not _has_match(entries):
        entries = _parse_amount_correction(context, card, request.text)
        if not _has_match(entries):
            return _repeat_card(context, card)
    unmatched_names = [
        f"“{entry.name}”" for entry in entries if compute_entry_nutrients(entry) is None
    ]
    if not _has_match(entries):
        return Reply(context.render("nutrition.no_food_matched"), links=(FOOD_LINK,))

    date = read_past_day(request.text, context.today)
    if isinstance(card, MealCardResponse) and (
        amended := _amend_entries(card, entries, request.text)
    ):
        answer_card(context, card, is_discarded=True)
        entries, date = amended, card.meal.date
    meal = create_draft(
        db, user_id, entries, method=MealMethod.COACH, text=request.text, date=date, now=context.now
    )
    if any(map(_is_over_limit, entries)):
        # The card names the food and the limit.
        return Reply("I can’t log that as it stands. Tap Edit to fix it.", meal_draft_id=meal.id)
    nutrients = format_kcal_and_protein(sum_entry_nutrients(entries))
    text = context.render("nutrition.meal_draft", nutrients=nutrients)
    if unmatched_names:
        text += " " + context.render("nutrition.unmatched", names=format_list(unmatched_names))
    return Reply(text, meal_draft_id=meal.id)


def is_meal_correction(context: CoachContext, text: str) -> bool:
    """Whether `text` corrects an open meal card, as "actually it was 200 g" does."""
    return (
        contains_pattern(text, _RESTATEMENT_PATTERN)
        and contains_pattern(text, CORRECTION_PATTERN)
        and not contains_pattern(text, r"weigh\w*|scales?")
        and isinstance(find_open_card(context), MealCardResponse)
    )


def _has_match(entries: list[MealEntry]) -> bool:
    return any(compute_entry_nutrients(entry) for entry in entries)


def _parse_amount_correction(
    context: CoachContext, card: MealCardResponse, text: str
) -> list[MealEntry]:
    """The one food of `card` that the amount in `text` can mean, at that amount. Else empty."""
    match = _AMOUNT_PATTERN.search(normalize_text(text))
    if match is None:
        return []
    candidates, unit = card.meal.entries, match[2].removesuffix("s")
    if len(candidates) > 1:
        candidates = [
            entry
            for entry in candidates
            if unit and contains_pattern(entry.source_text or "", rf"\d*{unit}s?")
        ]
    if len(candidates) != 1:
        return []
    entries = parse_entries(context.db, context.user.id, f"{match[0]} {candidates[0].name}")
    return entries if [entry.food_id for entry in entries] == [candidates[0].food_id] else []


def _repeat_card(context: CoachContext, card: MealCardResponse) -> Reply:
    """Replace `card` with a copy, because a typed answer reaches only the last reply's card."""
    answer_card(context, card, is_discarded=True)
    meal = create_draft(
        context.db,
        context.user.id,
        card.meal.entries,
        method=MealMethod.COACH,
        text=card.meal.text,
        date=card.meal.date,
        now=context.now,
    )
    text = (
        "I couldn’t tell what to change, so this is as it was. Name the food with its amount, like "
        "“actually it was 3 eggs”, or tap Edit."
    )
    return Reply(text, meal_draft_id=meal.id)


def _amend_entries(card: MealCardResponse, entries: list[MealEntry], text: str) -> list[MealEntry]:
    """The card's foods with `entries` added or corrected. Empty if `text` is another meal."""
    if contains_pattern(text, _ADDITION_PATTERN) and not contains_pattern(text, _MEAL_PATTERN):
        return [*card.meal.entries, *entries]
    food_ids = {entry.food_id for entry in entries} - {None}
    kept = [entry for entry in card.meal.entries if entry.food_id not in food_ids]
    is_correction = contains_pattern(text, CORRECTION_PATTERN)
    return [*kept, *entries] if is_correction and len(kept) < len(card.meal.entries) else []


def _is_over_limit(entry: MealEntry) -> bool:
    nutrients = compute_entry_nutrients(entry)
    return nutrients is not None and nutrients.kcal > MAX_ENTRY_KCAL
