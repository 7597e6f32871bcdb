from tests.support.api import generate_id, parse_success
from tests.support.clock import START_TIME


def build_tech_request_write(request_id, *changes, **fields):
    return {
        "writeId": generate_id(),
        "type": "techRequest",
        "recordId": request_id,
        "changes": [{"changedAt": START_TIME} | change for change in changes],
    } | fields


def build_note(**fields):
    return {"id": generate_id(), "text": "Part ordered", "createdAt": START_TIME} | fields


def create_tech_request(user, **fields):
    return parse_success(
        user.post("/requests", id=generate_id(), **{"title": "Leaking tap"} | fields)
    )


def patch_request(user, tech_request, **fields):
    return user.patch(f"/requests/{tech_request['id']}", **fields)
