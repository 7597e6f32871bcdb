from tests.support.api import generate_id
from tests.support.clock import START_TIME


def build_tech_request_write(request_id, *changes):
    return {
        "writeId": generate_id(),
        "type": "techRequest",
        "recordId": request_id,
        "changes": [{"changedAt": START_TIME} | change for change in changes],
    }
