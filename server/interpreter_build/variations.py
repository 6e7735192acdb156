"""Rewords training messages, so that no intent is learnt from a polite frame or a body part."""

import random
import re
import tomllib
from collections.abc import Sequence
from dataclasses import replace
from functools import cache

from interpreter_build.corpus import Message
from loadstar.coach.interpretation.lexicon import DATA_DIRECTORY
from loadstar.coach.interpretation.types import Intent

_Rule = dict[str, list[str]]


def sample_variations(
    messages: Sequence[Message], ratio: float, rng: random.Random
) -> list[Message]:
    """Reword `ratio` of `messages`, and return those that a rule changed."""
    # A frame turns small talk such as "keep it up" into a request.
    candidates = [message for message in messages if message.intent != Intent.SMALL_TALK]
    return [
        replace(message, text=text)
        for message in rng.sample(candidates, round(len(candidates) * ratio))
        if (text := _add_frame(_substitute_phrases(message, rng), rng)) != message.text.lower()
    ]


def _substitute_phrases(message: Message, rng: random.Random) -> str:
    text = message.text.lower()
    for rule in _load_rules()["substitutions"]:
        if message.intent in rule["intents"]:
            pattern = rf"\b(?:{'|'.join(rule['phrases'])})\b"
            text = re.sub(pattern, rng.choice(rule["phrases"]), text, count=1)
    return text


def _add_frame(text: str, rng: random.Random) -> str:
    for rule in _load_rules()["framings"]:
        if text.split(maxsplit=1)[0] in rule["first_words"]:
            return rng.choice(rule["frames"]).format(text.rstrip(".?!"))
    return text


@cache
def _load_rules() -> dict[str, list[_Rule]]:
    tables = tomllib.loads((DATA_DIRECTORY / "variations.toml").read_text("utf-8"))
    return {
        name: [{key: re.split(r"\|\n?", value) for key, value in rule.items()} for rule in rules]
        for name, rules in tables.items()
    }
