"""Runs the shipped nginx configuration on loopback ports, in front of a real API process."""

import os
import ssl
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import pytest

from fanari.core.migration import upgrade_database
from server.tests.support.databases import build_isolated_settings, create_temporary_database
from server.tests.support.processes import (
    find_free_port,
    is_port_open,
    run_api,
    run_process,
    wait_until,
)

SITE_CONFIG = (Path(__file__).parents[1] / "nginx/fanari.conf").read_text()
MAIN_CONFIG = """
daemon off;
pid nginx.pid;
error_log error.log info;
events {}
http {
    access_log access.log;
    client_body_temp_path body;
    proxy_temp_path proxy;
    include site.conf;
}
"""
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost"
    " -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
)


@dataclass(frozen=True)
class Deployment:
    directory: Path
    http_port: int
    https_port: int
    # Differs from the servers' own loopback address, so that a log can be searched for it.
    client_address: str = "127.0.0.77"

    def create_tls_context(self):
        return ssl.create_default_context(cafile=self.directory / "fullchain.pem")


def write_nginx_files(deployment, api_port):
    directory = deployment.directory
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    (directory / "nginx.conf").write_text(MAIN_CONFIG)
    (directory / "site.conf").write_text(
        SITE_CONFIG.replace("listen 80", f"listen 127.0.0.1:{deployment.http_port}")
        .replace("listen 443", f"listen 127.0.0.1:{deployment.https_port}")
        .replace("127.0.0.1:8000", f"127.0.0.1:{api_port}")
        .replace("/etc/ssl/fanari", str(directory))
        .replace("/var/cache", str(directory))
    )


@pytest.fixture(scope="session")
def database():
    settings = build_isolated_settings()
    os.environ.update(settings)
    with create_temporary_database(settings):
        upgrade_database()
        yield


@pytest.fixture(scope="session")
def directory():
    with TemporaryDirectory() as name:
        # Started as root, nginx runs its workers as another user.
        Path(name).chmod(0o755)
        yield Path(name)


@pytest.fixture(scope="session")
def deployment(database, directory):
    deployment = Deployment(directory, http_port=find_free_port(), https_port=find_free_port())
    with (directory / "api.log").open("wb") as log_file, run_api(log_file=log_file) as api:
        write_nginx_files(deployment, api.port)
        with run_process(["nginx", "-p", str(directory), "-c", "nginx.conf", "-e", "stderr"]):
            wait_until(lambda: is_port_open(deployment.https_port))
            yield deployment


@pytest.fixture
def client(deployment):
    transport = httpx2.HTTPTransport(
        verify=deployment.create_tls_context(), local_address=deployment.client_address
    )
    base_url = f"https://127.0.0.1:{deployment.https_port}"
    with httpx2.Client(base_url=base_url, transport=transport, timeout=30) as client:
        yield client
