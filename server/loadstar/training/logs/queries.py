"""Reads logged sets and finished sessions."""

import uuid
from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from loadstar.core.errors import NotFoundError
from loadstar.training.logs.models import LoggedSet
from loadstar.training.logs.schemas import (
    FinishedSessionResponse,
    HistoryPageResponse,
    LoggedSetResponse,
)
from loadstar.training.plans.models import PlannedSession, SessionStatus

HISTORY_PAGE_SIZE = 20


def get_logged_sets_by_session(
    db: Session, session_ids: Collection[uuid.UUID]
) -> defaultdict[uuid.UUID, list[LoggedSetResponse]]:
    rows = db.execute(
        select(*(getattr(LoggedSet, name) for name in LoggedSetResponse.model_fields))
        .where(LoggedSet.session_id.in_(session_ids), ~LoggedSet.is_deleted)
        .order_by(LoggedSet.logged_at, LoggedSet.order)
    )
    sets_by_session = defaultdict(list)
    for row in rows.mappings():
        sets_by_session[row["session_id"]].append(LoggedSetResponse(**row))
    return sets_by_session


def get_history_page(
    db: Session, user_id: uuid.UUID, cursor: uuid.UUID | None
) -> HistoryPageResponse:
    """Finished sessions, newest first. `cursor` is the last session of the previous page."""
    query = (
        select(
            PlannedSession.id,
            PlannedSession.revision,
            PlannedSession.name,
            PlannedSession.date,
            PlannedSession.started_at,
            PlannedSession.finished_at,
        )
        .filter_by(user_id=user_id, status=SessionStatus.DONE)
        .order_by(PlannedSession.started_at.desc(), PlannedSession.sequence.desc())
        .limit(HISTORY_PAGE_SIZE + 1)
    )
    if cursor:
        last = db.scalar(select(PlannedSession).filter_by(id=cursor, user_id=user_id))
        if last is None:
            raise NotFoundError("We couldn't find that part of your history.")
        position = tuple_(PlannedSession.started_at, PlannedSession.sequence)
        query = query.where(position < (last.started_at, last.sequence))

    rows = db.execute(query).mappings().all()
    page = rows[:HISTORY_PAGE_SIZE]
    logged_sets = get_logged_sets_by_session(db, [row["id"] for row in page])
    return HistoryPageResponse(
        sessions=[
            FinishedSessionResponse(**row, logged_sets=logged_sets[row["id"]]) for row in page
        ],
        next_cursor=page[-1]["id"] if len(rows) > len(page) else None,
    )
