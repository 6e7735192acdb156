"""Sign-in by an emailed code."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, class_mapper

from loadstar.accounts import codes, rate_limits, tokens
from loadstar.accounts.models import AuthToken, RateLimitWindow, SignInChallenge
from loadstar.accounts.schemas import TokenRequest, TokenResponse, UserResponse
from loadstar.accounts.service import get_or_create_user
from loadstar.accounts.time_zones import set_time_zone
from loadstar.core.settings import Settings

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
