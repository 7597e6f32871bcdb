"""The plain text of a manager's digest, which users know as the morning mail."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, or_
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.core.mailer import join_details
from tickwell.models.shifts import Shift
from tickwell.models.tasks import Task, TaskStatus
from tickwell.models.tech_requests import Priority, TechRequest
from tickwell.reviews.queue import build_queue_condition
from tickwell.shifts.queries import (
    build_flagged_condition,
    build_shift_scope_condition,
    select_shifts,
)
from tickwell.tasks.conditions import build_recently_missed_condition, build_status_condition
from tickwell.tasks.queries import select_summaries
from tickwell.tech_requests.queries import select_tech_requests

MAX_LINE_COUNT = 10

RecordT = TypeVar("RecordT")


def build_section(
    session: Session,
    title: str,
    statement: Select[RecordT],
    describe_record: Callable[[RecordT], str],
) -> str:
    rows = session.execute(statement.add_columns(func.count().over()).limit(MAX_LINE_COUNT)).all()
    if not rows:
        return ""
    total_count = rows[0][1]
    lines = [f"{title} ({total_count})", *(f"- {describe_record(row[0])}" for row in rows)]
    if total_count > len(rows):
        lines.append(f"- and {total_count - len(rows)} more")
    return "\n".join(lines)


def build_sections(
    session: Session, *, actor: Actor, time_zone: ZoneInfo, now: datetime
) -> list[str]:
    """Return a paragraph for each subject that needs the manager, and none if nothing does."""

    def format_instant(instant: datetime) -> str:
        return f"{instant.astimezone(time_zone):%a %d %b %H:%M}"

    def describe_task(task: Task) -> str:
        return join_details(
            task.template_name,
            task.label,
            task.assignee_name or task.department_name or "shared",
            f"due {format_instant(task.due_at)}" if task.due_at else "",
        )

    def describe_tech_request(request: TechRequest) -> str:
        return join_details(
            request.title, request.location, request.assignee_name or "not assigned"
        )

    def describe_shift(shift: Shift) -> str:
        return join_details(shift.user_name, f"started {format_instant(shift.start)}")

    tasks = select_summaries(actor).order_by(Task.due_at.desc())
    is_unreviewed_or_recent = or_(
        Task.status == TaskStatus.SUBMITTED, Task.received_at >= now - timedelta(days=1)
    )
    requests = select_tech_requests(actor).where(
        TechRequest.priority == Priority.HIGH, TechRequest.closed_at.is_(None)
    )
    shifts = select_shifts().where(build_shift_scope_condition(actor), build_flagged_condition(now))
    sections = [
        build_section(
            session,
            "Critical failures",
            tasks.where(
                Task.critical_failure | Task.has_critical_snapshot, is_unreviewed_or_recent
            ),
            describe_task,
        ),
        build_section(
            session,
            "Overdue tasks",
            tasks.where(build_status_condition("overdue", now)),
            describe_task,
        ),
        build_section(
            session,
            "Missed in the last 24 hours",
            tasks.where(build_recently_missed_condition(now)),
            describe_task,
        ),
        build_section(
            session,
            "Waiting for your review",
            tasks.where(build_queue_condition(actor)),
            describe_task,
        ),
        build_section(
            session,
            "High-priority requests",
            requests.order_by(TechRequest.created_at),
            describe_tech_request,
        ),
        build_section(session, "Shifts to check", shifts.order_by(Shift.start), describe_shift),
    ]
    return [section for section in sections if section]
