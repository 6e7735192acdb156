"""Fills the tables from the metadata, so that the tests cover a new table with no change."""

import datetime as dt
import uuid

from sqlalchemy import ARRAY, JSON, Enum, insert, inspect, literal_column, text

from loadstar.accounts.models import User
from loadstar.core.columns import TypedJson
from loadstar.core.database import Base
from loadstar.media.files import get_file_path, write_file

NOW = dt.datetime(2027, 1, 11, 9, tzinfo=dt.UTC)
VALUES_BY_TYPE = {
    bool: False,
    int: 1,
    float: 1.0,
    # Valid as an exercise id, and as any other text.
    str: "back_squat",
    dt.date: NOW.date(),
    dt.time: NOW.time(),
    dt.datetime: NOW,
}


def fill_tables(db, user):
    """Give `user` one row in each table that refers to a user, directly or through another."""
    rows = {User.__table__: {"id": user.id}}
    for table in Base.metadata.sorted_tables:
        references = {
            key.parent.name: rows[key.column.table][key.column.name]
            for key in table.foreign_keys
            if key.column.table in rows
        }
        if references:
            columns = set(table.columns) - {table.autoincrement_column}
            rows[table] = {
                column.name: _create_value(column.type) for column in columns
            } | references
            db.execute(insert(table).values(rows[table]))
    db.commit()


def dump_tables(db):
    """The rows of every table as text. The tables come from the database, not from the models."""
    names = set(inspect(db.connection()).get_table_names()) - {"alembic_version"}
    return {name: set(db.scalars(text(f"SELECT t::text FROM {name} t"))) for name in names}


def store_photo_file(settings, user, content=b"jpeg"):
    path = get_file_path(settings.media_directory, user.id, uuid.uuid4())
    write_file(path, content)
    return path


def _create_value(column_type):
    if isinstance(column_type, JSON | TypedJson):
        return literal_column("'[]'")
    if isinstance(column_type, ARRAY):
        return []
    if isinstance(column_type, Enum):
        return column_type.enums[0]
    if column_type.python_type is uuid.UUID:
        return uuid.uuid4()
    return VALUES_BY_TYPE[column_type.python_type]
