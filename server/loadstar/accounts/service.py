"""The user operations that every domain needs."""

import uuid
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.tombstones import AccountDeletedError


def get_or_create_user(db: Session, email: str, time_zone: str, now: datetime) -> User:
    """Return the user with the normalised `email`. `time_zone` applies only to a new user."""
    db.execute(
        insert(User)
        .values(email=email, time_zone=time_zone, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return db.scalars(select(User).filter_by(email=email)).one()


def get_local_date(user: User, time: datetime) -> date:
    return time.astimezone(ZoneInfo(user.time_zone)).date()


def lock_user(db: Session, user_id: uuid.UUID) -> None:
    """Block other callers with the same `user_id` until the transaction ends.

    The lock is FOR NO KEY UPDATE, so inserts of rows that reference the user are not blocked.
    Raises AccountDeletedError if the user was deleted after the caller loaded it.
    """
    if not db.scalar(select(User.id).filter_by(id=user_id).with_for_update(key_share=True)):
        raise AccountDeletedError
