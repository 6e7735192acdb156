"""Reads logged sets and finished sessions."""

import uuid
from collections import defaultdict
from collections.abc import Collection

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, bindparam, select, true, tuple_
from sqlalchemy.orm import Session

from loadstar.core.errors import NotFoundError
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.queries import list_cardio_sessions
from loadstar.training.logs.models import LoggedSet
from loadstar.training.logs.records import find_record_set_ids
from loadstar.training.logs.schemas import (
    FinishedSessionResponse,
    HistoryPageResponse,
    LoggedSetResponse,
)
from loadstar.training.plans.models import PlannedSession, SessionStatus

HISTORY_PAGE_SIZE = 20

_SET_FIELDS = tuple(LoggedSetResponse.model_fields)
_SETS_ADAPTER = TypeAdapter(list[LoggedSetResponse])
_LOGGED_SETS_QUERY = (
    select(*(getattr(LoggedSet, name) for name in _SET_FIELDS))
    .where(
        LoggedSet.session_id.in_(bindparam("session_ids", expanding=True)), ~LoggedSet.is_deleted
    )
    .order_by(LoggedSet.logged_at, LoggedSet.order)
)


def get_logged_sets_by_session(
    db: Session, session_ids: Collection[uuid.UUID]
) -> defaultdict[uuid.UUID, list[LoggedSetResponse]]:
    rows = db.execute(_LOGGED_SETS_QUERY, {"session_ids": list(session_ids)})
    sets_by_session = defaultdict(list)
    for logged_set in _SETS_ADAPTER.validate_python(
        dict(zip(_SET_FIELDS, row, strict=True)) for row in rows
    ):
        sets_by_session[logged_set.session_id].append(logged_set)
    return sets_by_session


def get_history_page(
    db: Session, user_id: uuid.UUID, cursor: uuid.UUID | None
) -> HistoryPageResponse:
    """Finished sessions, walks and runs, newest first. `cursor` ended the previous page."""
    is_older_session, is_older_cardio = _build_cursor_conditions(db, user_id, cursor)
    sessions = (
        db.execute(
            select(
                PlannedSession.id,
                PlannedSession.revision,
                PlannedSession.name,
                PlannedSession.date,
                PlannedSession.started_at,
                PlannedSession.finished_at,
                PlannedSession.adjustments,
            )
            .filter_by(user_id=user_id, status=SessionStatus.DONE)
            .where(is_older_session)
            .order_by(PlannedSession.started_at.desc(), PlannedSession.sequence.desc())
            .limit(HISTORY_PAGE_SIZE + 1)
        )
        .mappings()
        .all()
    )
    cardio = list_cardio_sessions(db, user_id, is_older_cardio, limit=HISTORY_PAGE_SIZE + 1)

    entries = [(row["started_at"], row["id"]) for row in sessions]
    entries += [(item.started_at, item.id) for item in cardio]
    # The sort is stable, so a session precedes a walk or run that started at the same time.
    entries.sort(key=lambda entry: entry[0], reverse=True)
    page_ids = [entry_id for _, entry_id in entries[:HISTORY_PAGE_SIZE]]
    logged_sets = get_logged_sets_by_session(db, page_ids)
    record_ids = find_record_set_ids(db, user_id, [logged_sets[id_] for id_ in reversed(page_ids)])
    return HistoryPageResponse(
        sessions=[
            FinishedSessionResponse(
                **row,
                logged_sets=logged_sets[row["id"]],
                record_set_ids=[
                    item.id for item in logged_sets[row["id"]] if item.id in record_ids
                ],
            )
            for row in sessions
            if row["id"] in page_ids
        ],
        cardio_sessions=[item for item in cardio if item.id in page_ids],
        next_cursor=page_ids[-1] if len(entries) > len(page_ids) else None,
    )


def _build_cursor_conditions(
    db: Session, user_id: uuid.UUID, cursor: uuid.UUID | None
) -> tuple[ColumnElement[bool], ColumnElement[bool]]:
    """The conditions for the sessions, and for the walks and runs, that follow `cursor`."""
    if cursor is None:
        return true(), true()
    session = db.scalar(select(PlannedSession).filter_by(id=cursor, user_id=user_id))
    if session and session.started_at:
        position = tuple_(PlannedSession.started_at, PlannedSession.sequence)
        return (
            position < (session.started_at, session.sequence),
            CardioSession.started_at <= session.started_at,
        )
    if cardio := db.scalar(select(CardioSession).filter_by(id=cursor, user_id=user_id)):
        return (
            PlannedSession.started_at < cardio.started_at,
            tuple_(CardioSession.started_at, CardioSession.id) < (cardio.started_at, cardio.id),
        )
    raise NotFoundError("We couldn’t find that part of your history.")
