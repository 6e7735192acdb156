"""The development entry: `python -m dev` creates, migrates and seeds the database, then serves."""

import argparse
import sys

import uvicorn

from dev.app import DevSettings
from dev.databases import DatabaseUnreachableError, create_database_if_missing, migrate_database
from dev.seed import seed_test_logins
from loadstar.core.clock import SystemClock
from loadstar.core.database import Database
from loadstar.foods.seeding import seed_foods

DEFAULT_PORT = 8000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API.")
    parser.add_argument("--port", type=int, default=DEFAULT_PORT, help="default: %(default)s")
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    parser.add_argument(
        "--lan",
        action="store_true",
        help="listen on every interface, which opens the test logins to the local network",
    )
    return parser.parse_args()


def prepare_database(settings: DevSettings) -> None:
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    database = Database(settings)
    with database.session_factory() as db:
        seed_foods(db)
        seed_test_logins(db, settings.media_directory, SystemClock().now())
        db.commit()
    database.engine.dispose()


def main() -> None:
    arguments = parse_arguments()
    try:
        prepare_database(DevSettings())
    except DatabaseUnreachableError as error:
        sys.exit(str(error))

    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host="0.0.0.0" if arguments.lan else "127.0.0.1",  # noqa: S104 (only with --lan)
        port=arguments.port,
        reload=arguments.reload,
        reload_dirs=["dev", "loadstar"] if arguments.reload else None,
    )


if __name__ == "__main__":
    main()
