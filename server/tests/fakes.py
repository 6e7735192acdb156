"""Test doubles for the application's services."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta


@dataclass
class FakeClock:
    """A clock that moves only when a test moves it."""

    current_time: datetime

    def now(self) -> datetime:
        return self.current_time

    def set_time(self, time: datetime) -> None:
        self.current_time = time

    def advance(self, **duration: float) -> None:
        """Move forward by `timedelta(**duration)`, as in `clock.advance(days=2)`."""
        self.current_time += timedelta(**duration)


@dataclass
class FakeMailer:
    latest_codes: dict[str, str] = field(default_factory=dict)

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self.latest_codes[email] = code
