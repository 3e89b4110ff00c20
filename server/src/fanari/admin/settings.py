from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Self

from pydantic import DirectoryPath, Field, NameEmail, SecretStr, model_validator

from fanari.core.errors import ApiError
from fanari.core.mail import MailConfig
from fanari.core.settings import EnvironmentSettings

REQUIRED_WITH_SECRET = ("public_url", "upload_directory", "smtp_url", "mail_from")


class BackofficeSettings(EnvironmentSettings):
    """The back office is off, and needs none of these, until `staff_token_secret` is set."""

    staff_token_secret: SecretStr | None = Field(default=None, min_length=32)
    public_url: str | None = Field(default=None, pattern=r"^https?://[^/?#@\s]+/?$")
    upload_directory: Path | None = None
    smtp_url: str | None = Field(
        default=None, pattern=r"^smtps?://([^/?#@]+@)?[^/?#@:]+(:\d{1,5})?/?$", repr=False
    )
    mail_from: NameEmail | None = None
    backoffice_directory: DirectoryPath | None = None

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        missing_names = [name.upper() for name in REQUIRED_WITH_SECRET if not getattr(self, name)]
        if self.staff_token_secret and missing_names:
            raise ValueError(f"STAFF_TOKEN_SECRET also requires {', '.join(missing_names)}")
        return self


@dataclass(frozen=True)
class BackofficeConfig:
    token_secret: SecretStr
    public_origin: str
    upload_directory: Path
    mail: MailConfig


@cache
def get_backoffice_settings() -> BackofficeSettings:
    return BackofficeSettings()


def find_backoffice_config() -> BackofficeConfig | None:
    """Return None while the back office is off."""
    settings = get_backoffice_settings()
    if not (settings.staff_token_secret and settings.public_url and settings.upload_directory):
        return None
    return BackofficeConfig(
        token_secret=settings.staff_token_secret,
        public_origin=settings.public_url.removesuffix("/"),
        upload_directory=settings.upload_directory,
        mail=MailConfig(smtp_url=str(settings.smtp_url), sender=str(settings.mail_from)),
    )


def get_backoffice_config() -> BackofficeConfig:
    config = find_backoffice_config()
    if config is None:
        raise ApiError(503, "backoffice_disabled", "STAFF_TOKEN_SECRET is not set")
    return config
