"""Signs the URL of one photo for a short time."""

import datetime as dt
import hashlib
import uuid
from urllib.parse import urlencode

from itsdangerous import Signer

from loadstar.core.errors import ForbiddenError
from loadstar.core.settings import Settings

URL_LIFETIME = dt.timedelta(minutes=10)


def create_signed_path(settings: Settings, storage_key: uuid.UUID, now: dt.datetime) -> str:
    expires = int((now + URL_LIFETIME).timestamp())
    signature = _create_signer(settings).get_signature(f"{storage_key}.{expires}").decode()
    return f"/media/{storage_key}?{urlencode({'expires': expires, 'signature': signature})}"


def verify_signature(
    settings: Settings, storage_key: uuid.UUID, expires: int, signature: str, now: dt.datetime
) -> None:
    if not _create_signer(settings).verify_signature(f"{storage_key}.{expires}", signature):
        raise ForbiddenError("This photo link isn’t valid.", code="invalid_signature")
    if now.timestamp() >= expires:
        raise ForbiddenError("This photo link has expired.", code="expired_url")


def _create_signer(settings: Settings) -> Signer:
    # A SHA-384 digest fills its Base64 text exactly, so no other last character verifies.
    return Signer(
        settings.secret_key.get_secret_value(),
        salt="media-url",
        key_derivation="hmac",
        digest_method=hashlib.sha384,
    )
