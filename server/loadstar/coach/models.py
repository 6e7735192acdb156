"""Tables for the conversation."""

import datetime as dt
import uuid
from enum import StrEnum

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.mutable import MutableDict
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.coach.dialogue.state import DialogueState
from loadstar.coach.replies import Link, QuickReply
from loadstar.core.columns import TypedJson, UserId, UuidPrimaryKey, create_enum_type
from loadstar.core.database import Base
from loadstar.training.engine.upkeep.report import UpkeepReport
from loadstar.weigh_ins.schemas import WeighInDraft


class MessageRole(StrEnum):
    USER = "user"
    COACH = "coach"


class MessageKind(StrEnum):
    CHAT = "chat"
    PROACTIVE = "proactive"
    PROPOSAL = "proposal"
    UPKEEP_REPORT = "upkeep_report"


class CoachMessage(Base):
    __tablename__ = "coach_messages"
    __table_args__ = (Index(None, "user_id", "sequence"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # Orders the thread. A message and its replies share one `created_at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[MessageRole] = mapped_column(create_enum_type(MessageRole))
    kind: Mapped[MessageKind] = mapped_column(create_enum_type(MessageKind))
    body: Mapped[str]
    created_at: Mapped[dt.datetime]
    # For a reply, the user's message that it answers.
    reply_to_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    is_streak_prompt: Mapped[bool] = mapped_column(default=False)
    upkeep_report: Mapped[UpkeepReport | None] = mapped_column(TypedJson(TypeAdapter(UpkeepReport)))
    # The card of a meal or a weigh-in that the user stated in the chat.
    meal_id: Mapped[uuid.UUID | None]
    weigh_in_draft: Mapped[WeighInDraft | None] = mapped_column(
        TypedJson(TypeAdapter(WeighInDraft))
    )
    quick_replies: Mapped[tuple[QuickReply, ...]] = mapped_column(
        TypedJson(TypeAdapter(tuple[QuickReply, ...])), default=()
    )
    links: Mapped[tuple[Link, ...]] = mapped_column(
        TypedJson(TypeAdapter(tuple[Link, ...])), default=()
    )


class CoachThread(Base):
    __tablename__ = "coach_threads"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    last_read_sequence: Mapped[int] = mapped_column(BigInteger)
    dialogue: Mapped[DialogueState] = mapped_column(TypedJson(TypeAdapter(DialogueState)))
    template_use_counts: Mapped[dict[str, int]] = mapped_column(MutableDict.as_mutable(JSONB()))
