from dataclasses import replace

from tests.support.api import generate_password, parse_error, sign_in


def test_access_token_expires_after_15_minutes(clock, admin):
    clock.advance_time(minutes=15)

    assert parse_error(admin.request("GET", "/sync")) == (401, "unauthenticated")


def test_malformed_access_token_is_rejected(admin):
    admin.access_token = "malformed"

    assert parse_error(admin.request("GET", "/sync")) == (401, "unauthenticated")


def test_refresh_issues_a_working_access_token(clock, admin):
    clock.advance_time(minutes=15)

    admin.refresh_session()

    assert admin.request("GET", "/sync").is_success


def test_refresh_can_be_repeated_after_lost_responses(admin):
    replace(admin).refresh_session()
    replace(admin).refresh_session()

    assert admin.refresh_session().is_success


def test_refresh_token_is_invalid_once_its_successor_is_used(admin):
    stale_copy = replace(admin)
    admin.refresh_session()
    admin.refresh_session()

    assert parse_error(stale_copy.refresh_session()) == (401, "unauthenticated")


def test_refresh_token_expires_after_90_idle_days(clock, admin):
    clock.advance_time(days=91)

    assert parse_error(admin.refresh_session()) == (401, "unauthenticated")


def test_sign_out_revokes_the_login_session(client, admin):
    client.post("/auth/logout", json={"refreshToken": admin.refresh_token})

    assert parse_error(admin.get("/sync")) == (401, "unauthenticated")


def test_password_change_keeps_the_own_login_session(admin):
    admin.post("/auth/password", currentPassword=admin.password, newPassword=generate_password())

    assert admin.get("/sync").status_code == 200


def test_password_change_revokes_the_other_login_sessions(client, admin):
    second_device = sign_in(client, admin.login, admin.password)

    admin.post("/auth/password", currentPassword=admin.password, newPassword=generate_password())

    assert second_device.get("/sync").status_code == 401


def test_password_reset_revokes_the_login_sessions(manager, employee):
    manager.post(f"/users/{employee.id}/password-reset", temporaryPassword=generate_password())

    assert parse_error(employee.get("/sync")) == (401, "unauthenticated")


def test_deactivated_user_gets_account_inactive_on_sync(manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)

    assert parse_error(employee.get("/sync")) == (403, "account_inactive")


def test_deactivated_user_gets_account_inactive_on_refresh(manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)

    assert parse_error(employee.refresh_session()) == (403, "account_inactive")


def test_reactivation_does_not_restore_old_login_sessions(manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)
    manager.patch(f"/users/{employee.id}", active=True)

    assert parse_error(employee.get("/sync")) == (401, "unauthenticated")


def test_delayed_copy_of_a_refresh_keeps_its_successor_valid(admin):
    delayed_copy = replace(admin)
    admin.refresh_session()

    delayed_copy.refresh_session()

    assert admin.refresh_session().is_success
