"""Corrects the times and dates that come from a phone with a wrong clock."""

import datetime as dt

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date

# A phone's time further than this outside the account's lifetime comes from a wrong clock.
CLOCK_TOLERANCE = dt.timedelta(days=1)


def correct_time(
    user: User, time: dt.datetime, stored_time: dt.datetime | None, now: dt.datetime
) -> dt.datetime:
    """Replace an implausible `time` with `stored_time`, or with `now` for a new record."""
    is_plausible = user.created_at - CLOCK_TOLERANCE <= time <= now + CLOCK_TOLERANCE
    return time if is_plausible else stored_time or now


def correct_date(user: User, date: dt.date, started_at: dt.datetime) -> dt.date:
    """A plausible `date` wins, because the phone may have been in another time zone."""
    local_date = get_local_date(user, started_at)
    return date if abs(date - local_date) <= CLOCK_TOLERANCE else local_date
