"""Reads the training messages: one TOML file for each voice, with one array for each intent."""

import tomllib
from dataclasses import dataclass

from loadstar.coach.interpretation.lexicon import DATA_DIRECTORY
from loadstar.coach.interpretation.types import Intent


@dataclass(frozen=True)
class Message:
    text: str
    intent: Intent
    voice: str


def load_messages() -> list[Message]:
    return [
        Message(text, Intent(intent), path.stem)
        for path in sorted((DATA_DIRECTORY / "messages").glob("*.toml"))
        for intent, texts in tomllib.loads(path.read_text("utf-8")).items()
        for text in texts
    ]
