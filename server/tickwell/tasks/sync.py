"""What the sync registry needs to know about tasks."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Uuid, func, select, tuple_, union
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.access.task_scope import (
    EXAMINATION_TYPES,
    build_assignment_condition,
    build_involvement_condition,
)
from tickwell.access.visibility import Visibility
from tickwell.core.changes import RecordWrite
from tickwell.core.errors import NotFoundError
from tickwell.core.schemas import Schema
from tickwell.forms.content import TemplateVersionRead
from tickwell.models.snapshots import LATE_KINDS, Snapshot
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateVersion
from tickwell.tasks.conditions import build_fillable_condition
from tickwell.tasks.examination_access import hide_key
from tickwell.tasks.on_demand import apply_author_settings, start_task
from tickwell.tasks.queries import load_tasks
from tickwell.tasks.schemas import TaskRead
from tickwell.tasks.submission import apply_task_write, require_involvement
from tickwell.tasks.survey_responses import resolve_target
from tickwell.tasks.writes import TaskWrite


def build_visibility(actor: Actor, cutoff: datetime) -> Visibility:
    is_recent = build_fillable_condition(cutoff) | (Task.updated_at >= cutoff)
    is_certificate = Task.type.in_(EXAMINATION_TYPES) & Task.passed.is_(True)
    return Visibility(
        is_held=build_assignment_condition(actor.id) & (is_recent | is_certificate),
        was_held=(Task.org_id == actor.org_id) & build_involvement_condition(actor.id),
    )


def select_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    user_ids = func.array_append(Task.member_ids + Task.former_member_ids, Task.assignee_id)
    assignee_ids = select(func.unnest(user_ids, type_=Uuid)).where(is_changed)
    is_listed_change = Task.draft_revision.is_distinct_from(Task.revision)
    observer_ids = scope.select_observer_ids(org_id, assignee_ids.where(is_listed_change))
    return union(assignee_ids, observer_ids)


def serialise_held_tasks(tasks: Iterable[Task], actor: Actor) -> list[TaskRead]:
    return [TaskRead.from_record(task) for task in tasks if task.is_assigned_to(actor.id)]


def read_records(session: Session, actor: Actor, task_ids: Collection[UUID]) -> list[TaskRead]:
    return serialise_held_tasks(load_tasks(session, actor=actor, task_ids=task_ids).values(), actor)


def read_first_versions(
    session: Session, task_ids: Sequence[UUID]
) -> dict[UUID, TemplateVersionRead]:
    """Return each template version that the tasks use, by the id of the first task that uses it."""
    statement = select(Task.id, Task.template_id, Task.template_version).where(
        Task.id.in_(task_ids)
    )
    keys = {
        task_id: (template_id, version)
        for task_id, template_id, version in session.execute(statement)
    }
    first_ids = {keys[task_id]: task_id for task_id in reversed(task_ids)}
    is_used = tuple_(TemplateVersion.template_id, TemplateVersion.version).in_(first_ids)
    rows = session.scalars(select(TemplateVersion).where(is_used))
    versions = list(map(TemplateVersionRead.from_record, rows))
    for version in versions:
        hide_key(version)
    return {first_ids[version.template_id, version.version]: version for version in versions}


def apply_writes(context: WriteContext, writes: Sequence[TaskWrite]) -> list[TaskRead]:
    """Load the tasks of all writes at once, so that the number of queries is fixed."""
    task_ids = [write.parent_task_id or write.record_id for write in writes]
    tasks = load_tasks(
        context.session, actor=context.actor, task_ids=task_ids, includes_former=True
    )
    get_named_ids = attrgetter("assignee_id", "subject_department_id")
    loaded_ids = {task: get_named_ids(task) for task in tasks.values()}
    for task_id, write in zip(task_ids, writes, strict=True):
        if task_id not in tasks:
            if write.parent_task_id:
                raise NotFoundError("Task", task_id)
            tasks[task_id] = start_task(context, write)
        require_involvement(tasks[task_id], context.actor)
        task = resolve_target(context, tasks[task_id], write)
        apply_author_settings(context, task, write)
        apply_task_write(context, task, write)
        context.session.add(task)
    # The names in any other task are not loaded, or are out of date.
    current_tasks = (task for task, ids in loaded_ids.items() if get_named_ids(task) == ids)
    return serialise_held_tasks(current_tasks, context.actor)


def find_late_write_ids(
    session: Session, actor: Actor, writes: Sequence[RecordWrite], records: Mapping[UUID, Schema]
) -> set[UUID | None]:
    """Return the writes that only joined their task's history. `records` is keyed by write id."""
    candidate_ids = [
        write.write_id
        for write in writes
        if isinstance(write, TaskWrite)
        and isinstance(task := records.get(write.write_id), TaskRead)
        and (task.reviews if write.submission else task.submissions)
    ]
    if not candidate_ids:
        return set()
    is_late = Snapshot.write_id.in_(candidate_ids) & Snapshot.kind.in_(LATE_KINDS)
    return set(
        session.scalars(select(Snapshot.write_id).where(Snapshot.author_id == actor.id, is_late))
    )
