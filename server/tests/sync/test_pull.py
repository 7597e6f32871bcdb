import secrets
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.orm import Session

from tests.support.accounts import create_department
from tests.support.api import assert_fields, get_ids, parse_field_errors
from tests.support.polling import wait_until
from tests.support.tasks import (
    assign_task,
    build_item,
    create_template,
    put_template,
    save_draft,
    submit_task,
)
from tickwell.access.revisions import advance_revision
from tickwell.models.departments import Department


def pull_changes(user, since="", **params):
    return user.get_json("/sync", since=since, **params)


def pull_all_pages(user):
    responses = [user.get("/sync")]
    while responses[-1].json()["hasMore"]:
        responses.append(user.get("/sync", since=responses[-1].json()["cursor"]))
    return responses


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


def test_large_revision_is_split_into_pages(engine, admin):
    names = [f"Department {index:03}" for index in range(600)]
    with Session(engine) as session, session.begin():
        insert_departments(session, admin, names)

    pages = [response.json()["departments"] for response in pull_all_pages(admin)]

    assert len(pages) == 3
    assert sorted(department["name"] for page in pages for department in page) == names


def test_page_stays_within_150_kb_compressed(manager):
    for _ in range(12):
        create_template(manager, items=[build_item(text=secrets.token_hex(80)) for _ in range(200)])

    responses = pull_all_pages(manager)

    assert sum(len(response.json()["templates"]) for response in responses) == 12
    assert max(response.num_bytes_downloaded for response in responses) <= 150_000


def test_cursor_ahead_of_the_server_pulls_from_the_start(employee, task):
    page = pull_changes(employee, "99999")

    assert (page["fromStart"], get_ids(page["tasks"])) == (True, [task["id"]])


def test_phone_is_not_sent_what_it_pushed(employee, task):
    cursor = pull_changes(employee)["cursor"]
    save_draft(employee, task, value="no")

    assert pull_changes(employee, cursor, omitHeld=True)["tasks"] == []


def test_second_phone_is_sent_the_task_without_its_template(employee, second_phone, task):
    cursor = pull_changes(second_phone)["cursor"]
    save_draft(employee, task, value="no")

    page = pull_changes(second_phone, cursor, omitHeld=True)

    assert (get_ids(page["tasks"]), page["templateVersions"]) == ([task["id"]], [])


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
