import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from fanari.admin.settings import BackofficeSettings
from fanari.cli import app
from tests.admin.support import EDITOR_EMAIL, NEW_PASSWORD, PASSWORD, sign_in

pytestmark = pytest.mark.usefixtures("database")


def run_staff_create(*options, password=PASSWORD):
    arguments = ["staff", "create", EDITOR_EMAIL, "--password-stdin", *options]
    return CliRunner().invoke(app, arguments, input=f"{password}\n")


@pytest.mark.parametrize(
    ("options", "expected_role"), [([], "administrator"), (["--role", "editor"], "editor")]
)
def test_created_member_can_sign_in(client, options, expected_role):
    run_staff_create(*options)

    sign_in(client)

    assert client.get("/admin/auth/me").json()["role"] == expected_role


def test_short_password_is_refused():
    result = run_staff_create(password="short")

    assert result.exit_code == 1
    assert "at least 12 characters" in result.output


def test_existing_account_is_an_error():
    run_staff_create()

    assert run_staff_create().exit_code == 1


def test_if_missing_keeps_an_existing_account(client):
    run_staff_create()

    result = run_staff_create("--if-missing", password=NEW_PASSWORD)

    assert (result.exit_code, sign_in(client).status_code) == (0, 204)


def test_secret_requires_the_other_settings(set_environment):
    set_environment(SMTP_URL="", MAIL_FROM="")

    with pytest.raises(ValidationError, match="also requires SMTP_URL, MAIL_FROM"):
        BackofficeSettings()


def test_short_secret_is_refused(set_environment):
    set_environment(STAFF_TOKEN_SECRET="x" * 31)

    with pytest.raises(ValidationError, match="at least 32"):
        BackofficeSettings()
