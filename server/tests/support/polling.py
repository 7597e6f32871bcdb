from time import monotonic, sleep

POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate, timeout_seconds=60):
    deadline = monotonic() + timeout_seconds
    while not predicate():
        assert monotonic() < deadline, f"predicate is still false after {timeout_seconds} s"
        sleep(POLL_INTERVAL_SECONDS)
