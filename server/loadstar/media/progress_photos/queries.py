"""Reads progress photos."""

import datetime as dt
import uuid
from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from loadstar.media.progress_photos.models import ProgressPhoto

# An older photo no longer describes the user's body.
MAX_ESTIMATE_AGE = dt.timedelta(days=14)


def list_photos(db: Session, user_id: uuid.UUID) -> Sequence[ProgressPhoto]:
    return db.scalars(_select_newest_first(user_id)).all()


def find_estimate_photo(db: Session, user_id: uuid.UUID, today: dt.date) -> ProgressPhoto | None:
    """The newest photo within MAX_ESTIMATE_AGE whose silhouette was measured."""
    return db.scalar(
        _select_newest_first(user_id)
        .where(ProgressPhoto.waist_to_height_ratio.is_not(None))
        .where(ProgressPhoto.date > today - MAX_ESTIMATE_AGE)
        .limit(1)
    )


def _select_newest_first(user_id: uuid.UUID) -> Select[ProgressPhoto]:
    return (
        select(ProgressPhoto)
        .filter_by(user_id=user_id)
        .order_by(ProgressPhoto.date.desc(), ProgressPhoto.created_at.desc())
    )
