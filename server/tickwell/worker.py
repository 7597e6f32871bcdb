"""The background worker: `celery --app tickwell.worker worker --beat`."""

from celery import Celery
from sqlalchemy.orm import Session

from tickwell.access.login_sessions import delete_expired_login_sessions
from tickwell.alerts.job import run_alert_job
from tickwell.core.clock import get_current_time
from tickwell.core.database import create_database_engine
from tickwell.core.settings import WorkerSettings
from tickwell.digest.job import run_digest_job
from tickwell.recurrence.job import run_recurrence_job
from tickwell.sync.applied_writes import delete_old_applied_writes

RECURRENCE_INTERVAL_SECONDS = 30
ALERT_INTERVAL_SECONDS = 15
DIGEST_INTERVAL_SECONDS = 300
PRUNING_INTERVAL_SECONDS = 3_600

settings = WorkerSettings()
engine = create_database_engine(settings.database_url)
app = Celery("tickwell", broker=settings.redis_url)
app.conf.task_default_queue = "tickwell"


@app.task
def create_recurring_tasks() -> None:
    run_recurrence_job(engine, get_current_time())


@app.task
def send_alerts() -> None:
    run_alert_job(engine, settings, get_current_time())


@app.task
def send_digests() -> None:
    run_digest_job(engine, settings, get_current_time())


@app.task
def prune_expired_rows() -> None:
    with Session(engine) as session, session.begin():
        delete_old_applied_writes(session, get_current_time())
        delete_expired_login_sessions(session, get_current_time())


# add_periodic_task would not reach a beat process that is spawned and not forked, as on macOS.
app.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": interval, "options": {"expires": interval}}
    for task, interval in (
        (create_recurring_tasks, RECURRENCE_INTERVAL_SECONDS),
        (send_alerts, ALERT_INTERVAL_SECONDS),
        (send_digests, DIGEST_INTERVAL_SECONDS),
        (prune_expired_rows, PRUNING_INTERVAL_SECONDS),
    )
}
