from collections.abc import Collection
from uuid import UUID

from tickwell.access.lookups import get_department
from tickwell.access.revisions import WriteContext
from tickwell.core import limits
from tickwell.core.errors import InvalidFieldError, NotFoundError
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.recurrence import CompletionMode
from tickwell.models.templates import Template
from tickwell.recurrence.schemas import AssignmentSettings
from tickwell.tasks.examination_access import can_see_key
from tickwell.tasks.membership import AssigneeResolver


def validate_settings(
    context: WriteContext,
    data: AssignmentSettings,
    template: Template,
    stored_ids: Collection[UUID] = (),
) -> list[UUID]:
    """Return the assignees' ids. Those of assigneeIds beyond `stored_ids` must be in scope."""
    actor, resolver = context.actor, AssigneeResolver(context)
    ids_by_path = {
        "departmentId": data.department_id,
        "subjectDepartmentId": data.subject_department_id,
    }
    for path, department_id in ids_by_path.items():
        if department_id:
            get_department(context.session, actor=actor, department_id=department_id, path=path)
    if unknown_ids := set(data.assignee_ids) - resolver.get_scope_ids(actor.id) - set(stored_ids):
        raise NotFoundError("User", unknown_ids.pop())
    if data.completion_mode is CompletionMode.ANY and FORM_RULES[template.type].is_examination:
        raise InvalidFieldError(
            "completionMode", "test_shared", "completionMode must be all for a test"
        )
    assignee_ids = resolver.list_assignee_ids(actor.id, data.assignee_ids, data.department_id)
    if actor.id in assignee_ids and not can_see_key(actor, template):
        if actor.id in data.assignee_ids:
            message = "assigneeIds cannot name the caller for a test whose key they cannot see"
            raise InvalidFieldError("assigneeIds", "own_test", message)
        assignee_ids.remove(actor.id)
    if not assignee_ids:
        message = "assigneeIds and departmentId name no active user in the caller's scope"
        raise InvalidFieldError("assigneeIds", "no_assignees", message)
    if len(assignee_ids) > limits.MAX_ASSIGNEE_COUNT:
        message = f"An assignment has at most {limits.MAX_ASSIGNEE_COUNT} assignees"
        raise InvalidFieldError("assigneeIds", "too_many_assignees", message)
    return assignee_ids
