import pytest

from tests.support.api import assert_fields, get_ids, sign_in
from tests.support.tasks import create_template, submit_task


@pytest.fixture
def template(admin):
    return create_template(admin, type="test", validMonths=2)


def read_certification(reader, template, user):
    people = reader.get_items(f"/reports/templates/{template['id']}/people")
    return next(person for person in people if person["id"] == user.id)


def test_certificate_ends_after_its_months(employee, task):
    assert submit_task(employee, task)["validUntil"] == "2027-03-08T08:00:00Z"


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [
        ("2027-02-06T07:59:00Z", "valid"),
        ("2027-02-06T08:00:00Z", "expiring"),
        ("2027-03-08T08:00:00Z", "expired"),
    ],
)
def test_status_follows_the_end_date(
    client, clock, manager, employee, template, task, instant, expected_status
):
    submit_task(employee, task)
    clock.set_time(instant)

    certification = read_certification(
        sign_in(client, manager.login, manager.password), template, employee
    )

    assert_fields(certification, status=expected_status, needsAssignment=expected_status != "valid")


def test_failed_attempt_earns_no_certificate(manager, employee, template, task):
    submit_task(employee, task, ["no"] * 4)

    assert_fields(
        read_certification(manager, template, employee), status="none", needsAssignment=True
    )


def test_person_with_an_open_attempt_needs_no_assignment(manager, employee, template, task):
    assert not read_certification(manager, template, employee)["needsAssignment"]


def test_phone_holds_an_old_certificate(client, clock, employee, task):
    submit_task(employee, task)
    clock.advance_time(days=200)

    tasks = sign_in(client, employee.login, employee.password).get_json("/sync")["tasks"]

    assert get_ids(tasks) == [task["id"]]
