import csv
import shutil

import pytest
from sqlalchemy import func, select

from loadstar.foods.models import FoodRecord
from loadstar.foods.types import HUNDRED_GRAMS, Portion, format_product_id
from loadstar.foods.usda.download import InvalidDownloadError
from loadstar.foods.usda.loader import load_download
from loadstar.foods.usda.values import parse_gtin
from tests.foods.helpers import BARCODE, create_product

PRODUCT_ID = format_product_id(BARCODE)
HEADERS = {
    "food.csv": "fdc_id,data_type,description",
    "food_nutrient.csv": "id,fdc_id,nutrient_id,amount",
    "food_portion.csv": "fdc_id,seq_num,amount,portion_description,modifier,gram_weight",
    "branded_food.csv": "fdc_id,brand_owner,brand_name,gtin_upc,serving_size,serving_size_unit",
    "survey_fndds_food.csv": "fdc_id,food_code",
    "sr_legacy_food.csv": "fdc_id,NDB_number",
}


class FakeDownload:
    def __init__(self, directory):
        self.directory = directory
        directory.mkdir()

    def add_row(self, file_name, *values):
        path = self.directory / file_name
        if not path.exists():
            path.write_text(HEADERS[file_name] + "\n")
        with path.open("a", newline="") as file:
            csv.writer(file, quoting=csv.QUOTE_ALL).writerow(values)

    def add_food(self, fdc_id, name, kcal=500, nutrient_ids=(1008, 1003, 1005, 1004)):
        self.add_row("food.csv", fdc_id, "", name)
        for nutrient_id, amount in zip(nutrient_ids, (kcal, 10, 60, 25), strict=False):
            self.add_row("food_nutrient.csv", 1, fdc_id, nutrient_id, amount)

    def add_product(self, fdc_id=1, name="OAT BITES", unit="GRM", **nutrients):
        self.add_food(fdc_id, name, **nutrients)
        self.add_row("branded_food.csv", fdc_id, "Owner Inc.", "ZORBLAT", BARCODE[2:], 30, unit)


@pytest.fixture
def download(tmp_path):
    return FakeDownload(tmp_path / "FoodData_Central_csv")


def load_path(db, path, report_progress=lambda _message: None):
    result = load_download(db, path, report_progress)
    db.commit()
    return result


def test_product_is_loaded_with_a_readable_name_and_its_serving(db, download):
    download.add_product()

    load_path(db, download.directory)

    product = db.get(FoodRecord, PRODUCT_ID)
    assert (product.brand, product.name, product.usda_id) == ("Zorblat", "Oat Bites", "fdc-1")
    assert (product.kcal, product.protein_g, product.carbs_g, product.fat_g) == (500, 10, 60, 25)
    assert product.portions == (Portion("serving", 30),)


def test_zip_file_is_loaded(db, download, tmp_path):
    download.add_product()
    shutil.make_archive(tmp_path / "download", "zip", tmp_path, download.directory.name)

    assert load_path(db, tmp_path / "download.zip").changed_count == 1


def test_second_load_changes_nothing(db, download):
    download.add_product()
    load_path(db, download.directory)

    assert load_path(db, download.directory).changed_count == 0


def test_latest_revision_of_a_product_wins(db, download):
    download.add_product(fdc_id=10, kcal=450)
    download.add_product(fdc_id=9, kcal=500)

    load_path(db, download.directory)

    assert db.get(FoodRecord, PRODUCT_ID).kcal == 450


def test_bundled_row_is_not_replaced(db, download):
    create_product(db, name="Bundled name", is_bundled=True)
    download.add_product()

    load_path(db, download.directory)

    assert db.get(FoodRecord, PRODUCT_ID).name == "Bundled name"


@pytest.mark.parametrize(
    "fields", [{"kcal": 5000}, {"kcal": "NaN"}, {"nutrient_ids": (1008, 1003)}, {"name": " "}]
)
def test_unusable_product_is_skipped(db, download, fields):
    download.add_product(**fields)

    result = load_path(db, download.directory)

    assert (result.usable_count, result.skipped_count) == (0, 1)


def test_serving_in_an_unknown_unit_becomes_100_g(db, download):
    download.add_product(unit="IU")

    load_path(db, download.directory)

    assert db.get(FoodRecord, PRODUCT_ID).portions == (HUNDRED_GRAMS,)


def test_survey_food_has_its_unspecified_quantity_as_the_usual_portion(db, download):
    download.add_food(1, "Milk, NFS", nutrient_ids=(208, 203, 205, 204))
    download.add_row("survey_fndds_food.csv", 1, "11100000")
    download.add_row("food_portion.csv", 1, 1, "", "1 cup", "10205", 244)
    download.add_row("food_portion.csv", 1, 2, "", "Quantity not specified", "90000", 122)

    load_path(db, download.directory)

    expected_portions = (Portion("serving", 122), Portion("cup", 244))
    assert db.get(FoodRecord, "fndds-11100000").portions == expected_portions


def test_legacy_portion_is_divided_into_one_unit(db, download):
    download.add_food(1, "Butter, salted")
    download.add_row("sr_legacy_food.csv", 1, "1001")
    download.add_row("food_portion.csv", 1, 1, 2, "", "tbsp", 28)

    load_path(db, download.directory)

    assert db.get(FoodRecord, "sr-01001").portions == (Portion("tbsp", 14),)


def test_progress_is_reported(db, download):
    download.add_product()
    messages = []

    load_path(db, download.directory, messages.append)

    assert messages[-1] == "foods: wrote 1 of 1"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [("fdc_id,name\n", "lacks the columns"), ("fdc_id,description\n1\n", "malformed at line 2")],
)
def test_malformed_file_loads_nothing(db, download, content, expected_message):
    download.add_product()
    (download.directory / "food.csv").write_text(content)

    with pytest.raises(InvalidDownloadError, match=expected_message):
        load_path(db, download.directory)

    db.rollback()
    assert db.scalar(select(func.count()).select_from(FoodRecord)) == 0


def test_directory_with_no_dataset_is_rejected(db, download):
    with pytest.raises(InvalidDownloadError, match=r"branded_food\.csv"):
        load_path(db, download.directory)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("42563008123", BARCODE), ("0042563008123", BARCODE), ("042563008124", None), ("", None)],
)
def test_gtin_is_parsed_with_any_number_of_leading_zeros(text, expected):
    assert parse_gtin(text) == expected
