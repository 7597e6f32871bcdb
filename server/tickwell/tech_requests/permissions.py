"""Who may change a request. The app's tests run the same cases, in tests/cases/."""

from tickwell.access.scope import Actor
from tickwell.models.tech_requests import TechRequest, TechRequestStatus

NEW, IN_PROGRESS, DONE, REJECTED = TechRequestStatus

ASSIGNEE_TRANSITIONS = {NEW: [IN_PROGRESS, DONE], IN_PROGRESS: [DONE], DONE: [], REJECTED: []}
MANAGER_TRANSITIONS = {
    NEW: [IN_PROGRESS, DONE, REJECTED],
    IN_PROGRESS: [DONE, REJECTED],
    DONE: [NEW],
    REJECTED: [NEW],
}


def list_next_statuses(actor: Actor, request: TechRequest) -> list[TechRequestStatus]:
    if actor.is_manager:
        return MANAGER_TRANSITIONS[request.status]
    return ASSIGNEE_TRANSITIONS[request.status] if request.assignee_id == actor.id else []


def can_edit_content(actor: Actor, request: TechRequest) -> bool:
    return actor.is_manager or (request.author_id == actor.id and request.status is NEW)


def can_set_field(actor: Actor, request: TechRequest, name: str, value: object) -> bool:
    if name == "status":
        return value in list_next_statuses(actor, request)
    return actor.is_manager if name == "assignee_id" else can_edit_content(actor, request)
