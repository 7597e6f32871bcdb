"""The API with a clock that tests can set, and routes that only tests use."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Body

from dev.demo.load import load_demo
from dev.demo.people import DEMO_PASSWORD
from tickwell.access.dependencies import DatabaseSession
from tickwell.application import create_app
from tickwell.core.clock import get_current_time
from tickwell.core.settings import ApiSettings
from tickwell.organisations import service as organisations
from tickwell.organisations.schemas import OrganisationCreate
from tickwell.recurrence.job import run_recurrence_job


class AdjustableClock:
    offset = timedelta()

    def get_time(self) -> datetime:
        return get_current_time() + self.offset


clock = AdjustableClock()
app = create_app(ApiSettings(), clock.get_time)


@app.post("/test/clock")
def set_clock(now: Annotated[datetime, Body(embed=True)]) -> None:
    clock.offset = now - get_current_time()


@app.post("/test/recurrence-job")
def run_recurrence() -> None:
    run_recurrence_job(app.state.engine, clock.get_time())


@app.post("/test/organisations")
def create_organisation(data: OrganisationCreate, session: DatabaseSession) -> None:
    organisations.create_organisation(session, data=data)


@app.post("/test/organisations/{org_id}/deactivate")
def deactivate_organisation(org_id: UUID, session: DatabaseSession) -> None:
    organisations.set_organisation_active(session, org_id=org_id, active=False)


@app.post("/test/demo")
def load_demo_organisation() -> str:
    load_demo(app.state.settings, clock.get_time())
    return DEMO_PASSWORD
