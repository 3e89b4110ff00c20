import pytest

from fanari.admin.staff.manager import StaffManager
from tests.admin.support import (
    EDITOR_EMAIL,
    NEW_PASSWORD,
    PUBLIC_URL,
    get_error,
    get_link_token,
    insert_staff,
    is_signed_in,
    reset_password,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("editor")


def request_reset(client, email=EDITOR_EMAIL):
    return client.post("/admin/auth/forgot-password", json={"email": email})


@pytest.fixture
def token(editor, client, mailbox):
    request_reset(client)
    return get_link_token(mailbox.messages[0])


def test_link_uses_the_public_url_and_not_the_host_header(client, mailbox):
    request_reset(client)

    [message] = mailbox.messages
    assert message["To"] == EDITOR_EMAIL
    assert f"{PUBLIC_URL}/backoffice/reset-password#token=" in message.get_content()


def test_reset_replaces_the_password(client, token):
    reset_password(client, token)

    assert sign_in(client).status_code == 400
    assert sign_in(client, password=NEW_PASSWORD).status_code == 204


def test_reset_ends_other_sessions(client, editor, token):
    reset_password(client, token)

    assert not is_signed_in(editor)


def test_reset_signs_in_a_throttled_member(client, token):
    for _ in range(6):
        sign_in(client, password="wrong")

    reset_password(client, token)

    assert is_signed_in(client)


def test_link_works_once(client, token):
    reset_password(client, token)

    assert get_error(reset_password(client, token)) == (400, "invalid_token")


def test_expired_link_is_refused(client, mailbox, monkeypatch):
    monkeypatch.setattr(StaffManager, "reset_password_token_lifetime_seconds", -1)
    request_reset(client)

    response = reset_password(client, get_link_token(mailbox.messages[0]))

    assert get_error(response) == (400, "invalid_token")


def test_link_signed_with_another_secret_is_refused(client, token, set_environment):
    set_environment(STAFF_TOKEN_SECRET="x" * 32)

    assert get_error(reset_password(client, token)) == (400, "invalid_token")


def test_short_password_is_a_field_error_with_its_limit(client, token):
    [error] = reset_password(client, token, "elevenchars").json()["fieldErrors"]

    assert (error["field"], error["values"]) == ("password", {"minLength": 12})


@pytest.mark.parametrize("password", ["abababababab", f"{EDITOR_EMAIL}1"])
def test_weak_password_is_refused(client, token, password):
    assert get_error(reset_password(client, token, password)) == (400, "weak_password")


def test_link_stays_valid_after_a_refused_password(client, token):
    reset_password(client, token, "a" * 12)

    assert reset_password(client, token).status_code == 204


@pytest.mark.parametrize("email", ["unknown@example.com", "former@example.com"])
def test_address_without_access_gets_204_and_no_mail(client, mailbox, email):
    insert_staff("former@example.com", is_active=False)

    assert request_reset(client, email).status_code == 204
    assert mailbox.messages == []


def test_smtp_failure_does_not_reveal_the_account(client, mailbox):
    mailbox.refused_recipients.add(EDITOR_EMAIL)

    assert request_reset(client).status_code == 204


@pytest.mark.parametrize("email", [EDITOR_EMAIL, "unknown@example.com"])
def test_fourth_request_in_an_hour_is_throttled(client, email):
    status_codes = [request_reset(client, email).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]
