from loadstar.coach.interpretation.types import Intent, Scope
from tests.coach.helpers import list_changes
from tests.training.helpers import create_swap, list_exercise_ids


def test_approved_addition_joins_plan(chat):
    chat.approve(chat.request(Intent.ADD_EXERCISE, "hammer_curl"))

    assert "hammer_curl" in list_exercise_ids(*chat.phone.list_sessions())


def test_addition_that_time_limit_trims_is_explained(create_chat):
    chat = create_chat(session_minutes=20)
    chat.approve(chat.request(Intent.SHORTEN_SESSION, duration_minutes=10))

    reply = chat.request(Intent.ADD_EXERCISE, "plank", scope=Scope.TODAY_ONLY)

    assert reply["proposal"] is None
    assert "10 minutes" in reply["body"]


def test_adding_planned_exercise_offers_extra_set(chat):
    reply = chat.request(Intent.ADD_EXERCISE, "bench_press")

    assert (reply["proposal"], reply["quick_replies"][0]) == (None, "Add a set")


def test_addition_joins_the_named_session(create_chat):
    chat = create_chat(weekdays=[0, 1, 2, 3, 4], session_minutes=90)

    reply = chat.request(Intent.ADD_EXERCISE, "reverse_crunch", text="reverse crunch on pull day")

    assert "every Pull session" in reply["body"]


def test_higher_frequency_adds_the_exercise_to_another_day(create_chat):
    chat = create_chat(session_minutes=90)

    reply = chat.request(Intent.ADD_EXERCISE, "deadlift", text="deadlift twice a week")

    assert (None, "deadlift") in list_changes(reply)


def test_disliked_addition_offers_to_forget_the_note(chat):
    chat.approve(chat.request(Intent.REMOVE_EXERCISE, "plank"))

    chat.tap(chat.request(Intent.ADD_EXERCISE, "plank"), "Forget that note")

    assert chat.list_notes() == []


def test_bringing_back_a_variant_swaps_it_in(chat):
    chat.phone.perform_squats({})
    chat.phone.change_plan(
        create_swap("back_squat", "front_squat"),
        session=chat.phone.get_next_session_with("back_squat"),
    )

    assert ("front_squat", "back_squat") in list_changes(chat.send("bring the squats back in"))
