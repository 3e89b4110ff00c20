from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends


def get_current_time() -> datetime:
    return datetime.now(UTC)


CurrentTime = Annotated[datetime, Depends(get_current_time)]
