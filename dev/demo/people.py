"""The staff of Harbour Kitchen, a fictional restaurant."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.departments.schemas import DepartmentCreate
from tickwell.departments.service import create_department
from tickwell.models.users import Role, User
from tickwell.organisations.schemas import OrganisationCreate
from tickwell.organisations.service import create_organisation
from tickwell.users.schemas import UserCreate
from tickwell.users.service import create_user

DEMO_PASSWORD = "harbour-demo"
ADMIN_LOGIN = "olivia"


@dataclass(frozen=True)
class Person:
    name: str
    department: str
    manager_login: str
    role: Role = Role.EMPLOYEE
    # The probability that an answer fails; lateness and missed tasks scale with it.
    failure_rate: float = 0.05


PEOPLE = {
    "marta": Person("Marta Okafor", "Kitchen", ADMIN_LOGIN, Role.MANAGER, 0.12),
    "daniel": Person("Daniel Fischer", "Front of house", ADMIN_LOGIN, Role.MANAGER),
    "ana": Person("Ana Ruiz", "Kitchen", "marta", failure_rate=0.07),
    "priya": Person("Priya Nair", "Kitchen", "marta", failure_rate=0.02),
    "jun": Person("Jun Li", "Kitchen", "marta", failure_rate=0.16),
    "tom": Person("Tom Becker", "Maintenance", "marta", failure_rate=0.09),
    "sam": Person("Sam Kowalski", "Front of house", "daniel", failure_rate=0.22),
    "leila": Person("Leila Haddad", "Front of house", "daniel", failure_rate=0.04),
}


def create_people(session: Session, *, time_zone: str, now: datetime) -> dict[str, Actor]:
    """Create the organisation and its users, and return the users by login."""
    organisation = OrganisationCreate(
        name="Harbour Kitchen",
        time_zone=time_zone,
        admin_login=ADMIN_LOGIN,
        admin_name="Olivia Grant",
        temporary_password=DEMO_PASSWORD,
    )
    admin_user = create_organisation(session, data=organisation)
    admin = Actor.from_user(admin_user)
    actors = {ADMIN_LOGIN: admin}
    department_ids: dict[str, UUID] = {}
    for login, person in PEOPLE.items():
        department_id = department_ids.setdefault(person.department, uuid4())
        create_department(
            session, actor=admin, data=DepartmentCreate(id=department_id, name=person.department)
        )
        user = UserCreate(
            id=uuid4(),
            display_name=person.name,
            login=login,
            temporary_password=DEMO_PASSWORD,
            role=person.role,
            department_id=department_id,
            manager_id=actors[person.manager_login].id,
        )
        create_user(
            session, actor=admin, data=user, password_hash=admin_user.password_hash, now=now
        )
        actors[login] = Actor.from_user(session.get_one(User, user.id))

    session.execute(
        update(User).where(User.org_id == admin.org_id).values(password_change_required=False)
    )
    return actors
