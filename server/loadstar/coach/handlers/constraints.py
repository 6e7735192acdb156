"""Remembers a lasting limit, and proposes what follows from it."""

import calendar
import re
import tomllib
from collections.abc import Collection
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from loadstar.coach.answers.cardio import CARDIO_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.cardio import switch_runs
from loadstar.coach.handlers.drafts import draft_plan_change
from loadstar.coach.handlers.equipment import change_equipment
from loadstar.coach.handlers.glp1 import change_glp1_mode, is_about_own_glp1
from loadstar.coach.handlers.limits import MIN_DAY_COUNT
from loadstar.coach.handlers.notes import (
    format_family,
    list_family_ids,
    propose_exclusion,
    remember_statement,
    save_note,
)
from loadstar.coach.handlers.schedule import ALL_WEEKDAYS, change_schedule, choose_weekdays
from loadstar.coach.handlers.sessions import skip_session
from loadstar.coach.interpretation.dates import find_weekdays
from loadstar.coach.interpretation.slots import extract_all_slots, extract_slots
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import EquipmentChange, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEMORY_LINK, QuickReply, Reply, Request, create_request
from loadstar.coach.wording.formatting import format_weekdays
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import MovementPattern
from loadstar.memory.models import MemoryKind
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import ChangeSchedule

DATA_PATH = Path(__file__).parent / "data" / "constraints.toml"
_NEGATION_PATTERN = "no|not|never|cant|cannot|dont|wont|except|off|busy|out|free|rest|avoid|without"
# These make a weekday unavailable only in part, which a plan of whole days cannot express.
_PART_OF_DAY_PATTERN = r"(?:before|after|by) \d+\w*|minutes?|mins?"
_ONE_DAY_PATTERN = r"(?:this|next) \w+day"
# "Move today to Saturday" names a weekday too, but does not choose it.
_DAY_CHOICE_PATTERN = (
    "^(?:(?:no|how|what|about|can|could|i|id|we|do|make|it|prefer|rather|maybe) )*{day}s?"
    "(?: (?:would|be|is|are|works?|suits?|me|better|best|instead|please))*$"
)
_MEDICAL_PATTERN = (
    r"pregnan\w+|postpartum|surgery|hernia|blood pressure|heart|diabet\w+|asthma|epilep\w+"
    r"|osteoporosis|arthritis|scoliosis"
)


@dataclass(frozen=True)
class MovementConstraint:
    label: str
    pattern: str
    exercise_ids: tuple[str, ...]
    movement_patterns: tuple[MovementPattern, ...] = ()
    # Applies only if the message rules out nothing else, for which it would be the reason.
    is_reason: bool = False

    def list_exercise_ids(self) -> list[str]:
        return [
            exercise.id
            for exercise in load_catalogue().values()
            if exercise.id in self.exercise_ids
            or exercise.movement_pattern in self.movement_patterns
        ]


@cache
def load_movement_constraints() -> tuple[MovementConstraint, ...]:
    tables = tomllib.loads(DATA_PATH.read_text("utf-8"))
    return TypeAdapter(tuple[MovementConstraint, ...]).validate_python(tuple(tables.values()))


def state_constraint(context: CoachContext, request: Request) -> Reply:
    text = request.text
    if is_about_own_glp1(text):
        return change_glp1_mode(context, request)
    slots = extract_all_slots(text, context.today)
    exclusions = _read_exclusions(text, slots)
    # In "I run on Tuesdays, so no lifting then", the run is only the reason.
    is_about_lifting = bool(exclusions) or contains_pattern(text, r"lift\w*|gym|train\w*")
    if contains_pattern(text, CARDIO_PATTERN) and not is_about_lifting:
        return switch_runs(context, request)
    if slots.session_date and contains_pattern(text, _ONE_DAY_PATTERN) and not exclusions:
        day = Slots(session_date=slots.session_date)
        return skip_session(context, create_request(Intent.SKIP_SESSION, day))
    if slots.weekdays and not contains_pattern(text, _PART_OF_DAY_PATTERN):
        return _block_weekdays(context, text, _read_refused_weekdays(text) or set(slots.weekdays))
    if exclusions:
        return _exclude_movements(context, exclusions)
    if slots.equipment and contains_pattern(text, f"{_NEGATION_PATTERN}|only"):
        return _limit_equipment(context, text)
    if not slots.weekdays and (slots.duration_minutes or slots.days_per_week):
        limit = Slots(duration_minutes=slots.duration_minutes, days_per_week=slots.days_per_week)
        return change_schedule(context, create_request(Intent.CHANGE_SCHEDULE, limit, text))

    reply = remember_statement(context, MemoryKind.CONSTRAINT, text)
    advice = "Please ask your doctor what to avoid. Tell me, and I’ll leave it out."
    is_medical = contains_pattern(text, _MEDICAL_PATTERN)
    return replace(reply, text=f"{reply.text} {advice}") if is_medical else reply


def _read_exclusions(text: str, slots: Slots) -> dict[str, list[str]]:
    """Return the exercise ids that `text` rules out, keyed by what to call them."""
    mentions = [mention for mention in (slots.exercise, *slots.other_exercises) if mention]
    exclusions = {format_family(mention): list_family_ids(mention) for mention in mentions}
    # "Floor" in "no floor press" names an exercise, not floor work.
    remainder = text.lower()
    for mention in mentions:
        if not mention.text.lower().startswith("overhead"):
            remainder = remainder.replace(mention.text.lower(), "")
    matches = [item for item in load_movement_constraints() if re.search(item.pattern, remainder)]
    stated = [item for item in matches if not item.is_reason]
    movements = {
        item.label: item.list_exercise_ids() for item in (stated if stated or mentions else matches)
    }
    covered_ids = {id_ for ids in movements.values() for id_ in ids}
    return {
        label: ids for label, ids in exclusions.items() if ids[0] not in covered_ids
    } | movements


def _exclude_movements(context: CoachContext, exclusions: dict[str, list[str]]) -> Reply:
    for label, exercise_ids in exclusions.items():
        save_note(context, MemoryKind.CONSTRAINT, f"No {label}", disliked_exercise_ids=exercise_ids)
    text = context.render("notes.constraint", limit=format_list(f"no {k}" for k in exclusions))
    reply = propose_exclusion(context, text, [id_ for ids in exclusions.values() for id_ in ids])
    if reply.proposal is None:
        return reply
    caveat = "If you decline, your plan stays as it is, and I keep the note until you delete it."
    return replace(reply, text=f"{reply.text} {caveat}")


def _limit_equipment(context: CoachContext, text: str) -> Reply:
    slots = extract_slots(Intent.CHANGE_EQUIPMENT, text, context.today)
    if slots.equipment_change != EquipmentChange.ONLY:
        missing = slots.missing_equipment or slots.equipment
        slots = replace(slots, missing_equipment=missing, equipment_change=EquipmentChange.LOST)
    slots = replace(slots, scope=Scope.FROM_NOW_ON)
    return change_equipment(context, create_request(Intent.CHANGE_EQUIPMENT, slots, text))


def _read_refused_weekdays(text: str) -> set[int]:
    """Return the weekdays of the negative clauses: Friday in "Mondays are fine but not Fridays"."""
    return {
        weekday
        for clause in re.split(r"\b(?:but|so|because)\b", text.lower())
        if contains_pattern(clause, _NEGATION_PATTERN)
        for weekday in find_weekdays(list_token_words(clause))
    }


def _block_weekdays(context: CoachContext, text: str, named: set[int]) -> Reply:
    is_only = contains_pattern(text, "only") and not contains_pattern(text, _NEGATION_PATTERN)
    blocked = ALL_WEEKDAYS - named if is_only else frozenset(named)
    profile = context.state.profile
    allowed = ALL_WEEKDAYS - blocked - profile.blocked_weekdays
    if len(allowed) < MIN_DAY_COUNT:
        raise PlanError(f"I need at least {MIN_DAY_COUNT} days a week that you can train on.")

    names = [f"{calendar.day_name[weekday]}s" for weekday in sorted(named)]
    limit = f"only on {format_list(names)}" if is_only else f"never on {format_list(names, 'or')}"
    save_note(context, MemoryKind.CONSTRAINT, limit, blocked_weekdays=blocked)
    reply_text = context.render("notes.constraint", limit=limit)
    if allowed.issuperset(profile.weekdays):
        return Reply(
            f"{reply_text} {context.render('notes.plan_unaffected')}", links=(MEMORY_LINK,)
        )

    weekdays = choose_weekdays(min(len(profile.weekdays), len(allowed)), allowed, profile.weekdays)
    operation = ChangeSchedule("change_schedule", weekdays, profile.session_minutes)
    effect = context.render("notes.new_weekdays", weekdays=format_weekdays(weekdays))
    return Reply(
        f"{reply_text} {effect}",
        _list_replacement_days(profile.weekdays, allowed),
        links=(MEMORY_LINK,),
        proposal=draft_plan_change(context, operation),
    )


def _list_replacement_days(
    current: Collection[int], allowed: frozenset[int]
) -> tuple[QuickReply, ...]:
    """A chip for each free weekday, if one of the `current` days is lost and there is a choice."""
    kept, free = allowed.intersection(current), sorted(allowed.difference(current))
    if len(kept) != len(current) - 1 or len(free) <= 1:
        return ()
    chips = []
    for weekday in free:
        name = calendar.day_name[weekday]
        slots = Slots(weekdays=tuple(sorted({*kept, weekday})), days_per_week=len(current))
        pattern = _DAY_CHOICE_PATTERN.format(day=name.lower())
        chips.append(QuickReply(f"{name}s", create_request(Intent.CHANGE_SCHEDULE, slots), pattern))
    return tuple(chips)
