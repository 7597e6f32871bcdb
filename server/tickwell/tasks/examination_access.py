"""Who may see an examination's key, questions and answers. Every route decides it here."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tickwell.access import scope
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError, ErrorCode
from tickwell.forms.content import TemplateContent
from tickwell.forms.form_types import FORM_RULES
from tickwell.models.tasks import Task
from tickwell.models.templates import Template
from tickwell.tasks.conditions import build_fillable_condition
from tickwell.tasks.schemas import TaskDetail

HIDDEN_KEY = {
    "correct_option": None,
    "correct_options": None,
    "min": None,
    "max": None,
    "key_hidden": True,
}
HIDDEN_QUESTION = {"text": "Question", "instructions": "", "options": [], "section": "", "unit": ""}


def can_see_key(actor: Actor, template: Template) -> bool:
    """Only an examination has a secret key."""
    is_examination = FORM_RULES[template.type].is_examination
    return not is_examination or scope.can_edit_authored_record(actor, template.author_id)


def can_see_results(session: Session, actor: Actor, template: Template, now: datetime) -> bool:
    """Other users' scored answers would give the key to an actor who has yet to take the test."""
    has_open_attempt = exists().where(
        Task.assignee_id == actor.id, Task.template_id == template.id, build_fillable_condition(now)
    )
    return can_see_key(actor, template) or not session.scalar(select(has_open_attempt))


def hide_key(content: TemplateContent) -> None:
    if FORM_RULES[content.type].is_examination:
        content.items = [item.model_copy(update=HIDDEN_KEY) for item in content.items]


def hide_questions(content: TemplateContent) -> None:
    content.items = [item.model_copy(update=HIDDEN_KEY | HIDDEN_QUESTION) for item in content.items]


def protect_task(session: Session, actor: Actor, task: TaskDetail, now: datetime) -> None:
    """The assignee gets the questions at once, so that their phone can start the test offline."""
    if not FORM_RULES[task.type].is_examination:
        return
    template = session.get_one(Template, task.template_id)
    if task.assignee_id == actor.id:
        hide_key(task.template)
    elif can_see_key(actor, template):
        return
    elif task.submitted_at is None:
        hide_questions(task.template)
        task.answers = []
    elif can_see_results(session, actor, template, now):
        hide_key(task.template)
    else:
        message = f"The caller has an open task of test template {template.id}"
        raise ApiError(ErrorCode.OWN_TEST_OPEN, message)
