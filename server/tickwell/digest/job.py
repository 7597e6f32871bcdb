"""Sends each manager who gave an address at most one mail a morning."""

import logging
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Engine, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickwell.access.scope import Actor
from tickwell.core.mailer import join_details, send_mail
from tickwell.core.settings import MailSettings
from tickwell.digest.content import build_sections
from tickwell.models.digest import DigestRun
from tickwell.models.organisations import Organisation
from tickwell.models.users import User

# It is sent at 07:00 local time; the later hours cover downtime and failed attempts.
SENDING_HOURS = range(7, 12)
ADVISORY_LOCK_KEY = 1
FOOTER = "Open Tickwell to deal with these. To stop this mail, remove your address in Profile."

logger = logging.getLogger(__name__)


def claim_date(session: Session, user_id: UUID, local_date: date) -> bool:
    """Return False if this or a concurrent worker has already handled `local_date`."""
    statement = (
        insert(DigestRun)
        .values(user_id=user_id, local_date=local_date)
        .on_conflict_do_update(
            index_elements=[DigestRun.user_id],
            set_={"local_date": local_date},
            where=DigestRun.local_date < local_date,
        )
    )
    return session.scalar(statement.returning(DigestRun.user_id)) is not None


def send_digest(
    session: Session,
    settings: MailSettings,
    *,
    user: User,
    organisation: Organisation,
    now: datetime,
) -> None:
    time_zone = ZoneInfo(organisation.time_zone)
    local_now = now.astimezone(time_zone)
    if local_now.hour not in SENDING_HOURS or not claim_date(session, user.id, local_now.date()):
        return
    sections = build_sections(session, actor=Actor.from_user(user), time_zone=time_zone, now=now)
    if sections and user.email:
        send_mail(
            settings,
            recipient=user.email,
            subject=f"What needs you today at {join_details(organisation.name)}",
            body="\n\n".join([join_details("Good morning", user.display_name), *sections, FOOTER]),
        )


def send_due_digests(engine: Engine, settings: MailSettings, now: datetime) -> None:
    with Session(engine) as session:
        recipients = session.execute(
            select(User, Organisation)
            .join(Organisation)
            .where(
                User.email.is_not(None),
                User.is_manager,
                User.active,
                Organisation.active,
            )
            # A recipient whose mail always times out must not always end the run before others.
            .order_by(func.random())
        ).all()
    for user, organisation in recipients:
        try:
            with Session(engine) as session, session.begin():
                send_digest(session, settings, user=user, organisation=organisation, now=now)
        except TimeoutError:
            logger.warning("The mail server timed out; the next run sends the remaining digests")
            return
        except Exception:
            # The rollback releases the date, so the next run retries without delaying other users.
            logger.exception("The digest to user %s failed", user.id)


def run_digest_job(engine: Engine, settings: MailSettings, now: datetime) -> None:
    """Do nothing while another run is in progress, so that slow mail occupies one process only."""
    if not settings.mail_server:
        return
    with engine.begin() as connection:
        if connection.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
            send_due_digests(engine, settings, now)
