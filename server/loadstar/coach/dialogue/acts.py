"""Recognises messages that mean something only as an answer to the coach."""

import re
from enum import Enum, auto

from loadstar.coach.keywords import normalize_text


class DialogueAct(Enum):
    AFFIRM = auto()
    DENY = auto()
    CANCEL = auto()
    ASK_WHY = auto()
    UNDO = auto()
    ASK_OTHER = auto()
    DEFER_TO_COACH = auto()


# Each pattern must match the whole message, so none can hide a request or an emergency.
_ACT_PATTERNS = {
    DialogueAct.CANCEL: (
        r"((no|nah|actually|oh|ok|okay) )*(never ?mind|nvm|cancel( that| it)?|scrap that"
        r"|forget (about )?(it|that)|(ill |lets )?(just )?(leave|keep) (it|them)( in| as (it )?is)?"
        r"|none( of (these|those|them))?|neither|i changed my mind)"
    ),
    DialogueAct.AFFIRM: (
        r"((yes+|yeah?|yep|yup|ya|y|sure|ok|okay|k|alright|correct|right|exactly|absolutely"
        r"|definitely|of course|go ahead|go for it|(lets )?do (it|that)|(sounds|looks) good"
        r"|(i )?(approve|accept|confirm)(ed|d)?( it| that| this)?|apply (it|that)|that works"
        r"|im sure|it (still )?does|please do|thats (right|correct)|(log|save) (it|that)|save) ?)+"
    ),
    DialogueAct.DENY: (
        r"((oh|wait|actually) )*"
        r"((no+|nope|nah|n|not really|not now|not any ?more|(decline|discard)( it| that)?"
        r"|dont( (do|log|save) (it|that))?)( wait| actually)? ?)+"
    ),
    DialogueAct.ASK_WHY: (
        r"((but|ok|okay|and|hm+) )?(why( is that| that( one)?| so| not| though| tho)?"
        r"|how come|whys that|what for|explain( that)?)"
    ),
    DialogueAct.UNDO: (
        r"((actually|can you|wait|oops) )*((undo|revert)( that| it| (the|that) (last )?change)?"
        r"|(change|put) it back)"
    ),
    DialogueAct.ASK_OTHER: (
        r"((no|nah|not that( one)?|got|give me|show me|is there|are there|any|can i (do|have)) )*"
        r"(something (else|different)|anything else|what else|(an)?other (one|options?)"
        r"|a different one|alternatives)( is there| are there| have you got| do you have)?"
    ),
    DialogueAct.DEFER_TO_COACH: (
        r"((im )?not sure( yet)?|(i )?(dont know|dunno)( yet)?|idk|no idea|up to you|whatever"
        r"|you (pick|choose|decide))"
    ),
}
_SYMBOL_ACTS = {"👍": DialogueAct.AFFIRM, "👌": DialogueAct.AFFIRM, "👎": DialogueAct.DENY}
_COURTESY_PATTERN = re.compile(r" (please|pls|thanks|thank you|coach|mate)\b")
_ORDINALS = {
    "first": 0, "1st": 0, "second": 1, "2nd": 1, "third": 2, "3rd": 2, "fourth": 3, "4th": 3,
    "fifth": 4, "5th": 4, "last": -1,
}  # fmt: skip
_ORDINAL_PATTERN = re.compile(
    r"(?:(?:yes|yeah|ok|no|actually|lets|ill|i|meant|do|take|go|with|the) )*"
    rf"(?:({'|'.join(_ORDINALS)})(?: one| option)?|(?:option|number) ([1-9]))"
)


def parse_dialogue_act(text: str) -> DialogueAct | None:
    words = _COURTESY_PATTERN.sub("", normalize_text(text))
    if not words:
        return next((act for symbol, act in _SYMBOL_ACTS.items() if symbol in text), None)
    return next((act for act, regex in _ACT_PATTERNS.items() if re.fullmatch(regex, words)), None)


def parse_option_index(text: str) -> int | None:
    """Return 1 for "the second one" or "option 2", and -1 for "the last one"."""
    match = _ORDINAL_PATTERN.fullmatch(_COURTESY_PATTERN.sub("", normalize_text(text)))
    if match is None:
        return None
    return _ORDINALS[match[1]] if match[1] else int(match[2]) - 1
