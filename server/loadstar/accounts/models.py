"""Tables for users and sign-in."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from loadstar.core.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # An IANA key, such as "Europe/London".
    time_zone: Mapped[str]
    created_at: Mapped[datetime]


class DeletedAccount(Base):
    """A tombstone. It has no date and no address, and is never pruned."""

    __tablename__ = "deleted_accounts"

    # The SHA-256 digest of the user's random id.
    user_id_hash: Mapped[bytes] = mapped_column(primary_key=True)


class AuthToken(Base):
    """The record behind one bearer token. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInChallenge(Base):
    """The latest code and the recent failures of an address, which may have no account."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    code_expires_at: Mapped[datetime]
    failure_count: Mapped[int]
    failures_expire_at: Mapped[datetime]
    # The time after which the row has no effect and can be pruned.
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitWindow(Base):
    """The number of requests made under one key in a fixed window."""

    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
