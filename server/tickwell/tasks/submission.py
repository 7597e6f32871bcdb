"""Applies an assignee's edits and submissions to a task."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.forms.answer_validation import list_answer_errors, validate_answers
from tickwell.forms.answers import Answer, align_answers
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_scoring import NO_SCORE, ItemScore
from tickwell.forms.merging import (
    copy_content,
    group_changes,
    merge_answers,
    overlay_changes,
    restore_answer,
)
from tickwell.forms.visibility import add_calculations
from tickwell.models.alerts import queue_alert
from tickwell.models.snapshots import Snapshot, SnapshotKind
from tickwell.models.tasks import Submission, Task, TaskStatus
from tickwell.models.users import User
from tickwell.tasks.cancellation import restore_submitted_task
from tickwell.tasks.examinations import (
    complete_answers,
    is_past_grace_period,
    restrict_write,
)
from tickwell.tasks.membership import AssigneeResolver, update_members
from tickwell.tasks.snapshots import (
    add_snapshot,
    flag_differences,
    load_unreviewed_snapshots,
    score_answers,
    update_photo_ids,
)
from tickwell.tasks.writes import TaskWrite, clamp_reported_time


def require_involvement(task: Task, actor: Actor) -> None:
    """A former member's phone may have queued its write before they left."""
    if not task.is_assigned_to(actor.id) and actor.id not in task.former_member_ids:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only its assignees can fill in task {task.id}")


def require_writable(task: Task) -> None:
    if task.status is TaskStatus.ACCEPTED:
        raise ApiError(ErrorCode.TASK_ACCEPTED, f"Task {task.id} is accepted and cannot change")
    if task.status is TaskStatus.SUBMITTED and FORM_RULES[task.type].is_examination:
        message = f"Task {task.id} is a submitted examination and cannot change"
        raise ApiError(ErrorCode.TASK_SUBMITTED, message)


def is_late_write(task: Task, write: TaskWrite) -> bool:
    """Whether a draft comes after a submission, or a submission after the review of its round."""
    if write.submission is None:
        return task.status is TaskStatus.SUBMITTED
    reviewed_number = task.reviews[-1].submission_number if task.reviews else 0
    return write.submission.submission_number <= reviewed_number


def annotate_answer(answer: Answer, score: ItemScore) -> Answer:
    """Store the outcome, for reports and for clients that lack the key."""
    annotated = answer.copy()
    annotated.earned = None if score.earned is None else str(score.earned)
    annotated.answered, annotated.failed = score.answered, score.failed
    return annotated


def update_score(task: Task) -> None:
    score = score_answers(task, task.answers)
    task.answers = [
        annotate_answer(answer, score.item_scores.get(answer.item_id, NO_SCORE))
        for answer in add_calculations(task.template.items, task.answers)
    ]
    task.score_pct = score.score_pct
    # An examination has no verdict, and no quality, until it is graded.
    is_counted = task.counts_towards_quality and score.passed is not None
    task.quality_pct = score.score_pct if is_counted else None
    task.passed = score.passed
    task.critical_failure = score.critical_failure
    task.failed_count = score.failed_count
    task.out_of_range_count = score.out_of_range_count
    task.ungraded_count = score.ungraded_count


def resolve_answers(
    context: WriteContext, task: Task, write: TaskWrite
) -> tuple[list[Answer], list[Answer]]:
    """Return the merged answers, and those that the author saw: of a draft, the changed ones."""
    items, now = task.template.items, context.now
    changes = group_changes(items, write.changes)
    merged_answers = merge_answers(items, task.answers, changes, context.actor.author, now)
    if not task.answers:
        return merged_answers, list(map(copy_content, merged_answers))
    if write.submission is None:
        base_answers = [answer for answer in task.answers if answer.item_id in changes]
    else:
        base_answers = [] if write.submission.is_complete else task.answers
    return merged_answers, overlay_changes(base_answers, changes, now)


def store_late_write(
    context: WriteContext, task: Task, write: TaskWrite, seen_answers: list[Answer]
) -> None:
    if write.submission:
        kind, reported_at = SnapshotKind.LATE_SUBMISSION, write.submission.submitted_at
    else:
        kind = SnapshotKind.LATE_DRAFT
        reported_at = max((change.changed_at for change in write.changes), default=context.now)
    snapshots = load_unreviewed_snapshots(context.session, task)
    submitted_at = min(max(reported_at, task.created_at), context.now)
    snapshots.append(
        add_snapshot(
            context,
            task,
            kind,
            answers=seen_answers,
            submitted_at=submitted_at,
            write_id=write.write_id,
        )
    )
    flag_differences(task, snapshots)


def restore_latest_submission(session: Session, task: Task, snapshots: Sequence[Snapshot]) -> None:
    """Replace merged answers that are invalid together, although each submission was valid."""
    submitted = (snapshot for snapshot in snapshots if snapshot.kind is SnapshotKind.SUBMISSION)
    latest = max(submitted, key=lambda snapshot: (snapshot.submitted_at, snapshot.sequence))
    author = Actor.from_user(session.get_one(User, latest.author_id)).author
    items = task.template.items
    pairs = zip(
        align_answers(items, task.answers), align_answers(items, latest.answers), strict=True
    )
    task.answers = [restore_answer(current, seen, author) for current, seen in pairs]


def record_first_submission(context: WriteContext, task: Task, submitted_at: datetime) -> None:
    task.submitted_at, task.received_at = submitted_at, context.now
    task.assignee_id = context.actor.id
    is_own_subject = task.subject_department_id in (None, context.actor.department_id)
    task.counts_towards_quality = task.template.counts_towards_quality and is_own_subject


def add_submission(context: WriteContext, task: Task, submitted_at: datetime) -> Submission:
    if task.cancelled_at:
        restore_submitted_task(context, task)
        if task.is_shared and not task.cancelled_at:
            update_members(context, task, AssigneeResolver(context))
    if task.submitted_at is None or submitted_at < task.submitted_at:
        record_first_submission(context, task, submitted_at)
    if all(entry.submitted_at <= submitted_at for entry in task.submissions):
        task.submitter_id = context.actor.id
    submission = Submission(
        submission_number=len(task.submissions) + 1,
        submitted_at=submitted_at,
        received_at=context.now,
    )
    task.submissions.append(submission)
    task.status = TaskStatus.SUBMITTED
    return submission


def submit_task(
    context: WriteContext,
    task: Task,
    *,
    write_id: UUID,
    reported_at: datetime,
    seen_answers: list[Answer],
) -> None:
    """Record a submission whose changes are already merged into the task's answers."""
    items, is_examination = task.template.items, FORM_RULES[task.type].is_examination
    if is_examination:
        task.answers = complete_answers(items, task.answers)
        task.received_after_limit = is_past_grace_period(task, context.now)
    else:
        validate_answers(items, seen_answers)

    snapshots = load_unreviewed_snapshots(context.session, task)
    submitted_at = clamp_reported_time(task, reported_at, context.now)
    submission = add_submission(context, task, submitted_at)
    snapshot = add_snapshot(
        context,
        task,
        SnapshotKind.SUBMISSION,
        answers=add_calculations(items, seen_answers),
        submitted_at=submitted_at,
        write_id=write_id,
    )
    snapshots.append(snapshot)
    task.answers = add_calculations(items, task.answers)
    flag_differences(task, snapshots)
    if task.answers_differ and not is_examination and list_answer_errors(items, task.answers):
        restore_latest_submission(context.session, task, snapshots)
        flag_differences(task, snapshots)
    update_score(task)
    submission.score_pct = (
        score_answers(task, seen_answers).score_pct if task.answers_differ else task.score_pct
    )


def store_answers(task: Task, write: TaskWrite, answers: list[Answer]) -> None:
    task.answers = answers
    if FORM_RULES[task.type].collects_responses:
        task.anonymous = write.anonymous
        task.respondent_name = None if write.anonymous else write.respondent_name or None


def apply_task_write(context: WriteContext, task: Task, write: TaskWrite) -> None:
    require_writable(task)
    is_examination = FORM_RULES[task.type].is_examination
    if is_examination:
        write = restrict_write(task, write, context.now)
        task.started_at = write.started_at
    merged_answers, seen_answers = resolve_answers(context, task, write)
    was_draft = task.status is TaskStatus.DRAFT and task.revision != context.revision

    if is_late_write(task, write):
        store_late_write(context, task, write, seen_answers)
    elif write.submission:
        store_answers(task, write, merged_answers)
        submit_task(
            context,
            task,
            write_id=write.write_id,
            reported_at=write.submission.submitted_at,
            seen_answers=seen_answers,
        )
    else:
        store_answers(task, write, merged_answers)
        task.status = TaskStatus.DRAFT

    update_photo_ids(task)
    task.mark_changed(revision=context.revision, now=context.now)
    task.draft_revision = context.revision if was_draft and not write.submission else None
    is_critical = task.critical_failure or task.has_critical_snapshot
    if is_critical and task.status is TaskStatus.SUBMITTED and not is_examination:
        queue_alert(context.session, task.id, context.now)
