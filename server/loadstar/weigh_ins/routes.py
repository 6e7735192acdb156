"""The endpoint that reads weigh-ins. Writes go through `POST /sync`."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.database import DatabaseSession
from loadstar.weigh_ins import queries
from loadstar.weigh_ins.schemas import WeighInResponse

router = APIRouter(tags=["weigh-ins"])


@router.get("/weigh-ins")
def list_weigh_ins(user: CurrentUser, db: DatabaseSession) -> list[WeighInResponse]:
    """Return the latest 500 weigh-ins, newest first."""
    return [WeighInResponse.model_validate(row) for row in queries.list_weigh_ins(db, user.id)]
