"""Tells the user about the personal records of a finished session."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.coach.answers.formatting import format_set
from loadstar.coach.context import CoachContext
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import can_send_prompt, get_last_prompt_date, send_prompt
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.history import (
    MAX_RECORD_REPS,
    ExerciseHistory,
    PerformedSet,
    estimate_one_rep_max,
)
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.units import format_estimated_weight
from loadstar.training.plans.models import ExerciseState

# The message states the e1RM only after a gain of this size.
MIN_NOTABLE_GAIN_KG = 0.5


@dataclass(frozen=True)
class PersonalRecord:
    exercise: Exercise
    best_set: PerformedSet
    e1rm_kg: float
    previous_e1rm_kg: float


def send_record_prompt(context: CoachContext, session_id: uuid.UUID) -> None:
    """Send one message for all the records of the session, unless it already has one."""
    db, user_id, kind = context.db, context.user.id, PromptKind.RECORD
    if get_last_prompt_date(db, user_id, kind, str(session_id)):
        return
    records = _list_records(db, user_id, session_id)
    if records and can_send_prompt(db, user_id, kind, context.today):
        send_prompt(context, kind, str(session_id), _build_reply(context, records))


def _list_records(db: Session, user_id: uuid.UUID, session_id: uuid.UUID) -> list[PersonalRecord]:
    """Barbell lifts first, then other compounds, each by e1RM."""
    rows = db.execute(
        select(ExerciseState.exercise_id, ExerciseState.history).filter_by(user_id=user_id)
    )
    records = [
        record
        for exercise_id, history in rows
        if (record := _find_record(load_catalogue()[exercise_id], history, session_id))
    ]
    return sorted(
        records,
        key=lambda item: (
            item.exercise.load_type != LoadType.BARBELL,
            not item.exercise.is_compound,
            -item.e1rm_kg,
        ),
    )


def _find_record(
    exercise: Exercise, history: ExerciseHistory, session_id: uuid.UUID
) -> PersonalRecord | None:
    """None for a first result, which has nothing to beat."""
    performance = history.get_performance(session_id)
    if performance is None or not exercise.has_external_load:
        return None
    earlier = history.recent[history.recent.index(performance) + 1 :]
    previous_e1rm_kg = ExerciseHistory(earlier, history.older_bests).calculate_bests().e1rm_kg
    counted_sets = [item for item in performance.sets if 0 < item.reps <= MAX_RECORD_REPS]
    if not previous_e1rm_kg or not counted_sets:
        return None

    best_set = max(counted_sets, key=lambda item: estimate_one_rep_max(item.kg, item.reps))
    e1rm_kg = estimate_one_rep_max(best_set.kg, best_set.reps)
    if not is_heavier(e1rm_kg, previous_e1rm_kg):
        return None
    return PersonalRecord(exercise, best_set, e1rm_kg, previous_e1rm_kg)


def _build_reply(context: CoachContext, records: list[PersonalRecord]) -> Reply:
    links = (Link(LinkKind.HISTORY, "See your history"),)
    if len(records) > 1:
        lines = [f"• {item.exercise.name}: {_format_set(context, item)}" for item in records]
        heading = context.render("proactive.records", count=len(records))
        return Reply("\n".join([heading, *lines]), links=links)

    record, unit = records[0], context.profile.weight_unit
    is_estimate_notable = record.e1rm_kg - record.previous_e1rm_kg >= MIN_NOTABLE_GAIN_KG
    text = context.render(
        "proactive.record" if is_estimate_notable else "proactive.small_record",
        exercise=record.exercise.name,
        result=_format_set(context, record),
        estimate=format_estimated_weight(record.e1rm_kg, unit),
        previous_estimate=format_estimated_weight(record.previous_e1rm_kg, unit),
    )
    return Reply(text, links=links, exercise_id=record.exercise.id)


def _format_set(context: CoachContext, record: PersonalRecord) -> str:
    return format_set(context, record.exercise, record.best_set.kg, record.best_set.reps)
