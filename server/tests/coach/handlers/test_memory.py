import pytest

from loadstar.coach.handlers.constraints import load_movement_constraints
from loadstar.coach.interpretation.types import Intent, Sentiment
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion
from tests.coach.helpers import list_changes
from tests.training.helpers import create_life_mode, list_exercise_ids


def test_injury_pauses_lifts_before_approval(chat):
    reply = chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)

    assert chat.phone.get_next_exercise("back_squat")["paused_region"]
    assert reply["proposal"]["status"] == "pending"


def test_painless_symptom_pauses_nothing_unasked(chat):
    chat.request(Intent.REPORT_INJURY, text="clicky knee, no pain", body_region=BodyRegion.KNEE)

    assert chat.list_notes() == []


def test_form_fault_is_not_an_injury(chat):
    chat.request(
        Intent.REPORT_INJURY, "deadlift", text="my back rounds", body_region=BodyRegion.LOWER_BACK
    )

    assert chat.list_notes() == []


def test_question_about_an_injury_gets_care_advice(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)

    assert "Rest it from" in chat.request(Intent.ASK_CONCEPT, text="can I walk on it")["body"]


def test_recovery_proposes_return_to_original_lifts(chat):
    chat.approve(chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE))

    chat.approve(chat.request(Intent.REPORT_RECOVERY, body_region=BodyRegion.KNEE))

    assert not chat.phone.get_next_exercise("back_squat")["paused_region"]


def test_recovery_of_other_region_keeps_injury(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)

    chat.request(Intent.REPORT_RECOVERY, body_region=BodyRegion.HIP)

    assert chat.list_notes() == ["Knee hurts"]


def test_disliked_exercise_is_not_replaced_by_its_own_variant(chat):
    reply = chat.request(Intent.STATE_PREFERENCE, "deadlift", sentiment=Sentiment.DISLIKE)

    replacement = load_catalogue()[dict(list_changes(reply))["deadlift"]]
    assert replacement.movement_pattern != "deadlift"


def test_like_replaces_earlier_dislike(chat):
    chat.request(Intent.STATE_PREFERENCE, "deadlift", sentiment=Sentiment.DISLIKE)

    chat.request(Intent.STATE_PREFERENCE, "deadlift", sentiment=Sentiment.LIKE)

    assert chat.list_notes() == ["Enjoys: deadlift"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("I can never train on Fridays", [0, 2, 5]), ("I can only do Tuesdays and Fridays", [1, 4])],
)
def test_weekday_constraint_proposes_other_days(chat, text, expected):
    chat.approve(chat.request(Intent.STATE_CONSTRAINT, text=text))

    assert chat.phone.get("/profile")["weekdays"] == expected


def test_blocked_weekday_shapes_later_schedule(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="never on Fridays")

    chat.approve(chat.request(Intent.CHANGE_SCHEDULE, days_per_week=6))

    assert chat.phone.get("/profile")["weekdays"] == [0, 1, 2, 3, 5, 6]


@pytest.mark.parametrize(
    ("text", "exercise_id"), [("nothing overhead", "overhead_press"), ("no floor work", "plank")]
)
def test_movement_constraint_takes_exercises_out(chat, text, exercise_id):
    chat.approve(chat.request(Intent.STATE_CONSTRAINT, text=text))

    assert exercise_id not in list_exercise_ids(*chat.phone.list_sessions())


def test_movement_constraint_says_that_its_note_outlasts_a_decline(chat):
    reply = chat.request(Intent.STATE_CONSTRAINT, text="no floor work")

    assert "I keep the note until you delete it" in reply["body"]


def test_constraint_that_plan_meets_is_stored_without_card(chat):
    reply = chat.request(Intent.STATE_CONSTRAINT, text="please, no jumping")

    assert (reply["proposal"], chat.list_notes()) == (None, ["No jumping"])


def test_reason_for_a_constraint_is_no_second_constraint(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping, I have downstairs neighbours")

    assert chat.list_notes() == ["No jumping"]


def test_deleted_dislike_proposes_a_closer_substitute(chat):
    chat.request(Intent.STATE_PREFERENCE, "goblet_squat", sentiment=Sentiment.DISLIKE)
    chat.phone.change_plan(create_life_mode("travel", equipment=["dumbbells"]))

    reply = chat.request(Intent.DELETE_MEMORY, text="forget the goblet squat note")

    assert "goblet_squat" in [after for _, after in list_changes(reply)]


def test_constraint_with_no_effect_is_stored_and_says_so(chat):
    reply = chat.request(Intent.STATE_CONSTRAINT, text="I train alone")

    assert chat.list_notes() == ["I train alone"]
    assert "isn’t something I can build into your plan" in reply["body"]


def test_movement_constraints_name_catalogue_exercises():
    exercise_ids = {id_ for item in load_movement_constraints() for id_ in item.exercise_ids}

    assert exercise_ids - load_catalogue().keys() == set()


def test_list_names_each_note(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")

    assert "• No jumping" in chat.request(Intent.LIST_MEMORY)["body"]


def test_deletion_removes_only_named_note(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")
    chat.request(Intent.STATE_CONSTRAINT, text="never on Sundays")

    chat.request(Intent.DELETE_MEMORY, text="forget the sunday thing")

    assert chat.list_notes() == ["No jumping"]


def test_deletion_of_unknown_injury_keeps_other_one(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.KNEE)

    chat.request(Intent.DELETE_MEMORY, text="forget my shoulder injury")

    assert chat.list_notes() == ["Knee hurts"]


def test_deleting_everything_needs_confirmation(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")

    chat.request(Intent.DELETE_MEMORY, text="forget everything")

    assert chat.list_notes() == ["No jumping"]


def test_confirmed_deletion_removes_everything(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")
    chat.request(Intent.DELETE_MEMORY, text="forget everything")

    chat.send("yes")

    assert chat.list_notes() == []


@pytest.mark.parametrize("text", ["nothing overhead", "never on Thursdays"])
def test_deleted_note_affects_no_later_plan(chat, create_chat, text):
    chat.approve(chat.request(Intent.STATE_CONSTRAINT, text="no floor work"))
    chat.request(Intent.STATE_CONSTRAINT, text=text)
    chat.request(Intent.DELETE_MEMORY, text="forget everything")
    chat.send("yes")

    plans = []
    for each in (chat, create_chat()):
        each.approve(each.request(Intent.CHANGE_SCHEDULE, days_per_week=5))
        plans.append([(s["date"], list_exercise_ids(s)) for s in each.phone.list_sessions()])

    assert plans[0] == plans[1]


def test_deleted_note_affects_no_later_reply(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="no kneeling")
    chat.request(Intent.STATE_CONSTRAINT, text="no jumping")
    chat.request(Intent.DELETE_MEMORY)
    jumping = next(i for i in chat.phone.get("/memory")["items"] if i["text"] == "No jumping")

    chat.phone.client.delete(f"/memory/{jumping['id']}").raise_for_status()

    replies = [
        chat.send("yes"),
        chat.request(Intent.LIST_MEMORY),
        chat.request(Intent.ADD_EXERCISE, "power_clean"),
    ]
    assert "jumping" not in str(replies)
    assert replies[-1]["proposal"]


@pytest.mark.parametrize("text", ["nothing overhead", "never on Fridays"])
def test_deleting_note_withdraws_its_card(chat, text):
    card = chat.request(Intent.STATE_CONSTRAINT, text=text)

    chat.request(Intent.DELETE_MEMORY, text=f"forget {text}")

    assert chat.get_status(card) == "declined"


@pytest.mark.parametrize("text", ["I've gone vegan", "I'm allergic to sesame", "I'm coeliac"])
def test_diet_or_allergy_links_to_settings(chat, text):
    reply = chat.request(Intent.STATE_CONSTRAINT, text=text)

    assert "settings" in [link["kind"] for link in reply["links"]]


def test_one_unavailable_day_is_skipped_and_not_remembered(chat):
    reply = chat.request(Intent.STATE_CONSTRAINT, text="I can't train this Friday")

    assert (reply["proposal"]["title"], chat.list_notes()) == ("Skip a session", [])


def test_day_given_to_running_is_blocked_for_lifting(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="I run on Tuesdays so no lifting on Tuesdays")

    assert chat.list_notes() == ["Never on Tuesdays"]


def test_deletion_of_an_unknown_note_says_that_none_matches(chat):
    chat.request(Intent.STATE_CONSTRAINT, text="I train alone")

    reply = chat.request(Intent.DELETE_MEMORY, text="forget the arthritis thing")

    assert "no note like that" in reply["body"]


def test_question_about_a_paused_lift_gets_the_pause(chat):
    chat.request(Intent.REPORT_INJURY, body_region=BodyRegion.ELBOW)

    reply = chat.request(Intent.ASK_CONCEPT, text="is it ok to bench still")

    assert "I paused bench press" in reply["body"]


def test_second_region_of_an_injury_report_is_offered(chat):
    text = "a sore elbow and a dodgy knee"
    reply = chat.request(Intent.REPORT_INJURY, text=text, body_region=BodyRegion.ELBOW)

    chat.tap(reply, "My knee hurts too")

    assert sorted(chat.list_notes()) == ["Elbow hurts", "Knee hurts"]


def test_disliked_food_is_named_without_its_state(chat):
    assert "(raw)" not in chat.request(Intent.STATE_CONSTRAINT, text="I never eat pork")["body"]
