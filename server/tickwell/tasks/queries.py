from collections.abc import Collection
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session, defer, joinedload, selectinload

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor, build_task_scope_condition
from tickwell.core.errors import ApiError, ErrorCode, NotFoundError
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.forms.content import TemplateVersionRead, protect_key
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.photos import Photo
from tickwell.models.reviews import Review
from tickwell.models.tasks import Task
from tickwell.models.templates import Template, TemplateVersion
from tickwell.models.users import User
from tickwell.tasks.conditions import IS_TASK_OPEN, build_counted_condition, build_status_condition
from tickwell.tasks.schemas import TaskDetail, TaskListItem, TaskQuery, TaskRead
from tickwell.tasks.snapshots import read_snapshots
from tickwell.tech_requests.queries import list_task_tech_requests

SUMMARY_LOAD_OPTIONS = (
    defer(Task.answers, raiseload=True),
    joinedload(Task.assignee, innerjoin=True).load_only(User.display_name),
    joinedload(Task.template, innerjoin=True).load_only(TemplateVersion.name, TemplateVersion.type),
)
FULL_LOAD_OPTIONS = (
    joinedload(Task.assignee, innerjoin=True),
    joinedload(Task.assigned_by, innerjoin=True),
    selectinload(Task.template),
    joinedload(Task.submissions),
    joinedload(Task.reviews).joinedload(Review.reviewer),
)


def select_summaries(actor: Actor) -> Select[Task]:
    """Select the tasks in the actor's scope, with what TaskSummary needs."""
    return select(Task).options(*SUMMARY_LOAD_OPTIONS).where(build_task_scope_condition(actor))


@lru_cache(maxsize=scope.ACTOR_CACHE_SIZE)
def select_full_tasks(actor: Actor) -> Select[Task]:
    return (
        select(Task)
        .options(*FULL_LOAD_OPTIONS)
        .where(Task.id.in_(bindparam("task_ids")), build_task_scope_condition(actor))
        .execution_options(populate_existing=True)
    )


def load_tasks(session: Session, *, actor: Actor, task_ids: Collection[UUID]) -> dict[UUID, Task]:
    """Load those of `task_ids` that are in the actor's scope, with what TaskRead needs."""
    tasks = session.scalars(select_full_tasks(actor), {"task_ids": list(task_ids)})
    return {task.id: task for task in tasks.unique()}


def get_task(session: Session, *, actor: Actor, task_id: UUID) -> Task:
    task = load_tasks(session, actor=actor, task_ids=[task_id]).get(task_id)
    if task is None:
        raise NotFoundError("Task", task_id)
    return task


def serialise_version(version: TemplateVersion, *, can_see_key: bool) -> TemplateVersionRead:
    return protect_key(TemplateVersionRead.model_validate(version), can_see_key=can_see_key)


def can_review_task(session: Session, actor: Actor, task: Task) -> bool:
    return task.parent_task_id is None and scope.can_review(session, actor, task.assignee_id)


def require_no_open_attempt(session: Session, *, actor: Actor, task: Task) -> None:
    """Another user's scored answers would give the key to an actor who has yet to take the test."""
    if not FORM_RULES[task.type].is_examination or task.assignee_id == actor.id:
        return
    open_attempts = select(Task.id).where(
        Task.assignee_id == actor.id, Task.template_id == task.template_id, IS_TASK_OPEN
    )
    if session.scalar(open_attempts):
        message = f"The caller has an open task of test template {task.template_id}"
        raise ApiError(ErrorCode.OWN_TEST_OPEN, message)


def read_task(session: Session, *, actor: Actor, task_id: UUID) -> TaskDetail:
    task = get_task(session, actor=actor, task_id=task_id)
    uploaded_ids = session.scalars(select(Photo.id).where(Photo.task_id == task_id))
    author_id = session.scalars(
        select(Template.author_id).where(Template.id == task.template_id)
    ).one()
    can_see_key = task.assignee_id != actor.id and scope.can_edit_authored_record(actor, author_id)
    if not can_see_key:
        require_no_open_attempt(session, actor=actor, task=task)
    return TaskDetail(
        **dict(TaskRead.model_validate(task)),
        template=serialise_version(task.template, can_see_key=can_see_key),
        requests=list_task_tech_requests(session, actor=actor, task_id=task_id),
        snapshots=read_snapshots(session, task),
        can_review=can_review_task(session, actor, task),
        can_manage=scope.can_manage_task(actor, task.assignee_id, task.assigned_by_id),
        pending_photo_ids=sorted(set(task.photo_ids) - set(uploaded_ids)),
    )


def list_tasks(
    session: Session, *, actor: Actor, query: TaskQuery, now: datetime
) -> Page[TaskListItem]:
    """List tasks by deadline: earliest first for the filter "open", otherwise latest first."""
    statement = select_summaries(actor).where(build_status_condition(query.status, now))
    column_filters = query.model_dump(
        include={"assignment_id", "assignee_id", "template_id", "type", "passed"}, exclude_none=True
    )
    statement = statement.filter_by(**column_filters)
    if query.period:
        period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
        statement = statement.where(build_counted_condition(period.start, period.end, now))
    tasks, next_cursor = fetch_page(
        session,
        statement,
        query=query,
        sort_key=(Task.due_at, Task.id),
        descending=query.status != "open",
    )
    items = list(map(TaskListItem.model_validate, tasks))
    for item in items:
        item.can_manage = scope.can_manage_task(actor, item.assignee_id, item.assigned_by_id)
    return Page(items=items, next_cursor=next_cursor)
