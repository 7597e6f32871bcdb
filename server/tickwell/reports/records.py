"""A form's records: each submitted task, survey response and missed task."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, cast, func, or_, select, true
from sqlalchemy.orm import Session, joinedload, undefer_group

from tickwell.access.scope import Actor
from tickwell.access.task_scope import EXAMINATION_TYPES
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.forms.answers import Answer, pair_answers
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_kinds import KIND_RULES
from tickwell.models.names import NAME_GROUP
from tickwell.models.tasks import Task
from tickwell.models.templates import TemplateVersion
from tickwell.reports.answer_queries import ANSWERS
from tickwell.reports.conditions import RECORDED_AT, build_recorded_condition, resolve_selection
from tickwell.reports.schemas import (
    FormRecord,
    ReadingGroup,
    ReadingList,
    ReadingQuery,
    RecordAnswer,
    RecordQuery,
)
from tickwell.tasks.conditions import IS_DONE, build_missed_condition

CHART_INTERVAL_COUNT = 200


def build_problem_condition(now: datetime) -> ColumnElement[bool]:
    return or_(
        build_missed_condition(now),
        Task.failed_count > 0,
        Task.passed.is_(False),
        Task.answers_differ,
        Task.was_returned & ~IS_DONE,
    )


def serialise_record(task: Task) -> FormRecord:
    record = FormRecord.from_record(task)
    if task.submitted_at and not FORM_RULES[task.type].is_examination:
        record.key_answers = [
            RecordAnswer(
                item_id=item.id,
                unit=item.unit,
                value=answer.value,
                comment=answer.comment,
                failed=answer.failed,
            )
            for item, answer in pair_answers(task.template.items, task.answers)
            if answer.failed or (answer.answered and KIND_RULES[item.kind].is_numeric)
        ]
    record.missed = task.submitted_at is None
    return record


def list_records(
    session: Session, *, actor: Actor, template_id: UUID, query: RecordQuery, now: datetime
) -> Page[FormRecord]:
    selection = resolve_selection(session, actor, template_id, query, now)
    statement = (
        select(Task)
        .options(undefer_group(NAME_GROUP), joinedload(Task.template, innerjoin=True))
        .where(selection.is_selected, build_recorded_condition(selection.period))
        .where(Task.submitted_at.is_not(None) | build_missed_condition(now))
    )
    if query.problems_only:
        statement = statement.where(build_problem_condition(now))
    if query.failed_item_id:
        failed_answer = Answer(item_id=query.failed_item_id, failed=True)
        statement = statement.where(Task.answers.contains([failed_answer]))
    tasks, next_cursor = fetch_page(
        session, statement, query=query, sort_key=(RECORDED_AT, Task.id), descending=True
    )
    return Page(items=list(map(serialise_record, tasks)), next_cursor=next_cursor)


def list_readings(
    session: Session, *, actor: Actor, template_id: UUID, query: ReadingQuery, now: datetime
) -> ReadingList:
    """Group the readings by time, so that a chart of any number of them keeps every extreme."""
    selection = resolve_selection(session, actor, template_id, query, now)
    period = selection.period
    version_numbers = [
        version.version
        for version in session.scalars(select(TemplateVersion).filter_by(template_id=template_id))
        for item in version.items
        if (item.id, item.unit) == (query.item_id, query.unit) and KIND_RULES[item.kind].is_numeric
    ]
    value, failed = cast(ANSWERS.c.value, Numeric), ANSWERS.c.failed.is_(True)
    interval = (period.end - period.start) / CHART_INTERVAL_COUNT
    rows = session.execute(
        select(
            func.min(Task.submitted_at).label("at"),
            func.min(value).label("min"),
            func.max(value).label("max"),
            failed.label("failed"),
        )
        .join_from(Task, ANSWERS, true())
        .where(selection.is_selected, build_recorded_condition(period), IS_DONE)
        .where(Task.template_version.in_(version_numbers), Task.type.not_in(EXAMINATION_TYPES))
        .where(ANSWERS.c.item_id == str(query.item_id), ANSWERS.c.answered)
        .group_by(func.date_bin(interval, Task.submitted_at, period.start), failed)
        .order_by("at")
    )
    return ReadingList(items=list(map(ReadingGroup.from_record, rows)))
