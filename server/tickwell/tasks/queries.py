from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import Session, defer, joinedload, selectinload

from tickwell import scope
from tickwell.errors import NotFoundError
from tickwell.pagination import fetch_page
from tickwell.photos.models import Photo
from tickwell.reviews.models import Review
from tickwell.schemas import Page
from tickwell.scope import Actor
from tickwell.tasks.models import OPEN_STATUSES, Task, TaskStatus
from tickwell.tasks.schemas import StatusFilter, TaskDetail, TaskListItem, TaskQuery, TaskRead
from tickwell.templates.models import TemplateVersion
from tickwell.templates.schemas import TemplateVersionRead
from tickwell.users.models import User

SUMMARY_LOAD_OPTIONS = (
    defer(Task.answers, raiseload=True),
    joinedload(Task.assignee, innerjoin=True).load_only(User.display_name),
    joinedload(Task.template, innerjoin=True).load_only(TemplateVersion.name, TemplateVersion.type),
)
FULL_LOAD_OPTIONS = (
    joinedload(Task.assignee, innerjoin=True),
    joinedload(Task.assigned_by, innerjoin=True),
    selectinload(Task.template),
    selectinload(Task.submissions),
    selectinload(Task.reviews).joinedload(Review.reviewer),
)


def build_scope_condition(actor: Actor) -> ColumnElement[bool]:
    if actor.is_admin:
        return Task.org_id == actor.org_id
    if not actor.is_manager:
        return Task.assignee_id == actor.id
    return and_(Task.org_id == actor.org_id, Task.assignee_id.in_(scope.select_scope_ids(actor)))


def build_status_condition(status: StatusFilter | None, now: datetime) -> ColumnElement[bool]:
    is_current = Task.cancelled_at.is_(None)
    match status:
        case None:
            return is_current
        case "cancelled":
            return ~is_current
        case "open":
            return and_(is_current, Task.status.in_(OPEN_STATUSES), Task.due_at >= now)
        case "overdue":
            return and_(is_current, Task.status.in_(OPEN_STATUSES), Task.due_at < now)
        case "done":
            return Task.status.in_((TaskStatus.SUBMITTED, TaskStatus.ACCEPTED))
        case _:
            return and_(is_current, Task.status == status)


def select_summaries(actor: Actor) -> Select[Task]:
    """Select the tasks in the actor's scope, with what TaskSummary needs."""
    return select(Task).options(*SUMMARY_LOAD_OPTIONS).where(build_scope_condition(actor))


def load_tasks(session: Session, *, actor: Actor, task_ids: Collection[UUID]) -> dict[UUID, Task]:
    """Load those of `task_ids` that are in the actor's scope, with what TaskRead needs."""
    tasks = session.scalars(
        select(Task)
        .options(*FULL_LOAD_OPTIONS)
        .where(Task.id.in_(task_ids), build_scope_condition(actor))
        .execution_options(populate_existing=True)
    )
    return {task.id: task for task in tasks}


def get_task(session: Session, *, actor: Actor, task_id: UUID) -> Task:
    task = load_tasks(session, actor=actor, task_ids=[task_id]).get(task_id)
    if task is None:
        raise NotFoundError("Task", task_id)
    return task


def read_task(session: Session, *, actor: Actor, task_id: UUID) -> TaskDetail:
    task = get_task(session, actor=actor, task_id=task_id)
    uploaded_ids = session.scalars(select(Photo.id).where(Photo.task_id == task_id))
    return TaskDetail(
        **dict(TaskRead.model_validate(task)),
        template=TemplateVersionRead.model_validate(task.template),
        can_review=scope.can_review(session, actor, task.assignee_id),
        can_manage=scope.can_manage_task(actor, task.assignee_id, task.assigned_by_id),
        pending_photo_ids=sorted(set(task.photo_ids) - set(uploaded_ids)),
    )


def list_tasks(
    session: Session, *, actor: Actor, query: TaskQuery, now: datetime
) -> Page[TaskListItem]:
    """List tasks by deadline: earliest first for the filter "open", otherwise latest first."""
    statement = select_summaries(actor).where(build_status_condition(query.status, now))
    if query.assignee_id:
        statement = statement.where(Task.assignee_id == query.assignee_id)
    if query.template_id:
        statement = statement.where(Task.template_id == query.template_id)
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
