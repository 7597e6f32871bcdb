"""Reads the answers that tasks store as JSON."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Text, case, column, func, select, true, tuple_
from sqlalchemy.orm import Session

from tickwell.forms.form_types import FormType
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.reports.schemas import TextAnswer

RECENT_ANSWER_COUNT = 20
# A row for each answer of a task.
ANSWERS = (
    func.jsonb_to_recordset(Task.answers)
    .table_valued(
        column("item_id", Text),
        column("value", Text),
        column("answered", Boolean),
        column("failed", Boolean),
    )
    .render_derived(with_types=True)
)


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
    # A submitted test can hold an unparsed value, which is failed but not answered.
    has_countable_value = ANSWERS.c.answered & ANSWERS.c.item_id.not_in(map(str, free_form_ids))
    value = case((has_countable_value, ANSWERS.c.value)).label("grouped_value")
    keys = (Task.template_version, ANSWERS.c.item_id, value, ANSWERS.c.failed.is_(True))
    rows = session.execute(
        select(*keys, func.count())
        .join(ANSWERS, true())
        .where(condition, ANSWERS.c.answered | ANSWERS.c.failed)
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
    rank = func.row_number().over(partition_by=ANSWERS.c.item_id, order_by=Task.submitted_at.desc())
    author_name = case(
        (Task.type == FormType.SURVEY, Task.respondent_name), else_=User.display_name
    )
    keys = [(version, str(item_id)) for version, item_id in item_keys]
    ranked = (
        select(
            Task.id.label("task_id"),
            Task.submitted_at,
            ANSWERS.c.item_id,
            ANSWERS.c.value.label("text"),
            author_name.label("author_name"),
            rank.label("rank"),
        )
        .join(User, User.id == Task.assignee_id)
        .join(ANSWERS, true())
        .where(
            condition,
            ANSWERS.c.answered,
            tuple_(Task.template_version, ANSWERS.c.item_id).in_(keys),
        )
        .subquery()
    )
    for row in session.execute(
        select(ranked).where(ranked.c.rank <= RECENT_ANSWER_COUNT).order_by(ranked.c.rank)
    ):
        answers_by_item_id[UUID(row.item_id)].append(TextAnswer.from_record(row))
    return answers_by_item_id
