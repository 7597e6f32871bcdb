from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_user
from tickwell.access.revisions import begin_write
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode, IdConflictError
from tickwell.core.pagination import PageQuery, fetch_page
from tickwell.core.schemas import Page
from tickwell.models.absences import Absence
from tickwell.models.tasks import Task
from tickwell.models.users import User
from tickwell.tasks.cancellation import apply_absences, apply_user_activation
from tickwell.users.schemas import AbsenceCreate, AbsenceRead


def require_own_staff(session: Session, actor: Actor, user_id: UUID) -> None:
    scope.require_manager(actor)
    get_user(session, actor=actor, user_id=user_id)
    if not scope.is_staff_member(session, actor, user_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"User {user_id} is not on the caller's staff")


def list_absences(
    session: Session, *, actor: Actor, user_id: UUID, query: PageQuery
) -> Page[AbsenceRead]:
    require_own_staff(session, actor, user_id)
    absences, next_cursor = fetch_page(
        session,
        select(Absence).where(Absence.user_id == user_id),
        query=query,
        sort_key=(Absence.start_date, Absence.id),
        descending=True,
    )
    return Page(items=list(map(AbsenceRead.from_record, absences)), next_cursor=next_cursor)


def create_absence(
    session: Session, *, actor: Actor, user_id: UUID, data: AbsenceCreate, now: datetime
) -> AbsenceRead:
    context = begin_write(session, actor, now)
    require_own_staff(session, actor, user_id)
    absence = session.get(Absence, data.id) or Absence(**data.model_dump(), user_id=user_id)
    if absence.user_id != user_id:
        raise IdConflictError(data.id)
    session.add(absence)
    apply_absences(context, Task.assignee_id == user_id)
    return AbsenceRead.from_record(absence)


def delete_absence(
    session: Session, *, actor: Actor, user_id: UUID, absence_id: UUID, now: datetime
) -> None:
    context = begin_write(session, actor, now)
    require_own_staff(session, actor, user_id)
    session.execute(delete(Absence).where(Absence.id == absence_id, Absence.user_id == user_id))
    apply_absences(context, Task.assignee_id == user_id)
    apply_user_activation(context, session.get_one(User, user_id))
