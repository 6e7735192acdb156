"""Writes everything that a user has stored to a ZIP archive."""

import csv
import io
import uuid
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from pathlib import Path
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.account_data.tables import (
    BATCH_SIZE,
    iterate_rows,
    list_exported_tables,
    list_free_text_indexes,
)
from loadstar.accounts.models import User
from loadstar.imports.export import export_workouts_csv
from loadstar.imports.text import escape_cell
from loadstar.media.files import list_user_files
from loadstar.nutrition.meals.entries import compute_entry_nutrients
from loadstar.nutrition.meals.models import Meal, MealStatus

README = """\
Your Loadstar data

workouts.csv  Every set you have logged. Loadstar's import reads this file.
meals.csv     Every food you have logged, with its calories and macros.
photos/       Your progress and meal photos.
data/         Everything else we store for you, one file for each kind of record.

In data/, times are in UTC and weights are in kilograms. A record that you deleted may still be
listed, with is_deleted set. A photo's file name is its id in progress_photos.csv, or its
photo_storage_key in data/meals.csv.

Some text starts with an apostrophe, so that a spreadsheet doesn't take it for a formula, a number
or a date.
"""
MEALS_HEADER = ("Date", "Time", "Food", "Grams", "kcal", "Protein (g)", "Carbs (g)", "Fat (g)")


def write_records(db: Session, user: User, file: IO[bytes]) -> None:
    """Start an archive in `file`, with everything that comes from the database."""
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("README.txt", README)
        archive.writestr("workouts.csv", export_workouts_csv(db, user))
        _write_csv(archive, "meals.csv", MEALS_HEADER, _iterate_meal_rows(db, user))
        for table in list_exported_tables():
            rows = _escape_cells(iterate_rows(db, table, user.id), list_free_text_indexes(table))
            _write_csv(archive, f"data/{table.name}.csv", table.columns.keys(), rows)


def append_photos(media_directory: Path, user_id: uuid.UUID, file: IO[bytes]) -> None:
    with ZipFile(file, "a", ZIP_STORED) as archive:
        for path in list_user_files(media_directory, user_id):
            # The user or the sweep can delete a photo after it is listed.
            with suppress(FileNotFoundError):
                archive.write(path, f"photos/{path.name}")


def _write_csv(
    archive: ZipFile, name: str, header: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    # The byte-order mark makes spreadsheets read the file as UTF-8.
    with io.TextIOWrapper(archive.open(name, "w"), "utf-8-sig", newline="") as output:
        writer = csv.writer(output)
        writer.writerow(header)
        writer.writerows(rows)


def _escape_cells(rows: Iterable[Sequence[Any]], indexes: Sequence[int]) -> Iterator[list[Any]]:
    for row in rows:
        cells = list(row)
        for index in indexes:
            cells[index] = cells[index] and escape_cell(cells[index])
        yield cells


def _iterate_meal_rows(db: Session, user: User) -> Iterator[Sequence[object]]:
    meals = db.execute(
        select(Meal.date, Meal.logged_at, Meal.entries)
        .where(Meal.user_id == user.id, Meal.status == MealStatus.SAVED, ~Meal.is_deleted)
        .order_by(Meal.date, Meal.logged_at)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for date, logged_at, entries in meals:
        time = logged_at.astimezone(ZoneInfo(user.time_zone)).time().replace(microsecond=0)
        for entry in entries:
            total = compute_entry_nutrients(entry)
            amounts = (
                (total.kcal, total.protein_g, total.carbs_g, total.fat_g) if total else (None,) * 4
            )
            rounded = [amount and round(amount, 1) for amount in (entry.grams, *amounts)]
            yield (date, time, escape_cell(entry.name), *rounded)
