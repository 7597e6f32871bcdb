"""Reads the answers that tasks store as JSON."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Text, case, column, func, select, true
from sqlalchemy.orm import Session, joinedload

from tickwell.forms.form_types import FORM_RULES
from tickwell.models.tasks import Task
from tickwell.reports.schemas import TextAnswer

RECENT_TASK_COUNT = 100
RECENT_ANSWER_COUNT = 20


@dataclass(frozen=True)
class AnswerGroup:
    """Equal answers to one item of one template version."""

    version: int
    item_id: str
    value: str | None
    failed: bool
    answer_count: int


def group_answers(
    session: Session, condition: ColumnElement[bool], *, free_form_ids: Collection[UUID]
) -> list[AnswerGroup]:
    """Count the applicable answers by value. The values of `free_form_ids` are left out."""
    answer = (
        func.jsonb_to_recordset(Task.answers)
        .table_valued(
            column("item_id", Text),
            column("value", Text),
            column("answered", Boolean),
            column("failed", Boolean),
        )
        .render_derived(with_types=True)
    )
    # A submitted test can hold an unparsed value, which is failed but not answered.
    has_countable_value = answer.c.answered & answer.c.item_id.not_in(map(str, free_form_ids))
    value = case((has_countable_value, answer.c.value)).label("grouped_value")
    keys = (Task.template_version, answer.c.item_id, value, answer.c.failed.is_(True))
    rows = session.execute(
        select(*keys, func.count())
        .join(answer, true())
        .where(condition, answer.c.answered | answer.c.failed)
        .group_by(*keys)
    )
    return [AnswerGroup(*row) for row in rows]


def list_recent_answers(
    session: Session, condition: ColumnElement[bool], *, item_keys: Collection[tuple[int, UUID]]
) -> dict[UUID, list[TextAnswer]]:
    """Return the latest answers to `item_keys`, which are pairs of version and item id."""
    answers_by_item_id: dict[UUID, list[TextAnswer]] = defaultdict(list)
    if not item_keys:
        return answers_by_item_id
    tasks = session.scalars(
        select(Task)
        .options(joinedload(Task.assignee))
        .where(condition)
        .order_by(Task.submitted_at.desc())
        .limit(RECENT_TASK_COUNT)
    )
    for task in tasks:
        author_name = (
            task.respondent_name if FORM_RULES[task.type].collects_responses else task.assignee_name
        )
        for answer in task.answers:
            recent_answers = answers_by_item_id[answer.item_id]
            is_listed = answer.answered and (task.template_version, answer.item_id) in item_keys
            if is_listed and len(recent_answers) < RECENT_ANSWER_COUNT:
                recent_answers.append(
                    TextAnswer(
                        task_id=task.id,
                        text=answer.value,
                        author_name=author_name,
                        submitted_at=task.submitted_at,
                    )
                )
    return answers_by_item_id
