"""Runs Google's models. A test is skipped unless MODEL_DIRECTORY holds the files that it needs."""

import os
from pathlib import Path

import pytest
from PIL import Image

from loadstar.vision import model_files
from loadstar.vision.classifier import Classifier
from loadstar.vision.estimator import PoseProblem
from loadstar.vision.labels import (
    FOOD_NAME_OVERRIDES,
    PREPARED_FOOD_LABELS,
    PRODUCE_LABELS,
    find_food,
)
from loadstar.vision.litert_estimator import LiteRtEstimator, load_pose_finder
from loadstar.vision.ranking import estimate_meal
from loadstar.vision.silhouette import measure_silhouette
from tests.vision.drawings import draw_person, draw_tomatoes


def require_directory(*files):
    if not os.environ.get("MODEL_DIRECTORY"):
        pytest.skip("MODEL_DIRECTORY is not set")
    directory = Path(os.environ["MODEL_DIRECTORY"])
    if missing_names := [file.name for file in files if not (directory / file.name).exists()]:
        pytest.skip(f"MODEL_DIRECTORY lacks {', '.join(missing_names)}")
    return directory


@pytest.fixture(scope="module")
def pose_finder():
    directory = require_directory(model_files.POSE_DETECTOR, model_files.POSE_LANDMARKER)
    return load_pose_finder(directory)


@pytest.fixture(scope="module")
def classifier_directory():
    return require_directory(model_files.DISH_CLASSIFIER, model_files.OBJECT_LABELER)


@pytest.fixture(scope="module")
def estimator(classifier_directory):
    return LiteRtEstimator(classifier_directory)


@pytest.mark.parametrize("waist_breadth", [120, 170])
def test_waist_is_measured_within_a_tenth(pose_finder, waist_breadth):
    pose = pose_finder.find_pose(draw_person(waist_breadth=waist_breadth))

    ratio = measure_silhouette(pose).waist_breadth_ratio

    assert ratio == pytest.approx(waist_breadth / 800, rel=0.1)


def test_arms_at_the_sides_are_found(pose_finder):
    pose = pose_finder.find_pose(draw_person(arm_degrees=2))

    assert measure_silhouette(pose) == PoseProblem.ARMS_AT_SIDES


def test_cropped_feet_are_found(pose_finder):
    pose = pose_finder.find_pose(draw_person().crop((0, 0, 700, 740)))

    assert measure_silhouette(pose) == PoseProblem.FEET_CUT_OFF


@pytest.mark.parametrize("size", [(700, 1000), (1, 1), (1600, 1)])
def test_blank_image_has_no_person(pose_finder, size):
    assert pose_finder.find_pose(Image.new("RGB", size, "grey")) is None


def test_tomato_is_ranked_first(estimator):
    estimate = estimate_meal(estimator.classify_meal(draw_tomatoes()), {})

    assert estimate.candidates[0].name == "Tomato"


def test_dish_scores_are_probabilities(estimator):
    scores = estimator.classify_meal(draw_tomatoes())

    assert 0.8 < sum(scores.dishes.values()) < 1.05


def test_person_is_not_food(estimator):
    assert not estimate_meal(estimator.classify_meal(draw_person()), {}).is_food


def test_listed_labels_exist_in_the_models(classifier_directory):
    files = (model_files.DISH_CLASSIFIER, model_files.OBJECT_LABELER)
    classifiers = [Classifier(file.read_verified(classifier_directory)) for file in files]
    model_labels = {label for classifier in classifiers for label in classifier.labels}

    assert {*PRODUCE_LABELS, *PREPARED_FOOD_LABELS, *FOOD_NAME_OVERRIDES} <= model_labels


def test_at_least_850_dish_labels_have_a_food(classifier_directory):
    classifier = Classifier(model_files.DISH_CLASSIFIER.read_verified(classifier_directory))

    assert sum(find_food(label) is not None for label in classifier.labels) >= 850
