"""Applies an assignee's edits and submissions to a task."""

from datetime import datetime

from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.forms.answer_validation import validate_answers
from tickwell.forms.answers import Answer, is_not_applicable
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_kinds import has_valid_value
from tickwell.forms.items import TemplateItem
from tickwell.forms.merging import merge_answers
from tickwell.forms.scoring import ItemScore, score_form
from tickwell.models.recurrence import CompletionMode
from tickwell.models.tasks import CancellationCause, Submission, Task, TaskStatus
from tickwell.tasks.cancellation import cancel_open_tasks
from tickwell.tasks.examinations import complete_answers, drop_invalid_changes, enforce_time_limit
from tickwell.tasks.writes import TaskWrite


def require_writable(task: Task, *, actor: Actor, write: TaskWrite) -> None:
    if task.assignee_id != actor.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only its assignee can fill in task {task.id}")
    if task.status is TaskStatus.ACCEPTED:
        raise ApiError(ErrorCode.TASK_ACCEPTED, f"Task {task.id} is accepted and cannot change")
    is_mergeable = write.submission is not None and not FORM_RULES[task.type].is_examination
    if task.status is TaskStatus.SUBMITTED and not is_mergeable:
        message = f"Task {task.id} is submitted and takes no further edits"
        raise ApiError(ErrorCode.TASK_SUBMITTED, message)
    if write.submission and write.submission.submission_number <= len(task.reviews):
        message = f"submissionNumber {write.submission.submission_number} is already reviewed"
        raise ApiError(ErrorCode.SUBMISSION_REVIEWED, message)


def annotate_answer(item: TemplateItem, answer: Answer, score: ItemScore) -> Answer:
    """Store the outcome with the answer, for reports and for clients that lack the answer key."""
    return answer.model_copy(
        update={
            "earned": None if score.earned is None else str(score.earned),
            "answered": has_valid_value(item, answer) and not is_not_applicable(item, answer),
            "failed": score.failed,
        }
    )


def update_score(task: Task) -> None:
    """Score the task's answers, and store the result on it and on its latest submission."""
    score = score_form(
        task.template.items,
        task.answers,
        task.template.pass_threshold,
        is_examination=FORM_RULES[task.type].is_examination,
    )
    items_by_id = {item.id: item for item in task.template.items}
    task.answers = [
        annotate_answer(items_by_id[answer.item_id], answer, score.item_scores[answer.item_id])
        for answer in task.answers
    ]
    task.score_pct = task.submissions[-1].score_pct = score.score_pct
    task.quality_pct = score.score_pct if task.template.counts_towards_quality else None
    task.passed = score.passed
    task.critical_failure = score.critical_failure
    task.failed_count = score.failed_count
    task.ungraded_count = score.ungraded_count


def record_submission(task: Task, *, submitted_at: datetime, now: datetime) -> None:
    """Add a submission, or merge a second device's into the one that awaits review."""
    if task.status is TaskStatus.SUBMITTED:
        latest = task.submissions[-1]
        latest.submitted_at = min(latest.submitted_at, submitted_at)
    else:
        number = len(task.submissions) + 1
        task.submissions.append(
            Submission(submission_number=number, submitted_at=submitted_at, received_at=now)
        )
    task.status = TaskStatus.SUBMITTED
    task.submitted_at = task.submissions[0].submitted_at
    task.received_at = task.submissions[0].received_at
    task.cancelled_at = task.cancellation_cause = task.cancellation_reason = None
    update_score(task)


def apply_task_write(context: WriteContext, task: Task, write: TaskWrite) -> None:
    session, revision, now = context.session, context.revision, context.now
    require_writable(task, actor=context.actor, write=write)
    rules = FORM_RULES[task.type]
    if rules.is_examination:
        write = enforce_time_limit(task, drop_invalid_changes(task, write), now)
    answers = merge_answers(task.template.items, task.answers, write.changes, now)
    if write.submission and rules.is_examination:
        answers = complete_answers(task.template.items, answers)
    elif write.submission:
        validate_answers(task.template.items, answers)

    if rules.is_examination:
        task.started_at = write.started_at
    if rules.collects_responses:
        task.anonymous = write.anonymous
        task.respondent_name = None if write.anonymous else write.respondent_name or None
    task.answers = answers
    task.photo_ids = sorted({photo_id for answer in answers for photo_id in answer.photo_ids})
    task.mark_changed(revision=revision, now=now)
    if write.submission is None:
        task.status = TaskStatus.DRAFT
        return
    record_submission(task, submitted_at=min(write.submission.submitted_at, now), now=now)
    if task.completion_mode is CompletionMode.ANY:
        cancel_open_tasks(
            session,
            Task.assignment_id == task.assignment_id,
            Task.occurrence_date == task.occurrence_date,
            Task.org_id == task.org_id,
            Task.submitted_at.is_(None),
            cause=CancellationCause.COMPLETED_BY_OTHER,
            revision=revision,
            now=now,
        )
