import datetime as dt
import json
import subprocess
import sys
from dataclasses import replace

import pytest

from evals.simulation import checks
from evals.simulation.checks import Circumstances, Violation
from evals.simulation.year import simulate_user
from loadstar.exercises.types import BodyRegion, Equipment
from loadstar.training.engine import cardio
from loadstar.training.engine.resolution import resolve_plan
from tests.training.factories import LB_SETTINGS, create_state

STATE = create_state()
SESSION = resolve_plan(STATE).sessions[0]
FULL_GYM = Circumstances(frozenset(Equipment))


def test_seeded_year_has_no_violation(tmp_path, pytestconfig):
    output_path = tmp_path / "simulation.json"
    options = ["--seed", "7", "--users", "10", "--processes", "2", "--output", output_path]

    subprocess.run(
        [sys.executable, "-m", "evals.simulation", *options], cwd=pytestconfig.rootpath, check=True
    )

    summary = json.loads(output_path.read_text())
    assert summary.keys() == {
        "lifter_count",
        "violation_count",
        "target_hit_rate",
        "rir_in_range_rate",
    }
    assert (summary["lifter_count"], summary["violation_count"]) == (10, 0)


def test_same_seed_gives_same_results():
    assert simulate_user(3, 12, 0) == simulate_user(3, 12, 0)


@pytest.mark.parametrize(
    ("profile_fields", "circumstances", "expected"),
    [
        ({}, Circumstances(frozenset()), Violation.INELIGIBLE_EXERCISE),
        ({}, replace(FULL_GYM, injured_regions={BodyRegion.KNEE}), Violation.INELIGIBLE_EXERCISE),
        ({"load_settings": LB_SETTINGS}, FULL_GYM, Violation.UNLOADABLE_WEIGHT),
        ({"session_minutes": 45}, FULL_GYM, Violation.OVER_TIME),
    ],
)
def test_session_check_finds_violation(profile_fields, circumstances, expected):
    profile = replace(STATE.profile, **profile_fields)

    assert set(checks.check_session(SESSION, profile, circumstances)) == {expected}


def test_restoration_check_finds_missing_exercise():
    session = replace(SESSION, exercises=SESSION.exercises[1:])

    violations = checks.check_restoration(
        session, STATE.template.days[0], has_rotated=False, is_injured=False
    )

    assert list(violations) == [Violation.PLAN_NOT_RESTORED]


def test_simulation_finds_cardio_before_a_leg_day(monkeypatch):
    def place_daily_walks(*_arguments, today, **_options):
        dates = (today + dt.timedelta(days=offset) for offset in range(7))
        return [cardio.PlannedCardio(date, cardio.CardioType.WALK, 20) for date in dates]

    monkeypatch.setattr(cardio, "place_cardio", place_daily_walks)

    assert simulate_user(3, 4, 0).violation_counts[Violation.MISPLACED_CARDIO] > 0
