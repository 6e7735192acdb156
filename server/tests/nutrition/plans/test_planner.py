from dataclasses import replace

import pytest

from evals.meal_plans import Case, create_case
from loadstar.foods.catalogue import load_catalogue
from loadstar.nutrition.meals.entries import Nutrients, sum_entry_nutrients
from loadstar.nutrition.plans.ideas import suggest_meals
from loadstar.nutrition.plans.ingredients import load_ingredients
from loadstar.nutrition.plans.planner import Shortfall
from loadstar.nutrition.plans.preferences import Preferences, find_ingredients
from loadstar.nutrition.plans.recipes import Course, load_recipes
from loadstar.nutrition.plans.slots import SMALL_APPETITE, MealSlot, list_open_slots, select_slots
from loadstar.profiles.models import Allergen, DietType

TARGETS = Nutrients(kcal=2400, protein_g=160, carbs_g=280, fat_g=70)
WHOLE_DAY = Case(0, 0, TARGETS, TARGETS.scale(0), Preferences())


@pytest.fixture(scope="module")
def cases_and_plans():
    return [(case, case.create_plan()) for case in map(create_case, range(400))]


def list_entries(plan):
    return [entry for meal in plan.meals for entry in meal.entries]


def test_no_plan_holds_an_allergen_or_breaks_the_diet(cases_and_plans):
    for case, plan in cases_and_plans:
        for entry in list_entries(plan):
            food = load_catalogue()[entry.food_id]
            assert food.is_permitted(case.preferences.diet, case.preferences.allergies), case.seed


def test_plan_has_a_shortfall_exactly_when_it_misses_a_target(cases_and_plans):
    for case, plan in cases_and_plans:
        total = sum_entry_nutrients(list_entries(plan))
        kcal_ratio = (case.eaten.kcal + total.kcal) / case.targets.kcal
        protein_ratio = (case.eaten.protein_g + total.protein_g) / case.targets.protein_g
        is_on_target = abs(kcal_ratio - 1) <= 0.05 and abs(protein_ratio - 1) <= 0.1
        assert is_on_target == (plan.shortfall is None), case.seed


def test_nearly_every_plan_is_on_target(cases_and_plans):
    on_target_count = sum(plan.shortfall is None for _, plan in cases_and_plans)

    assert on_target_count >= 0.95 * len(cases_and_plans)


def test_no_plan_repeats_a_recipe(cases_and_plans):
    for case, plan in cases_and_plans:
        assert len({meal.recipe for meal in plan.meals}) == len(plan.meals), case.seed


def test_same_seed_gives_the_same_plan():
    assert WHOLE_DAY.create_plan() == WHOLE_DAY.create_plan()


def test_familiar_ingredient_is_planned_more_often():
    salmon = find_ingredients(["salmon"])

    def count_salmon_meals(preferences):
        cases = [replace(WHOLE_DAY, seed=seed, preferences=preferences) for seed in range(50)]
        meals = [meal for case in cases for meal in case.create_plan().meals]
        return sum(meal.recipe.main_ingredient in salmon for meal in meals)

    assert count_salmon_meals(Preferences(familiar=salmon)) > 1.5 * count_salmon_meals(
        Preferences()
    )


@pytest.mark.parametrize("seed", range(5))
def test_small_appetite_gets_no_heavy_meal(seed):
    targets = Nutrients(kcal=1400, protein_g=120, carbs_g=132, fat_g=44)
    case = Case(seed, 0, targets, targets.scale(0), Preferences(appetite=SMALL_APPETITE))

    meals = case.create_plan().meals

    assert max(sum(entry.grams for entry in meal.entries) for meal in meals) <= 450


def test_chicken_breast_and_thigh_are_one_kind_of_protein():
    recipes = {recipe.name: recipe for recipe in load_recipes()}

    assert (
        recipes["Chicken fajitas"].protein_kinds == recipes["Lemon chicken traybake"].protein_kinds
    )


def test_unreachable_protein_is_reported():
    targets = Nutrients(kcal=1600, protein_g=200, carbs_g=100, fat_g=45)
    preferences = Preferences(DietType.VEGAN, frozenset(Allergen))

    plan = replace(WHOLE_DAY, targets=targets, preferences=preferences).create_plan()

    assert plan.shortfall == Shortfall.PROTEIN_UNDER


def test_whole_day_is_not_planned_into_the_evening():
    assert replace(WHOLE_DAY, hour=20).create_plan().shortfall == Shortfall.KCAL_UNDER


def test_lack_of_recipes_is_reported():
    preferences = Preferences(disliked=frozenset(load_ingredients().values()))

    plan = replace(WHOLE_DAY, preferences=preferences).create_plan()

    assert plan.shortfall == Shortfall.NO_RECIPES


@pytest.mark.parametrize(
    ("hour", "eaten", "kcal", "expected"),
    [
        (7, [], 1700, ["breakfast", "lunch", "dinner"]),
        (9, [(8, 500)], 1500, ["lunch", "afternoon_snack", "dinner"]),
        (9, [(8, 50)], 1500, ["breakfast", "lunch", "dinner"]),
        (12, [], 500, ["dinner"]),
        (21, [(19, 700)], 250, ["evening_snack"]),
        (12, [], 60, []),
    ],
)
def test_slots_follow_the_hour_the_log_and_the_calories(hour, eaten, kcal, expected):
    assert select_slots(list_open_slots(hour, eaten), kcal) == expected


def test_snack_ideas_replace_a_dinner_that_does_not_fit():
    ideas = suggest_meals(
        Course.DINNER, list(MealSlot), TARGETS, TARGETS.scale(0.9), Preferences(), seed=0
    )

    assert [idea.recipe.course for idea in ideas] == [Course.SNACK] * 3


def test_dinner_idea_for_a_small_appetite_is_the_size_of_a_planned_dinner():
    preferences = Preferences(appetite=SMALL_APPETITE)
    plan = replace(WHOLE_DAY, preferences=preferences).create_plan()
    dinner = next(meal for meal in plan.meals if meal.slot == MealSlot.DINNER)

    ideas = suggest_meals(
        Course.DINNER, [MealSlot.DINNER], TARGETS, TARGETS.scale(0), preferences, seed=0
    )

    largest_kcal = max(sum_entry_nutrients(idea.entries).kcal for idea in ideas)
    assert largest_kcal <= 1.1 * sum_entry_nutrients(dinner.entries).kcal


def test_unreachable_protein_does_not_inflate_the_calories():
    eaten = Nutrients(kcal=1100, protein_g=10, carbs_g=260, fat_g=2)
    preferences = Preferences(DietType.VEGAN, frozenset(Allergen))

    plan = replace(WHOLE_DAY, hour=12, eaten=eaten, preferences=preferences).create_plan()

    total_kcal = eaten.kcal + sum_entry_nutrients(list_entries(plan)).kcal
    assert total_kcal == pytest.approx(TARGETS.kcal, rel=0.05)
