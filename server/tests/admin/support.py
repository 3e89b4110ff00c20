import re
from functools import cache
from pathlib import Path

from fastapi_users.password import PasswordHelper

from fanari.admin.models import StaffRow
from fanari.content.record_type import RecordType
from fanari.core.database import open_session
from fanari.ingest.batch import RecordBatch
from fanari.ingest.origin import SourceOrigin
from fanari.ingest.save_records import save_records
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.sources import add_source
from tests.builders import NOW

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
PUBLIC_URL = "https://fanari.example.com"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long password"
EDITOR_EMAIL = "editor@example.com"
ADMINISTRATOR_EMAIL = "administrator@example.com"


@cache
def get_password_hash():
    return PasswordHelper().hash(PASSWORD)


def insert_staff(email, **overrides):
    defaults = {"hashed_password": get_password_hash(), "is_verified": True, "language": "en"}
    staff = StaffRow(email=email, **defaults | overrides)
    with open_session() as session:
        session.add(staff)
    return staff


def sign_in(client, email=EDITOR_EMAIL, password=PASSWORD):
    return client.post("/admin/auth/sign-in", json={"email": email, "password": password})


def reset_password(client, token, password=NEW_PASSWORD):
    return client.post("/admin/auth/reset-password", json={"token": token, "password": password})


def is_signed_in(client):
    return client.get("/admin/auth/me").status_code == 200


def get_link_token(message):
    return re.search(r"#token=(\S+)", message.get_content())[1]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_alert_topics(client):
    return [alert["topic"] for alert in client.get("/alerts").json()]


def subscribe_device(client, token, topics):
    subscription = {"token": token, "platform": "ios", "topics": topics}
    client.put("/push/subscriptions", json=subscription).raise_for_status()


def serialize_record(record):
    return record.model_dump(mode="json", by_alias=True)


def create_record(client, record_type, record):
    response = client.post(f"/admin/records/{record_type}", json=serialize_record(record))
    assert response.status_code == 201, response.text
    return response.json()


def insert_source(record_type, url="https://feeds.example.com/records.json", **column_values):
    definition = SourceDefinition(record_type=record_type, format="records", url=url)
    with open_session() as session:
        source = add_source(session, definition, now=NOW)
        for name, value in column_values.items():
            setattr(source, name, value)
    return source


def save_source_records(record_type, *records):
    """Store `records` as a poll of the type's source would."""
    source = insert_source(record_type)
    origin = SourceOrigin(source.id, source.url)
    with open_session() as session:
        batch = RecordBatch(records=list(records))
        save_records(session, RecordType(record_type), batch, origin=origin, now=NOW)
