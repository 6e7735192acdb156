"""The table of uploaded photos."""

import datetime as dt

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, UuidPrimaryKey
from loadstar.core.database import Base


class MediaFile(Base):
    __tablename__ = "media_files"
    __table_args__ = (Index(None, "user_id"),)

    # The storage key. The phone chooses it.
    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # When the sweep deletes the file unless a record refers to it. Null once one is found.
    sweep_at: Mapped[dt.datetime | None] = mapped_column(index=True)
