"""The before and after that a proposal card shows."""

import datetime as dt
from dataclasses import dataclass, replace

from loadstar.training.engine import operations as ops
from loadstar.training.engine.adjustments import PERIOD_ADJUSTMENTS, Adjustment
from loadstar.training.engine.coverage import describe_equipment_gaps
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.diffs.periods import DELOAD_DURATION
from loadstar.training.engine.exercise_changes import ExerciseChange, list_exercise_changes
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import Diff, DiffScope
from loadstar.training.engine.overrides import (
    Deload,
    get_life_mode_on,
    get_unfinished_life_mode,
    list_period_adjustments,
    list_unfinished_life_modes,
    select_overrides,
)
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.prescribing import calculate_targets
from loadstar.training.engine.profile import TrainingProfile
from loadstar.training.engine.resolution import resolve_session
from loadstar.training.engine.schedule import (
    ScheduledSession,
    schedule_sample_week,
    schedule_sessions,
)
from loadstar.training.engine.state import PlanState
from loadstar.training.engine.timing import get_rest_periods
from loadstar.training.engine.volume import count_direct_sets


@dataclass(frozen=True)
class SessionSummary:
    name: str
    # Both leave out paused exercises.
    working_set_count: int
    estimated_minutes: int


@dataclass(frozen=True)
class PlanSummary:
    """One session for a session-scoped diff, otherwise one week."""

    sessions: tuple[SessionSummary, ...]
    working_set_count: int
    minutes_per_session: int
    weekdays: tuple[int, ...]


@dataclass(frozen=True)
class SessionDateChange:
    session_name: str
    before: dt.date
    # None if the session is skipped.
    after: dt.date | None


@dataclass(frozen=True)
class Comparison:
    before: PlanSummary
    after: PlanSummary
    changes: tuple[ExerciseChange, ...]
    # The diff's session first, then any others of the same week that it displaces.
    date_changes: tuple[SessionDateChange, ...]
    # Effects that no row shows: what the equipment cannot train, and shorter rests.
    notices: tuple[str, ...]


def compare_plans(before: PlanState, after: PlanState, diff: Diff) -> Comparison:
    sample_date = _get_sample_date(before, after, diff)
    if any(isinstance(operation, ops.StartLifeMode) for operation in diff.operations):
        # A changed life mode is shown beside the usual week too.
        before = before.remove_overrides(
            *list_unfinished_life_modes(before.overrides, before.today)
        )
    sessions_before, profile_before = _resolve_sessions(before, diff, sample_date)
    sessions_after, profile_after = _resolve_sessions(after, diff, sample_date)

    for operation in diff.operations:
        if isinstance(operation, ops.StartLifeMode):
            sessions_after = _restore_usual_sessions(
                after, operation, sessions_before, sessions_after
            )

    summarized_before = sessions_before
    if regions := {
        item.body_region for item in diff.operations if isinstance(item, ops.CoverInjury)
    }:
        # The totals are those from before the injury, or the substitutes would seem to add work.
        profile = replace(before.profile, injured_regions=before.profile.injured_regions - regions)
        summarized_before, _ = _resolve_sessions(
            replace(before, profile=profile), diff, sample_date
        )

    changes_dates = any(isinstance(item, ops.DateOperation) for item in diff.operations)
    return Comparison(
        before=_summarize_sessions(before, summarized_before),
        after=_summarize_sessions(after, sessions_after),
        changes=list_exercise_changes(sessions_before, sessions_after, diff)
        if sessions_after
        else (),
        date_changes=_list_date_changes(before, after, diff) if changes_dates else (),
        notices=(
            *_list_notices(profile_before, profile_after),
            *_describe_lost_muscles(before, after, diff),
        ),
    )


def _restore_usual_sessions(
    state: PlanState,
    life_mode: ops.StartLifeMode,
    usual_sessions: list[ResolvedSession],
    scaled_sessions: list[ResolvedSession],
) -> list[ResolvedSession]:
    """`scaled_sessions`, with the usual session for each template day that `life_mode` misses."""
    sessions = schedule_sessions(state)
    # Beyond the schedule it is not known which days the life mode covers.
    if sessions[-1].date < life_mode.end_date:
        return scaled_sessions
    covered_names = {
        session.day.name
        for session in sessions
        if life_mode.start_date <= session.date < life_mode.end_date
    }
    usual_by_name = {session.name: session for session in usual_sessions}
    return [
        session if session.name in covered_names else usual_by_name.get(session.name, session)
        for session in scaled_sessions
    ]


def _list_notices(before: TrainingProfile, after: TrainingProfile) -> tuple[str, ...]:
    existing_gaps = describe_equipment_gaps(before)
    notices = [gap for gap in describe_equipment_gaps(after) if gap not in existing_gaps]
    rests_before, rests_after = (get_rest_periods(item.session_minutes) for item in (before, after))
    if rests_after.compound_seconds < rests_before.compound_seconds:
        notices.append("Rests between sets get shorter, so that more of your sets fit.")
    return tuple(notices)


def _describe_lost_muscles(before: PlanState, after: PlanState, diff: Diff) -> list[str]:
    """A notice if an exclusion found no replacement for any of a muscle's exercises."""
    if not any(
        isinstance(item, ops.ExcludeExercises) and item.should_replace for item in diff.operations
    ):
        return []
    remaining_counts = count_direct_sets(after.template.days)
    muscles = [
        item for item in count_direct_sets(before.template.days) if not remaining_counts[item]
    ]
    if not muscles:
        return []
    return [f"With your equipment, that leaves no direct exercise for your {format_list(muscles)}."]


def _get_sample_date(before: PlanState, after: PlanState, diff: Diff) -> dt.date | None:
    """A date inside the period that `diff` starts or ends, if there is one."""
    for operation in diff.operations:
        if isinstance(operation, ops.ChangeEmphasis):
            return _find_next_usual_date(after)
        if isinstance(operation, ops.StartDeload):
            return select_overrides(after.overrides, Deload)[-1].end_date - DELOAD_DURATION
        if isinstance(operation, ops.StartLifeMode):
            return max(operation.start_date, after.today)
        if isinstance(operation, ops.EndLifeMode):
            ended = get_unfinished_life_mode(before.overrides, before.today, operation.start_date)
            return max(ended.start_date, before.today) if ended else None
    return None


def _find_next_usual_date(state: PlanState) -> dt.date:
    """The first date after today with no life mode or deload."""
    date = state.today + ONE_DAY
    while list_period_adjustments(state.overrides, date):
        date += ONE_DAY
    return date


def _resolve_sessions(
    state: PlanState, diff: Diff, sample_date: dt.date | None
) -> tuple[list[ResolvedSession], TrainingProfile]:
    """The sessions that the card shows, and the profile that they are planned for."""
    scheduled = schedule_sessions(state)
    if sample_date is None:
        selected = _select_sessions(scheduled, diff)
    else:
        life_mode = get_life_mode_on(state.overrides, sample_date)
        is_resting = life_mode is not None and life_mode.is_full_rest
        selected = [] if is_resting else schedule_sample_week(state, sample_date)
        scheduled = selected
    targets = calculate_targets(state, scheduled)
    sessions = [resolve_session(state, session, targets) for session in selected]
    return sessions, selected[-1].profile if selected else state.profile


def _select_sessions(sessions: list[ScheduledSession], diff: Diff) -> list[ScheduledSession]:
    """The diff's session and, for template scope, the next session of each other template day.

    Sessions in the same life mode or deload as the diff's are preferred, so that one card does not
    mix scaled and usual set counts.
    """
    # An injury's substitutes reach the session in progress, which is the one that matters most.
    is_cover = any(isinstance(operation, ops.CoverInjury) for operation in diff.operations)
    selected = {
        session.day.name: session
        for session in sessions
        if session.id == diff.session_id or (is_cover and session.is_started)
    }
    if diff.scope == DiffScope.TEMPLATE:
        periods = [_get_period_adjustments(session) for session in selected.values()]
        for session in sorted(
            sessions, key=lambda item: _get_period_adjustments(item) not in periods
        ):
            if not session.is_started:
                selected.setdefault(session.day.name, session)
    return list(selected.values())


def _get_period_adjustments(session: ScheduledSession) -> frozenset[Adjustment]:
    return PERIOD_ADJUSTMENTS.intersection(session.adjustments)


def _summarize_sessions(state: PlanState, sessions: list[ResolvedSession]) -> PlanSummary:
    summaries = tuple(
        SessionSummary(
            session.name,
            sum(item.working_set_count for item in session.exercises if not item.is_paused),
            session.estimated_minutes,
        )
        for session in sessions
    )
    total_minutes = sum(summary.estimated_minutes for summary in summaries)
    return PlanSummary(
        sessions=summaries,
        working_set_count=sum(summary.working_set_count for summary in summaries),
        minutes_per_session=round(total_minutes / max(1, len(summaries))),
        weekdays=state.profile.weekdays,
    )


def _list_date_changes(
    before: PlanState, after: PlanState, diff: Diff
) -> tuple[SessionDateChange, ...]:
    new_dates = {session.id: session.date for session in schedule_sessions(after)}
    moved = [item for item in schedule_sessions(before) if new_dates.get(item.id) != item.date]
    moved.sort(key=lambda session: session.id != diff.session_id)
    return tuple(
        SessionDateChange(session.day.name, session.date, new_dates.get(session.id))
        for session in moved[: len(before.template.days)]
        if session.id == diff.session_id or session.id in new_dates
    )
