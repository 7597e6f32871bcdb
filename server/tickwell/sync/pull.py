"""Reads the changes since a cursor. The caller provides a REPEATABLE READ transaction."""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, and_, or_, select, union_all
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from tickwell import limits
from tickwell.departments.models import Department
from tickwell.organisations.models import Organisation
from tickwell.scope import Actor
from tickwell.sync.models import Tombstone
from tickwell.sync.schemas import PullResponse
from tickwell.tasks.models import OPEN_STATUSES, Task
from tickwell.tasks.queries import FULL_LOAD_OPTIONS
from tickwell.templates.models import Template
from tickwell.users.models import User
from tickwell.users.queries import read_current_user

# Every manager holds all of the organisation's rows of these models.
MANAGER_MODELS = (Template, User, Department, Tombstone)

PulledRecord = Task | Template | User | Department | Tombstone
RecordT = TypeVar("RecordT", Task, Template, User, Department, Tombstone)
Conditions = dict[type[PulledRecord], ColumnElement[bool]]


def build_visibility_conditions(actor: Actor, *, since: int, now: datetime) -> Conditions:
    """Map each model that the actor's phone holds to the condition for its changed rows."""
    is_open = and_(Task.status.in_(OPEN_STATUSES), Task.cancelled_at.is_(None))
    is_recent = Task.updated_at >= now - timedelta(days=limits.SYNCED_HISTORY_DAYS)
    conditions: Conditions = {Task: and_(Task.assignee_id == actor.id, or_(is_open, is_recent))}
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
        return list(session.scalars(statement.options(*options)))

    tasks = fetch_records(Task, *FULL_LOAD_OPTIONS)
    removed_ids = [tombstone.record_id for tombstone in fetch_records(Tombstone)]
    if conditions and since > 0:
        # Tasks that closed and left the synced history while the phone was offline.
        removed_ids += session.scalars(
            select(Task.id).where(
                Task.assignee_id == actor.id,
                Task.revision.between(since + 1, until),
                ~conditions[Task],
            )
        )
    return PullResponse.model_validate(
        {
            "cursor": str(until),
            "has_more": until < organisation.revision,
            "server_time": now,
            "organisation": organisation,
            "tasks": tasks,
            "template_versions": {task.template for task in tasks},
            "templates": fetch_records(Template),
            "users": fetch_records(User),
            "departments": fetch_records(Department),
            "removed_ids": removed_ids,
            "user": read_current_user(session, actor.id),
        }
    )
