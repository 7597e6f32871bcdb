"""Loads the demo organisation through the server's services."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session
from tzlocal import get_localzone

from dev.demo.context import DemoContext
from dev.demo.history import create_templates, simulate_tasks
from dev.demo.people import ADMIN_LOGIN, create_people
from dev.demo.shifts import create_current_shifts, simulate_shifts
from dev.demo.tech_requests import create_tech_requests
from dev.demo.today import create_finding, create_open_tasks
from tickwell.access.passwords import password_context
from tickwell.core.database import create_database_engine
from tickwell.core.settings import ApiSettings
from tickwell.models.users import User

HISTORY_DAYS = 62
MIN_BCRYPT_ROUNDS = 4

# Development and test passwords protect nothing, so hashing them need not be slow.
password_context.update(bcrypt__default_rounds=MIN_BCRYPT_ROUNDS)


def load_demo(settings: ApiSettings, now: datetime) -> None:
    """Do nothing if the demo's admin exists."""
    with Session(create_database_engine(settings.database_url)) as session, session.begin():
        if session.scalar(select(User.id).where(User.login == ADMIN_LOGIN)):
            return
        print(f"Loading the demo organisation with {HISTORY_DAYS} days of history...", flush=True)
        time_zone = get_localzone()
        actors = create_people(session, time_zone=time_zone.key, now=now)
        demo = DemoContext(session, actors, time_zone, settings.photo_directory, now)
        start_date = now.astimezone(time_zone).date() - timedelta(days=HISTORY_DAYS)
        create_templates(demo, start_date)
        for day_index in range(HISTORY_DAYS + 1):
            day = start_date + timedelta(days=day_index)
            simulate_tasks(demo, day)
            simulate_shifts(demo, day)
        create_open_tasks(demo)
        create_current_shifts(demo)
        create_tech_requests(demo, create_finding(demo))
