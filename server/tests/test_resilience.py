"""Runs real server processes, and breaks them or their database connections."""

import json
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from tests.support.api import generate_id, generate_password, post_sign_in, sign_in
from tests.support.photos import encode_image, post_photo
from tests.support.server_process import ServerProcess
from tests.support.tasks import assign_task, build_submission, read_task, submit_task

TASK_COUNT = 40
MAX_ATTEMPT_COUNT = 20
RECEIVE_TIMEOUT_SECONDS = 30
PHOTO_CONTENT = encode_image((1600, 1200))


@pytest.fixture
def server(client, settings, tmp_path):
    server = ServerProcess(settings, tmp_path / "server.log")
    yield server
    server.close()


def restart_server(server, engine):
    server.kill_process()
    server.start_process()


def terminate_connections(server, engine):
    statement = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
            AND backend_type = 'client backend'
    """
    with engine.connect() as connection:
        connection.execute(text(statement))


def send_until_acknowledged(send_request):
    """Retry as the app does: after a lost connection or a 503, and never after a success."""
    for _ in range(MAX_ATTEMPT_COUNT):
        try:
            response = send_request()
        except httpx2.TransportError:
            continue
        if response.status_code != 503:
            return response.raise_for_status()
    raise AssertionError(f"No acknowledgement after {MAX_ATTEMPT_COUNT} attempts")


def submit_with_photo(user, task):
    photo_id = generate_id()
    write = build_submission(task, [{"value": "yes", "photoIds": [photo_id]}, "yes", "yes", "yes"])
    send_until_acknowledged(lambda: user.post("/sync", writes=[write]))
    send_until_acknowledged(lambda: post_photo(user, PHOTO_CONTENT, id=photo_id, taskId=task["id"]))
    return photo_id


def open_socket(server, user):
    token = sign_in(server.client, user.login, user.password).access_token
    websocket = connect(f"ws://{server.address}/events", proxy=None, legacy=True)
    websocket.send(json.dumps({"accessToken": token}))
    assert json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS)) == {"type": "ready"}
    return websocket


@pytest.mark.parametrize("cause_failure", [restart_server, terminate_connections])
def test_nothing_acknowledged_is_lost(server, engine, manager, employee, template, cause_failure):
    tasks = [assign_task(manager, template, employee) for _ in range(TASK_COUNT)]
    api_user = sign_in(server.client, employee.login, employee.password)

    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(submit_with_photo, api_user, task) for task in tasks]
        for future in futures[4::12]:
            future.result()
            cause_failure(server, engine)

    assert {len(read_task(api_user, task)["submissions"]) for task in tasks} == {1}
    assert {api_user.get(f"/photos/{future.result()}").status_code for future in futures} == {200}


def test_change_reaches_a_socket_on_another_process(server, manager, employee, task):
    with open_socket(server, manager) as websocket:
        submit_task(employee, task)

        assert json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS)) == {"type": "changed"}


def test_socket_is_told_to_sync_after_the_listener_reconnects(server, engine, manager):
    with open_socket(server, manager) as websocket:
        terminate_connections(server, engine)

        assert json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS)) == {"type": "changed"}


def test_log_holds_no_password_or_token(server, admin):
    api_user = sign_in(server.client, admin.login, admin.password)
    new_password = generate_password()
    post_sign_in(server.client, admin.password, new_password)
    api_user.refresh_session()
    api_user.post("/auth/password", currentPassword=admin.password, newPassword=new_password)

    log = server.log_path.read_text()

    secrets = (admin.password, new_password, api_user.access_token, api_user.refresh_token)
    assert "POST /auth/refresh" in log
    assert [secret for secret in secrets if secret in log] == []
