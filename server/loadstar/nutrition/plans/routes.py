"""Endpoints that compute meal plans. They write nothing."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.nutrition.plans import service
from loadstar.nutrition.plans.schemas import MealPlanRequest, MealPlanResponse, MealSwapRequest

router = APIRouter(tags=["meal plans"])


@router.post("/meal-plans")
def create_meal_plan(
    request: MealPlanRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> MealPlanResponse:
    """Plan tomorrow, or the meals that are still to come today."""
    return service.create_plan(db, user, request, now)


@router.post("/meal-plans/swap")
def swap_planned_meal(
    request: MealSwapRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> MealPlanResponse:
    """Return a plan of one meal, sized to what the rest of the day leaves."""
    return service.swap_meal(db, user, request, now)
