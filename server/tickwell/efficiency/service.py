from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_department, get_user, resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import build_task_scope_condition
from tickwell.core.calendar import PeriodUnit
from tickwell.efficiency.formula import (
    PREVIOUS_PERIOD_INDEX,
    PeriodTotals,
    Totals,
    compute_totals,
    summarise_totals,
)
from tickwell.efficiency.rankings import build_rankings
from tickwell.efficiency.schemas import EfficiencyQuery, EfficiencyRead, TrendPoint
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.tasks.conditions import build_counted_condition


def build_member_conditions(
    session: Session, *, actor: Actor, query: EfficiencyQuery
) -> tuple[ColumnElement[bool], ColumnElement[bool]]:
    """Return the condition on users, and that on the tasks that count for a team."""
    is_user_included: ColumnElement[bool] = User.id.in_(scope.select_scope_ids(actor))
    includes_teams = actor.is_manager and not query.user_id
    is_team_included = build_task_scope_condition(actor) if includes_teams else false()
    if query.user_id:
        is_user_included &= User.id == get_user(session, actor=actor, user_id=query.user_id).id
    if query.department_id:
        department_id = None
        if query.department_id != "none":
            department_id = get_department(
                session, actor=actor, department_id=query.department_id
            ).id
        is_user_included &= User.department_id == department_id
        is_team_included &= Task.department_id == department_id
    return is_user_included, is_team_included


def build_trend(
    dates: Sequence[date], interval_count: int, totals: PeriodTotals
) -> list[TrendPoint]:
    changes = [totals.by_interval_index.get(index + 1, Totals()) for index in range(interval_count)]
    return [
        TrendPoint(
            date=day,
            **dict(summarise_totals(changes[: index + 1] if index < interval_count else [])),
        )
        for index, day in enumerate(dates)
    ]


def read_efficiency(
    session: Session, *, actor: Actor, query: EfficiencyQuery, now: datetime
) -> EfficiencyRead:
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    is_user_included, is_team_included = build_member_conditions(session, actor=actor, query=query)
    condition = build_counted_condition(period.shift_by(-1).start, period.end, now)
    if query.type:
        condition &= Task.type == query.type
    dates = period.list_dates()
    if period.unit is PeriodUnit.QUARTER:
        dates = [day for day in dates if day.weekday() == 0 or day == period.first_date]
    # The current interval takes the work submitted ahead, so that its point equals the summary.
    interval_starts = [
        start for start in map(period.get_midnight, dates) if start <= max(now, period.start)
    ]
    totals = compute_totals(
        session,
        user_condition=is_user_included,
        team_condition=is_team_included,
        task_condition=condition,
        interval_starts=interval_starts,
    )
    users, departments = build_rankings(session, actor, is_user_included, totals.by_member)
    return EfficiencyRead(
        summary=summarise_totals(totals.by_member.values()),
        previous=summarise_totals([totals.by_interval_index.get(PREVIOUS_PERIOD_INDEX, Totals())]),
        trend=build_trend(dates, len(interval_starts), totals),
        users=users,
        departments=departments,
    )
