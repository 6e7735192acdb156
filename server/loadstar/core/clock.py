"""The source of the current time. No other module reads the system clock."""

from datetime import UTC, datetime
from typing import Annotated, Protocol

from fastapi import Depends
from starlette.requests import HTTPConnection


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time as a timezone-aware datetime."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


async def get_now(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.services.clock
    return clock.now()


Now = Annotated[datetime, Depends(get_now)]
