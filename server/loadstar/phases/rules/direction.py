"""Recommends the goal of the next phase."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from loadstar.phases.rules.body_fat import BodyFatBand
from loadstar.phases.rules.goals import Limit, PhaseGoal
from loadstar.phases.rules.strength import StrengthTrend

SETUP_WINDOW = dt.timedelta(days=14)
SETUP_WEIGH_IN_COUNT = 3
FAST_LOSS_PERCENT = -1.0
# A cut of at least LONG_CUT is followed by DIET_BREAK at maintenance.
LONG_CUT = dt.timedelta(weeks=8)
DIET_BREAK = dt.timedelta(weeks=2)


class Rationale(StrEnum):
    HIGH_BODY_FAT = "high_body_fat"
    LEAN_AND_STALLING = "lean_and_stalling"
    LEAN_AND_NOT_STALLING = "lean_and_not_stalling"
    MODERATE_BODY_FAT = "moderate_body_fat"
    ALREADY_LOSING = "already_losing"
    DIET_BREAK = "diet_break"


@dataclass(frozen=True)
class Evidence:
    band: BodyFatBand
    # Percent of bodyweight a week. None if the weigh-ins show no trend yet.
    rate_percent: float | None
    strength: StrengthTrend
    is_diet_break_due: bool = False


@dataclass(frozen=True)
class Recommendation:
    goal: PhaseGoal
    cause: Rationale | Limit


def count_setup_weigh_ins(kg_by_date: Mapping[dt.date, float], today: dt.date) -> int:
    return sum(today - SETUP_WINDOW < date <= today for date in kg_by_date)


def is_diet_break_due(cut_start_date: dt.date, cut_end_date: dt.date, today: dt.date) -> bool:
    return cut_end_date - cut_start_date >= LONG_CUT and today - cut_end_date < DIET_BREAK


def recommend_goal(evidence: Evidence, limits: Mapping[PhaseGoal, Limit]) -> Recommendation:
    """`limits` holds the goals that are unavailable."""
    if Limit.UNDER_18 in limits.values():
        return Recommendation(PhaseGoal.MAINTAIN, Limit.UNDER_18)
    preferred = _choose_goal(evidence)
    if limit := limits.get(preferred.goal):
        return Recommendation(PhaseGoal.MAINTAIN, limit)
    return preferred


def _choose_goal(evidence: Evidence) -> Recommendation:
    if evidence.is_diet_break_due:
        return Recommendation(PhaseGoal.MAINTAIN, Rationale.DIET_BREAK)
    if evidence.band == BodyFatBand.HIGH:
        if evidence.rate_percent is not None and evidence.rate_percent < FAST_LOSS_PERCENT:
            return Recommendation(PhaseGoal.MAINTAIN, Rationale.ALREADY_LOSING)
        return Recommendation(PhaseGoal.CUT, Rationale.HIGH_BODY_FAT)
    if evidence.band == BodyFatBand.MODERATE:
        return Recommendation(PhaseGoal.MAINTAIN, Rationale.MODERATE_BODY_FAT)
    if evidence.strength in (StrengthTrend.STALLING, StrengthTrend.FALLING):
        return Recommendation(PhaseGoal.BULK, Rationale.LEAN_AND_STALLING)
    return Recommendation(PhaseGoal.MAINTAIN, Rationale.LEAN_AND_NOT_STALLING)
