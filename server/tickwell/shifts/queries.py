from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, extract, func, or_, select, text
from sqlalchemy.orm import Session, joinedload, selectinload

from tickwell.access import scope
from tickwell.access.lookups import resolve_period
from tickwell.access.scope import Actor
from tickwell.core import limits
from tickwell.core.errors import NotFoundError
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.models.shifts import Shift, ShiftCorrection
from tickwell.models.users import NAME_SORT_KEY, User
from tickwell.shifts.schemas import HoursQuery, HoursRead, ShiftListItem, ShiftQuery

SHIFT_LOAD_OPTIONS = (
    joinedload(Shift.user, innerjoin=True),
    joinedload(Shift.organisation, innerjoin=True),
    selectinload(Shift.corrections).joinedload(ShiftCorrection.corrector),
)
# A literal, so that a cached plan can use the index of unsettled shifts.
MAX_SHIFT_DURATION = text(f"interval '{limits.MAX_SHIFT_HOURS} hours'")

IS_COUNTED = and_(~Shift.overlapping, Shift.voided_at.is_(None))
IS_SHIFT_OPEN = and_(Shift.end.is_(None), IS_COUNTED)


def build_flagged_condition(now: datetime) -> ColumnElement[bool]:
    """Overlapping, overlong, late and disputed shifts that no manager has confirmed or voided."""
    is_too_long = or_(
        Shift.end - Shift.start > MAX_SHIFT_DURATION,
        Shift.end.is_(None) & (now - Shift.start > MAX_SHIFT_DURATION),
    )
    return and_(
        ~Shift.locked, or_(Shift.overlapping, is_too_long, Shift.needs_confirmation, Shift.disputed)
    )


def build_shift_scope_condition(actor: Actor) -> ColumnElement[bool]:
    return scope.build_scope_condition(actor, Shift.org_id, Shift.user_id)


def select_shifts() -> Select[Shift]:
    return select(Shift).options(*SHIFT_LOAD_OPTIONS).execution_options(populate_existing=True)


def find_shift(session: Session, shift_id: UUID) -> Shift | None:
    return session.scalar(select_shifts().where(Shift.id == shift_id))


def get_shift(session: Session, *, actor: Actor, shift_id: UUID) -> Shift:
    shift = session.scalar(
        select_shifts().where(Shift.id == shift_id, build_shift_scope_condition(actor))
    )
    if shift is None:
        raise NotFoundError("Shift", shift_id)
    return shift


def iterate_user_filters(query: HoursQuery) -> Iterator[ColumnElement[bool]]:
    if query.user_id:
        yield User.id == query.user_id
    if query.department_id:
        yield User.department_id == query.department_id


def list_shifts(
    session: Session, *, actor: Actor, query: ShiftQuery, now: datetime
) -> Page[ShiftListItem]:
    if query.state:
        condition = IS_SHIFT_OPEN if query.state == "open" else build_flagged_condition(now)
    else:
        period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
        condition = period.build_condition(Shift.start)
    statement = (
        select_shifts()
        .join(Shift.user)
        .where(build_shift_scope_condition(actor), condition, *iterate_user_filters(query))
    )
    shifts, next_cursor = fetch_page(
        session, statement, query=query, sort_key=(Shift.start, Shift.id)
    )
    correctable_ids = scope.get_correctable_ids(session, actor)
    items = list(map(ShiftListItem.from_record, shifts))
    for item in items:
        item.can_correct = item.user_id in correctable_ids
    return Page(items=items, next_cursor=next_cursor)


def list_hours(
    session: Session, *, actor: Actor, query: HoursQuery, now: datetime
) -> Page[HoursRead]:
    """Sum the shifts that start in the period, for each user who is active or has any."""
    period = resolve_period(session, actor.org_id, query.period, day=query.date, now=now)
    is_in_period = and_(Shift.user_id == User.id, period.build_condition(Shift.start))
    user_ids, next_cursor = fetch_page(
        session,
        select(User.id).where(
            User.id.in_(scope.select_scope_ids(actor)),
            or_(User.active, select(Shift.id).where(is_in_period).exists()),
            *iterate_user_filters(query),
        ),
        query=query,
        sort_key=NAME_SORT_KEY,
    )
    # Seconds are left out, as they are in the times that users see.
    work_end = func.coalesce(Shift.end, Shift.break_started_at, now)
    duration = func.date_trunc("minute", work_end) - func.date_trunc("minute", Shift.start)
    minute_count = func.greatest(extract("epoch", duration) / 60 - Shift.break_minutes, 0)
    rows = session.execute(
        select(
            User.id,
            User.display_name,
            func.coalesce(func.sum(minute_count).filter(IS_COUNTED), 0).label("worked_minutes"),
            func.count().filter(IS_COUNTED).label("shift_count"),
            func.count().filter(IS_SHIFT_OPEN).label("open_count"),
            func.count().filter(build_flagged_condition(now)).label("flagged_count"),
        )
        .outerjoin(Shift, is_in_period)
        .where(User.id.in_(user_ids))
        .group_by(User.id)
        .order_by(*NAME_SORT_KEY)
    )
    correctable_ids = scope.get_correctable_ids(session, actor)
    items = [HoursRead(**row._asdict(), can_correct=row.id in correctable_ids) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
