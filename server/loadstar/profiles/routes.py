"""Endpoints for the profile."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.phases.service import enforce_limits
from loadstar.profiles import service
from loadstar.profiles.models import Profile
from loadstar.profiles.schemas import ProfileResponse, ProfileUpdateRequest
from loadstar.training.plans.service import refresh_plan

router = APIRouter(tags=["profile"])


@router.get("/profile")
def get_profile(user: CurrentUser, db: DatabaseSession) -> ProfileResponse | None:
    """Return the profile, or null before onboarding."""
    profile = db.get(Profile, user.id)
    return ProfileResponse.model_validate(profile) if profile else None


@router.patch("/profile")
def update_profile(
    body: ProfileUpdateRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProfileResponse:
    """Change settings that affect no planned set. The others change through a proposal."""
    lock_user(db, user.id)
    profile = service.require_profile(db, user.id)
    service.update_profile(profile, body, get_local_date(user, now))
    enforce_limits(db, user, now)
    if body.is_running_enabled is not None:
        refresh_plan(db, user, now)
        publish_event(db, user.id, EventTopic.PLAN)
    publish_event(db, user.id, EventTopic.PROFILE)
    return ProfileResponse.model_validate(profile)
