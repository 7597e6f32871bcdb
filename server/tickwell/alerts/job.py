"""Mails each critical failure and high-priority request to its managers, once."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from tickwell.alerts.content import build_alert_content
from tickwell.core.mailer import send_mail
from tickwell.core.settings import MailSettings
from tickwell.models.alerts import Alert

# Until then a failed mail is retried; afterwards the digest has covered it.
MAX_ALERT_AGE = timedelta(days=1)
ADVISORY_LOCK_KEY = 2
FOOTER = "Open Tickwell to deal with it. To stop these mails, remove your address in Profile."

logger = logging.getLogger(__name__)


def send_alert(session: Session, settings: MailSettings, alert: Alert) -> None:
    content = build_alert_content(session, alert.record_id)
    body = "\n".join([*content.lines, "", FOOTER])
    for user_id, address in content.addresses_by_user_id.items():
        if user_id in alert.mailed_user_ids:
            continue
        try:
            send_mail(settings, recipient=address, subject=content.subject, body=body)
        except Exception:
            logger.exception("The alert about %s to user %s failed", alert.record_id, user_id)
        else:
            alert.mailed_user_ids = [*alert.mailed_user_ids, user_id]
            session.commit()
    alert.is_finished = content.addresses_by_user_id.keys() <= set(alert.mailed_user_ids)
    session.commit()


def run_alert_job(engine: Engine, settings: MailSettings, now: datetime) -> None:
    """Do nothing while another run is in progress."""
    if not settings.mail_server:
        return
    pending_alerts = select(Alert).where(~Alert.is_finished, Alert.created_at > now - MAX_ALERT_AGE)
    with engine.begin() as connection, Session(engine) as session:
        if connection.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
            for alert in session.scalars(pending_alerts.order_by(Alert.created_at.desc())).all():
                send_alert(session, settings, alert)
