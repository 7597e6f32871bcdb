"""What the sync registry needs to know about technical requests."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, any_, exists, func, select, union
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.revisions import WriteContext
from tickwell.access.scope import Actor
from tickwell.access.visibility import Visibility
from tickwell.models.tech_requests import TechRequest
from tickwell.tech_requests.queries import build_tech_request_scope_condition, select_tech_requests
from tickwell.tech_requests.schemas import TechRequestRead, TechRequestWrite
from tickwell.tech_requests.service import apply_tech_request_changes


def build_visibility(actor: Actor, cutoff: datetime) -> Visibility:
    is_in_scope = build_tech_request_scope_condition(actor)
    was_assigned = (TechRequest.org_id == actor.org_id) & (
        any_(TechRequest.former_assignee_ids) == actor.id
    )
    return Visibility(
        is_held=is_in_scope
        & (TechRequest.closed_at.is_(None) | (TechRequest.updated_at >= cutoff)),
        was_held=is_in_scope | was_assigned,
    )


def select_audience_ids(
    org_id: ColumnElement[UUID], is_changed: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    user_ids = (
        array([TechRequest.author_id, TechRequest.assignee_id]) + TechRequest.former_assignee_ids
    )
    return union(
        select(func.unnest(user_ids)).where(is_changed),
        scope.select_manager_ids(org_id).where(exists().where(is_changed)),
    )


def read_records(
    session: Session, actor: Actor, request_ids: Collection[UUID]
) -> list[TechRequestRead]:
    statement = select_tech_requests(actor).where(TechRequest.id.in_(request_ids))
    return list(map(TechRequestRead.model_validate, session.scalars(statement)))


def apply_writes(context: WriteContext, writes: Sequence[TechRequestWrite]) -> None:
    for write in writes:
        apply_tech_request_changes(context, write.record_id, write.changes)
