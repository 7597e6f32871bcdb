import socket
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from tests.support.accounts import create_department, create_organisation, create_user
from tests.support.api import sign_in
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tests.support.mail import RecordingHandler
from tests.support.tasks import assign_task, create_template
from tickwell.access.passwords import password_context
from tickwell.application import create_app
from tickwell.core.database import Base
from tickwell.core.settings import ApiSettings, MailSettings
from tickwell.migrations import upgrade_database
from tickwell.recurrence.job import run_recurrence_job

MIN_BCRYPT_ROUNDS = 4

password_context.update(bcrypt__rounds=MIN_BCRYPT_ROUNDS)
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    photo_directory = tmp_path_factory.mktemp("photos")
    return ApiSettings(
        database_url=database_url, jwt_secret=uuid4().hex, photo_directory=photo_directory
    )


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def session_client(settings, clock):
    app = create_app(settings, clock.get_time)
    with app.state.engine.begin() as connection:
        upgrade_database(connection)
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(session_client, clock):
    """A signed-out client on an empty database, with the clock at START_TIME."""
    clock.reset_time()
    with session_client.app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return session_client


@pytest.fixture
def engine(client):
    return client.app.state.engine


@pytest.fixture
def foreign_admin(client):
    return create_organisation(client, name="Other Company")


@pytest.fixture
def admin(client, foreign_admin):
    return create_organisation(client, name="Test Company")


@pytest.fixture
def department(admin):
    return create_department(admin, "Kitchen")


@pytest.fixture
def manager(admin, department):
    fields = {"role": "manager", "departmentId": department["id"], "managerId": admin.id}
    return create_user(admin, displayName="Mara Manager", **fields)


@pytest.fixture
def unrelated_manager(admin):
    return create_user(admin, displayName="Uma Unrelated", role="manager")


@pytest.fixture
def employee(manager, department):
    return create_user(manager, displayName="Eli Employee", departmentId=department["id"])


@pytest.fixture
def second_phone(client, employee):
    """Another login session of `employee`."""
    return sign_in(client, employee.login, employee.password)


@pytest.fixture
def coworker(manager, department):
    return create_user(manager, displayName="Cal Coworker", departmentId=department["id"])


@pytest.fixture
def template(manager):
    """A published checklist of four required yes/no items, each worth 5 points."""
    return create_template(manager)


@pytest.fixture
def task(manager, template, employee):
    return assign_task(manager, template, employee)


@pytest.fixture
def run_job_at(engine, clock):
    def run_job(instant):
        clock.set_time(instant)
        run_recurrence_job(engine, clock.get_time())

    return run_job


@pytest.fixture
def inbox():
    return RecordingHandler()


@pytest.fixture
def mail_settings(inbox):
    """The settings of an SMTP server on the loopback interface, which delivers to `inbox`."""
    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        host, port = free_socket.getsockname()
    controller = Controller(inbox, hostname=host, port=port)
    controller.start()
    yield MailSettings(
        mail_server=host, mail_port=port, mail_security="none", mail_from="tickwell@example.com"
    )
    controller.stop()
