"""The food value that the catalogue, the database and the API share."""

from dataclasses import dataclass
from enum import StrEnum

from loadstar.profiles.models import Allergen, DietType

# Pure fat has 902 kcal per 100 g, and a label's rounding can add to that.
MAX_KCAL_PER_100_G = 950
MAX_MACROS_PER_100_G = 105
MAX_SERVING_GRAMS = 5_000
MAX_NAME_LENGTH = 120
# Each diet permits the foods of every diet before it.
DIETS_BY_STRICTNESS = (DietType.VEGAN, DietType.VEGETARIAN, DietType.PESCATARIAN, DietType.OMNIVORE)


class FoodKind(StrEnum):
    FOOD = "food"
    PRODUCT = "product"
    # A product whose label one user typed.
    LABEL = "label"


@dataclass(frozen=True, slots=True)
class Portion:
    # The name of one unit, without a count: "cup", "large slice".
    label: str
    grams: float


HUNDRED_GRAMS = Portion("100 g", 100)


@dataclass(frozen=True, slots=True, kw_only=True)
class Food:
    """A generic food or a packaged product. Nutrients are per 100 g."""

    id: str
    kind: FoodKind
    name: str
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    # Never empty. The first is the usual portion, which for a product is one serving.
    portions: tuple[Portion, ...]
    brand: str | None = None
    # A GTIN of 14 digits.
    barcode: str | None = None
    aliases: tuple[str, ...] = ()
    # None means unknown.
    allergens: frozenset[Allergen] | None = None
    # The strictest diet that permits the food. None means unknown.
    diet: DietType | None = None
    # "fndds-" and a food code, "sr-" and an NDB number, or "fdc-" and a FoodData Central id.
    usda_id: str | None = None
    usda_description: str = ""
    # The stem of the data file, for a bundled food.
    category: str | None = None
    # Breaks ties in matching.
    is_common: bool = False

    @property
    def usual_portion(self) -> Portion:
        return self.portions[0]

    def is_permitted(self, diet: DietType, allergies: frozenset[Allergen]) -> bool:
        """False when the tags are unknown, whatever `diet` and `allergies` are."""
        if self.allergens is None or self.diet is None:
            return False
        fits_diet = DIETS_BY_STRICTNESS.index(self.diet) <= DIETS_BY_STRICTNESS.index(diet)
        return fits_diet and self.allergens.isdisjoint(allergies)


def format_product_id(barcode: str) -> str:
    return f"gtin-{barcode}"
