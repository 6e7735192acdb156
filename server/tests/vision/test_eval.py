import json
from pathlib import Path

import pytest

from dev.sample_estimator import SampleEstimator
from evals.photos import estimate_photos, format_report, format_result, is_correct
from loadstar.foods.catalogue import get_food_by_name
from loadstar.vision.ranking import MealEstimate
from tests.media.helpers import create_image_bytes


def test_result_has_the_path_and_the_names():
    estimate = MealEstimate(True, (get_food_by_name("Samosa"),))

    result = json.loads(format_result(Path("samosa/0.jpg"), estimate))

    assert result == {"path": "samosa/0.jpg", "is_food": True, "candidates": ["Samosa"]}


def test_images_are_scored_against_their_directory(tmp_path):
    for label in ("pizza", "samosa"):
        (tmp_path / label).mkdir()
        (tmp_path / label / "0.jpg").write_bytes(create_image_bytes())

    report = format_report(estimate_photos(SampleEstimator(), tmp_path))

    assert "Right food in the top five: 1 of 2 (50%)" in report


def test_unreadable_image_is_not_food(tmp_path):
    path = tmp_path / "0.jpg"
    path.write_text("not an image")

    assert estimate_photos(SampleEstimator(), tmp_path) == {path: MealEstimate(is_food=False)}


@pytest.mark.parametrize(
    ("name", "label", "expected"),
    [
        ("Cheeseburger", "burger", True),
        ("Apple pie", "apple", False),
        ("Pineapple", "apple", False),
    ],
)
def test_correctness_of_a_candidate(name, label, expected):
    assert is_correct(get_food_by_name(name), label) is expected
