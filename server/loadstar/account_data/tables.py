"""Selects a user's rows from each table in the metadata, so a new table needs no change here."""

import uuid
from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    JSON,
    Column,
    ColumnElement,
    DateTime,
    Enum,
    String,
    Table,
    Text,
    Uuid,
    cast,
    func,
    select,
)
from sqlalchemy.orm import Session

from loadstar.accounts.models import (
    AuthToken,
    DeletedAccount,
    RateLimitWindow,
    SignInChallenge,
    User,
)
from loadstar.core.columns import TypedJson
from loadstar.core.database import Base
from loadstar.foods.models import FoodRecord

BATCH_SIZE = 500
# Sign-in secrets, counters and tombstones, and the foods that all users share.
EXCLUDED_TABLE_NAMES = frozenset(
    model.__tablename__
    for model in (AuthToken, SignInChallenge, RateLimitWindow, DeletedAccount, FoodRecord)
)


def list_exported_tables() -> list[Table]:
    return [
        table for name, table in Base.metadata.tables.items() if name not in EXCLUDED_TABLE_NAMES
    ]


def iterate_rows(db: Session, table: Table, user_id: uuid.UUID) -> Iterator[Sequence[Any]]:
    """Yield the rows of `user_id` in batches from the server. Lists and objects are JSON text."""
    yield from db.connection().execute(
        select(*map(_select_column, table.columns))
        .where(_build_owner_condition(table, user_id))
        .order_by(*_list_sort_columns(table))
        .execution_options(yield_per=BATCH_SIZE)
    )


def list_free_text_indexes(table: Table) -> list[int]:
    """The indexes of the columns whose text may have come from the user."""
    return [
        index
        for index, column in enumerate(table.columns)
        if isinstance(column.type, String) and not isinstance(column.type, Enum)
    ]


def _select_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, ARRAY | JSON | TypedJson):
        return cast(func.to_json(column), Text)
    # PostgreSQL formats these several times faster than Python parses and formats them.
    return cast(column, Text) if isinstance(column.type, Uuid | Enum | DateTime) else column


def _list_sort_columns(table: Table) -> list[ColumnElement[Any]]:
    time_columns = [
        table.c[name] for name in ("date", "logged_at", "created_at") if name in table.c
    ]
    return [*time_columns, *table.primary_key]


def _build_owner_condition(table: Table, user_id: uuid.UUID) -> ColumnElement[bool]:
    if table is User.__table__:
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id
    for key in table.foreign_keys:
        if "user_id" in key.column.table.c:
            return key.parent.in_(select(key.column).where(key.column.table.c.user_id == user_id))
    raise ValueError(f"Table {table.name} needs a user_id, or an entry in EXCLUDED_TABLE_NAMES.")
