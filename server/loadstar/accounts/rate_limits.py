"""Limits on codes and exports, counted in PostgreSQL so that they hold across processes."""

from datetime import datetime, timedelta
from ipaddress import IPv4Address, ip_address, ip_network

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.accounts.models import RateLimitWindow, User
from loadstar.core.errors import RateLimitedError
from loadstar.core.settings import Settings

WINDOW_DURATION = timedelta(minutes=15)
# One subscriber usually controls a whole IPv6 network of this size.
IPV6_CLIENT_PREFIX_LENGTH = 64
# Each export occupies temporary disk space until it is downloaded.
EXPORT_LIMIT = 5

CODE_REFUSAL = "Too many codes requested."
EXPORT_REFUSAL = "Too many exports."


def count_code_request(
    db: Session, settings: Settings, email: str, client_host: str, now: datetime
) -> None:
    """Count one request, or raise `RateLimitedError`, whose rollback leaves it uncounted."""
    client_key = f"client:{_get_client_network(client_host)}"
    _count_request(db, client_key, settings.code_request_limit_per_client, CODE_REFUSAL, now)
    address_key = _get_address_key(email)
    _count_request(db, address_key, settings.code_request_limit_per_address, CODE_REFUSAL, now)


def count_export_request(db: Session, user: User, now: datetime) -> None:
    _count_request(db, _get_export_key(user), EXPORT_LIMIT, EXPORT_REFUSAL, now)


def delete_user_windows(db: Session, user: User) -> None:
    keys = (_get_address_key(user.email), _get_export_key(user))
    db.execute(delete(RateLimitWindow).where(RateLimitWindow.key.in_(keys)))


def _get_address_key(email: str) -> str:
    return f"address:{email}"


def _get_export_key(user: User) -> str:
    return f"export:{user.id}"


def _count_request(db: Session, key: str, limit: int, refusal: str, now: datetime) -> None:
    is_expired = RateLimitWindow.expires_at <= now
    new_expiry = now + WINDOW_DURATION
    request_count, expires_at = db.execute(
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    ).one()
    if request_count > limit:
        raise RateLimitedError(refusal, retry_after=expires_at - now)


def _get_client_network(client_host: str) -> str:
    try:
        address = ip_address(client_host)
    except ValueError:
        return client_host
    if isinstance(address, IPv4Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address, IPV6_CLIENT_PREFIX_LENGTH), strict=False))
