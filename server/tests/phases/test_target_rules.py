import pytest

from loadstar.nutrition.targets.rules import (
    calculate_formula_tdee,
    calculate_protein_g,
    split_calories,
)
from loadstar.nutrition.targets.tdee import estimate_tdee, step_tdee
from loadstar.phases.rules.goals import (
    EnergyPlan,
    Limit,
    PhaseGoal,
    calculate_target_kcal,
    find_limit,
    plan_energy,
)
from loadstar.profiles.models import Sex
from tests.phases.helpers import SUNDAY, create_body, index_by_date


@pytest.mark.parametrize(
    ("sex", "training_day_count", "expected"),
    [(Sex.MALE, 3, 2580), (Sex.FEMALE, 3, 2340), (Sex.OTHER, 3, 2460), (Sex.MALE, 6, 3070)],
)
def test_formula_is_mifflin_st_jeor_times_activity(sex, training_day_count, expected):
    assert calculate_formula_tdee(create_body(sex=sex), training_day_count) == expected


@pytest.mark.parametrize(
    ("weight_kg", "is_glp1_mode", "max_protein_g", "expected"),
    [
        pytest.param(80, False, None, 160, id="2.0 g per kg"),
        pytest.param(80, True, None, 176, id="2.2 g per kg in GLP-1 mode"),
        pytest.param(140, False, None, 250, id="at most 250 g"),
        pytest.param(80, True, 100, 100, id="lower target"),
        pytest.param(80, False, 200, 160, id="higher target is ignored"),
    ],
)
def test_protein_target(weight_kg, is_glp1_mode, max_protein_g, expected):
    result = calculate_protein_g(weight_kg, is_glp1_mode=is_glp1_mode, max_protein_g=max_protein_g)

    assert result == expected


@pytest.mark.parametrize(("kcal", "protein_g"), [(2500, 160), (1200, 250)])
def test_macronutrients_add_up_to_the_calories(kcal, protein_g):
    targets = split_calories(kcal, protein_g)

    assert 4 * (protein_g + targets.carbs_g) + 9 * targets.fat_g == pytest.approx(kcal, abs=7)


@pytest.mark.parametrize(
    ("goal", "weight_kg", "tdee_kcal", "expected"),
    [
        pytest.param(PhaseGoal.CUT, 58, 2200, EnergyPlan(-480, -0.75), id="cut, unclamped"),
        pytest.param(PhaseGoal.CUT, 80, 2600, EnergyPlan(-500, -0.57), id="cut, at most 500"),
        pytest.param(PhaseGoal.CUT, 120, 3200, EnergyPlan(-500, -0.5), id="cut, rate in band"),
        pytest.param(PhaseGoal.CUT, 60, 1850, EnergyPlan(-350, -0.53), id="cut, at the floor"),
        pytest.param(PhaseGoal.BULK, 80, 2600, EnergyPlan(330, 0.38), id="bulk, unclamped"),
        pytest.param(PhaseGoal.BULK, 50, 2000, EnergyPlan(300, 0.5), id="bulk, at least 300"),
        pytest.param(PhaseGoal.MAINTAIN, 80, 2600, EnergyPlan(0, 0), id="maintain"),
    ],
)
def test_energy_plan(goal, weight_kg, tdee_kcal, expected):
    assert plan_energy(goal, create_body(weight_kg=weight_kg), tdee_kcal) == expected


@pytest.mark.parametrize(
    ("goal", "fields", "tdee_kcal", "expected"),
    [
        (PhaseGoal.CUT, {"sex": Sex.FEMALE}, 1500, None),
        (PhaseGoal.CUT, {"sex": Sex.FEMALE}, 1490, Limit.CALORIE_FLOOR),
        (PhaseGoal.CUT, {"sex": Sex.MALE}, 1800, None),
        (PhaseGoal.CUT, {"sex": Sex.MALE}, 1790, Limit.CALORIE_FLOOR),
        (PhaseGoal.CUT, {"sex": Sex.OTHER}, 1790, Limit.CALORIE_FLOOR),
        (PhaseGoal.CUT, {"height_cm": 200, "weight_kg": 74}, 2500, None),
        (PhaseGoal.CUT, {"height_cm": 200, "weight_kg": 73.9}, 2500, Limit.LOW_BMI),
        (PhaseGoal.CUT, {"age": 18}, 2500, None),
        (PhaseGoal.CUT, {"age": 17}, 2500, Limit.UNDER_18),
        (PhaseGoal.BULK, {"age": 17}, 2500, Limit.UNDER_18),
        (PhaseGoal.MAINTAIN, {"age": 17}, 2500, None),
    ],
)
def test_limits(goal, fields, tdee_kcal, expected):
    assert find_limit(goal, create_body(**fields), tdee_kcal, is_glp1_mode=False) == expected


def test_glp1_mode_rules_out_a_bulk():
    assert find_limit(PhaseGoal.BULK, create_body(), 2500, is_glp1_mode=True) == Limit.GLP1_MODE


@pytest.mark.parametrize(("sex", "expected"), [(Sex.FEMALE, 1200), (Sex.MALE, 1500)])
def test_falling_tdee_never_takes_a_cut_below_the_floor(sex, expected):
    assert calculate_target_kcal(1600, -500, sex) == expected


def estimate_from(intakes_kcal, weights_kg):
    return estimate_tdee(2500, index_by_date(intakes_kcal), index_by_date(weights_kg), SUNDAY)


def test_tdee_is_intake_plus_the_energy_of_the_weight_lost():
    weights_kg = [80 - day * 500 / 7700 for day in range(28)]

    assert estimate_from([2300] * 28, weights_kg) == pytest.approx(2800, abs=20)


@pytest.mark.parametrize(("day_count", "has_estimate"), [(13, False), (14, True)])
def test_tdee_needs_14_days(day_count, has_estimate):
    assert (estimate_from([2300] * day_count, [80] * day_count) is not None) == has_estimate


@pytest.mark.parametrize("partial_kcal", [400, 1500])
def test_tdee_ignores_partly_logged_days(partial_kcal):
    intakes_kcal = [2300, 2300, 2300, partial_kcal] * 7

    assert estimate_from(intakes_kcal, [80] * 28) == estimate_from([2300] * 28, [80] * 28)


def test_logging_only_breakfast_gives_no_tdee():
    assert estimate_from([500] * 28, [80] * 28) is None


@pytest.mark.parametrize(
    ("estimated_kcal", "expected"), [(3000, 2650), (2000, 2350), (2580, 2580), (2540, 2500)]
)
def test_tdee_moves_by_50_to_150_kcal_a_week(estimated_kcal, expected):
    assert step_tdee(2500, estimated_kcal) == expected
