"""The accounts that the development server offers as test logins."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from loadstar.accounts.service import get_or_create_user


@dataclass(frozen=True)
class DevLogin:
    email: str
    label: str


NEW_USER_LOGIN = DevLogin(email="new@example.com", label="New account")
TEST_LOGINS = (NEW_USER_LOGIN,)


def seed_test_logins(db: Session, now: datetime) -> None:
    """Create the accounts that are missing. It runs on every start, and the caller commits."""
    get_or_create_user(db, NEW_USER_LOGIN.email, "UTC", now)
