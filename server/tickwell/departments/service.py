from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_department
from tickwell.access.revisions import advance_revision, begin_write, delete_synced_record
from tickwell.access.scope import Actor
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
)
from tickwell.core.pagination import PageQuery, fetch_page
from tickwell.core.schemas import Page
from tickwell.core.text_folding import fold_text
from tickwell.departments.schemas import DepartmentCreate, DepartmentRead, DepartmentSummary
from tickwell.models.departments import Department
from tickwell.models.users import User
from tickwell.recurrence.cascades import detach_department


def list_departments(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[DepartmentSummary]:
    scope.require_manager(actor)
    sort_key = (Department.folded_name, Department.id)
    department_ids, next_cursor = fetch_page(
        session,
        select(Department.id).where(Department.org_id == actor.org_id),
        query=query,
        sort_key=sort_key,
    )
    is_in_scope = User.id.in_(scope.select_scope_ids(actor))
    rows = session.execute(
        select(
            Department.id,
            Department.name,
            Department.revision,
            func.count(User.id).label("member_count"),
            func.count().filter(User.active).label("active_count"),
            func.count().filter(User.active, is_in_scope).label("assignable_count"),
        )
        .outerjoin(User)
        .where(Department.id.in_(department_ids))
        .group_by(Department.id)
        .order_by(*sort_key)
    )
    return Page(items=list(map(DepartmentSummary.from_record, rows)), next_cursor=next_cursor)


def require_unique_name(session: Session, *, org_id: UUID, department_id: UUID, name: str) -> None:
    has_same_name = exists().where(
        Department.org_id == org_id,
        Department.id != department_id,
        Department.folded_name == fold_text(name),
    )
    if session.scalar(select(has_same_name)):
        raise InvalidFieldError("name", "name_taken", f"A department named {name!r} exists")


def create_department(session: Session, *, actor: Actor, data: DepartmentCreate) -> DepartmentRead:
    scope.require_manager(actor)
    revision = advance_revision(session, actor.org_id)
    department = session.get(Department, data.id)
    if department is None:
        require_unique_name(session, org_id=actor.org_id, department_id=data.id, name=data.name)
        department = Department(id=data.id, org_id=actor.org_id, revision=revision, name=data.name)
        session.add(department)
    elif department.org_id != actor.org_id:
        raise IdConflictError(data.id)
    return DepartmentRead.from_record(department)


def rename_department(
    session: Session, *, actor: Actor, department_id: UUID, name: str
) -> DepartmentRead:
    scope.require_admin(actor)
    revision = advance_revision(session, actor.org_id)
    department = get_department(session, actor=actor, department_id=department_id)
    require_unique_name(session, org_id=actor.org_id, department_id=department_id, name=name)
    department.name = name
    department.revision = revision
    return DepartmentRead.from_record(department)


def delete_department(
    session: Session, *, actor: Actor, department_id: UUID, now: datetime
) -> None:
    scope.require_admin(actor)
    context = begin_write(session, actor, now)
    department = get_department(session, actor=actor, department_id=department_id)
    if session.scalar(select(exists().where(User.department_id == department_id))):
        raise ApiError(ErrorCode.DEPARTMENT_NOT_EMPTY, f"Department {department_id} has members")
    detach_department(context, department_id)
    delete_synced_record(session, department, revision=context.revision)
