"""Fails when the models and the migrations differ: `python -m dev.check_migrations`."""

import sys

from alembic import command
from alembic.util import CommandError

from dev.databases import DatabaseUnreachableError, create_alembic_config, create_temporary_database


def main() -> None:
    try:
        with create_temporary_database() as database_url:
            command.check(create_alembic_config(database_url))
    except (CommandError, DatabaseUnreachableError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
