from collections.abc import Collection, Iterator
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, bindparam, func, select
from sqlalchemy.orm import Session, joinedload, load_only, undefer_group

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import (
    build_assignment_condition,
    build_involvement_condition,
    build_reviewable_condition,
    build_task_read_condition,
    build_task_scope_condition,
    can_manage_task,
)
from tickwell.core.calendar import PeriodUnit
from tickwell.core.errors import NotFoundError
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.forms.content import TemplateVersionRead
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.names import NAME_GROUP
from tickwell.models.photos import Photo
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateVersion
from tickwell.tasks.conditions import (
    COUNTS_FOR_TEAM,
    LISTED_AT,
    build_counted_condition,
    build_next_only_condition,
    build_retake_condition,
    build_status_condition,
)
from tickwell.tasks.examination_access import protect_task
from tickwell.tasks.schemas import TaskDetail, TaskListItem, TaskQuery, TaskRead, TaskSummary
from tickwell.tasks.snapshots import read_snapshots
from tickwell.tech_requests.queries import list_task_tech_requests

SUMMARY_COLUMNS = [
    column.class_attribute
    for column in Task.__mapper__.column_attrs
    if column.key in TaskSummary.model_fields
]
SUMMARY_LOAD_OPTIONS = (
    load_only(*SUMMARY_COLUMNS, Task.started_at, raiseload=True),
    joinedload(Task.template, innerjoin=True).load_only(
        TemplateVersion.name, TemplateVersion.time_limit_min, TemplateVersion.valid_months
    ),
)
FULL_LOAD_OPTIONS = (
    undefer_group(NAME_GROUP),
    joinedload(Task.template, innerjoin=True),
    joinedload(Task.submissions),
    joinedload(Task.reviews).undefer_group(NAME_GROUP),
)


def select_summaries(actor: Actor) -> Select[Task]:
    """Select the tasks in the actor's scope, with what TaskSummary needs."""
    return select(Task).options(*SUMMARY_LOAD_OPTIONS).where(build_task_scope_condition(actor))


@lru_cache(maxsize=scope.ACTOR_CACHE_SIZE)
def select_full_tasks(actor: Actor, *, includes_former: bool) -> Select[Task]:
    is_allowed = build_task_read_condition(actor)
    if includes_former:
        is_allowed |= build_involvement_condition(actor.id)
    return (
        select(Task)
        .options(*FULL_LOAD_OPTIONS)
        .where(Task.id.in_(bindparam("task_ids")), is_allowed)
        .execution_options(populate_existing=True)
    )


def load_tasks(
    session: Session, *, actor: Actor, task_ids: Collection[UUID], includes_former: bool = False
) -> dict[UUID, Task]:
    """Load those of `task_ids` that the actor reads or, optionally, was a member of."""
    statement = select_full_tasks(actor, includes_former=includes_former)
    tasks = session.scalars(statement, {"task_ids": list(task_ids)})
    return {task.id: task for task in tasks.unique()}


def get_task(session: Session, *, actor: Actor, task_id: UUID) -> Task:
    task = load_tasks(session, actor=actor, task_ids=[task_id]).get(task_id)
    if task is None:
        raise NotFoundError("Task", task_id)
    return task


def find_retake(session: Session, actor: Actor, task: Task) -> TaskSummary | None:
    if not FORM_RULES[task.type].is_examination or task.passed is not False:
        return None
    retake = session.scalar(
        select_summaries(actor)
        .where(build_retake_condition(task.template_id), Task.assignee_id == task.assignee_id)
        .where(Task.id != task.id, Task.created_at >= task.received_at)
        .order_by(Task.created_at.desc())
    )
    return TaskSummary.from_record(retake) if retake else None


def read_task(session: Session, *, actor: Actor, task_id: UUID, now: datetime) -> TaskDetail:
    task = get_task(session, actor=actor, task_id=task_id)
    uploaded_ids = session.scalars(select(Photo.id).where(Photo.task_id == task_id))
    can_review, is_in_scope = session.execute(
        select(build_reviewable_condition(actor), build_task_scope_condition(actor)).where(
            Task.id == task_id
        )
    ).one()
    detail = TaskDetail(
        **dict(TaskRead.from_record(task)),
        template=TemplateVersionRead.from_record(task.template),
        retake=find_retake(session, actor, task),
        requests=list_task_tech_requests(session, actor=actor, task_id=task_id),
        snapshots=read_snapshots(session, task),
        can_review=bool(can_review),
        can_manage=can_manage_task(actor, task) and bool(is_in_scope),
        pending_photo_ids=sorted(set(task.photo_ids) - set(uploaded_ids)),
    )
    protect_task(session, actor, detail, now)
    return detail


def iterate_filters(
    session: Session, actor: Actor, query: TaskQuery, now: datetime
) -> Iterator[ColumnElement[bool]]:
    has_status = build_status_condition(query.status, now)
    if query.status == "overdue":
        # Otherwise PostgreSQL may scan the whole history, in list order, for these few tasks.
        overdue_ids = select(Task.id).where(Task.org_id == actor.org_id, has_status).correlate(None)
        has_status = Task.id == any_(func.array(overdue_ids.scalar_subquery()))
    yield has_status
    for name in ("assignment_id", "template_id", "type", "passed"):
        if (value := getattr(query, name)) is not None:
            yield getattr(Task, name) == value
    if query.department_id:
        yield Task.department_id == (None if query.department_id == "none" else query.department_id)
    if query.team_only:
        yield COUNTS_FOR_TEAM
    if query.assignee_id and query.period:
        yield (Task.assignee_id == query.assignee_id) & ~COUNTS_FOR_TEAM
    elif query.assignee_id:
        is_member = Task.assignee_id.is_(None) & build_assignment_condition(query.assignee_id)
        yield (Task.assignee_id == query.assignee_id) | is_member
    if query.period:
        period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
        yield build_counted_condition(period.start, period.end, now)
    if query.due_date or query.next_only:
        day = resolve_period(session, actor.org_id, PeriodUnit.DAY, day=query.due_date, now=now)
        yield (
            day.build_condition(Task.due_at)
            if query.due_date
            else build_next_only_condition(day.end)
        )


def list_tasks(
    session: Session, *, actor: Actor, query: TaskQuery, now: datetime
) -> Page[TaskListItem]:
    """List tasks by deadline: earliest first for the filter "open", otherwise latest first."""
    statement = select_summaries(actor).where(*iterate_filters(session, actor, query, now))
    tasks, next_cursor = fetch_page(
        session,
        statement,
        query=query,
        sort_key=(LISTED_AT, Task.id),
        descending=query.status != "open",
    )
    items = list(map(TaskListItem.from_record, tasks))
    for item, task in zip(items, tasks, strict=True):
        item.can_manage = can_manage_task(actor, task)
    return Page(items=items, next_cursor=next_cursor)
