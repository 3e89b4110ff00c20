import json
from dataclasses import dataclass, field

import pyqwest
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from fanari.push.settings import get_push_settings


@dataclass
class ScriptedTransport:
    """Records requests, and answers them with the queued replies, then with 200."""

    requests: list = field(default_factory=list)
    replies: list = field(default_factory=list)

    def queue_response(self, status, body=None, headers=None):
        content = json.dumps(body).encode()
        self.replies.append(
            pyqwest.Response(status=status, headers=pyqwest.Headers(headers), content=content)
        )

    async def execute(self, request):
        self.requests.append(request)
        reply = self.replies.pop(0) if self.replies else pyqwest.Response(status=200)
        if isinstance(reply, Exception):
            raise reply
        return reply


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def transport():
    return ScriptedTransport()


@pytest.fixture(autouse=True)
def _reload_push_settings():
    get_push_settings.cache_clear()
    yield
    get_push_settings.cache_clear()


@pytest.fixture(scope="session")
def apns_key_file(tmp_path_factory):
    path = tmp_path_factory.mktemp("apns") / "key.p8"
    path.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    return path


@pytest.fixture(scope="session")
def service_account_file(tmp_path_factory):
    account = {
        "project_id": "island",
        "client_email": "push@example.com",
        "token_uri": "https://127.0.0.1/token",
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)),
    }
    path = tmp_path_factory.mktemp("fcm") / "account.json"
    path.write_text(json.dumps(account))
    return path
