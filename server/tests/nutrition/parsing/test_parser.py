import random

import pytest

from loadstar.foods.catalogue import load_catalogue
from loadstar.nutrition.meals.schemas import MAX_ENTRY_COUNT, MealEntryData
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.parser import FoodSources, parse_text
from tests.nutrition.parsing.helpers import get_foods, parse_foods


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("2 eggs, toast w butter and a large latte", ["egg", "toast", "butter", "latte"]),
        ("200g chicken 150g rice", ["chicken", "rice"]),
        ("chicken 200g rice 150g", ["chicken", "rice"]),
        ("chicken rice broccoli", ["chicken", "rice", "broccoli"]),
        ("two eggs a banana some toast", ["egg", "banana", "toast"]),
        ("apple + banana\nmilk", ["apple", "banana", "milk"]),
        ("a burger with fries", ["burger", "fries"]),
        ("peanut butter on toast", ["peanut butter", "toast"]),
        ("a cola and chicken sandwich", ["cola", "chicken sandwich"]),
        ("3 parle g with tea", ["parle g", "tea"]),
    ],
)
def test_separates_foods(text, expected_names):
    assert parse_foods(text) == get_foods(*expected_names)


@pytest.mark.parametrize(
    "text",
    [
        "mac and cheese",
        "mac & cheese",
        "half and half",
        "chocolate milk",
        "a milky way",
        "a ham and cheese sandwich",
        "an egg, ham and cheese sandwich",
        "a hamburger on a white bun",
        "a burrito filled with beans, rice and cheese",
        "a soft, white roll",
        "onion gravy",
        "burger king whopper",
        "a chipotle bowl with chicken, white rice and black beans",
    ],
)
def test_compound_is_one_food(text):
    (food,) = parse_foods(text)

    assert food is not None


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("coffee no sugar", ["coffee"]),
        ("coffee without milk or sugar", ["coffee"]),
        ("burger no cheese, fries", ["burger", "fries"]),
        ("no breakfast just coffee", ["coffee"]),
        ("a burger, couldnt finish it", ["burger"]),
    ],
)
def test_omits_negated_food(text, expected_names):
    assert parse_foods(text) == get_foods(*expected_names)


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("cod and chips", ["cod", "chunky chips"]),
        ("fish with a large chips", ["fried fish", "chunky chips"]),
        ("chips with guacamole", ["tortilla chips", "guacamole"]),
        ("a chicken sandwich and chips", ["chicken sandwich", "potato chips"]),
        ("steak and banana chips", ["steak", "banana chips"]),
        ("a tin of beans", ["baked beans"]),
        ("cereal with skimmed", ["cereal", "skim milk"]),
        ("chicken and zesto chips", ["chicken", "chunky chips"]),
        ("chips and curry sauce", ["chunky chips", "curry sauce"]),
        ("turkey on white", ["turkey", "white bread"]),
        ("a shake and a banana", ["protein shake", "banana"]),
        ("a shake and fries", ["milkshake", "fries"]),
        ("a glass of red", ["red wine"]),
    ],
)
def test_other_foods_resolve_an_ambiguous_word(text, expected_names):
    assert parse_foods(text) == get_foods(*expected_names)


def test_counted_container_can_be_the_food():
    assert parse_foods("2 rashers and an egg") == get_foods("bacon", "egg")


@pytest.mark.parametrize(
    ("text", "expected_brand"), [("a quest bar", "Quest"), ("fairlife shake", "Fairlife")]
)
def test_brand_selects_a_product(text, expected_brand):
    assert [food.brand for food in parse_foods(text)] == [expected_brand]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Hovis toast", "toast"),
        ("ben and jerrys", "premium ice cream"),
        ("myprotein shake", "protein shake"),
        ("subway footlong turkey", "turkey sub"),
        ("3 slices of dominos pepperoni", "pepperoni pizza"),
        ("chick fil a 12 count nuggets", "chicken nuggets"),
        ("dominos garlic bread", "garlic bread"),
        ("lunch at subway, a banana", "banana"),
    ],
)
def test_brand_in_everyday_phrasing_gives_one_food(text, expected_name):
    assert parse_foods(text) == get_foods(expected_name)


@pytest.mark.parametrize(
    ("text", "expected_name"), [("50g porridge", "oats"), ("300g porridge", "oatmeal")]
)
def test_weight_tells_a_dry_cereal_from_a_cooked_one(text, expected_name):
    assert parse_foods(text) == get_foods(expected_name)


def test_meat_free_dish_adds_no_meat():
    assert parse_foods("quorn mince spag bol") == get_foods("veggie bolognese")


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("2 sausages", "vegetarian sausage"),
        ("nuggets", "meat-free nuggets"),
        ("curry", "vegetable curry"),
        ("juice", "juice"),
        ("chicken soup", "chicken soup"),
    ],
)
def test_vegetarian_gets_the_meat_free_variety_of_a_meat(text, expected_name):
    items = parse_text(text, FoodSources(is_vegetarian=True))

    assert [item.food for item in items] == get_foods(expected_name)


def test_supplement_counts_as_no_energy():
    _, item = parse_text("whey and 5g creatine")

    assert item.entry.fixed_nutrients.kcal == 0


def test_entry_of_a_product_names_its_brand():
    (item,) = parse_text("a quest bar")

    assert item.entry.name == f"Quest {item.food.name}"


def test_product_with_several_barcodes_is_offered_once():
    (item,) = parse_text("premier protein shake")

    names = [candidate.entry.name for candidate in (item, *item.alternatives)]
    assert len(names) == len(set(names))


def test_ignores_chatter():
    text = "Um, so after the gym I treated myself to a lovely banana to keep me going!"

    assert parse_foods(text) == get_foods("banana")


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("chiken brest", "chicken breast"), ("brocoli", "broccoli"), ("2 bannanas", "banana")],
)
def test_corrects_typo(text, expected_name):
    assert parse_foods(text) == get_foods(expected_name)


@pytest.mark.parametrize("name", ["fried egg", "boiled egg", "baked potato", "dry pasta"])
def test_cooking_method_selects_the_food(name):
    assert parse_foods(f"100g {name}") == get_foods(name)


def test_item_keeps_its_source_text():
    items = parse_text("I had 2 Eggs, then a large latte")

    assert [item.entry.source_text for item in items] == ["2 Eggs", "a large latte"]


def test_alternatives_have_the_typed_amount():
    (item,) = parse_text("150g rice")

    assert {alternative.entry.grams for alternative in item.alternatives} == {150}


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("2 eggs and zorblax", "zorblax"),
        ("2 eggs zorblax", "zorblax"),
        ("2 eggs and 200g of goo", "200g of goo"),
        ("2 eggs and chicken zorblax", "chicken zorblax"),
        ("2 eggs and a bar", "a bar"),
        ("2 eggs and huel", "huel"),
        ("tea and a full english", "a full english"),
        ("coffee and a long john", "a long john"),
        ("peas, rocks in a basket", "rocks in a basket"),
        ("2 eggs with soldiers", "soldiers"),
        ("tea + 2 rock stars", "2 rock stars"),
        ("eggs on soldiers", "soldiers"),
        ("eggs in purgatory", "purgatory"),
        ("soup after toad in the hole", "toad in the hole"),
        ("coffee and phantom energy", "phantom energy"),
        ("a pie and 2 pints", "2 pints"),
    ],
)
def test_flags_unknown_food(text, expected_name):
    _, item = parse_text(text)

    assert (item.entry.name, item.food, item.entry.nutrients_per_100g) == (
        expected_name,
        None,
        None,
    )


@pytest.mark.parametrize(
    "text",
    [
        "angels on horseback",
        "devils",
        "egg curry",
        "vegan curry",
        "halloumi wrap",
        "protein pancakes",
        "big mac meal",
        "jamin",
    ],
)
def test_partial_match_is_flagged(text):
    assert [(item.entry.name, item.food) for item in parse_text(text)] == [(text, None)]


def test_partial_match_is_offered_as_an_alternative():
    (item,) = parse_text("protein pancakes")

    assert get_foods("pancakes")[0] in [alternative.food for alternative in item.alternatives]


@pytest.mark.parametrize("prefix", ["", "I had ", "For dinner, "])
def test_flags_unknown_dish_before_a_food(prefix):
    dish, _ = parse_text(f"{prefix}moon rocks and peas")

    assert (dish.entry.name, dish.food) == ("moon rocks", None)


@pytest.mark.parametrize(
    "text",
    [
        "after my run, a banana",
        "a banana on the train",
        "a banana on the tram",
        "a banana in the garden",
        "a banana after leg day",
        "lunch with friends, a banana",
        "a banana to relax and sleep",
        "hey coach, a banana, thanks",
    ],
)
def test_short_remark_is_not_a_dish(text):
    assert parse_foods(text) == get_foods("banana")


def test_ordinary_word_of_a_known_name_is_not_a_dish():
    assert parse_foods("smoothie with protein") == get_foods("protein smoothie")


@pytest.mark.parametrize("text", ["hello there", "🍕", "寿司"])
def test_text_without_a_food_is_one_unknown_item(text):
    assert [(item.entry.name, item.food) for item in parse_text(text)] == [(text, None)]


def test_blank_text_has_no_items():
    assert parse_text(" \n") == []


def test_foods_beyond_the_entry_limit_become_one_unknown_item():
    items = parse_text("1 egg, " * 60 + "1 banana")

    assert len(items) == MAX_ENTRY_COUNT
    assert items[-1].food is None
    assert items[-1].entry.name.endswith("1 banana")


def test_any_text_gives_entries_that_sync_accepts():
    generator = random.Random(6)
    pools = [
        [food.name for food in load_catalogue().values()],
        load_lexicon().list_words(),
        ["and", "with", "no", "a", "of", ",", ".", "in", "on", "filled with", "or", "half"],
        [
            "0",
            "2",
            "1/0",
            "0/3",
            "½",
            "1,5",
            "9" * 400,
            "²",
            "٣",
            "\u0301",
            "İ",
            "ß",
            "'",
            "%",
            "🍕",
        ],
    ]
    for _ in range(400):
        words = [generator.choice(generator.choice(pools)) for _ in range(generator.randint(1, 12))]
        text = generator.choice([" ", " ", " ", ""]).join(words)

        items = parse_text(text)

        assert items, text
        for item in items:
            MealEntryData.model_validate(item.entry.model_dump())
