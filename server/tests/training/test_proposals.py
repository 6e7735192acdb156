import pytest
from sqlalchemy import select

from loadstar.training.plans.models import PlanDecision
from tests.accounts.helpers import run_concurrently
from tests.training.helpers import (
    create_equipment_change,
    create_schedule_change,
    create_set_count_change,
    create_swap,
    get_exercise,
    list_exercise_ids,
    list_sets,
)

REPLACEMENT_ID = "band_squat"
SWAP = create_swap("back_squat", REPLACEMENT_ID)
SWAP_BACK = create_swap(REPLACEMENT_ID, "back_squat")
SCOPES = ["session", "template"]


def test_proposal_changes_nothing_before_approval(phone, first_session):
    plan = phone.get("/plan")

    proposal = phone.propose(SWAP, session=first_session)

    assert proposal["status"] == "pending"
    assert phone.get("/plan") == plan


def test_declined_proposal_cannot_be_approved(phone, first_session):
    proposal = phone.propose(SWAP, session=first_session)
    phone.client.post(f"/proposals/{proposal['id']}/decline")

    assert phone.approve(proposal) == "declined"
    assert phone.get_next_session() == first_session


def test_swap_for_today_changes_only_that_session(phone):
    session, *later_sessions = phone.list_sessions()

    phone.change_plan(SWAP, scope="session", session=session)

    assert list_exercise_ids(phone.get_session(session))[0] == REPLACEMENT_ID
    assert phone.list_sessions()[1:] == later_sessions


def test_swap_from_now_on_changes_every_session(phone, first_session):
    before = list_exercise_ids(*phone.list_sessions())

    phone.change_plan(SWAP, session=first_session)

    expected = [REPLACEMENT_ID if item == "back_squat" else item for item in before]
    assert list_exercise_ids(*phone.list_sessions()) == expected


@pytest.mark.parametrize("second_scope", SCOPES)
@pytest.mark.parametrize("first_scope", SCOPES)
def test_swapping_back_restores_the_session(phone, first_session, first_scope, second_scope):
    phone.change_plan(SWAP, scope=first_scope, session=first_session)

    phone.change_plan(SWAP_BACK, scope=second_scope, session=first_session)

    assert phone.get_next_session() == first_session


@pytest.mark.parametrize("scope", SCOPES)
def test_swap_mid_session_takes_the_remaining_sets(phone, first_session, scope):
    phone.sync(phone.create_set(first_session))

    phone.change_plan(SWAP, scope=scope, session=first_session)

    replacement = get_exercise(phone.get_session(first_session), REPLACEMENT_ID)
    assert len(list_sets(replacement)) == len(list_sets(get_exercise(first_session))) - 1


def test_lasting_swap_after_a_swap_for_today_replaces_the_original(phone, first_session):
    phone.change_plan(SWAP, scope="session", session=first_session)

    phone.change_plan(create_swap(REPLACEMENT_ID, "kettlebell_goblet_squat"), session=first_session)

    sessions = phone.list_sessions()
    assert list_exercise_ids(sessions[0])[0] == "kettlebell_goblet_squat"
    assert "back_squat" not in list_exercise_ids(*sessions)


def test_lasting_swap_survives_a_schedule_change(phone, first_session):
    phone.change_plan(SWAP, session=first_session)

    phone.change_plan(create_schedule_change(weekdays=[0, 1, 3, 4]))

    exercise_ids = list_exercise_ids(*phone.list_sessions())
    assert REPLACEMENT_ID in exercise_ids
    assert "back_squat" not in exercise_ids


@pytest.mark.parametrize(
    "operation",
    [
        SWAP,
        {"kind": "remove_exercise", "exercise_id": "back_squat"},
        {"kind": "change_units", "weight_unit": "lb"},
        create_equipment_change(equipment=[]),
    ],
)
def test_approval_never_alters_logged_sets(phone, first_session, operation):
    phone.sync(phone.create_set(first_session, kg=101))
    logged_sets = phone.get_logged_sets(first_session)

    phone.change_plan(operation, session=first_session)

    assert phone.get_logged_sets(first_session) == logged_sets


def test_second_approval_does_not_apply_again(phone, first_session):
    proposal = phone.propose(SWAP, scope="session", session=first_session)
    phone.approve(proposal)
    phone.change_plan(SWAP_BACK, scope="session", session=first_session)

    assert phone.approve(proposal) == "approved"
    assert phone.get_next_session() == first_session


def test_concurrent_approvals_apply_once(phone, first_session, db):
    proposal = phone.propose(SWAP, session=first_session)

    statuses = run_concurrently(lambda: phone.approve(proposal), 4)

    assert statuses == ["approved"] * 4
    assert len(db.scalars(select(PlanDecision).filter_by(rule="approved_proposal")).all()) == 1


@pytest.mark.parametrize(
    "other_operation",
    [
        create_swap("back_squat", "kettlebell_goblet_squat"),
        create_set_count_change("back_squat", 1),
        create_equipment_change(equipment=["barbell", "rack", "bench"]),
    ],
)
def test_proposal_is_stale_when_what_it_touches_changes(phone, first_session, other_operation):
    proposal = phone.propose(SWAP, scope="session", session=first_session)
    phone.change_plan(other_operation, session=first_session)
    plan = phone.get("/plan")

    assert phone.approve(proposal) == "stale"
    assert phone.get("/plan") == plan


def test_proposal_for_a_finished_session_is_stale(phone, first_session):
    proposal = phone.propose(SWAP, scope="session", session=first_session)

    phone.perform_squats({})

    assert phone.approve(proposal) == "stale"


def test_retargeting_does_not_make_a_proposal_stale(phone):
    later_session = phone.list_sessions()[3]
    proposal = phone.propose(SWAP, session=later_session)

    phone.perform_squats({"kg": 100, "rir": 2})

    assert phone.approve(proposal) == "approved"


def test_change_to_another_exercise_does_not_make_a_proposal_stale(phone, first_session):
    proposal = phone.propose(SWAP, session=first_session)

    phone.change_plan(create_set_count_change("bench_press", 2), session=first_session)

    assert phone.approve(proposal) == "approved"


def test_card_shows_the_sets_before_and_after_a_swap(phone, first_session):
    proposal = phone.propose(SWAP, scope="session", session=first_session)

    phone.approve(proposal)

    assert proposal["comparison"]["changes"] == [
        {
            "kind": "replaced",
            "session_names": [first_session["name"]],
            "before": get_exercise(first_session),
            "after": get_exercise(phone.get_session(first_session), REPLACEMENT_ID),
        }
    ]


@pytest.mark.parametrize("scope", SCOPES)
def test_card_lists_a_removed_exercise(phone, first_session, scope):
    removal = {"kind": "remove_exercise", "exercise_id": "back_squat"}

    comparison = phone.propose(removal, scope=scope, session=first_session)["comparison"]

    changes = {(item["kind"], item["before"]["exercise_id"]) for item in comparison["changes"]}
    assert changes == {("removed", "back_squat")}


def test_card_totals_follow_a_change_of_set_count(phone, first_session):
    set_count = len(list_sets(get_exercise(first_session)))
    change = create_set_count_change("back_squat", set_count - 1)

    comparison = phone.propose(change, scope="session", session=first_session)["comparison"]

    assert [item["kind"] for item in comparison["changes"]] == ["modified"]
    assert comparison["after"]["working_set_count"] == comparison["before"]["working_set_count"] - 1


@pytest.mark.parametrize(
    ("operation", "expected_message"),
    [
        (create_swap("back_squat", "bench_press"), "is already in this session"),
        (create_swap("back_squat", "band_squat"), "needs equipment that isn’t on your list"),
        (create_swap("back_squat", "front_squat"), "one of the movements you ruled out"),
        (create_swap("band_row", "barbell_curl"), "isn’t in this session"),
        (create_swap("back_squat", "unknown"), "isn’t in the catalogue"),
        (create_schedule_change(), "Settings apply to your whole plan"),
    ],
)
def test_invalid_operation_is_refused_with_its_cause(new_phone, operation, expected_message):
    new_phone.onboard(equipment=["barbell", "rack", "bench"], disliked_exercise_ids=["front_squat"])
    session = new_phone.get_next_session()

    response = new_phone.request_proposal(operation, scope="session", session=session)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
