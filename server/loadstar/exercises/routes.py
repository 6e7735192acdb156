"""Endpoints for the exercise catalogue."""

from fastapi import APIRouter

from loadstar.accounts.dependencies import CurrentUser
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.schemas import ExerciseResponse

router = APIRouter(tags=["exercises"])


@router.get("/exercises")
def list_exercises(_user: CurrentUser) -> list[ExerciseResponse]:
    """Return the whole catalogue, which is the same for every user."""
    return [ExerciseResponse.model_validate(exercise) for exercise in load_catalogue().values()]
