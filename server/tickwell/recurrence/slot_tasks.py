"""Brings the tasks of one slot and owner in line with their rule."""

from collections.abc import Sequence
from datetime import datetime

from tickwell.access.revisions import RevisionContext
from tickwell.models.tasks import SUSPENSION_CAUSES, CancellationCause, Task, TaskStatus
from tickwell.models.templates import Template, TemplateStatus
from tickwell.recurrence.slots import Slot
from tickwell.recurrence.task_values import TaskBlueprint
from tickwell.tasks.cancellation import build_cancellation, change_task
from tickwell.tasks.membership import update_members


def is_moved(task: Task) -> bool:
    return task.due_at != task.scheduled_at


def holds_slot(task: Task) -> bool:
    """Whether the task keeps its rule from creating another in its place."""
    cause = task.cancellation_cause
    if cause is CancellationCause.ASSIGNEE_DEACTIVATED:
        return is_moved(task)
    return cause in (None, CancellationCause.MANAGER, *SUSPENSION_CAUSES)


def is_editable(task: Task, now: datetime) -> bool:
    """A rule leaves alone what is submitted, past its deadline, or changed by a manager."""
    is_manual = is_moved(task) or task.cancellation_cause is CancellationCause.MANAGER
    return task.submitted_at is None and not is_manual and is_scheduled_after(task, now)


def is_scheduled_after(task: Task, now: datetime) -> bool:
    return task.scheduled_at is not None and task.scheduled_at > now


def withdraw_task(context: RevisionContext, template: Template, task: Task) -> None:
    """Cancel an untouched task that its rule no longer has. Archiving spares an opened one."""
    is_spared = template.status is TemplateStatus.ARCHIVED and task.has_opened(context.now)
    if is_editable(task, context.now) and task.status is TaskStatus.ASSIGNED and not is_spared:
        change_task(context, task, build_cancellation(context, CancellationCause.SCHEDULE_CHANGED))


def move_task(context: RevisionContext, blueprint: TaskBlueprint, slot: Slot, task: Task) -> None:
    if task.has_opened(context.now):
        slot = slot._replace(opens_at=task.opens_at)
    change_task(context, task, blueprint.build_editable_values(slot, task.slot_owner_id))


def is_outdated(task: Task, template: Template) -> bool:
    return task.template_version != template.version and task.status is TaskStatus.ASSIGNED


def reuse_task(
    context: RevisionContext, blueprint: TaskBlueprint, slot: Slot, tasks: Sequence[Task]
) -> bool:
    """Keep or restore one of a slot owner's `tasks`. Return False if they need a new one."""
    template, now = blueprint.template, context.now
    if holder := next(filter(holds_slot, tasks), None):
        if (
            not is_outdated(holder, template)
            or holder.has_opened(now)
            or not is_editable(holder, now)
        ):
            return True
        change_task(context, holder, build_cancellation(context, CancellationCause.REPLACED))
        return False
    for task in tasks:
        if task.submitted_at is None and not is_outdated(task, template):
            change_task(context, task, build_cancellation(context, None))
            move_task(context, blueprint, slot, task)
            if task.is_shared:
                change_task(context, task, blueprint.build_membership())
                update_members(context, task, blueprint.resolver)
            return True
    return False
