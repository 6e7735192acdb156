"""Attaches a reason or an aside to a training message, which keeps its intent."""

import random
import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import replace

from interpreter_build.corpus import Message
from loadstar.coach.interpretation.lexicon import DATA_DIRECTORY
from loadstar.coach.interpretation.types import Intent

GENERIC_TOPIC = "any"
GENERIC_REMARK_RATIO = 0.2
LEADING_REMARK_RATIO = 0.4

Remarks = Mapping[str, Sequence[str]]

_INTENTS_BY_TOPIC = {
    "exercise": (
        Intent.REMOVE_EXERCISE,
        Intent.SWAP_EXERCISE,
        Intent.ADD_EXERCISE,
    ),
    "load": (Intent.CHANGE_PRESCRIPTION, Intent.CHANGE_VOLUME),
    "session": (Intent.SHORTEN_SESSION, Intent.MOVE_SESSION, Intent.SKIP_SESSION),
    "routine": (Intent.CHANGE_SCHEDULE, Intent.CHANGE_EQUIPMENT, Intent.STATE_CONSTRAINT),
    "fatigue": (Intent.REQUEST_DELOAD,),
    "goal": (Intent.CHANGE_PHASE,),
    "injury": (Intent.REPORT_INJURY,),
    "recovery": (Intent.REPORT_RECOVERY, Intent.END_LIFE_MODE),
    "life": (Intent.START_LIFE_MODE,),
    "memory": (Intent.DELETE_MEMORY, Intent.LIST_MEMORY),
    "question": (
        Intent.ASK_REASON,
        Intent.ASK_HISTORY,
        Intent.ASK_PLAN,
        Intent.ASK_PROGRESS,
        Intent.ASK_TECHNIQUE,
        Intent.ASK_CONCEPT,
    ),
    "food": (Intent.LOG_MEAL, Intent.ASK_NUTRITION),
    "weight": (Intent.LOG_WEIGHT,),
    "missed": (Intent.REPORT_MISSED_SESSION,),
    "unrelated": (Intent.OUT_OF_SCOPE,),
}
_TOPIC_BY_INTENT = {
    intent: topic for topic, intents in _INTENTS_BY_TOPIC.items() for intent in intents
}
_LEADING_JOINERS = (", ", ", ", ", ", ". ", ". ", " so ", ", so ", " but ")
_TRAILING_JOINERS = (", ", ", ", ", ", ", ", ". ", ". ", "? ", " because ")


def load_remarks() -> Remarks:
    """Return the remarks by topic."""
    return tomllib.loads((DATA_DIRECTORY / "remarks.toml").read_text("utf-8"))


def attach_remark(message: Message, remarks: Remarks, rng: random.Random) -> Message:
    topic = _TOPIC_BY_INTENT.get(message.intent, GENERIC_TOPIC)
    remark = rng.choice(remarks[GENERIC_TOPIC if rng.random() < GENERIC_REMARK_RATIO else topic])
    if rng.random() < LEADING_REMARK_RATIO:
        return replace(message, text=remark + rng.choice(_LEADING_JOINERS) + message.text)
    return replace(
        message, text=message.text.rstrip(".?! ") + rng.choice(_TRAILING_JOINERS) + remark
    )


def sample_with_remarks(
    messages: Sequence[Message], remarks: Remarks, ratio: float, rng: random.Random
) -> list[Message]:
    """Return `ratio` times as many messages, each with a remark. Short ones are favoured."""
    originals = [
        min(rng.sample(messages, 2), key=lambda message: len(message.text))
        for _ in range(round(len(messages) * ratio))
    ]
    return [attach_remark(message, remarks, rng) for message in originals]
