import datetime as dt
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fanari.content.content_row import ContentRow


class WeatherRow(ContentRow):
    __tablename__ = "weather"

    date: Mapped[dt.date] = mapped_column(index=True)
    temp_c: Mapped[float]
    icon: Mapped[str]
    wind_bft: Mapped[int]
    forecast: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
