"""The rules of an attempt at an examination, the form type that users know as a test."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta

from tickwell.forms.answers import Answer, align_answers
from tickwell.forms.items import TemplateItem
from tickwell.models.tasks import CancellationCause, Task
from tickwell.tasks.writes import TaskWrite, clamp_reported_time

RECEIPT_GRACE_PERIOD = timedelta(minutes=5)


def is_past_grace_period(task: Task, now: datetime) -> bool:
    return task.attempt_ends_at is not None and now > task.attempt_ends_at + RECEIPT_GRACE_PERIOD


def resolve_start_time(task: Task, write: TaskWrite, now: datetime) -> datetime:
    """The first stored start time is final. Without startedAt, the first answer starts the test."""
    first_edit_at = min((change.changed_at for change in write.changes), default=now)
    return task.started_at or clamp_reported_time(task, write.started_at or first_edit_at, now)


def drop_invalid_changes(task: Task, write: TaskWrite) -> TaskWrite:
    """An examination is never refused for its answers."""
    item_ids = {item.id for item in task.template.items}
    changes = [
        change
        for change in write.changes
        if change.item_id in item_ids and not change.not_applicable
    ]
    return write.model_copy(update={"changes": changes})


def enforce_time_limit(task: Task, write: TaskWrite, now: datetime) -> TaskWrite:
    """Return `write` with the final start time, and without what happened after the expiry."""
    write = write.model_copy(deep=True)
    write.started_at = resolve_start_time(task, write, now)
    if task.template.time_limit_min:
        expires_at = write.started_at + timedelta(minutes=task.template.time_limit_min)
        write.changes = [
            change for change in write.changes if min(change.changed_at, now) <= expires_at
        ]
        if write.submission:
            write.submission.submitted_at = min(write.submission.submitted_at, expires_at)
    return write


def restrict_write(task: Task, write: TaskWrite, now: datetime) -> TaskWrite:
    """An attempt that a manager has cancelled keeps its answers, but is never submitted."""
    write = enforce_time_limit(task, drop_invalid_changes(task, write), now)
    if task.cancellation_cause is CancellationCause.MANAGER:
        write.submission = None
    return write


def complete_answers(items: Sequence[TemplateItem], answers: Sequence[Answer]) -> list[Answer]:
    """N/A is no answer. A missing answer is stored too, so that it can be marked as failed."""
    return [replace(answer, not_applicable=False) for answer in align_answers(items, answers)]
