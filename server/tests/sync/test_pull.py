from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.orm import Session

from tests.support.accounts import create_department
from tests.support.api import assert_fields, get_ids, parse_field_errors
from tests.support.polling import wait_until
from tests.support.tasks import assign_task, put_template, submit_task
from tickwell.access.revisions import advance_revision
from tickwell.models.departments import Department


def pull_changes(user, since=""):
    return user.get_json("/sync", since=since)


def insert_departments(session, admin, names):
    """Insert all of `names` under one revision."""
    org_id = UUID(admin.org_id)
    revision = advance_revision(session, org_id)
    session.add_all(
        Department(id=uuid4(), org_id=org_id, revision=revision, name=name) for name in names
    )


def count_blocked_transactions(engine):
    statement = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    with engine.connect() as connection:
        return connection.scalar(text(statement))


def test_task_comes_with_its_own_template_version(manager, employee, template, task):
    put_template(manager, template, name="Version 2")

    [version] = pull_changes(employee)["templateVersions"]

    assert_fields(version, version=1, items=template["items"])


def test_employee_gets_no_management_records(employee, template):
    page = pull_changes(employee)

    assert page["templates"] == page["users"] == page["departments"] == []


def test_admin_gets_only_their_own_tasks(admin, task):
    assert pull_changes(admin)["tasks"] == []


def test_directory_covers_exactly_the_own_organisation(admin, manager, employee):
    assert set(get_ids(pull_changes(manager)["users"])) == {admin.id, manager.id, employee.id}


def test_directory_holds_no_logins(manager, employee):
    assert employee.login not in manager.get("/sync").text


def test_cursor_limits_the_pull_to_later_changes(manager, employee, template, task):
    cursor = pull_changes(employee)["cursor"]
    later_task = assign_task(manager, template, employee)

    assert get_ids(pull_changes(employee, cursor)["tasks"]) == [later_task["id"]]


def test_deleted_department_is_in_removed_ids(admin, department):
    cursor = pull_changes(admin)["cursor"]
    admin.delete(f"/departments/{department['id']}")

    assert pull_changes(admin, cursor)["removedIds"] == [department["id"]]


def test_only_open_tasks_stay_after_30_days(clock, manager, employee, template, task):
    submit_task(employee, assign_task(manager, template, employee))
    clock.advance_time(days=31)

    assert get_ids(pull_changes(employee)["tasks"]) == [task["id"]]


def test_task_that_expired_since_the_cursor_is_in_removed_ids(clock, employee, task):
    cursor = pull_changes(employee)["cursor"]
    submit_task(employee, task)
    clock.advance_time(days=31)

    assert pull_changes(employee, cursor)["removedIds"] == [task["id"]]


def test_page_ends_on_a_whole_revision(engine, admin):
    with Session(engine) as session, session.begin():
        for prefix in "ABC":
            insert_departments(session, admin, [f"{prefix}{index}" for index in range(200)])

    first = pull_changes(admin)
    second = pull_changes(admin, first["cursor"])

    pages = [(len(page["departments"]), page["hasMore"]) for page in (first, second)]
    assert pages == [(400, True), (200, False)]


def test_pull_between_overlapping_transactions_misses_neither(engine, admin):
    with ThreadPoolExecutor() as executor, Session(engine) as session, session.begin():
        insert_departments(session, admin, ["A"])
        executor.submit(create_department, admin, "B")
        wait_until(lambda: count_blocked_transactions(engine) == 1)
        cursor = pull_changes(admin)["cursor"]

    names = {department["name"] for department in pull_changes(admin, cursor)["departments"]}
    assert names == {"A", "B"}


def test_malformed_cursor_is_rejected(admin):
    assert parse_field_errors(admin.get("/sync", since="x")) == {"since": "string_pattern_mismatch"}
