import pytest

from tests.support.recurrence import create_rule


@pytest.fixture
def rule(manager, template, employee):
    """Due daily at 17:00Z. The clock starts at 08:00Z on Friday 8 January."""
    return create_rule(manager, template, employee)
