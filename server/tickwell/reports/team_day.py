from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor
from tickwell.access.task_scope import build_task_scope_condition
from tickwell.core.calendar import PeriodUnit
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.reports.schemas import TeamDay
from tickwell.reviews.queue import build_queue_condition
from tickwell.shifts import queries as shifts
from tickwell.tasks.conditions import (
    IS_CURRENT,
    build_recently_missed_condition,
    build_status_condition,
)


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
        "on_shift_count": is_team_shift & shifts.IS_SHIFT_OPEN,
        "flagged_shift_count": is_team_shift & shifts.build_flagged_condition(now),
        "people_count": User.active & User.id.in_(scope.select_scope_ids(actor)),
    }
    counts = [
        select(func.count()).where(condition).label(name) for name, condition in conditions.items()
    ]
    return TeamDay.model_validate(session.execute(select(*counts)).one())
