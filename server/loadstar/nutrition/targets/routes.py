"""The endpoint for the daily targets."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.accounts.service import get_local_date
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.nutrition.targets import service
from loadstar.nutrition.targets.schemas import NutritionTargetsResponse
from loadstar.phases.queries import get_active_phase
from loadstar.phases.summaries import summarize_phase
from loadstar.profiles.service import require_profile

router = APIRouter(tags=["nutrition"])


@router.get("/nutrition/targets")
def get_nutrition_targets(
    user: CurrentUser, db: DatabaseSession, now: Now
) -> NutritionTargetsResponse:
    """Return the targets of every day, and the phase that sets today's."""
    profile, today = require_profile(db, user.id), get_local_date(user, now)
    phase = get_active_phase(db, user.id)
    return NutritionTargetsResponse(
        maintenance=service.calculate_maintenance_targets(profile, today),
        periods=service.list_target_periods(db, profile),
        phase=summarize_phase(db, profile, phase, today) if phase else None,
        suggested_max_protein_g=service.suggest_protein_limit(profile, today),
    )
