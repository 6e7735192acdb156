"""Assigns the rotation of template days to dates, and applies the overrides to each session.

A session is identified by its sequence number in the rotation, not by its date. Unstarted sessions
fill the coming training dates in order, so a missed session is the next one offered.
"""

import datetime as dt
import itertools
from dataclasses import dataclass, replace
from uuid import UUID, uuid5

from loadstar.exercises.types import BodyRegion
from loadstar.training.engine.adjustments import Adjustment, LifeModeKind
from loadstar.training.engine.coverage import can_pull
from loadstar.training.engine.dates import list_training_dates
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import AddExercise, ExerciseOperation
from loadstar.training.engine.overrides import (
    DateChange,
    InjuryCover,
    LifeMode,
    Restriction,
    SessionEdit,
    SessionLimit,
    get_life_mode_on,
    list_period_adjustments,
    select_overrides,
)
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.substitution import (
    replace_back_accessory_with_pull,
    restrict_day,
    restrict_profile,
)
from loadstar.training.engine.template import TemplateDay, apply_session_edits


@dataclass(frozen=True)
class ScheduledSession:
    id: UUID
    sequence: int
    date: dt.date
    is_started: bool
    # With the session's overrides applied.
    day: TemplateDay
    # The user's profile with the equipment and the minutes that this session has.
    profile: TrainingProfile
    adjustments: tuple[Adjustment, ...]
    # `day` is `unedited_day` with `edits` applied in order.
    unedited_day: TemplateDay
    edits: tuple[ExerciseOperation, ...]
    # The exercises that the user added after the start. The time limit leaves them out.
    extra_exercise_ids: frozenset[str]
    # The injuries known to its overrides. Their exercises are the first to go when time is short.
    injured_regions: frozenset[BodyRegion]


def schedule_sessions(state: PlanState) -> list[ScheduledSession]:
    """The sessions in progress, then the unstarted ones in date order."""
    builder = _SessionBuilder(state)
    sessions = [
        builder.build_session(started.sequence, started.date, started.template_day)
        for started in state.started_sessions
        if started.template_day
    ]
    sessions += [builder.build_session(sequence, date) for date, sequence in _assign_dates(state)]
    return _mark_return_from_illness(state, sessions)


def schedule_sample_week(state: PlanState, date: dt.date) -> list[ScheduledSession]:
    """One session for each template day, as each would be if it fell on `date`."""
    builder = _SessionBuilder(state)
    # Negative sequence numbers belong to no real session, so no edit applies to them.
    return [builder.build_session(index, date) for index in range(-len(state.template.days), 0)]


def get_open_session(state: PlanState, session_id: UUID | None) -> ScheduledSession:
    for session in schedule_sessions(state):
        if session.id == session_id:
            return session
    raise PlanError("That session is no longer open to changes.")


def _assign_dates(state: PlanState) -> list[tuple[dt.date, int]]:
    """(date, sequence) for each unstarted session, in date order."""
    started_dates = [started.date for started in state.started_sessions]
    dates = list_training_dates(state.profile.weekdays, state.today, started_dates, state.overrides)
    closed = {started.sequence for started in state.started_sessions} | state.skipped_sequences

    # Ordered by each session's latest change, so that the latest move to a date takes it.
    new_dates: dict[int, dt.date | None] = {}
    for change in select_overrides(state.overrides, DateChange):
        if change.sequence >= state.first_unstarted_sequence and change.sequence not in closed:
            new_dates.pop(change.sequence, None)
            new_dates[change.sequence] = change.new_date
    closed |= {sequence for sequence, date in new_dates.items() if date is None}
    moved = {date: sequence for sequence, date in new_dates.items() if date in dates}
    rotation = (
        sequence
        for sequence in itertools.count(state.first_unstarted_sequence)
        if sequence not in closed and sequence not in moved.values()
    )
    return [(date, moved[date] if date in moved else next(rotation)) for date in dates]


def _mark_return_from_illness(
    state: PlanState, sessions: list[ScheduledSession]
) -> list[ScheduledSession]:
    """Lighten the first session after each illness, unless one has been performed since."""
    life_modes = select_overrides(state.overrides, LifeMode)
    illnesses = [item for item in life_modes if item.mode == LifeModeKind.ILLNESS]
    returns = [_find_return_session(state, sessions, item.end_date) for item in illnesses]
    return_ids = {
        session.id
        for session in returns
        if session and Adjustment.ILLNESS not in session.adjustments
    }
    return [
        replace(session, adjustments=(*session.adjustments, Adjustment.RETURN_FROM_ILLNESS))
        if session.id in return_ids
        else session
        for session in sessions
    ]


def _find_return_session(
    state: PlanState, sessions: list[ScheduledSession], end_date: dt.date
) -> ScheduledSession | None:
    """The first session from `end_date`, or None if another has been performed since."""
    first = next((session for session in sessions if session.date >= end_date), None)
    has_returned = first is None or any(
        performance.date >= end_date and performance.session_id != first.id
        for history in state.histories.values()
        for performance in history.recent
    )
    return None if has_returned else first


class _SessionBuilder:
    def __init__(self, state: PlanState) -> None:
        self._state = state
        # Substitution searches the catalogue, and the same day recurs every week.
        self._restricted_days: dict[tuple[TemplateDay, tuple[Restriction, ...]], TemplateDay] = {}

    def build_session(
        self, sequence: int, date: dt.date, started_day: TemplateDay | None = None
    ) -> ScheduledSession:
        state = self._state
        session_id = uuid5(state.program_id, str(sequence))
        limits = select_overrides(state.overrides, SessionLimit)
        limits = [limit for limit in limits if limit.session_id == session_id]
        restrictions = self._list_restrictions(date, limits)
        restricted_profile = restrict_profile(state.profile, restrictions)

        day = started_day or state.template.get_day(sequence)
        if restrictions:
            if (day, restrictions) not in self._restricted_days:
                self._restricted_days[day, restrictions] = self._restrict_day(
                    day, restricted_profile
                )
            day = self._restricted_days[day, restrictions]
        session_edits = select_overrides(state.overrides, SessionEdit)
        session_edits = [edit for edit in session_edits if edit.session_id == session_id]
        edits = tuple(edit.operation for edit in session_edits)

        minute_limits = [limit.max_minutes for limit in limits if limit.max_minutes]
        profile = replace(
            state.profile,
            equipment=restricted_profile.equipment,
            session_minutes=min([state.profile.session_minutes, *minute_limits[-1:]]),
        )
        return ScheduledSession(
            id=session_id,
            sequence=sequence,
            date=date,
            is_started=started_day is not None,
            day=apply_session_edits(day, edits, profile),
            profile=profile,
            adjustments=self._list_adjustments(date, limits),
            unedited_day=day,
            edits=edits,
            extra_exercise_ids=_collect_extra_ids(state, session_id),
            injured_regions=restricted_profile.injured_regions.union(
                *(limit.injured_regions for limit in limits)
            ),
        )

    def _restrict_day(self, day: TemplateDay, profile: TrainingProfile) -> TemplateDay:
        home_profile = replace(profile, equipment=self._state.profile.equipment)
        if not can_pull(home_profile) and can_pull(profile):
            day = replace_back_accessory_with_pull(day, profile)
        return restrict_day(day, profile)

    def _list_restrictions(
        self, date: dt.date, limits: list[SessionLimit]
    ) -> tuple[Restriction, ...]:
        life_mode = get_life_mode_on(self._state.overrides, date)
        restrictions = [
            *(cover.restriction for cover in select_overrides(self._state.overrides, InjuryCover)),
            life_mode.restriction if life_mode else None,
            *(limit.restriction for limit in limits),
        ]
        return tuple(restriction for restriction in restrictions if restriction)

    def _list_adjustments(
        self, date: dt.date, limits: list[SessionLimit]
    ) -> tuple[Adjustment, ...]:
        applies = {
            Adjustment.LOW_ENERGY: any(limit.is_low_energy for limit in limits),
            Adjustment.SHORTENED: any(limit.max_minutes for limit in limits),
            Adjustment.LIMITED_EQUIPMENT: any(limit.restriction for limit in limits),
        }
        adjustments = [adjustment for adjustment, is_applied in applies.items() if is_applied]
        return (*list_period_adjustments(self._state.overrides, date), *adjustments)


def _collect_extra_ids(state: PlanState, session_id: UUID) -> frozenset[str]:
    """The exercises added mid-session since the session's latest requested time limit."""
    exercise_ids: set[str] = set()
    for override in state.overrides:
        match override:
            case SessionLimit(max_minutes=int()) if override.session_id == session_id:
                exercise_ids.clear()
            case SessionEdit(operation=AddExercise() as addition, is_mid_session=True):
                if override.session_id == session_id:
                    exercise_ids.add(addition.exercise_id)
    return frozenset(exercise_ids)
