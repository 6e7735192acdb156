"""The readiness check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from loadstar.core.database import DatabaseSession
from loadstar.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(db: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 when it is not."""
    db.execute(select(1))
    return HealthResponse()
