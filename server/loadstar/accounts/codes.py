"""Single-use sign-in codes, and the lockout after repeated wrong ones."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import SignInChallenge
from loadstar.core.errors import InvalidInputError, RateLimitedError
from loadstar.core.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5


class ExpiredCodeError(InvalidInputError):
    code = "expired_code"

    def __init__(self) -> None:
        message = "That code is no longer valid. Request a new one."
        super().__init__(message, field_errors={"code": message})


class IncorrectCodeError(InvalidInputError):
    code = "incorrect_code"
    commits_transaction = True

    def __init__(self) -> None:
        message = "That code isn’t right. Check the latest email and try again."
        super().__init__(message, field_errors={"code": message})


class AddressLockedError(RateLimitedError):
    code = "address_locked"
    commits_transaction = True

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__("Too many wrong codes.", retry_after=retry_after)


def issue_code(db: Session, settings: Settings, email: str, now: datetime) -> str:
    """Return a new code for `email`. It replaces the previous code and keeps the failure count."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_columns = {
        "code_hash": _hash_code(settings, email, code),
        "code_expires_at": now + CODE_LIFETIME,
        # A failure in the code's last moment still counts for the whole lockout duration.
        "expires_at": now + CODE_LIFETIME + LOCKOUT_DURATION,
    }
    db.execute(
        insert(SignInChallenge)
        .values(email=email, failure_count=0, failures_expire_at=now, **code_columns)
        .on_conflict_do_update(index_elements=[SignInChallenge.email], set_=code_columns)
    )
    return code


def check_address_unlocked(db: Session, email: str, now: datetime) -> None:
    challenge = db.get(SignInChallenge, email)
    if challenge is not None:
        _check_unlocked(challenge, now)


def redeem_code(db: Session, settings: Settings, email: str, code: str, now: datetime) -> None:
    """Consume `code`, or raise the reason that it is refused."""
    # The row lock serialises concurrent attempts, so that each one sees the count before it.
    challenge = db.get(SignInChallenge, email, with_for_update=True)
    if challenge is None:
        raise ExpiredCodeError
    _check_unlocked(challenge, now)
    if now >= challenge.code_expires_at:
        raise ExpiredCodeError

    if not hmac.compare_digest(challenge.code_hash, _hash_code(settings, email, code)):
        _record_failure(challenge, now)
        _check_unlocked(challenge, now)
        raise IncorrectCodeError

    db.delete(challenge)


def _check_unlocked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.failure_count >= MAX_FAILURE_COUNT and now < challenge.failures_expire_at:
        raise AddressLockedError(retry_after=challenge.failures_expire_at - now)


def _record_failure(challenge: SignInChallenge, now: datetime) -> None:
    if now >= challenge.failures_expire_at:
        challenge.failure_count = 0
    challenge.failure_count += 1
    challenge.failures_expire_at = now + LOCKOUT_DURATION


def _hash_code(settings: Settings, email: str, code: str) -> bytes:
    # The hash is keyed because an unkeyed hash of six digits can be reversed by enumeration.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")
