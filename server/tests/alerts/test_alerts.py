import pytest

from tests.support.mail import get_body_lines
from tests.support.tasks import assign_task, build_item, create_template, submit_task
from tests.support.tech_requests import create_tech_request
from tickwell.alerts.job import run_alert_job


@pytest.fixture
def run_job(engine, clock, mail_settings, admin, manager, unrelated_manager):
    for name, user in {"admin": admin, "mara": manager, "uma": unrelated_manager}.items():
        user.put("/users/me/profile", email=f"{name}@example.com")
    return lambda: run_alert_job(engine, mail_settings, clock.get_time())


@pytest.fixture
def critical_task(manager, employee):
    template = create_template(manager, items=[build_item(text="Brakes work", critical=True)])
    return assign_task(manager, template, employee, label="Truck 2")


def list_recipients(inbox):
    return sorted(message["To"].addresses[0].username for message in inbox.messages)


def test_critical_failure_is_mailed_once_to_the_responsible_managers(
    run_job, inbox, employee, critical_task
):
    for _ in range(2):
        submit_task(employee, critical_task, ["no"])
        run_job()

    assert list_recipients(inbox) == ["admin", "mara"]


def test_mail_names_the_failed_item(run_job, inbox, employee, critical_task):
    submit_task(employee, critical_task, [{"value": "no", "comment": "Soft\npedal"}])

    run_job()

    assert inbox.messages[0]["Subject"] == "Critical failure: Opening, Truck 2, Kitchen"
    assert "- Failed: Brakes work, Soft pedal" in get_body_lines(inbox.messages[0])


def test_passed_task_is_not_mailed(run_job, inbox, employee, critical_task):
    submit_task(employee, critical_task)

    run_job()

    assert inbox.messages == []


@pytest.mark.parametrize(("priority", "expected"), [("high", ["admin", "mara"]), ("normal", [])])
def test_only_a_high_request_is_mailed(run_job, inbox, employee, priority, expected):
    create_tech_request(employee, priority=priority)

    run_job()

    assert list_recipients(inbox) == expected


def test_title_cannot_add_a_header(run_job, inbox, employee):
    create_tech_request(employee, title="Leak\r\nX-Extra: 1", priority="high")

    run_job()

    assert inbox.messages[0]["Subject"] == "High-priority request: Leak X-Extra: 1"


def test_refused_mail_is_retried(run_job, inbox, employee):
    create_tech_request(employee, priority="high")

    for is_refusing in (True, False):
        inbox.is_refusing = is_refusing
        run_job()

    assert list_recipients(inbox) == ["admin", "mara"]
