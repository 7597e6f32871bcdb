import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from tests.support.api import sign_in
from tests.support.tasks import (
    apply_write,
    build_change,
    build_submission,
    build_write,
    save_draft,
    submit_task,
)
from tickwell.access.login_sessions import delete_expired_login_sessions
from tickwell.models.login_sessions import LoginSession
from tickwell.models.sync import AppliedWrite
from tickwell.sync.applied_writes import delete_old_applied_writes


@pytest.fixture
def prune_after_a_year(engine, clock):
    def prune_rows():
        clock.advance_time(days=365)
        with Session(engine) as session, session.begin():
            delete_old_applied_writes(session, clock.get_time())
            delete_expired_login_sessions(session, clock.get_time())

    return prune_rows


@pytest.mark.parametrize("model", [AppliedWrite, LoginSession])
def test_old_rows_are_deleted(prune_after_a_year, engine, employee, task, model):
    submit_task(employee, task)

    prune_after_a_year()

    with Session(engine) as session:
        assert session.scalars(select(model)).all() == []


def test_replay_of_a_pruned_submission_adds_no_entry(prune_after_a_year, client, employee, task):
    write = build_submission(task)
    apply_write(employee, write)
    prune_after_a_year()

    record = apply_write(sign_in(client, employee.login, employee.password), write)

    assert record["snapshotCount"] == 1


def test_replay_of_a_pruned_draft_undoes_no_later_edit(prune_after_a_year, client, employee, task):
    write = build_write(task, build_change(task["items"][0], "2027-01-08T07:00:00Z", value="no"))
    apply_write(employee, write)
    save_draft(employee, task, value="yes")
    prune_after_a_year()

    record = apply_write(sign_in(client, employee.login, employee.password), write)

    assert record["answers"][0]["value"] == "yes"
