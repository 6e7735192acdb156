"""Estimates the food in a user's uploaded photo."""

import uuid
from pathlib import Path

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from loadstar.core.database import Database
from loadstar.core.errors import ServiceUnavailableError
from loadstar.foods.catalogue import load_catalogue
from loadstar.foods.types import Food
from loadstar.media.service import get_photo_path
from loadstar.nutrition.meals.queries import list_past_foods
from loadstar.vision.estimator import PhotoEstimator
from loadstar.vision.inference import run_inference
from loadstar.vision.ranking import MealEstimate, estimate_meal


class ModelsUnavailableError(ServiceUnavailableError):
    code = "photo_models_unavailable"

    def __init__(self) -> None:
        super().__init__("This server isn’t set up to estimate photos.")


async def estimate_meal_photo(
    database: Database,
    estimator: PhotoEstimator,
    media_directory: Path,
    user_id: uuid.UUID,
    storage_key: uuid.UUID,
) -> MealEstimate:
    """The transaction ends before the models run."""
    async with database.open_transaction() as db:
        path = await run_in_threadpool(get_photo_path, db, media_directory, user_id, storage_key)
        log_counts = await run_in_threadpool(_count_logged_foods, db, user_id)
    return await run_inference(
        lambda image: estimate_meal(estimator.classify_meal(image), log_counts), path
    )


def _count_logged_foods(db: Session, user_id: uuid.UUID) -> dict[Food, int]:
    catalogue = load_catalogue()
    return {
        food: past_food.log_count
        for past_food in list_past_foods(db, user_id)
        if (food := catalogue.get(past_food.entry.food_id or ""))
    }
