"""Sends requests that Schemathesis generates from openapi.json, valid and invalid."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

from tests.support.records import create_records
from tests.support.routes import OPENAPI_PATH

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXTREME_VALUES = [
    "\x00",
    "a\x00b",
    "9" * 400,
    10**30,
    -(10**30),
    2**31,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31",
]


def map_leaves(value, convert_leaf, key=""):
    if isinstance(value, dict):
        return {name: map_leaves(child, convert_leaf, name) for name, child in value.items()}
    if isinstance(value, list):
        return [map_leaves(child, convert_leaf, key) for child in value]
    return convert_leaf(key, value)


@pytest.fixture
def record_ids(manager, employee, department):
    ids = create_records(manager, employee, department)
    return ids | {
        "record_id": ids["task_id"],
        "assignee_id": employee.id,
        "assignee_ids": employee.id,
    }


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_generated_request_causes_no_server_error(admin, employee, record_ids, operation, data):
    def convert_leaf(key, value):
        """Use existing ids, so that requests get past the 404, and sometimes an extreme value."""
        if data.draw(st.integers(0, 9)) == 9:
            return data.draw(st.sampled_from(EXTREME_VALUES))
        return record_ids.get(to_snake(key), value)

    case = data.draw(
        st.one_of(
            operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
        )
    )
    generated = case.as_transport_kwargs(base_url="http://testserver")
    options = {
        name: map_leaves(generated[name], convert_leaf)
        for name in ("params", "json")
        if generated.get(name)
    }
    caller = employee if operation.path in ("/sync", "/photos") else admin

    response = caller.request(
        operation.method,
        operation.path.format(**record_ids),
        files=generated.get("files"),
        **options,
    )

    assert response.status_code < 500, response.text
