"""Signed-in API clients, and assertions on their responses."""

import secrets
from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient


def generate_id():
    return str(uuid4())


def generate_password():
    return secrets.token_urlsafe(12)


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def parse_error(response):
    return response.status_code, response.json()["code"]


def parse_field_errors(response):
    assert response.status_code == 422, response.text
    return {field["path"]: field["code"] for field in response.json()["fields"]}


def assert_fields(record, /, **expected_fields):
    assert {name: record[name] for name in expected_fields} == expected_fields


def get_ids(records):
    return [record["id"] for record in records]


@dataclass
class ApiUser:
    """One user on one device."""

    client: TestClient
    id: str
    org_id: str
    login: str
    password: str
    access_token: str
    refresh_token: str

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return self.client.request(method, path, headers=headers, **options)

    def request_with_refresh(self, method, path, **options):
        """Refresh once after a 401, as the app does, so that tests can move the clock."""
        response = self.request(method, path, **options)
        if response.status_code == 401 and self.refresh_session().is_success:
            return self.request(method, path, **options)
        return response

    def refresh_session(self):
        response = self.client.post("/auth/refresh", json={"refreshToken": self.refresh_token})
        if response.is_success:
            self.access_token = response.json()["accessToken"]
            self.refresh_token = response.json()["refreshToken"]
        return response

    def get(self, path, **params):
        return self.request_with_refresh("GET", path, params=params)

    def post(self, path, **body):
        return self.request_with_refresh("POST", path, json=body)

    def put(self, path, **body):
        return self.request_with_refresh("PUT", path, json=body)

    def patch(self, path, **body):
        return self.request_with_refresh("PATCH", path, json=body)

    def delete(self, path):
        return self.request_with_refresh("DELETE", path)

    def get_json(self, path, **params):
        return parse_success(self.get(path, **params))

    def get_items(self, path, **params):
        return self.get_json(path, **params)["items"]


def post_sign_in(client, login, password):
    return client.post("/auth/login", json={"login": login, "password": password})


def sign_in(client, login, password):
    body = parse_success(post_sign_in(client, login, password))
    return ApiUser(
        client=client,
        id=body["user"]["id"],
        org_id=body["user"]["orgId"],
        login=login,
        password=password,
        access_token=body["accessToken"],
        refresh_token=body["refreshToken"],
    )


def activate_account(client, login, temporary_password):
    user = sign_in(client, login, temporary_password)
    user.password = generate_password()
    parse_success(
        user.post("/auth/password", currentPassword=temporary_password, newPassword=user.password)
    )
    return user
