"""The cards on which the user confirms a meal or a weigh-in from the chat."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.coach.context import CoachContext
from loadstar.coach.models import CoachMessage, MessageRole
from loadstar.coach.schemas import LogCardStatus, MealCardResponse, WeighInCardResponse
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.nutrition.meals.models import Meal, MealStatus
from loadstar.nutrition.meals.schemas import MealData, MealResponse
from loadstar.nutrition.meals.writer import write_meal
from loadstar.phases.reports import revise_reports
from loadstar.weigh_ins.models import WeighIn, WeighInSource
from loadstar.weigh_ins.schemas import WeighInData, WeighInDraft, WeighInResponse
from loadstar.weigh_ins.writer import update_bodyweight, write_weigh_in

LogCard = MealCardResponse | WeighInCardResponse
# A message that corrects the open card.
CORRECTION_PATTERN = r"^(?:no|nope|oops|sorry|wait)|actually|meant?|make (?:it|that)"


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


def list_latest_cards(db: Session, user_id: uuid.UUID, *statuses: LogCardStatus) -> list[LogCard]:
    """The cards of the coach's latest replies that have one of `statuses`."""
    latest_reply_to_id = (
        select(CoachMessage.reply_to_id)
        .filter_by(user_id=user_id, role=MessageRole.COACH)
        .order_by(CoachMessage.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )
    messages = db.scalars(select(CoachMessage).filter_by(reply_to_id=latest_reply_to_id)).all()
    cards = (load_meal_card(db, item) or load_weigh_in_card(db, item) for item in messages)
    return [card for card in cards if card and card.status in statuses]


def find_open_card(context: CoachContext) -> LogCard | None:
    """The unanswered card of the last reply."""
    return next(iter(list_latest_cards(context.db, context.user.id, LogCardStatus.PENDING)), None)


def answer_card(context: CoachContext, card: LogCard, *, is_discarded: bool) -> None:
    """Save or discard the record of `card`. Raises InvalidInputError if it cannot be saved.

    The revision stays the same, so a queued answer from the card's buttons is no sync conflict.
    """
    if isinstance(card, WeighInCardResponse):
        draft = WeighInDraft(card.weigh_in.id, card.weigh_in.date, card.weigh_in.kg)
        store_weigh_in(context, draft, is_deleted=is_discarded)
        return
    answer = {"status": MealStatus.SAVED, "is_deleted": is_discarded, "is_parse_pending": False}
    fields = card.meal.model_dump(include=set(MealData.model_fields)) | answer
    write_meal(context.db, context.user.id, card.meal.id, MealData(**fields), context.now)
    publish_event(context.db, context.user.id, EventTopic.MEALS)


def store_weigh_in(context: CoachContext, draft: WeighInDraft, *, is_deleted: bool = False) -> None:
    db, user = context.db, context.user
    data = WeighInData(
        date=draft.date,
        logged_at=context.now,
        kg=draft.kg,
        source=WeighInSource.MANUAL,
        is_deleted=is_deleted,
    )
    write_weigh_in(db, user.id, draft.id, data, context.now)
    update_bodyweight(db, user)
    revise_reports(db, user.id)
    publish_event(db, user.id, EventTopic.WEIGH_INS)
