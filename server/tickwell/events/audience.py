"""Finds the users who can see what one revision changed."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, CompoundSelect, Uuid, bindparam, exists, func, or_, select, union
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session, aliased

from tickwell import scope
from tickwell.shifts.models import Shift
from tickwell.sync.pull import MANAGER_MODELS
from tickwell.tasks.models import Task
from tickwell.tech_requests.models import TechRequest
from tickwell.users.models import Role, User


@cache
def build_audience_query() -> CompoundSelect[UUID]:
    org_id, revision = bindparam("org_id", type_=Uuid), bindparam("revision", type_=BigInteger)
    assignee_ids = select(Task.assignee_id).where(Task.org_id == org_id, Task.revision == revision)
    changed_user_ids = select(User.id).where(User.org_id == org_id, User.revision == revision)
    has_manager_change = or_(
        *(
            exists().where(model.org_id == org_id, model.revision == revision)
            for model in (*MANAGER_MODELS, TechRequest)
        )
    )
    manager = aliased(User)
    manager_ids = select(manager.id).where(
        manager.org_id == org_id, manager.role != Role.EMPLOYEE, has_manager_change
    )
    shift_user_ids = select(Shift.user_id).where(Shift.org_id == org_id, Shift.revision == revision)
    request_user_ids = select(
        func.unnest(
            array([TechRequest.author_id, TechRequest.assignee_id])
            + TechRequest.former_assignee_ids
        )
    ).where(TechRequest.org_id == org_id, TechRequest.revision == revision)
    observer_ids = scope.select_observer_ids(org_id, union(assignee_ids, shift_user_ids))
    return union(observer_ids, changed_user_ids, request_user_ids, manager_ids)


def get_audience_ids(session: Session, *, org_id: UUID, revision: int) -> set[UUID]:
    user_ids = session.scalars(build_audience_query(), {"org_id": org_id, "revision": revision})
    return {user_id for user_id in user_ids if user_id}
