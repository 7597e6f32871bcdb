"""Which tasks a form's report covers."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, true
from sqlalchemy.orm import Session

from tickwell.access.lookups import get_department, get_template, resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import REPORTING_DEPARTMENT_ID, build_task_read_condition
from tickwell.core.calendar import Period
from tickwell.forms.form_types import FormType
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.reports.schemas import FormReportQuery

# A cash-up sent after midnight stays on its day, but a survey response has its own time.
IS_DATED_BY_DEADLINE = Task.submitted_at.is_(None) | (
    Task.recurrence_rule_id.is_not(None) & (Task.type != FormType.SURVEY)
)


RECORDED_AT = func.coalesce(Task.submitted_at, Task.due_at)


def build_recorded_condition(period: Period) -> ColumnElement[bool]:
    return or_(
        IS_DATED_BY_DEADLINE & period.build_condition(Task.due_at),
        ~IS_DATED_BY_DEADLINE & period.build_condition(Task.submitted_at),
    )


def build_report_condition(actor: Actor) -> ColumnElement[bool]:
    """Every response to a survey counts, even one to a task that was replaced."""
    is_kept = Task.cancelled_at.is_(None) | (Task.type == FormType.SURVEY)
    return build_task_read_condition(actor) & is_kept


@dataclass(frozen=True)
class ReportSelection:
    template: Template
    period: Period
    # Neither condition limits the time.
    is_selected: ColumnElement[bool]
    is_selected_with_any_label: ColumnElement[bool]


def resolve_selection(
    session: Session, actor: Actor, template_id: UUID, query: FormReportQuery, now: datetime
) -> ReportSelection:
    template = get_template(session, actor=actor, template_id=template_id)
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    condition = build_report_condition(actor) & (Task.template_id == template_id)
    if query.department_id:
        department = get_department(session, actor=actor, department_id=query.department_id)
        condition &= REPORTING_DEPARTMENT_ID.in_([department.id])
    has_label = func.lower(Task.label) == func.lower(query.label) if query.label else true()
    return ReportSelection(template, period, condition & has_label, condition)
