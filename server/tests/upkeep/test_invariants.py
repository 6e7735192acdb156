from hypothesis import given

from loadstar.training.engine.resolution import resolve_plan
from tests.training.engine.strategies import PROFILES, seeded
from tests.training.factories import (
    create_state,
)
from tests.upkeep.engine_helpers import count_sets, run_upkeep


def run_five_upkeeps(profile):
    state = create_state(profile)
    for week_number in range(1, 6):
        state = run_upkeep(state, week_number=week_number).state
    return state


@seeded
@given(PROFILES)
def test_upkeep_keeps_the_time_limit(profile):
    sessions = resolve_plan(run_five_upkeeps(profile)).sessions

    assert max(session.estimated_minutes for session in sessions) <= profile.session_minutes


@seeded
@given(PROFILES)
def test_upkeep_keeps_every_muscle_at_20_sets_or_fewer(profile):
    assert max(count_sets(run_five_upkeeps(profile)).values()) <= 20


@seeded
@given(PROFILES)
def test_upkeep_repeats_no_exercise_within_a_day(profile):
    for day in run_five_upkeeps(profile).template.days:
        assert len(day.slots) == len({slot.exercise_id for slot in day.slots})
