"""The templates, users and departments. Every manager holds all of them, and no employee any."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, exists, false, select, union
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.departments.schemas import DepartmentRead
from tickwell.models.departments import Department
from tickwell.models.organisations import SyncedRecord
from tickwell.models.templates import Template
from tickwell.models.users import User
from tickwell.templates.schemas import TemplateRead
from tickwell.templates.service import serialise_template
from tickwell.users.schemas import DirectoryEntry


def build_visibility(model: type[SyncedRecord], actor: Actor, cutoff: datetime) -> Visibility:
    is_held = model.org_id == actor.org_id if actor.is_manager else false()
    return Visibility(is_held=is_held, was_held=is_held)


def select_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> Select[UUID]:
    return scope.select_manager_ids(org_id).where(exists().where(is_changed))


def select_user_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    """Every pull returns the caller's own account, so a changed user is notified too."""
    return union(select_audience_ids(org_id, is_changed), select(User.id).where(is_changed))


def read_templates(session: Session, actor: Actor, ids: Collection[UUID]) -> list[TemplateRead]:
    templates = session.scalars(select(Template).where(Template.id.in_(ids)))
    return [serialise_template(template, actor) for template in templates]


def read_users(session: Session, actor: Actor, ids: Collection[UUID]) -> list[DirectoryEntry]:
    users = session.scalars(select(User).where(User.id.in_(ids)))
    return list(map(DirectoryEntry.model_validate, users))


def read_departments(session: Session, actor: Actor, ids: Collection[UUID]) -> list[DepartmentRead]:
    departments = session.scalars(select(Department).where(Department.id.in_(ids)))
    return list(map(DepartmentRead.model_validate, departments))
