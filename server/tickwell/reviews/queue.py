"""The submissions that await a manager's review."""

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from tickwell import scope
from tickwell.pagination import PageQuery, fetch_page
from tickwell.reviews.schemas import ReviewQueuePage
from tickwell.scope import Actor
from tickwell.tasks.models import Task, TaskStatus
from tickwell.tasks.queries import SUMMARY_LOAD_OPTIONS
from tickwell.tasks.schemas import TaskSummary


def build_queue_condition(actor: Actor) -> ColumnElement[bool]:
    return and_(
        Task.org_id == actor.org_id,
        Task.status == TaskStatus.SUBMITTED,
        Task.cancelled_at.is_(None),
        Task.assignee_id != actor.id,
        Task.assignee_id.in_(scope.select_staff_ids(actor)),
    )


def count_queue(session: Session, actor: Actor) -> int:
    return session.scalars(select(func.count()).where(build_queue_condition(actor))).one()


def list_queue(session: Session, *, actor: Actor, query: PageQuery) -> ReviewQueuePage:
    """List critical failures first, then the oldest submissions."""
    scope.require_manager(actor)
    tasks, next_cursor = fetch_page(
        session,
        select(Task).options(*SUMMARY_LOAD_OPTIONS).where(build_queue_condition(actor)),
        query=query,
        sort_key=(~Task.critical_failure, Task.submitted_at, Task.id),
    )
    return ReviewQueuePage(
        items=list(map(TaskSummary.model_validate, tasks)),
        next_cursor=next_cursor,
        total_count=count_queue(session, actor),
    )
