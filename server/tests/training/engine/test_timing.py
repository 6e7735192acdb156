from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.engine.timing import Prescription, estimate_minutes, trim_to_time_limit
from loadstar.training.engine.warmups import Warmup

RAMP = (Warmup(40, 8), Warmup(60, 5), Warmup(80, 3))
EXERCISE_IDS = ("back_squat", "bench_press", "cable_curl", "triceps_pushdown")


def create_session(*counts):
    """`counts` holds (warm-up count, working set count) for the first of EXERCISE_IDS."""
    target = Target(100, 10, TargetRule.FIRST_ESTIMATE)
    return [
        Prescription(load_catalogue()[exercise_id], target, RAMP[:warmup_count], set_count, 120)
        for exercise_id, (warmup_count, set_count) in zip(EXERCISE_IDS, counts, strict=False)
    ]


FULL_SESSION = create_session((3, 4), (3, 4), (0, 4), (0, 4))


@pytest.mark.parametrize(
    "expected",
    [
        pytest.param([(3, 4), (3, 4), (0, 4), (0, 4)], id="nothing when it fits"),
        pytest.param([(3, 4), (3, 4), (0, 4), (0, 2)], id="last accessory first"),
        pytest.param([(3, 4), (3, 4), (0, 2)], id="then the previous accessory"),
        pytest.param([(3, 4), (3, 4)], id="every accessory before any warm-up"),
        pytest.param([(3, 4), (0, 3)], id="later warm-ups before compound sets"),
        pytest.param([(3, 2), (0, 2)], id="compound sets down to two"),
    ],
)
def test_trimming_removes_the_least_important_work_first(expected):
    session_minutes = estimate_minutes(create_session(*expected))

    trimmed = trim_to_time_limit(FULL_SESSION, session_minutes)

    assert [(len(item.warmups), item.set_count) for item in trimmed] == expected


def test_55_minute_session_loses_only_accessory_sets_to_fit_45():
    session = create_session((3, 4), (3, 4), (0, 6), (0, 7))
    assert estimate_minutes(session) >= 55

    trimmed = trim_to_time_limit(session, 45)

    assert estimate_minutes(trimmed) <= 45
    assert trimmed[:3] == session[:3]


@pytest.mark.parametrize("fields", [{"warmups": ()}, {"set_count": 3}, {"rest_seconds": 60}])
def test_estimate_covers_warmups_work_and_rest(fields):
    squat = FULL_SESSION[0]

    assert estimate_minutes([replace(squat, **fields)]) < estimate_minutes([squat])


def test_accessory_takes_a_set_from_an_earlier_one_to_keep_two():
    session_minutes = estimate_minutes(create_session((3, 4), (3, 4), (0, 4), (0, 1)))

    trimmed = trim_to_time_limit(FULL_SESSION, session_minutes)

    assert [item.set_count for item in trimmed] == [4, 4, 3, 2]


def test_accessory_that_cannot_keep_two_sets_is_removed():
    session_minutes = estimate_minutes(create_session((3, 4), (3, 4), (0, 1)))

    assert trim_to_time_limit(FULL_SESSION, session_minutes) == FULL_SESSION[:2]
