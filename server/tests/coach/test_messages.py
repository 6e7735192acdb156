import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from loadstar.coach.interpretation.types import Intent
from loadstar.coach.queries import MESSAGE_PAGE_SIZE
from loadstar.coach.replies import Reply
from loadstar.coach.service import create_context, post_coach_message
from tests.coach.helpers import Chat
from tests.training.helpers import create_swap, list_exercise_ids


def test_acceptance_check_5_dropping_lunges_changes_plan_only_after_approve(create_chat):
    chat = create_chat(equipment=["dumbbells"])

    reply = chat.send("Can we drop lunges?")

    assert reply["proposal"]["status"] == "pending"
    assert "dumbbell_lunge" in list_exercise_ids(*chat.phone.list_sessions())
    assert chat.list_notes() == []
    chat.approve(reply)
    assert "dumbbell_lunge" not in list_exercise_ids(*chat.phone.list_sessions())
    assert chat.list_notes() == ["Would rather not do: Dumbbell lunge"]


def test_thread_lists_reply_before_its_message(chat):
    chat.send("Hello")

    assert [message["role"] for message in chat.list_messages()] == ["coach", "user"]


def test_cursor_continues_after_previous_page(chat, db, user, clock):
    context = create_context(db, user, clock.now())
    for index in range(MESSAGE_PAGE_SIZE + 1):
        post_coach_message(context, Reply(f"Message {index}"))
    db.commit()

    cursor = chat.phone.get("/coach/messages")["next_cursor"]
    page = chat.phone.get("/coach/messages", cursor=cursor)

    assert [message["body"] for message in page["messages"]] == ["Message 0"]
    assert page["next_cursor"] is None


def test_only_newest_message_has_quick_replies(chat):
    chat.request(Intent.SHORTEN_SESSION)
    chat.request(Intent.REPORT_INJURY)

    has_chips = [bool(message["quick_replies"]) for message in chat.list_messages()]

    assert has_chips == [True, False, False, False]


def test_marking_read_leaves_later_replies_unread(chat):
    first = chat.send("Hello")
    chat.send("Thanks")

    response = chat.phone.client.post("/coach/read", json={"message_id": first["id"]})

    assert response.json() == {"unread_count": 1}


def test_overtaken_card_is_listed_as_stale(chat, first_session):
    reply = chat.request(Intent.REMOVE_EXERCISE, "back_squat")

    chat.phone.change_plan(create_swap("back_squat", "front_squat"), session=first_session)

    assert chat.get_status(reply) == "stale"


def test_repeated_message_id_returns_first_exchange(chat):
    message_id = str(uuid.uuid4())

    first, second = (chat.post("Swap an exercise", id=message_id).json() for _ in range(2))

    assert first == second
    assert len(chat.list_messages()) == 2


def test_concurrent_requests_with_one_id_store_one_reply(user_client, chat):
    message = {"id": str(uuid.uuid4()), "body": "Swap an exercise"}

    with ThreadPoolExecutor(4) as executor:
        responses = list(
            executor.map(lambda _: user_client.post("/coach/messages", json=message), range(4))
        )

    assert len({response.json()["replies"][0]["id"] for response in responses}) == 1
    assert len(chat.list_messages()) == 2


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ("", "Write a message first."),
        (" \n ", "Write a message first."),
        ("a" * 2001, "Use 2000 or fewer characters."),
        ("hi\0", "That message has a character we can’t read. Try typing it again."),
    ],
    ids=["empty", "blank", "oversized", "nul"],
)
def test_invalid_body_is_refused_with_reason(chat, body, expected_error):
    response = chat.post(body)

    assert (response.status_code, response.json()["field_errors"]) == (
        422,
        {"body": expected_error},
    )
    assert chat.list_messages() == []


def test_lone_surrogate_is_refused(chat):
    content = f'{{"id": "{uuid.uuid4()}", "body": "\\ud83d"}}'

    response = chat.phone.client.post(
        "/coach/messages", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


def test_message_before_onboarding_is_refused(new_phone):
    assert Chat(new_phone).post("Hello").json()["code"] == "not_onboarded"


def test_thread_of_another_account_is_empty(chat, create_chat):
    chat.send("Hello")

    assert create_chat().list_messages() == []


def test_message_id_of_another_account_is_refused(chat, create_chat):
    message_id = chat.post("Hello").json()["message"]["id"]

    assert create_chat().post("Hello", id=message_id).status_code == 409


def test_message_of_another_account_is_not_found(chat, create_chat):
    message_id = chat.request(Intent.REPORT_INJURY)["id"]
    other = create_chat()

    responses = [
        other.post("Knee", quick_reply_message_id=message_id),
        other.phone.client.get("/coach/messages", params={"cursor": message_id}),
        other.phone.client.post("/coach/read", json={"message_id": message_id}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_notes_of_another_account_are_not_listed(chat, create_chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")

    assert "jumping" not in create_chat().request(Intent.LIST_MEMORY)["body"]
