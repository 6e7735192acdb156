"""Explains the changes that the weekly upkeep made."""

import datetime as dt
import re
from collections.abc import Collection
from dataclasses import dataclass

from pydantic import TypeAdapter
from sqlalchemy import select

from loadstar.coach.answers.formatting import format_bullets
from loadstar.coach.context import CoachContext
from loadstar.coach.wording.formatting import format_day
from loadstar.exercises.types import Exercise, Muscle
from loadstar.training.engine.upkeep.report import UpkeepChange, UpkeepChangeKind
from loadstar.training.plans.decisions import UPKEEP_RULE
from loadstar.training.plans.models import PlanDecision

MAX_DECISION_COUNT = 60
MAX_LISTED_CHANGE_COUNT = 4


@dataclass(frozen=True)
class UpkeepDecision:
    id: int
    date: dt.date
    after: UpkeepChange


_DECISIONS_ADAPTER = TypeAdapter(list[UpkeepDecision])


def explain_exercise_upkeep(
    context: CoachContext, exercise: Exercise, after_decision_id: int, *, is_about_sets: bool
) -> str | None:
    """The latest change to the sets of `exercise`, or else the latest that moved it in or out."""
    name = re.escape(exercise.name)
    pattern = f"{name} in " if is_about_sets else f"{name} (?:joins|leaves) |Replaces {name} in "
    for decision in _list_decisions(context):
        if decision.id <= after_decision_id:
            break
        change = decision.after
        is_rotation = change.kind == UpkeepChangeKind.ROTATED
        is_rotated_in = is_rotation and change.exercise_id == exercise.id and not is_about_sets
        if is_rotated_in or any(re.match(pattern, detail) for detail in change.details):
            return _describe(context, [decision])
    return None


def explain_latest_upkeep(
    context: CoachContext, muscles: Collection[Muscle], *, after_decision_id: int
) -> str | None:
    """With `muscles`, only the changes to those."""
    decisions = [
        item
        for item in _list_decisions(context)
        if item.id > after_decision_id and (not muscles or item.after.muscle in muscles)
    ]
    latest = [item for item in reversed(decisions) if item.date == decisions[0].date]
    return _describe(context, latest) if latest else None


def _list_decisions(context: CoachContext) -> list[UpkeepDecision]:
    """Newest first."""
    rows = context.db.execute(
        select(PlanDecision.id, PlanDecision.date, PlanDecision.after)
        .filter_by(user_id=context.user.id, exercise_id=None, rule=UPKEEP_RULE)
        .order_by(PlanDecision.id.desc())
        .limit(MAX_DECISION_COUNT)
    )
    return _DECISIONS_ADAPTER.validate_python(map(dict, rows.mappings()))


def _describe(context: CoachContext, decisions: list[UpkeepDecision]) -> str:
    changes = (decision.after for decision in decisions[:MAX_LISTED_CHANGE_COUNT])
    lines = [_format_change(change) for change in changes]
    if len(decisions) > len(lines):
        lines.append("The rest are in that week’s report.")
    day = format_day(decisions[0].date, context.today)
    return format_bullets(f"That comes from my weekly review {day}:", lines)


def _format_change(change: UpkeepChange) -> str:
    if change.kind == UpkeepChangeKind.ROTATED:
        return (
            f"{change.title} {change.details[0].replace('Replaces', 'replaces')}. {change.reason}"
        )
    return f"{'. '.join(change.details)}. {change.reason}"
