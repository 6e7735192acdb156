"""The clock and mailer of the development server."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """A clock that can be set to any time and keeps running from there."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, time: datetime | None) -> None:
        """Jump to `time`, or back to the system time when it is None."""
        self._offset = timedelta() if time is None else time - datetime.now(UTC)


class ConsoleMailer:
    """Prints each code and keeps the latest one per address."""

    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self.latest_codes[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
