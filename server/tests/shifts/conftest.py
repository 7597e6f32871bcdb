import pytest

from tests.support.shifts import clock_in


@pytest.fixture
def shift(employee):
    """A shift that has been open for 24 hours."""
    return clock_in(employee, "08:00")
