from tests.support.api import generate_id
from tests.support.clock import START_TIME


def build_shift_write(shift_id=None, changed_at=START_TIME, **fields):
    changes = [{"changedAt": changed_at} | fields]
    return {
        "writeId": generate_id(),
        "type": "shift",
        "recordId": shift_id or generate_id(),
        "changes": changes,
    }
