from pydantic import Field

from fanari.content.articles.schemas import Article
from fanari.content.beaches.schemas import Beach, BeachRank
from fanari.content.cameras.schemas import Camera
from fanari.content.daily.schemas import DailyInfo
from fanari.content.events.schemas import Event
from fanari.content.flights.schemas import Flight
from fanari.content.podcasts.schemas import PodcastEpisode
from fanari.content.quakes.schemas import Quake
from fanari.content.radio.schemas import NowPlaying, RadioShow, RadioStation
from fanari.content.record_type import RecordType
from fanari.content.vessels.schemas import CruiseCall, Yacht
from fanari.content.weather.schemas import Weather
from fanari.core.schemas import ApiModel, RequiredText
from fanari.ingest.batch import SkippedItem
from fanari.ingest.format_name import FormatName
from fanari.ingest.schemas import IntervalSeconds, SourceStatus, SourceUrl

AnyRecord = (
    Article
    | Flight
    | Quake
    | Yacht
    | CruiseCall
    | Event
    | Beach
    | BeachRank
    | Camera
    | RadioStation
    | RadioShow
    | NowPlaying
    | PodcastEpisode
    | DailyInfo
    | Weather
)


class SourceFormatUsage(ApiModel):
    format: FormatName
    record_types: list[RecordType]
    option_names: list[str]


class SourcePreview(ApiModel):
    records: list[AnyRecord] = Field(description="The first 20, of the requested type.")
    record_count: int
    skipped_items: list[SkippedItem] = Field(description="The first 20.")
    skipped_count: int


class SourceChange(ApiModel):
    """A field that is left out keeps its value, so the URL's credentials need no retyping."""

    url: SourceUrl | None = Field(default=None, repr=False)
    format: FormatName | None = None
    options: dict[str, RequiredText] | None = None
    interval_seconds: IntervalSeconds | None = None


class PollReport(ApiModel):
    source: SourceStatus = Field(description="`failingSince` is set if the poll failed.")
    created_count: int
    updated_count: int
    removed_count: int
    skipped_count: int
