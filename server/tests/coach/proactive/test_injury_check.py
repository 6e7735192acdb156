import uuid

import pytest

from tests.coach.proactive.helpers import list_prompts
from tests.memory.helpers import list_items, report_injury, request_check


def choose_chip(phone, prompt, index):
    body = {
        "id": str(uuid.uuid4()),
        "body": prompt["quick_replies"][index],
        "quick_reply_message_id": prompt["id"],
    }
    phone.client.post("/coach/messages", json=body).raise_for_status()


@pytest.fixture
def advance_days(clock, run_jobs):
    def advance(day_count):
        clock.advance(days=day_count)
        run_jobs()

    return advance


@pytest.fixture
def injury(phone):
    return report_injury(phone)["item"]


@pytest.fixture
def question(phone, injury, advance_days):
    advance_days(14)
    (prompt,) = list_prompts(phone)
    return prompt


def test_no_question_before_expiry(phone, injury, advance_days):
    advance_days(13)

    assert list_prompts(phone) == []


def test_question_names_region(question):
    assert "knee" in question["body"]


def test_question_is_asked_once(phone, question, advance_days):
    advance_days(1)

    assert len(list_prompts(phone)) == 1


def test_question_is_asked_again_after_renewal_expires(phone, injury, question, advance_days):
    request_check(phone, injury, True)

    advance_days(14)

    assert len(list_prompts(phone)) == 2


def test_two_injuries_are_asked_on_separate_days(phone, injury, advance_days):
    report_injury(phone, "wrist")
    prompt_counts = []

    for day_count in (14, 1):
        advance_days(day_count)
        prompt_counts.append(len(list_prompts(phone)))

    assert prompt_counts == [1, 2]


def test_yes_chip_renews_injury(phone, question):
    choose_chip(phone, question, 0)

    assert list_items(phone)[0]["expires_on"] == "2027-02-08"


def test_no_chip_removes_injury(phone, question):
    choose_chip(phone, question, 1)

    assert list_items(phone) == []


def test_answer_in_memory_removes_chips(phone, advance_days):
    report = report_injury(phone)
    phone.approve(report["proposal"])
    advance_days(14)

    request_check(phone, report["item"], True)

    assert list_prompts(phone)[0]["quick_replies"] == []
