"""Revocable bearer tokens.

A token is a signed reference to an `AuthToken` row. The expiry is in the row, not in an `exp`
claim, so that use can extend it without the client replacing its token.
"""

import uuid
from datetime import datetime, timedelta

import jwt
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from loadstar.accounts.models import AuthToken, User
from loadstar.accounts.tombstones import AccountDeletedError, is_account_deleted
from loadstar.core.errors import UnauthorizedError
from loadstar.core.settings import Settings
from loadstar.events.publishing import EventTopic, publish_event

ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=180)
# Limits the write that extends a token to one per interval.
RENEWAL_INTERVAL = timedelta(days=1)


def issue_token(db: Session, settings: Settings, user: User, now: datetime) -> str:
    auth_token = AuthToken(user_id=user.id, created_at=now, expires_at=now + IDLE_TIMEOUT)
    db.add(auth_token)
    db.flush()
    claims = {"sub": str(user.id), "jti": str(auth_token.id)}
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def authenticate_token(db: Session, settings: Settings, token: str, now: datetime) -> User:
    """Return the owner of `token`, unless it is invalid, revoked or expired."""
    user_id, token_id = _decode_token(settings, token)
    auth_token = db.get(AuthToken, token_id)
    if auth_token is None or now >= auth_token.expires_at:
        _check_not_deleted(db, user_id)
        raise UnauthorizedError

    new_expiry = now + IDLE_TIMEOUT
    if new_expiry - auth_token.expires_at >= RENEWAL_INTERVAL:
        # Unlike a flush, this statement tolerates a concurrent revocation.
        db.execute(update(AuthToken).filter_by(id=auth_token.id).values(expires_at=new_expiry))
    return auth_token.user


def revoke_token(db: Session, settings: Settings, token: str) -> None:
    user_id, token_id = _decode_token(settings, token)
    _check_not_deleted(db, user_id)
    if db.scalar(delete(AuthToken).filter_by(id=token_id).returning(AuthToken.id)):
        publish_event(db, user_id, EventTopic.REVOCATION)


def _check_not_deleted(db: Session, user_id: uuid.UUID) -> None:
    if is_account_deleted(db, user_id):
        raise AccountDeletedError


def _decode_token(settings: Settings, token: str) -> tuple[uuid.UUID, uuid.UUID]:
    """Return the ids of the user and of the `AuthToken`."""
    key = _load_key(settings)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["sub", "jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return uuid.UUID(claims["sub"]), uuid.UUID(claims["jti"])


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
