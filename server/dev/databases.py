"""Creation and migration of local databases, for development, tests and benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from loadstar.core.database import CONNECT_TIMEOUT_SECONDS
from loadstar.core.settings import DatabaseSettings

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"
# With no host or role, libpq uses the local socket and the operating system's user name.
DEFAULT_DATABASE_URL = "postgresql:///loadstar_dev"


class LocalDatabaseSettings(DatabaseSettings):
    database_url: str = DEFAULT_DATABASE_URL


class DatabaseUnreachableError(Exception):
    def __init__(self, database_url: str, cause: OperationalError) -> None:
        redacted_url = make_url(database_url).set(drivername="postgresql", query={})
        super().__init__(
            f"Cannot connect to PostgreSQL at {redacted_url}\n\n{cause.orig}\n\n"
            "Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env, such as\n"
            "  DATABASE_URL=postgresql://user:password@localhost:5432/loadstar_dev\n"
            "If your role does not exist, create it with\n"
            '  sudo -u postgres createuser --createdb "$USER"'
        )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    with _connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            connection.execute(text(f"CREATE DATABASE {_quote_name(connection, database_url)}"))


def drop_database(database_url: str) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        name = _quote_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the DATABASE_URL server, then drop it."""
    server_url = make_url(LocalDatabaseSettings().database_url)
    url = server_url.set(database=f"loadstar_tmp_{uuid.uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _connect_to_maintenance_database(database_url: str) -> Connection:
    engine = create_engine(
        make_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        raise DatabaseUnreachableError(database_url, error) from error


def _quote_name(connection: Connection, database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must include a database name")
    return connection.dialect.identifier_preparer.quote_identifier(name)
