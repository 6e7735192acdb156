import pytest

from tests.training.helpers import create_swap, list_statuses


@pytest.fixture
def other_phone(create_phone):
    other_phone = create_phone()
    other_phone.onboard()
    return other_phone


def test_training_does_not_affect_another_account(phone, other_phone):
    other_plan = other_phone.get("/plan")

    phone.perform_squats({"kg": 100, "rir": 2})

    assert other_phone.get("/plan") == other_plan
    assert other_phone.get("/history")["sessions"] == []


def test_set_of_another_account_cannot_be_overwritten(phone, first_session, other_phone):
    item = phone.create_set(first_session, kg=100)
    phone.sync(item)
    overwrite = other_phone.create_set(other_phone.get_next_session(), kg=1)

    [result] = other_phone.send(overwrite | {"id": item["id"], "base_revision": 1})

    assert (result["status"], result["revision"]) == ("rejected", None)
    assert [each["kg"] for each in phone.get_logged_sets(first_session)] == [100]


def test_session_of_another_account_cannot_be_written(phone, first_session, other_phone):
    results = other_phone.send(*other_phone.create_workout(first_session, {}))

    assert list_statuses(results) == ["rejected"] * 3
    assert phone.get_next_session() == first_session


def test_session_of_another_account_cannot_be_edited(first_session, other_phone):
    assert other_phone.request_proposal(create_swap(), session=first_session).status_code == 422


def test_session_of_another_account_has_no_alternatives(first_session, other_phone):
    path = f"/sessions/{first_session['id']}/exercises/back_squat/alternatives"

    assert other_phone.client.get(path).status_code == 422


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_proposal_of_another_account_is_not_found(phone, other_phone, action):
    proposal = phone.propose({"kind": "change_units", "weight_unit": "lb"})

    response = other_phone.client.post(f"/proposals/{proposal['id']}/{action}")

    assert response.status_code == 404
    assert phone.approve(proposal) == "approved"


def test_history_cursor_of_another_account_is_not_found(phone, first_session, other_phone):
    phone.perform_squats({})

    response = other_phone.client.get("/history", params={"cursor": first_session["id"]})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "request_line",
    [
        "GET /plan",
        "GET /history",
        "GET /profile",
        "POST /sync",
        "POST /proposals",
        "POST /onboarding",
    ],
)
def test_request_without_a_token_is_refused(new_phone, request_line):
    del new_phone.client.headers["Authorization"]

    assert new_phone.client.request(*request_line.split()).status_code == 401
