import secrets

import pytest
from fastapi.testclient import TestClient

from fanari.admin.models import StaffSessionRow
from fanari.admin.settings import get_backoffice_settings
from fanari.admin.staff.authentication import SESSION_COOKIE_NAME
from fanari.core.database import open_session
from fanari.push.schemas import PushPlatform
from fanari.push.settings import PushSettings
from tests.admin.support import ADMINISTRATOR_EMAIL, EDITOR_EMAIL, PUBLIC_URL, insert_staff
from tests.support.smtp import run_smtp_server


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def set_environment(monkeypatch):
    def set_variables(**values):
        for name, value in values.items():
            monkeypatch.setenv(name, str(value))
        get_backoffice_settings.cache_clear()

    yield set_variables
    get_backoffice_settings.cache_clear()


@pytest.fixture(autouse=True)
def backoffice_environment(set_environment, mailbox, tmp_path):
    set_environment(
        STAFF_TOKEN_SECRET=secrets.token_hex(32),
        PUBLIC_URL=PUBLIC_URL,
        UPLOAD_DIRECTORY=tmp_path / "uploads",
        SMTP_URL=f"smtp://127.0.0.1:{mailbox.port}",
        MAIL_FROM="Fanari <fanari@example.com>",
    )


@pytest.fixture
def configured_push_channels(monkeypatch):
    """Only devices on a configured platform count as recipients."""
    monkeypatch.setattr(PushSettings, "list_configured_platforms", lambda _self: list(PushPlatform))


def create_signed_in_client(api, staff):
    token = secrets.token_urlsafe()
    with open_session() as session:
        session.add(StaffSessionRow(token=token, user_id=staff.id))
    return TestClient(api, base_url=PUBLIC_URL, cookies={SESSION_COOKIE_NAME: token})


@pytest.fixture
def editor(api):
    with create_signed_in_client(api, insert_staff(EDITOR_EMAIL)) as client:
        yield client


@pytest.fixture
def administrator(api):
    staff = insert_staff(ADMINISTRATOR_EMAIL, is_superuser=True)
    with create_signed_in_client(api, staff) as client:
        yield client
