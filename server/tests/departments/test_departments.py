from tests.support.accounts import create_department, create_user
from tests.support.api import assert_fields, generate_id, parse_error, parse_field_errors


def list_names(user):
    return [department["name"] for department in user.get_items("/departments")]


def test_departments_are_listed_by_name(admin):
    for name in ("Stores", "bar", "Kitchen"):
        create_department(admin, name)

    assert list_names(admin) == ["bar", "Kitchen", "Stores"]


def test_repeated_create_returns_the_existing_department(admin, department):
    response = admin.post("/departments", id=department["id"], name="Kitchen")

    assert response.json() == department


def test_name_is_unique_regardless_of_case(admin, department):
    response = admin.post("/departments", id=generate_id(), name=" KITCHEN ")

    assert parse_field_errors(response) == {"name": "name_taken"}


def test_another_organisation_can_use_the_same_name(foreign_admin, department):
    create_department(foreign_admin, "Kitchen")

    assert list_names(foreign_admin) == ["Kitchen"]


def test_admin_renames_a_department(admin, department):
    admin.patch(f"/departments/{department['id']}", name="Main kitchen")

    assert list_names(admin) == ["Main kitchen"]


def test_manager_cannot_rename_a_department(manager, department):
    response = manager.patch(f"/departments/{department['id']}", name="Mine")

    assert parse_error(response) == (403, "forbidden")


def test_admin_deletes_an_empty_department(admin, department):
    admin.delete(f"/departments/{department['id']}")

    assert list_names(admin) == []


def test_department_with_members_cannot_be_deleted(admin, department, manager):
    response = admin.delete(f"/departments/{department['id']}")

    assert parse_error(response) == (409, "department_not_empty")


def test_assignable_count_covers_only_the_callers_scope(unrelated_manager, department, employee):
    create_user(unrelated_manager, departmentId=department["id"])

    [summary] = unrelated_manager.get_items("/departments")

    assert_fields(summary, activeCount=3, assignableCount=1)
