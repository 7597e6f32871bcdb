import asyncio
from contextlib import contextmanager
from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest
from sqlalchemy.orm import Session

from tests.support.accounts import create_user
from tests.support.tasks import create_template, save_draft, submit_task
from tickwell.access.scope import Actor
from tickwell.events.audience import get_audience_ids
from tickwell.events.hub import UNAUTHENTICATED_CLOSE_CODE, EventHub
from tickwell.models.users import Role


@contextmanager
def open_socket(user):
    with user.client.websocket_connect("/events") as websocket:
        websocket.send_json({"accessToken": user.access_token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def wait_for_close_code(websocket):
    while (message := websocket.receive())["type"] != "websocket.close":
        pass
    return message["code"]


@pytest.fixture
def get_audience(engine, admin):
    def get_user_ids(record):
        with Session(engine) as session:
            user_ids = get_audience_ids(
                session, org_id=UUID(admin.org_id), revision=record["revision"]
            )
        return set(map(str, user_ids))

    return get_user_ids


@pytest.mark.usefixtures("coworker", "unrelated_manager")
def test_task_change_reaches_only_those_who_can_see_the_task(
    get_audience, admin, manager, employee, department, task
):
    department_manager = create_user(admin, role="manager", departmentId=department["id"])

    audience = get_audience(submit_task(employee, task))

    assert audience == {employee.id, manager.id, department_manager.id, admin.id}


def test_continued_draft_reaches_only_its_assignee(get_audience, employee, task):
    save_draft(employee, task, value="no")

    assert get_audience(save_draft(employee, task, value="yes")) == {employee.id}


def test_template_change_reaches_only_managers(get_audience, admin, manager, employee):
    assert get_audience(create_template(manager)) == {manager.id, admin.id}


@pytest.mark.parametrize("first_message", ["not JSON", '{"accessToken": "invalid"}'])
def test_socket_without_a_valid_token_is_closed(client, first_message):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(first_message)

        assert wait_for_close_code(websocket) == UNAUTHENTICATED_CLOSE_CODE


def test_sign_out_closes_the_socket(client, employee):
    with open_socket(employee) as websocket:
        client.post("/auth/logout", json={"refreshToken": employee.refresh_token})

        assert wait_for_close_code(websocket) == UNAUTHENTICATED_CLOSE_CODE


def test_deactivation_closes_the_socket(manager, employee):
    with open_socket(employee) as websocket:
        manager.patch(f"/users/{employee.id}", active=False)

        assert wait_for_close_code(websocket) == UNAUTHENTICATED_CLOSE_CODE


def test_heartbeat_is_answered(employee):
    with open_socket(employee) as websocket:
        websocket.send_json({"type": "ping"})

        assert {"type": "pong"} in (websocket.receive_json() for _ in range(10))


def test_sender_is_not_told_of_its_own_change():
    hub, user_id = EventHub(database=None), uuid4()
    sender, receiver = AsyncMock(), AsyncMock()
    for websocket in (sender, receiver):
        actor = Actor(user_id, uuid4(), Role.EMPLOYEE, None, login_session_id=uuid4())
        hub.subscribers[websocket] = actor

    asyncio.run(hub.notify_users({user_id}, hub.subscribers[sender].login_session_id))

    assert (sender.send_json.await_count, receiver.send_json.await_count) == (0, 1)
