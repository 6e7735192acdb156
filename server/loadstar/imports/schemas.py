"""Request and response bodies for imports."""

import datetime as dt
import uuid
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, TypeAdapter, ValidationError

from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.core.validation import create_invalid_input_error
from loadstar.exercises.schemas import CatalogueExerciseId
from loadstar.imports.parsing import MAX_NAME_COUNT
from loadstar.training.engine.units import WeightUnit
from loadstar.training.logs.models import DumbbellWeight, ImportSource

# Keyed by the name in the file. None keeps the name as an own exercise.
Choices = dict[str, CatalogueExerciseId | None]

_CHOICES_ADAPTER: TypeAdapter[Choices] = TypeAdapter(
    Annotated[Choices, Field(max_length=MAX_NAME_COUNT)]
)


class PreviewImportRequest(RequestSchema):
    file: UploadFile
    unit: WeightUnit = Field(description="For the weights whose unit the file does not state.")


class CreateImportRequest(PreviewImportRequest):
    choices: str = Field(
        default="{}",
        description="A JSON object from names in the file to catalogue exercise ids, or to null "
        "for an own exercise. An unmatched name that is left out also becomes an own exercise.",
    )
    dumbbell_weight: DumbbellWeight | None = Field(
        default=None, description="Defaults to the remembered answer, or else to per hand."
    )

    def parse_choices(self) -> Choices:
        try:
            return _CHOICES_ADAPTER.validate_json(self.choices)
        except ValidationError as error:
            raise create_invalid_input_error(error.errors()) from None


class UnitExample(ResponseSchema):
    exercise_name: str
    weight: float = Field(description="The number in the file.")
    reps: int


class ImportedName(ResponseSchema):
    name: str
    set_count: int = Field(description="New sets only.")
    is_timed: bool
    max_kg: float = Field(description="Its heaviest new set, as the file has it.")
    exercise_id: str | None = Field(
        description="The certain or remembered match, which may be an own exercise."
    )
    suggested_exercise_ids: list[str]
    is_fixed: bool = Field(
        description="Some of its sets are already stored under `exercise_id`, so a choice is "
        "ignored."
    )


class RejectedRowResponse(ResponseSchema):
    line: int
    reason: str


class ImportPreviewResponse(ResponseSchema):
    source: ImportSource
    unit_example: UnitExample | None = Field(
        description="A set whose unit the file does not state. If there is one, ask the user."
    )
    dumbbell_weight: DumbbellWeight | None = Field(
        description="The remembered answer. If null, ask before importing a two-dumbbell lift."
    )
    workout_count: int = Field(description="Workouts with a new set.")
    set_count: int = Field(description="New sets.")
    duplicate_count: int
    first_date: dt.date
    last_date: dt.date
    rejected_count: int
    rejected_rows: list[RejectedRowResponse] = Field(description="The first 1,000.")
    distance_row_count: int = Field(description="Rows with a distance and no reps. Not imported.")
    empty_row_count: int = Field(description="Sets with no reps and no time. Not imported.")
    names: list[ImportedName] = Field(description="The names with new sets, commonest first.")


class ImportResponse(ResponseSchema):
    id: uuid.UUID
    file_name: str
    source: ImportSource
    workout_count: int
    set_count: int
    first_date: dt.date
    last_date: dt.date
    created_at: dt.datetime


class BestSet(ResponseSchema):
    exercise_id: str
    kg: float
    reps: int
    date: dt.date


class ImportResultResponse(ResponseSchema):
    workout_import: ImportResponse
    duplicate_count: int
    rejected_count: int
    own_exercise_count: int
    best_sets: list[BestSet] = Field(description="Of the heaviest main lifts in the import.")
