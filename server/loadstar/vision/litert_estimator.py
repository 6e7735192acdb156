"""The estimator that runs Google's models."""

from pathlib import Path

from PIL.Image import Image

from loadstar.vision import model_files
from loadstar.vision.classifier import Classifier
from loadstar.vision.estimator import MealScores, PoseProblem, Silhouette
from loadstar.vision.model_files import Model
from loadstar.vision.pose import PoseFinder
from loadstar.vision.silhouette import measure_silhouette


class LiteRtEstimator:
    is_sample = False

    def __init__(self, model_directory: Path) -> None:
        """Raises if a file in `model_directory` is missing or has another SHA-256."""
        self._dishes = Classifier(model_files.DISH_CLASSIFIER.read_verified(model_directory))
        self._objects = Classifier(model_files.OBJECT_LABELER.read_verified(model_directory))
        self._pose_finder = load_pose_finder(model_directory)

    def classify_meal(self, image: Image) -> MealScores:
        return MealScores(self._dishes.classify(image), self._objects.classify(image))

    def measure_body(self, image: Image) -> Silhouette | PoseProblem:
        pose = self._pose_finder.find_pose(image)
        return measure_silhouette(pose) if pose else PoseProblem.NO_PERSON


def load_pose_finder(model_directory: Path) -> PoseFinder:
    return PoseFinder(
        detector=Model(model_files.POSE_DETECTOR.read_verified(model_directory)),
        landmarker=Model(model_files.POSE_LANDMARKER.read_verified(model_directory)),
    )


def load_estimator(model_directory: Path | None) -> LiteRtEstimator | None:
    return LiteRtEstimator(model_directory) if model_directory else None
