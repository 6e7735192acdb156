"""Sign-in and user operations."""

import uuid
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, class_mapper

from loadstar.accounts import codes, rate_limits, tokens
from loadstar.accounts.models import AuthToken, RateLimitWindow, SignInChallenge, User
from loadstar.accounts.schemas import TokenRequest, TokenResponse, UserResponse
from loadstar.core.settings import Settings
from loadstar.imports.duplicates import record_local_start_times
from loadstar.jobs.queue import reschedule_runs

PRUNE_BATCH_SIZE = 100


def start_sign_in(
    db: Session, settings: Settings, email: str, client_host: str, now: datetime
) -> str:
    """Return a code to send to `email`. No step depends on whether the account exists."""
    codes.check_address_unlocked(db, email, now)
    rate_limits.count_code_request(db, settings, email, client_host, now)
    code = codes.issue_code(db, settings, email, now)
    _prune_expired_rows(db, now)
    return code


def complete_sign_in(
    db: Session, settings: Settings, request: TokenRequest, now: datetime
) -> TokenResponse:
    codes.redeem_code(db, settings, request.email, request.code, now)
    user = get_or_create_user(db, request.email, request.time_zone, now)
    set_time_zone(db, user, request.time_zone)
    token = tokens.issue_token(db, settings, user, now)
    return TokenResponse(token=token, user=UserResponse.model_validate(user))


def get_or_create_user(db: Session, email: str, time_zone: str, now: datetime) -> User:
    """Return the user with the normalised `email`. `time_zone` applies only to a new user."""
    db.execute(
        insert(User)
        .values(email=email, time_zone=time_zone, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return db.scalars(select(User).filter_by(email=email)).one()


def set_time_zone(db: Session, user: User, time_zone: str) -> None:
    if time_zone != user.time_zone:
        lock_user(db, user.id)
        record_local_start_times(db, user)
        user.time_zone = time_zone
        reschedule_runs(db, user)


def get_local_date(user: User, time: datetime) -> date:
    return time.astimezone(ZoneInfo(user.time_zone)).date()


def lock_user(db: Session, user_id: uuid.UUID) -> None:
    """Block other callers with the same `user_id` until the transaction ends.

    The lock is FOR NO KEY UPDATE, so inserts of rows that reference the user are not blocked.
    Raises AccountDeletedError if the user was deleted after the caller loaded it.
    """
    if not db.scalar(select(User.id).filter_by(id=user_id).with_for_update(key_share=True)):
        raise tokens.AccountDeletedError


def _prune_expired_rows(db: Session, now: datetime) -> None:
    """Delete a batch from each table. A sign-in adds fewer rows than it prunes."""
    for model in (SignInChallenge, RateLimitWindow, AuthToken):
        primary_key = class_mapper(model).primary_key[0]
        expired_keys = (
            select(primary_key)
            .where(model.expires_at <= now)
            .limit(PRUNE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        db.execute(delete(model).where(primary_key.in_(expired_keys)))
