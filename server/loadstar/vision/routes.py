"""The endpoint that estimates a meal from its photo."""

import uuid

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUserId
from loadstar.core.database import AppDatabase
from loadstar.core.settings import AppSettings
from loadstar.foods.schemas import FoodResponse
from loadstar.vision.estimator import AppPhotoEstimator
from loadstar.vision.meal_photos import ModelsUnavailableError, estimate_meal_photo
from loadstar.vision.portions import add_served_portion
from loadstar.vision.schemas import MealEstimateResponse

router = APIRouter(tags=["meals"])


@router.get("/media/{storage_key}/meal-estimate")
async def get_meal_estimate(
    user_id: CurrentUserId,
    database: AppDatabase,
    settings: AppSettings,
    estimator: AppPhotoEstimator,
    storage_key: uuid.UUID,
) -> MealEstimateResponse:
    """Nothing is saved. A server without models answers 503 `photo_models_unavailable`."""
    if estimator is None:
        raise ModelsUnavailableError
    estimate = await estimate_meal_photo(
        database, estimator, settings.media_directory, user_id, storage_key
    )
    foods = map(add_served_portion, estimate.candidates)
    return MealEstimateResponse(
        is_food=estimate.is_food,
        candidates=[FoodResponse.model_validate(food) for food in foods],
        is_confident=estimate.is_confident,
        is_sample=estimator.is_sample,
    )
