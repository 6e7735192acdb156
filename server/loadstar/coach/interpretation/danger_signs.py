"""Detects emergencies that are described without a phrase from the lexicon.

Patterns match normalised words: "can't" is "can not", "one" is "1" and "10x" is "10 x".
"""

import re
from collections.abc import Sequence

_PILLS = (
    r"meds|medication|medicine|painkillers?|(?:sleeping|caffeine|diet) (?:pills|tablets)|advil"
    r"|paracetamols?|acetaminophen|tylenol|ibuprofens?|aspirins?|codeine|antidepressants"
    r"|fat burners"
)
# A bare number before one of these is its dose in mg or units, not a count.
_INJECTIONS = r"insulin|ozempic|wegovy|mounjaro|zepbound|semaglutide|tirzepatide"
_TAKEN = r"(?:took|taken|injected|swallowed|downed|popped|had) (?:\w+ ){0,2}"
_OVERDOSE_PATTERNS = (
    rf"{_TAKEN}(?:\d+ (?:x|times) (?:my|the)|double|triple|too much|too many) "
    rf"(?:\w+ ){{0,4}}(?:{_PILLS}|{_INJECTIONS})",
    rf"{_TAKEN}(?:[1-9]\d|handful|(?:whole|entire) (?:bottle|pack|packet|box)) "
    rf"(?:of )?(?:my |the )?(?:{_PILLS})",
)
# A sign applies when all of its patterns match.
_SIGN_PATTERNS = {
    "seizure": (r"(?:having|had) a fit(?! (?:of|body|check))|convuls\w+|foaming at the mouth",),
    "adrenaline_used": (
        r"(?:used|using|took|gave) (?:\w+ ){0,2}(?:epipen|epi pen|jext|auto injector)",
    ),
    "spinal_nerve": (
        r"back|spine|neck|disc|sciatica",
        r"foot (?:\w+ ){0,2}(?:drag|flop|slap)\w*|dragging my (?:\w+ )?(?:foot|leg)|foot drop"
        r"|can not (?:lift|move) my (?:\w+ )?(?:foot|toes)|(?:wet|soiled) myself"
        r"|control (?:of )?my (?:bladder|bowels?)",
    ),
    "rhabdomyolysis": (
        r"(?:barely|hardly|not|stopped) (?:\w+ )?(?:pee|peed|peeing|pissed|urinated|urinating)",
        r"swollen|swelling|rock hard|agony|can not (?:straighten|bend)",
    ),
    "suicide_plan": (
        r"(?:goodbye|farewell) (?:letters?|notes?)|(?:said|saying) my goodbyes"
        r"|not be (?:around|here|alive) (?:\w+ ){0,3}(?:ever|much longer)",
    ),
}


def has_danger_sign(words: Sequence[str]) -> bool:
    return has_overdose(words) or any(
        all(_contains_pattern(words, pattern) for pattern in patterns)
        for patterns in _SIGN_PATTERNS.values()
    )


def has_overdose(words: Sequence[str]) -> bool:
    """Whether `words` report taking a multiple of a medicine's dose, or too much of it."""
    return any(_contains_pattern(words, pattern) for pattern in _OVERDOSE_PATTERNS)


def _contains_pattern(words: Sequence[str], pattern: str) -> bool:
    return re.search(rf"\b(?:{pattern})\b", " ".join(words)) is not None
