from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select, true
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_department, get_template, resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import (
    REPORTING_DEPARTMENT_ID,
    build_task_read_condition,
)
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.scoring import compute_percentage
from tickwell.models.tasks import Task, TaskStatus
from tickwell.models.templates import TemplateVersion
from tickwell.reports.conditions import build_recorded_condition
from tickwell.reports.item_reports import build_item_reports
from tickwell.reports.schemas import FormReport, FormReportQuery
from tickwell.tasks.conditions import IS_DONE, IS_ON_TIME, build_counted_condition


def read_form_report(
    session: Session, *, actor: Actor, template_id: UUID, query: FormReportQuery, now: datetime
) -> FormReport:
    template = get_template(session, actor=actor, template_id=template_id)
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    condition = and_(
        build_task_read_condition(actor),
        # Every response to a survey counts, even one to a task that was replaced.
        true() if FORM_RULES[template.type].collects_responses else Task.cancelled_at.is_(None),
        Task.template_id == template_id,
    )
    if query.department_id:
        department = get_department(session, actor=actor, department_id=query.department_id)
        condition &= REPORTING_DEPARTMENT_ID.in_([department.id])

    is_counted = build_counted_condition(period.start, period.end, now)
    is_recorded = build_recorded_condition(period) & IS_DONE
    is_provisional = (Task.status == TaskStatus.SUBMITTED) & (Task.ungraded_count > 0)
    task_count, completed_count, on_time_count, response_count, average_score_pct = session.execute(
        select(
            func.count().filter(is_counted),
            func.count().filter(is_counted, IS_DONE),
            func.count().filter(is_counted, IS_ON_TIME),
            func.count().filter(is_recorded),
            func.round(func.avg(Task.score_pct).filter(is_recorded, ~is_provisional), 1),
        ).where(condition, is_counted | is_recorded)
    ).one()
    versions = session.scalars(
        select(TemplateVersion)
        .where(TemplateVersion.template_id == template_id)
        .order_by(TemplateVersion.version.desc())
    ).all()
    # The spread of a test's answers, beside their failure rate, would reveal its key.
    includes_values = not FORM_RULES[
        template.type
    ].is_examination or scope.can_edit_authored_record(actor, template.author_id)
    return FormReport(
        task_count=task_count,
        completed_count=completed_count,
        response_count=response_count,
        completion_pct=compute_percentage(completed_count, task_count),
        on_time_pct=compute_percentage(on_time_count, task_count),
        average_score_pct=average_score_pct,
        items=build_item_reports(
            session, condition & is_recorded, versions=versions, includes_values=includes_values
        ),
    )
