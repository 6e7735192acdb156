import uuid

import pytest

from loadstar.memory.models import MemoryKind
from loadstar.memory.service import add_note
from loadstar.nutrition.meals.entries import MealEntry, sum_entry_nutrients
from tests.nutrition.meals.helpers import TODAY, create_meal

NOTHING = {"kcal": 0, "protein_g": 0, "carbs_g": 0, "fat_g": 0}
BODY = {"date": TODAY, "seed": 1, "eaten": NOTHING, "kept_names": []}


def request_plan(phone, **fields):
    return phone.client.post("/meal-plans", json=BODY | {"logged_slots": []} | fields)


def request_swap(phone, **fields):
    body = BODY | {"slot": "dinner", "rejected_names": []} | fields
    return phone.client.post("/meal-plans/swap", json=body)


def list_meals(phone, **fields):
    return request_plan(phone, **fields).json()["meals"]


def sum_meals(meals):
    return sum_entry_nutrients(MealEntry(**entry) for meal in meals for entry in meal["entries"])


def test_plan_meets_the_users_targets(phone):
    target_kcal = phone.get("/nutrition/targets")["maintenance"]["kcal"]

    assert sum_meals(list_meals(phone)).kcal == pytest.approx(target_kcal, rel=0.05)


def test_glp1_mode_spreads_the_day_over_more_meals(phone):
    eaten = NOTHING | {"kcal": 900, "protein_g": 60}
    usual_meal_count = len(list_meals(phone, eaten=eaten))

    phone.change_plan({"kind": "change_glp1_mode", "is_enabled": True})

    assert len(list_meals(phone, eaten=eaten)) > usual_meal_count


def test_plan_is_empty_once_the_target_is_eaten(phone):
    assert list_meals(phone, eaten=NOTHING | {"kcal": 9000}) == []


def test_logged_planned_meal_fills_its_slot(phone):
    dinner = next(meal for meal in list_meals(phone) if meal["slot"] == "dinner")
    fields = {"method": "plan", "recipe_name": dinner["name"], "entries": dinner["entries"]}
    phone.sync(create_meal(phone, **fields, text="an egg", is_parse_pending=True))

    assert "dinner" not in [meal["slot"] for meal in list_meals(phone)]


def test_remembered_dislike_is_left_out(phone, db, user, clock):
    add_note(db, user.id, MemoryKind.PREFERENCE, "I hate rice and chicken", clock.now())
    db.commit()

    meals = [meal for seed in range(5) for meal in list_meals(phone, seed=seed)]

    names = {entry["name"] for meal in meals for entry in meal["entries"]}
    assert names.isdisjoint({"Rice (dry)", "Chicken breast (raw)", "Chicken thigh (raw)"})


def test_swap_changes_the_meal_and_keeps_the_day_on_target(phone):
    meals = list_meals(phone)
    names = [meal["name"] for meal in meals]
    others = sum_meals(meal for meal in meals if meal["slot"] != "dinner")

    swap = request_swap(phone, eaten=others.model_dump(), kept_names=names).json()

    assert swap["meals"][0]["name"] not in names
    assert swap["shortfall"] is None


def test_swap_without_an_alternative_is_refused(phone, db, user, clock):
    phone.client.patch("/profile", json={"diet_type": "vegan", "allergies": ["soy"]})
    add_note(db, user.id, MemoryKind.PREFERENCE, "I hate legumes", clock.now())
    db.commit()

    assert request_swap(phone).json()["code"] == "no_alternative"


@pytest.mark.parametrize(
    "fields",
    [{"date": "2027-01-10"}, {"date": "9999-12-31"}, {"seed": -1}, {"kept_names": ["\x00"]}],
)
def test_invalid_request_is_refused(phone, fields):
    assert request_plan(phone, **fields).status_code == 422


@pytest.mark.parametrize("text", ["I hate mushrooms", "I dont eat pork"])
def test_coach_confirms_that_a_food_dislike_affects_meal_plans(phone, text):
    body = {"id": str(uuid.uuid4()), "body": text}

    assert "meal plans" in phone.client.post("/coach/messages", json=body).text
