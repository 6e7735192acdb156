"""Reads of the food table and of a user's labels."""

import uuid
from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import Row, String, any_, bindparam, cast, func, literal, null, select
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.orm import Session

from loadstar.foods.models import FoodLabel, FoodRecord
from loadstar.foods.types import Food, FoodKind, format_product_id

# A shorter prefix would match too large a part of the table.
MIN_PREFIX_LENGTH = 3
_SHARED_COLUMNS = ("barcode", "name", "brand", "kcal", "protein_g", "carbs_g", "fat_g", "portions")
# A label has the id of the product that it overrides.
_LABEL_ID = literal(format_product_id("")) + FoodLabel.barcode
_IDS = bindparam("ids", type_=ARRAY(String))

_SELECT_RECORDS = select(
    FoodRecord.id, FoodRecord.usda_id, *(getattr(FoodRecord, name) for name in _SHARED_COLUMNS)
)
_SELECT_LABELS = select(
    _LABEL_ID.label("id"),
    null().label("usda_id"),
    *(getattr(FoodLabel, name) for name in _SHARED_COLUMNS),
).where(FoodLabel.user_id == bindparam("user_id"))
_SELECT_BY_IDS = _SELECT_RECORDS.where(FoodRecord.id == any_(_IDS)).union_all(
    _SELECT_LABELS.where(any_(_IDS) == _LABEL_ID)
)


def get_foods_by_id(db: Session, user_id: uuid.UUID, ids: Collection[str]) -> dict[str, Food]:
    """Return the foods that exist among `ids`, in one query. The user's labels take precedence."""
    rows = db.connection().execute(_SELECT_BY_IDS, {"ids": list(ids), "user_id": user_id})
    foods = sorted(map(_create_food, rows), key=lambda food: food.kind == FoodKind.LABEL)
    return {food.id: food for food in foods}


def list_labels(db: Session, user_id: uuid.UUID) -> list[Food]:
    rows = db.execute(_SELECT_LABELS.order_by(FoodLabel.name), {"user_id": user_id})
    return [_create_food(row) for row in rows]


def search_loaded_foods(
    db: Session, terms: Sequence[str], limit: int, kind: FoodKind | None = None
) -> list[Food]:
    """Return the USDA loader's rows that have every one of `terms`, the last as a prefix.

    Generic foods come before products, and short names before long ones.
    """
    if all(len(term) < MIN_PREFIX_LENGTH for term in terms):
        return []
    suffix = ":*" if len(terms[-1]) >= MIN_PREFIX_LENGTH else ""
    text_query = cast(" & ".join(terms) + suffix, TSQUERY)
    statement = (
        _SELECT_RECORDS.where(~FoodRecord.is_bundled, FoodRecord.search_vector.op("@@")(text_query))
        .order_by(
            FoodRecord.barcode.is_not(None), func.length(FoodRecord.search_vector), FoodRecord.id
        )
        .limit(limit)
    )
    if kind:
        statement = statement.where(FoodRecord.barcode.is_(None) == (kind == FoodKind.FOOD))
    return [_create_food(row) for row in db.execute(statement)]


def _create_food(row: Row[Any]) -> Food:
    if row.usda_id is None:
        return Food(kind=FoodKind.LABEL, **row._asdict())
    return Food(kind=FoodKind.PRODUCT if row.barcode else FoodKind.FOOD, **row._asdict())
