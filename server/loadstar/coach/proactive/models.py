"""The table of prompts that have been sent."""

import datetime as dt
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, create_enum_type
from loadstar.core.database import Base


class PromptKind(StrEnum):
    RECORD = "record"
    STALL = "stall"
    EASY_SETS = "easy_sets"
    STREAK = "streak"
    LIFE_MODE_RETURN = "life_mode_return"
    WELCOME_BACK = "welcome_back"
    INJURY_CHECK = "injury_check"


class SentPrompt(Base):
    __tablename__ = "sent_prompts"
    __table_args__ = (Index(None, "user_id", "date"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kind: Mapped[PromptKind] = mapped_column(create_enum_type(PromptKind), primary_key=True)
    # The id of the session, exercise or memory item, a session's name, or a date.
    subject: Mapped[str] = mapped_column(primary_key=True)
    # The user's local date when it was sent.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
