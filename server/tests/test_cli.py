import pytest
from typer.testing import CliRunner

from tests.support.api import assert_fields, parse_error, post_sign_in
from tickwell.cli import cli


@pytest.fixture
def run_command(client, database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda command: runner.invoke(cli, command, catch_exceptions=False)


def build_create_command(login="boss", time_zone="Europe/Berlin"):
    options = f"--name Acme --time-zone {time_zone} --admin-login {login} --admin-name Pat"
    return f"create-organisation {options}"


def test_migrate_can_be_repeated(run_command):
    assert run_command("migrate").exit_code == 0


def test_create_organisation_prints_the_temporary_password_last(client, run_command):
    password = run_command(build_create_command()).stdout.split()[-1]

    user = post_sign_in(client, "boss", password).json()["user"]
    assert_fields(user, role="admin", passwordChangeRequired=True)


def test_create_organisation_rejects_an_unknown_time_zone(run_command):
    result = run_command(build_create_command(time_zone="Berlin"))

    assert "'Berlin' is not an IANA time zone" in result.stderr


def test_create_organisation_with_a_taken_login_creates_nothing(run_command, admin):
    result = run_command(build_create_command(login=admin.login))

    assert result.exit_code == 1
    assert "Acme" not in run_command("list-organisations").stdout


def test_deactivated_organisation_is_refused(run_command, employee):
    run_command(f"deactivate-organisation {employee.org_id}")

    assert parse_error(employee.get("/sync")) == (403, "account_inactive")


def test_reactivated_organisation_can_sign_in(client, run_command, admin):
    run_command(f"deactivate-organisation {admin.org_id}")
    run_command(f"reactivate-organisation {admin.org_id}")

    assert post_sign_in(client, admin.login, admin.password).is_success


def test_reset_admin_password_prints_a_working_password(client, run_command, admin):
    password = run_command(f"reset-admin-password {admin.login}").stdout.split()[-1]

    assert post_sign_in(client, admin.login, password).is_success


def test_reset_admin_password_refuses_other_roles(run_command, employee):
    result = run_command(f"reset-admin-password {employee.login}")

    assert "does not belong to an admin" in result.stderr


def test_revoke_login_sessions_of_one_user(run_command, admin, employee):
    run_command(f"revoke-login-sessions --login {employee.login}")

    assert (employee.get("/sync").status_code, admin.get("/sync").status_code) == (401, 200)


def test_revoke_login_sessions_of_all_users(run_command, admin, foreign_admin):
    run_command("revoke-login-sessions --all")

    assert (admin.get("/sync").status_code, foreign_admin.get("/sync").status_code) == (401, 401)


def test_revoke_login_sessions_requires_a_target(run_command):
    assert "exactly one of --login and --all" in run_command("revoke-login-sessions").stderr


def test_missing_database_url_is_reported_in_one_line():
    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli, "migrate")

    assert result.stderr == "Error: DATABASE_URL must be set to a postgresql:// address\n"
