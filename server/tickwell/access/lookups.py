"""Loads the records that several subjects refer to. One outside the actor's scope is not found."""

from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.core.calendar import Period, PeriodUnit, find_first_date
from tickwell.core.errors import ApiError, ErrorCode, FieldError, NotFoundError
from tickwell.models.departments import Department
from tickwell.models.organisations import Organisation
from tickwell.models.templates import Template
from tickwell.models.users import User


def get_department(
    session: Session, *, actor: Actor, department_id: UUID, path: str = "departmentId"
) -> Department:
    """`path` names the parameter or field that holds `department_id`."""
    department = session.get(Department, department_id)
    if department is None or department.org_id != actor.org_id:
        message = f"Department {department_id} was not found"
        field = FieldError(path=path, code="unknown_department", message=message)
        raise ApiError(ErrorCode.NOT_FOUND, message, [field])
    return department


def get_template(session: Session, *, actor: Actor, template_id: UUID) -> Template:
    scope.require_manager(actor)
    template = session.get(Template, template_id)
    if template is None or template.org_id != actor.org_id:
        raise NotFoundError("Template", template_id)
    return template


def select_users() -> Select[User]:
    """Select users with their department and manager, reloading any that the session holds."""
    return (
        select(User)
        .options(joinedload(User.department), joinedload(User.manager))
        .execution_options(populate_existing=True)
    )


def get_user(session: Session, *, actor: Actor, user_id: UUID) -> User:
    user = session.scalar(
        select_users().where(User.id == user_id, User.id.in_(scope.select_scope_ids(actor)))
    )
    if user is None:
        raise NotFoundError("User", user_id)
    return user


def get_time_zone(session: Session, org_id: UUID) -> ZoneInfo:
    return ZoneInfo(session.get_one(Organisation, org_id).time_zone)


def resolve_period(
    session: Session, org_id: UUID, unit: PeriodUnit, *, day: date | None = None, now: datetime
) -> Period:
    """Return the period that contains `day`, by default today, in the organisation's time zone."""
    time_zone = get_time_zone(session, org_id)
    return Period(unit, find_first_date(unit, day or now.astimezone(time_zone).date()), time_zone)
