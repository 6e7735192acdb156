"""The cards on which the user confirms a meal or a weigh-in from the chat."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.coach.models import CoachMessage, MessageRole
from loadstar.coach.schemas import LogCardStatus, MealCardResponse, WeighInCardResponse
from loadstar.nutrition.meals.models import Meal, MealStatus
from loadstar.nutrition.meals.schemas import MealResponse
from loadstar.weigh_ins.models import WeighIn, WeighInSource
from loadstar.weigh_ins.schemas import WeighInResponse


def load_meal_card(db: Session, message: CoachMessage) -> MealCardResponse | None:
    if message.meal_id is None:
        return None
    meal = db.get_one(Meal, message.meal_id)
    if meal.is_deleted:
        status = LogCardStatus.DISCARDED
    else:
        status = LogCardStatus.SAVED if meal.status == MealStatus.SAVED else LogCardStatus.PENDING
    return MealCardResponse(status=status, meal=MealResponse.model_validate(meal))


def load_weigh_in_card(db: Session, message: CoachMessage) -> WeighInCardResponse | None:
    draft = message.weigh_in_draft
    if draft is None:
        return None
    if row := db.scalar(select(WeighIn).filter_by(id=draft.id, user_id=message.user_id)):
        status = LogCardStatus.DISCARDED if row.is_deleted else LogCardStatus.SAVED
        return WeighInCardResponse(status=status, weigh_in=WeighInResponse.model_validate(row))
    weigh_in = WeighInResponse(
        id=draft.id,
        revision=0,
        date=draft.date,
        logged_at=message.created_at,
        kg=draft.kg,
        source=WeighInSource.MANUAL,
        health_sample_id=None,
    )
    return WeighInCardResponse(status=LogCardStatus.PENDING, weigh_in=weigh_in)


def has_pending_log_card(db: Session, user_id: uuid.UUID) -> bool:
    """Whether the coach's newest message has a card that the user has not answered."""
    message = db.scalar(
        select(CoachMessage)
        .filter_by(user_id=user_id, role=MessageRole.COACH)
        .order_by(CoachMessage.sequence.desc())
        .limit(1)
    )
    if message is None:
        return False
    card = load_meal_card(db, message) or load_weigh_in_card(db, message)
    return card is not None and card.status == LogCardStatus.PENDING
