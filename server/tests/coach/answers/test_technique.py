from loadstar.coach.interpretation.types import Intent
from loadstar.exercises.catalogue import load_catalogue


def test_reply_lists_the_catalogue_cues(phone, ask):
    reply = ask(Intent.ASK_TECHNIQUE, exercise_id="back_squat")

    assert reply.text.splitlines()[1:] == [
        f"• {cue}" for cue in load_catalogue()["back_squat"].cues
    ]


def test_reply_links_to_the_exercise(phone, ask):
    (link,) = ask(Intent.ASK_TECHNIQUE, exercise_id="back_squat").links

    assert link.exercise_id == "back_squat"


def test_missing_exercise_is_asked_for(phone, ask):
    assert ask(Intent.ASK_TECHNIQUE, "form tips?").question.slot_name == "exercise"


def test_general_question_about_an_exercise_names_its_muscles(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "what muscles does a leg press work")

    assert reply.text.startswith("The leg press mainly works your quads")


def test_question_about_rest_gets_the_timer(phone, ask):
    assert (
        "2:00 between sets" in ask(Intent.ASK_TECHNIQUE, "how long do I rest?", "back_squat").text
    )


def test_question_about_warming_up_gets_the_planned_sets(phone, ask):
    assert "Warm up with" in ask(Intent.ASK_TECHNIQUE, "how do I warm up?", "back_squat").text
