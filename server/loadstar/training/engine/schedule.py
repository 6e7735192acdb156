"""Assigns the rotation of template days to calendar dates.

A session is identified by its sequence number in the rotation, not by its date. Unstarted sessions
fill the coming training dates in order, so a missed session is the next one offered.
"""

import datetime as dt
import itertools
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid5

from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.template import TemplateDay, edit_day

HORIZON_DAYS = 21
WEEKS_PER_BLOCK = 4
MAX_FULL_BODY_DAY_COUNT = 3
ONE_DAY = dt.timedelta(days=1)


@dataclass(frozen=True)
class ScheduledSession:
    id: UUID
    sequence: int
    date: dt.date
    is_started: bool
    # With the session's overrides applied.
    day: TemplateDay


@dataclass(frozen=True)
class BlockPosition:
    block_number: int
    week_in_block: int


def get_week_start(date: dt.date) -> dt.date:
    return date - dt.timedelta(days=date.weekday())


def get_block_position(program_start: dt.date, date: dt.date) -> BlockPosition:
    week_index = max(0, (date - get_week_start(program_start)).days // 7)
    block_index, week_index_in_block = divmod(week_index, WEEKS_PER_BLOCK)
    return BlockPosition(block_index + 1, week_index_in_block + 1)


def schedule_sessions(state: PlanState) -> list[ScheduledSession]:
    """The sessions in progress, then the unstarted ones in date order."""
    sessions = [
        _schedule_session(state, started.sequence, started.date, started.template_day)
        for started in state.started_sessions
        if started.template_day
    ]
    started_sequences = {started.sequence for started in state.started_sessions}
    sequences = (
        sequence
        for sequence in itertools.count(state.first_unstarted_sequence)
        if sequence not in started_sequences
    )
    started_dates = [started.date for started in state.started_sessions]
    dates = list_training_dates(state.profile.weekdays, state.today, started_dates)
    return sessions + [
        _schedule_session(state, sequence, date, None)
        for date, sequence in zip(dates, sequences, strict=False)
    ]


def get_open_session(state: PlanState, session_id: UUID | None) -> ScheduledSession:
    for session in schedule_sessions(state):
        if session.id == session_id:
            return session
    raise PlanError("That session is no longer open to changes.")


def list_training_dates(
    weekdays: Collection[int], today: dt.date, started_dates: Collection[dt.date]
) -> list[dt.date]:
    """The dates from `today` to the horizon that still need a session."""
    unavailable_dates = set(started_dates)
    if len(weekdays) <= MAX_FULL_BODY_DAY_COUNT:
        # A full-body session on a rest day replaces the next day's, to keep a day of recovery.
        unavailable_dates |= {
            date + ONE_DAY for date in started_dates if date.weekday() not in weekdays
        }
    horizon = (today + offset * ONE_DAY for offset in range(HORIZON_DAYS + 1))
    dates = [
        date for date in horizon if date.weekday() in weekdays and date not in unavailable_dates
    ]

    # Sessions started ahead of schedule replace the week's earliest remaining dates.
    week_start = get_week_start(today)
    week_session_count = sum(get_week_start(date) == week_start for date in started_dates)
    week_date_count = sum(get_week_start(date) == week_start for date in dates)
    surplus_count = week_session_count + week_date_count - len(weekdays)
    return dates[max(0, min(surplus_count, week_date_count)) :]


def _schedule_session(
    state: PlanState, sequence: int, date: dt.date, started_day: TemplateDay | None
) -> ScheduledSession:
    session_id = uuid5(state.program_id, str(sequence))
    day = started_day or state.template.get_day(sequence)
    for override in state.overrides:
        if override.session_id == session_id:
            day = edit_day(day, override.operation, state.profile)
    return ScheduledSession(session_id, sequence, date, started_day is not None, day)
