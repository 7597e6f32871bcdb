import threading

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from tests.support.api import parse_error
from tickwell.application import create_app
from tickwell.photos.storage import PhotoDirectoryError


def test_api_does_not_start_with_an_unusable_photo_directory(settings, tmp_path):
    file_path = tmp_path / "file"
    file_path.touch()

    with (
        pytest.raises(PhotoDirectoryError, match="PHOTO_DIRECTORY"),
        TestClient(create_app(settings.model_copy(update={"photo_directory": file_path}))),
    ):
        pass


def test_health_check_fails_while_the_database_hangs(monkeypatch, client, engine):
    release = threading.Event()

    def block_query(*_):
        release.wait()

    monkeypatch.setattr("tickwell.health.router.TIMEOUT_SECONDS", 0.1)
    event.listen(engine, "before_cursor_execute", block_query)
    try:
        response = client.get("/health")
    finally:
        release.set()

    assert parse_error(response) == (503, "service_unavailable")
