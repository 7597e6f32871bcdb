from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tickwell.access.dependencies import CurrentActor, DatabaseSession, RequestTime
from tickwell.core.calendar import PeriodQuery
from tickwell.core.schemas import Page
from tickwell.reports import certification, form_report, records, team_day
from tickwell.reports.schemas import (
    CertificationList,
    CertificationQuery,
    FormOverviewList,
    FormRecord,
    FormReport,
    FormReportQuery,
    ReadingList,
    ReadingQuery,
    RecordQuery,
    TeamDay,
)

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/team-day")
def read_team_day(session: DatabaseSession, actor: CurrentActor, now: RequestTime) -> TeamDay:
    return team_day.read_team_day(session, actor=actor, now=now)


@router.get("/templates")
def list_form_overviews(
    query: Annotated[PeriodQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> FormOverviewList:
    return form_report.list_form_overviews(session, actor=actor, query=query, now=now)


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


@router.get("/templates/{template_id}/records")
def list_records(
    template_id: UUID,
    query: Annotated[RecordQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> Page[FormRecord]:
    return records.list_records(session, actor=actor, template_id=template_id, query=query, now=now)


@router.get("/templates/{template_id}/readings")
def list_readings(
    template_id: UUID,
    query: Annotated[ReadingQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> ReadingList:
    return records.list_readings(
        session, actor=actor, template_id=template_id, query=query, now=now
    )


@router.get("/templates/{template_id}/people")
def list_certifications(
    template_id: UUID,
    query: Annotated[CertificationQuery, Query()],
    session: DatabaseSession,
    actor: CurrentActor,
    now: RequestTime,
) -> CertificationList:
    return certification.list_certifications(
        session, actor=actor, template_id=template_id, query=query, now=now
    )
