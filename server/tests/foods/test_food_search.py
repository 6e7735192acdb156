import uuid

import pytest

from loadstar.foods.catalogue import get_food_by_name
from loadstar.foods.search import search_foods
from loadstar.foods.terms import list_terms
from loadstar.nutrition.meals.schemas import MealData
from loadstar.nutrition.meals.writer import write_meal
from tests.foods.helpers import BARCODE, LABEL, create_product


def log_food(db, user, clock, food):
    nutrients = {name: getattr(food, name) for name in ("kcal", "protein_g", "carbs_g", "fat_g")}
    entry = {"name": food.name, "food_id": food.id, "grams": 100, "nutrients_per_100g": nutrients}
    now = clock.now()
    data = MealData(
        date=now.date(),
        logged_at=now,
        method="search",
        status="saved",
        is_deleted=False,
        entries=[entry],
    )
    write_meal(db, user.id, uuid.uuid4(), data, now)
    db.commit()


def list_names(foods):
    return [food.name for food in foods]


@pytest.mark.parametrize(
    ("singular", "plural"),
    [("berry", "berries"), ("tomato", "tomatoes"), ("cookie", "cookies"), ("egg", "eggs")],
)
def test_singular_and_plural_give_one_term(singular, plural):
    assert list_terms(singular) == list_terms(plural)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("rice", "Rice"),
        ("eggs", "Egg"),
        ("chicken br", "Chicken breast"),
        ("breast chicken", "Chicken breast"),
        ("aubergine", "Eggplant"),
        ("m&ms", "M&M's"),
        ("brocoli", "Broccoli"),
        ("chiken brest", "Chicken breast"),
        ("crème brûlée", "Creme brulee"),
    ],
)
def test_expected_food_ranks_first(db, user, query, expected_name):
    assert search_foods(db, user.id, query).foods[0].name == expected_name


def test_bundled_product_is_listed_once_for_all_package_sizes(db, user):
    products = search_foods(db, user.id, "jif creamy peanut butter").products

    assert list_names(products).count("Creamy Peanut Butter") == 1


def test_loaded_product_is_found_by_a_brand_prefix(db, user):
    create_product(db)

    assert list_names(search_foods(db, user.id, "oat zorb").products) == ["Oat Bites"]


def test_loaded_product_is_found_despite_a_typo_beside_its_brand(db, user):
    create_product(db, name="Chocolate Bites")

    products = search_foods(db, user.id, "zorblat choclate").products

    assert list_names(products) == ["Chocolate Bites"]


def test_brand_that_resembles_a_food_is_not_corrected_away(db, user):
    create_product(db, brand="Bananna")

    assert search_foods(db, user.id, "bananna").products[0].brand == "Bananna"


def test_logged_food_moves_to_own_foods(db, user, clock):
    log_food(db, user, clock, get_food_by_name("brown rice"))

    results = search_foods(db, user.id, "rice")

    assert list_names(results.own_foods) == ["Brown rice"]
    assert "Brown rice" not in list_names(results.foods)


def test_blank_query_lists_own_foods_by_frequency(db, user, clock):
    product = create_product(db)
    for food in (get_food_by_name("banana"), product, product):
        log_food(db, user, clock, food)

    assert list_names(search_foods(db, user.id, " ").own_foods) == ["Oat Bites", "Banana"]


def test_own_foods_keep_their_frequency_order_in_a_search(db, user, clock):
    for name in ("rice", "wild rice", "wild rice"):
        log_food(db, user, clock, get_food_by_name(name))

    assert list_names(search_foods(db, user.id, "rice").own_foods) == ["Wild rice", "Rice"]


def test_label_is_found_only_by_its_user(user_client, other_user_client):
    user_client.put(f"/products/{BARCODE}", json=LABEL)

    assert len(user_client.get("/foods?query=flapjack").json()["own_foods"]) == 1
    assert other_user_client.get("/foods?query=flapjack").json()["own_foods"] == []


@pytest.mark.parametrize("query", ["\0", "':* & !(", "🍕", "the", "qzxv" * 25])
def test_query_with_no_match_gives_empty_groups(user_client, query):
    response = user_client.get("/foods", params={"query": query})

    assert response.json() == {"own_foods": [], "foods": [], "products": []}
