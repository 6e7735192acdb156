import datetime as dt
from dataclasses import replace

import pytest

from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Experience
from loadstar.training.engine.cardio import calculate_allowance
from loadstar.training.engine.upkeep.record import UpkeepRecord
from tests.training.factories import create_profile, create_state
from tests.training.helpers import create_life_mode, list_exercise_ids, list_statuses
from tests.upkeep.helpers import create_cardio, perform_next_session

UPPER_LOWER_DAYS = [0, 1, 3, 4]


def list_planned(phone, cardio_type=None, before="9999"):
    return [
        item["date"]
        for item in phone.get("/plan")["planned_cardio"]
        if cardio_type in (None, item["type"]) and item["date"] < before
    ]


def list_leg_dates(phone):
    return {
        dt.date.fromisoformat(session["date"])
        for session in phone.list_sessions()
        for exercise in map(load_catalogue().get, list_exercise_ids(session))
        if exercise.is_compound and exercise.primary_muscle in ("quads", "hamstrings", "glutes")
    }


def assert_no_cardio_before_legs(phone):
    next_dates = {dt.date.fromisoformat(date) + dt.timedelta(1) for date in list_planned(phone)}
    assert next_dates
    assert next_dates.isdisjoint(list_leg_dates(phone))


@pytest.mark.parametrize("weekdays", [[0, 3], [0, 2, 4], [0, 6], UPPER_LOWER_DAYS, [*range(6)]])
def test_no_cardio_precedes_a_leg_day(new_phone, weekdays):
    new_phone.onboard(weekdays=weekdays)

    assert_no_cardio_before_legs(new_phone)


def test_cardio_follows_a_missed_session(new_phone, clock):
    new_phone.onboard(weekdays=UPPER_LOWER_DAYS)

    clock.advance(days=1)

    assert_no_cardio_before_legs(new_phone)


def test_cardio_follows_a_moved_session(phone):
    move = {"kind": "move_session", "date": "2027-01-17"}

    phone.change_plan(move, scope="session", session=phone.list_sessions()[2])

    assert_no_cardio_before_legs(phone)


def test_full_body_week_walks_after_lifting_and_runs_on_saturday(phone):
    assert list_planned(phone, "walk", before="2027-01-18") == ["2027-01-13", "2027-01-15"]
    assert list_planned(phone, "run", before="2027-01-18") == ["2027-01-16"]


def test_logged_runs_count_towards_the_limit(phone, clock):
    phone.sync(create_cardio(phone, clock), create_cardio(phone, clock))

    assert list_planned(phone, "run", before="2027-01-18") == []


def test_cardio_that_was_not_done_is_not_made_up(new_phone, clock):
    new_phone.onboard(weekdays=[0, 3])
    planned = list_planned(new_phone, before="2027-01-18")
    perform_next_session(new_phone)
    clock.advance(days=3)

    assert list_planned(new_phone, before="2027-01-18") == [d for d in planned if d >= "2027-01-14"]


@pytest.mark.parametrize(
    "answers", [{"experience": "new", "bodyweight_kg": 110}, {"birth_year": 1955}]
)
def test_heavy_novice_or_older_user_only_walks(new_phone, answers):
    new_phone.onboard(**answers)

    assert list_planned(new_phone, "walk") == list_planned(new_phone) != []


def test_novice_only_walks_in_the_first_block(new_phone):
    new_phone.onboard(experience="new")

    assert list_planned(new_phone, "walk") == list_planned(new_phone) != []


def test_novice_runs_from_the_second_block():
    state = create_state(create_profile(experience=Experience.NEW))
    template = replace(state.template, upkeep=UpkeepRecord(block_number=2))

    assert calculate_allowance(replace(state, template=template)).run_count == 1


def test_switching_runs_off_plans_only_walks(phone):
    phone.client.patch("/profile", json={"is_running_enabled": False}).raise_for_status()

    assert list_planned(phone, "walk") == list_planned(phone) != []


def test_illness_pauses_runs_until_it_ends(phone):
    phone.change_plan(create_life_mode("illness"))

    assert list_planned(phone, "run")[0] == "2027-01-23"


def test_full_rest_pauses_all_cardio(phone):
    phone.change_plan(create_life_mode("illness", is_full_rest=True))

    assert list_planned(phone, before="2027-01-18") == []


def test_leg_injury_pauses_runs(phone):
    phone.client.post("/memory/injuries", json={"body_region": "knee"}).raise_for_status()

    assert list_planned(phone, "run") == []


def test_knee_injury_pauses_walks(phone):
    phone.client.post("/memory/injuries", json={"body_region": "knee"}).raise_for_status()

    assert list_planned(phone) == []


def test_substituted_leg_day_still_counts(phone):
    response = phone.client.post("/memory/injuries", json={"body_region": "hip"})
    planned = list_planned(phone)

    phone.approve(response.json()["proposal"])

    assert list_planned(phone) == planned


def test_logged_run_has_estimated_kcal(phone, clock):
    phone.sync(create_cardio(phone, clock, minutes=30))

    assert [item["kcal"] for item in phone.get("/plan")["cardio_sessions"]] == [320]


def test_retry_stores_one_run(phone, clock):
    item = create_cardio(phone, clock)

    phone.sync(item, item)

    assert [item["revision"] for item in phone.get("/history")["cardio_sessions"]] == [1]


def test_deleted_run_leaves_history(phone, clock):
    item = create_cardio(phone, clock)

    phone.sync(item, phone.create_edit(item, is_deleted=True))

    assert phone.get("/history")["cardio_sessions"] == []


@pytest.mark.parametrize("minutes", [0, 601])
def test_minutes_out_of_range_are_rejected(phone, clock, minutes):
    (result,) = phone.send(create_cardio(phone, clock, minutes=minutes))

    assert "minutes" in result["field_errors"]


def test_id_of_another_account_is_rejected(phone, create_phone, clock):
    item = create_cardio(phone, clock)
    phone.sync(item)
    other_phone = create_phone()
    other_phone.onboard()

    assert list_statuses(other_phone.send(item)) == ["rejected"]


def test_walk_keeps_the_streak_on_a_training_day(phone, clock):
    phone.sync(create_cardio(phone, clock, type="walk"))
    clock.advance(days=1)

    assert phone.get("/streak")["day_count"] == 1


def test_history_pages_hold_each_entry_once(phone, clock):
    perform_next_session(phone)
    items = [create_cardio(phone, clock) for _ in range(25)]
    phone.sync(*items)

    first = phone.get("/history")
    pages = [first, phone.get("/history", cursor=first["next_cursor"])]

    assert [len(page["sessions"]) for page in pages] == [1, 0]
    ids = [entry["id"] for page in pages for entry in page["cardio_sessions"]]
    assert sorted(ids) == sorted(item["id"] for item in items)
