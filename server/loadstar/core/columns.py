"""Column types and mixins shared by the domains."""

import uuid
from enum import StrEnum
from typing import Annotated, Any, Generic, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Dialect,
    Enum,
    ForeignKey,
    Text,
    TypeDecorator,
    cast,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSON, JSONB
from sqlalchemy.orm import Mapped, mapped_column

T = TypeVar("T")

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store members by value as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class TypedJson(TypeDecorator[T], Generic[T]):
    """A JSON column holding an immutable value. Assign a new value to change it.

    Values cross the driver as text, which Pydantic handles much faster than dicts. The type
    is not JSONB, because no query looks inside a value and JSONB is converted on every access.
    """

    impl = JSON(none_as_null=True)
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[T]) -> None:
        super().__init__()
        self.adapter = adapter

    def bind_expression(self, parameter: BindParameter[T]) -> ColumnElement[Any]:
        return cast(type_coerce(parameter, _JsonText(self.adapter)), JSON)

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[T]:
        return cast(column, _JsonText(self.adapter))


class _JsonText(TypeDecorator[T], Generic[T]):
    impl = Text
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[T]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: T | None, _dialect: Dialect) -> str | None:
        return None if value is None else self.adapter.dump_json(value).decode()

    def process_result_value(self, value: str | None, _dialect: Dialect) -> T | None:
        return None if value is None else self.adapter.validate_json(value)


class SyncedMixin:
    """A row that phones write through `POST /sync`."""

    is_deleted: Mapped[bool]
    # Counts the writes applied to the row.
    revision: Mapped[int] = mapped_column(default=0)
    last_device_id: Mapped[uuid.UUID | None]
    # The highest outbox sequence number applied from each device, keyed by device id.
    device_sequences: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
