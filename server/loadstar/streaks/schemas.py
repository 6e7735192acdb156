"""The response body for the streak."""

import datetime as dt

from pydantic import Field

from loadstar.core.schemas import ResponseSchema


class StreakReminderResponse(ResponseSchema):
    dates: list[dt.date] = Field(
        description=(
            "The coming dates on which the streak lapses without a log, in order. Schedule only "
            "the first that has no log on the phone. Empty when there is no streak."
        )
    )
    hour: int = Field(description="The local hour at which to show the reminder.")
    title: str
    body: str


class StreakResponse(ResponseSchema):
    day_count: int = Field(description="The days with a log since the last missed session.")
    last_active_date: dt.date | None
    reminder: StreakReminderResponse
