from functools import cache
from typing import Literal

from pydantic import Field

from fanari.core.settings import EnvironmentSettings

AlertLanguage = Literal["en", "el"]


class AlertSettings(EnvironmentSettings):
    alert_language: AlertLanguage = "en"
    # How many worker processes can send one alert to one platform at the same time.
    alert_shards_per_platform: int = Field(default=2, ge=1, le=64)


@cache
def get_alert_settings() -> AlertSettings:
    return AlertSettings()
