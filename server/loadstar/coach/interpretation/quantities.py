"""Reads set counts, rep counts, weights, durations and weekly frequencies."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from loadstar.coach.interpretation.types import Direction
from loadstar.training.engine.units import WeightUnit

MAX_SET_COUNT = 10
MAX_REP_COUNT = 30
MAX_UNSTATED_DIFFERENCE = 20
MIN_BARE_MINUTES = 10
LB_PER_STONE = 14

_NUMBER = r"(?<!\S)(\d+(?:\.\d+)?)(?!\S)"
_INTEGER = r"(?<!\S)(\d+)(?!\S)"
_COMPARATIVE = r"(?:more|extra|additional|fewer|less)"
# The old value in "4 sets instead of 3" or "from 100 to 90".
_OLD_VALUE = rf"\b(?:instead of|rather than|not|from|was|used to be) {_NUMBER}"
# The current value in "90 minutes is too long" or "3 days a week is not enough".
_EXCESSIVE_VALUE = (
    r"(?<!more than )(?<!over )(?<!\S)(?:\d+|an)"
    r"(?: (?:minutes|hour|days|times|sessions|workouts|sets|reps|kg|lb))?"
    r"(?: (?:a|per) week| (?:of|on|for) (?:the )?_exercise)? "
    r"(?:is|are|was|has been) (?:just |way |far |a bit |1 )?(?:too|not enough|not going to)\b"
    r"|(?<=too )(?:easy|light|hard|heavy) at [\d.]+(?: kg| lb)?"
)
# The current value in "I can't do 4 days" or "I never make the 4th session".
_REFUSED_VALUE = (
    r"\b(?:not|never|no longer) (?:really )?(?:do|have|manage|make|handle|sustain|train|hit|fit in"
    r"|keep up(?: with)?|keep doing|commit to|stick to) "
    r"(?:the |my |all )?(?:\d+(?:th)?|an hour)(?!\S)"
)
_REJECTED_VALUE = f"{_EXCESSIVE_VALUE}|{_REFUSED_VALUE}"
# Neither "15 minutes late" nor "they take 80 minutes and I have 60" is the requested duration.
_OTHER_DURATION = (
    r"(?<!\S)\d+ minutes (?:off|late|shorter|longer|less|more|early)\b"
    r"|\b(?:takes?|taking|runs?|lasts?) (?:about |like |over )?\d+ minutes(?=.* \d\d)"
)
# The number in "drop 1 day" or "1 day too many" is not the new frequency.
_DAY_COUNT_DIFFERENCE = r"\b(?:add|drop|lose|remove) [12] |(?<!\S)[12] days? too many"
# The tokenizer turns the pronoun in "an easier one" into a number.
_PRONOUN_ONE = r"\b(?:the|which|different|new|easy|hard|good|same|(?!under|over)\w+er) 1(?!\S)"
# In "I only get 6", the number is neither a weight nor a requested rep count.
_ACHIEVED_REPS = (
    r"\bonly (?:get|got|do|did|manage\w*) (?:like |about )?1?\d(?: reps?)?(?!\S| kg| lb| sets?)"
)
# "I did 100 for 10, go up" and "I had 5 in the tank" report a set and request no value.
_REPORTED_SET = (
    r"(?:^|(?<=i )|(?<=only ))(?:did|got|managed) (?:all |like |about )?\d[^,;!?]*?"
    r"(?= (?:[,.;!?]|and|but|so) )"
    r"|\d+ (?:more )?(?:reps )?(?:left )?in (?:the tank|reserve)|could have (?:done|got) \d+"
)
# In "80 kg is a grind, can we try 70", the second number replaces the weight.
_COUNTERPROPOSAL = r"[,.;] .*\b(?:try|make it|it be|to) (\d{2,}(?:\.\d+)?)(?: please| [.?!])*$"
_DIFFERENCE_VERB = (
    r"(?:add|adding|by|another|extra|plus|\+|minus|knock|take|shave|remove|lose|drop|cut|up|down)"
)
_REP_COUNTS_BY_WORD = {
    "singles": 1,
    "doubles": 2,
    "triples": 3,
    "fives": 5,
    "eights": 8,
    "tens": 10,
    "twelves": 12,
}
_MINUTES_BY_PHRASE = {
    "hour and a half": 90,
    "hour and a quarter": 75,
    "3 quarters of an hour": 45,
    "quarter of an hour": 15,
    "half an hour": 30,
    "half hour": 30,
}


@dataclass(frozen=True)
class Quantity:
    value: float
    is_difference: bool = False
    unit: WeightUnit | None = None


@dataclass(frozen=True)
class Prescription:
    set_count: Quantity | None
    rep_count: Quantity | None
    weight: Quantity | None


def read_prescription(
    words: Sequence[str], *, is_unweighted: bool, is_report: bool = False
) -> Prescription:
    """Return the requested values, or with `is_report` the values that were lifted."""
    text = re.sub(_REJECTED_VALUE, "_", _remove_old_values(" ".join(words)))
    if not is_unweighted and not is_report:
        text = re.sub(f"{_REPORTED_SET}|{_ACHIEVED_REPS}", "_", text)
    set_count = _read_count(text, "set")
    rep_count = _read_count(text, "rep")
    weight = read_weight(text.split())

    scheme = re.search(
        rf"{_NUMBER} (?:kg |lb )?(?:x|sets? of|lots of|by|for) {_INTEGER}(?! kg| lb| sets? of)",
        text,
    )
    if scheme and float(scheme[1]) <= MAX_SET_COUNT and not re.search("kg|lb", scheme.group()):
        set_count, rep_count = Quantity(float(scheme[1])), Quantity(int(scheme[2]))
    elif scheme and "by" not in scheme.group():
        weight, rep_count = weight or Quantity(float(scheme[1])), Quantity(int(scheme[2]))
    elif match := re.search(rf"sets of {_INTEGER}(?! kg| lb)", text):
        rep_count = Quantity(int(match[1]))
    named_counts = (
        Quantity(_REP_COUNTS_BY_WORD[word]) for word in words if word in _REP_COUNTS_BY_WORD
    )
    rep_count = rep_count or next(named_counts, None)

    if dumbbells := re.search(rf"\bthe {_NUMBER} s\b", text):
        # "The 6s" is a pair of dumbbells, where "do 6s" is reps.
        weight = weight or Quantity(float(dumbbells[1]))

    bare_number = _read_bare_number(text.replace(scheme.group(), "") if scheme else text)
    if bare_number is None or weight is not None:
        return Prescription(set_count, rep_count, weight)
    # A number without a unit takes the unit that the message talks about.
    if (
        not scheme
        and re.search(r"\b(?:reps?|repetitions|range|sets of \d+|\d+ s)\b", text)
        and bare_number.value <= MAX_REP_COUNT
    ):
        return Prescription(set_count, bare_number, None)
    if not scheme and re.search(r"\bsets\b", text) and bare_number.value <= MAX_SET_COUNT:
        return Prescription(bare_number, rep_count, None)
    if is_unweighted:
        return Prescription(set_count, rep_count or bare_number, None)
    return Prescription(set_count, rep_count, bare_number)


def read_weight(words: Sequence[str]) -> Quantity | None:
    """Return the last weight that has a unit, or the bare number that is proposed instead."""
    text = _remove_old_values(" ".join(words))
    matches = list(re.finditer(rf"{_NUMBER} (?:{_COMPARATIVE} )?(kg|lb)\b", text))
    if not matches:
        return None
    match = matches[-1]
    if proposal := re.search(_COUNTERPROPOSAL, text[match.end() :]):
        return Quantity(float(proposal[1]), unit=WeightUnit(match[2]))
    return Quantity(float(match[1]), _is_difference(text, match), WeightUnit(match[2]))


def read_body_weight(words: Sequence[str]) -> Quantity | None:
    text = re.sub(r"(\d+) point (\d)", r"\1.\2", " ".join(words))
    text = re.sub(r"(\d+) and a half", r"\1.5", _remove_old_values(text))
    if match := re.search(rf"{_NUMBER} (?:stone|st)\b(?: {_NUMBER})?", text):
        return Quantity(float(match[1]) * LB_PER_STONE + float(match[2] or 0), unit=WeightUnit.LB)
    # Smaller numbers are differences and times of day. "The 70s" and "under 90" are ranges.
    match = max(
        re.finditer(_NUMBER, text),
        key=lambda match: (
            float(match[1]) >= 30,
            not text.startswith(" s ", match.end())
            and not text.endswith(("under ", "below ", "over ", "broke "), 0, match.start()),
        ),
        default=None,
    )
    if match is None:
        return None
    unit = re.search(r"\b(kg|lb)\b", text[match.end() :])
    return Quantity(float(match[1]), unit=WeightUnit(unit[1]) if unit else None)


def read_duration_minutes(words: Sequence[str], *, should_accept_bare: bool) -> int | None:
    text = re.sub(f"{_REJECTED_VALUE}|{_OTHER_DURATION}", "_", _remove_old_values(" ".join(words)))
    text = re.sub(r"\b(?:instead of|rather than|not|from) (?:an|the full|a full) hour", "", text)
    if match := re.search(rf"(?:{_NUMBER}|an) hour (?:and )?(\d\d)\b", text):
        return round(float(match[1] or 1) * 60) + int(match[2])
    if minutes := re.findall(rf"{_INTEGER} (?:ish )?(?:minutes|m)\b", text):
        return int(minutes[-1])
    if match := re.search(rf"{_NUMBER} hour\b(?! and a)", text):
        return round(float(match[1]) * 60)
    for phrase, minute_count in _MINUTES_BY_PHRASE.items():
        if re.search(rf"\b{phrase}\b", text):
            return minute_count
    bare_number = _read_bare_number(text) if should_accept_bare else None
    if bare_number is not None and bare_number.value >= MIN_BARE_MINUTES:
        return round(bare_number.value)
    return 60 if re.search(r"(?:^|\ban )hour\b", text) else None


def read_days_per_week(words: Sequence[str], *, should_accept_bare: bool) -> int | None:
    text = _remove_old_values(" ".join(words))
    text = re.sub(f"{_REJECTED_VALUE}|{_DAY_COUNT_DIFFERENCE}", "_ ", text)
    text = text.replace("twice", "2 times").replace("thrice", "3 times").replace("third", "3rd")
    text = re.sub(r"\bonce (?=a|per)", "1 times ", text)
    unit = r"(?:days?|times|x|sessions?|workouts?|mornings|evenings|nights|a week|per week)"
    patterns = [rf"(?<!\S)([1-7])(?:th|rd)? (?:(?:training|gym|lifting) )?{unit}\b"]
    if should_accept_bare:
        patterns.append(r"(?<!\S)([2-7])(?!\S| hour| more| weeks| months)")
    matches = [match for pattern in patterns for match in re.finditer(pattern, text)]
    # The new value follows the complaint: "5 days is too many, make it 3".
    return int(max(matches, key=lambda match: match.start())[1]) if matches else None


def read_number(words: Sequence[str]) -> float | None:
    bare_number = _read_bare_number(" ".join(words))
    return None if bare_number is None else bare_number.value


def compare_old_and_new_values(words: Sequence[str]) -> Direction | None:
    """Return the direction of "from 3 to 4" or "4 instead of 3"."""
    text = " ".join(words)
    old_value = re.search(_OLD_VALUE, text)
    new_value = re.search(_NUMBER, _remove_old_values(text))
    if old_value is None or new_value is None or old_value[1] == new_value[1]:
        return None
    return Direction.INCREASE if float(new_value[1]) > float(old_value[1]) else Direction.DECREASE


def _remove_old_values(text: str) -> str:
    remainder = re.sub(rf"{_OLD_VALUE}(?: x \d+)?", "_", text)
    # In "it was 82 this morning", the only number is not an old value.
    return remainder if re.search(r"\d|hour|twice", remainder) else text


def _read_count(text: str, noun: str) -> Quantity | None:
    adjective = rf"(?:{_COMPARATIVE} |working |work |heavy |hard |_exercise )?"
    if matches := list(re.finditer(rf"{_INTEGER} {adjective}{noun}s?\b", text)):
        return Quantity(int(matches[-1][1]), _is_difference(text, matches[-1]))
    determiner = r"another|an extra|an additional|a|(?:drop|cut|remove|lose|skip|take) the last"
    if re.search(rf"\b(?:{determiner}) {noun}\b", text):
        return Quantity(1, is_difference=True)
    return None


def _read_bare_number(text: str) -> Quantity | None:
    """Return the last number that no unit follows."""
    units = (
        "sets?|reps?|working|heavy|hard|_exercise sets?|kg|lb|plates?|%|percent|"
        "minutes|hour|days?|weeks?|times|x|am|pm"
    )
    pattern = (
        rf"(?<!sets of )(?<!that )(?<!this ){_NUMBER}(?! (?:{_COMPARATIVE} )?(?:{units})(?!\S))"
    )
    text = re.sub(_PRONOUN_ONE, "_", text)
    matches = list(re.finditer(pattern, text))
    return Quantity(float(matches[-1][1]), _is_difference(text, matches[-1])) if matches else None


def _is_difference(text: str, match: re.Match[str]) -> bool:
    preceding_text, following_text = text[: match.start()], text[match.start() :]
    suffix = rf"\S+ (?:(?:kg|lb|sets?|reps?) )?(?:{_COMPARATIVE}|heavier|lighter|off)\b"
    prefix = (
        rf"(?:(?<!\S){_DIFFERENCE_VERB}|(?:bump|up|drop|raise|lower) (?:my |the )?(?:_exercise|it))"
    )
    # "Put 5 kg on my squat" adds weight, and "put 100 kg on the bar" sets it.
    is_loaded_on = (
        re.search(r"\b(?:put|stick|throw|slap|chuck) $", preceding_text)
        and re.match(r"\S+ (?:kg |lb )?on(?:to)? (?:my |the )?_exercise", following_text)
        and float(match[1]) <= MAX_UNSTATED_DIFFERENCE
    )
    return bool(
        is_loaded_on
        or re.match(suffix, following_text)
        or re.search(rf"{prefix} (?:like |about )?$", preceding_text)
    )
