"""Chooses things to eat that fit a diet, allergies and the calories that remain."""

import tomllib
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from loadstar.foods.catalogue import get_food_by_name
from loadstar.foods.types import Food
from loadstar.nutrition.meals.entries import MealEntry, Nutrients, sum_entry_nutrients
from loadstar.profiles.models import Allergen, DietType

DATA_PATH = Path(__file__).parent / "data" / "meal_ideas.toml"
MAX_IDEA_COUNT = 3


class Course(StrEnum):
    BREAKFAST = "breakfast"
    MAIN = "main"
    SNACK = "snack"


@dataclass(frozen=True)
class MealIdea:
    name: str
    course: Course
    foods: tuple[Food, ...]
    nutrients: Nutrients


@cache
def load_meal_ideas() -> tuple[MealIdea, ...]:
    rows = tomllib.loads(DATA_PATH.read_text("utf-8"))["ideas"]
    return tuple(_create_idea(row["name"], Course(row["course"]), row["grams"]) for row in rows)


def select_meal_ideas(
    course: Course, diet: DietType, allergies: frozenset[Allergen], max_kcal: float
) -> list[MealIdea]:
    """Most protein first. Snacks replace a `course` of which nothing fits."""
    ideas = [
        idea
        for idea in load_meal_ideas()
        if idea.nutrients.kcal <= max_kcal
        and all(food.is_permitted(diet, allergies) for food in idea.foods)
    ]
    ideas.sort(key=lambda idea: idea.nutrients.protein_g, reverse=True)
    snacks = [idea for idea in ideas if idea.course == Course.SNACK]
    return ([idea for idea in ideas if idea.course == course] or snacks)[:MAX_IDEA_COUNT]


def _create_idea(name: str, course: Course, grams_by_name: dict[str, float]) -> MealIdea:
    foods, entries = [], []
    for food_name, grams in grams_by_name.items():
        food = get_food_by_name(food_name)
        if food is None:
            raise ValueError(f"Meal idea {name!r} names the unknown food {food_name!r}")
        per_100g = Nutrients.model_validate(food)
        foods.append(food)
        entries.append(MealEntry(name=food.name, grams=grams, nutrients_per_100g=per_100g))
    return MealIdea(name, course, tuple(foods), sum_entry_nutrients(entries))
