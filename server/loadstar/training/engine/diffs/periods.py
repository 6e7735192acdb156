"""Operations that start or end a deload, an injury's cover, a life mode or an emphasis."""

import datetime as dt
from dataclasses import replace

from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs.life_modes import end_life_mode, start_life_mode
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    ChangeEmphasis,
    CoverInjury,
    EndInjuryCover,
    EndLifeMode,
    PeriodOperation,
    StartDeload,
    StartLifeMode,
)
from loadstar.training.engine.overrides import (
    Deload,
    Emphasis,
    InjuryCover,
    InjuryReturn,
    get_emphasis_on,
    select_overrides,
)
from loadstar.training.engine.schedule import schedule_sessions
from loadstar.training.engine.state import PlanState

DELOAD_DURATION = dt.timedelta(days=7)


def apply_period_operation(state: PlanState, operation: PeriodOperation) -> PlanState:
    match operation:
        case StartDeload():
            return _start_deload(state)
        case CoverInjury():
            return _cover_injury(state, operation.body_region)
        case EndInjuryCover():
            if operation.body_region in state.profile.injured_regions:
                raise PlanError("That injury is still on record.")
            state = _remove_cover(state, operation.body_region).refresh_restrictions()
            return state.add_overrides(InjuryReturn(operation.body_region, state.today))
        case StartLifeMode():
            return start_life_mode(state, operation)
        case EndLifeMode():
            return end_life_mode(state, operation)


def change_emphasis(state: PlanState, operation: ChangeEmphasis) -> PlanState:
    """A session in progress keeps the emphasis that it started with."""
    date = state.today + ONE_DAY if schedule_sessions(state)[0].is_started else state.today
    for emphasis in select_overrides(state.overrides, Emphasis):
        if emphasis.end_date > date:
            state = state.remove_overrides(emphasis)
            if emphasis.start_date < date:
                state = state.add_overrides(replace(emphasis, end_date=date))
    if operation.emphasis is None:
        return state
    return state.add_overrides(Emphasis(operation.emphasis, date, initial_days=state.template.days))


def restart_emphasis(state: PlanState) -> PlanState:
    """Make a running emphasis choose its exercises from the present template."""
    emphasis = get_emphasis_on(state.overrides, state.today + ONE_DAY)
    if emphasis is None:
        return state
    return change_emphasis(state, ChangeEmphasis("change_emphasis", emphasis.emphasis))


def _start_deload(state: PlanState) -> PlanState:
    if any(state.today < item.end_date for item in select_overrides(state.overrides, Deload)):
        raise PlanError("You already have a lighter week planned.")
    sessions = schedule_sessions(state)
    next_date = min(session.date for session in sessions if not session.is_started)
    # From today, so that starting the next session early keeps it lighter.
    start_date = state.today + ONE_DAY if sessions[0].is_started else state.today
    return state.add_overrides(Deload(start_date, next_date + DELOAD_DURATION))


def _cover_injury(state: PlanState, body_region: BodyRegion) -> PlanState:
    if body_region not in state.profile.injured_regions:
        raise PlanError("That injury is no longer on record.")
    restriction = state.create_restriction(body_regions=frozenset({body_region}))
    return _remove_cover(state, body_region).add_overrides(InjuryCover(body_region, restriction))


def _remove_cover(state: PlanState, body_region: BodyRegion) -> PlanState:
    covers = select_overrides(state.overrides, InjuryCover)
    return state.remove_overrides(*(item for item in covers if item.body_region == body_region))
