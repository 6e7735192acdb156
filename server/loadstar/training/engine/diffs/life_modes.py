"""Operations that start or end a life mode."""

import datetime as dt
from dataclasses import replace

from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import EndLifeMode, StartLifeMode
from loadstar.training.engine.overrides import (
    LifeMode,
    Restriction,
    get_life_mode_on,
    get_unfinished_life_mode,
    list_unfinished_life_modes,
)
from loadstar.training.engine.state import PlanState

MAX_LIFE_MODE_DAYS = 90


def start_life_mode(state: PlanState, operation: StartLifeMode) -> PlanState:
    if operation.replaced_start_date:
        state = end_life_mode(state, EndLifeMode("end_life_mode", operation.replaced_start_date))
    life_mode = _build_life_mode(state, operation)
    for other in list_unfinished_life_modes(state.overrides, state.today):
        if other.start_date < life_mode.end_date and life_mode.start_date < other.end_date:
            state = _truncate_life_mode(state, other, life_mode.start_date)
            if other.mode != life_mode.mode and life_mode.end_date < other.end_date:
                state = state.add_overrides(_delay_life_mode(other, life_mode.end_date))
    return state.add_overrides(life_mode)


def end_life_mode(state: PlanState, operation: EndLifeMode) -> PlanState:
    """The days before today stay on record. A life mode that it interrupted takes the others."""
    life_mode = get_unfinished_life_mode(state.overrides, state.today, operation.start_date)
    if life_mode is None and operation.start_date:
        raise PlanError("That temporary plan has already ended or changed.")
    if life_mode is None:
        raise PlanError("You’re already on your usual plan.")
    state = _truncate_life_mode(state, life_mode, state.today)
    return _resume_interrupted(state, life_mode)


def _delay_life_mode(life_mode: LifeMode, start_date: dt.date) -> LifeMode:
    original_start_date = life_mode.original_start_date or life_mode.start_date
    return replace(life_mode, start_date=start_date, original_start_date=original_start_date)


def _resume_interrupted(state: PlanState, ended: LifeMode) -> PlanState:
    """Start the life mode that `ended` delayed as early as the freed days allow."""
    delayed = get_unfinished_life_mode(state.overrides, state.today, ended.end_date)
    if delayed is None or delayed.original_start_date is None:
        return state
    state = state.remove_overrides(delayed)
    start_date = max(state.today, ended.start_date, delayed.original_start_date)
    previous = get_life_mode_on(state.overrides, start_date - ONE_DAY)
    if previous and _is_earlier_part(previous, delayed) and state.today < previous.end_date:
        return state.remove_overrides(previous).add_overrides(
            replace(previous, end_date=delayed.end_date)
        )
    return state.add_overrides(replace(delayed, start_date=start_date))


def _is_earlier_part(life_mode: LifeMode, delayed: LifeMode) -> bool:
    original_start_date = life_mode.original_start_date or life_mode.start_date
    return (life_mode.mode, original_start_date) == (delayed.mode, delayed.original_start_date)


def _truncate_life_mode(state: PlanState, life_mode: LifeMode, end_date: dt.date) -> PlanState:
    """Removes `life_mode` if it has no day before `end_date`."""
    state = state.remove_overrides(life_mode)
    if life_mode.start_date < end_date:
        return state.add_overrides(replace(life_mode, end_date=end_date))
    return state


def _build_life_mode(state: PlanState, operation: StartLifeMode) -> LifeMode:
    start_date = max(operation.start_date, state.today)
    if operation.end_date <= start_date:
        bound = "today" if start_date == state.today else "the day it starts"
        message = f"Pick a return date after {bound}."
        raise PlanError(message, field_errors={"end_date": message})
    if (operation.end_date - state.today).days > MAX_LIFE_MODE_DAYS:
        message = f"Pick a return date within {MAX_LIFE_MODE_DAYS} days. You can extend it later."
        raise PlanError(message, field_errors={"end_date": message})
    if operation.is_full_rest and operation.mode != LifeModeKind.ILLNESS:
        raise PlanError("Full rest is for when you’re ill.")

    restriction = _select_restriction(state, operation, start_date)
    return LifeMode(
        operation.mode, start_date, operation.end_date, operation.is_full_rest, restriction
    )


def _select_restriction(
    state: PlanState, operation: StartLifeMode, start_date: dt.date
) -> Restriction | None:
    if operation.equipment is not None:
        return state.create_restriction(equipment=frozenset(operation.equipment))
    # A user who falls ill on a trip still has only the equipment that is there.
    overlapped = get_life_mode_on(state.overrides, start_date)
    if overlapped and operation.mode != LifeModeKind.TRAVEL and not operation.is_full_rest:
        return overlapped.restriction
    return None
