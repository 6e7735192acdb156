"""Bulk writes to the food table."""

from collections.abc import Iterable, Sequence

import psycopg
from psycopg import sql
from sqlalchemy import func, select, text, update
from sqlalchemy.orm import Session

from loadstar.foods.catalogue import load_catalogue, load_products
from loadstar.foods.models import PORTIONS_ADAPTER, FoodRecord
from loadstar.foods.terms import list_name_terms
from loadstar.foods.types import Food

BATCH_SIZE = 20_000
# In the order of `_format_row`, so that the key comes first.
COLUMNS = (
    *("id", "barcode", "usda_id", "name", "brand", "kcal", "protein_g", "carbs_g", "fat_g"),
    *("portions", "allergens", "diet", "search_vector", "is_bundled"),
)
# Rows are compared as text because the json type has no equality operator.
UPSERT_STATEMENT = text(
    f"""
    INSERT INTO foods SELECT * FROM staged_foods
    ON CONFLICT (id) DO UPDATE SET {", ".join(f"{name} = excluded.{name}" for name in COLUMNS[1:])}
    WHERE (excluded.is_bundled OR NOT foods.is_bundled) AND foods::text <> excluded::text
    """  # noqa: S608 (the names are constants)
)


def seed_foods(db: Session) -> int:
    """Write the bundled foods and products, and return the number of rows that changed."""
    foods = {**load_catalogue(), **load_products()}
    # A food that has left the data files stays, since logged meals refer to it.
    db.execute(
        update(FoodRecord)
        .where(FoodRecord.is_bundled, FoodRecord.id.not_in(foods))
        .values(is_bundled=False),
        execution_options={"synchronize_session": False},
    )
    return upsert_foods(db, foods.values(), is_bundled=True)


def refresh_search_terms(db: Session) -> int:
    """Rewrite each `search_vector` that `list_terms` no longer gives. Return the row count."""
    stored_terms = func.tsvector_to_array(FoodRecord.search_vector)
    rows = db.execute(
        select(FoodRecord.id, FoodRecord.brand, FoodRecord.name, stored_terms),
        execution_options={"yield_per": BATCH_SIZE},
    )
    changed_count = 0
    for batch in rows.partitions():
        changes = [
            {"id": food_id, "search_vector": " ".join(terms)}
            for food_id, brand, name, old_terms in batch
            if set(terms := list_name_terms(brand, name)) != set(old_terms)
        ]
        if changes:
            db.execute(update(FoodRecord), changes)
        changed_count += len(changes)
    return changed_count


def upsert_foods(db: Session, foods: Iterable[Food], *, is_bundled: bool) -> int:
    """Write `foods`, whose ids must be distinct, and return the number of rows that changed.

    A bundled row is replaced only when `is_bundled` is true.
    """
    db.execute(text("CREATE TEMPORARY TABLE staged_foods (LIKE foods)"))
    copy_rows(db, "staged_foods", COLUMNS, ((*_format_row(food), is_bundled) for food in foods))
    changed_count = db.connection().execute(UPSERT_STATEMENT).rowcount
    db.execute(text("DROP TABLE staged_foods"))
    return changed_count


def copy_rows(
    db: Session, table: str, columns: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    """Stream `rows` into `table` with COPY, in the transaction of `db`."""
    connection = db.connection().connection.driver_connection
    if not isinstance(connection, psycopg.Connection):
        raise TypeError(f"COPY requires a psycopg connection, not {type(connection)}")
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def _format_row(food: Food) -> tuple[object, ...]:
    return (
        *(food.id, food.barcode, food.usda_id, food.name, food.brand),
        *(food.kcal, food.protein_g, food.carbs_g, food.fat_g),
        PORTIONS_ADAPTER.dump_json(food.portions).decode(),
        None if food.allergens is None else sorted(map(str, food.allergens)),
        food.diet and food.diet.value,
        " ".join(list_name_terms(food.brand, food.name)),
    )
