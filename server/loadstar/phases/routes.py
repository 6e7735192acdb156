"""Endpoints for phases."""

import uuid

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.accounts.service import get_local_date
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.phases import service
from loadstar.phases.schemas import PhasesResponse, SetupRequest, SetupResponse, StartPhaseRequest
from loadstar.phases.setup import assess_user, build_setup
from loadstar.phases.summaries import describe_phases
from loadstar.profiles.service import require_profile
from loadstar.training.plans.loading import load_plan

router = APIRouter(tags=["phases"])


@router.get("/phases")
def get_phases(user: CurrentUser, db: DatabaseSession, now: Now) -> PhasesResponse:
    """Return the running phase with its weekly reports, and the past ones."""
    return describe_phases(db, require_profile(db, user.id), get_local_date(user, now))


@router.post("/phases/preview")
def preview_phase(
    body: SetupRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> SetupResponse:
    """Recommend a goal and show what each would do. Nothing is stored."""
    stored = load_plan(db, user, now)
    return build_setup(assess_user(db, stored.profile, body, stored.state.today), stored.state)


@router.post("/phases")
def start_phase(
    body: StartPhaseRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> PhasesResponse:
    """Start a phase today, ending the running one."""
    service.start_phase(db, user, body, now)
    return get_phases(user, db, now)


@router.post("/phases/{phase_id}/end")
def end_phase(
    phase_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now
) -> PhasesResponse:
    """Return to maintenance calories and the usual plan."""
    service.end_phase(db, user, phase_id, now)
    return get_phases(user, db, now)
