from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor
from tickwell.core.calendar import Period, PeriodQuery
from tickwell.forms.scoring import compute_percentage
from tickwell.models.tasks import Task, TaskStatus
from tickwell.models.templates import Template, TemplateVersion
from tickwell.reports.conditions import (
    build_recorded_condition,
    build_report_condition,
    resolve_selection,
)
from tickwell.reports.item_reports import build_item_reports
from tickwell.reports.schemas import (
    FormOverview,
    FormOverviewList,
    FormReport,
    FormReportQuery,
    ItemReport,
)
from tickwell.tasks.conditions import (
    IS_DONE,
    IS_ON_TIME,
    build_counted_condition,
    build_missed_condition,
)
from tickwell.tasks.examination_access import can_see_key, can_see_results


def select_figures(period: Period, now: datetime) -> Select[*tuple[Any, ...]]:
    """Select the fields of FormFigures."""
    is_counted = build_counted_condition(period.start, period.end, now)
    is_recorded = build_recorded_condition(period) & IS_DONE
    is_provisional = (Task.status == TaskStatus.SUBMITTED) & (Task.ungraded_count > 0)
    figures: dict[str, ColumnElement[Any]] = {
        "task_count": func.count().filter(is_counted),
        "completed_count": func.count().filter(is_counted, IS_DONE),
        "on_time_count": func.count().filter(is_counted, IS_ON_TIME),
        "missed_count": func.count().filter(is_counted, build_missed_condition(now)),
        "response_count": func.count().filter(is_recorded),
        "failed_count": func.count().filter(is_recorded, Task.passed.is_(False)),
        "finding_count": func.coalesce(func.sum(Task.failed_count).filter(is_recorded), 0),
        "average_score_pct": func.round(
            func.avg(Task.score_pct).filter(is_recorded, ~is_provisional), 1
        ),
    }
    return select(*(figure.label(name) for name, figure in figures.items())).where(
        is_counted | is_recorded
    )


def list_form_overviews(
    session: Session, *, actor: Actor, query: PeriodQuery, now: datetime
) -> FormOverviewList:
    scope.require_manager(actor)
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    # Naming the templates lets the query use their indexes.
    template_ids = session.scalars(select(Template.id).filter_by(org_id=actor.org_id)).all()
    rows = session.execute(
        select_figures(period, now)
        .add_columns(Task.template_id)
        .where(build_report_condition(actor), Task.template_id.in_(template_ids))
        .group_by(Task.template_id)
    )
    return FormOverviewList(items=list(map(FormOverview.from_record, rows)))


def list_visible_item_reports(
    session: Session,
    actor: Actor,
    template: Template,
    condition: ColumnElement[bool],
    now: datetime,
) -> list[ItemReport]:
    if not can_see_results(session, actor, template, now):
        return []
    versions = session.scalars(
        select(TemplateVersion)
        .filter_by(template_id=template.id)
        .order_by(TemplateVersion.version.desc())
    ).all()
    return build_item_reports(
        session, condition, versions=versions, includes_key=can_see_key(actor, template)
    )


def read_form_report(
    session: Session, *, actor: Actor, template_id: UUID, query: FormReportQuery, now: datetime
) -> FormReport:
    selection = resolve_selection(session, actor, template_id, query, now)
    figures = session.execute(
        select_figures(selection.period, now).where(selection.is_selected)
    ).one()
    is_in_period = build_recorded_condition(selection.period)
    labels = session.scalars(
        select(func.min(Task.label))
        .where(selection.is_selected_with_any_label, is_in_period, Task.label != "")
        .group_by(func.lower(Task.label))
    )
    return FormReport(
        **figures._asdict(),
        completion_pct=compute_percentage(figures.completed_count, figures.task_count),
        on_time_pct=compute_percentage(figures.on_time_count, figures.task_count),
        labels=list(labels),
        items=list_visible_item_reports(
            session, actor, selection.template, selection.is_selected & is_in_period & IS_DONE, now
        ),
    )
