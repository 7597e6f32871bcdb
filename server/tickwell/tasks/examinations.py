"""The rules of a test attempt."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from tickwell.scoring.answers import Answer, has_valid_value
from tickwell.scoring.score import is_gradable, pair_answers
from tickwell.tasks.models import Task
from tickwell.tasks.writes import TaskWrite
from tickwell.templates.items import TemplateItem


def resolve_start_time(task: Task, write: TaskWrite, now: datetime) -> datetime:
    """The first stored start time is final. Without startedAt, the first answer starts the test."""
    first_edit_at = min((change.changed_at for change in write.changes), default=now)
    return task.started_at or min(write.started_at or first_edit_at, now)


def drop_invalid_changes(task: Task, write: TaskWrite) -> TaskWrite:
    """A test is never refused for its answers."""
    items_by_id = {item.id: item for item in task.template.items}
    changes = [
        change
        for change in write.changes
        if (item := items_by_id.get(change.item_id))
        and (item.allow_not_applicable or not change.not_applicable)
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


def complete_answers(items: Sequence[TemplateItem], answers: Sequence[Answer]) -> list[Answer]:
    """Return one answer per item. A missing one earns 0, so it needs no reviewer's grade."""
    return [
        answer.model_copy(update={"grade": 0})
        if is_gradable(item, answer) and not has_valid_value(item, answer)
        else answer
        for item, answer in pair_answers(items, answers)
    ]
