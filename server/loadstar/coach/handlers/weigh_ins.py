"""Turns a stated bodyweight into a card, which the user confirms unless they asked to log it."""

import datetime as dt
import uuid

from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.meals import is_meal_correction, log_meal
from loadstar.coach.interpretation.slots import extract_all_slots, read_past_day
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.log_cards import CORRECTION_PATTERN, answer_card, find_open_card, store_weigh_in
from loadstar.coach.replies import Question, Reply, Request
from loadstar.coach.schemas import WeighInCardResponse
from loadstar.coach.wording.formatting import format_day
from loadstar.profiles.models import Profile
from loadstar.training.engine.units import WeightUnit, convert_to_kg
from loadstar.weigh_ins.schemas import MAX_WEIGH_IN_KG, MIN_WEIGH_IN_KG, WeighInDraft

# A weight within this fraction of the profile's bodyweight is plausible.
MAX_PLAUSIBLE_CHANGE = 0.15
# "Log 80.2" is its own confirmation.
INSTRUCTION_PATTERN = "^(?:please )?(?:log|record|save|track)"


def log_weight(context: CoachContext, request: Request) -> Reply:
    if is_meal_correction(context, request.text):
        return log_meal(context, request)
    if reply := answer_log_edit(request.text):
        return reply
    slots, question = request.slots, Question(request, "weight")
    if slots.weight is None:
        unit = context.profile.weight_unit
        return Reply(context.render("nutrition.which_weight", unit=unit), question=question)

    kg = convert_to_kg(
        slots.weight, slots.weight_unit or _infer_unit(slots.weight, context.profile)
    )
    if not MIN_WEIGH_IN_KG <= kg <= MAX_WEIGH_IN_KG:
        is_lb = context.profile.weight_unit == WeightUnit.LB
        limits = "67 to 661 lb" if is_lb else f"{MIN_WEIGH_IN_KG} to {MAX_WEIGH_IN_KG} kg"
        return Reply(context.render("nutrition.weight_range", limits=limits), question=question)

    if _is_past_day_missing(request, context.today):
        return Reply("Which day was that? Tell me the weight again with its date.")

    date = read_past_day(request.text, context.today)
    card = find_open_card(context)
    if isinstance(card, WeighInCardResponse) and contains_pattern(request.text, CORRECTION_PATTERN):
        answer_card(context, card, is_discarded=True)
        date = card.weigh_in.date if request.slots.date_range is None else date
    draft = WeighInDraft(uuid.uuid4(), date, kg)
    facts = {"weight": context.format_weight(kg), "day": format_day(draft.date, context.today)}
    if _is_instruction(request.text, context.today) and _is_plausible(kg, context.profile):
        store_weigh_in(context, draft)
        return Reply(context.render("nutrition.weigh_in_saved", **facts), weigh_in_draft=draft)
    text = context.render("nutrition.weigh_in_draft", **facts)
    if not _is_plausible(kg, context.profile):
        last_weight = context.format_weight(context.profile.bodyweight_kg)
        text += " " + context.render("nutrition.unusual_weight", weight=last_weight)
    return Reply(text, weigh_in_draft=draft)


def _is_instruction(text: str, today: dt.date) -> bool:
    """Beside an exercise, as in "log 80 kg for bench", the weight may not be a bodyweight."""
    return (
        contains_pattern(text, INSTRUCTION_PATTERN)
        and extract_all_slots(text, today).exercise is None
    )


def _is_past_day_missing(request: Request, today: dt.date) -> bool:
    """Whether the weight belongs to a past period, such as "last month", and not to one day."""
    period = request.slots.date_range
    return (
        period is not None
        and period.start_date < period.end_date < today
        and contains_pattern(request.text, "weighed|was")
        and not contains_pattern(request.text, "now|today|since|from|than")
    )


def _infer_unit(weight: float, profile: Profile) -> WeightUnit:
    """The user's own unit, unless `weight` is plausible only in the other."""
    units = (unit for unit in WeightUnit if _is_plausible(convert_to_kg(weight, unit), profile))
    return next(units, profile.weight_unit)


def _is_plausible(kg: float, profile: Profile) -> bool:
    return abs(kg / profile.bodyweight_kg - 1) <= MAX_PLAUSIBLE_CHANGE
