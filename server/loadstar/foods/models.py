"""The shared food table, and the labels that users type."""

from pydantic import TypeAdapter
from sqlalchemy import Index, String
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import TypedJson, UserId, create_enum_type
from loadstar.core.database import Base
from loadstar.foods.barcodes import GTIN_LENGTH
from loadstar.foods.types import Portion
from loadstar.profiles.models import Allergen, DietType

PORTIONS_ADAPTER = TypeAdapter(tuple[Portion, ...])


class FoodColumnsMixin:
    """Nutrients are per 100 g."""

    name: Mapped[str]
    brand: Mapped[str | None]
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    portions: Mapped[tuple[Portion, ...]] = mapped_column(TypedJson(PORTIONS_ADAPTER))


class FoodRecord(FoodColumnsMixin, Base):
    """A generic food, or a product when it has a barcode. A product's id contains its barcode."""

    __tablename__ = "foods"
    __table_args__ = (Index("ix_foods_search_vector", "search_vector", postgresql_using="gin"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    barcode: Mapped[str | None] = mapped_column(String(GTIN_LENGTH))
    usda_id: Mapped[str]
    # False for a row from the USDA loader.
    is_bundled: Mapped[bool]
    allergens: Mapped[list[Allergen] | None] = mapped_column(ARRAY(create_enum_type(Allergen)))
    diet: Mapped[DietType | None] = mapped_column(create_enum_type(DietType))
    # The result of `list_name_terms`.
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class FoodLabel(FoodColumnsMixin, Base):
    """For its user, a label takes precedence over a product with the same barcode."""

    __tablename__ = "food_labels"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    barcode: Mapped[str] = mapped_column(String(GTIN_LENGTH), primary_key=True)
