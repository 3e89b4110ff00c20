from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_utc_time(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


CurrentTime = Annotated[datetime, Depends(get_current_time)]
