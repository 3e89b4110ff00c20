from datetime import date

from sqlalchemy.orm import Session

from fanari.content.content_row import select_visible_rows
from fanari.content.weather.models import WeatherRow
from fanari.content.weather.schemas import Weather


def find_latest_weather(session: Session, *, up_to: date) -> Weather | None:
    row = session.scalar(
        select_visible_rows(WeatherRow)
        .where(WeatherRow.date <= up_to)
        .order_by(WeatherRow.date.desc())
        .limit(1)
    )
    return Weather.from_row(row) if row else None
