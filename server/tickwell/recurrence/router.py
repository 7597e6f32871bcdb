"""Rules are created by POST /tasks with a `freq` other than "none"."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.auth.dependencies import CurrentActor
from tickwell.dependencies import DatabaseSession, RequestTime
from tickwell.pagination import PageQuery
from tickwell.recurrence import queries, service
from tickwell.recurrence.schemas import RuleRead, RuleUpdate
from tickwell.schemas import Page

router = APIRouter(prefix="/recurrence-rules", tags=["recurrence"])


@router.get("")
def list_rules(
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[RuleRead]:
    return queries.list_rules(session, actor=actor, query=query, now=now)


@router.put("/{rule_id}")
def update_rule(
    rule_id: UUID, data: RuleUpdate, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> RuleRead:
    return service.update_rule(session, actor=actor, rule_id=rule_id, data=data, now=now)


@router.post("/{rule_id}/pause")
def pause_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> RuleRead:
    return service.set_rule_active(session, actor=actor, rule_id=rule_id, active=False, now=now)


@router.post("/{rule_id}/resume")
def resume_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> RuleRead:
    return service.set_rule_active(session, actor=actor, rule_id=rule_id, active=True, now=now)


@router.delete("/{rule_id}", status_code=204)
def end_rule(
    rule_id: UUID, session: DatabaseSession, actor: CurrentActor, now: RequestTime
) -> None:
    service.end_rule(session, actor=actor, rule_id=rule_id, now=now)
