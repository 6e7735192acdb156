"""Completes and amends an earlier request from a short message."""

import calendar
import datetime as dt
import re
from dataclasses import replace
from typing import Any

from loadstar.coach.interpretation.slots import extract_all_slots, extract_slots
from loadstar.coach.interpretation.types import Command, EquipmentChange, Intent, Slots
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import Question, Request, create_mention, create_request
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import BodyRegion, Equipment, Muscle

# The slots that a follow-up can change. A number with no unit goes to a numeric one.
_AMENDABLE_SLOTS = {
    Intent.REMOVE_EXERCISE: ("exercise", "scope"),
    Intent.SWAP_EXERCISE: ("replacement", "set_count", "rep_count", "scope"),
    Intent.ADD_EXERCISE: ("exercise", "set_count", "rep_count", "session_date", "scope"),
    Intent.CHANGE_PRESCRIPTION: (
        "exercise", "weight", "rep_count", "set_count", "direction", "scope",
    ),
    Intent.CHANGE_VOLUME: ("muscle", "set_count", "direction"),
    Intent.SHORTEN_SESSION: ("duration_minutes", "session_date", "scope"),
    Intent.MOVE_SESSION: ("session_date",),
    Intent.SKIP_SESSION: ("session_date",),
    Intent.CHANGE_SCHEDULE: ("days_per_week", "duration_minutes", "weekdays"),
    Intent.CHANGE_EQUIPMENT: ("scope",),
    Intent.START_LIFE_MODE: ("end_date", "equipment_change"),
    Intent.REPORT_INJURY: ("body_region",),
    Intent.REPORT_RECOVERY: ("body_region",),
    Intent.ASK_REASON: ("exercise",),
    Intent.ASK_HISTORY: ("exercise", "muscle", "date_range"),
    Intent.ASK_PLAN: ("session_date", "date_range", "exercise"),
    Intent.ASK_PROGRESS: ("exercise",),
    Intent.ASK_TECHNIQUE: ("exercise",),
}  # fmt: skip
# The slots that qualify another one, and are replaced along with it.
_DEPENDENT_SLOTS = {
    "exercise": ("other_exercises", "muscle", "muscles"),
    "muscle": ("muscles", "exercise"),
    "weight": ("weight_unit", "is_weight_difference"),
    "set_count": ("is_set_count_difference",),
    "rep_count": ("is_rep_count_difference",),
    "days_per_week": ("weekdays",),
    "weekdays": ("days_per_week",),
    "session_date": ("date_range",),
    "date_range": ("session_date",),
    "equipment_change": ("equipment", "missing_equipment"),
}
# The intents that the classifier gives to a full-sentence answer, such as "I'm back on Friday".
_ANSWER_INTENTS = {
    "end_date": {Intent.END_LIFE_MODE, Intent.MOVE_SESSION},
    "equipment_change": {Intent.CHANGE_EQUIPMENT, Intent.START_LIFE_MODE, Intent.STATE_CONSTRAINT},
    "replacement": {Intent.ADD_EXERCISE, Intent.STATE_PREFERENCE},
    "duration_minutes": {Intent.SHORTEN_SESSION, Intent.CHANGE_SCHEDULE},
    "weekdays": {Intent.MOVE_SESSION, Intent.STATE_CONSTRAINT},
    "body_region": {Intent.REPORT_INJURY},
}
_COUNT_SLOTS = ("set_count", "rep_count", "duration_minutes", "days_per_week")
_AMOUNT_SLOTS = frozenset({"set_count", "rep_count", "weight"})
# Handlers read the wording around these.
_WORDED_SLOTS = frozenset({"direction", "end_date", "body_region", "weekdays"})
_MAX_DAYS_PER_WEEK = 7
_SAME_SESSION_PATTERN = "(?:do|move|push|shift|reschedule) (?:it|that)"
# A request of its own, although each word is in `_FRAGMENT_WORDS`.
_DELOAD_PATTERN = "(?:lighter|easier) week"
_FRAGMENT_WORDS = frozenset(
    """
    a about actually after also an and around as at back be by can could do for from go hmm how i
    id if ill im in instead is it its just left let lets like make maybe me meant my no now of oh
    ok okay on one only or please pls probably rather right same say sorry that the them then
    those till to too try until up us use wait we what with yeah yes
    always down easier every fewer good harder heavier less lighter lower more permanently upper
    day days evening hour hours kg kgs kilos last lb lbs min mins minutes month morning next pounds
    rep reps seconds secs session set sets time
    this today tomorrow tonight week weekend weeks x year yesterday
    two three four five six seven eight nine ten twelve fifteen twenty thirty forty half couple few
    equipment gym
    abs arms legs knees mon tue tues wed thu thur thurs fri sat sun
    """.split()  # noqa: SIM905 (a list literal would take a line per word)
    + [name.lower() for name in (*calendar.day_name, *calendar.month_name, *calendar.month_abbr)]
    + [*Muscle, *BodyRegion, *Equipment]
)


def is_fragment(text: str, today: dt.date) -> bool:
    """Whether `text` holds slot values and filler alone, and so has no intent of its own."""
    if contains_pattern(text, _DELOAD_PATTERN):
        return False
    slots = extract_all_slots(text, today)
    mention_words = normalize_text(slots.exercise.text).split() if slots.exercise else []
    return all(
        word in _FRAGMENT_WORDS or word in mention_words or word[0].isdigit()
        for word in normalize_text(text).split()
    )


def complete_request(
    question: Question, text: str, commands: tuple[Command, ...], today: dt.date
) -> Request | None:
    """Return the request with the answer in `text`, or None if `text` changes the subject."""
    request, slot_name = question.request, question.slot_name
    answer_intents = {request.intent, Intent.SMALL_TALK, *_ANSWER_INTENTS.get(slot_name, ())}
    has_other_intent = any(command.intent not in answer_intents for command in commands)
    # A complaint about a joint names an exercise too, but must not make it heavier.
    is_complaint = (
        request.intent == Intent.CHANGE_PRESCRIPTION
        and extract_all_slots(text, today).body_region is not None
    )
    if (has_other_intent or is_complaint) and not is_fragment(text, today):
        return None
    answer = _extract_follow_up_slots(request, (slot_name,), text, today)
    # A life mode takes several answers, which may come in any order. Starting over would lose them.
    is_same_period = request.intent == Intent.START_LIFE_MODE and any(
        command.intent == request.intent and command.slots.mode in (None, request.slots.mode)
        for command in commands
    )
    if not _has_value(answer, slot_name) and not is_same_period:
        return None
    names = [slot_name, *(("end_date", "equipment_change") if is_same_period else ())]
    stated_names = [name for name in names if _has_value(answer, name)]
    return replace(request, slots=_copy_slots(answer, request.slots, stated_names))


def amend_request(request: Request, text: str, today: dt.date) -> Request | None:
    """Return `request` with the values of a fragment such as "make it 4" or "and deadlift?"."""
    slot_names = _AMENDABLE_SLOTS.get(request.intent, ())
    if _is_independent(extract_all_slots(text, today), slot_names):
        return None
    amendment = _extract_follow_up_slots(request, slot_names, text, today)
    stated_names = [name for name in slot_names if _has_value(amendment, name)]
    is_vague = _AMOUNT_SLOTS.isdisjoint(stated_names) and (amendment.number or amendment.direction)
    if request.intent == Intent.CHANGE_PRESCRIPTION and is_vague:
        # "Lighter" replaces the amounts of the last request.
        stated_names += [*_AMOUNT_SLOTS, "direction", "number"]
    if not stated_names:
        return None
    is_reworded = not _WORDED_SLOTS.isdisjoint(stated_names)
    return replace(
        request,
        slots=_copy_slots(amendment, request.slots, stated_names),
        text=text if is_reworded else request.text,
        is_confirmed=False,
    )


def convert_skip_to_move(request: Request, commands: tuple[Command, ...]) -> Request | None:
    """After a skip, the session in "can I do it tomorrow instead?" is the skipped one."""
    intents = [request.intent, *(command.intent for command in commands)]
    if intents != [Intent.SKIP_SESSION, Intent.MOVE_SESSION]:
        return None
    (move,) = commands
    if move.slots.source_date or not contains_pattern(move.text, _SAME_SESSION_PATTERN):
        return None
    slots = replace(move.slots, source_date=request.slots.session_date)
    return replace(request, intent=Intent.MOVE_SESSION, slots=slots)


def read_adjustment(exercise_id: str, text: str, today: dt.date) -> Request | None:
    """Read a fragment such as "heavier" or "make it 4 sets" as a change to `exercise_id`."""
    slots = extract_all_slots(text, today)
    if slots.exercise or slots.muscle or not (slots.direction or "make" in text.lower()):
        return None
    subject = Slots(exercise=create_mention(load_catalogue()[exercise_id]))
    return amend_request(create_request(Intent.CHANGE_PRESCRIPTION, subject), text, today)


def _is_independent(slots: Slots, slot_names: tuple[str, ...]) -> bool:
    """Whether a fragment such as "more sets on rows" is a request of its own."""
    if slots.exercise:
        is_usable = "exercise" in slot_names or "replacement" in slot_names
    elif slots.muscle:
        is_usable = "muscle" in slot_names or "body_region" in slot_names
    else:
        return False
    has_amount = any(_has_value(slots, name) for name in (*_AMOUNT_SLOTS, "number", "direction"))
    return has_amount or not is_usable


def _extract_follow_up_slots(
    request: Request, slot_names: tuple[str, ...], text: str, today: dt.date
) -> Slots:
    # Only the intent tells whether "November" is the last one or the next.
    if request.intent in (Intent.ASK_HISTORY, Intent.ASK_REASON, Intent.ASK_PLAN):
        return extract_slots(request.intent, text, today)
    slots = extract_all_slots(text, today)
    if "replacement" in slot_names:
        slots = replace(slots, replacement=slots.replacement or slots.exercise)
    if "equipment_change" in slot_names and slots.equipment and not slots.missing_equipment:
        # The question is what there is, so a list is complete.
        slots = replace(slots, equipment_change=EquipmentChange.ONLY)
    if re.search(r"\b(?:just|only)\b", text.lower()) and slots.scope and "scope" in slot_names:
        slots = replace(slots, session_date=None)
    return _assign_number(slots, request, slot_names)


def _assign_number(slots: Slots, request: Request, slot_names: tuple[str, ...]) -> Slots:
    """Give a number with no unit to the numeric slot that it most plainly stands for."""
    number, previous = slots.number, request.slots
    names = [name for name in slot_names if name == "weight" or name in _COUNT_SLOTS]
    if number is None or not names or any(_has_value(slots, name) for name in names):
        return slots
    if "days_per_week" in names and "duration_minutes" in names:
        name = "days_per_week" if number <= _MAX_DAYS_PER_WEEK else "duration_minutes"
    elif stated_names := [name for name in names if _has_value(previous, name)]:
        name = min(stated_names, key=lambda item: abs(getattr(previous, item) - number))
    elif "weight" not in names:
        name = names[0]
    elif unit := re.search(r"\b(set|rep)s?\b", request.text.lower()):
        name = f"{unit[1]}_count"
    else:
        # The handler asks whether it means sets, reps or weight.
        return slots
    values: dict[str, Any] = {name: number if name == "weight" else round(number)}
    if name == "weight":
        # After "add 5 kg", "make it 10" is a difference and "make it 100" is not.
        is_difference = previous.is_weight_difference and number <= 4 * (previous.weight or 0)
        values |= {"weight_unit": previous.weight_unit, "is_weight_difference": is_difference}
    return replace(slots, **values)


def _has_value(slots: Slots, name: str) -> bool:
    return getattr(slots, name) not in (None, ())


def _copy_slots(source: Slots, target: Slots, names: list[str]) -> Slots:
    copied_names = {*names, *(other for name in names for other in _DEPENDENT_SLOTS.get(name, ()))}
    return replace(target, **{name: getattr(source, name) for name in copied_names})
