"""The column values of the tasks of a one-off assignment or a rule."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.orm import Session

from tickwell.access.revisions import RevisionContext
from tickwell.models.recurrence import CompletionMode, Frequency, RecurrenceRule
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.recurrence.schemas import AssignmentCreate
from tickwell.recurrence.slots import Slot
from tickwell.tasks.examination_access import can_see_key
from tickwell.tasks.membership import AssigneeResolver


@dataclass(frozen=True)
class TaskBlueprint:
    """What an assignment's tasks have in common, whatever their slot."""

    settings: RecurrenceRule | AssignmentCreate
    template: Template
    assigner_id: UUID
    resolver: AssigneeResolver

    @cached_property
    def assignee_ids(self) -> list[UUID]:
        user_ids = self.resolver.list_assignee_ids(
            self.assigner_id, self.settings.assignee_ids, self.settings.department_id
        )
        if self.assigner_id in user_ids and not can_see_key(
            self.resolver.get_assigner(self.assigner_id), self.template
        ):
            user_ids.remove(self.assigner_id)
        return user_ids

    def list_owner_ids(self, slot: Slot) -> Sequence[UUID | None]:
        is_shared = slot.completion_mode is CompletionMode.ANY
        return [None] if is_shared and self.assignee_ids else self.assignee_ids

    def build_membership(self) -> dict[str, Any]:
        return {
            "assigned_by_id": self.assigner_id,
            "named_member_ids": self.settings.assignee_ids,
            "member_department_id": self.settings.department_id,
        }

    def build_editable_values(self, slot: Slot, owner_id: UUID | None) -> dict[str, Any]:
        user_ids = [owner_id] if owner_id else self.assignee_ids
        return slot._asdict() | {
            "scheduled_at": None if slot.freq is Frequency.NONE else slot.due_at,
            "label": self.settings.label,
            "subject_department_id": self.settings.subject_department_id,
            "department_id": self.settings.department_id
            or self.resolver.find_common_department_id(user_ids),
        }

    def build_row(
        self, context: RevisionContext, slot: Slot, owner_id: UUID | None
    ) -> dict[str, Any]:
        row = self.build_editable_values(slot, owner_id) | {
            "id": uuid4(),
            "org_id": context.org_id,
            "revision": context.revision,
            "created_at": context.now,
            "updated_at": context.now,
            "assignment_id": self.settings.id,
            "recurrence_rule_id": None if slot.freq is Frequency.NONE else self.settings.id,
            "template_id": self.template.id,
            "template_version": self.template.version,
            "type": self.template.type,
            "assigned_by_id": self.assigner_id,
            "assignee_id": owner_id,
            "slot_owner_id": owner_id,
        }
        return (
            row if owner_id else row | self.build_membership() | {"member_ids": self.assignee_ids}
        )


def insert_tasks(session: Session, rows: Sequence[dict[str, Any]]) -> None:
    if rows:
        # Without render_nulls, rows whose null columns differ would go in separate batches.
        session.execute(insert(Task).execution_options(render_nulls=True), rows)
