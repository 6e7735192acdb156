"""Operations on one whole session."""

import datetime as dt
from uuid import UUID

from loadstar.training.engine.dates import HORIZON_DAYS
from loadstar.training.engine.diffs.validation import validate_weekdays
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    DateOperation,
    ExchangeSessions,
    LightenSession,
    LimitEquipment,
    MoveSession,
    SessionOperation,
    ShortenSession,
    SkipSession,
)
from loadstar.training.engine.overrides import (
    DateChange,
    SessionLimit,
    get_life_mode_on,
)
from loadstar.training.engine.schedule import ScheduledSession, get_open_session, schedule_sessions
from loadstar.training.engine.state import PlanState


def apply_session_operation(
    state: PlanState, session_id: UUID | None, operation: SessionOperation
) -> PlanState:
    session = get_open_session(state, session_id)
    if session.is_started and isinstance(operation, DateOperation):
        raise PlanError("That session is under way. Finish it, or discard it first.")

    match operation:
        case ShortenSession():
            regions = state.profile.injured_regions
            limit = SessionLimit(session.id, operation.minutes, injured_regions=regions)
            return state.add_overrides(limit)
        case LightenSession():
            return state.add_overrides(SessionLimit(session.id, is_low_energy=True))
        case LimitEquipment():
            restriction = state.create_restriction(equipment=frozenset(operation.equipment))
            return state.add_overrides(SessionLimit(session.id, restriction=restriction))
        case SkipSession():
            if sum(not other.is_started for other in schedule_sessions(state)) == 1:
                raise PlanError("That’s your only planned session. Move it to another day instead.")
            return state.add_overrides(DateChange(session.sequence, session.date, None))
        case MoveSession():
            return state.add_overrides(_build_move(state, session, operation.date))
        case ExchangeSessions():
            return state.add_overrides(*_build_exchange(state, session, operation.date))


def _build_exchange(
    state: PlanState, session: ScheduledSession, date: dt.date
) -> tuple[DateChange, DateChange]:
    others = (item for item in schedule_sessions(state) if item.id != session.id)
    other = next((item for item in others if item.date == date and not item.is_started), None)
    if other is None:
        raise PlanError("There’s no other session waiting on that day.")
    return DateChange(session.sequence, None, date), DateChange(other.sequence, None, session.date)


def _build_move(state: PlanState, session: ScheduledSession, date: dt.date) -> DateChange:
    life_mode = get_life_mode_on(state.overrides, date)
    if not 0 <= (date - state.today).days <= HORIZON_DAYS:
        raise PlanError(f"Pick a day from today to {HORIZON_DAYS} days ahead.")
    if date == session.date:
        raise PlanError(f"{session.day.name} is already on that day.")
    if any(started.date == date for started in state.started_sessions):
        raise PlanError("You’ve already trained that day.")
    if life_mode and life_mode.is_full_rest:
        raise PlanError("You’re resting that day. End your rest early to train sooner.")
    validate_weekdays([date.weekday()], state.profile)

    is_taken = any(other.date == date for other in schedule_sessions(state))
    # Moving ahead of other sessions pushes them back, so the old date is still needed.
    freed_date = None if is_taken and date < session.date else session.date
    move = DateChange(session.sequence, freed_date, date)
    if all(other.date != date for other in schedule_sessions(state.add_overrides(move))):
        raise PlanError("That day is for recovering from your extra session. Pick a later one.")
    return move
