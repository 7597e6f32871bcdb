"""The templates, users and departments. Every manager holds all of them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, exists, false, select, union
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.departments.schemas import DepartmentRead
from tickwell.forms.content import OnDemand
from tickwell.models.departments import Department
from tickwell.models.organisations import SyncedRecord
from tickwell.models.templates import Template, TemplateStatus, TemplateVersion
from tickwell.models.users import User
from tickwell.templates.schemas import TemplateRead
from tickwell.templates.service import serialise_template
from tickwell.users.schemas import DirectoryEntry


def build_visibility(model: type[SyncedRecord], actor: Actor, cutoff: datetime) -> Visibility:
    is_held = model.org_id == actor.org_id if actor.is_manager else false()
    return Visibility(is_held=is_held, was_held=is_held)


WAS_OPEN_TO_EVERYONE = exists().where(
    TemplateVersion.template_id == Template.id, TemplateVersion.on_demand == OnDemand.EVERYONE
)


def build_template_visibility(actor: Actor, cutoff: datetime) -> Visibility:
    """An employee holds the templates that they can start on demand."""
    if actor.is_manager:
        return build_visibility(Template, actor, cutoff)
    return Visibility(
        is_held=(Template.on_demand == OnDemand.EVERYONE)
        & (Template.status == TemplateStatus.PUBLISHED),
        was_held=(Template.org_id == actor.org_id) & WAS_OPEN_TO_EVERYONE,
    )


def select_template_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    reaches_everyone = exists().where(is_changed, WAS_OPEN_TO_EVERYONE)
    return union(
        select_audience_ids(org_id, is_changed),
        select(User.id).where(User.org_id == org_id, reaches_everyone),
    )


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
    return list(map(DirectoryEntry.from_record, users))


def read_departments(session: Session, actor: Actor, ids: Collection[UUID]) -> list[DepartmentRead]:
    departments = session.scalars(select(Department).where(Department.id.in_(ids)))
    return list(map(DepartmentRead.from_record, departments))
