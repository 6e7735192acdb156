"""Applies a batch from a phone's outbox and answers for each item."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.coach.proactive.sessions import send_session_prompts, send_start_prompts
from loadstar.core.columns import SyncedMixin
from loadstar.core.errors import DomainError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.sync.revisions import is_already_applied, is_conflict, record_write
from loadstar.sync.schemas import (
    CardioSessionItem,
    InvalidItem,
    LoggedSetItem,
    SessionItem,
    SyncItem,
    SyncResult,
    SyncStatus,
)
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.writer import CardioWriter
from loadstar.training.logs.models import LoggedSet
from loadstar.training.logs.writer import LogWriter

CONFLICT_MESSAGE = "This was also changed on another device."


def sync_items(
    db: Session,
    user: User,
    device_id: uuid.UUID,
    items: Sequence[SyncItem | InvalidItem],
    now: datetime,
) -> list[SyncResult]:
    lock_user(db, user.id)
    set_items = [item for item in items if isinstance(item, LoggedSetItem)]
    session_ids = {item.id for item in items if isinstance(item, SessionItem)}
    writer = LogWriter(
        db,
        user,
        now,
        session_ids=session_ids | {item.data.session_id for item in set_items},
        set_ids={item.id for item in set_items},
    )
    cardio_writer = CardioWriter(db, user, now)
    results = [_sync_item(writer, cardio_writer, device_id, item) for item in items]
    writer.finish()

    if any(result.status == SyncStatus.APPLIED for result in results):
        if session_ids:
            send_start_prompts(db, user, now)
        send_session_prompts(db, user, writer.list_sessions(), now)
        publish_event(db, user.id, EventTopic.PLAN, device_id=device_id)
    return results


def _sync_item(
    writer: LogWriter,
    cardio_writer: CardioWriter,
    device_id: uuid.UUID,
    item: SyncItem | InvalidItem,
) -> SyncResult:
    if isinstance(item, InvalidItem):
        return _build_rejection(item.error)
    try:
        existing = _get_row(writer, cardio_writer, item)
        if existing and is_already_applied(existing, device_id, item):
            return SyncResult(status=SyncStatus.APPLIED, revision=existing.revision)
        if existing and _needs_resolution(existing, device_id, item):
            return SyncResult(
                status=SyncStatus.CONFLICT, revision=existing.revision, message=CONFLICT_MESSAGE
            )
        row = _write_row(writer, cardio_writer, item)
    except DomainError as error:
        return _build_rejection(error)
    record_write(row, device_id, item)
    return SyncResult(status=SyncStatus.APPLIED, revision=row.revision)


def _needs_resolution(row: SyncedMixin, device_id: uuid.UUID, item: SyncItem) -> bool:
    """Whether `item` conflicts with `row`. Two deletions of one record agree."""
    if isinstance(row, LoggedSet | CardioSession) and not isinstance(item, SessionItem):
        is_deleted_by_both = row.is_deleted and item.data.is_deleted
        return not is_deleted_by_both and is_conflict(row, device_id, item)
    return is_conflict(row, device_id, item)


def _get_row(writer: LogWriter, cardio_writer: CardioWriter, item: SyncItem) -> SyncedMixin | None:
    match item:
        case LoggedSetItem():
            return writer.get_set(item.id)
        case SessionItem():
            return writer.get_session(item.id)
        case CardioSessionItem():
            return cardio_writer.get_session(item.id)


def _write_row(writer: LogWriter, cardio_writer: CardioWriter, item: SyncItem) -> SyncedMixin:
    match item:
        case LoggedSetItem():
            return writer.write_set(item.id, item.data)
        case SessionItem():
            return writer.write_session(item.id, item.data)
        case CardioSessionItem():
            return cardio_writer.write_session(item.id, item.data)


def _build_rejection(error: DomainError) -> SyncResult:
    return SyncResult(
        status=SyncStatus.REJECTED, message=error.message, field_errors=error.field_errors
    )
