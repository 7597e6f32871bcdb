"""The background worker: `celery --app tickwell.worker worker --beat`."""

from celery import Celery

from tickwell.clock import get_current_time
from tickwell.database import create_database_engine
from tickwell.recurrence.job import run_recurrence_job
from tickwell.settings import WorkerSettings

RECURRENCE_INTERVAL_SECONDS = 30

settings = WorkerSettings()
engine = create_database_engine(settings.database_url)
app = Celery("tickwell", broker=settings.redis_url)
app.conf.task_default_queue = "tickwell"


@app.task
def create_recurring_tasks() -> None:
    run_recurrence_job(engine, get_current_time())


app.add_periodic_task(
    RECURRENCE_INTERVAL_SECONDS, create_recurring_tasks.s(), expires=RECURRENCE_INTERVAL_SECONDS
)
