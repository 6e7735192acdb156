"""Loads a row whose id the phone chose."""

import uuid
from typing import Protocol, TypeVar

from sqlalchemy.orm import Session

from loadstar.core.errors import NotFoundError


class OwnedRow(Protocol):
    @property
    def user_id(self) -> uuid.UUID: ...


RowT = TypeVar("RowT", bound=OwnedRow)


def find_own_row(
    db: Session, model: type[RowT], row_id: uuid.UUID, user_id: uuid.UUID
) -> RowT | None:
    """Raises NotFoundError if `row_id` belongs to another account, so that it is not inserted."""
    row = db.get(model, row_id)
    if row and row.user_id != user_id:
        raise NotFoundError("This can’t be saved to your account.")
    return row
