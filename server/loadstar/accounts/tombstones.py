"""Distinguishes a deleted account from one that an empty or restored database lacks."""

import hashlib
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import DeletedAccount
from loadstar.core.errors import UnauthorizedError


class AccountDeletedError(UnauthorizedError):
    """A phone that receives this erases all of the account's data, including unsynced items."""

    code = "account_deleted"


def record_deletion(db: Session, user_id: uuid.UUID) -> None:
    db.add(DeletedAccount(user_id_hash=_hash_user_id(user_id)))


def is_account_deleted(db: Session, user_id: uuid.UUID) -> bool:
    return db.get(DeletedAccount, _hash_user_id(user_id)) is not None


def _hash_user_id(user_id: uuid.UUID) -> bytes:
    return hashlib.sha256(user_id.bytes).digest()
