"""Request and response bodies for the conversation."""

import datetime as dt
import uuid
from enum import StrEnum

from pydantic import Field, field_validator

from loadstar.coach.models import MessageKind, MessageRole
from loadstar.coach.replies import LinkKind
from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.nutrition.meals.schemas import MealResponse
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.training.engine.upkeep.report import UpkeepReport
from loadstar.training.proposals.schemas import ProposalResponse
from loadstar.weigh_ins.schemas import WeighInResponse

MAX_BODY_LENGTH = 2000


class SendMessageRequest(RequestSchema):
    id: uuid.UUID = Field(description="Sending an id again returns the first result.")
    body: str = Field(max_length=MAX_BODY_LENGTH)
    quick_reply_message_id: uuid.UUID | None = Field(
        default=None, description="For a tapped quick reply, the message that offered it."
    )

    @field_validator("body")
    @classmethod
    def validate_body(cls, body: str) -> str:
        if "\0" in body:
            raise ValueError("That message has a character we can’t read. Try typing it again.")
        if not body.strip():
            raise ValueError("Write a message first.")
        return body.strip()


class MarkReadRequest(RequestSchema):
    message_id: uuid.UUID = Field(description="The newest message that the user has seen.")


class LinkResponse(ResponseSchema):
    kind: LinkKind
    label: str
    exercise_id: str | None
    goal: PhaseGoal | None = None


class LogCardStatus(StrEnum):
    PENDING = "pending"
    SAVED = "saved"
    DISCARDED = "discarded"


class MealCardResponse(ResponseSchema):
    status: LogCardStatus
    meal: MealResponse = Field(description="Save or delete it through `POST /sync`.")


class WeighInCardResponse(ResponseSchema):
    status: LogCardStatus
    weigh_in: WeighInResponse = Field(description="Save or delete it through `POST /sync`.")


class MessageResponse(ResponseSchema):
    id: uuid.UUID
    role: MessageRole
    kind: MessageKind
    body: str
    created_at: dt.datetime
    quick_replies: list[str] = Field(
        description="Labels to send as `body`. Empty on all but the newest message."
    )
    links: list[LinkResponse]
    is_streak_prompt: bool = Field(description="The phone shows its own reminder for these.")
    proposal: ProposalResponse | None
    upkeep_report: UpkeepReport | None
    meal_card: MealCardResponse | None
    weigh_in_card: WeighInCardResponse | None


class MessagePageResponse(ResponseSchema):
    messages: list[MessageResponse] = Field(description="Newest first.")
    next_cursor: uuid.UUID | None
    unread_count: int
    starters: list[str] = Field(description="Quick replies that can be sent at any time.")


class ExchangeResponse(ResponseSchema):
    message: MessageResponse
    replies: list[MessageResponse] = Field(description="Oldest first.")


class UnreadCountResponse(ResponseSchema):
    unread_count: int
