import pytest
from pydantic import ValidationError

from fanari.push.settings import PushSettings


def test_no_platform_is_configured_by_default():
    assert PushSettings().list_configured_platforms() == []


def test_incomplete_apns_settings_are_refused(apns_key_file):
    with pytest.raises(ValidationError, match="APNS_TEAM_ID"):
        PushSettings(apns_key_file=apns_key_file)


@pytest.mark.parametrize("setting_name", ["apns_key_file", "fcm_service_account_file"])
@pytest.mark.parametrize("content", ["secret", "[]", '{"private_key": "secret"}'])
def test_malformed_credential_file_is_refused_without_quoting_it(tmp_path, setting_name, content):
    path = tmp_path / "credentials"
    path.write_text(content)

    with pytest.raises(ValidationError, match="not a readable") as raised:
        PushSettings(**{setting_name: path})

    assert "secret" not in str(raised.value)
