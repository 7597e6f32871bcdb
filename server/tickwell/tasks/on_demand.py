"""Tasks that their own assignee starts, with no assignment and no deadline."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select

from tickwell.access.revisions import WriteContext
from tickwell.core.database import assign_attributes
from tickwell.core.errors import NotFoundError
from tickwell.forms.content import OnDemand
from tickwell.models.departments import Department
from tickwell.models.recurrence import CompletionMode, Frequency
from tickwell.models.tasks import CancellationCause, Origin, Task, TaskStatus
from tickwell.models.templates import Template, TemplateVersion
from tickwell.tasks.cancellation import build_cancellation
from tickwell.tasks.writes import TaskWrite
from tickwell.tech_requests.sources import refresh_sources


def build_unassigned_task(
    context: WriteContext, version: TemplateVersion, *, created_at: datetime, **values: object
) -> Task:
    return Task(
        org_id=context.org_id,
        template=version,
        template_id=version.template_id,
        template_version=version.version,
        type=version.type,
        assignee_id=context.actor.id,
        assignment_id=uuid4(),
        occurrence_date=created_at.date(),
        created_at=created_at,
        freq=Frequency.NONE,
        completion_mode=CompletionMode.ALL,
        status=TaskStatus.ASSIGNED,
        answers=[],
        snapshot_count=0,
        snapshot_photo_ids=[],
        submissions=[],
        reviews=[],
        **values,
    )


def start_task(context: WriteContext, write: TaskWrite) -> Task:
    """The version decides, so work queued before its template was switched off is still stored."""
    actor = context.actor
    if write.template_id is None or context.session.scalar(
        select(Task.id).filter_by(id=write.record_id)
    ):
        raise NotFoundError("Task", write.record_id)
    allowed_settings = (
        [OnDemand.EVERYONE, OnDemand.MANAGERS] if actor.is_manager else [OnDemand.EVERYONE]
    )
    version = context.session.scalar(
        select(TemplateVersion)
        .filter_by(template_id=write.template_id, version=write.template_version)
        .join(Template)
        .where(Template.org_id == actor.org_id, TemplateVersion.on_demand.in_(allowed_settings))
    )
    if version is None:
        raise NotFoundError("On-demand version of template", write.template_id)
    first_edit_at = min([context.now, *(change.changed_at for change in write.changes)])
    return build_unassigned_task(
        context,
        version,
        id=write.record_id,
        origin=Origin.ON_DEMAND,
        created_at=max(first_edit_at, version.published_at),
        assigned_by_id=actor.id,
        department_id=actor.department_id,
        label="",
    )


def apply_author_settings(context: WriteContext, task: Task, write: TaskWrite) -> None:
    """Until its first submission, the author can label a form that they started, or delete it."""
    if task.origin is not Origin.ON_DEMAND or task.submitted_at:
        return
    if "label" in write.model_fields_set:
        task.label = write.label
    if "subject_department_id" in write.model_fields_set:
        # It is null for a department that has been deleted since the write was queued.
        task.subject_department_id = context.session.scalar(
            select(Department.id).filter_by(id=write.subject_department_id, org_id=context.org_id)
        )
    if write.model_fields_set & {"label", "subject_department_id"}:
        refresh_sources(context, task)
    if write.cancelled:
        assign_attributes(task, build_cancellation(context, CancellationCause.AUTHOR))
