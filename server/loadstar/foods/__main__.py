"""Writes the bundled foods, then any FoodData Central downloads, to the DATABASE_URL database."""

import argparse
import logging
import sys
from pathlib import Path

from loadstar.core.database import Database
from loadstar.core.settings import DatabaseSettings
from loadstar.foods.seeding import refresh_search_terms, seed_foods
from loadstar.foods.usda.download import InvalidDownloadError
from loadstar.foods.usda.loader import load_download

logger = logging.getLogger(__name__)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m loadstar.foods", description=__doc__)
    parser.add_argument(
        "downloads", nargs="*", type=Path, help="a CSV download, as a ZIP file or a directory"
    )
    arguments = parser.parse_args()
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    database = Database(DatabaseSettings())

    with database.session_factory.begin() as db:
        logger.info("Bundled foods and products: %d rows changed", seed_foods(db))
        logger.info("Search terms: %d rows changed", refresh_search_terms(db))
    for path in arguments.downloads:
        try:
            with database.session_factory.begin() as db:
                result = load_download(db, path, logger.info)
        except InvalidDownloadError as error:
            sys.exit(f"Nothing was loaded from {path}: {error}")
        logger.info(
            "%s: %d foods, %d rows changed, %d foods skipped for missing or impossible values",
            path,
            result.usable_count,
            result.changed_count,
            result.skipped_count,
        )


if __name__ == "__main__":
    main()
