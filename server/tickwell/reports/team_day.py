from datetime import datetime
from functools import partial

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import EXAMINATION_TYPES, build_task_scope_condition
from tickwell.core.calendar import PeriodUnit
from tickwell.models.departments import Department
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.models.users import User
from tickwell.reports.schemas import GroupProgress, TeamDay, UrgentTask
from tickwell.reviews.queue import HAS_CRITICAL_FINDING, build_queue_condition
from tickwell.shifts import queries as shifts
from tickwell.tasks.conditions import (
    IS_CURRENT,
    IS_DONE,
    build_recently_missed_condition,
    build_status_condition,
)
from tickwell.tasks.findings import list_urgent_findings
from tickwell.tasks.queries import load_tasks
from tickwell.tasks.schemas import TaskSummary

URGENT_TASK_COUNT = 3


def list_urgent_tasks(session: Session, actor: Actor) -> list[UrgentTask]:
    task_ids = session.scalars(
        select(Task.id)
        .where(build_queue_condition(actor), Task.type.not_in(EXAMINATION_TYPES))
        .where(HAS_CRITICAL_FINDING | (Task.out_of_range_count > 0))
        .order_by(~HAS_CRITICAL_FINDING, Task.submitted_at.desc())
        .limit(URGENT_TASK_COUNT)
    ).all()
    tasks = load_tasks(session, actor=actor, task_ids=task_ids)
    return [
        UrgentTask(
            task=TaskSummary.from_record(tasks[task_id]),
            findings=list_urgent_findings(tasks[task_id]),
        )
        for task_id in task_ids
    ]


def list_progress(
    session: Session,
    model: type[Department | Template],
    is_member: ColumnElement[bool],
    *,
    is_due: ColumnElement[bool],
    now: datetime,
) -> list[GroupProgress]:
    rows = session.execute(
        select(
            model.id,
            model.name,
            func.count().label("task_count"),
            func.count().filter(IS_DONE).label("done_count"),
            func.count().filter(build_status_condition("overdue", now)).label("overdue_count"),
            func.count().filter(build_status_condition("missed", now)).label("missed_count"),
        )
        .select_from(Task)
        .outerjoin(model, is_member)
        .where(is_due, IS_CURRENT)
        .group_by(model.id)
    )
    return list(map(GroupProgress.from_record, rows))


def read_team_day(session: Session, *, actor: Actor, now: datetime) -> TeamDay:
    scope.require_manager(actor)
    today = resolve_period(session, actor.org_id, PeriodUnit.DAY, now=now)
    is_team_task = build_task_scope_condition(actor)
    is_due_today = is_team_task & today.build_condition(Task.due_at)
    is_team_shift = shifts.build_shift_scope_condition(actor)
    conditions = {
        "done_count": is_due_today & build_status_condition("done", now),
        "open_count": is_due_today & build_status_condition("open", now),
        "overdue_count": is_team_task & build_status_condition("overdue", now),
        "today_count": is_due_today & IS_CURRENT,
        "missed_count": is_team_task & build_recently_missed_condition(now),
        "review_count": build_queue_condition(actor),
        "failed_review_count": build_queue_condition(actor) & (Task.failed_count > 0),
        "on_shift_count": is_team_shift & shifts.IS_SHIFT_OPEN,
        "flagged_shift_count": is_team_shift & shifts.build_flagged_condition(now),
        "people_count": User.active & User.id.in_(scope.select_scope_ids(actor)),
    }
    counts = [
        select(func.count()).where(condition).label(name) for name, condition in conditions.items()
    ]
    list_groups = partial(list_progress, session, is_due=is_due_today, now=now)
    departments = list_groups(Department, Department.id == Task.department_id)
    has_departments = len(departments) > 1
    return TeamDay(
        **session.execute(select(*counts)).one()._asdict(),
        date=today.first_date,
        urgent_tasks=list_urgent_tasks(session, actor),
        grouping="department" if has_departments else "template",
        groups=departments
        if has_departments
        else list_groups(Template, Template.id == Task.template_id),
    )
