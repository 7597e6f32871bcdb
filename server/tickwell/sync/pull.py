"""Reads the changes since a cursor. The caller provides a REPEATABLE READ transaction."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, or_, select, union_all
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from tickwell import limits
from tickwell.departments.models import Department
from tickwell.organisations.models import Organisation, SyncedRecord
from tickwell.scope import Actor
from tickwell.shifts.models import Shift
from tickwell.shifts.queries import IS_SHIFT_OPEN, SHIFT_LOAD_OPTIONS
from tickwell.sync.models import Tombstone
from tickwell.sync.schemas import PullResponse
from tickwell.tasks.conditions import IS_TASK_OPEN
from tickwell.tasks.models import Task
from tickwell.tasks.queries import FULL_LOAD_OPTIONS
from tickwell.tech_requests.models import TechRequest
from tickwell.tech_requests.queries import REQUEST_LOAD_OPTIONS, build_request_scope_condition
from tickwell.templates.answer_keys import serialise_template, serialise_version
from tickwell.templates.models import Template
from tickwell.users.models import User
from tickwell.users.queries import read_current_user

# Every manager holds all of the organisation's rows of these models.
MANAGER_MODELS = (Template, User, Department, Tombstone)


PulledRecord = SyncedRecord | Tombstone
RecordT = TypeVar("RecordT", Task, Shift, TechRequest, Template, User, Department, Tombstone)
Conditions = dict[type[PulledRecord], ColumnElement[bool]]


def build_visibility_conditions(actor: Actor, *, since: int, now: datetime) -> Conditions:
    """Map each model that the actor's phone holds to the condition for its changed rows."""
    cutoff = now - timedelta(days=limits.SYNCED_HISTORY_DAYS)
    conditions: Conditions = {
        Task: and_(Task.assignee_id == actor.id, or_(IS_TASK_OPEN, Task.updated_at >= cutoff)),
        Shift: and_(Shift.user_id == actor.id, or_(IS_SHIFT_OPEN, Shift.updated_at >= cutoff)),
        TechRequest: and_(
            build_request_scope_condition(actor),
            or_(TechRequest.closed_at.is_(None), TechRequest.updated_at >= cutoff),
        ),
    }
    if actor.is_manager:
        for model in MANAGER_MODELS:
            conditions[model] = model.org_id == actor.org_id
    return {model: condition & (model.revision > since) for model, condition in conditions.items()}


def find_page_end(session: Session, conditions: Conditions) -> int | None:
    """Return the revision at which the page is full, or None if all changes fit."""
    revisions = union_all(
        *(select(model.revision).where(condition) for model, condition in conditions.items())
    ).subquery()
    page_end: int | None = session.scalar(
        select(revisions).order_by("revision").offset(limits.MAX_PAGE_SIZE - 1).limit(1)
    )
    return page_end


def list_invisible_ids(
    session: Session, conditions: Conditions, *, actor: Actor, since: int, until: int
) -> list[UUID]:
    """List the changed records that have expired, and the requests that were reassigned."""
    candidates = {
        Task: Task.assignee_id == actor.id,
        Shift: Shift.user_id == actor.id,
        TechRequest: and_(
            TechRequest.org_id == actor.org_id,
            build_request_scope_condition(actor)
            | (any_(TechRequest.former_assignee_ids) == actor.id),
        ),
    }
    statements = [
        select(model.id).where(
            is_candidate, model.revision.between(since + 1, until), conditions[model].is_not(True)
        )
        for model, is_candidate in candidates.items()
    ]
    return list(session.scalars(union_all(*statements)))


def pull_changes(session: Session, *, actor: Actor, since: int, now: datetime) -> PullResponse:
    organisation = session.get_one(Organisation, actor.org_id)
    conditions: Conditions = {}
    until = organisation.revision
    if since < until:
        conditions = build_visibility_conditions(actor, since=since, now=now)
        until = find_page_end(session, conditions) or until

    def fetch_records(model: type[RecordT], *options: ORMOption) -> list[RecordT]:
        if model not in conditions:
            return []
        statement = select(model).where(conditions[model], model.revision <= until)
        return list(session.scalars(statement.options(*options)).unique())

    tasks = fetch_records(Task, *FULL_LOAD_OPTIONS)
    removed_ids = [tombstone.record_id for tombstone in fetch_records(Tombstone)]
    if conditions and since > 0:
        removed_ids += list_invisible_ids(
            session, conditions, actor=actor, since=since, until=until
        )
    versions = {task.template for task in tasks}
    return PullResponse.model_validate(
        {
            "cursor": str(until),
            "has_more": until < organisation.revision,
            "server_time": now,
            "organisation": organisation,
            "tasks": tasks,
            "template_versions": [
                serialise_version(version, can_see_key=False) for version in versions
            ],
            "templates": [
                serialise_template(template, actor) for template in fetch_records(Template)
            ],
            "shifts": fetch_records(Shift, *SHIFT_LOAD_OPTIONS),
            "requests": fetch_records(TechRequest, *REQUEST_LOAD_OPTIONS),
            "users": fetch_records(User),
            "departments": fetch_records(Department),
            "removed_ids": removed_ids,
            "user": read_current_user(session, actor.id),
        }
    )
