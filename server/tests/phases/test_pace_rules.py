import datetime as dt

import pytest

from loadstar.phases.rules.endings import EndReason, WeekResult, find_end_reason
from loadstar.phases.rules.goals import Limit, PhaseGoal
from loadstar.phases.rules.pace import (
    Pace,
    WeeklyRate,
    calculate_rate,
    find_first_report_date,
    find_first_verdict_date,
    is_losing_too_fast,
    judge_pace,
)
from loadstar.training.engine.dates import ONE_WEEK
from tests.phases.helpers import SUNDAY, index_by_date

CUT, MAINTAIN, BULK = PhaseGoal


@pytest.mark.parametrize(
    ("weights_kg", "expected"),
    [
        ([100] * 7 + [99] * 7, WeeklyRate(-1, is_early_estimate=False)),
        ([100] * 7 + [None] * 4 + [99] * 3, WeeklyRate(-1, is_early_estimate=False)),
        ([100] * 7 + [None] * 5 + [99] * 2, WeeklyRate(-1, is_early_estimate=True)),
        ([99] * 7, None),
    ],
)
def test_rate_compares_consecutive_7_day_means(weights_kg, expected):
    assert calculate_rate(index_by_date(weights_kg), SUNDAY) == expected


@pytest.mark.parametrize(
    ("goal", "target", "percent", "expected"),
    [
        (CUT, -0.75, -0.1, Pace.BEHIND),
        (CUT, -0.75, -0.49, Pace.BEHIND),
        (CUT, -0.75, -0.5, Pace.ON_PACE),
        (CUT, -0.75, -1, Pace.ON_PACE),
        (CUT, -0.75, -1.01, Pace.AHEAD),
        (CUT, -0.57, -0.82, Pace.ON_PACE),
        (BULK, 0.38, 0.1, Pace.BEHIND),
        (BULK, 0.38, 0.63, Pace.ON_PACE),
        (BULK, 0.38, 0.7, Pace.AHEAD),
        (MAINTAIN, 0, -0.25, Pace.ON_PACE),
        (MAINTAIN, 0, 0.3, Pace.DRIFTING),
    ],
)
def test_pace_is_within_a_quarter_point_inclusive(goal, target, percent, expected):
    rate = WeeklyRate(percent, is_early_estimate=False)

    assert judge_pace(goal, target, rate, phase_age=2 * ONE_WEEK, was_ill=False) == expected


@pytest.mark.parametrize(
    ("rate", "day_count", "was_ill", "expected"),
    [
        (WeeklyRate(0, False), 14, True, Pace.PAUSED),
        (WeeklyRate(0, False), 9, False, Pace.TOO_EARLY),
        (None, 10, False, Pace.NO_WEIGH_INS),
    ],
)
def test_pace_without_a_verdict(rate, day_count, was_ill, expected):
    phase_age = dt.timedelta(days=day_count)

    assert judge_pace(CUT, -0.75, rate, phase_age=phase_age, was_ill=was_ill) == expected


@pytest.mark.parametrize(
    ("weekly_kg", "expected"),
    [((100, 98.8, 97.6), True), ((100, 99, 97.6), False), ((100, 98.8, 98.5), False)],
)
def test_loss_is_too_fast_after_two_weeks_beyond_one_percent(weekly_kg, expected):
    weights = index_by_date([kg for kg in weekly_kg for _ in range(7)])

    assert is_losing_too_fast(weights, SUNDAY) == expected


def create_weeks(*results, is_strength_falling=False, interval=ONE_WEEK):
    """`results` holds (pace, rate) pairs, newest first."""
    return [
        WeekResult(SUNDAY - index * interval, pace, rate, is_strength_falling)
        for index, (pace, rate) in enumerate(results)
    ]


@pytest.mark.parametrize(
    ("goal", "day_count", "expected"),
    [(CUT, 83, None), (CUT, 84, EndReason.TWELVE_WEEKS), (BULK, 84, None), (MAINTAIN, 84, None)],
)
def test_cut_ends_after_12_weeks(goal, day_count, expected):
    phase_age = dt.timedelta(days=day_count)

    assert find_end_reason(goal, 0, [], phase_age=phase_age, limit=None) == expected


@pytest.mark.parametrize(
    ("paces", "is_strength_falling", "expected"),
    [
        ((Pace.BEHIND, Pace.BEHIND), True, EndReason.BEHIND_AND_WEAKER),
        ((Pace.BEHIND, Pace.BEHIND), False, None),
        ((Pace.BEHIND,), True, None),
        ((Pace.BEHIND, Pace.ON_PACE, Pace.BEHIND), True, None),
        ((Pace.BEHIND, Pace.PAUSED, Pace.BEHIND), True, None),
    ],
)
def test_cut_ends_after_two_weeks_behind_with_falling_strength(
    paces, is_strength_falling, expected
):
    weeks = create_weeks(*((pace, 0) for pace in paces), is_strength_falling=is_strength_falling)

    assert find_end_reason(CUT, -0.75, weeks, phase_age=5 * ONE_WEEK, limit=None) == expected


@pytest.mark.parametrize(
    ("rates", "expected"),
    [
        ((0.76, 0.76, 0.9), EndReason.GAINING_TOO_FAST),
        ((0.9, 0.75, 0.9), None),
        ((0.9, None, 0.9), None),
        ((0.9, 0.9), None),
    ],
)
def test_bulk_ends_after_three_weeks_at_double_the_target(rates, expected):
    weeks = create_weeks(*((Pace.AHEAD, rate) for rate in rates))

    assert find_end_reason(BULK, 0.38, weeks, phase_age=5 * ONE_WEEK, limit=None) == expected


def test_weeks_around_a_missed_check_are_not_consecutive():
    weeks = create_weeks(*[(Pace.AHEAD, 0.9)] * 3, interval=2 * ONE_WEEK)

    assert find_end_reason(BULK, 0.38, weeks, phase_age=9 * ONE_WEEK, limit=None) is None


@pytest.mark.parametrize("limit", Limit)
def test_every_limit_is_a_reason_to_end(limit):
    assert find_end_reason(CUT, -0.75, [], phase_age=ONE_WEEK, limit=limit) == limit


@pytest.mark.parametrize(("start_day", "expected_day"), [(3, 8), (7, 8), (8, 15)])
def test_first_report_is_on_the_sunday_after_the_start(start_day, expected_day):
    assert find_first_report_date(dt.date(2026, 3, start_day)) == dt.date(2026, 3, expected_day)


@pytest.mark.parametrize(("start_day", "expected_day"), [(3, 15), (5, 15), (6, 22)])
def test_first_verdict_is_on_the_first_sunday_from_day_10(start_day, expected_day):
    assert find_first_verdict_date(dt.date(2026, 3, start_day)) == dt.date(2026, 3, expected_day)
