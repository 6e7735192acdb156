"""Endpoints for the plan."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.training.plans import service
from loadstar.training.plans.schemas import PlanResponse

router = APIRouter(tags=["training"])


@router.get("/plan")
def get_plan(user: CurrentUser, db: DatabaseSession, now: Now) -> PlanResponse:
    """Return everything that the app needs to train offline for the next 21 days."""
    return service.get_plan(db, user, now)
