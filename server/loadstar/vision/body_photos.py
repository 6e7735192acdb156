"""Checks the pose in a progress photo and estimates body fat from its silhouette."""

from dataclasses import dataclass
from pathlib import Path

from loadstar.vision.estimator import PhotoEstimator, PoseProblem
from loadstar.vision.inference import run_inference

# The circumference of an ellipse whose depth is 0.82 of its breadth.
WAIST_CIRCUMFERENCE_PER_BREADTH = 2.87

POSE_ADVICE = {
    PoseProblem.NO_PERSON: "No one is in view. Stand in good light, with your whole body in frame.",
    PoseProblem.HEAD_CUT_OFF: "Your head is cut off. Step back or tilt the phone up.",
    PoseProblem.FEET_CUT_OFF: "Your feet are cut off. Step back until your whole body fits.",
    PoseProblem.TURNED_AWAY: "You’re turned away. Face the camera with your shoulders square.",
    PoseProblem.NOT_STANDING: "Stand up straight, with your feet about hip-width apart.",
    PoseProblem.ARMS_AT_SIDES: "Your arms hide your waist. Hold them out from your sides.",
    PoseProblem.UNCLEAR_OUTLINE: "Your outline is unclear. Try fitted clothes and a plain wall.",
}


@dataclass(frozen=True)
class BodyAssessment:
    """Either `problem` or `waist_to_height_ratio` is None, and never both."""

    problem: PoseProblem | None
    # The waist's circumference divided by the height.
    waist_to_height_ratio: float | None
    is_sample: bool


async def assess_body_photo(estimator: PhotoEstimator, photo_path: Path) -> BodyAssessment:
    result = await run_inference(estimator.measure_body, photo_path)
    if isinstance(result, PoseProblem):
        return BodyAssessment(result, None, estimator.is_sample)
    ratio = WAIST_CIRCUMFERENCE_PER_BREADTH * result.waist_breadth_ratio
    return BodyAssessment(None, ratio, estimator.is_sample)
