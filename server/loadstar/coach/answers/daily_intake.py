"""The day's food targets and intake, which the answers about food share."""

import datetime as dt

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import QuickReply, create_request
from loadstar.nutrition.meals.entries import Nutrients, sum_entry_nutrients
from loadstar.nutrition.meals.queries import list_daily_intake
from loadstar.nutrition.targets.service import get_daily_targets

IDEAS_REPLY, REMAINING_REPLY = (
    QuickReply(label, create_request(Intent.ASK_NUTRITION, text=label))
    for label in ("What should I eat?", "What’s left today?")
)


def get_targets(context: CoachContext, date: dt.date) -> Nutrients:
    return Nutrients.model_validate(get_daily_targets(context.db, context.profile, date))


def get_eaten(context: CoachContext) -> Nutrients:
    days = list_daily_intake(context.db, context.user.id, context.today, context.today)
    return days[0].nutrients if days else sum_entry_nutrients([])


def get_remaining_kcal(context: CoachContext) -> float:
    return get_targets(context, context.today).kcal - get_eaten(context).kcal
