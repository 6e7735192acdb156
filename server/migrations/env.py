"""The Alembic environment. The URL comes from the caller's attributes or from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the application registers every domain's tables on `Base.metadata`.
import loadstar.app  # noqa: F401
from loadstar.core.database import Base
from loadstar.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

if context.is_offline_mode():
    context.configure(url=database_url, target_metadata=Base.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
