from evals.tdee import evaluate_tdee


def test_median_error_at_day_28_is_at_most_100_kcal():
    assert evaluate_tdee(seed=1)["median_error_kcal"] <= 100
