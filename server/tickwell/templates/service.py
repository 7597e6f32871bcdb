from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.lookups import get_template
from tickwell.access.revisions import (
    WriteContext,
    advance_revision,
    begin_write,
    delete_synced_record,
)
from tickwell.access.scope import Actor
from tickwell.core.database import assign_attributes
from tickwell.core.errors import (
    ApiError,
    ErrorCode,
    IdConflictError,
    InvalidFieldError,
    StaleRevisionError,
)
from tickwell.core.pagination import fetch_page
from tickwell.core.schemas import Page
from tickwell.forms.content import OnDemand, TemplateContent
from tickwell.forms.form_types import FORM_RULES
from tickwell.forms.item_validation import validate_items
from tickwell.models.templates import Template, TemplateStatus, TemplateVersion
from tickwell.recurrence.cascades import apply_template_change
from tickwell.tasks.examination_access import can_see_key, hide_questions
from tickwell.tasks.survey_responses import set_survey_ended
from tickwell.templates.schemas import (
    TemplateCreate,
    TemplateQuery,
    TemplateRead,
    TemplateSave,
    TemplateUpdate,
)


def serialise_template(template: Template, actor: Actor) -> TemplateRead:
    content = TemplateRead.from_record(template)
    if not can_see_key(actor, template):
        hide_questions(content)
    return content


def get_editable_template(session: Session, *, actor: Actor, template_id: UUID) -> Template:
    template = get_template(session, actor=actor, template_id=template_id)
    if not scope.can_edit_authored_record(actor, template.author_id):
        message = f"Only its author or an admin can change template {template_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return template


def list_templates(session: Session, *, actor: Actor, query: TemplateQuery) -> Page[TemplateRead]:
    scope.require_manager(actor)
    statement = select(Template).where(Template.org_id == actor.org_id)
    if query.status:
        statement = statement.where(Template.status == query.status)
    sort_key = (Template.folded_name, Template.id)
    templates, next_cursor = fetch_page(session, statement, query=query, sort_key=sort_key)
    return Page(
        items=[serialise_template(template, actor) for template in templates],
        next_cursor=next_cursor,
    )


def get_content(source: Template | TemplateContent) -> dict[str, Any]:
    return {name: getattr(source, name) for name in TemplateContent.model_fields}


def save_content(context: WriteContext, template: Template, data: TemplateSave) -> None:
    """Store `data` in `template` and, if its status is published, as the next version."""
    session, now = context.session, context.now
    is_publishing = data.status is TemplateStatus.PUBLISHED
    validate_items(data.items, FORM_RULES[data.type], is_publishing=is_publishing)
    if data.on_demand is not OnDemand.OFF and FORM_RULES[data.type].is_examination:
        raise InvalidFieldError("onDemand", "test_on_demand", "onDemand must be off for a test")
    content = get_content(data)
    assign_attributes(template, content)
    template.status = data.status
    template.section_names = data.section_names
    template.revision = context.revision
    template.updated_at = now
    session.add(template)
    if is_publishing:
        template.version += 1
        session.flush()
        content["stored_items"] = content.pop("items")
        session.add(
            TemplateVersion(
                template_id=template.id, version=template.version, published_at=now, **content
            )
        )


def create_template(
    session: Session, *, actor: Actor, data: TemplateCreate, now: datetime
) -> TemplateRead:
    scope.require_manager(actor)
    context = begin_write(session, actor, now)
    template = session.get(Template, data.id)
    if template is None:
        template = Template(id=data.id, org_id=actor.org_id, author_id=actor.id, version=0)
        save_content(context, template, data)
    elif template.author_id != actor.id:
        raise IdConflictError(data.id)
    return serialise_template(template, actor)


def update_template(
    session: Session, *, actor: Actor, template_id: UUID, data: TemplateUpdate, now: datetime
) -> TemplateRead:
    """Save or publish new content. Repeating the request publishes no further version."""
    context = begin_write(session, actor, now)
    template = get_editable_template(session, actor=actor, template_id=template_id)
    if all(getattr(data, name) == getattr(template, name) for name in TemplateSave.model_fields):
        return serialise_template(template, actor)
    if data.base_revision != template.revision:
        raise StaleRevisionError("baseRevision", data.base_revision, template.revision)
    template.require_status(TemplateStatus.DRAFT, data.status)
    if template.version > 0 and data.type is not template.type:
        raise InvalidFieldError("type", "type_fixed", "type cannot change once published")
    save_content(context, template, data)
    apply_template_change(context, template)
    return serialise_template(template, actor)


def set_template_archived(
    session: Session, *, actor: Actor, template_id: UUID, archived: bool, now: datetime
) -> TemplateRead:
    context = begin_write(session, actor, now)
    template = get_editable_template(session, actor=actor, template_id=template_id)
    template.require_status(TemplateStatus.PUBLISHED, TemplateStatus.ARCHIVED)
    template.status = TemplateStatus.ARCHIVED if archived else TemplateStatus.PUBLISHED
    if FORM_RULES[template.type].collects_responses:
        set_survey_ended(context, template_id, has_ended=archived)
    if archived:
        apply_template_change(context, template)
    template.revision = context.revision
    template.updated_at = now
    return serialise_template(template, actor)


def delete_draft(session: Session, *, actor: Actor, template_id: UUID) -> None:
    revision = advance_revision(session, actor.org_id)
    template = get_editable_template(session, actor=actor, template_id=template_id)
    template.require_status(TemplateStatus.DRAFT)
    delete_synced_record(session, template, revision=revision)
