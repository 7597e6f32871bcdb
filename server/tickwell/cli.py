"""Operator commands. All but export-openapi read DATABASE_URL."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tickwell.access import login_sessions
from tickwell.access.passwords import generate_temporary_password
from tickwell.application import create_api
from tickwell.core import limits
from tickwell.core.clock import get_current_time
from tickwell.core.database import create_database_engine
from tickwell.core.errors import ApiError
from tickwell.core.settings import DatabaseSettings
from tickwell.migrations import upgrade_database
from tickwell.organisations import service as organisations
from tickwell.organisations.schemas import OrganisationCreate

cli = typer.Typer(help=__doc__, no_args_is_help=True, add_completion=False)

RequiredOption = Annotated[str, typer.Option()]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Run a command in one transaction, and print an expected failure as one message."""
    try:
        engine = create_database_engine(DatabaseSettings().database_url)
    except ValidationError:
        exit_with_error("DATABASE_URL must be set to a postgresql:// address")
    try:
        with Session(engine) as session, session.begin():
            yield session
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except OperationalError as error:
        exit_with_error(str(error.orig))
    except ApiError as error:
        exit_with_error(str(error))
    finally:
        engine.dispose()


@cli.command("migrate")
def migrate_database() -> None:
    """Apply all pending database migrations."""
    with open_transaction() as session:
        upgrade_database(session.connection())
    typer.echo("The database schema is up to date.")


@cli.command()
def create_organisation(
    name: RequiredOption,
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/Berlin.")],
    admin_login: RequiredOption,
    admin_name: RequiredOption,
) -> None:
    """Create an empty organisation and print its admin's temporary password."""
    password = generate_temporary_password()
    with open_transaction() as session:
        data = OrganisationCreate(
            name=name,
            time_zone=time_zone,
            admin_login=admin_login,
            admin_name=admin_name,
            temporary_password=password,
        )
        org_id = organisations.create_organisation(session, data=data).org_id
    typer.echo(f"Created organisation {org_id}.")
    typer.echo(f"Temporary password for {data.admin_login}: {password}")


@cli.command()
def list_organisations() -> None:
    """Print the id, state, time zone and name of each organisation."""
    with open_transaction() as session:
        for organisation in organisations.list_organisations(session):
            state = "active" if organisation.active else "inactive"
            typer.echo(f"{organisation.id}\t{state}\t{organisation.time_zone}\t{organisation.name}")


@cli.command()
def deactivate_organisation(org_id: UUID) -> None:
    """Refuse the organisation's users. Their phones sign out at the next sync."""
    with open_transaction() as session:
        organisations.set_organisation_active(session, org_id=org_id, active=False)
    typer.echo(f"Deactivated organisation {org_id}.")


@cli.command()
def reactivate_organisation(org_id: UUID) -> None:
    """Let the organisation's users sign in again."""
    with open_transaction() as session:
        organisations.set_organisation_active(session, org_id=org_id, active=True)
    typer.echo(f"Reactivated organisation {org_id}.")


@cli.command()
def reset_admin_password(login: str) -> None:
    """Give an admin a new temporary password and print it."""
    password = generate_temporary_password()
    with open_transaction() as session:
        organisations.reset_admin_password(
            session, login=login, temporary_password=password, now=get_current_time()
        )
    typer.echo(f"Temporary password for {login}: {password}")


@cli.command()
def revoke_login_sessions(
    login: Annotated[str | None, typer.Option(help="Revoke those of this user.")] = None,
    all_users: Annotated[bool, typer.Option("--all", help="Revoke those of all users.")] = False,
) -> None:
    """Sign phones out. They keep their unsent work."""
    if all_users == (login is not None):
        exit_with_error("Pass exactly one of --login and --all")
    with open_transaction() as session:
        user_id = None if login is None else organisations.get_user_by_login(session, login).id
        revoked_count = login_sessions.revoke_login_sessions(
            session, user_id=user_id, now=get_current_time()
        )
    typer.echo(f"Revoked login sessions: {revoked_count}")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document, with the size limits under `x-limits`."""
    limit_values = {name: value for name, value in vars(limits).items() if name.isupper()}
    document = create_api().openapi() | {"x-limits": limit_values}
    output_path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
