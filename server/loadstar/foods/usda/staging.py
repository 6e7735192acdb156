"""Copies a download into temporary tables, so that PostgreSQL does the joins on disk."""

from collections.abc import Iterable, Iterator, Mapping, Sequence

from sqlalchemy import text
from sqlalchemy.orm import Session

from loadstar.foods.seeding import copy_rows
from loadstar.foods.types import format_product_id
from loadstar.foods.usda.download import Download, InvalidDownloadError
from loadstar.foods.usda.values import parse_gtin, parse_number, parse_serving_grams

BRANDED_FILE, SURVEY_FILE, LEGACY_FILE = DATASET_FILES = (
    "branded_food.csv",
    "survey_fndds_food.csv",
    "sr_legacy_food.csv",
)
# `nutrient_id` holds a nutrient's id, or in some survey downloads its legacy number.
NUTRIENT_NAMES = {
    "1008": "kcal",
    "1003": "protein_g",
    "1005": "carbs_g",
    "1004": "fat_g",
    "208": "kcal",
    "203": "protein_g",
    "205": "carbs_g",
    "204": "fat_g",
}
NDB_NUMBER_LENGTH = 5

Row = Sequence[object]


def stage_download(db: Session, download: Download) -> None:
    """Fill the `usda_*` tables, which are dropped when the transaction ends."""
    if not any(map(download.has_file, DATASET_FILES)):
        raise InvalidDownloadError(f"The download has none of {', '.join(DATASET_FILES)}")
    item_columns = {"id": "text", "usda_id": "text", "barcode": "text", "brand": "text"}
    _stage_rows(db, "usda_items", {**item_columns, "serving_grams": "float"}, _read_items(download))
    names = download.read_rows("food.csv", ["fdc_id", "description"])
    _stage_rows(db, "usda_names", {"name": "text"}, names)
    nutrient_columns = {"nutrient": "text", "amount": "float"}
    _stage_rows(db, "usda_nutrients", nutrient_columns, _read_nutrients(download))
    portion_columns = {"sequence": "float", "description": "text", "grams": "float"}
    _stage_rows(db, "usda_portions", portion_columns, _read_portions(download))


def _stage_rows(db: Session, table: str, types: Mapping[str, str], rows: Iterable[Row]) -> None:
    """Each of `rows` holds an fdc_id, then a value for each column of `types`."""
    columns = {"fdc_id": "bigint", **types}
    definitions = ", ".join(f"{name} {column_type}" for name, column_type in columns.items())
    db.execute(text(f"CREATE TEMPORARY TABLE {table} ({definitions}) ON COMMIT DROP"))
    copy_rows(db, table, list(columns), rows)
    db.execute(text(f"ANALYZE {table}"))


def _read_items(download: Download) -> Iterator[Row]:
    if download.has_file(SURVEY_FILE):
        for fdc_id, food_code in download.read_rows(SURVEY_FILE, ["fdc_id", "food_code"]):
            usda_id = f"fndds-{food_code}"
            yield fdc_id, usda_id, usda_id, None, None, None
    if download.has_file(LEGACY_FILE):
        for fdc_id, ndb_number in download.read_rows(LEGACY_FILE, ["fdc_id", "NDB_number"]):
            usda_id = f"sr-{ndb_number.zfill(NDB_NUMBER_LENGTH)}"
            yield fdc_id, usda_id, usda_id, None, None, None
    if download.has_file(BRANDED_FILE):
        yield from _read_products(download)


def _read_products(download: Download) -> Iterator[Row]:
    columns = [
        "fdc_id",
        "gtin_upc",
        "brand_name",
        "brand_owner",
        "serving_size",
        "serving_size_unit",
    ]
    for fdc_id, gtin, brand, owner, size, unit in download.read_rows(BRANDED_FILE, columns):
        if barcode := parse_gtin(gtin):
            product_id, grams = format_product_id(barcode), parse_serving_grams(size, unit)
            yield fdc_id, product_id, f"fdc-{fdc_id}", barcode, brand or owner, grams


def _read_nutrients(download: Download) -> Iterator[Row]:
    columns = ["fdc_id", "nutrient_id", "amount"]
    for fdc_id, nutrient_id, amount in download.read_rows("food_nutrient.csv", columns):
        if nutrient_id in NUTRIENT_NAMES:
            yield fdc_id, NUTRIENT_NAMES[nutrient_id], parse_number(amount)


def _read_portions(download: Download) -> Iterator[Row]:
    if not download.has_file("food_portion.csv"):
        return
    columns = ["fdc_id", "seq_num", "amount", "portion_description", "modifier", "gram_weight"]
    for row in download.read_rows("food_portion.csv", columns):
        fdc_id, sequence, amount, description, modifier, weight = row
        # Survey foods have a description. SR Legacy has an amount, and the unit as the modifier.
        if grams := parse_number(weight):
            yield fdc_id, parse_number(sequence), description or f"{amount} {modifier}", grams
