"""Endpoints for onboarding."""

from fastapi import APIRouter, status

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.onboarding import service
from loadstar.onboarding.schemas import OnboardingRequest, WeekPreviewResponse
from loadstar.profiles.schemas import ProfileResponse

router = APIRouter(tags=["onboarding"])


@router.post("/onboarding/preview")
def preview_first_week(
    body: OnboardingRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> WeekPreviewResponse:
    """Return the first week that these answers would give. Stores nothing."""
    return service.preview_first_week(db, user, body, now)


@router.post("/onboarding", status_code=status.HTTP_201_CREATED)
def complete_onboarding(
    body: OnboardingRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProfileResponse:
    """Store the profile and build the plan. A repeat gets 409 `already_onboarded`."""
    return ProfileResponse.model_validate(service.complete_onboarding(db, user, body, now))
