"""The efficiency formula, as one SQL statement.

For a person, E = 0.6 * average score + 0.4 * on-time rate, or the on-time rate alone if no counted
task has a score. For a group, E is its members' mean, weighted by their counted tasks.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    case,
    cast,
    func,
    literal,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from tickwell.efficiency.schemas import EfficiencySummary
from tickwell.tasks.conditions import IS_DONE, IS_ON_TIME
from tickwell.tasks.models import Task
from tickwell.users.models import User

QUALITY_WEIGHT = Decimal("0.6")
TIMELINESS_WEIGHT = Decimal("0.4")
# Division leaves errors far below this digit, which could otherwise round an exact tie down.
GUARD_DIGITS = 9
TOTAL_NAMES = ("task_count", "on_time_count", "scored_count", "score_sum")


class Grouping(StrEnum):
    TOTAL = auto()
    INTERVAL = auto()
    USER = auto()
    DEPARTMENT = auto()


Summaries = dict[Grouping, dict[str | None, EfficiencySummary]]


def select_interval_totals(
    user_condition: ColumnElement[bool],
    task_condition: ColumnElement[bool],
    interval_starts: Sequence[datetime],
) -> CTE:
    """Sum the tasks per user and interval. Interval 0 is the time before the first start."""
    interval = func.width_bucket(
        Task.due_at, literal(interval_starts, ARRAY(DateTime(timezone=True)))
    ).label("interval_index")
    totals = (
        select(
            interval,
            func.count().label("task_count"),
            func.count().filter(IS_ON_TIME).label("on_time_count"),
            func.count(Task.quality_pct).filter(IS_DONE).label("scored_count"),
            func.sum(Task.quality_pct).filter(IS_DONE).label("score_sum"),
        )
        .where(Task.assignee_id == User.id, task_condition)
        .group_by(interval)
        .lateral()
    )
    return (
        select(User.id, User.department_id, totals)
        .select_from(User)
        .join(totals, true())
        .where(user_condition)
        .cte()
    )


def select_user_totals(interval_totals: CTE) -> CTE:
    keys = (interval_totals.c.id, interval_totals.c.department_id)
    sums = [func.sum(interval_totals.c[name]).label(name) for name in TOTAL_NAMES]
    return select(*keys, *sums).where(interval_totals.c.interval_index > 0).group_by(*keys).cte()


def build_rounded_ratio(
    dividend: ColumnElement[Any], divisor: ColumnElement[Any]
) -> ColumnElement[Any]:
    ratio = cast(func.sum(dividend), Numeric) / func.nullif(func.sum(divisor), 0)
    return func.round(func.round(ratio, GUARD_DIGITS), 1)


def select_summaries(
    totals: CTE, grouping: Grouping, key: ColumnElement[Any] | None = None
) -> Select[*tuple[Any, ...]]:
    """Combine the rows of `totals`, each of which belongs to one user, by `key`."""
    task_count, on_time_count, scored_count, score_sum = (totals.c[name] for name in TOTAL_NAMES)
    # Each user's E, multiplied by their task count.
    weighted_efficiency = case(
        (scored_count == 0, on_time_count * 100),
        else_=QUALITY_WEIGHT * score_sum * task_count / scored_count
        + TIMELINESS_WEIGHT * 100 * on_time_count,
    )
    columns: list[ColumnElement[Any]] = [
        literal(grouping.value).label("grouping"),
        cast(null() if key is None else key, Text).label("key"),
        build_rounded_ratio(weighted_efficiency, task_count).label("efficiency"),
        build_rounded_ratio(score_sum, scored_count).label("average_score_pct"),
        build_rounded_ratio(on_time_count * 100, task_count).label("on_time_pct"),
        *(
            func.coalesce(func.sum(count), 0).label(count.name)
            for count in (task_count, on_time_count, scored_count)
        ),
    ]
    return select(*columns).group_by(key)


def compute_summaries(
    session: Session,
    *,
    user_condition: ColumnElement[bool],
    task_condition: ColumnElement[bool],
    interval_starts: Sequence[datetime],
) -> Summaries:
    """Summarise the matching tasks of the matching users, for every grouping, in one pass."""
    interval_totals = select_interval_totals(user_condition, task_condition, interval_starts)
    user_totals = select_user_totals(interval_totals)
    rows = session.execute(
        union_all(
            select_summaries(user_totals, Grouping.TOTAL),
            select_summaries(user_totals, Grouping.USER, user_totals.c.id),
            select_summaries(user_totals, Grouping.DEPARTMENT, user_totals.c.department_id),
            select_summaries(interval_totals, Grouping.INTERVAL, interval_totals.c.interval_index),
        )
    )
    summaries: Summaries = {grouping: defaultdict(EfficiencySummary) for grouping in Grouping}
    for row in rows:
        summaries[row.grouping][row.key] = EfficiencySummary.model_validate(row)
    return summaries
