"""Finds or creates the task that each write of a push refers to."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.errors import IdConflictError, InvalidFieldError, NotFoundError
from tickwell.recurrence.occurrences import Frequency
from tickwell.scope import Actor
from tickwell.tasks.models import OPEN_STATUSES, CompletionMode, Task, TaskStatus
from tickwell.tasks.queries import load_tasks
from tickwell.tasks.schemas import TaskRead
from tickwell.tasks.submission import apply_task_write
from tickwell.tasks.writes import TaskWrite
from tickwell.templates.form_types import FORM_RULES

INHERITED_ATTRIBUTES = (
    "org_id",
    "template_id",
    "template_version",
    "template",
    "type",
    "label",
    "occurrence_date",
    "assignee_id",
    "assignee",
    "assigned_by_id",
    "assigned_by",
)


def build_survey_response(parent: Task, *, response_id: UUID, submitted_at: datetime) -> Task:
    """A response is due when it is given, so it is never late and falls in that day's reports."""
    return Task(
        **{name: getattr(parent, name) for name in INHERITED_ATTRIBUTES},
        id=response_id,
        assignment_id=uuid4(),
        parent_task_id=parent.parent_task_id or parent.id,
        freq=Frequency.NONE,
        completion_mode=CompletionMode.ALL,
        status=TaskStatus.ASSIGNED,
        due_at=submitted_at,
        answers=[],
        submissions=[],
        reviews=[],
    )


class TaskWriteBatch:
    """Loads the tasks of all writes at once, so that a push makes a fixed number of queries."""

    def __init__(self, session: Session, actor: Actor, writes: Sequence[TaskWrite]) -> None:
        self.session = session
        self.actor = actor
        parent_ids = {write.parent_task_id for write in writes if write.parent_task_id}
        task_ids = parent_ids | {write.record_id for write in writes}
        self.tasks = load_tasks(session, actor=actor, task_ids=task_ids) if writes else {}

    def get_task(self, task_id: UUID) -> Task:
        if task_id not in self.tasks:
            raise NotFoundError("Task", task_id)
        return self.tasks[task_id]

    def resolve_target(self, write: TaskWrite, now: datetime) -> Task:
        task = self.get_task(write.parent_task_id or write.record_id)
        if write.submission is None or not FORM_RULES[task.type].collects_responses:
            if write.parent_task_id:
                message = "parentTaskId requires a survey task and a submission"
                raise InvalidFieldError("parentTaskId", "not_a_response", message)
            return task
        submitted_at = min(write.submission.submitted_at, now)
        if write.parent_task_id:
            if self.session.scalar(select(Task.id).where(Task.id == write.record_id)):
                raise IdConflictError(write.record_id)
            return build_survey_response(
                task, response_id=write.record_id, submitted_at=submitted_at
            )
        if task.status in OPEN_STATUSES:
            return task
        # Two phones each took a "first" response. Merging them would overwrite one customer's.
        return build_survey_response(task, response_id=uuid4(), submitted_at=submitted_at)

    def apply_write(self, write: TaskWrite, *, revision: int, now: datetime) -> None:
        task = self.resolve_target(write, now)
        apply_task_write(
            self.session, task, actor=self.actor, write=write, revision=revision, now=now
        )
        self.session.add(task)
        self.tasks[task.id] = task

    def find_record(self, task_id: UUID) -> TaskRead | None:
        task = self.tasks.get(task_id)
        return TaskRead.model_validate(task) if task and task.assignee_id == self.actor.id else None
