"""The liveness and readiness checks, for process supervisors and load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from loadstar.core.database import DatabaseSession
from loadstar.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Answer 200 while the process serves requests, whatever the state of the database."""
    return HealthResponse()


@router.get("/ready")
def get_readiness(db: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 when it is not."""
    db.execute(select(1))
    return HealthResponse()
