"""The user trains on Monday 11 January, and next on Wednesday 13 January."""

import pytest

from tests.coach.proactive.helpers import create_result, list_prompts, set_utc_time


@pytest.fixture
def tick(phone, clock, run_jobs):
    phone.perform_squats(create_result(100))

    def run_jobs_at(time):
        set_utc_time(clock, time)
        run_jobs()

    return run_jobs_at


@pytest.mark.parametrize(
    ("time", "expected_count"), [("19:59", 0), ("20:00", 1), ("21:59", 1), ("22:00", 0)]
)
def test_prompt_is_sent_between_20_and_22(phone, tick, time, expected_count):
    tick(f"2027-01-13T{time}")

    assert len(list_prompts(phone)) == expected_count


def test_prompt_is_sent_once(phone, tick):
    tick("2027-01-13T20:00")
    tick("2027-01-13T21:00")

    assert [prompt["is_streak_prompt"] for prompt in list_prompts(phone)] == [True]


def test_rest_day_raises_no_prompt(phone, tick):
    tick("2027-01-12T20:00")

    assert list_prompts(phone) == []


def test_day_with_log_raises_no_prompt(phone, tick):
    tick("2027-01-13T18:00")
    phone.perform_squats(create_result(100))

    tick("2027-01-13T20:00")

    assert list_prompts(phone) == []


def test_lapsed_streak_raises_no_prompt(phone, tick):
    tick("2027-01-15T20:00")

    assert list_prompts(phone) == []


def test_user_who_was_told_to_seek_care_gets_no_prompt(chat, tick):
    chat.send("I have chest pain")

    tick("2027-01-13T20:00")

    assert list_prompts(chat.phone) == []
