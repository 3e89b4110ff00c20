from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from fanari.admin.models import AttemptCounterRow, StaffSessionRow
from fanari.admin.staff.authentication import SESSION_LIFETIME
from fanari.admin.tasks import delete_expired_rows
from fanari.core.database import open_session
from tests.admin.support import EDITOR_EMAIL, get_error, insert_staff, is_signed_in, sign_in

pytestmark = pytest.mark.usefixtures("editor")


def fail_sign_in(client, attempt_count, email=EDITOR_EMAIL):
    for _ in range(attempt_count):
        assert sign_in(client, email, "wrong").status_code == 400


def count_rows(model):
    with open_session() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_sign_in_starts_a_session(client):
    sign_in(client, "Editor@Example.com")

    account = client.get("/admin/auth/me").json()
    assert (account["email"], account["lastSignInAt"]) == (EDITOR_EMAIL, "2027-06-29T07:14:00Z")


def test_cookie_is_secure_http_only_and_same_site(client):
    attributes = set(sign_in(client).headers["Set-Cookie"].split("; "))

    assert {"Secure", "HttpOnly", "SameSite=strict", "Path=/admin"} <= attributes


def test_cookie_is_not_secure_for_an_http_public_url(client, set_environment):
    set_environment(PUBLIC_URL="http://localhost:5173")

    assert "Secure" not in sign_in(client).headers["Set-Cookie"].split("; ")


def test_refusal_does_not_reveal_whether_the_account_exists(client):
    insert_staff("former@example.com", is_active=False)

    responses = [
        sign_in(client, password="wrong"),
        sign_in(client, "unknown@example.com"),
        sign_in(client, "former@example.com"),
    ]

    assert get_error(responses[0]) == (400, "invalid_credentials")
    assert len({(response.status_code, response.text) for response in responses}) == 1


def test_sign_out_revokes_the_session_on_the_server(editor):
    cookies = dict(editor.cookies)

    editor.post("/admin/auth/sign-out")
    editor.cookies = cookies

    assert not is_signed_in(editor)


def test_session_expires(editor):
    with open_session() as session:
        created_at = datetime.now(UTC) - SESSION_LIFETIME
        session.execute(update(StaffSessionRow).values(created_at=created_at))

    assert not is_signed_in(editor)


def test_malformed_cookie_is_unauthenticated(client):
    response = client.get("/admin/auth/me", headers={"Cookie": 'fanari_session="a\\000b"'})

    assert response.status_code == 401


@pytest.mark.parametrize("email", [EDITOR_EMAIL, "unknown@example.com"])
def test_sixth_attempt_is_throttled(client, email):
    fail_sign_in(client, 5, email)

    response = sign_in(client, email.upper())

    assert get_error(response) == (429, "too_many_attempts")
    assert response.json()["values"] == {"retryAfterSeconds": 900}


def test_throttling_ends_after_15_minutes(client, clock):
    fail_sign_in(client, 5)
    clock.now += timedelta(minutes=15)

    assert sign_in(client).status_code == 204


def test_throttling_spares_other_accounts(client):
    fail_sign_in(client, 5, "other@example.com")

    assert sign_in(client).status_code == 204


def test_successful_sign_in_resets_the_count(client):
    fail_sign_in(client, 4)
    sign_in(client)

    assert sign_in(client).status_code == 204


def test_expired_counters_are_purged(client, clock):
    fail_sign_in(client, 1)

    delete_expired_rows(now=clock.now + timedelta(minutes=15))

    assert count_rows(AttemptCounterRow) == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(13, 1), (14, 0)])
def test_only_expired_sessions_are_purged(age_days, expected_count):
    delete_expired_rows(now=datetime.now(UTC) + timedelta(days=age_days))

    assert count_rows(StaffSessionRow) == expected_count
