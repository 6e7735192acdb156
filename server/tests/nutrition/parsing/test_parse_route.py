import pytest

from loadstar.foods.catalogue import get_food_by_name
from tests.foods.helpers import BARCODE, LABEL, create_product
from tests.nutrition.meals.helpers import create_entry, create_meal


def parse_items(client, text):
    return client.post("/meals/parse", json={"text": text}).raise_for_status().json()["items"]


def parse_food_id(client, text):
    (item,) = parse_items(client, text)
    return item["entry"]["food_id"]


@pytest.fixture
def log_food(new_phone):
    def log(name, **fields):
        food = get_food_by_name(name)
        entry = create_entry(name=food.name, food_id=food.id, **fields)
        new_phone.sync(create_meal(new_phone, entries=[entry]))
        return food.id

    return log


def test_item_has_its_food_with_portions_and_alternatives(user_client):
    (item,) = parse_items(user_client, "150g rice")

    assert item["entry"]["food_id"] == item["food"]["id"] == get_food_by_name("rice").id
    assert item["food"]["portions"]
    assert item["alternatives"]


def test_requires_sign_in(client):
    assert client.post("/meals/parse", json={"text": "egg"}).status_code == 401


@pytest.mark.parametrize("text", ["a" * 2001, "egg\x00"], ids=["too long", "NUL"])
def test_rejects_invalid_text(user_client, text):
    assert user_client.post("/meals/parse", json={"text": text}).status_code == 422


def test_past_variety_ranks_before_the_generic_food(user_client, log_food):
    food_id = log_food("whole milk")

    assert parse_food_id(user_client, "a glass of milk") == food_id


@pytest.mark.parametrize(
    ("past_name", "text"),
    [("whole milk", "skim milk"), ("milk chocolate", "milk"), ("fried rice", "brown rice")],
)
def test_past_food_does_not_replace_a_different_food(user_client, log_food, past_name, text):
    log_food(past_name)

    assert parse_food_id(user_client, text) == get_food_by_name(text).id


def test_past_flavored_product_does_not_replace_the_plain_food(user_client, new_phone, db):
    product = create_product(db, name="Strawberry Greek Yogurt")
    new_phone.sync(create_meal(new_phone, entries=[create_entry(food_id=product.id)]))

    assert parse_food_id(user_client, "greek yogurt") == get_food_by_name("greek yogurt").id


def test_users_diet_selects_the_meat_free_food(phone):
    phone.client.patch("/profile", json={"diet_type": "vegetarian"})

    assert parse_food_id(phone.client, "sausages") == get_food_by_name("veggie sausage").id


def test_correction_applies_to_the_same_words_with_another_amount(user_client, log_food):
    food_id = log_food("french fries", source_text="a bag of chips", is_corrected=True)

    assert parse_food_id(user_client, "200g chips") == food_id


@pytest.mark.parametrize("word", ["zorblax", "beast"])
def test_correction_names_an_unknown_food(user_client, log_food, word):
    food_id = log_food("protein shake", source_text=word, is_corrected=True)

    assert parse_food_id(user_client, f"a {word}") == food_id


def test_correction_does_not_apply_to_another_user(other_user_client, log_food):
    log_food("protein shake", source_text="zorblax", is_corrected=True)

    assert parse_food_id(other_user_client, "zorblax") is None


def test_matches_the_users_typed_label(user_client):
    label = user_client.put(f"/products/{BARCODE}", json=LABEL).json()

    assert parse_food_id(user_client, "nan's flapjack") == label["id"]


def test_matches_an_operator_loaded_product_by_brand(user_client, db):
    product = create_product(db, brand="Zorblat", name="Granola")

    assert parse_food_id(user_client, "50g zorblat granola") == product.id


def test_generic_food_ranks_before_an_operator_loaded_product(user_client, db):
    create_product(db, brand="Zorblat", name="Granola")

    assert parse_food_id(user_client, "50g granola") == get_food_by_name("granola").id
