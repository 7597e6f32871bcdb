"""Compares the SQL with a direct reading of the formula, in exact fractions."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, insert

from tests.support.clock import START_TIME
from tickwell.models.tasks import Task

NOW = datetime.fromisoformat(START_TIME)
MILLISECOND = timedelta(milliseconds=1)
# Local midnights in Europe/Berlin. The quarter ends in summer time.
BOUNDS_BY_PERIOD = {
    period: tuple(map(datetime.fromisoformat, bounds))
    for period, bounds in {
        "week": ("2027-01-03T23:00Z", "2027-01-10T23:00Z"),
        "month": ("2026-12-31T23:00Z", "2027-01-31T23:00Z"),
        "quarter": ("2026-12-31T23:00Z", "2027-03-31T22:00Z"),
    }.items()
}
DEADLINES = [
    instant + offset * MILLISECOND
    for bounds in [(NOW,), *BOUNDS_BY_PERIOD.values()]
    for instant in bounds
    for offset in (-1, 0, 1)
]


@dataclass(frozen=True)
class TaskSample:
    user_index: int
    status: str
    due_at: datetime
    is_late: bool
    is_cancelled: bool
    score: Decimal | None

    @property
    def is_done(self):
        return self.status in ("submitted", "accepted")


task_samples = st.builds(
    TaskSample,
    user_index=st.integers(0, 2),
    status=st.sampled_from(["accepted", "submitted", "returned", "draft", "assigned"]),
    due_at=st.sampled_from(DEADLINES),
    is_late=st.booleans(),
    is_cancelled=st.sampled_from([False, False, False, True]),
    score=st.none() | st.decimals(0, 100, places=1),
)


def is_counted(sample, period):
    start, end = BOUNDS_BY_PERIOD[period]
    return (
        not sample.is_cancelled
        and start <= sample.due_at < end
        and (sample.is_done or sample.due_at < NOW)
    )


def compute_personal_efficiency(samples):
    on_time_pct = Fraction(
        100 * sum(sample.is_done and not sample.is_late for sample in samples), len(samples)
    )
    scores = [
        Fraction(sample.score) for sample in samples if sample.is_done and sample.score is not None
    ]
    if not scores:
        return on_time_pct
    return Fraction(6, 10) * sum(scores) / len(scores) + Fraction(4, 10) * on_time_pct


def compute_group_efficiency(counted_samples, user_indexes):
    samples_by_user = [
        [sample for sample in counted_samples if sample.user_index == index]
        for index in user_indexes
    ]
    task_count = sum(map(len, samples_by_user))
    if task_count == 0:
        return None
    weighted_sum = sum(
        compute_personal_efficiency(samples) * len(samples)
        for samples in samples_by_user
        if samples
    )
    tenths = math.floor(weighted_sum / task_count * 10 + Fraction(1, 2))
    return f"{tenths // 10}.{tenths % 10}"


def build_row(sample, user, template):
    return {
        "id": uuid4(),
        "org_id": user.org_id,
        "revision": 1,
        "template_id": template["id"],
        "template_version": 1,
        "type": "checklist",
        "assignee_id": user.id,
        "assigned_by_id": user.id,
        "assignment_id": uuid4(),
        "occurrence_date": NOW.date(),
        "freq": "none",
        "completion_mode": "all",
        "label": "",
        "created_at": NOW,
        "updated_at": NOW,
        "due_at": sample.due_at,
        "status": sample.status,
        "submitted_at": None
        if sample.status == "assigned"
        else sample.due_at + MILLISECOND * sample.is_late,
        "quality_pct": sample.score,
        "cancelled_at": NOW if sample.is_cancelled else None,
    }


@settings(max_examples=200, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(samples=st.lists(task_samples, max_size=30), period=st.sampled_from(list(BOUNDS_BY_PERIOD)))
def test_sql_matches_the_formula(
    engine, admin, employee, coworker, department, template, samples, period
):
    users = [employee, coworker, admin]
    with engine.begin() as connection:
        connection.execute(delete(Task))
        for sample in samples:
            connection.execute(insert(Task), build_row(sample, users[sample.user_index], template))

    body = admin.get_json("/efficiency", period=period)

    actual = {entry["id"]: entry["efficiency"] for entry in body["users"] + body["departments"]}
    actual["organisation"] = body["summary"]["efficiency"]
    groups = {
        employee.id: [0],
        coworker.id: [1],
        admin.id: [2],
        department["id"]: [0, 1],
        None: [2],
        "organisation": [0, 1, 2],
    }
    counted_samples = [sample for sample in samples if is_counted(sample, period)]
    expected = {
        key: compute_group_efficiency(counted_samples, indexes) for key, indexes in groups.items()
    }
    assert {key: actual.get(key) for key in groups} == expected
