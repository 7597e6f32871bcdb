from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, or_, select
from sqlalchemy.orm import Session, joinedload

from tickwell.access.scope import Actor
from tickwell.core.errors import NotFoundError
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.models.tech_requests import TechRequest
from tickwell.tech_requests.schemas import TechRequestQuery, TechRequestRead

TECH_REQUEST_LOAD_OPTIONS = (joinedload(TechRequest.author), joinedload(TechRequest.assignee))


def build_tech_request_scope_condition(actor: Actor) -> ColumnElement[bool]:
    is_in_organisation = TechRequest.org_id == actor.org_id
    if actor.is_manager:
        return is_in_organisation
    return is_in_organisation & or_(
        TechRequest.author_id == actor.id,
        TechRequest.assignee_id == actor.id,
        TechRequest.closed_at.is_(None) & TechRequest.department_id.in_([actor.department_id]),
    )


def build_past_scope_condition(actor: Actor) -> ColumnElement[bool]:
    """Match the requests that the actor reads or may have read."""
    return (TechRequest.org_id == actor.org_id) & or_(
        build_tech_request_scope_condition(actor),
        any_(TechRequest.former_reader_ids) == actor.id,
        TechRequest.department_id.in_([actor.department_id]),
    )


def get_writable_request(session: Session, *, actor: Actor, request_id: UUID) -> TechRequest:
    """A former reader's phone may have queued its note or photo while it held the request."""
    request = session.scalar(
        select(TechRequest).where(TechRequest.id == request_id, build_past_scope_condition(actor))
    )
    if request is None:
        raise NotFoundError("Request", request_id)
    return request


def select_tech_requests(actor: Actor) -> Select[TechRequest]:
    return (
        select(TechRequest)
        .options(*TECH_REQUEST_LOAD_OPTIONS)
        .where(build_tech_request_scope_condition(actor))
        .execution_options(populate_existing=True)
    )


def read_tech_request(session: Session, *, actor: Actor, request_id: UUID) -> TechRequestRead:
    request = session.scalar(select_tech_requests(actor).where(TechRequest.id == request_id))
    if request is None:
        raise NotFoundError("Request", request_id)
    return TechRequestRead.from_record(request)


def list_task_tech_requests(
    session: Session, *, actor: Actor, task_id: UUID
) -> list[TechRequestRead]:
    requests = session.scalars(select_tech_requests(actor).where(TechRequest.task_id == task_id))
    return list(map(TechRequestRead.from_record, requests))


def list_tech_requests(
    session: Session, *, actor: Actor, query: TechRequestQuery
) -> Page[TechRequestRead]:
    statement = select_tech_requests(actor)
    if query.status:
        statement = statement.where(TechRequest.status == query.status)
    requests, next_cursor = fetch_page(
        session,
        statement,
        query=query,
        sort_key=(TechRequest.created_at, TechRequest.id),
        descending=True,
    )
    return Page(items=list(map(TechRequestRead.from_record, requests)), next_cursor=next_cursor)
