import datetime as dt

import pytest

from loadstar.progress.recovery import (
    Recovery,
    RecoveryInputs,
    build_recovery_series,
    calculate_recovery,
)

TODAY = dt.date(2027, 1, 11)
USUAL_HEART_RATE = dict.fromkeys(range(2, 9), 55)


def calculate(effort=None, sleep=None, heart_rate=None):
    """Each argument is keyed by the number of days before today."""
    inputs = (
        {TODAY - dt.timedelta(days=age): value for age, value in (values or {}).items()}
        for values in (effort, sleep, heart_rate)
    )
    return calculate_recovery(RecoveryInputs(*inputs), TODAY)


def test_there_is_no_score_without_recent_data():
    assert calculate(effort={7: 20}, sleep={3: 400}) is None


def test_50_sets_today_halve_the_score():
    assert calculate(effort={0: 50}).score == 50


def test_fatigue_falls_to_a_quarter_in_three_days():
    assert calculate(effort={3: 40}) == calculate(effort={0: 10})


def test_later_sets_do_not_affect_the_score():
    assert calculate(effort={0: 10, -1: 40}) == calculate(effort={0: 10})


@pytest.mark.parametrize(("hours", "expected"), [(7, 0), (6, -8), (2, -20), (7.5, 4), (11, 5)])
def test_sleep_is_scored_against_seven_hours(hours, expected):
    assert calculate(sleep={0: hours * 60}).sleep_points == expected


def test_sleep_is_the_mean_of_the_last_three_nights():
    assert calculate(sleep={0: 300, 2: 420, 3: 60}).sleep_points == -8


@pytest.mark.parametrize(("bpm", "expected"), [(55, 0), (60, -10), (90, -20), (45, 5)])
def test_heart_rate_is_scored_against_the_users_median(bpm, expected):
    assert calculate(heart_rate=USUAL_HEART_RATE | {0: bpm}).heart_rate_points == expected


def test_yesterdays_heart_rate_counts_until_todays_arrives():
    assert calculate(heart_rate=USUAL_HEART_RATE | {1: 60}).heart_rate_points == -10


def test_heart_rate_needs_a_baseline_of_seven_readings():
    assert calculate(effort={0: 10}, heart_rate={0: 70, 1: 55}).heart_rate_points is None


@pytest.mark.parametrize(("points", "expected"), [((0, 5, 5), 100), ((-90, -20, -20), 0)])
def test_score_stays_between_0_and_100(points, expected):
    assert Recovery(*points).score == expected


@pytest.mark.parametrize(
    ("score", "expected"),
    [(75, "recovered"), (74, "recovering"), (50, "recovering"), (49, "fatigued")],
)
def test_level_follows_the_score(score, expected):
    assert Recovery(score - 100, None, None).level == expected


def test_current_weeks_point_covers_the_last_seven_days():
    effort = {TODAY - dt.timedelta(days=age): 20 for age in range(30) if age % 7 in (3, 5)}

    series = build_recovery_series(RecoveryInputs(effort, {}, {}), min(effort), TODAY)

    assert series[-1].value == series[-2].value
