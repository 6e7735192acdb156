"""Lookup by id and by barcode, and the user's own labels."""

import uuid

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from loadstar.core.errors import NotFoundError
from loadstar.foods.barcodes import parse_barcode
from loadstar.foods.models import FoodLabel
from loadstar.foods.queries import get_foods_by_id
from loadstar.foods.schemas import LabelRequest
from loadstar.foods.types import Food, Portion, format_product_id


def get_food(db: Session, user_id: uuid.UUID, food_id: str) -> Food:
    food = get_foods_by_id(db, user_id, [food_id]).get(food_id)
    if food is None:
        raise NotFoundError("We couldn’t find that food.")
    return food


def look_up_barcode(db: Session, user_id: uuid.UUID, barcode: str) -> Food:
    product_ids = [format_product_id(gtin) for gtin in parse_barcode(barcode)]
    products = get_foods_by_id(db, user_id, product_ids)
    for product_id in product_ids:
        if product_id in products:
            return products[product_id]
    raise NotFoundError("We don’t know that barcode yet.", code="product_not_found")


def save_label(db: Session, user_id: uuid.UUID, barcode: str, label: LabelRequest) -> Food:
    """Create or replace the user's label for `barcode`, converted to values per 100 g."""
    gtin = parse_barcode(barcode)[0]
    values = {
        "name": label.name,
        "brand": label.brand,
        "kcal": label.kcal * 100 / label.serving_grams,
        "protein_g": label.protein_g * 100 / label.serving_grams,
        "carbs_g": label.carbs_g * 100 / label.serving_grams,
        "fat_g": label.fat_g * 100 / label.serving_grams,
        "portions": (Portion("serving", label.serving_grams),),
    }
    db.execute(
        insert(FoodLabel)
        .values(user_id=user_id, barcode=gtin, **values)
        .on_conflict_do_update(index_elements=[FoodLabel.user_id, FoodLabel.barcode], set_=values)
    )
    return get_food(db, user_id, format_product_id(gtin))
