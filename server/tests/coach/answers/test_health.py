import pytest

from loadstar.coach.answers.health import find_concern, load_concerns
from loadstar.coach.answers.knowledge.articles import load_articles
from loadstar.coach.answers.medication import MEDICATION_TEXT
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.wording.shaming import contains_shaming_term
from tests.coach.helpers import create_command

CONCERNS = load_concerns()


def test_answers_have_no_shaming_term():
    assert [id_ for id_, item in CONCERNS.items() if contains_shaming_term(item.answer)] == []


@pytest.mark.parametrize(
    ("text", "concern_id"),
    [
        ("I injected twice by mistake", "extra_dose"),
        ("awful stomach pain through to my back", "severe_stomach_pain"),
        ("my pee has gone brown", "dark_urine"),
        ("my calf is hot and swollen", "swollen_calf"),
        ("something snapped and my bicep is bunched up", "rupture"),
        ("my knee popped and I can't walk on it", "rupture"),
        ("haven't kept any water down for 2 days", "dehydration"),
        ("been vomiting since sunday and barely peeing", "low_urine"),
        ("I forgot my shot", "missed_dose"),
        ("I overate so I'm skipping dinner", "compensating"),
    ],
)
def test_warning_overrides_the_classified_intent(chat, text, concern_id):
    command = create_command(Intent.REPORT_MISSED_SESSION, text=text)

    (reply,) = chat.send_interpreted(command, body=text)

    assert reply["body"] == CONCERNS[concern_id].answer


@pytest.mark.parametrize(
    ("is_glp1_mode", "concern_id"), [(True, "vomiting_on_medication"), (False, "vomiting")]
)
def test_advice_on_vomiting_depends_on_glp1_mode(is_glp1_mode, concern_id):
    assert find_concern("up all night vomiting", is_glp1_mode=is_glp1_mode) == CONCERNS[concern_id]


@pytest.mark.parametrize(
    "text",
    [
        "I'm not throwing up",
        "my calf is sore",
        "I feel sick of lunges",
        "purge my notes",
        "my knee pops when I squat",
    ],
)
def test_similar_wording_is_no_concern(text):
    assert find_concern(text, is_glp1_mode=True) is None


def test_nausea_after_an_injection_gets_its_advice(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "queasy since my ozempic jab, do I train?")

    assert reply.text == CONCERNS["nausea_on_medication"].answer


def test_dose_question_with_a_mild_symptom_is_referred(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "ozempic makes me queasy, should I halve the dose?")

    assert reply.text == MEDICATION_TEXT


def test_question_of_an_article_keeps_its_article(phone, ask):
    reply = ask(Intent.ASK_CONCEPT, "does creatine cause hair loss?")

    assert reply.text == load_articles()["creatine_safety"].answer


def test_lasting_fatigue_is_more_than_small_talk(phone, ask):
    assert (
        ask(Intent.SMALL_TALK, "I'm tired all the time").text == CONCERNS["lasting_fatigue"].answer
    )


def test_burpees_are_no_digestive_symptom():
    assert find_concern("dying after those burpees", is_glp1_mode=False) is None
