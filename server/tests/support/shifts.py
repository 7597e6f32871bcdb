from tests.support.api import generate_id, get_ids
from tests.support.clock import START_TIME
from tests.support.tasks import apply_write


def build_shift_write(shift_id=None, changed_at=START_TIME, **fields):
    changes = [{"changedAt": changed_at} | fields]
    return {
        "writeId": generate_id(),
        "type": "shift",
        "recordId": shift_id or generate_id(),
        "changes": changes,
    }


def build_instant(time_of_day):
    return f"2027-01-07T{time_of_day}:00Z"


def clock_in(user, time_of_day):
    return apply_write(user, build_shift_write(start=build_instant(time_of_day)))


def clock_out(user, shift, time_of_day):
    return apply_write(user, build_shift_write(shift["id"], end=build_instant(time_of_day)))


def put_correction(manager, shift, **fields):
    body = {
        "start": shift["start"],
        "end": build_instant("16:00"),
        "reason": "Forgot",
        "baseRevision": shift["revision"],
    } | fields
    return manager.put(f"/shifts/{shift['id']}", **body)


def read_worked_minutes(user, **params):
    return user.get_items("/shifts/hours", **params)[0]["workedMinutes"]


def list_shift_ids(manager, state):
    return get_ids(manager.get_items("/shifts", state=state))
