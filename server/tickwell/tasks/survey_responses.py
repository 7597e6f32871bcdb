"""Each response to a survey after the first is a task of its own."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, update

from tickwell.access.revisions import WriteContext
from tickwell.core.errors import IdConflictError, InvalidFieldError
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.tasks import OPEN_STATUSES, Origin, Task
from tickwell.tasks.on_demand import build_unassigned_task
from tickwell.tasks.writes import TaskWrite, clamp_reported_time

INHERITED_ATTRIBUTES = ("label", "department_id", "subject_department_id", "assigned_by_id")


def build_survey_response(
    context: WriteContext, parent: Task, *, response_id: UUID, submitted_at: datetime
) -> Task:
    return build_unassigned_task(
        context,
        parent.template,
        id=response_id,
        origin=Origin.RESPONSE,
        created_at=submitted_at,
        parent_task_id=parent.parent_task_id or parent.id,
        **{name: getattr(parent, name) for name in INHERITED_ATTRIBUTES},
    )


def resolve_target(context: WriteContext, task: Task, write: TaskWrite) -> Task:
    """Return the task that `write` applies to: `task` itself, or a new response to it."""
    if write.submission is None or not FORM_RULES[task.type].collects_responses:
        if write.parent_task_id:
            message = "parentTaskId requires a survey task and a submission"
            raise InvalidFieldError("parentTaskId", "not_a_response", message)
        return task
    submitted_at = clamp_reported_time(task, write.submission.submitted_at, context.now)
    if write.parent_task_id:
        if context.session.scalar(select(Task.id).where(Task.id == write.record_id)):
            raise IdConflictError(write.record_id)
        return build_survey_response(
            context, task, response_id=write.record_id, submitted_at=submitted_at
        )
    if task.status in OPEN_STATUSES:
        return task
    # Two phones each took a "first" response. Merging them would overwrite one customer's.
    return build_survey_response(context, task, response_id=uuid4(), submitted_at=submitted_at)


def set_survey_ended(context: WriteContext, template_id: UUID, *, has_ended: bool) -> None:
    context.session.execute(
        update(Task)
        .where(Task.template_id == template_id, Task.parent_task_id.is_(None))
        .values(survey_ended=has_ended, revision=context.revision)
    )
