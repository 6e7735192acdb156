"""Regroups the requests of a message, so that each has one subject and each subject one request."""

import datetime as dt
import itertools
import re
from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.interpretation.dates import find_date_spans
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import Command, Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Request, has_amount, update_slots

# The handlers of these intents take one exercise, or one date.
_SINGLE_EXERCISE_INTENTS = frozenset(
    {
        Intent.ADD_EXERCISE,
        Intent.CHANGE_PRESCRIPTION,
        Intent.ASK_HISTORY,
        Intent.ASK_PROGRESS,
        Intent.ASK_REASON,
        Intent.ASK_TECHNIQUE,
    }
)
_SINGLE_DATE_INTENTS = frozenset({Intent.SKIP_SESSION, Intent.SHORTEN_SESSION, Intent.ASK_PLAN})
# What stands between two items of a list. "Add dips after bench" lists nothing.
_SEPARATOR_PATTERN = r"\s*(?:,|,? ?and|&)\s*(?:(?:the|my|on) ?)?"


def regroup_requests(requests: Sequence[Request], today: dt.date) -> list[Request]:
    regrouped: list[Request] = []
    for request in (item for whole in requests for item in _split_list(whole, today)):
        if regrouped and _is_same_prescription(regrouped[-1], request):
            regrouped[-1] = _join_prescriptions(regrouped[-1], request)
        elif regrouped and _is_same_symptom(regrouped[-1], request):
            regrouped[-1] = replace(regrouped[-1], text=f"{regrouped[-1].text}, {request.text}")
        else:
            regrouped.append(request)
    return regrouped


def _split_list(request: Request, today: dt.date) -> list[Request]:
    """One request for each item of "bench and rows" or "Thursday and Friday"."""
    if request.intent in _SINGLE_EXERCISE_INTENTS and (parts := _split_exercise_list(request)):
        return parts
    if request.intent in _SINGLE_DATE_INTENTS and (dates := _read_date_list(request.text, today)):
        return [update_slots(request, session_date=date, scope=None) for date in dates]
    return [request]


def _split_exercise_list(request: Request) -> list[Request]:
    """Empty unless `request` lists exercises. A total of several lifts is one question."""
    first, others = request.slots.exercise, request.slots.other_exercises
    if first is None or not others or contains_pattern(request.text, "total"):
        return []
    mentions = (first, *others)
    pattern = _SEPARATOR_PATTERN.join(re.escape(mention.text) for mention in mentions)
    match = re.search(pattern, request.text, re.IGNORECASE)
    if match is None:
        return []
    return [
        update_slots(
            replace(request, text=request.text.replace(match[0], mention.text)),
            exercise=mention,
            other_exercises=(),
        )
        for mention in mentions
    ]


def _read_date_list(text: str, today: dt.date) -> list[dt.date]:
    """Empty unless `text` lists at least two coming days and names no other date."""
    words = list_token_words(text)
    spans = find_date_spans(words, today, is_past=False)
    is_list = len(spans) > 1 and all(
        re.fullmatch(_SEPARATOR_PATTERN, " ".join(words[first.end : second.start]))
        for first, second in itertools.pairwise(spans)
    )
    are_days = all(today <= span.first_date == span.last_date for span in spans)
    return sorted({span.first_date for span in spans}) if is_list and are_days else []


def _is_same_symptom(first: Request, second: Request) -> bool:
    """In "my shoulder clicks, but no pain", the second half reports no recovery."""
    intents = (first.intent, second.intent)
    is_pair = intents == (Intent.REPORT_INJURY, Intent.REPORT_RECOVERY)
    return is_pair and second.slots.body_region is None


def _is_same_prescription(first: Request, second: Request) -> bool:
    return (
        first.intent == second.intent == Intent.CHANGE_PRESCRIPTION
        and first.slots.exercise is not None
        and first.slots.exercise == second.slots.exercise
        and all(
            len({getattr(first.slots, name), getattr(second.slots, name)} - {None}) <= 1
            for name in ("session_date", "scope")
        )
    )


def _join_prescriptions(first: Request, second: Request) -> Request:
    """A stated amount leads, so that it outranks the amounts that "lighter" implies."""
    if has_amount(second.slots) and not has_amount(first.slots):
        first, second = second, first
    parts = (
        *first.further_parts,
        Command(second.intent, second.slots, second.text, second.confidence),
        *second.further_parts,
    )
    return update_slots(
        replace(first, further_parts=parts),
        session_date=first.slots.session_date or second.slots.session_date,
        scope=first.slots.scope or second.slots.scope,
    )
