"""Runs the real worker and its scheduler on Redis."""

import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import redis

from tests.support.polling import wait_until
from tests.support.tasks import assign_task
from tickwell.core.clock import get_current_time

REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


@contextmanager
def run_worker(database_url, start_method, schedule_path):
    queue_name = f"tickwell_test_{uuid4().hex}"
    process = subprocess.Popen(
        [
            sys.executable,
            "-m",
            "tests.support.worker_process",
            start_method,
            queue_name,
            schedule_path,
        ],
        env=os.environ | {"DATABASE_URL": database_url, "REDIS_URL": REDIS_URL},
        start_new_session=True,
    )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        redis.Redis.from_url(REDIS_URL).delete(queue_name, f"_kombu.binding.{queue_name}")


@pytest.mark.parametrize("start_method", ["fork", "spawn"])
def test_worker_creates_recurring_tasks(
    clock, database_url, tmp_path, manager, employee, template, start_method
):
    clock.set_time((get_current_time() - timedelta(days=30)).isoformat())
    due_at = clock.get_time() + timedelta(hours=1)
    assign_task(manager, template, employee, freq="daily", dueAt=due_at.isoformat())
    initial_count = len(manager.get_items("/tasks"))

    with run_worker(database_url, start_method, tmp_path / "schedule"):
        wait_until(lambda: len(manager.get_items("/tasks")) > initial_count)

    assert datetime.fromisoformat(manager.get_items("/tasks")[0]["dueAt"]) > get_current_time()
