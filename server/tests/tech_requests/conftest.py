import pytest

from tests.support.tech_requests import create_tech_request, patch_request


@pytest.fixture
def tech_request(manager, employee, coworker):
    """A new request that `employee` wrote and that is assigned to `coworker`."""
    return patch_request(manager, create_tech_request(employee), assigneeId=coworker.id).json()
