"""What the sync registry needs to know about technical requests."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, exists, func, select, union
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.models.tech_requests import TechRequest
from tickwell.models.users import User
from tickwell.tech_requests.queries import (
    build_past_scope_condition,
    build_tech_request_scope_condition,
    select_tech_requests,
)
from tickwell.tech_requests.schemas import TechRequestRead, TechRequestWrite
from tickwell.tech_requests.service import apply_tech_request_write


def build_visibility(actor: Actor, cutoff: datetime) -> Visibility:
    is_recent = TechRequest.closed_at.is_(None) | (TechRequest.updated_at >= cutoff)
    return Visibility(
        is_held=build_tech_request_scope_condition(actor) & is_recent,
        was_held=build_past_scope_condition(actor),
    )


def select_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    user_ids = (
        array([TechRequest.author_id, TechRequest.assignee_id]) + TechRequest.former_reader_ids
    )
    department_ids = select(TechRequest.department_id).where(is_changed)
    return union(
        select(User.id).where(User.department_id.in_(department_ids)),
        select(func.unnest(user_ids)).where(is_changed),
        scope.select_manager_ids(org_id).where(exists().where(is_changed)),
    )


def read_records(
    session: Session, actor: Actor, request_ids: Collection[UUID]
) -> list[TechRequestRead]:
    statement = select_tech_requests(actor).where(TechRequest.id.in_(request_ids))
    return list(map(TechRequestRead.from_record, session.scalars(statement)))


def apply_writes(context: WriteContext, writes: Sequence[TechRequestWrite]) -> None:
    for write in writes:
        apply_tech_request_write(context, write)
