from loadstar.foods.seeding import upsert_foods
from loadstar.foods.types import Food, FoodKind, Portion, format_product_id

BARCODE = "00042563008123"
LABEL = {
    "name": "Nan's flapjack",
    "serving_grams": 30,
    "kcal": 150,
    "protein_g": 3,
    "carbs_g": 18,
    "fat_g": 7.5,
}


def create_product(db, *, barcode=BARCODE, name="Oat Bites", brand="Zorblat", is_bundled=False):
    product = Food(
        id=format_product_id(barcode),
        kind=FoodKind.PRODUCT,
        name=name,
        brand=brand,
        barcode=barcode,
        kcal=400,
        protein_g=10,
        carbs_g=60,
        fat_g=13,
        portions=(Portion("serving", 40),),
        usda_id="fdc-1",
    )
    upsert_foods(db, [product], is_bundled=is_bundled)
    db.commit()
    return product
