"""Turns the classifiers' scores into a ranked list of foods."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food
from loadstar.vision.estimator import MealScores
from loadstar.vision.labels import PREPARED_FOOD_LABELS, PRODUCE_LABELS, find_food

CANDIDATE_COUNT = 5
MIN_FOOD_SCORE = 0.1
MIN_CANDIDATE_SCORE = 0.01
# The first candidate is preselected at this score, if it leads every other by the margin.
MIN_CONFIDENT_SCORE = 0.6
MIN_CONFIDENT_MARGIN = 0.25
# The labeler's classes are coarse, so a specific dish with the same score ranks above them.
PREPARED_FOOD_WEIGHT = 0.5
# The labeler often sees fruit but not which. The most eaten kinds then fill the list.
EVERYDAY_FRUIT_LABELS = ("Apple", "Banana", "Orange", "Pear")
EVERYDAY_FRUIT_WEIGHT = 0.03
# Each log of a food raises its score by this fraction, up to MAX_COUNTED_LOGS.
BOOST_PER_LOG = 0.25
MAX_COUNTED_LOGS = 8
# A logged food that is not a candidate takes this fraction of the best one of its kind.
VARIANT_WEIGHT = 0.4


@dataclass(frozen=True)
class MealEstimate:
    is_food: bool
    # The most likely first.
    candidates: tuple[Food, ...] = ()
    is_confident: bool = False


def estimate_meal(scores: MealScores, log_counts: Mapping[Food, int]) -> MealEstimate:
    """`log_counts` changes the order, but only the photo makes an estimate confident."""
    if scores.objects.get("Food", 0) < MIN_FOOD_SCORE:
        return MealEstimate(is_food=False)

    photo_scores = _score_foods(scores)
    personal_scores = photo_scores | {
        food: _score_logged_food(food, log_count, photo_scores)
        for food, log_count in log_counts.items()
    }
    foods = [food for food, score in personal_scores.items() if score >= MIN_CANDIDATE_SCORE]
    foods.sort(key=lambda food: -personal_scores[food])
    is_confident = bool(foods) and _is_confident(foods[0], photo_scores)
    return MealEstimate(True, tuple(foods[:CANDIDATE_COUNT]), is_confident)


def _score_foods(scores: MealScores) -> dict[Food, float]:
    """The dish classifier knows no raw produce, so it counts for less as produce gets likelier."""
    objects = scores.objects
    fruit_score = objects.get("Fruit", 0)
    produce_score = max(fruit_score, objects.get("Vegetable", 0))
    food_scores: dict[Food, float] = defaultdict(float)

    def add_scores(labels: Iterable[str], label_scores: Mapping[str, float], weight: float) -> None:
        for label in labels:
            if food := find_food(label):
                food_scores[food] += weight * label_scores.get(label, 0)

    add_scores(scores.dishes, scores.dishes, 1 - produce_score)
    add_scores(PRODUCE_LABELS, objects, produce_score)
    add_scores(PREPARED_FOOD_LABELS, objects, PREPARED_FOOD_WEIGHT)
    everyday_scores = dict.fromkeys(EVERYDAY_FRUIT_LABELS, fruit_score)
    add_scores(EVERYDAY_FRUIT_LABELS, everyday_scores, EVERYDAY_FRUIT_WEIGHT)
    return dict(food_scores)


def _score_logged_food(food: Food, log_count: int, photo_scores: Mapping[Food, float]) -> float:
    kind_scores = [score for other, score in photo_scores.items() if _is_same_kind(food, other)]
    score = max(photo_scores.get(food, 0), VARIANT_WEIGHT * max(kind_scores, default=0))
    return score * (1 + BOOST_PER_LOG * min(log_count, MAX_COUNTED_LOGS))


def _is_same_kind(food: Food, other: Food) -> bool:
    """True for pepperoni pizza and cheese pizza."""
    return (
        food.category == other.category
        and list_terms(food.name)[-1:] == list_terms(other.name)[-1:]
    )


def _is_confident(food: Food, photo_scores: Mapping[Food, float]) -> bool:
    score = photo_scores.get(food, 0)
    other_scores = [other_score for other, other_score in photo_scores.items() if other != food]
    margin = score - max(other_scores, default=0)
    return score >= MIN_CONFIDENT_SCORE and margin >= MIN_CONFIDENT_MARGIN
