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


def can_set_field(actor: Actor, request: TechRequest, name: str) -> bool:
    return actor.is_manager if name == "assignee_id" else can_edit_content(actor, request)


def can_report_status(actor: Actor, request: TechRequest, status: TechRequestStatus) -> bool:
    """Whether a stale copy of the request could have offered `status` to the actor."""
    was_assigned = actor.id in (request.assignee_id, *request.former_reader_ids)
    return actor.is_manager or (was_assigned and status in ASSIGNEE_TRANSITIONS[NEW])
