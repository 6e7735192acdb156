"""Stands in for the photo models when MODEL_DIRECTORY is not set."""

from PIL import ImageStat
from PIL.Image import Image

from loadstar.vision.estimator import MealScores, PoseProblem, Silhouette

MAX_BLANK_DEVIATION = 4
SAMPLE_DISHES = {"Pizza": 0.7, "Lasagne": 0.1, "Quesadilla": 0.06, "Focaccia": 0.04, "Quiche": 0.02}


class SampleEstimator:
    """A blank image has no food and no person, and a landscape image cuts off the feet."""

    is_sample = True

    def classify_meal(self, image: Image) -> MealScores:
        if _is_blank(image):
            return MealScores(dishes={}, objects={})
        return MealScores(dishes=SAMPLE_DISHES, objects={"Food": 0.9})

    def measure_body(self, image: Image) -> Silhouette | PoseProblem:
        if _is_blank(image):
            return PoseProblem.NO_PERSON
        if image.width > image.height:
            return PoseProblem.FEET_CUT_OFF
        return Silhouette(waist_breadth_ratio=0.17)


def _is_blank(image: Image) -> bool:
    return max(ImageStat.Stat(image).stddev) <= MAX_BLANK_DEVIATION
