"""Tells a new write from a retry and from a conflict."""

import uuid

from loadstar.core.columns import SyncedMixin
from loadstar.sync.schemas import SessionItem, SyncItem, SyncItemHeader


def is_already_applied(row: SyncedMixin, device_id: uuid.UUID, item: SyncItemHeader) -> bool:
    """Whether `row` already holds this write, or a later one from the same device."""
    return item.sequence <= row.device_sequences.get(str(device_id), 0)


def is_conflict(row: SyncedMixin, device_id: uuid.UUID, item: SyncItem) -> bool:
    """Whether `row` holds a write that the device had not seen.

    A device's own last write is never a conflict: its response may have been lost. Two deletions
    of one record agree.
    """
    if not isinstance(item, SessionItem) and item.data.is_deleted and row.is_deleted:
        return False
    return item.base_revision < row.revision and row.last_device_id != device_id


def record_write(row: SyncedMixin, device_id: uuid.UUID, item: SyncItemHeader) -> None:
    row.revision += 1
    row.last_device_id = device_id
    row.device_sequences = {**row.device_sequences, str(device_id): item.sequence}
