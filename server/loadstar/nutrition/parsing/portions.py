"""Converts the amount of a food to grams, by the food's own portions where it has them."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

from loadstar.foods.types import Food, FoodKind, Portion
from loadstar.nutrition.parsing.amounts import Amount, Measure
from loadstar.nutrition.parsing.lexicon import load_lexicon
from loadstar.nutrition.parsing.tokens import Token, list_canonical_words

UNIT_LABELS = {"floz": "fl oz", "tablespoon": "tbsp", "teaspoon": "tsp"}
# Containers that stand in for each other when a food lacks the one typed.
SIMILAR_CONTAINERS = (
    ("piece", "slice", "wedge", "square", "strip", "rasher", "link", "stick"),
    ("package", "packet", "bag", "pouch", "box", "bar"),
    ("container", "tub", "pot", "carton", "jar"),
    ("order", "serving"),
)
# The label of one item, when it does not repeat the food's name. In order of preference.
ITEM_WORDS = (
    *("medium", "regular", "whole", "fruit", "item", "nut", "berry", "link", "patty", "piece"),
    *("slice", "fillet", "bar", "stick", "biscuit", "cookie", "cracker", "drummette", "teaspoon"),
)
# For a plural with no amount, such as "eggs", if the usual portion is one small item.
PLURAL_ITEM_COUNT = 2
MAX_SMALL_ITEM_GRAMS = 100
# A number with no unit is a weight if it is this high, and would otherwise exceed the second limit.
MIN_BARE_WEIGHT_GRAMS = 20
MAX_COUNTED_GRAMS = 500
STANDARD_SIZES = frozenset({"medium", "regular"})
PART_WORDS = frozenset({"piece", "slice", "half", "wedge"})
PACKAGE_WORDS = frozenset({"serving", "package", "packet", "bag", "pouch", "box", "order"})


@dataclass(frozen=True)
class Weight:
    quantity: float
    # None for a weight in grams.
    portion: Portion | None

    @property
    def grams(self) -> float:
        return self.quantity * (self.portion.grams if self.portion else 1)


def weigh_food(food: Food, amount: Amount, tokens: Sequence[Token]) -> Weight:
    """`tokens` are those of the phrase, which can name a size or a container."""
    count = 1 if amount.count is None else amount.count
    if amount.measure:
        return _weigh_measure(food, Measure(count * amount.measure.value, amount.measure.unit))

    lexicon = load_lexicon()
    # "Thin" in "thin crust pizza" is part of the name, and says nothing of the portion.
    hints = [token.word for token in tokens]
    for word in _read_label(food.name):
        if word in hints and word in lexicon.sizes:
            hints.remove(word)
    sizes = [word for word in hints if word in lexicon.sizes]
    # "Some potato sticks" are a helping, and "3 potato sticks" or "a potato stick" are items.
    is_counted = amount.count is not None or not any(token.is_plural for token in tokens[-1:])
    containers = [word for word in hints if lexicon.is_unit(word) and is_counted]
    if amount.container:
        containers.insert(0, amount.container)

    is_item = is_counted and amount.is_stated and not amount.container
    if is_item and (weight := _weigh_named_item(food, count, tokens)):
        return weight

    # The pieces of "10 piece nuggets" are items.
    is_item = is_item or amount.container == "piece"
    portion = (
        _find_container_portion(food, containers, hints)
        or (_find_portion(food, sizes, hints) if sizes else None)
        or (_find_alias_portion(food, hints) if is_counted else None)
        or (_find_item_portion(food, hints) if is_item else None)
        or food.usual_portion
    )
    if not is_counted and not amount.is_stated and _is_small_item(portion, tokens[-1].word):
        count = PLURAL_ITEM_COUNT
    if is_item and _is_bare_weight(count, portion, tokens):
        return Weight(count, None)
    return _apply_size(count, portion, sizes)


def borrow_volumes(food: Food, generic_food: Food | None) -> Food:
    """Give a product, which has only a serving, the volumes and the tub of `generic_food`."""
    if food.kind == FoodKind.FOOD or generic_food is None:
        return food
    units = {*load_lexicon().milliliters, "tub"}
    volumes = [p for p in generic_food.portions if _read_label_unit(p.label) in units]
    return replace(food, portions=(*food.portions, *volumes))


def _apply_size(count: float, portion: Portion, sizes: Sequence[str]) -> Weight:
    """Scale `portion` by the first of `sizes`, unless its label already has one of them."""
    lexicon, label = load_lexicon(), _read_label(portion.label)
    factor = lexicon.size_factors.get(sizes[0]) if sizes and label.isdisjoint(sizes) else None
    if factor is None:
        return Weight(count, portion)
    if len(label) == 1 and label.isdisjoint(lexicon.sizes):
        return Weight(count, Portion(f"{sizes[0]} {portion.label}", portion.grams * factor))
    return Weight(count * factor, portion)


def _weigh_measure(food: Food, measure: Measure) -> Weight:
    lexicon = load_lexicon()
    # A drink's ounces are fluid ounces.
    unit = "floz" if measure.unit == "oz" and _is_drink(food) else measure.unit
    if unit in ("g", "kg"):
        return Weight(measure.value * lexicon.grams[unit], None)
    grams = lexicon.grams.get(unit) or _weigh_volume(food, lexicon.milliliters[unit])
    return Weight(measure.value, Portion(UNIT_LABELS.get(unit, unit), grams))


def _weigh_volume(food: Food, milliliters: float) -> float:
    """Use the density of the food's nearest volume portion, or else that of water."""
    volumes = load_lexicon().milliliters
    for unit in sorted(volumes, key=lambda unit: abs(volumes[unit] - milliliters)):
        portions = [p for p in food.portions if _read_label_unit(p.label) == unit]
        if portions:
            plainest = min(portions, key=lambda portion: len(_read_label(portion.label)))
            return milliliters * plainest.grams / volumes[unit]
    return milliliters


def _weigh_named_item(food: Food, count: float, tokens: Sequence[Token]) -> Weight | None:
    """Handle the counts that refer to a portion other than one standard item."""
    if not tokens:
        return None
    first, last = tokens[0], tokens[-1]
    portions = {_read_label(portion.label): portion for portion in food.portions}
    if count < 1:
        # "Half a chicken" is half of the bird, not of a piece.
        portion = portions.get(frozenset({"half", last.word}))
        return Weight(count * 2, portion) if portion else None
    if count > 1 and first is not last and first.is_noun and not last.is_plural:
        # "A 3 egg omelette" counts eggs.
        portion = portions.get(frozenset({first.word}))
        return Weight(count, portion) if portion else None
    if first.word == "whole":
        portion = portions.get(frozenset({"half", last.word}))
        return Weight(count * 2, portion) if portion else None
    if first.word in load_lexicon().sizes:
        return None
    # "A pie" serves one.
    portion = portions.get(frozenset({"individual", last.word}))
    return Weight(count, portion) if portion else None


def _find_container_portion(
    food: Food, containers: Sequence[str], hints: Sequence[str]
) -> Portion | None:
    lexicon = load_lexicon()
    for container in containers:
        if container == "serving":
            return None
        if portion := _find_portion(food, [container], hints):
            return portion
    if not containers:
        return None
    container = containers[0]
    similar = next((group for group in SIMILAR_CONTAINERS if container in group), ())
    if portion := _find_portion(food, similar, hints):
        return portion
    # The bowl of a "burrito bowl" is its usual portion.
    if container in lexicon.container_milliliters and container not in _read_label(food.name):
        return Portion(container, _weigh_volume(food, lexicon.container_milliliters[container]))
    return None


def _find_portion(food: Food, keywords: Sequence[str], hints: Sequence[str]) -> Portion | None:
    """Return the portion with one of `keywords` whose label best agrees with `hints`."""
    sizes = load_lexicon().sizes
    typed_sizes = sizes.intersection(hints)

    def rank_portion(portion: Portion) -> tuple[int, bool, bool, bool, int]:
        label = _read_label(portion.label)
        other_words = label.difference(hints, keywords)
        # "A large pizza" is not the "slice, large pizza".
        is_other_part = label.isdisjoint(PART_WORDS & {*keywords}) and bool(
            other_words & PART_WORDS
        )
        is_unusual_size = label.isdisjoint(STANDARD_SIZES) and bool(other_words & sizes)
        return (
            -len(label & typed_sizes),
            is_other_part,
            portion is not food.usual_portion,
            is_unusual_size,
            len(other_words),
        )

    portions = [p for p in food.portions if not _read_label(p.label).isdisjoint(keywords)]
    return min(portions, key=rank_portion, default=None)


def _find_item_portion(food: Food, hints: Sequence[str]) -> Portion | None:
    """Return one whole item, which the usual portion may not be: an almond, not a handful."""
    lexicon = load_lexicon()
    nouns = [word for word in reversed(hints) if not lexicon.is_qualifier(word)]
    # The label can repeat a typed noun: the "submarine" of "turkey submarine sandwich".
    for noun in nouns[:1] + [noun for noun in nouns[1:] if noun in lexicon.sandwiches]:
        portion = _find_portion(food, [noun], hints)
        if portion and _is_standard_item(portion, noun):
            return portion

    usual_label = _read_label(food.usual_portion.label)
    keywords = ["whole"] if usual_label & PART_WORDS else []
    if any(lexicon.is_measure(word) or word in PACKAGE_WORDS for word in usual_label):
        keywords += ("can", "medium") if _is_drink(food) else (*ITEM_WORDS, *nouns[:1])
    for keyword in keywords:
        portion = _find_portion(food, [keyword], hints)
        if portion and _read_label(portion.label).isdisjoint({*PACKAGE_WORDS, "cup"}):
            return portion
    return None


def _is_standard_item(portion: Portion, noun: str) -> bool:
    """True for "medium pizza" and "naan (10 in dia)", and false for "grape tomato"."""
    other_words = _read_label(portion.label.partition("(")[0]) - {noun}
    is_part = not other_words.isdisjoint(PART_WORDS | PACKAGE_WORDS)
    return not other_words or (not other_words.isdisjoint(STANDARD_SIZES) and not is_part)


def _is_bare_weight(count: float, portion: Portion, tokens: Sequence[Token]) -> bool:
    """True for "chicken 200" and "oats 60", and false for "20 wings" and "30 shrimp"."""
    is_plural = any(token.is_plural for token in tokens[-1:])
    counts_items = is_plural and _read_label(portion.label).isdisjoint({"serving", "cup"})
    is_implausible = count >= MIN_BARE_WEIGHT_GRAMS and count * portion.grams > MAX_COUNTED_GRAMS
    return is_implausible and not counts_items


def _find_alias_portion(food: Food, hints: Sequence[str]) -> Portion | None:
    """Return the portion that a typed alias labels: the "crumpet" of an English muffin."""
    alias_words = {word for word in hints if not load_lexicon().is_qualifier(word)}
    alias_words -= _read_label(food.name)
    for portion in food.portions:
        label = _read_label(portion.label)
        if label.issubset(hints) and not label.isdisjoint(alias_words):
            return portion
    return None


def _is_small_item(portion: Portion, noun: str) -> bool:
    return _read_label(portion.label) == {noun} and portion.grams <= MAX_SMALL_ITEM_GRAMS


def _is_drink(food: Food) -> bool:
    return any("floz" in _read_label(portion.label) for portion in food.portions)


@lru_cache(maxsize=4096)
def _read_label_unit(label: str) -> str | None:
    return next(iter(list_canonical_words(label)), None)


@lru_cache(maxsize=4096)
def _read_label(label: str) -> frozenset[str]:
    return frozenset(list_canonical_words(label))
