"""Endpoints for food search, barcode lookup and typed labels."""

from typing import Annotated

from fastapi import APIRouter, Path, Query

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.database import DatabaseSession
from loadstar.foods import search, service
from loadstar.foods.schemas import FoodResponse, FoodSearchResponse, LabelRequest

router = APIRouter(tags=["foods"])

Barcode = Annotated[str, Path(max_length=64, description="EAN-13, EAN-8, UPC-A, UPC-E or GTIN-14.")]


@router.get("/foods")
def search_foods(
    user: CurrentUser, db: DatabaseSession, query: Annotated[str, Query(max_length=100)] = ""
) -> FoodSearchResponse:
    """Match `query` against names, aliases and brands. A blank one lists the user's own foods."""
    return FoodSearchResponse.model_validate(search.search_foods(db, user.id, query))


@router.get("/foods/{food_id}")
def get_food(
    user: CurrentUser,
    db: DatabaseSession,
    food_id: Annotated[str, Path(max_length=64, pattern="^[a-z0-9-]+$")],
) -> FoodResponse:
    return FoodResponse.model_validate(service.get_food(db, user.id, food_id))


@router.get("/products/{barcode}")
def look_up_barcode(user: CurrentUser, db: DatabaseSession, barcode: Barcode) -> FoodResponse:
    """Respond 404 `product_not_found` on a miss, and 422 `invalid_barcode` on a bad barcode."""
    return FoodResponse.model_validate(service.look_up_barcode(db, user.id, barcode))


@router.put("/products/{barcode}")
def save_label(
    user: CurrentUser, db: DatabaseSession, barcode: Barcode, label: LabelRequest
) -> FoodResponse:
    """Remember a typed label, which only this user sees."""
    return FoodResponse.model_validate(service.save_label(db, user.id, barcode, label))
