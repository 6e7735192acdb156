"""The table of progress photos."""

import datetime as dt
import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId, create_enum_type
from loadstar.core.database import Base
from loadstar.vision.estimator import PoseProblem


class ProgressPhoto(Base):
    __tablename__ = "progress_photos"
    __table_args__ = (Index(None, "user_id", "date"),)

    # The storage key of its file.
    id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media_files.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId]
    date: Mapped[dt.date]
    created_at: Mapped[dt.datetime]

    # The `BodyAssessment`. The first two are both null if the server had no models.
    pose_problem: Mapped[PoseProblem | None] = mapped_column(create_enum_type(PoseProblem))
    waist_to_height_ratio: Mapped[float | None]
    is_sample: Mapped[bool] = mapped_column(default=False)
