"""Alembic environment. Migrates DATABASE_URL, or the `database_url` attribute of the config."""

from alembic import context

# Importing the models registers their tables in Base.metadata.
import castmark.catalog.models
import castmark.sales.models  # noqa: F401
from castmark.database import Base, create_database_engine
from castmark.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
