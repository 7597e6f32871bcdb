from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import Session, defer, joinedload

from tickwell.access import scope
from tickwell.access.revisions import WriteContext, begin_write
from tickwell.access.scope import Actor
from tickwell.access.task_scope import build_reviewable_condition, build_task_read_condition
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    NotFoundError,
    StaleRevisionError,
)
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_scoring import is_gradable
from tickwell.forms.merging import copy_content
from tickwell.forms.visibility import pair_visible_answers
from tickwell.models.reviews import Decision, Review
from tickwell.models.snapshots import SnapshotKind
from tickwell.models.tasks import Task, TaskStatus
from tickwell.reviews.schemas import Grade, ReviewCreate
from tickwell.tasks.membership import refresh_members
from tickwell.tasks.schemas import ReviewRead
from tickwell.tasks.snapshots import add_snapshot
from tickwell.tasks.submission import update_score

STATUS_BY_DECISION = {Decision.ACCEPT: TaskStatus.ACCEPTED, Decision.RETURN: TaskStatus.RETURNED}


@lru_cache(maxsize=scope.ACTOR_CACHE_SIZE)
def select_review_target(actor: Actor) -> Select[Task, bool, bool]:
    """Select the task, whether the actor may review it, and whether the review's id is in use."""
    is_id_used = exists().where(Review.id == bindparam("review_id"))
    return (
        select(Task, build_reviewable_condition(actor), is_id_used)
        .options(
            defer(Task.answers), *map(joinedload, (Task.template, Task.submissions, Task.reviews))
        )
        .where(Task.id == bindparam("task_id"), build_task_read_condition(actor))
    )


def validate_review(task: Task, data: ReviewCreate) -> None:
    if task.status is not TaskStatus.SUBMITTED:
        message = f"Task {task.id} has status {task.status}; expected submitted"
        raise ApiError(ErrorCode.TASK_NOT_SUBMITTED, message)
    if data.task_revision != task.revision:
        raise StaleRevisionError("taskRevision", data.task_revision, task.revision)
    if data.decision is Decision.RETURN and not FORM_RULES[task.type].is_returnable:
        raise ApiError(ErrorCode.NOT_RETURNABLE, f"A task of type {task.type} cannot be returned")
    if data.decision is Decision.RETURN and not data.comment.strip():
        raise InvalidFieldError("comment", "required", "decision 'return' requires a comment")


def apply_grades(task: Task, grades: Sequence[Grade]) -> None:
    gradable_pairs = {
        item.id: (item, answer)
        for item, answer in pair_visible_answers(task.template.items, task.answers)
        if is_gradable(item, answer)
    }
    answers = {answer.item_id: answer for answer in task.answers}
    for index, grade in enumerate(grades):
        if grade.item_id not in gradable_pairs:
            message = f"Item {grade.item_id} has no text, photo or datetime answer with points"
            raise InvalidFieldError(f"grades.{index}.itemId", "not_gradable", message)
        item, answer = gradable_pairs[grade.item_id]
        if grade.earned > item.points:
            message = f"earned {grade.earned} exceeds the item's {item.points} points"
            raise InvalidFieldError(f"grades.{index}.earned", "grade_too_high", message)
        answers[item.id] = replace(answer, grade=grade.earned)
    task.answers = list(answers.values())
    update_score(task)
    if not task.answers_differ:
        task.submissions[-1].score_pct = task.score_pct
    if task.ungraded_count and FORM_RULES[task.type].is_examination:
        message = f"Accepting this test requires {task.ungraded_count} more grades"
        raise InvalidFieldError("grades", "grades_required", message)


def record_review(context: WriteContext, task: Task, data: ReviewCreate) -> Review:
    now = context.now
    if data.decision is Decision.RETURN:
        answers = list(map(copy_content, task.answers))
        add_snapshot(context, task, SnapshotKind.RETURN, answers=answers, submitted_at=now)
        task.was_returned = True
    review = Review(
        id=data.id,
        task_id=task.id,
        submission_number=len(task.submissions),
        reviewer_id=context.actor.id,
        reviewer_name=context.actor.display_name,
        decision=data.decision,
        comment=data.comment.strip(),
        at=now,
    )
    task.reviews.append(review)
    task.status = STATUS_BY_DECISION[data.decision]
    task.answers_differ = task.has_critical_snapshot = False
    task.mark_changed(revision=context.revision, now=now)
    if task.is_shared and data.decision is Decision.RETURN:
        refresh_members(context, Task.id == task.id)
    return review


def get_repeated_review(task: Task, actor: Actor, review_id: UUID) -> Review:
    for review in task.reviews:
        if (review.id, review.reviewer_id) == (review_id, actor.id):
            return review
    raise IdConflictError(review_id)


def create_review(
    session: Session, *, actor: Actor, data: ReviewCreate, now: datetime
) -> ReviewRead:
    scope.require_manager(actor)
    context = begin_write(session, actor, now, notifies_sender=False)
    parameters = {"task_id": data.task_id, "review_id": data.id}
    row = session.execute(select_review_target(actor), parameters).unique().one_or_none()
    if row is None:
        raise NotFoundError("Task", data.task_id)
    task, can_review, is_id_used = row
    if is_id_used:
        review = get_repeated_review(task, actor, data.id)
    elif task.submitted_at and not can_review:
        message = f"Only a manager above its latest submitter can review task {task.id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    else:
        validate_review(task, data)
        if data.grades or task.ungraded_count:
            apply_grades(task, data.grades)
        review = record_review(context, task, data)
    return ReviewRead.from_record(review)
