"""The server's only source of the current time. Services receive its value as `now`."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    """Return the time in whole milliseconds, the precision of the app's timestamps."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
