"""Compares the database with the writes that the server acknowledged."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from loadstar.core.columns import SyncedMixin
from loadstar.nutrition.meals.models import Meal
from loadstar.sync.schemas import SyncItem
from loadstar.training.cardio.models import CardioSession
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.models import PlannedSession
from loadstar.weigh_ins.models import WeighIn

# Writes that were in flight together. All were acknowledged before the next round was sent.
Round = Sequence[SyncItem]


@dataclass
class CheckResult:
    record_count: int = 0
    lost_ids: list[uuid.UUID] = field(default_factory=list)
    duplicated_ids: list[uuid.UUID] = field(default_factory=list)


def check_records(db: Session, user_id: uuid.UUID, rounds: Sequence[Round]) -> CheckResult:
    """Check the final value and the revision of each record.

    A revision counts the applied writes. Within a round a later write can overtake an earlier one,
    so the revision lies between the record's round count and its write count.
    """
    writes_by_id = defaultdict(list)
    round_indices_by_id = defaultdict(set)
    for round_index, items in enumerate(rounds):
        for item in items:
            writes_by_id[item.id].append(item)
            round_indices_by_id[item.id].add(round_index)

    rows = _load_written_rows(db, user_id)
    result = CheckResult(len(writes_by_id), duplicated_ids=list(rows.keys() - writes_by_id.keys()))
    for record_id, writes in writes_by_id.items():
        row = rows.get(record_id)
        last_write = max(writes, key=lambda item: item.sequence)
        min_revision = len(round_indices_by_id[record_id])
        if row is None or row.revision < min_revision or not _has_value(row, last_write):
            result.lost_ids.append(record_id)
        elif row.revision > len(writes):
            result.duplicated_ids.append(record_id)
    return result


def _load_written_rows(db: Session, user_id: uuid.UUID) -> dict[uuid.UUID, SyncedMixin]:
    rows: dict[uuid.UUID, SyncedMixin] = {}
    for model in (LoggedSet, PlannedSession, CardioSession, Meal, WeighIn):
        # A planned session that no device has written has revision 0.
        query: Select[Any] = select(model).where(model.user_id == user_id, model.revision > 0)
        rows |= {row.id: row for row in db.scalars(query)}
    return rows


def _has_value(row: SyncedMixin, write: SyncItem) -> bool:
    try:
        return type(write.data).model_validate(row, from_attributes=True) == write.data
    except ValidationError:
        return False
