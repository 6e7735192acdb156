from sqlalchemy import select, update

from loadstar.foods.catalogue import get_food_by_name, load_products
from loadstar.foods.models import FoodRecord
from loadstar.foods.search import search_foods
from loadstar.foods.seeding import refresh_search_terms, seed_foods
from tests.foods.helpers import create_product


def test_seeded_food_is_served_by_id(db, user_client):
    seed_foods(db)
    db.commit()

    assert user_client.get(f"/foods/{get_food_by_name('banana').id}").json()["name"] == "Banana"


def test_second_seeding_changes_nothing(db):
    seed_foods(db)

    assert seed_foods(db) == 0


def test_seeding_replaces_a_loaded_row(db):
    bundled_product = next(iter(load_products().values()))
    create_product(db, barcode=bundled_product.barcode)

    seed_foods(db)

    assert db.get(FoodRecord, bundled_product.id).name == bundled_product.name


def test_food_removed_from_the_data_files_is_kept(db):
    product = create_product(db, is_bundled=True)

    seed_foods(db)

    assert db.scalar(select(FoodRecord.is_bundled).filter_by(id=product.id)) is False


def test_refresh_makes_a_row_with_outdated_terms_searchable(db, user):
    product = create_product(db, name="Cherries")
    db.execute(update(FoodRecord).filter_by(id=product.id).values(search_vector="zorblat cherri"))

    refresh_search_terms(db)

    assert search_foods(db, user.id, "zorblat cherry").products == [product]


def test_refresh_leaves_current_terms_unchanged(db):
    seed_foods(db)
    create_product(db, name="Crème 抹茶 ½ M&M's")

    assert refresh_search_terms(db) == 0
