"""The filter that keeps shaming terms out of everything the coach writes."""

import re

SHAMING_TERMS = (
    "ashamed", "chubby", "coward", "disappointed", "disappointing", "disappointment", "disgrace",
    "disgusting", "embarrassing", "excuse", "excuses", "fatso", "fatty", "flabby", "gave up",
    "guilt", "guilty", "idiot", "laziness", "lazy", "let me down", "let yourself down", "loser",
    "man up", "no pain no gain", "pathetic", "pitiful", "quitter", "scrawny", "shame", "shameful",
    "should have", "sissy", "slacker", "slacking", "slob", "stupid", "undisciplined", "useless",
    "weak", "weakling", "wimp", "worthless", "wuss", "you failed", "you're a failure",
    "you're fat",
)  # fmt: skip
_TERM_PATTERN = re.compile(rf"\b(?:{'|'.join(SHAMING_TERMS)})\b", re.IGNORECASE)
# A sentence with the spaces after it. A period inside a number does not end one.
_SENTENCE_PATTERN = re.compile(r"(?:[^.!?\n]|\.(?=\d))+[.!?]*[”\"]? *")
EMPTY_TEXT_FALLBACK = "I’m here whenever you want to talk training."


def contains_shaming_term(text: str) -> bool:
    return _TERM_PATTERN.search(text.replace("’", "'")) is not None


def remove_shaming(text: str) -> str:
    """Drop each sentence that holds a shaming term, which a quote of the user can bring in."""
    filtered = _SENTENCE_PATTERN.sub(
        lambda match: "" if contains_shaming_term(match[0]) else match[0], text
    )
    return filtered.strip() or EMPTY_TEXT_FALLBACK
