"""Turns commands into requests, resolving "it" to the exercise under discussion."""

import datetime as dt
import re
from dataclasses import replace

from loadstar.coach.handlers.prescriptions import WHOLE_SESSION_PATTERN
from loadstar.coach.interpretation.slots import extract_all_slots
from loadstar.coach.interpretation.types import Command, ExerciseMention, Intent
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import Request, create_mention, update_slots
from loadstar.exercises.catalogue import load_catalogue

_EXERCISE_INTENTS = frozenset(
    {
        Intent.REMOVE_EXERCISE,
        Intent.SWAP_EXERCISE,
        Intent.ADD_EXERCISE,
        Intent.CHANGE_PRESCRIPTION,
        Intent.STATE_PREFERENCE,
        Intent.ASK_REASON,
        Intent.ASK_HISTORY,
        Intent.ASK_TECHNIQUE,
    }
)
# Details that the handlers use beyond the slots of their intent, as in "add 4 sets of dips".
_DETAIL_SLOTS = {
    Intent.REMOVE_EXERCISE: ("muscles",),
    Intent.SWAP_EXERCISE: ("muscles", "missing_equipment", "body_region"),
    Intent.ADD_EXERCISE: ("set_count", "rep_count"),
    Intent.CHANGE_VOLUME: ("set_count", "is_set_count_difference"),
    Intent.CHANGE_EQUIPMENT: ("weight", "weight_unit"),
    Intent.REQUEST_DELOAD: ("session_date", "date_range"),
    Intent.END_LIFE_MODE: ("end_date", "mode"),
    Intent.STATE_PREFERENCE: ("muscles",),
}
_PRONOUN_PATTERN = re.compile(
    r"\b(?:it|them|those|these|that|this)\b(?! (?:week|month|year))"
    r"|\b(?:easier|harder|simpler|different|another) (?:one|version|variation)\b"
)
# In "swap it for leg press" and "leg press instead", the only exercise named is the replacement.
_REPLACEMENT_PATTERN = re.compile(
    r"\b(?:it|them|those|these|that|this)(?: out)? (?:for|with|to)\b|\binstead\b(?! of)"
)


def create_requests(
    commands: tuple[Command, ...], exercise_id: str | None, today: dt.date
) -> list[Request]:
    """`exercise_id` is the subject until one of `commands` names another exercise."""
    subject = create_mention(load_catalogue()[exercise_id]) if exercise_id else None
    requests = []
    for command in commands:
        request = Request(command.intent, command.slots, command.text, command.confidence)
        if slot_names := _DETAIL_SLOTS.get(request.intent):
            details = extract_all_slots(request.text, today)
            request = update_slots(request, **{name: getattr(details, name) for name in slot_names})
        if subject and request.intent in _EXERCISE_INTENTS:
            request = _insert_subject(request, subject)
        subject = request.slots.exercise or subject
        requests.append(request)
    return requests


def _insert_subject(request: Request, subject: ExerciseMention) -> Request:
    slots, words = request.slots, normalize_text(request.text)
    is_swap = request.intent == Intent.SWAP_EXERCISE
    if is_swap and slots.exercise and not slots.replacement:
        is_subject = not set(subject.candidate_ids).isdisjoint(slots.exercise.candidate_ids)
        if not is_subject and _REPLACEMENT_PATTERN.search(words):
            slots = replace(slots, exercise=subject, replacement=slots.exercise)
    elif not (slots.exercise or slots.muscle or contains_pattern(words, WHOLE_SESSION_PATTERN)):
        is_implied = request.intent == Intent.CHANGE_PRESCRIPTION or slots.replacement is not None
        if is_implied or _PRONOUN_PATTERN.search(words):
            slots = replace(slots, exercise=subject)
    return replace(request, slots=slots)
