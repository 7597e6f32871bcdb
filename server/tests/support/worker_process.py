"""Runs the real worker with short intervals: `python -m … START_METHOD QUEUE SCHEDULE_PATH`."""

import sys

import billiard

from tickwell.worker import app

if __name__ == "__main__":
    start_method, queue_name, schedule_path = sys.argv[1:]
    billiard.set_start_method(start_method, force=True)
    app.conf.task_default_queue = queue_name
    for entry in app.conf.beat_schedule.values():
        entry["schedule"] = 0.5
    app.worker_main(["worker", "--beat", "--concurrency=2", f"--schedule={schedule_path}"])
