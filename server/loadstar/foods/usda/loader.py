"""Loads a FoodData Central CSV download into the food table."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import Row, text
from sqlalchemy.orm import Session

from loadstar.foods.seeding import BATCH_SIZE, upsert_foods
from loadstar.foods.types import MAX_KCAL_PER_100_G, MAX_MACROS_PER_100_G, Food, FoodKind
from loadstar.foods.usda.download import Download, ReportProgress
from loadstar.foods.usda.staging import stage_download
from loadstar.foods.usda.values import format_name, parse_portions

# USDA keeps every revision of a product, each under a higher fdc_id. The latest usable one wins.
SELECT_FOODS = text(
    """
    WITH nutrients AS (
        SELECT fdc_id,
            max(amount) FILTER (WHERE nutrient = 'kcal') AS kcal,
            max(amount) FILTER (WHERE nutrient = 'protein_g') AS protein_g,
            max(amount) FILTER (WHERE nutrient = 'carbs_g') AS carbs_g,
            max(amount) FILTER (WHERE nutrient = 'fat_g') AS fat_g
        FROM usda_nutrients GROUP BY fdc_id
    ), portions AS (
        SELECT fdc_id,
            json_agg(json_build_array(description, grams) ORDER BY sequence) AS measures
        FROM usda_portions GROUP BY fdc_id
    )
    SELECT DISTINCT ON (id) *
    FROM usda_items
    JOIN usda_names USING (fdc_id)
    JOIN nutrients USING (fdc_id)
    LEFT JOIN portions USING (fdc_id)
    WHERE trim(name) <> '' AND kcal <= :max_kcal AND protein_g + carbs_g + fat_g <= :max_macros
    ORDER BY id, fdc_id DESC
    """
).bindparams(max_kcal=MAX_KCAL_PER_100_G, max_macros=MAX_MACROS_PER_100_G)


@dataclass(frozen=True)
class LoadResult:
    usable_count: int
    changed_count: int
    # Foods with no name, or with missing or impossible nutrients in every revision.
    skipped_count: int


def load_download(db: Session, path: Path, report_progress: ReportProgress) -> LoadResult:
    """Upsert the foods at `path`, or raise InvalidDownloadError. Commit before another call."""
    stage_download(db, Download(path, report_progress))
    total_count = db.execute(text("SELECT count(DISTINCT id) FROM usda_items")).scalar_one()
    usable_count = changed_count = 0
    rows = db.execute(SELECT_FOODS, execution_options={"stream_results": True})
    for batch in rows.partitions(BATCH_SIZE):
        changed_count += upsert_foods(db, map(_create_food, batch), is_bundled=False)
        usable_count += len(batch)
        report_progress(f"foods: wrote {usable_count:,} of {total_count:,}")
    db.execute(text("ANALYZE foods"))
    return LoadResult(usable_count, changed_count, skipped_count=total_count - usable_count)


def _create_food(row: Row[Any]) -> Food:
    measures = [("1 serving", row.serving_grams)] if row.serving_grams else row.measures or []
    return Food(
        id=row.id,
        kind=FoodKind.PRODUCT if row.barcode else FoodKind.FOOD,
        name=format_name(row.name),
        kcal=row.kcal,
        protein_g=row.protein_g,
        carbs_g=row.carbs_g,
        fat_g=row.fat_g,
        portions=parse_portions(measures),
        brand=format_name(row.brand or "") or None,
        barcode=row.barcode,
        usda_id=row.usda_id,
    )
