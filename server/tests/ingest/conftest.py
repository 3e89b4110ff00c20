import pytest

from tests.support.source_server import run_source_server


@pytest.fixture
def source_server(monkeypatch):
    monkeypatch.setenv("ALLOWED_PRIVATE_HOSTS", "localhost, 127.0.0.1")
    with run_source_server() as server:
        yield server
