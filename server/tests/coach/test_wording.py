import ast
import re
import string
from pathlib import Path

import pytest

import loadstar.coach
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import Reply
from loadstar.coach.service import create_context, post_coach_message
from loadstar.coach.wording import shaming
from loadstar.coach.wording.shaming import contains_shaming_term, remove_shaming
from loadstar.coach.wording.templates import load_templates
from loadstar.profiles.models import CoachPersona

PACKAGE_DIRECTORY = Path(loadstar.coach.__file__).parent


def list_variants(key):
    return [variant for variants in load_templates()[key].values() for variant in variants]


def list_placeholders(variant):
    return frozenset(name for _, name, _, _ in string.Formatter().parse(variant) if name)


def list_string_literals(*directory_names):
    return [
        node.value
        for name in directory_names
        for path in (PACKAGE_DIRECTORY / name).rglob("*.py")
        for node in ast.walk(ast.parse(path.read_text("utf-8")))
        if isinstance(node, ast.Constant) and isinstance(node.value, str)
    ]


def test_every_template_has_two_variants_in_every_persona():
    incomplete_keys = [
        key
        for key, variants in load_templates().items()
        if any(len(set(variants.get(persona, ()))) < 2 for persona in CoachPersona)
    ]

    assert incomplete_keys == []


def test_variants_of_a_template_state_the_same_facts():
    keys = [k for k in load_templates() if len(set(map(list_placeholders, list_variants(k)))) > 1]

    assert keys == []


def test_no_template_holds_a_shaming_term():
    variants = [variant for key in load_templates() for variant in list_variants(key)]

    assert list(filter(contains_shaming_term, variants)) == []


def test_no_text_of_a_handler_holds_a_shaming_term():
    assert list(filter(contains_shaming_term, list_string_literals("handlers", "dialogue"))) == []


def test_every_template_key_in_a_handler_exists():
    stems = "|".join({key.split(".")[0] for key in load_templates()})
    literals = list_string_literals("handlers", "dialogue")
    keys = {text for text in literals if re.fullmatch(rf"(?:{stems})\.\w+", text)}

    assert keys - load_templates().keys() == set()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("You lifted 62.5 kg. No excuses! See you Friday.", "You lifted 62.5 kg. See you Friday."),
        ("You’re fat", shaming.EMPTY_TEXT_FALLBACK),
        ("Try a tweak to your grip.", "Try a tweak to your grip."),
    ],
)
def test_filter_drops_only_sentences_with_a_shaming_term(text, expected):
    assert remove_shaming(text) == expected


def test_posted_message_passes_the_filter(phone, db, user, clock):
    context = create_context(db, user, clock.now())

    message = post_coach_message(context, Reply("That was lazy. Next is Monday."))

    assert message.body == "Next is Monday."


@pytest.mark.parametrize("persona", CoachPersona)
def test_coach_does_not_quote_a_shaming_note(chat, persona):
    chat.phone.client.patch("/profile", json={"coach_persona": persona}).raise_for_status()
    chat.request(Intent.STATE_PREFERENCE, text="I'm lazy in the mornings")
    chat.request(Intent.STATE_PREFERENCE, text="I like tea")

    replies = [chat.request(Intent.LIST_MEMORY), chat.request(Intent.DELETE_MEMORY)]

    assert "lazy" not in str(replies)


def test_repeated_request_is_worded_differently(chat):
    bodies = {chat.request(Intent.REMOVE_EXERCISE, "back_squat")["body"] for _ in range(3)}

    assert len(bodies) == 3


def test_personas_change_wording_and_keep_numbers(chat):
    bodies = set()
    for persona in CoachPersona:
        chat.phone.client.patch("/profile", json={"coach_persona": persona}).raise_for_status()
        bodies.add(chat.request(Intent.SHORTEN_SESSION, duration_minutes=30)["body"])

    assert len(bodies) == len(CoachPersona)
    assert len({frozenset(re.findall(r"\d+", body)) for body in bodies}) == 1
