"""The declarative base, the connection pool and the per-request transaction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated

import anyio
from fastapi import Depends
from sqlalchemy import DateTime, MetaData, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker
from starlette.requests import HTTPConnection

from loadstar.core.errors import DomainError
from loadstar.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map = {datetime: DateTime(timezone=True)}  # noqa: RUF012 (never mutated)


class Database:
    """A connection pool. It opens no connection until the first query."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        )
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        # Requests wait for a connection here, on the event loop. If they waited in the pool, they
        # could occupy every worker thread and deadlock the requests that hold the connections.
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[Session]:
        """Yield a session, then commit it, or roll it back if the block raises."""
        async with self._semaphore:
            session = self.session_factory()
            should_commit = False
            try:
                yield session
                should_commit = True
            except DomainError as error:
                should_commit = error.commits_transaction
                raise
            finally:
                with anyio.CancelScope(shield=True):
                    await anyio.to_thread.run_sync(_end_transaction, session, should_commit)


def _end_transaction(session: Session, should_commit: bool) -> None:
    with session:
        if should_commit:
            session.commit()


# Dependencies that do no I/O are `async`, because FastAPI runs each `def` one in a worker thread.
async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_database_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    database = await get_database(connection)
    async with database.open_transaction() as session:
        yield session


AppDatabase = Annotated[Database, Depends(get_database)]

# With scope="function" the commit completes before the response is sent, so a client never
# receives a success for a write that is not yet visible or that fails to commit.
DatabaseSession = Annotated[Session, Depends(get_database_session, scope="function")]
