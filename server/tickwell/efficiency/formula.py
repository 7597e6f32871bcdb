"""The efficiency formula, as one SQL statement.

For a person, E = 0.6 * average score + 0.4 * on-time rate, or the on-time rate alone if no counted
task has a score. For a group, E is its members' mean, weighted by their counted tasks.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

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
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.tasks.conditions import IS_DONE, IS_ON_TIME

QUALITY_WEIGHT = Decimal("0.6")
TIMELINESS_WEIGHT = Decimal("0.4")
# Division leaves errors far below this digit, which could otherwise round an exact tie down.
GUARD_DIGITS = 9
TOTAL_NAMES = ("task_count", "on_time_count", "scored_count", "score_sum")


# width_bucket gives this index to the time before the first interval: the previous period.
PREVIOUS_PERIOD_INDEX = 0


class Grouping(StrEnum):
    TOTAL = auto()
    INTERVAL = auto()
    USER = auto()
    DEPARTMENT = auto()


@dataclass
class Summaries:
    """A key without counted tasks is absent. Interval indexes start at 1."""

    total: EfficiencySummary = field(default_factory=EfficiencySummary)
    previous_period: EfficiencySummary = field(default_factory=EfficiencySummary)
    by_interval_index: dict[int, EfficiencySummary] = field(default_factory=dict)
    by_user_id: dict[UUID | None, EfficiencySummary] = field(default_factory=dict)
    by_department_id: dict[UUID | None, EfficiencySummary] = field(default_factory=dict)


def select_interval_totals(
    user_condition: ColumnElement[bool],
    task_condition: ColumnElement[bool],
    interval_starts: Sequence[datetime],
) -> CTE:
    """Sum the tasks per user and interval."""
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
    is_in_period = interval_totals.c.interval_index != PREVIOUS_PERIOD_INDEX
    return select(*keys, *sums).where(is_in_period).group_by(*keys).cte()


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
    summaries = Summaries()
    for row in rows:
        summary = EfficiencySummary.model_validate(row)
        match row.grouping:
            case Grouping.TOTAL:
                summaries.total = summary
            case Grouping.INTERVAL if int(row.key) == PREVIOUS_PERIOD_INDEX:
                summaries.previous_period = summary
            case Grouping.INTERVAL:
                summaries.by_interval_index[int(row.key)] = summary
            case Grouping.USER:
                summaries.by_user_id[UUID(row.key)] = summary
            case Grouping.DEPARTMENT:
                summaries.by_department_id[UUID(row.key) if row.key else None] = summary
    return summaries
