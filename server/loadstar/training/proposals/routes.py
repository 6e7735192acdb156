"""Endpoints for alternatives and proposals."""

import uuid

from fastapi import APIRouter, status

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.clock import Now
from loadstar.core.database import DatabaseSession
from loadstar.training.engine.alternatives import Alternative
from loadstar.training.engine.operations import Diff
from loadstar.training.proposals import service
from loadstar.training.proposals.schemas import ProposalRequest, ProposalResponse, RebuildRequest

router = APIRouter(tags=["proposals"])


@router.get("/sessions/{session_id}/exercises/{exercise_id}/alternatives")
def list_alternatives(
    session_id: uuid.UUID, exercise_id: str, user: CurrentUser, db: DatabaseSession, now: Now
) -> list[Alternative]:
    """Return eligible replacements for the exercise, the closest first."""
    return service.find_alternatives(db, user, session_id, exercise_id, now)


@router.post("/proposals", status_code=status.HTTP_201_CREATED)
def create_proposal(
    body: ProposalRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProposalResponse:
    """Return what the operations would change. The plan stays as it is until approval."""
    diff = Diff(body.scope, body.session_id, tuple(body.operations))
    return ProposalResponse.model_validate(service.create_proposal(db, user, diff, now))


@router.post("/proposals/{proposal_id}/approve")
def approve_proposal(
    proposal_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProposalResponse:
    """Apply the proposal once. The status is `stale` if what it touches has changed."""
    return ProposalResponse.model_validate(service.approve_proposal(db, user, proposal_id, now))


@router.post("/proposals/{proposal_id}/decline")
def decline_proposal(
    proposal_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProposalResponse:
    """Decline the proposal if it is pending."""
    return ProposalResponse.model_validate(service.decline_proposal(db, user, proposal_id, now))


@router.post("/proposals/{proposal_id}/undo")
def undo_proposal(
    proposal_id: uuid.UUID, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProposalResponse:
    """Reverse an approved proposal. Refused once one of its sets has been logged."""
    return ProposalResponse.model_validate(service.undo_proposal(db, user, proposal_id, now))


@router.post("/proposals/{proposal_id}/rebuild", status_code=status.HTTP_201_CREATED)
def rebuild_proposal(
    proposal_id: uuid.UUID, body: RebuildRequest, user: CurrentUser, db: DatabaseSession, now: Now
) -> ProposalResponse:
    """Replace a pending or stale proposal with the same request against the current plan."""
    proposal = service.rebuild_proposal(db, user, proposal_id, body.scope, now)
    return ProposalResponse.model_validate(proposal)
