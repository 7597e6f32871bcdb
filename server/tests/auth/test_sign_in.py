from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.support.accounts import build_user
from tests.support.api import (
    assert_fields,
    generate_password,
    parse_error,
    parse_field_errors,
    post_sign_in,
    sign_in,
)
from tickwell.access.passwords import password_context
from tickwell.access.throttling import MAX_ATTEMPT_COUNT, WINDOW_MINUTES


def exhaust_attempts(client, login):
    for _ in range(MAX_ATTEMPT_COUNT):
        post_sign_in(client, login, generate_password())


def post_password_change(user, new_password):
    return user.post("/auth/password", currentPassword=user.password, newPassword=new_password)


def test_sign_in_returns_the_user_with_manager_and_department(client, employee):
    user = post_sign_in(client, employee.login, employee.password).json()["user"]

    assert_fields(user, managerName="Mara Manager", departmentName="Kitchen")


def test_login_is_trimmed(client, admin):
    assert sign_in(client, f"  {admin.login} ", admin.password).id == admin.id


def test_login_is_case_insensitive(client, admin):
    assert sign_in(client, admin.login.upper(), admin.password).id == admin.id


def test_password_change_can_be_repeated_after_a_lost_response(admin):
    new_password = generate_password()
    post_password_change(admin, new_password)

    assert post_password_change(admin, new_password).is_success


def test_unknown_login_and_wrong_password_get_the_same_response(client, admin):
    wrong_password = post_sign_in(client, admin.login, generate_password())
    unknown_login = post_sign_in(client, "nobody", admin.password)

    assert parse_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_login.json() == wrong_password.json()


def test_inactive_user_with_the_correct_password_gets_account_inactive(client, manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)

    response = post_sign_in(client, employee.login, employee.password)

    assert parse_error(response) == (403, "account_inactive")


def test_wrong_password_does_not_reveal_an_inactive_account(client, manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)

    response = post_sign_in(client, employee.login, generate_password())

    assert parse_error(response) == (401, "invalid_credentials")


def test_temporary_password_blocks_other_routes(client, admin):
    body = build_user()
    admin.post("/users", **body)

    user = sign_in(client, body["login"], body["temporaryPassword"])

    assert parse_error(user.get("/sync")) == (403, "password_change_required")


def test_password_change_requires_the_current_password(admin):
    admin.password = generate_password()

    response = post_password_change(admin, generate_password())

    assert parse_field_errors(response) == {"currentPassword": "wrong_password"}


def test_new_password_must_differ_from_the_current_one(admin):
    response = post_password_change(admin, admin.password)

    assert parse_field_errors(response) == {"newPassword": "password_unchanged"}


def test_password_under_8_characters_is_rejected(admin):
    response = post_password_change(admin, "x" * 7)

    assert parse_field_errors(response) == {"newPassword": "string_too_short"}


def test_password_over_72_bytes_is_rejected(admin):
    response = post_password_change(admin, "é" * 37)

    assert parse_field_errors(response) == {"newPassword": "password_too_long"}


def test_password_is_not_truncated_to_72_bytes_at_sign_in(client, admin):
    post_password_change(admin, "x" * 72)

    assert post_sign_in(client, admin.login, "x" * 73).status_code == 401


def test_repeated_failures_throttle_even_the_correct_password(client, admin):
    exhaust_attempts(client, admin.login)

    response = post_sign_in(client, admin.login, admin.password)

    assert parse_error(response) == (429, "too_many_attempts")


def test_throttling_ends_with_its_window(client, clock, admin):
    exhaust_attempts(client, admin.login)

    clock.advance_time(minutes=WINDOW_MINUTES)

    assert post_sign_in(client, admin.login, admin.password).is_success


def test_throttling_does_not_affect_another_client_address(client, admin):
    exhaust_attempts(TestClient(client.app, client=("127.0.0.2", 50000)), admin.login)

    assert post_sign_in(client, admin.login, admin.password).is_success


def test_throttling_does_not_affect_another_login(client, admin, manager):
    exhaust_attempts(client, admin.login)

    assert post_sign_in(client, manager.login, manager.password).is_success


def test_password_reset_ends_throttling(client, manager, employee):
    exhaust_attempts(client, employee.login)
    password = generate_password()

    manager.post(f"/users/{employee.id}/password-reset", temporaryPassword=password)

    assert post_sign_in(client, employee.login, password).is_success


def test_failures_across_logins_block_their_address(monkeypatch, client, admin):
    monkeypatch.setattr("tickwell.access.throttling.MAX_ADDRESS_FAILURE_COUNT", 3)
    for index in range(3):
        post_sign_in(client, f"login{index}", generate_password())

    response = post_sign_in(client, admin.login, admin.password)

    assert parse_error(response) == (429, "too_many_attempts")


def test_correct_password_of_an_inactive_account_is_no_failure(client, manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)
    for _ in range(MAX_ATTEMPT_COUNT):
        post_sign_in(client, employee.login, employee.password)

    manager.patch(f"/users/{employee.id}", active=True)

    assert post_sign_in(client, employee.login, employee.password).is_success


def test_password_is_verified_outside_a_transaction(monkeypatch, client, engine, admin):
    statement = text("""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND state = 'idle in transaction'
            AND query LIKE '%password%'
    """)
    transaction_counts = []

    def count_transactions(*_):
        with engine.connect() as connection:
            transaction_counts.append(connection.scalar(statement))
        return True

    monkeypatch.setattr(password_context, "verify", count_transactions)

    post_sign_in(client, admin.login, admin.password)

    assert transaction_counts == [0]
