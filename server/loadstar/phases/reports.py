"""Derives a weekly report's pace from the weigh-ins, at the check and after a late sync."""

import datetime as dt
import uuid
from collections.abc import Mapping

from sqlalchemy.orm import Session

from loadstar.events.publishing import EventTopic, publish_event
from loadstar.phases.models import Phase, PhaseReport
from loadstar.phases.queries import get_active_phase
from loadstar.phases.rules import pace
from loadstar.profiles.service import require_profile
from loadstar.training.engine.dates import ONE_WEEK
from loadstar.weigh_ins.queries import load_plausible_weights

# The longest rule compares a report's week with the two before it.
MEASURED_PERIOD = 3 * ONE_WEEK


def set_report_pace(
    report: PhaseReport, phase: Phase, weights: Mapping[dt.date, float], *, is_paused: bool
) -> None:
    rate = pace.calculate_rate(weights, report.date)
    report.pace = pace.judge_pace(
        phase.goal,
        phase.target_rate_percent,
        rate,
        phase_age=report.date - phase.start_date,
        was_ill=is_paused,
    )
    judged_rate = rate if report.pace in pace.VERDICTS else None
    report.average_kg = pace.calculate_week_average(weights, report.date)
    report.rate_percent = judged_rate.percent if judged_rate else None
    report.is_early_estimate = judged_rate is not None and judged_rate.is_early_estimate


def revise_reports(db: Session, user_id: uuid.UUID) -> None:
    """Update the running phase's reports after its weigh-ins change. Targets stay as they are."""
    phase = get_active_phase(db, user_id)
    if phase is None or not phase.reports:
        return
    latest, earliest = phase.reports[0], phase.reports[-1]
    weights = load_plausible_weights(db, user_id, earliest.date - MEASURED_PERIOD, latest.date)
    if require_profile(db, user_id).is_glp1_mode:
        latest.is_losing_too_fast = pace.is_losing_too_fast(weights, latest.date)
    for report in phase.reports:
        set_report_pace(report, phase, weights, is_paused=report.pace == pace.Pace.PAUSED)
    if any(map(db.is_modified, phase.reports)):
        publish_event(db, user_id, EventTopic.PHASES)
