"""The efficiency formula. One SQL statement sums the tasks, and Totals rounds the result.

A member is a person, or a department's late and unsubmitted shared tasks. For a member, E = 0.6 *
average score + 0.4 * on-time rate, or the on-time rate alone if no counted task has a score. For a
group, E is its members' mean, weighted by their counted tasks.
"""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    DateTime,
    Select,
    case,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from tickwell.efficiency.schemas import EfficiencySummary
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.tasks.conditions import COUNTS_FOR_TEAM, IS_DONE, IS_ON_TIME

QUALITY_WEIGHT = Decimal("0.6")
TIMELINESS_WEIGHT = Decimal("0.4")
# Division leaves errors far below this digit, which could otherwise round an exact tie down.
GUARD_DIGITS = 9
SUM_NAMES = ("task_count", "done_count", "on_time_count", "scored_count", "score_sum")
# width_bucket gives this index to the time before the first interval: the previous period.
PREVIOUS_PERIOD_INDEX = 0


class Member(NamedTuple):
    # None for a department's team tasks.
    user_id: UUID | None
    department_id: UUID | None


class Totals(NamedTuple):
    task_count: int = 0
    done_count: int = 0
    on_time_count: int = 0
    scored_count: int = 0
    score_sum: Decimal = Decimal()
    # The sum, over members, of E multiplied by the member's task count.
    weighted_efficiency: Decimal = Decimal()


@dataclass
class PeriodTotals:
    by_member: dict[Member, Totals] = field(default_factory=dict)
    # What each interval, from index 1, adds to the running totals.
    by_interval_index: dict[int, Totals] = field(default_factory=dict)


def compute_ratio(dividend: Decimal | int, divisor: int) -> Decimal | None:
    if not divisor:
        return None
    return round(Decimal(dividend) / divisor, GUARD_DIGITS).quantize(Decimal("0.1"), ROUND_HALF_UP)


def summarise_totals(parts: Iterable[Totals]) -> EfficiencySummary:
    totals = Totals._make(map(sum, zip(Totals(), *parts, strict=True)))
    return EfficiencySummary(
        efficiency=compute_ratio(totals.weighted_efficiency, totals.task_count),
        average_score_pct=compute_ratio(totals.score_sum, totals.scored_count),
        on_time_pct=compute_ratio(totals.on_time_count * 100, totals.task_count),
        **totals._asdict(),
    )


def select_interval_sums(
    user_condition: ColumnElement[bool],
    team_condition: ColumnElement[bool],
    task_condition: ColumnElement[bool],
    interval_starts: Sequence[datetime],
) -> CTE:
    """Sum the tasks per member and interval."""
    interval = func.width_bucket(
        Task.due_at, literal(interval_starts, ARRAY(DateTime(timezone=True)))
    ).label("interval_index")
    columns = (
        interval,
        func.count().label("task_count"),
        func.count().filter(IS_DONE).label("done_count"),
        func.count().filter(IS_ON_TIME).label("on_time_count"),
        func.count(Task.quality_pct).filter(IS_DONE).label("scored_count"),
        func.coalesce(func.sum(Task.quality_pct).filter(IS_DONE), 0).label("score_sum"),
    )
    user_sums = (
        select(*columns)
        .where(Task.assignee_id == User.id, task_condition, ~COUNTS_FOR_TEAM)
        .group_by(interval)
        .lateral()
    )
    return union_all(
        select(User.id.label("user_id"), User.department_id, user_sums)
        .select_from(User)
        .join(user_sums, true())
        .where(user_condition),
        select(null(), Task.department_id, *columns)
        .where(team_condition, task_condition, COUNTS_FOR_TEAM)
        .group_by(Task.department_id, interval),
    ).cte()


def build_weighted_efficiency(sums: Mapping[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    return case(
        (sums["scored_count"] == 0, sums["on_time_count"] * 100),
        else_=QUALITY_WEIGHT * sums["score_sum"] * sums["task_count"] / sums["scored_count"]
        + TIMELINESS_WEIGHT * 100 * sums["on_time_count"],
    )


def select_member_totals(rows: CTE) -> Select[*tuple[Any, ...]]:
    member = (rows.c.user_id, rows.c.department_id)
    sums = {name: func.sum(rows.c[name]) for name in SUM_NAMES}
    return (
        select(null(), *member, *sums.values(), build_weighted_efficiency(sums))
        .where(rows.c.interval_index != PREVIOUS_PERIOD_INDEX)
        .group_by(*member)
    )


def select_interval_totals(rows: CTE) -> Select[*tuple[Any, ...]]:
    """E is not additive, so an interval adds the change in each member's running figure."""
    partition = (rows.c.user_id, rows.c.department_id, func.sign(rows.c.interval_index))
    running_sums = {
        name: func.sum(rows.c[name]).over(partition_by=partition, order_by=rows.c.interval_index)
        for name in SUM_NAMES
    }
    earlier_sums = {name: running_sums[name] - rows.c[name] for name in SUM_NAMES}
    change = build_weighted_efficiency(running_sums) - build_weighted_efficiency(earlier_sums)
    changes = select(rows, change.label("weighted_efficiency")).subquery()
    sums = [func.sum(changes.c[name]) for name in Totals._fields]
    return select(changes.c.interval_index, null(), null(), *sums).group_by(
        changes.c.interval_index
    )


def compute_totals(
    session: Session,
    *,
    user_condition: ColumnElement[bool],
    team_condition: ColumnElement[bool],
    task_condition: ColumnElement[bool],
    interval_starts: Sequence[datetime],
) -> PeriodTotals:
    rows = select_interval_sums(user_condition, team_condition, task_condition, interval_starts)
    statement = union_all(select_member_totals(rows), select_interval_totals(rows))
    totals = PeriodTotals()
    for interval_index, user_id, department_id, *sums in session.execute(statement):
        if interval_index is None:
            totals.by_member[Member(user_id, department_id)] = Totals(*sums)
        else:
            totals.by_interval_index[interval_index] = Totals(*sums)
    return totals
