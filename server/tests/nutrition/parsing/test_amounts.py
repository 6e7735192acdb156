import pytest

from loadstar.foods.catalogue import get_food_by_name
from loadstar.nutrition.parsing.parser import parse_text


def parse_entry(text):
    (item,) = parse_text(text)
    return item.entry


@pytest.mark.parametrize(
    ("text", "expected_quantity"),
    [
        ("2 cups of rice", 2),
        ("two cups of rice", 2),
        ("a cup of rice", 1),
        ("cup of rice", 1),
        ("½ cup rice", 0.5),
        ("1½ cups rice", 1.5),
        ("1 1/2 cups rice", 1.5),
        ("1.5 cups rice", 1.5),
        ("1,5 cups rice", 1.5),
        (".5 cup rice", 0.5),
        ("half a cup of rice", 0.5),
        ("a quarter of a cup of rice", 0.25),
        ("three quarters of a cup of rice", 0.75),
        ("one and a half cups of rice", 1.5),
        ("a cup and a half of rice", 1.5),
        ("a couple of cups of rice", 2),
        ("rice 2 cups", 2),
        ("2c rice", 2),
    ],
)
def test_reads_number_of_cups(text, expected_quantity):
    entry = parse_entry(text)

    assert (entry.quantity, entry.portion_label) == (expected_quantity, "cup")


@pytest.mark.parametrize(
    ("text", "expected_grams"),
    [
        ("200g chicken", 200),
        ("200 grams of chicken", 200),
        ("two hundred and fifty grams of chicken", 250),
        ("0,3 kg chicken", 300),
        ("1,000 g chicken", 1000),
        ("4oz chicken", 113.4),
        ("1 lb chicken", 453.6),
        ("2 x 50g chicken", 100),
        ("chicken 200g", 200),
        ("chicken, 200g", 200),
        ("chicken 200", 200),
        ("oats 60", 60),
        ("a 60g protein bar", 60),
        ("a bagel that weighed 90g", 90),
        ("2 eggs 120g", 120),
        ("93/7 ground beef 200g", 200),
        ("500ml water", 500),
        ("240ml egg whites", 245),
        ("a pint of water", 568),
        ("2 12 fl oz bottles of water", 720),
    ],
)
def test_converts_measure_to_grams(text, expected_grams):
    assert parse_entry(text).grams == expected_grams


@pytest.mark.parametrize("text", ["3 eggs", "three eggs", "eggs x3", "3x eggs", "3 eggs 210 kcal"])
def test_count_multiplies_one_item(text):
    assert parse_entry(text).grams == 3 * parse_entry("an egg").grams


def test_half_a_dozen_is_six():
    assert parse_entry("half a dozen eggs").quantity == 6


def test_count_of_small_items_does_not_multiply_the_usual_helping():
    assert parse_entry("10 almonds").grams == 12


def test_food_without_amount_has_its_usual_portion():
    assert parse_entry("rice").grams == get_food_by_name("rice").usual_portion.grams


def test_size_selects_the_foods_portion():
    assert parse_entry("a large latte").portion_label == "large"


def test_size_scales_a_food_that_has_no_such_portion():
    assert parse_entry("a small bowl of rice").grams < parse_entry("a bowl of rice").grams


def test_container_selects_the_foods_portion():
    assert parse_entry("a can of cola").portion_label == "can (12 fl oz)"


def test_volume_uses_the_foods_density():
    assert parse_entry("a 12 fl oz can of cola").grams == 372


def test_ounces_of_a_drink_are_fluid_ounces():
    assert parse_entry("12 oz cola").portion_label == "fl oz"


def test_half_a_pizza_is_more_than_two_slices():
    assert parse_entry("half a pizza").grams > parse_entry("2 slices of pizza").grams


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("an apple pie", (1, "individual pie")),
        ("a whole apple pie", (1, "regular pie (8-9 in dia)")),
        ("a naan", (1, "Naan (10 in dia)")),
        ("half a roast chicken", (1, "half chicken")),
        ("a 3 egg omelette", (3, "egg")),
        ("a burrito bowl", (1, "item")),
        ("a whole rotisserie chicken", (2, "half chicken")),
        ("10 piece nuggets", (10, "nugget")),
        ("a few bites of mash", (3, "bite")),
        ("a large glass of white wine", (1, "large glass")),
        ("20 wings", (20, "drummette")),
        ("3 tim tams", (3, "Tim Tam")),
        ("a footlong turkey sub", (1, "footlong")),
        ("half a tub of ben and jerrys", (0.5, "tub")),
    ],
)
def test_count_refers_to_the_portion_that_the_words_name(text, expected_amount):
    entry = parse_entry(text)

    assert (entry.quantity, entry.portion_label) == expected_amount


def test_plural_without_an_amount_is_two_items():
    assert parse_entry("eggs").quantity == 2


def test_percentage_is_not_a_count():
    entry = parse_entry("2% milk")

    assert (entry.name, entry.quantity) == ("2% milk", 1)


@pytest.mark.parametrize("text", ["a 12 inch pizza", "a 10 inch pizza", "6 inch meatball sub"])
def test_length_is_not_a_count(text):
    assert parse_entry(text).quantity == 1


@pytest.mark.parametrize("text", ["30g protein shake", "protein shake 30g protein"])
def test_protein_claim_is_not_the_weight(text):
    assert parse_entry(text).grams == parse_entry("protein shake").grams


def test_count_of_an_unknown_food_does_not_move_to_the_food_before_it():
    _, eggs, _ = parse_text("toast 3 eggs 2 rock stars")

    assert eggs.entry.quantity == 3


def test_time_of_day_is_not_a_count():
    assert parse_entry("8am banana").quantity == 1


def test_food_on_toast_has_two_slices():
    assert parse_text("beans on toast")[1].entry.quantity == 2


def test_milk_in_a_hot_drink_is_a_splash():
    assert parse_text("coffee with milk")[1].entry.portion_label == "splash"


@pytest.mark.parametrize("text", ["a bagel", "a tomato", "an onion"])
def test_one_item_is_whole_and_of_standard_size(text):
    assert 80 <= parse_entry(text).grams <= 200


def test_product_measured_in_cups_has_the_generic_foods_density():
    assert parse_entry("1 cup honey nut cheerios").grams < 60
