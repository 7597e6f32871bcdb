from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.pagination import PageQuery
from tickwell.core.schemas import Page
from tickwell.recurrence import assignment, queries, service
from tickwell.recurrence.schemas import (
    AssignmentCreate,
    AssignmentRead,
    RecurrenceRuleRead,
    RecurrenceRuleUpdate,
)

router = APIRouter(tags=["recurrence"])


@router.post("/tasks", status_code=201)
def create_assignment(
    data: AssignmentCreate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> AssignmentRead:
    """Create one-off tasks or, with a `freq` other than "none", a rule and its first tasks."""
    return assignment.create_assignment(session, actor=actor, data=data, now=now)


@router.get("/recurrence-rules")
def list_rules(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[RecurrenceRuleRead]:
    return queries.list_rules(session, actor=actor, query=query, now=now)


@router.put("/recurrence-rules/{rule_id}")
def update_rule(
    rule_id: UUID,
    data: RecurrenceRuleUpdate,
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> RecurrenceRuleRead:
    return service.update_rule(session, actor=actor, rule_id=rule_id, data=data, now=now)


@router.post("/recurrence-rules/{rule_id}/pause")
def pause_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> RecurrenceRuleRead:
    return service.set_rule_active(session, actor=actor, rule_id=rule_id, active=False, now=now)


@router.post("/recurrence-rules/{rule_id}/resume")
def resume_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> RecurrenceRuleRead:
    return service.set_rule_active(session, actor=actor, rule_id=rule_id, active=True, now=now)


@router.delete("/recurrence-rules/{rule_id}", status_code=204)
def end_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> None:
    service.end_rule(session, actor=actor, rule_id=rule_id, now=now)
