import pytest
from pydantic import ValidationError

from tests.support.api import generate_id, parse_error, parse_field_errors
from tickwell.application import create_api
from tickwell.core.settings import ApiSettings


def test_health_check_needs_no_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/missing").json() == {
        "code": "not_found",
        "message": "Not Found",
        "fields": [],
    }


def test_malformed_json_is_a_validation_error(client):
    response = client.post("/auth/login", content="{", headers={"Content-Type": "application/json"})

    assert parse_error(response) == (422, "validation_failed")


def test_validation_error_does_not_echo_the_input(admin):
    response = admin.post("/auth/password", currentPassword=admin.password)

    assert response.status_code == 422
    assert admin.password not in response.text


def test_body_over_5_mb_is_rejected(admin):
    response = admin.post("/departments", id=generate_id(), name="x" * 5_000_000)

    assert parse_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("cursor", ["not base64", "e30=", "WzFd", "NQ=="])
def test_malformed_page_cursor_is_rejected(admin, cursor):
    assert parse_field_errors(admin.get("/users", cursor=cursor)) == {"cursor": "invalid_cursor"}


def test_cross_origin_requests_are_not_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "access-control-allow-origin" not in response.headers


@pytest.mark.parametrize("name", ["database_url", "jwt_secret"])
def test_settings_have_no_default_for_a_required_value(monkeypatch, settings, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        ApiSettings(**settings.model_dump(exclude={name}))


def test_unknown_body_field_is_refused(manager, employee):
    response = manager.patch(f"/users/{employee.id}", isActive=False)

    assert parse_field_errors(response) == {"isActive": "extra_forbidden"}


def test_unknown_query_parameter_is_refused(admin):
    assert parse_field_errors(admin.get("/users", isActive=False)) == {
        "isActive": "extra_forbidden"
    }


def test_every_request_body_refuses_unknown_fields():
    document = create_api().openapi()
    schema_names = {
        media_type["schema"]["$ref"].split("/")[-1]
        for operations in document["paths"].values()
        for operation in operations.values()
        for media_type in operation.get("requestBody", {}).get("content", {}).values()
    }

    schemas = document["components"]["schemas"]
    assert {schemas[name].get("additionalProperties") for name in schema_names} == {False}


@pytest.mark.parametrize("path", ["/sync", "/missing"])
def test_response_must_not_be_cached(admin, path):
    assert admin.get(path).headers["Cache-Control"] == "no-store"
