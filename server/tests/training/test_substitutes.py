"""Substitutes after a dislike is deleted. Goblet squat is the closest for a dumbbell trip."""

import pytest

from loadstar.memory.service import list_items, remove_item
from loadstar.training.plans.loading import require_program
from loadstar.training.proposals.substitutes import propose_new_substitutes
from tests.training.helpers import create_life_mode, list_exercise_ids

TRIP = create_life_mode("travel", equipment=["dumbbells"])


@pytest.fixture
def delete_dislike_in_travel(new_phone, db, user, clock):
    def delete_dislike(exercise_id):
        new_phone.onboard(disliked_exercise_ids=[exercise_id])
        new_phone.change_plan(TRIP)
        [dislike] = list_items(db, user.id)
        remove_item(db, dislike)
        proposal = propose_new_substitutes(db, user, clock.now())
        db.commit()
        return proposal

    return delete_dislike


def test_approved_substitute_stays_until_the_new_one_is_approved(
    new_phone, delete_dislike_in_travel
):
    delete_dislike_in_travel("goblet_squat")

    assert "goblet_squat" not in list_exercise_ids(new_phone.get_next_session())


def test_approval_brings_the_substitute_that_was_disliked(new_phone, delete_dislike_in_travel):
    proposal = delete_dislike_in_travel("goblet_squat")

    new_phone.approve({"id": proposal.id})

    assert "goblet_squat" in list_exercise_ids(new_phone.get_next_session())


def test_dislike_that_decided_no_substitute_raises_no_proposal(delete_dislike_in_travel):
    assert delete_dislike_in_travel("band_row") is None


def test_dislike_that_decided_no_substitute_is_erased_from_the_trip(
    delete_dislike_in_travel, db, user
):
    delete_dislike_in_travel("band_row")

    [trip] = require_program(db, user.id).overrides
    assert trip.restriction.excluded_exercise_ids == frozenset()
