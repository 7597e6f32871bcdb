"""Serialises templates. Every template in a response passes through here, to hide a test's key."""

from typing import TypeVar

from tickwell import scope
from tickwell.scope import Actor
from tickwell.templates.form_types import FORM_RULES
from tickwell.templates.models import Template, TemplateVersion
from tickwell.templates.schemas import TemplateContent, TemplateRead, TemplateVersionRead

HIDDEN_KEY = {"correct_option": None, "min": None, "max": None, "key_hidden": True}

ContentT = TypeVar("ContentT", bound=TemplateContent)


def protect_key(content: ContentT, *, can_see_key: bool) -> ContentT:
    if FORM_RULES[content.type].is_examination and not can_see_key:
        content.items = [item.model_copy(update=HIDDEN_KEY) for item in content.items]
    return content


def serialise_template(template: Template, actor: Actor) -> TemplateRead:
    can_see_key = scope.can_edit_authored_record(actor, template.author_id)
    return protect_key(TemplateRead.model_validate(template), can_see_key=can_see_key)


def serialise_version(version: TemplateVersion, *, can_see_key: bool) -> TemplateVersionRead:
    return protect_key(TemplateVersionRead.model_validate(version), can_see_key=can_see_key)
