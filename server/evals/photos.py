"""Measures meal-photo estimates on the images in DIRECTORY, with the models in MODEL_DIRECTORY.

An image's label is the name of its directory: a food, or `not_food`.

Usage: python -m evals.photos DIRECTORY [--output PATH]
"""

import argparse
import json
import sys
from collections.abc import Mapping, Sequence
from pathlib import Path

from pydantic import DirectoryPath

from loadstar.core.errors import DomainError
from loadstar.core.settings import EnvironmentSettings
from loadstar.foods.catalogue import get_food_by_name
from loadstar.foods.terms import list_terms
from loadstar.foods.types import Food
from loadstar.media.images import load_image
from loadstar.vision.estimator import PhotoEstimator
from loadstar.vision.litert_estimator import LiteRtEstimator
from loadstar.vision.ranking import MealEstimate, estimate_meal

IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png")
NOT_FOOD_LABEL = "not_food"
PRODUCE_CATEGORIES = ("fruit", "vegetables")


class ModelSettings(EnvironmentSettings):
    model_directory: DirectoryPath | None = None


def estimate_photos(estimator: PhotoEstimator, directory: Path) -> dict[Path, MealEstimate]:
    """An unreadable image is reported on stderr and counts as not food."""
    estimates = {}
    for path in sorted(directory.rglob("*")):
        if path.suffix.lower() not in IMAGE_SUFFIXES:
            continue
        try:
            with path.open("rb") as file:
                estimates[path] = estimate_meal(estimator.classify_meal(load_image(file)), {})
        except DomainError as error:
            print(f"{path}: {error.message}", file=sys.stderr)
            estimates[path] = MealEstimate(is_food=False)
    return estimates


def is_correct(food: Food, label: str) -> bool:
    """Any pizza is right for "pizza", but only an apple is right for "apple"."""
    labelled_food = get_food_by_name(label)
    if labelled_food and labelled_food.category in PRODUCE_CATEGORIES:
        return food == labelled_food
    names = " ".join([food.name, *food.aliases])
    return all(any(term.endswith(part) for term in list_terms(names)) for part in list_terms(label))


def format_report(estimates: Mapping[Path, MealEstimate]) -> str:
    outcomes: dict[str, list[bool]] = {
        "Right food in the top five": [],
        "Right food first": [],
        "Food preselected": [],
        "Preselected food right": [],
        "Non-food rejected": [],
    }
    for path, estimate in estimates.items():
        if path.parent.name == NOT_FOOD_LABEL:
            outcomes["Non-food rejected"].append(not estimate.is_food)
            continue
        matches = [is_correct(food, path.parent.name) for food in estimate.candidates]
        outcomes["Right food in the top five"].append(any(matches))
        outcomes["Right food first"].append(any(matches[:1]))
        outcomes["Food preselected"].append(estimate.is_confident)
        if estimate.is_confident:
            outcomes["Preselected food right"].append(matches[0])
    return "\n".join(
        f"{name}: {sum(values)} of {len(values)} ({sum(values) / len(values):.0%})"
        for name, values in outcomes.items()
        if values
    )


def format_result(path: Path, estimate: MealEstimate) -> str:
    names = [food.name for food in estimate.candidates]
    return json.dumps({"path": str(path), "is_food": estimate.is_food, "candidates": names})


def main(argv: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path)
    parser.add_argument("--output", type=Path, help="the JSON Lines file to write results to")
    arguments = parser.parse_args(argv)
    model_directory = ModelSettings().model_directory
    if model_directory is None:
        parser.error("MODEL_DIRECTORY is not set: see docs/photo-estimates.md")
    if not arguments.directory.is_dir():
        parser.error(f"{arguments.directory} is not a directory")

    estimates = estimate_photos(LiteRtEstimator(model_directory), arguments.directory)
    if arguments.output:
        lines = (format_result(path, estimate) + "\n" for path, estimate in estimates.items())
        arguments.output.write_text("".join(lines), encoding="utf-8")
    print(format_report(estimates))


if __name__ == "__main__":
    main()
