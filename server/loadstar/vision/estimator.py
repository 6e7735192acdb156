"""The interface of the photo models, which each entry point hands in through `Services`."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Protocol

from fastapi import Depends, Request
from PIL.Image import Image


@dataclass(frozen=True)
class MealScores:
    """The scores of the two classifiers by label, from 0 to 1. A missing label scores 0."""

    dishes: Mapping[str, float]
    objects: Mapping[str, float]


class PoseProblem(StrEnum):
    NO_PERSON = "no_person"
    HEAD_CUT_OFF = "head_cut_off"
    FEET_CUT_OFF = "feet_cut_off"
    TURNED_AWAY = "turned_away"
    NOT_STANDING = "not_standing"
    ARMS_AT_SIDES = "arms_at_sides"
    UNCLEAR_OUTLINE = "unclear_outline"


@dataclass(frozen=True)
class Silhouette:
    # The waist's breadth from the front, divided by the body's height.
    waist_breadth_ratio: float


class PhotoEstimator(Protocol):
    """Each method takes an upright RGB image and blocks. Call it through `run_inference`."""

    # True if the results are fixed samples, which the app marks as such.
    is_sample: bool

    def classify_meal(self, image: Image) -> MealScores: ...

    def measure_body(self, image: Image) -> Silhouette | PoseProblem: ...


async def get_photo_estimator(request: Request) -> PhotoEstimator | None:
    estimator: PhotoEstimator | None = request.app.state.services.photo_estimator
    return estimator


# None if the server has no models.
AppPhotoEstimator = Annotated[PhotoEstimator | None, Depends(get_photo_estimator)]
