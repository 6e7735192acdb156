"""Endpoints that read meals. Writes go through `POST /sync`."""

import datetime as dt

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.nutrition.meals import service
from loadstar.nutrition.meals.schemas import MealResponse, RecentMealsResponse

router = APIRouter(tags=["meals"])


@router.get("/meals")
def list_meals(
    user: CurrentUser, db: DatabaseSession, start_date: dt.date, end_date: dt.date
) -> list[MealResponse]:
    """Return the saved meals and drafts of an inclusive range of dates, oldest first."""
    return service.list_meals_in_range(db, user, start_date, end_date)


@router.get("/meals/recent")
def get_recent_meals(user: CurrentUser, db: DatabaseSession, now: Now) -> RecentMealsResponse:
    """Return what the phone keeps for offline use."""
    return service.get_recent_meals(db, user, now)
