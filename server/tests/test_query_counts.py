import pytest
from sqlalchemy import event

from tests.support.accounts import create_department, create_user
from tests.support.api import generate_id, parse_success
from tests.support.records import create_records
from tests.support.routes import ROUTES
from tests.support.tasks import (
    assign_task,
    build_submission,
    post_assignment,
    review_task,
    submit_task,
)

JSON_READ_PATHS = [
    route.split()[1] for route in ROUTES if route.startswith("GET") and "photos" not in route
]


@pytest.fixture
def count_queries(engine):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    def count_request_queries(send_request):
        statements.clear()
        parse_success(send_request())
        assert statements
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_request_queries
    event.remove(engine, "before_cursor_execute", record_statement)


def add_employee_with_records(manager, template):
    department = create_department(manager, generate_id())
    employee = create_user(manager, departmentId=department["id"])
    review_task(manager, submit_task(employee, assign_task(manager, template, employee)), "accept")
    submit_task(manager, assign_task(manager, template, manager))
    return create_records(manager, employee, department) | {"template_id": template["id"]}


@pytest.mark.parametrize("path", JSON_READ_PATHS)
def test_read_makes_no_more_queries_for_more_rows(count_queries, manager, template, path):
    url = path.format(**add_employee_with_records(manager, template))
    initial_count = count_queries(lambda: manager.get(url))

    for _ in range(3):
        add_employee_with_records(manager, template)

    assert count_queries(lambda: manager.get(url)) == initial_count


def test_push_makes_no_more_queries_for_more_submissions(
    count_queries, manager, employee, template
):
    writes = [build_submission(assign_task(manager, template, employee)) for _ in range(6)]

    employee.get("/sync")  # Caches the template's items.
    single_count = count_queries(lambda: employee.post("/sync", writes=writes[:1]))

    assert count_queries(lambda: employee.post("/sync", writes=writes[1:])) == single_count


def test_assignment_makes_no_more_queries_for_more_assignees(count_queries, manager, template):
    users = [create_user(manager) for _ in range(5)]

    single_count = count_queries(lambda: post_assignment(manager, template, users[0]))

    assert count_queries(lambda: post_assignment(manager, template, *users)) == single_count
