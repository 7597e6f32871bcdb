from datetime import date, datetime, timedelta
from uuid import uuid4

from dev.demo.context import DemoContext

START_HOURS = {"ana": 7, "priya": 8, "jun": 7, "tom": 9, "sam": 15, "leila": 14}
HISTORY_DURATION = timedelta(days=21)
# How long each has been clocked in. Jun forgot to clock out, so that shift is flagged.
OPEN_SHIFT_MINUTES = {"ana": 151, "priya": 95, "jun": 19 * 60}


def record_shift(demo: DemoContext, login: str, at: datetime, **fields: object) -> None:
    demo.push_write(
        login, at, type="shift", record_id=uuid4(), changes=[fields | {"changed_at": at}]
    )


def simulate_shifts(demo: DemoContext, day: date) -> None:
    for index, (login, hour) in enumerate(START_HOURS.items()):
        start = demo.build_instant(day, hour) - timedelta(minutes=demo.random.randint(0, 12))
        end = start + timedelta(minutes=demo.random.randint(440, 540))
        latest_end = demo.now - timedelta(minutes=OPEN_SHIFT_MINUTES.get(login, 0))
        is_working_day = (day.weekday() + index) % 7 < 5
        if is_working_day and demo.now - HISTORY_DURATION < end < latest_end:
            record_shift(
                demo,
                login,
                end,
                start=start,
                end=end,
                break_minutes=demo.random.choice((15, 30, 30)),
            )


def create_current_shifts(demo: DemoContext) -> None:
    for login, minute_count in OPEN_SHIFT_MINUTES.items():
        record_shift(demo, login, demo.now, start=demo.now - timedelta(minutes=minute_count))
