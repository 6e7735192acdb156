"""Deletes an account."""

from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.orm import Session

from loadstar.accounts.models import SignInChallenge, User
from loadstar.accounts.rate_limits import delete_user_windows
from loadstar.accounts.service import lock_user
from loadstar.accounts.tombstones import record_deletion
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.media.files import delete_user_files


def delete_account(db: Session, media_directory: Path, user: User) -> None:
    """Foreign keys cascade to every other row of `user`, including the tokens."""
    # Sign-in locks these rows in the same order, and before the user's.
    delete_user_windows(db, user)
    db.execute(delete(SignInChallenge).filter_by(email=user.email))
    lock_user(db, user.id)
    db.execute(delete(User).filter_by(id=user.id))
    record_deletion(db, user.id)
    publish_event(db, user.id, EventTopic.REVOCATION)
    # Before the commit, so that a failure here leaves an account whose deletion can be retried.
    delete_user_files(media_directory, user.id)
