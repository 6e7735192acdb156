import pytest

from tests.training.helpers import (
    create_life_mode,
    create_schedule_change,
    create_swap,
    list_exercise_ids,
)

EXCLUSION = {"kind": "exclude_exercises", "exercise_ids": ["back_squat"], "should_replace": True}


def approve_operation(phone, operation, **options):
    proposal = phone.propose(operation, **options)
    assert phone.approve(proposal) == "approved"
    return proposal


def request_undo(phone, proposal):
    return phone.client.post(f"/proposals/{proposal['id']}/undo")


def request_rebuild(phone, proposal, **body):
    return phone.client.post(f"/proposals/{proposal['id']}/rebuild", json=body)


@pytest.mark.parametrize(
    ("operation", "scope"),
    [
        (create_swap(), "session"),
        (create_swap(), "template"),
        ({"kind": "skip_session"}, "session"),
        (create_schedule_change(weekdays=(1, 3)), "template"),
        (create_life_mode("travel", equipment=[]), "template"),
        (EXCLUSION, "template"),
    ],
)
def test_undo_restores_the_plan(phone, first_session, operation, scope):
    plan = phone.get("/plan")
    proposal = approve_operation(phone, operation, scope=scope, session=first_session)

    assert request_undo(phone, proposal).json()["status"] == "undone"

    assert phone.get("/plan") == plan


def test_undo_forgets_the_dislike(phone):
    proposal = approve_operation(phone, EXCLUSION)

    request_undo(phone, proposal)

    assert phone.get("/memory")["items"] == []


def test_repeated_undo_succeeds(phone, first_session):
    proposal = approve_operation(phone, create_swap(), session=first_session)
    request_undo(phone, proposal)

    assert request_undo(phone, proposal).json()["status"] == "undone"


def test_undo_keeps_a_later_change(phone, first_session):
    proposal = approve_operation(phone, create_swap(), scope="session", session=first_session)
    approve_operation(phone, create_swap("bench_press", "push_up"), session=first_session)

    request_undo(phone, proposal)

    assert list_exercise_ids(phone.get_session(first_session))[:2] == ["back_squat", "push_up"]


def test_undo_is_refused_once_one_of_its_sets_is_logged(phone, first_session):
    proposal = approve_operation(phone, create_swap(), scope="session", session=first_session)
    phone.sync(phone.create_set(phone.get_session(first_session), "leg_press"))

    assert request_undo(phone, proposal).status_code == 422


def test_undo_is_allowed_after_an_unrelated_set(phone, first_session):
    proposal = approve_operation(phone, create_swap(), scope="session", session=first_session)
    phone.sync(phone.create_set(first_session, "bench_press"))

    assert request_undo(phone, proposal).status_code == 200


def test_move_can_be_undone_after_a_set_of_another_session(phone, first_session):
    move = {"kind": "move_session", "date": "2027-01-19"}
    proposal = approve_operation(phone, move, scope="session", session=phone.list_sessions()[3])
    phone.sync(phone.create_set(first_session))

    assert request_undo(phone, proposal).status_code == 200


def test_move_cannot_be_undone_after_a_set_of_its_session(phone, first_session):
    move = {"kind": "move_session", "date": "2027-01-12"}
    proposal = approve_operation(phone, move, scope="session", session=first_session)
    phone.sync(phone.create_set(first_session))

    assert request_undo(phone, proposal).status_code == 422


@pytest.mark.parametrize(("exercise_id", "expected_status"), [("deadlift", 200), ("plank", 422)])
def test_removal_can_be_undone_until_a_session_that_had_the_exercise_is_trained(
    phone, first_session, exercise_id, expected_status
):
    removal = {"kind": "remove_exercise", "exercise_id": exercise_id}
    proposal = approve_operation(phone, removal, session=phone.get_next_session_with(exercise_id))
    phone.sync(phone.create_set(first_session))

    assert request_undo(phone, proposal).status_code == expected_status


def test_undo_is_refused_when_the_template_has_changed_since(phone, first_session):
    proposal = approve_operation(phone, create_swap(), session=first_session)
    approve_operation(phone, create_schedule_change(weekdays=(1, 3)))

    assert request_undo(phone, proposal).status_code == 422


def test_pending_proposal_cannot_be_undone(phone, first_session):
    assert (
        request_undo(phone, phone.propose(create_swap(), session=first_session)).status_code == 422
    )


def test_rebuild_changes_the_scope_and_retires_the_old_card(phone, first_session):
    proposal = phone.propose(create_swap(), scope="session", session=first_session)

    rebuilt = request_rebuild(phone, proposal, scope="template").json()

    assert (rebuilt["scope"], phone.approve(proposal)) == ("template", "stale")


def test_rebuild_moves_to_the_next_session_with_the_exercise(phone, first_session):
    proposal = phone.propose(create_swap(), scope="session", session=first_session)
    phone.perform_squats({})

    rebuilt = request_rebuild(phone, proposal).json()

    assert rebuilt["session_id"] == phone.get_next_session_with()["id"]


@pytest.mark.parametrize("request_action", [request_undo, request_rebuild])
def test_other_account_cannot_act_on_a_proposal(phone, create_phone, request_action):
    proposal = approve_operation(phone, create_life_mode())

    assert request_action(create_phone(), proposal).status_code == 404
