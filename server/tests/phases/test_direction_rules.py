import datetime as dt

import pytest

from loadstar.phases.rules.body_fat import BodyFatBand, estimate_band
from loadstar.phases.rules.direction import (
    Evidence,
    Rationale,
    Recommendation,
    count_setup_weigh_ins,
    is_diet_break_due,
    recommend_goal,
)
from loadstar.phases.rules.goals import Limit, PhaseGoal
from loadstar.phases.rules.strength import LiftResult, StrengthTrend, assess_strength
from loadstar.profiles.models import Sex
from tests.phases.helpers import SUNDAY, create_body, index_by_date

LEAN, MODERATE, HIGH = BodyFatBand
RISING, STALLING, FALLING, UNKNOWN = StrengthTrend


@pytest.mark.parametrize(
    ("fields", "inputs", "expected"),
    [
        pytest.param({"weight_kg": 64}, {}, LEAN, id="low BMI"),
        pytest.param({}, {}, MODERATE, id="middle BMI"),
        pytest.param({"weight_kg": 90}, {}, HIGH, id="high BMI"),
        pytest.param({"weight_kg": 90}, {"is_advanced": True}, MODERATE, id="advanced lifter"),
        pytest.param({"age": 50}, {}, HIGH, id="older"),
        pytest.param({"sex": Sex.FEMALE}, {}, MODERATE, id="female bounds"),
        pytest.param({"weight_kg": 90}, {"waist_cm": 80}, MODERATE, id="small waist"),
        pytest.param({}, {"waist_cm": 100}, HIGH, id="large waist"),
        pytest.param({}, {"photo_percent": 45}, MODERATE, id="photo alone never gives high"),
        pytest.param({"weight_kg": 90}, {"photo_percent": 30}, HIGH, id="photo agrees"),
        pytest.param({"weight_kg": 90}, {"photo_percent": 15}, MODERATE, id="photo lowers"),
        pytest.param({"weight_kg": 64}, {"photo_percent": 18}, LEAN, id="photo is discounted"),
    ],
)
def test_body_fat_band(fields, inputs, expected):
    assert estimate_band(create_body(**fields), **inputs) == expected


@pytest.mark.parametrize(
    ("evidence", "goal", "rationale"),
    [
        (Evidence(HIGH, 0, RISING), PhaseGoal.CUT, Rationale.HIGH_BODY_FAT),
        (Evidence(HIGH, None, UNKNOWN), PhaseGoal.CUT, Rationale.HIGH_BODY_FAT),
        (Evidence(HIGH, -1.2, RISING), PhaseGoal.MAINTAIN, Rationale.ALREADY_LOSING),
        (Evidence(MODERATE, 0, STALLING), PhaseGoal.MAINTAIN, Rationale.MODERATE_BODY_FAT),
        (Evidence(LEAN, 0, STALLING), PhaseGoal.BULK, Rationale.LEAN_AND_STALLING),
        (Evidence(LEAN, 0, RISING), PhaseGoal.MAINTAIN, Rationale.LEAN_AND_NOT_STALLING),
        (Evidence(LEAN, 0, UNKNOWN), PhaseGoal.MAINTAIN, Rationale.LEAN_AND_NOT_STALLING),
        (Evidence(HIGH, 0, RISING, True), PhaseGoal.MAINTAIN, Rationale.DIET_BREAK),
    ],
)
def test_recommended_goal(evidence, goal, rationale):
    assert recommend_goal(evidence, {}) == Recommendation(goal, rationale)


@pytest.mark.parametrize(
    ("band", "goal", "limit"),
    [
        (HIGH, PhaseGoal.CUT, Limit.CALORIE_FLOOR),
        (LEAN, PhaseGoal.BULK, Limit.GLP1_MODE),
        (MODERATE, PhaseGoal.CUT, Limit.UNDER_18),
    ],
)
def test_limit_makes_maintenance_the_recommendation(band, goal, limit):
    recommendation = recommend_goal(Evidence(band, 0, STALLING), {goal: limit})

    assert recommendation == Recommendation(PhaseGoal.MAINTAIN, limit)


@pytest.mark.parametrize(
    ("cut_day_count", "days_since", "expected"), [(56, 13, True), (56, 14, False), (55, 0, False)]
)
def test_two_weeks_of_maintenance_follow_a_long_cut(cut_day_count, days_since, expected):
    end_date = SUNDAY - dt.timedelta(days=days_since)
    start_date = end_date - dt.timedelta(days=cut_day_count)

    assert is_diet_break_due(start_date, end_date, SUNDAY) == expected


def test_setup_counts_the_last_14_days():
    assert count_setup_weigh_ins(index_by_date([80] * 20), SUNDAY) == 14


def create_lift(recent_e1rm_kg, is_below_target=True):
    earlier = LiftResult(SUNDAY - dt.timedelta(days=14), 100, is_below_target=False)
    return [earlier, LiftResult(SUNDAY, recent_e1rm_kg, is_below_target)]


@pytest.mark.parametrize(
    ("recent_e1rms_kg", "expected"),
    [
        ((95, 95, 105), FALLING),
        ((95, 96, 100), STALLING),
        ((100, 100, 105), STALLING),
        ((100, 103, 105), RISING),
        ((90,), UNKNOWN),
    ],
)
def test_strength_trend(recent_e1rms_kg, expected):
    assert assess_strength(map(create_lift, recent_e1rms_kg), SUNDAY) == expected


def test_planned_reductions_are_not_falling_strength():
    assert assess_strength([create_lift(90, is_below_target=False)] * 2, SUNDAY) == STALLING
