import json
from string import Template

import pytest

from tests.support.access_table import ACCESS_ROWS, PUBLIC_ROUTES
from tests.support.api import generate_id, parse_error
from tests.support.photos import post_photo
from tests.support.records import create_records
from tests.support.routes import ROUTES
from tests.support.tasks import build_template

# Every manager of an organisation sees its user directory and its requests.
DIRECTORY_PATHS = ("/sync", "/requests")


def send_request(user, route, parameters, record_ids):
    own_template = build_template()
    user.post("/templates", **own_template)
    ids = record_ids | {
        "new_id": generate_id(),
        "own_id": user.id,
        "own_template_id": own_template["id"],
    }
    method, path = route.format(**ids).split()
    values = json.loads(Template(json.dumps(parameters)).substitute(ids))
    if route == "POST /photos":
        return post_photo(user, **values)
    return user.request(method, path, **{"params" if method == "GET" else "json": values})


def get_status(route, response):
    return (
        response.json()["results"][0]["status"] if route == "POST /sync" else response.status_code
    )


def test_every_route_has_a_row():
    assert set(ROUTES) - {route for route, _, _ in ACCESS_ROWS} == set()


@pytest.mark.parametrize("route", sorted(set(ROUTES) - PUBLIC_ROUTES))
def test_signed_out_caller_is_refused(session_client, route):
    assert parse_error(session_client.request(*route.split())) == (401, "unauthenticated")


@pytest.mark.parametrize(("route", "parameters", "expected_statuses"), ACCESS_ROWS)
def test_outsider_gets_only_what_their_role_allows(
    manager,
    employee,
    department,
    coworker,
    unrelated_manager,
    foreign_admin,
    route,
    parameters,
    expected_statuses,
):
    record_ids = create_records(manager, employee, department)
    callers = (coworker, unrelated_manager, foreign_admin)

    responses = [send_request(caller, route, parameters, record_ids) for caller in callers]

    assert tuple(get_status(route, response) for response in responses) == expected_statuses
    for caller, response, status in zip(callers, responses, expected_statuses, strict=True):
        sees_directory = caller is unrelated_manager and route.split()[1].startswith(
            DIRECTORY_PATHS
        )
        private_names = ["task_id", "shift_id", "rule_id"] + ([] if sees_directory else ["user_id"])
        assert status >= 400 or not any(record_ids[name] in response.text for name in private_names)
