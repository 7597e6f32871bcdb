"""Upgrades a database that release 1.0.0 wrote, and reads all of it through today's API."""

from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient

from tests.support.api import sign_in
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tickwell.application import create_app
from tickwell.core.settings import ApiSettings
from tickwell.migrations import upgrade_database
from tickwell.recurrence.job import run_recurrence_job

RELEASE_DIRECTORY = Path(__file__).parents[3] / "dev" / "releases" / "1.0.0"
PASSWORD = "release-fixture"
UPGRADE_TIME = "2027-03-10T08:30:00Z"


@pytest.fixture(scope="module")
def release_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def released_rows(release_url):
    """Load the dump, and map each table to its rows before the upgrade, as JSON."""
    with psycopg.connect(release_url) as connection:
        connection.execute((RELEASE_DIRECTORY / "database.sql").read_bytes())
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            table: connection.execute(f"SELECT json_agg({table}) FROM {table}").fetchone()[0]
            for (table,) in tables.fetchall()
        }


@pytest.fixture(scope="module")
def upgraded_client(release_url, released_rows):
    clock = FakeClock()
    clock.set_time(UPGRADE_TIME)
    settings = ApiSettings(
        database_url=release_url,
        jwt_secret=uuid4().hex,
        photo_directory=RELEASE_DIRECTORY / "photos",
    )
    app = create_app(settings, clock.get_time)
    with app.state.engine.begin() as connection:
        upgrade_database(connection)
    with TestClient(app) as client:
        yield client


@pytest.fixture(scope="module")
def admin(upgraded_client):
    return sign_in(upgraded_client, "ada", PASSWORD)


@pytest.fixture(scope="module")
def task_pairs(admin, released_rows):
    """Pair each task's released row with what the API returns for it after the upgrade."""
    return [(row, admin.get_json(f"/tasks/{row['id']}")) for row in released_rows["tasks"]]


def test_dump_has_rows_in_every_table(released_rows):
    assert [table for table, rows in released_rows.items() if not rows] == []


@pytest.mark.parametrize("login", ["ada", "mara", "eli", "cal"])
def test_user_signs_in_and_pulls(upgraded_client, login):
    user = sign_in(upgraded_client, login, PASSWORD)

    assert user.get_json("/sync")["user"]["login"] == login


def test_every_task_keeps_its_status(task_pairs):
    for row, task in task_pairs:
        assert task["status"] == row["status"], row["label"]


def test_every_task_keeps_its_score(task_pairs):
    for row, task in task_pairs:
        assert (task["scorePct"] and float(task["scorePct"])) == row["score_pct"], row["label"]


@pytest.mark.parametrize("field", ["value", "comment", "grade"])
def test_every_answer_keeps_its_content(task_pairs, field):
    for row, task in task_pairs:
        expected_values = [answer.get(field) for answer in row["answers"]]
        assert [answer[field] for answer in task["answers"]] == expected_values, row["label"]


@pytest.mark.parametrize("table", ["submissions", "reviews"])
def test_history_is_complete(task_pairs, released_rows, table):
    assert sum(len(task[table]) for _, task in task_pairs) == len(released_rows[table])


@pytest.mark.parametrize(
    ("table", "path"),
    [
        ("users", "/users"),
        ("templates", "/templates"),
        ("tech_requests", "/requests"),
        ("photos", "/photos"),
    ],
)
def test_every_record_opens(admin, released_rows, table, path):
    assert {admin.get(f"{path}/{row['id']}").status_code for row in released_rows[table]} == {200}


def test_every_shift_is_listed(admin, released_rows):
    shift_ids = {shift["id"] for shift in admin.get_items("/shifts")}

    assert shift_ids == {row["id"] for row in released_rows["shifts"]}


def test_worked_hours_are_unchanged(admin):
    hours = {row["displayName"]: row["workedMinutes"] for row in admin.get_items("/shifts/hours")}

    assert hours["Cal Coworker"] == 940


def test_every_form_report_opens(admin, released_rows):
    paths = [f"/reports/templates/{row['id']}" for row in released_rows["templates"]]

    assert {admin.get(path).status_code for path in paths} == {200}


def list_current_tasks(task_pairs, label):
    return [task for _, task in task_pairs if task["label"] == label and not task["cancelledAt"]]


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("untouched", "assigned"),
        ("overdue", "assigned"),
        ("one draft", "draft"),
        ("two drafts", "draft"),
        ("submitted", "submitted"),
        ("submitted twice", "submitted"),
        ("returned", "returned"),
        ("accepted", "accepted"),
    ],
)
def test_copies_become_one_task_of_both_members(task_pairs, state, expected_status):
    [task] = list_current_tasks(task_pairs, f"any: {state}")

    assert (task["status"], len(task["memberIds"])) == (expected_status, 2)


def test_cancelled_copies_stay_cancelled(task_pairs):
    assert list_current_tasks(task_pairs, "any: cancelled") == []


def test_copies_of_a_test_stay_personal(task_pairs):
    tasks = list_current_tasks(task_pairs, "any: weekly test")

    assert [task["completionMode"] for task in tasks] == ["all", "all"]


def test_exactly_the_scheduled_tasks_close_after_their_deadline(task_pairs):
    for row, task in task_pairs:
        assert ((task["closesAt"] or "") > (task["dueAt"] or "")) == bool(row["recurrence_rule_id"])


def test_daily_rule_creates_its_next_task(upgraded_client, admin):
    clock = FakeClock()
    clock.set_time("2027-03-11T00:00:00Z")

    run_recurrence_job(upgraded_client.app.state.engine, clock.get_time())

    tasks = admin.get_items("/tasks", status="open", limit=250)
    deadlines = [task["dueAt"] for task in tasks if task["label"] == "weekdays"]
    assert deadlines[:2] == ["2027-03-10T16:00:00Z", "2027-03-11T16:00:00Z"]


def test_every_request_gains_its_activity_and_source(admin):
    for request in admin.get_items("/requests"):
        assert request["activity"][0]["author"]["name"] == request["authorName"]
        assert (request["source"] and request["source"]["item"]["id"]) == request["itemId"]
