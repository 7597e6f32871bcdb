"""Creates and drops the database that DATABASE_URL names: `python -m dev.databases create`."""

from pathlib import Path

import psycopg
import typer
from sqlalchemy import make_url, text

from tickwell.core.database import create_database_engine
from tickwell.core.settings import DatabaseSettings
from tickwell.migrations import upgrade_database

cli = typer.Typer()


def run_maintenance_command(command: str, *, if_exists: bool) -> None:
    """Run `command`, with {name} as the database, if the database's existence is `if_exists`."""
    url = make_url(DatabaseSettings().database_url)
    engine = create_database_engine(
        url.set(database="postgres").render_as_string(hide_password=False)
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        database_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if (url.database in database_names) == if_exists:
            name = engine.dialect.identifier_preparer.quote(url.database)
            connection.execute(text(command.format(name=name)))
    engine.dispose()


@cli.command("create")
def create_migrated_database(dump_path: Path | None = None) -> None:
    """Create the database, run the SQL file `dump_path` in it if given, and migrate it."""
    run_maintenance_command("CREATE DATABASE {name}", if_exists=False)
    if dump_path:
        with psycopg.connect(DatabaseSettings().database_url) as dump_connection:
            dump_connection.execute(dump_path.read_bytes())
    with create_database_engine(DatabaseSettings().database_url).begin() as connection:
        upgrade_database(connection)


@cli.command("drop")
def drop_database() -> None:
    run_maintenance_command("DROP DATABASE {name} WITH (FORCE)", if_exists=True)


if __name__ == "__main__":
    cli()
