"""Alembic's entry point, for both `alembic` and `python -m tickwell migrate`."""

from alembic import context
from sqlalchemy import Connection

from tickwell.core.database import create_database_engine
from tickwell.core.settings import DatabaseSettings
from tickwell.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
