"""The endpoint that parses a meal."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.core.database import DatabaseSession
from loadstar.nutrition.parsing import service
from loadstar.nutrition.parsing.schemas import (
    ParsedItemResponse,
    ParsedMealResponse,
    ParseMealRequest,
)

router = APIRouter(tags=["meals"])


@router.post("/meals/parse")
def parse_meal(
    user: CurrentUser, db: DatabaseSession, request: ParseMealRequest
) -> ParsedMealResponse:
    """Return an item for each food in the text. Nothing is saved."""
    items = service.parse_items(db, user.id, request.text)
    return ParsedMealResponse(items=[ParsedItemResponse.model_validate(item) for item in items])
