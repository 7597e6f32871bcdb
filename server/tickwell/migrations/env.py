"""Alembic's entry point, for both `alembic` and `python -m tickwell migrate`."""

from alembic import context
from sqlalchemy import Connection

import tickwell.application
import tickwell.digest.models  # noqa: F401 (these two imports register every model)
from tickwell.database import Base, create_database_engine
from tickwell.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
