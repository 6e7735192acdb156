"""Reviews a user's week: the pace of their phase, and their calorie target."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.nutrition.targets.service import (
    calculate_carried_tdee,
    get_calorie_target,
    save_calorie_target,
)
from loadstar.nutrition.targets.tdee import smooth_tdee, step_tdee
from loadstar.phases.measurements import load_tdee_estimate, load_weights
from loadstar.phases.models import Phase, PhaseReport
from loadstar.phases.queries import get_active_phase, load_strength_trend, was_ill
from loadstar.phases.reports import set_report_pace
from loadstar.phases.rules import pace
from loadstar.phases.rules.goals import PhaseGoal, calculate_target_kcal
from loadstar.phases.rules.strength import StrengthTrend
from loadstar.phases.service import enforce_limits
from loadstar.profiles.models import Profile
from loadstar.profiles.service import require_profile

# A verdict compares two 7-day means, and illness distorts either.
COMPARED_PERIOD = dt.timedelta(days=13)


@dataclass(frozen=True)
class TargetChange:
    kcal: int
    kcal_change: int


@dataclass(frozen=True)
class WeeklyCheck:
    is_losing_too_fast: bool = False
    # None before the first phase.
    target: TargetChange | None = None
    # The phase that was reported on, or that a limit ended.
    phase: Phase | None = None


def check_week(db: Session, user: User, sunday: dt.date, now: dt.datetime) -> WeeklyCheck:
    """Review the week that ends on `sunday`. Requires the lock on `user`."""
    if ended_phase := enforce_limits(db, user, now):
        return WeeklyCheck(phase=ended_phase)
    profile, phase = require_profile(db, user.id), get_active_phase(db, user.id)
    if phase and phase.start_date >= sunday:
        return WeeklyCheck()

    weights = load_weights(db, user.id, sunday)
    is_paused = was_ill(db, user.id, sunday - COMPARED_PERIOD, sunday)
    is_too_fast = profile.is_glp1_mode and pace.is_losing_too_fast(weights, sunday)
    has_fast_loss = profile.is_glp1_mode and pace.has_recent_fast_loss(weights, sunday)
    report = _measure_week(db, phase, weights, sunday, is_paused=is_paused) if phase else None
    # The target never moves in a way that speeds up a phase that is already ahead.
    ahead_goal = phase.goal if phase and report and report.pace == pace.Pace.AHEAD else None
    # The first week's change of weight is largely water, which would read as expenditure.
    is_settling = report is not None and report.pace == pace.Pace.TOO_EARLY and not has_fast_loss
    target = _adapt_target(
        db,
        profile,
        phase,
        get_local_date(user, now),
        can_fall=not (is_settling or is_paused or has_fast_loss or ahead_goal == PhaseGoal.CUT),
        can_rise=not (is_settling or ahead_goal == PhaseGoal.BULK),
    )
    if phase and report and target:
        report.kcal, report.kcal_change = target.kcal, target.kcal_change
        report.is_losing_too_fast = is_too_fast
        phase.reports.insert(0, report)
    if target:
        publish_event(db, user.id, EventTopic.PHASES)
    return WeeklyCheck(is_too_fast, target, phase)


def _measure_week(
    db: Session, phase: Phase, weights: dict[dt.date, float], sunday: dt.date, *, is_paused: bool
) -> PhaseReport:
    """An unsaved report with the pace and the strength trend."""
    strength_trend = load_strength_trend(db, phase.user_id, sunday)
    report = PhaseReport(date=sunday, is_strength_falling=strength_trend == StrengthTrend.FALLING)
    set_report_pace(report, phase, weights, is_paused=is_paused)
    return report


def _adapt_target(
    db: Session,
    profile: Profile,
    phase: Phase | None,
    today: dt.date,
    *,
    can_fall: bool,
    can_rise: bool,
) -> TargetChange | None:
    """Move the target towards the estimated TDEE. Before the first phase there is none to move."""
    current = get_calorie_target(db, profile.user_id, today)
    if current is None:
        return None
    carried_kcal = calculate_carried_tdee(db, profile, today)
    estimated_kcal = load_tdee_estimate(db, profile, today) or carried_kcal
    tdee_kcal = step_tdee(current.tdee_kcal, smooth_tdee(carried_kcal, estimated_kcal))
    is_allowed = can_fall if tdee_kcal < current.tdee_kcal else can_rise
    if tdee_kcal == current.tdee_kcal or not is_allowed:
        return TargetChange(current.kcal, 0)
    kcal = calculate_target_kcal(tdee_kcal, phase.offset_kcal if phase else 0, profile.sex)
    change = TargetChange(kcal, kcal - current.kcal)
    save_calorie_target(db, profile, today, kcal=kcal, tdee_kcal=tdee_kcal)
    return change
