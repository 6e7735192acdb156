import datetime as dt

import pytest

from loadstar.training.engine.dates import get_block_position, list_training_dates
from tests.training.factories import MONDAY


def get_date(offset):
    return MONDAY + dt.timedelta(days=offset)


@pytest.mark.parametrize(
    ("weekdays", "today", "started", "expected"),
    [
        pytest.param((0, 2, 4), 0, [], [0, 2, 4], id="training day"),
        pytest.param((0, 2, 4), 1, [], [2, 4, 7], id="rest day"),
        pytest.param((0, 2, 4), 0, [0], [2, 4, 7], id="already trained today"),
        pytest.param((0, 2, 4), 1, [0, 1], [4, 7, 9], id="started a day early"),
        pytest.param((0, 2, 4), 6, [0, 2, 4, 6], [9, 11, 14], id="started early on Sunday"),
        pytest.param((0, 1, 3, 4), 2, [0, 1, 2], [4, 7, 8], id="started early on a split"),
        pytest.param((0, 1, 3, 4), 2, [0, 2], [3, 4, 7], id="caught up on a split"),
    ],
)
def test_sessions_fill_the_coming_training_days(weekdays, today, started, expected):
    dates = list_training_dates(weekdays, get_date(today), [get_date(item) for item in started])

    assert dates[:3] == [get_date(offset) for offset in expected]


@pytest.mark.parametrize(
    ("offset", "expected"), [(2, (1, 1)), (6, (1, 1)), (7, (1, 2)), (27, (1, 4)), (28, (2, 1))]
)
def test_block_lasts_four_calendar_weeks(offset, expected):
    position = get_block_position(program_start=get_date(2), date=get_date(offset))

    assert (position.block_number, position.week_in_block) == expected
