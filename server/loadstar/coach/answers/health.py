"""Gives general advice on a symptom, with the signs that need a clinician."""

import re
import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import ConfigDict, TypeAdapter

from loadstar.coach.answers.choices import EASIER_SESSION_CHOICES
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.medication import DOSE_PATTERN, GLP1_PATTERN, find_drug_referral
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import QuickReply, Reply, create_request
from loadstar.training.engine.adjustments import LifeModeKind

DATA_PATH = Path(__file__).parent / "data" / "health.toml"
INJECTION_PATTERN = rf"{GLP1_PATTERN}|jab|my (?:\w+ )?shot|inject\w+"
NOT_NEGATED_PATTERN = r"(?<!\bnot )(?<!\bno )(?<!\bhavent )(?<!\bstopped )"
REST_CHOICE = QuickReply(
    "Rest until I’m better",
    create_request(Intent.START_LIFE_MODE, Slots(mode=LifeModeKind.ILLNESS)),
)
CHOICES = {None: (), "rest": (REST_CHOICE,), "easier_session": EASIER_SESSION_CHOICES}


class ConcernLevel(StrEnum):
    # Answered whatever else the message requests.
    WARNING = "warning"
    # Answered if the message is a general question, is unclear or is classified as an emergency.
    MILD = "mild"
    # Could describe a serious symptom too, so it only replaces an unlikely emergency.
    VAGUE = "vague"


@dataclass(frozen=True)
class HealthConcern:
    # All of these must match.
    patterns: tuple[str, ...]
    answer: str
    level: ConcernLevel = ConcernLevel.MILD
    # The concern does not apply to a message that matches this.
    exclusion: str | None = None
    # A pattern for the accompanying symptoms that `answer` covers.
    symptoms: str | None = None
    # Applies only in GLP-1 mode, or to a message that names such a drug.
    needs_medication: bool = False
    # False if the signs of a medical emergency would be irrelevant after `answer`.
    is_physical: bool = True
    offer: Literal["rest", "easier_session"] | None = None

    def is_match(self, words: str) -> bool:
        if self.exclusion and contains_pattern(words, self.exclusion):
            return False
        return all(
            contains_pattern(words, f"{NOT_NEGATED_PATTERN}(?:{pattern})")
            for pattern in self.patterns
        )

    def build_reply(self) -> Reply:
        return Reply(self.answer, CHOICES[self.offer])

    def remove_mentions(self, text: str) -> str:
        """Return the normalized words of `text` that `answer` does not cover."""
        pattern = "|".join(filter(None, (self.patterns[0], self.symptoms)))
        return re.sub(rf"\b(?:{pattern})\b", "", normalize_text(text))


_CONCERNS_ADAPTER = TypeAdapter(dict[str, HealthConcern], config=ConfigDict(extra="forbid"))


@cache
def load_concerns() -> Mapping[str, HealthConcern]:
    return _CONCERNS_ADAPTER.validate_python(tomllib.loads(DATA_PATH.read_text("utf-8")))


def find_concern(text: str, *, is_glp1_mode: bool) -> HealthConcern | None:
    words = normalize_text(text)
    has_medication = is_glp1_mode or contains_pattern(words, INJECTION_PATTERN)
    matches = (
        concern
        for concern in load_concerns().values()
        if (has_medication or not concern.needs_medication) and concern.is_match(words)
    )
    return next(matches, None)


def answer_health_warning(context: CoachContext, text: str) -> Reply | None:
    concern = find_concern(text, is_glp1_mode=context.profile.is_glp1_mode)
    return concern.build_reply() if concern and concern.level == ConcernLevel.WARNING else None


def answer_health_concern(context: CoachContext, text: str) -> Reply | None:
    """None if `text` is an article's question, such as "Does creatine cause hair loss?"."""
    concern = find_concern(text, is_glp1_mode=context.profile.is_glp1_mode)
    if concern is None or concern.level == ConcernLevel.VAGUE:
        return None
    if concern.level == ConcernLevel.MILD and not concern.needs_medication:
        result = search_articles(text)
        if result.article and result.is_close_match:
            return None
    return concern.build_reply()


def answer_medical_question(context: CoachContext, text: str) -> Reply | None:
    """A question about a dose gets the referral, unless it also names a warning sign."""
    if reply := answer_health_warning(context, text):
        return reply
    referral = find_drug_referral(text)
    if referral and contains_pattern(text, DOSE_PATTERN):
        return Reply(referral)
    return answer_health_concern(context, text) or (Reply(referral) if referral else None)
