from uuid import UUID

import pytest
from sqlalchemy.orm import Session

from tests.support.accounts import build_user, create_user
from tests.support.api import assert_fields, get_ids, parse_error, parse_field_errors, post_sign_in
from tests.support.tasks import apply_write, build_change, build_write, read_task
from tickwell.access.scope import Actor
from tickwell.core.errors import ApiError
from tickwell.models.users import Role
from tickwell.users.schemas import UserUpdate
from tickwell.users.service import update_user


def read_manager_id(admin, user):
    return admin.get_json(f"/users/{user.id}")["managerId"]


def test_user_created_by_a_manager_reports_to_that_manager(admin, manager, employee):
    assert read_manager_id(admin, employee) == manager.id


def test_repeated_create_returns_the_existing_user(admin):
    body = build_user()

    assert admin.post("/users", **body).json() == admin.post("/users", **body).json()


def test_login_is_unique_across_organisations(admin, foreign_admin):
    response = admin.post("/users", **build_user(login=foreign_admin.login.upper()))

    assert parse_field_errors(response) == {"login": "login_taken"}


def test_login_cannot_be_changed_to_one_in_use(admin, employee):
    response = admin.patch(f"/users/{employee.id}", login=admin.login)

    assert parse_field_errors(response) == {"login": "login_taken"}


@pytest.mark.parametrize("role", ["manager", "admin"])
def test_manager_creates_only_employees(manager, role):
    assert parse_error(manager.post("/users", **build_user(role=role))) == (403, "forbidden")


def test_manager_cannot_promote_an_employee(manager, employee):
    assert parse_error(manager.patch(f"/users/{employee.id}", role="admin")) == (403, "forbidden")


def test_manager_cannot_edit_a_manager_on_their_staff(admin, manager):
    team_lead = create_user(admin, role="manager", managerId=manager.id)

    response = manager.patch(f"/users/{team_lead.id}", active=False)

    assert parse_error(response) == (403, "forbidden")


def test_staff_includes_every_depth(admin, manager):
    team_lead = create_user(admin, role="manager", managerId=manager.id, displayName="A")
    indirect_report = create_user(team_lead, displayName="B")

    assert get_ids(manager.get_items("/users", relation="staff")) == [
        team_lead.id,
        indirect_report.id,
    ]


def test_department_employee_is_in_scope_without_a_visible_login(admin, manager, department):
    colleague = create_user(admin, departmentId=department["id"])

    user = manager.get_json(f"/users/{colleague.id}")

    assert_fields(user, canEdit=False, login=None)


def test_another_manager_of_the_department_is_out_of_scope(admin, manager, department):
    peer = create_user(admin, role="manager", departmentId=department["id"])

    assert parse_error(manager.get(f"/users/{peer.id}")) == (404, "not_found")


def test_having_no_department_is_not_a_shared_department(admin, unrelated_manager):
    create_user(admin)

    assert get_ids(unrelated_manager.get_items("/users")) == [unrelated_manager.id]


def test_search_treats_wildcards_as_text(admin, employee):
    expected = create_user(admin, displayName="100% Juice Bar")

    assert get_ids(admin.get_items("/users", search="%")) == [expected.id]


def test_update_keeps_omitted_fields(admin, department, employee):
    user = admin.patch(f"/users/{employee.id}", displayName="Eli Renamed").json()

    assert_fields(user, displayName="Eli Renamed", departmentId=department["id"])


def test_null_clears_the_department(admin, employee):
    assert admin.patch(f"/users/{employee.id}", departmentId=None).json()["departmentName"] is None


def test_reactivated_user_can_sign_in(client, manager, employee):
    manager.patch(f"/users/{employee.id}", active=False)
    manager.patch(f"/users/{employee.id}", active=True)

    assert post_sign_in(client, employee.login, employee.password).is_success


@pytest.mark.parametrize("change", [{"active": False}, {"role": "manager"}])
def test_last_active_admin_is_protected(admin, change):
    assert parse_error(admin.patch(f"/users/{admin.id}", **change)) == (409, "last_admin")


def test_manager_chain_cannot_form_a_cycle(admin, manager):
    response = admin.patch(f"/users/{admin.id}", managerId=manager.id)

    assert parse_field_errors(response) == {"managerId": "manager_cycle"}


def test_employee_cannot_be_a_manager_of_others(admin, employee):
    response = admin.post("/users", **build_user(managerId=employee.id))

    assert parse_field_errors(response) == {"managerId": "not_a_manager"}


@pytest.mark.parametrize("change", [{"active": False}, {"role": "employee"}])
def test_manager_with_staff_needs_a_successor(admin, manager, employee, change):
    response = admin.patch(f"/users/{manager.id}", **change)

    assert parse_field_errors(response) == {"successorId": "successor_required"}


def test_successor_takes_over_the_staff(admin, manager, unrelated_manager, employee):
    admin.patch(f"/users/{manager.id}", active=False, successorId=unrelated_manager.id)

    assert read_manager_id(admin, employee) == unrelated_manager.id


def test_successor_from_the_staff_moves_up_the_chain(admin, manager, employee):
    team_lead = create_user(admin, role="manager", managerId=manager.id)

    admin.patch(f"/users/{manager.id}", active=False, successorId=team_lead.id)

    assert read_manager_id(admin, team_lead) == admin.id


def test_deactivation_cancels_an_untouched_task_that_is_not_due(manager, employee, task):
    manager.patch(f"/users/{employee.id}", active=False)

    assert read_task(manager, task)["cancellationCause"] == "assignee_deactivated"


def test_deactivation_keeps_an_overdue_task(clock, manager, employee, task):
    clock.advance_time(days=1)

    manager.patch(f"/users/{employee.id}", active=False)

    assert read_task(manager, task)["cancelledAt"] is None


def test_deactivation_keeps_a_draft(manager, employee, task):
    apply_write(employee, build_write(task, build_change(task["items"][0], value="yes")))

    manager.patch(f"/users/{employee.id}", active=False)

    assert read_task(manager, task)["cancelledAt"] is None


def test_admin_who_was_demoted_during_the_request_cannot_undo_it(engine, clock, manager):
    stale_actor = Actor(UUID(manager.id), UUID(manager.org_id), Role.ADMIN, None)

    with Session(engine) as session, pytest.raises(ApiError, match="no longer has the role"):
        update_user(
            session,
            actor=stale_actor,
            user_id=stale_actor.id,
            data=UserUpdate(role="admin"),
            now=clock.get_time(),
        )


def test_search_does_not_match_a_hidden_login(admin, manager):
    team_lead = create_user(admin, role="manager", managerId=manager.id)

    assert manager.get_items("/users", search=team_lead.login) == []
