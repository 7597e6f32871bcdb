"""The submissions that await a manager's review."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, and_, any_, func, insert, or_, select, update
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import advance_revision
from tickwell.access.scope import Actor
from tickwell.access.task_scope import build_reviewable_condition
from tickwell.core.pagination import PageQuery, fetch_page
from tickwell.models.photos import Photo
from tickwell.models.reviews import Decision, Review
from tickwell.models.tasks import Submission, Task, TaskStatus
from tickwell.reviews.schemas import BulkAcceptRead, ReviewQueuePage
from tickwell.tasks.conditions import IS_OUTSIDE_WINDOW
from tickwell.tasks.queries import SUMMARY_LOAD_OPTIONS
from tickwell.tasks.schemas import TaskSummary


def build_queue_condition(actor: Actor) -> ColumnElement[bool]:
    return build_reviewable_condition(actor) & (Task.status == TaskStatus.SUBMITTED)


HAS_CRITICAL_FINDING = Task.critical_failure | Task.has_critical_snapshot
HAS_NO_PROBLEM = and_(
    Task.failed_count == 0,
    Task.passed.is_not(False),
    Task.ungraded_count == 0,
    ~Task.answers_differ,
    ~Task.was_returned,
    ~Task.received_after_limit,
    IS_OUTSIDE_WINDOW.is_not(True),
)


def build_clean_condition() -> ColumnElement[bool]:
    photo_count = func.cardinality(Task.photo_ids)
    uploaded_count = select(func.count()).where(
        Photo.task_id == Task.id, Photo.id == any_(Task.photo_ids)
    )
    return and_(
        HAS_NO_PROBLEM,
        or_(photo_count == 0, photo_count == uploaded_count.scalar_subquery()),
    )


def list_queue(session: Session, *, actor: Actor, query: PageQuery) -> ReviewQueuePage:
    """List critical failures first, then other problems, each oldest first."""
    scope.require_manager(actor)
    tasks, next_cursor = fetch_page(
        session,
        select(Task).options(*SUMMARY_LOAD_OPTIONS).where(build_queue_condition(actor)),
        query=query,
        sort_key=(~HAS_CRITICAL_FINDING, HAS_NO_PROBLEM, Task.submitted_at, Task.id),
    )
    total_count, clean_count, revision = session.execute(
        select(
            func.count(), func.count().filter(build_clean_condition()), func.max(Task.revision)
        ).where(build_queue_condition(actor))
    ).one()
    return ReviewQueuePage(
        items=list(map(TaskSummary.from_record, tasks)),
        next_cursor=next_cursor,
        total_count=total_count,
        clean_count=clean_count,
        revision=revision or 0,
    )


def accept_clean_submissions(
    session: Session, *, actor: Actor, queue_revision: int, now: datetime
) -> BulkAcceptRead:
    scope.require_manager(actor)
    revision = advance_revision(session, actor.org_id)
    submission_count = select(func.count()).where(Submission.task_id == Task.id).correlate(Task)
    accepted_rows = session.execute(
        update(Task)
        .where(build_queue_condition(actor), build_clean_condition())
        .where(Task.revision <= min(queue_revision, revision))
        .values(status=TaskStatus.ACCEPTED, revision=revision, updated_at=now)
        .returning(Task.id, submission_count.scalar_subquery())
        .execution_options(synchronize_session=False)
    ).all()
    values = {"reviewer_id": actor.id, "decision": Decision.ACCEPT, "comment": "", "at": now}
    reviews = [
        values | {"id": uuid4(), "task_id": task_id, "submission_number": submission_number}
        for task_id, submission_number in accepted_rows
    ]
    if reviews:
        session.execute(insert(Review), reviews)
    return BulkAcceptRead(accepted_count=len(reviews))
