import pytest

from tests.training.helpers import get_exercise, list_weights


@pytest.fixture
def session(phone):
    """A started session whose back squats are planned at 102.5 kg."""
    phone.perform_squats({"kg": 100, "rir": 2})
    session = phone.get_next_session_with("back_squat")
    phone.sync(phone.create_start(session))
    return session


def test_miss_lightens_the_remaining_planned_sets(phone, session):
    phone.sync(phone.create_set(session, reps=3))

    assert list_weights(get_exercise(phone.get_session(session)))[:3] == [102.5, 92.5, 92.5]


def test_back_off_states_its_reason(phone, session):
    phone.sync(phone.create_set(session, reps=3))

    assert get_exercise(phone.get_session(session))["reason"]["text"] == (
        "Down 10 kg: lighter for the rest, so you finish with good reps"
    )


def test_correcting_the_miss_restores_the_planned_sets(phone, session):
    miss = phone.create_set(session, reps=3)
    phone.sync(miss)

    phone.sync(phone.create_edit(miss, base_revision=1, reps=5))

    assert set(list_weights(get_exercise(phone.get_session(session)))) == {102.5}


def test_back_off_set_does_not_lower_the_next_session(phone, session):
    phone.sync(phone.create_set(session, reps=3))

    phone.sync(phone.create_set(phone.get_session(session), index=1, rir=2))

    assert phone.get_next_weight() == 102.5
