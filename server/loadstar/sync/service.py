"""Applies a batch from a phone's outbox and answers for each item."""

import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import lock_user
from loadstar.core.errors import DomainError
from loadstar.sync.revisions import is_already_applied, is_conflict, record_write
from loadstar.sync.schemas import InvalidItem, SyncItem, SyncResult, SyncStatus
from loadstar.sync.writers import WRITER_CLASSES, Batch, EntityWriter

CONFLICT_MESSAGE = "This was also changed on another device."


def sync_items(
    db: Session,
    user: User,
    device_id: uuid.UUID,
    items: Sequence[SyncItem | InvalidItem],
    now: datetime,
) -> list[SyncResult]:
    lock_user(db, user.id)
    valid_items = [item for item in items if not isinstance(item, InvalidItem)]
    batch = Batch(db, user, device_id, valid_items, now)
    writer_classes = dict.fromkeys(WRITER_CLASSES[item.entity] for item in valid_items)
    writers = {writer_class: writer_class(batch) for writer_class in writer_classes}

    results = []
    used_writers = set()
    for item in items:
        if isinstance(item, InvalidItem):
            results.append(_build_rejection(item.error))
            continue
        writer = writers[WRITER_CLASSES[item.entity]]
        results.append(_sync_item(writer, device_id, item))
        if results[-1].status == SyncStatus.APPLIED:
            used_writers.add(writer)

    for writer in writers.values():
        if writer in used_writers:
            writer.finish()
    return results


def _sync_item(writer: EntityWriter[Any], device_id: uuid.UUID, item: SyncItem) -> SyncResult:
    try:
        existing = writer.find_row(item)
        if existing is None and (original := writer.find_original(item)):
            return SyncResult(status=SyncStatus.APPLIED, revision=original.revision)
        if existing and is_already_applied(existing, device_id, item):
            return SyncResult(status=SyncStatus.APPLIED, revision=existing.revision)
        if existing and is_conflict(existing, device_id, item):
            return SyncResult(
                status=SyncStatus.CONFLICT, revision=existing.revision, message=CONFLICT_MESSAGE
            )
        row = writer.write_row(item)
    except DomainError as error:
        return _build_rejection(error)
    record_write(row, device_id, item)
    return SyncResult(status=SyncStatus.APPLIED, revision=row.revision)


def _build_rejection(error: DomainError) -> SyncResult:
    return SyncResult(
        status=SyncStatus.REJECTED, message=error.message, field_errors=error.field_errors
    )
