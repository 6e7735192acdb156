"""Bounds the date and time of a record that the user can log for any past day."""

import datetime as dt

from loadstar.core.errors import InvalidInputError

EARLIEST_TIME = dt.datetime(2000, 1, 1, tzinfo=dt.UTC)
# No time zone is further than this ahead of UTC.
TIME_ZONE_TOLERANCE = dt.timedelta(days=1)


def validate_log_date(date: dt.date, now: dt.datetime) -> None:
    """A valid `date` is stored as sent, whichever time zone the user is in by now."""
    if date > (now + TIME_ZONE_TOLERANCE).date():
        message = "Choose today or an earlier day."
    elif date < EARLIEST_TIME.date():
        message = f"Choose a day in {EARLIEST_TIME.year} or later."
    else:
        return
    raise InvalidInputError(message, field_errors={"date": message})


def correct_log_time(time: dt.datetime, now: dt.datetime) -> dt.datetime:
    """Replace a `time` from a wrong clock with `now`."""
    return time if _is_plausible(time, now) else now


def correct_log_date(
    date: dt.date, time: dt.datetime, fallback_date: dt.date, now: dt.datetime
) -> dt.date:
    """Return `date`, or `fallback_date` if `date` and `time` both come from a wrong clock.

    Raises InvalidInputError if only `date` is out of range.
    """
    try:
        validate_log_date(date, now)
    except InvalidInputError:
        if _is_plausible(time, now):
            raise
        return fallback_date
    return date


def _is_plausible(time: dt.datetime, now: dt.datetime) -> bool:
    return EARLIEST_TIME <= time <= now + TIME_ZONE_TOLERANCE
