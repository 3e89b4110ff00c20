"""Reads the files that Apple and Google issue. No error message quotes their content."""

import json
from dataclasses import dataclass
from pathlib import Path

import jwt


@dataclass(frozen=True)
class ServiceAccount:
    project_id: str
    client_email: str
    token_uri: str
    private_key: jwt.Key


def load_apns_key(path: Path) -> jwt.Key:
    try:
        return jwt.Key.load(path.read_bytes(), "ES256")
    except (OSError, jwt.InvalidKeyError) as error:
        raise ValueError(f"not a readable APNs .p8 key ({type(error).__name__})") from None


def load_service_account(path: Path) -> ServiceAccount:
    try:
        fields = json.loads(path.read_bytes())
        return ServiceAccount(
            project_id=fields["project_id"],
            client_email=fields["client_email"],
            token_uri=fields["token_uri"],
            private_key=jwt.Key.load(fields["private_key"], "RS256"),
        )
    except (OSError, ValueError, TypeError, KeyError, jwt.InvalidKeyError) as error:
        raise ValueError(f"not a readable service account key ({type(error).__name__})") from None
