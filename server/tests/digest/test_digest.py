"""Sends the daily mail to an SMTP server on the loopback interface. Local time starts at 09:00."""

import socket

import pytest
from sqlalchemy import func, select

from tests.support.accounts import create_organisation
from tests.support.api import generate_id, parse_field_errors
from tests.support.mail import get_body_lines
from tests.support.shifts import build_shift_write
from tests.support.tasks import apply_write, assign_task, build_item, create_template, submit_task
from tickwell.digest.job import ADVISORY_LOCK_KEY, run_digest_job

ADDRESS = "manager@example.com"


@pytest.fixture
def run_job(engine, clock, mail_settings):
    return lambda **overrides: run_digest_job(
        engine, mail_settings.model_copy(update=overrides), clock.get_time()
    )


@pytest.fixture
def recipient(manager):
    return subscribe_with_request(manager)


def subscribe_with_request(user, title="Gas leak"):
    user.put("/users/me/profile", email=ADDRESS)
    user.post("/requests", id=generate_id(), title=title, priority="high")
    return user


def test_mail_has_a_section_for_each_subject(run_job, inbox, recipient, employee):
    template = create_template(recipient, items=[build_item(critical=True)])
    submit_task(employee, assign_task(recipient, template, employee), ["no"])
    assign_task(recipient, template, employee, dueAt="2027-01-07T08:00:00Z")
    apply_write(employee, build_shift_write(start="2027-01-07T08:00:00Z"))

    run_job()

    assert [line for line in get_body_lines(inbox.messages[0]) if line.endswith(")")] == [
        "Critical failures (1)",
        "Overdue tasks (1)",
        "Waiting for your review (1)",
        "High-priority requests (1)",
        "Shifts to check (1)",
    ]


def test_one_mail_is_sent_each_morning(run_job, inbox, clock, recipient):
    for hours in (0, 1, 23):
        clock.advance_time(hours=hours)
        run_job()

    assert len(inbox.messages) == 2


@pytest.mark.parametrize(
    ("instant", "expected_count"), [("2027-01-09T05:59:00Z", 0), ("2027-01-09T06:00:00Z", 1)]
)
def test_mail_waits_for_seven_in_the_organisations_time_zone(
    run_job, inbox, clock, recipient, instant, expected_count
):
    clock.set_time(instant)

    run_job()

    assert len(inbox.messages) == expected_count


def test_no_mail_is_sent_about_work_outside_the_scope(
    run_job, inbox, unrelated_manager, employee, task
):
    unrelated_manager.put("/users/me/profile", email=ADDRESS)
    submit_task(employee, task)

    run_job()

    assert inbox.messages == []


def test_no_mail_is_sent_without_an_smtp_server(run_job, inbox, recipient):
    run_job(mail_server="")

    assert inbox.messages == []


def test_no_mail_is_sent_to_a_deactivated_manager(run_job, inbox, admin, recipient):
    admin.patch(f"/users/{recipient.id}", active=False)

    run_job()

    assert inbox.messages == []


def test_refused_mail_is_sent_by_the_next_run(run_job, inbox, recipient):
    inbox.is_refusing = True
    run_job()

    inbox.is_refusing = False
    run_job()

    assert len(inbox.messages) == 1


def test_markup_and_line_breaks_in_users_text_stay_plain_text(run_job, inbox, manager):
    subscribe_with_request(manager, "<b>Tür</b> {{ 1 + 1 }}\n- Forged line")

    run_job()

    assert "- <b>Tür</b> {{ 1 + 1 }} - Forged line, not assigned" in get_body_lines(
        inbox.messages[0]
    )


def test_organisation_name_cannot_add_a_header(run_job, inbox, client):
    subscribe_with_request(create_organisation(client, name="Acme\r\nX-Added: yes"))

    run_job()

    assert inbox.messages[0]["Subject"] == "What needs you today at Acme X-Added: yes"


def test_malformed_address_is_rejected(manager):
    assert list(parse_field_errors(manager.put("/users/me/profile", email="manager@"))) == ["email"]


def test_mail_is_sent_by_the_run_after_a_server_that_hangs(monkeypatch, run_job, inbox, recipient):
    with monkeypatch.context() as patch, socket.create_server(("127.0.0.1", 0)) as silent_server:
        patch.setattr("tickwell.core.mailer.SEND_TIMEOUT_SECONDS", 0.1)
        run_job(mail_port=silent_server.getsockname()[1])

    run_job()

    assert len(inbox.messages) == 1


def test_run_does_nothing_while_another_is_in_progress(run_job, engine, inbox, recipient):
    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
        run_job()

    assert inbox.messages == []
