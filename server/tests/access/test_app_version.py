import pytest

from tests.support.api import parse_error
from tickwell.access.app_version import APP_VERSION_HEADER, MIN_APP_VERSION


def get_health(client, version):
    return client.get("/health", headers={APP_VERSION_HEADER: version})


def test_app_below_the_minimum_must_update(client):
    assert parse_error(get_health(client, "1.9.9")) == (426, "update_required")


@pytest.mark.parametrize("version", [str(MIN_APP_VERSION), "10.0.0"])
def test_app_from_the_minimum_is_served(client, version):
    assert get_health(client, version).status_code == 200


def test_malformed_version_is_a_bad_request(client):
    assert parse_error(get_health(client, "latest")) == (400, "bad_request")


def test_outdated_app_is_not_told_that_it_is_signed_out(client):
    response = client.get("/sync", headers={APP_VERSION_HEADER: "1.9.9"})

    assert response.status_code == 426
