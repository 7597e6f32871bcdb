from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.access.lookups import get_template
from tickwell.core.schemas import Page
from tickwell.templates import service
from tickwell.templates.schemas import TemplateCreate, TemplateQuery, TemplateRead, TemplateUpdate
from tickwell.templates.service import serialise_template

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
def list_templates(
    query: Annotated[TemplateQuery, Query()], session: DatabaseSession, actor: CurrentActor
) -> Page[TemplateRead]:
    return service.list_templates(session, actor=actor, query=query)


@router.post("", status_code=201)
def create_template(
    data: TemplateCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TemplateRead:
    return service.create_template(session, actor=actor, data=data, now=now)


@router.get("/{template_id}")
def read_template(template_id: UUID, session: DatabaseSession, actor: CurrentActor) -> TemplateRead:
    template = get_template(session, actor=actor, template_id=template_id)
    return serialise_template(template, actor)


@router.put("/{template_id}")
def update_template(
    template_id: UUID,
    data: TemplateUpdate,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> TemplateRead:
    return service.update_template(
        session, actor=actor, template_id=template_id, data=data, now=now
    )


@router.post("/{template_id}/archive")
def archive_template(
    template_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TemplateRead:
    return service.set_template_archived(
        session, actor=actor, template_id=template_id, archived=True, now=now
    )


@router.post("/{template_id}/restore")
def restore_template(
    template_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> TemplateRead:
    return service.set_template_archived(
        session, actor=actor, template_id=template_id, archived=False, now=now
    )


@router.delete("/{template_id}", status_code=204)
def delete_draft(template_id: UUID, session: DatabaseSession, actor: CurrentActor) -> None:
    """Delete a template that has never been published."""
    service.delete_draft(session, actor=actor, template_id=template_id)
