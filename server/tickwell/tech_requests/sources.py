"""Links a request to the item from which it was raised, and to that task's department."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from tickwell.access.revisions import WriteContext
from tickwell.access.task_scope import build_involvement_condition, build_task_read_condition
from tickwell.core.errors import NotFoundError
from tickwell.forms.answers import Answer, pair_answers
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_kinds import has_valid_value
from tickwell.forms.items import TemplateItem
from tickwell.forms.visibility import add_calculations
from tickwell.models.tasks import Task
from tickwell.models.tech_requests import RequestSource, TechRequest
from tickwell.models.users import User


def build_source_answer(item: TemplateItem, stored: Answer, reported_value: str | None) -> Answer:
    """The task's answer can have changed since a queued request was raised from it."""
    reported = Answer(item_id=item.id, value=reported_value)
    return reported if has_valid_value(item, reported) else replace(reported, value=stored.value)


def link_source(context: WriteContext, request: TechRequest, reported_value: str | None) -> None:
    request.source = request.department_id = None
    if request.task_id is None:
        return
    actor = context.actor
    task = context.session.scalar(
        select(Task)
        .options(joinedload(Task.template))
        .where(Task.id == request.task_id)
        .where(build_task_read_condition(actor) | build_involvement_condition(actor.id))
    )
    if task is None:
        raise NotFoundError("Task", request.task_id)
    # More users read a request than may see an examination's questions.
    if FORM_RULES[task.type].is_examination:
        return
    items = task.template.items
    for item, answer in pair_answers(items, add_calculations(items, task.answers)):
        if item.id == request.item_id:
            request.department_id = task.reporting_department_id
            request.source = RequestSource(
                template_id=task.template_id,
                template_name=task.template_name,
                type=task.type,
                label=task.label,
                item=item,
                answer=build_source_answer(item, answer, reported_value),
            )


def refresh_sources(context: WriteContext, task: Task) -> None:
    """Follow a change to the task's label or department."""
    for request in context.session.scalars(select(TechRequest).filter_by(task_id=task.id)):
        if request.source:
            request.source = request.source.model_copy(update={"label": task.label})
            if request.department_id != task.reporting_department_id:
                readers = select(User.id).where(User.department_id.in_([request.department_id]))
                request.former_reader_ids = [
                    *request.former_reader_ids,
                    *context.session.scalars(readers),
                ]
                request.department_id = task.reporting_department_id
            request.revision = context.revision


def resend_department_requests(
    context: WriteContext, user: User, previous_department_id: UUID | None
) -> None:
    """Make a moved user's phone drop one department's open requests, and pull the other's."""
    context.session.execute(
        update(TechRequest)
        .where(TechRequest.department_id.in_([previous_department_id, user.department_id]))
        .where(TechRequest.closed_at.is_(None))
        .values(
            former_reader_ids=func.array_append(TechRequest.former_reader_ids, user.id),
            revision=context.revision,
        )
    )
