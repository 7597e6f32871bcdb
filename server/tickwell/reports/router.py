from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.reports import form_report, team_day
from tickwell.reports.schemas import FormReport, FormReportQuery, TeamDay

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/team-day")
def read_team_day(session: DatabaseSession, actor: CurrentActor, now: RequestTime) -> TeamDay:
    return team_day.read_team_day(session, actor=actor, now=now)


@router.get("/templates/{template_id}")
def read_form_report(
    template_id: UUID,
    query: Annotated[FormReportQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> FormReport:
    return form_report.read_form_report(
        session, actor=actor, template_id=template_id, query=query, now=now
    )
