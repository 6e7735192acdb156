import datetime as dt

import pytest

from loadstar.nutrition.meals.queries import list_corrections, list_daily_intake, list_past_foods
from loadstar.nutrition.meals.service import REPEATABLE_MEAL_COUNT
from tests.nutrition.meals.helpers import TODAY, create_entry, create_meal, create_quick_add


@pytest.fixture
def get_intake(db, user):
    date = dt.date.fromisoformat(TODAY)
    return lambda: list_daily_intake(db, user.id, date, date)[0]


def list_repeatable_meals(phone):
    return [
        (item["meal"]["entries"][0]["name"], item["log_count"])
        for item in phone.get("/meals/recent")["repeatable_meals"]
    ]


def test_servings_are_multiplied_once_also_after_saving_again(phone, get_intake):
    per_100g = {"kcal": 500, "protein_g": 0, "carbs_g": 0, "fat_g": 0}
    entry = create_entry(grams=60, quantity=2, portion_label="serving", nutrients_per_100g=per_100g)
    item = create_meal(phone, entries=[entry])
    phone.sync(item)
    [stored] = phone.get("/meals/recent")["meals"]

    phone.sync(phone.create_edit(item, 1, entries=stored["entries"]))

    assert get_intake().nutrients.kcal == 300


def test_intake_sums_only_saved_meals(phone, get_intake):
    phone.sync(
        create_meal(phone),
        create_meal(phone, entries=[create_quick_add(50)]),
        create_meal(phone, status="draft"),
        create_meal(phone, is_deleted=True),
    )

    assert (get_intake().nutrients.kcal, get_intake().meal_count) == (250, 2)


def test_intake_flags_an_unmatched_entry(phone, get_intake):
    phone.sync(create_meal(phone, entries=[create_entry(), {"name": "Unknown"}]))

    assert get_intake().has_unmatched_entry


def test_past_foods_are_ordered_by_frequency(phone, db, user):
    rare, usual = create_entry(food_id="rare"), create_entry(food_id="usual")
    phone.sync(create_meal(phone, entries=[rare, usual, usual, create_quick_add(50)]))

    foods = list_past_foods(db, user.id)

    assert [(food.entry.food_id, food.log_count) for food in foods] == [("usual", 2), ("rare", 1)]


def test_corrections_hold_only_corrected_entries(phone, db, user):
    entries = [create_entry(source_text="eggs"), create_entry(source_text="pb", is_corrected=True)]
    phone.sync(create_meal(phone, entries=entries))

    assert [entry.source_text for entry in list_corrections(db, user.id)] == ["pb"]


def test_recent_meals_cover_14_days_and_older_drafts(phone):
    phone.sync(
        create_meal(phone, date="2026-12-29"),
        create_meal(phone, date="2026-12-28"),
        create_meal(phone, date="2026-11-01", status="draft"),
    )

    meals = phone.get("/meals/recent")["meals"]

    assert [meal["date"] for meal in meals] == ["2026-11-01", "2026-12-29"]


def test_meals_of_the_same_foods_are_offered_once(phone):
    phone.sync(create_meal(phone), create_meal(phone, entries=[create_entry(grams=50)]))

    assert list_repeatable_meals(phone) == [("Test food", 2)]


def test_frequent_meal_is_offered_after_many_newer_ones(phone):
    older_meals = [create_meal(phone, date="2027-01-01") for _ in range(2)]
    newer_meals = [
        create_meal(phone, entries=[create_entry(name=f"Food {index}")])
        for index in range(REPEATABLE_MEAL_COUNT + 1)
    ]
    phone.sync(*older_meals, *newer_meals)

    assert list_repeatable_meals(phone)[REPEATABLE_MEAL_COUNT:] == [("Test food", 2)]


@pytest.mark.parametrize("end_date", ["2027-01-10", "9999-12-31"])
def test_reversed_or_oversized_range_is_refused(phone, end_date):
    response = phone.client.get("/meals", params={"start_date": TODAY, "end_date": end_date})

    assert response.status_code == 422
