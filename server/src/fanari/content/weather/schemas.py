from typing import Annotated, Self

from pydantic import Field

from fanari.content.record import Record
from fanari.core.schemas import ApiModel, IslandDate, RequiredText

Celsius = Annotated[float, Field(ge=-90, le=60)]
WeatherIcon = Annotated[
    RequiredText, Field(description="clear, partly-cloudy, cloudy, rain, thunderstorm, snow or fog")
]


class ForecastDay(ApiModel):
    date: IslandDate
    min_c: Celsius
    max_c: Celsius
    icon: WeatherIcon


class Weather(Record):
    date: IslandDate
    temp_c: Celsius
    icon: WeatherIcon
    wind_bft: int = Field(ge=0, le=12)
    forecast: list[ForecastDay] = Field(max_length=31)

    @classmethod
    def from_row(cls, row: object, **overrides: object) -> Self:
        weather = super().from_row(row, **overrides)
        # The column holds plain JSON.
        weather.forecast = [ForecastDay.model_validate(day) for day in weather.forecast]
        return weather

    def get_row_id(self) -> str:
        return self.date.isoformat()
