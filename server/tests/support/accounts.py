"""Factories for organisations, departments and users."""

from sqlalchemy.orm import Session

from tests.support.api import activate_account, generate_id, generate_password, parse_success
from tickwell.organisations import service
from tickwell.organisations.schemas import OrganisationCreate


def create_organisation(client, *, name, time_zone="Europe/Berlin"):
    """Return the signed-in admin of a new organisation."""
    data = OrganisationCreate(
        name=name,
        time_zone=time_zone,
        admin_login=generate_id(),
        admin_name=f"Admin of {name}",
        temporary_password=generate_password(),
    )
    with Session(client.app.state.engine) as session, session.begin():
        service.create_organisation(session, data=data)
    return activate_account(client, data.admin_login, data.temporary_password)


def create_department(creator, name):
    return parse_success(creator.post("/departments", id=generate_id(), name=name))


def build_user(**fields):
    return {
        "id": generate_id(),
        "displayName": "New User",
        "login": generate_id(),
        "temporaryPassword": generate_password(),
        "role": "employee",
    } | fields


def create_user(creator, **fields):
    body = build_user(**fields)
    parse_success(creator.post("/users", **body))
    return activate_account(creator.client, body["login"], body["temporaryPassword"])


def create_absence(manager, user, start_date, end_date=None):
    body = {"id": generate_id(), "startDate": start_date, "endDate": end_date or start_date}
    return parse_success(manager.post(f"/users/{user.id}/absences", **body))
