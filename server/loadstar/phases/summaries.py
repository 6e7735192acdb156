"""The state of a running phase: its pace, and what to do about it."""

import datetime as dt
from dataclasses import replace

from sqlalchemy.orm import Session

from loadstar.nutrition.targets.service import get_daily_targets, get_tdee_in_use
from loadstar.phases import texts
from loadstar.phases.measurements import load_average_kg, load_confirmed_kg
from loadstar.phases.models import Phase
from loadstar.phases.queries import list_phases, was_ill
from loadstar.phases.rules.endings import MAX_CUT_WEEK_COUNT, EndReason, WeekResult, find_end_reason
from loadstar.phases.rules.goals import PhaseGoal, find_limit
from loadstar.phases.rules.pace import (
    GLP1_MAX_LOSS_PERCENT,
    TOLERANCE_PERCENT,
    Pace,
    find_first_report_date,
    find_first_verdict_date,
)
from loadstar.phases.schemas import (
    ActivePhaseResponse,
    PastPhaseResponse,
    PhaseAdvice,
    PhasesResponse,
    PhaseSummary,
    ReportResponse,
)
from loadstar.profiles.models import Profile
from loadstar.profiles.service import build_body
from loadstar.training.engine.dates import ONE_DAY


def describe_phases(db: Session, profile: Profile, today: dt.date) -> PhasesResponse:
    phases = list_phases(db, profile.user_id)
    active = next((phase for phase in phases if phase.end_date is None), None)
    return PhasesResponse(
        active=describe_active_phase(db, profile, active, today) if active else None,
        past=[PastPhaseResponse.model_validate(phase) for phase in phases if phase.end_date],
    )


def describe_active_phase(
    db: Session, profile: Profile, phase: Phase, today: dt.date
) -> ActivePhaseResponse:
    return ActivePhaseResponse(
        summary=summarize_phase(db, profile, phase, today),
        targets=get_daily_targets(db, profile, today),
        tdee_kcal=get_tdee_in_use(db, profile, today),
        current_kg=load_average_kg(db, profile, today),
        tolerance_percent=TOLERANCE_PERCENT,
        first_report_date=find_first_report_date(phase.start_date),
        first_verdict_date=find_first_verdict_date(phase.start_date),
        emphasis_text=texts.EMPHASIS_TEXTS[phase.goal],
        end_rule_text=texts.END_RULE_TEXTS[phase.goal],
        next_step_text=texts.NEXT_STEP_TEXTS[phase.goal],
        reports=[ReportResponse.model_validate(report) for report in phase.reports],
    )


def summarize_phase(db: Session, profile: Profile, phase: Phase, today: dt.date) -> PhaseSummary:
    # A verdict from before an illness does not return when the illness ends.
    checked_date = phase.reports[0].date if phase.reports else phase.start_date
    is_ill = was_ill(db, phase.user_id, min(checked_date + ONE_DAY, today), today)
    report = phase.reports[0] if phase.reports and not is_ill else None
    pace_without_report = Pace.PAUSED if is_ill else Pace.TOO_EARLY
    pace = report.pace if report else pace_without_report
    return PhaseSummary(
        id=phase.id,
        goal=phase.goal,
        start_date=phase.start_date,
        start_kg=phase.start_kg,
        planned_week_count=MAX_CUT_WEEK_COUNT if phase.goal == PhaseGoal.CUT else None,
        target_rate_percent=phase.target_rate_percent,
        pace=pace,
        rate_percent=report.rate_percent if report else None,
        is_early_estimate=report.is_early_estimate if report else False,
        advice=_choose_advice(db, profile, phase, pace, today),
    )


def load_end_reason(
    db: Session, profile: Profile, phase: Phase, today: dt.date
) -> EndReason | None:
    """Why `phase` should end, or None while it should go on."""
    limit = find_limit(
        phase.goal,
        replace(build_body(profile, today), weight_kg=load_confirmed_kg(db, profile)),
        get_tdee_in_use(db, profile, today),
        is_glp1_mode=profile.is_glp1_mode,
    )
    weeks = [
        WeekResult(item.date, item.pace, item.rate_percent, item.is_strength_falling)
        for item in phase.reports
    ]
    return find_end_reason(
        phase.goal,
        phase.target_rate_percent,
        weeks,
        phase_age=today - phase.start_date,
        limit=limit,
    )


def _choose_advice(
    db: Session, profile: Profile, phase: Phase, pace: Pace, today: dt.date
) -> PhaseAdvice | None:
    if profile.is_glp1_mode and phase.reports and phase.reports[0].is_losing_too_fast:
        return texts.ILLNESS_FOOD_ADVICE if pace == Pace.PAUSED else texts.MORE_FOOD_ADVICE
    if reason := load_end_reason(db, profile, phase, today):
        return texts.write_end_advice(phase.goal, reason, is_glp1_mode=profile.is_glp1_mode)
    rate_percent = phase.reports[0].rate_percent if phase.reports and pace != Pace.PAUSED else None
    if profile.is_glp1_mode and rate_percent is not None and rate_percent < -GLP1_MAX_LOSS_PERCENT:
        return texts.FAST_WEEK_ADVICE
    return None
