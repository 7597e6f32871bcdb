from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_department, get_user, resolve_period
from tickwell.access.scope import Actor
from tickwell.core.calendar import PeriodUnit
from tickwell.efficiency.formula import compute_summaries
from tickwell.efficiency.schemas import (
    EfficiencyQuery,
    EfficiencyRead,
    EfficiencySummary,
    RankedEntry,
    TrendPoint,
)
from tickwell.models.departments import Department
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.tasks.conditions import build_counted_condition

EMPTY_SUMMARY = EfficiencySummary()


def build_user_filters(
    session: Session, *, actor: Actor, query: EfficiencyQuery
) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = [User.id.in_(scope.select_scope_ids(actor))]
    if query.user_id:
        filters.append(User.id == get_user(session, actor=actor, user_id=query.user_id).id)
    if query.department_id == "none":
        filters.append(User.department_id.is_(None))
    elif query.department_id:
        department = get_department(session, actor=actor, department_id=query.department_id)
        filters.append(User.department_id == department.id)
    return filters


def rank_entries(
    names: Mapping[UUID | None, str | None], summaries: Mapping[UUID | None, EfficiencySummary]
) -> list[RankedEntry]:
    """Order by efficiency, with the entries that have none last."""
    entries = [
        RankedEntry(id=entry_id, name=name, **summaries.get(entry_id, EMPTY_SUMMARY).model_dump())
        for entry_id, name in names.items()
    ]
    return sorted(
        entries,
        key=lambda entry: (entry.efficiency is None, -(entry.efficiency or 0), entry.name or ""),
    )


def read_efficiency(
    session: Session, *, actor: Actor, query: EfficiencyQuery, now: datetime
) -> EfficiencyRead:
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    is_included = and_(*build_user_filters(session, actor=actor, query=query))
    users = session.execute(
        select(
            User.id, User.display_name, User.active, User.role, User.department_id, Department.name
        )
        .outerjoin(Department)
        .where(is_included)
    )
    condition = build_counted_condition(period.shift_by(-1).start, period.end, now)
    if query.type:
        condition &= Task.type == query.type

    dates = period.list_dates()
    if period.unit is PeriodUnit.QUARTER:
        dates = [day for day in dates if day.weekday() == 0 or day == period.first_date]
    summaries = compute_summaries(
        session,
        user_condition=is_included,
        task_condition=condition,
        interval_starts=list(map(period.get_midnight, dates)),
    )

    listed_users = [
        user
        for user in users
        if user.id in summaries.by_user_id or (user.active and not user.role.is_manager)
    ]
    return EfficiencyRead(
        summary=summaries.total,
        previous=summaries.previous_period,
        trend=[
            TrendPoint(date=day, **dict(summaries.by_interval_index.get(index, EMPTY_SUMMARY)))
            for index, day in enumerate(dates, start=1)
        ],
        users=rank_entries(
            {user.id: user.display_name for user in listed_users}, summaries.by_user_id
        ),
        departments=rank_entries(
            {user.department_id: user.name for user in listed_users}, summaries.by_department_id
        ),
    )
