import pytest

from tests.memory.helpers import delete_item, list_items, report_injury, request_check
from tests.training.helpers import list_exercise_ids


def list_cards(phone):
    return [message["proposal"] for message in phone.get("/coach/messages")["messages"]]


@pytest.fixture
def report(phone):
    return report_injury(phone)


def test_injury_is_active_on_day_13(phone, report, clock):
    clock.advance(days=13)

    assert list_items(phone)[0]["status"] == "active"


def test_injury_awaits_check_on_day_14_without_any_job(phone, report, clock):
    clock.advance(days=14)

    assert list_items(phone)[0]["status"] == "awaiting_check"


def test_expiry_uses_local_date(create_phone, create_user):
    phone = create_phone(create_user(time_zone="Pacific/Honolulu"))
    phone.onboard()

    assert report_injury(phone)["item"]["expires_on"] == "2027-01-24"


def test_report_pauses_lifts_that_load_region(phone, report):
    assert phone.get_next_exercise("back_squat")["paused_region"] == "knee"
    assert "back_squat" in report["paused_exercise_ids"]


def test_expired_injury_still_pauses_lifts(phone, report, clock):
    clock.advance(days=30)

    assert phone.get_next_exercise("back_squat")["paused_region"] == "knee"


def test_cover_names_its_region(report):
    assert report["proposal"]["covered_regions"] == ["knee"]


def test_approved_cover_replaces_paused_lifts(phone, report):
    phone.approve(report["proposal"])

    assert "back_squat" not in list_exercise_ids(*phone.list_sessions())


def test_cover_is_posted_in_thread(phone, report):
    assert [card["id"] for card in list_cards(phone)] == [report["proposal"]["id"]]


def test_covered_injury_raises_no_second_proposal(phone, report):
    phone.approve(report["proposal"])

    assert report_injury(phone)["proposal"] is None


def test_repeated_report_renews_same_item(phone, report, clock):
    clock.advance(days=5)

    report_injury(phone)

    assert list_items(phone) == [report["item"] | {"expires_on": "2027-01-30"}]


def test_repeated_report_leaves_one_pending_card(phone, report):
    report_injury(phone)

    assert [card["status"] for card in list_cards(phone)] == ["pending", "stale"]


def test_yes_renews_from_day_of_answer(phone, report, clock):
    clock.advance(days=20)

    item = request_check(phone, report["item"], True).json()["item"]

    assert (item["status"], item["expires_on"]) == ("active", "2027-02-14")


def test_no_unpauses_lifts(phone, report):
    request_check(phone, report["item"], False)

    assert phone.get_next_exercise("back_squat")["paused_region"] is None


def test_yes_for_removed_injury_is_refused(phone, report):
    delete_item(phone, report["item"])

    assert request_check(phone, report["item"], True).status_code == 409


def test_removal_makes_pending_cover_stale(phone, report):
    delete_item(phone, report["item"])

    assert phone.approve(report["proposal"]) == "stale"


def test_removal_of_covered_injury_proposes_return(phone, report):
    phone.approve(report["proposal"])

    phone.approve(delete_item(phone, report["item"])["proposal"])

    assert "back_squat" in list_exercise_ids(*phone.list_sessions())


def test_removal_of_uncovered_injury_proposes_lighter_restart(phone, clock):
    phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})
    item = report_injury(phone)["item"]
    clock.advance(days=7)

    phone.approve(delete_item(phone, item)["proposal"])

    assert phone.get_next_weight() == 90


def test_removal_on_day_of_report_raises_no_proposal(phone, clock):
    phone.perform_squats({"kg": 100, "reps": 5, "rir": 2})
    clock.advance(days=1)

    assert delete_item(phone, report_injury(phone)["item"])["proposal"] is None


def test_report_before_onboarding_stores_nothing(new_phone):
    response = new_phone.client.post("/memory/injuries", json={"body_region": "knee"})

    assert (response.status_code, list_items(new_phone)) == (409, [])
