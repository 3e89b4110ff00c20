from functools import cache
from typing import Self

from pydantic import Field, FilePath, field_validator, model_validator

from fanari.core.settings import EnvironmentSettings
from fanari.push.credential_files import load_apns_key, load_service_account
from fanari.push.schemas import PushPlatform

ORIGIN_PATTERN = r"^https://[^/]+$"


class PushSettings(EnvironmentSettings):
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = ""
    apns_url: str = Field(default="https://api.push.apple.com", pattern=ORIGIN_PATTERN)
    fcm_service_account_file: FilePath | None = None
    fcm_url: str = Field(default="https://fcm.googleapis.com", pattern=ORIGIN_PATTERN)
    # Trusted in addition to the system's certificate authorities.
    push_ca_file: FilePath | None = None
    push_timeout_seconds: float = Field(default=10, gt=0, le=15)
    push_subscription_requests_per_minute: int = Field(default=1200, ge=1)

    @field_validator("apns_key_file")
    @classmethod
    def validate_apns_key(cls, path: FilePath | None) -> FilePath | None:
        if path:
            load_apns_key(path)
        return path

    @field_validator("fcm_service_account_file")
    @classmethod
    def validate_service_account(cls, path: FilePath | None) -> FilePath | None:
        if path:
            load_service_account(path)
        return path

    @model_validator(mode="after")
    def validate_apns_settings(self) -> Self:
        values = [self.apns_key_file, self.apns_key_id, self.apns_team_id, self.apns_bundle_id]
        if any(values) and not all(values):
            raise ValueError(
                "set all or none of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID"
            )
        return self

    def list_configured_platforms(self) -> list[PushPlatform]:
        credential_files = {
            PushPlatform.IOS: self.apns_key_file,
            PushPlatform.ANDROID: self.fcm_service_account_file,
        }
        return [platform for platform, path in credential_files.items() if path]


@cache
def get_push_settings() -> PushSettings:
    return PushSettings()
