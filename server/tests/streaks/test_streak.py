"""The clock starts on a Monday, and `phone` trains on Monday, Wednesday and Friday."""

import pytest

from tests.nutrition.meals.helpers import create_meal
from tests.training.helpers import create_life_mode
from tests.weigh_ins.helpers import create_sample, create_weigh_in


def log_session(phone):
    phone.sync(*create_session_items(phone))


def create_session_items(phone):
    session = phone.get_next_session()
    start = phone.create_start(session)
    logged_set = phone.create_set(session, session["exercises"][0]["exercise_id"])
    return [start, logged_set, phone.create_finish(start)]


def get_day_count(phone):
    return phone.get("/streak")["day_count"]


def get_reminder(phone):
    return phone.get("/streak")["reminder"]


def start_illness(phone, is_full_rest):
    phone.change_plan(create_life_mode("illness", is_full_rest=is_full_rest))


def test_new_user_has_no_reminder_dates(phone):
    assert get_reminder(phone)["dates"] == []


def test_one_warmup_set_counts(phone, first_session):
    phone.sync(phone.create_set(first_session, kind="warmup"))

    assert get_day_count(phone) == 1


def test_deleted_set_does_not_count(phone, first_session):
    item = phone.create_set(first_session)

    phone.sync(item, phone.create_edit(item, is_deleted=True))

    assert get_day_count(phone) == 0


def test_rest_day_keeps_streak(phone, clock):
    log_session(phone)
    clock.advance(days=2)

    log_session(phone)

    assert get_day_count(phone) == 2


def test_streak_lasts_through_training_day_without_log(phone, clock):
    log_session(phone)

    clock.advance(days=2, hours=14)

    assert get_day_count(phone) == 1


def test_missed_session_ends_streak(phone, clock):
    log_session(phone)

    clock.advance(days=3)

    assert get_day_count(phone) == 0


def test_streak_restarts_after_lapse(phone, clock):
    log_session(phone)
    clock.advance(days=4)

    log_session(phone)

    assert get_day_count(phone) == 1


@pytest.mark.parametrize("is_full_rest", [True, False])
def test_illness_keeps_streak(phone, clock, is_full_rest):
    log_session(phone)
    start_illness(phone, is_full_rest)

    clock.advance(days=7)

    assert get_day_count(phone) == 1


def test_skipped_session_keeps_streak(phone, clock):
    log_session(phone)
    phone.change_plan({"kind": "skip_session"}, scope="session", session=phone.get_next_session())

    clock.advance(days=3)

    assert get_day_count(phone) == 1


@pytest.mark.parametrize("offline_day_offset", [2, 1], ids=["on_planned_day", "a_day_early"])
def test_late_offline_log_repairs_streak(phone, clock, offline_day_offset):
    log_session(phone)
    clock.advance(days=offline_day_offset)
    offline_items = create_session_items(phone)
    clock.advance(days=3 - offline_day_offset)
    assert get_day_count(phone) == 0

    phone.sync(*offline_items)

    assert get_day_count(phone) == 2


def test_reminder_dates_are_coming_training_days(phone):
    log_session(phone)

    assert get_reminder(phone)["dates"][:2] == ["2027-01-13", "2027-01-15"]


def test_reminder_dates_leave_out_illness(phone):
    log_session(phone)

    start_illness(phone, is_full_rest=False)

    assert get_reminder(phone)["dates"][0] == "2027-01-18"


def test_reminder_text_follows_persona(phone):
    warm_body = get_reminder(phone)["body"]

    phone.client.patch("/profile", json={"coach_persona": "loud"})

    assert get_reminder(phone)["body"] != warm_body


@pytest.mark.parametrize(("status", "expected_day_count"), [("saved", 1), ("draft", 0)])
def test_meal_counts_once_it_is_saved(phone, status, expected_day_count):
    phone.sync(create_meal(phone, status=status))

    assert get_day_count(phone) == expected_day_count


def test_manual_weigh_in_counts(phone):
    phone.sync(create_weigh_in(phone, 80))

    assert get_day_count(phone) == 1


def test_health_sample_does_not_count(phone):
    phone.sync(create_sample(phone, 80))

    assert get_day_count(phone) == 0
