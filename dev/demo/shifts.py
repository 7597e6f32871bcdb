from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.context import DemoContext

START_HOURS = {"ana": 7, "priya": 8, "jun": 7, "tom": 9, "sam": 15, "leila": 14}
HISTORY_DURATION = timedelta(days=21)
# How long each has been clocked in. Jun forgot to clock out, so that shift is flagged.
OPEN_SHIFT_MINUTES = {"ana": 151, "priya": 95, "jun": 19 * 60}


def change_shift(
    demo: DemoContext, login: str, shift_id: UUID, at: datetime, **fields: object
) -> None:
    demo.push_write(
        login, at, type="shift", record_id=shift_id, changes=[fields | {"changed_at": at}]
    )


def clock_in(demo: DemoContext, login: str, start: datetime) -> UUID:
    shift_id = uuid4()
    change_shift(demo, login, shift_id, start, start=start)
    return shift_id


def simulate_shifts(demo: DemoContext, day: date) -> None:
    for index, (login, hour) in enumerate(START_HOURS.items()):
        start = demo.build_instant(day, hour) - timedelta(minutes=demo.random.randint(0, 12))
        end = start + timedelta(minutes=demo.random.randint(440, 540))
        latest_end = demo.now - timedelta(minutes=OPEN_SHIFT_MINUTES.get(login, 0))
        is_working_day = (day.weekday() + index) % 7 < 5
        if is_working_day and demo.now - HISTORY_DURATION < end < latest_end:
            shift_id, break_minutes = clock_in(demo, login, start), demo.random.choice((15, 30, 30))
            change_shift(demo, login, shift_id, end, end=end, break_minutes=break_minutes)


def create_current_shifts(demo: DemoContext) -> None:
    for login, minute_count in OPEN_SHIFT_MINUTES.items():
        clock_in(demo, login, demo.now - timedelta(minutes=minute_count))
