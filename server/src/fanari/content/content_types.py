from dataclasses import dataclass

from fanari.content.articles.models import ArticleRow
from fanari.content.articles.schemas import Article
from fanari.content.beaches.models import BeachRankRow, BeachRow
from fanari.content.beaches.schemas import Beach, BeachRank
from fanari.content.cameras.models import CameraRow
from fanari.content.cameras.schemas import Camera
from fanari.content.content_row import ContentRow
from fanari.content.daily.models import DailyInfoRow
from fanari.content.daily.schemas import DailyInfo
from fanari.content.events.models import EventRow
from fanari.content.events.schemas import Event
from fanari.content.flights.models import FlightRow
from fanari.content.flights.schemas import Flight
from fanari.content.podcasts.models import PodcastEpisodeRow
from fanari.content.podcasts.schemas import PodcastEpisode
from fanari.content.quakes.models import QuakeRow
from fanari.content.quakes.schemas import Quake
from fanari.content.radio.models import NowPlayingRow, RadioShowRow, RadioStationRow
from fanari.content.radio.schemas import NowPlaying, RadioShow, RadioStation
from fanari.content.record import Record
from fanari.content.record_type import RecordType
from fanari.content.vessels.models import CruiseCallRow, YachtRow
from fanari.content.vessels.schemas import CruiseCall, Yacht
from fanari.content.weather.models import WeatherRow
from fanari.content.weather.schemas import Weather


@dataclass(frozen=True)
class ContentType:
    schema: type[Record]
    model: type[ContentRow]


CONTENT_TYPES = {
    RecordType.ARTICLES: ContentType(Article, ArticleRow),
    RecordType.FLIGHTS: ContentType(Flight, FlightRow),
    RecordType.QUAKES: ContentType(Quake, QuakeRow),
    RecordType.YACHTS: ContentType(Yacht, YachtRow),
    RecordType.CRUISE_CALLS: ContentType(CruiseCall, CruiseCallRow),
    RecordType.EVENTS: ContentType(Event, EventRow),
    RecordType.BEACHES: ContentType(Beach, BeachRow),
    RecordType.BEACH_RANKS: ContentType(BeachRank, BeachRankRow),
    RecordType.CAMERAS: ContentType(Camera, CameraRow),
    RecordType.RADIO_STATION: ContentType(RadioStation, RadioStationRow),
    RecordType.RADIO_SHOWS: ContentType(RadioShow, RadioShowRow),
    RecordType.NOW_PLAYING: ContentType(NowPlaying, NowPlayingRow),
    RecordType.PODCAST_EPISODES: ContentType(PodcastEpisode, PodcastEpisodeRow),
    RecordType.DAILY_INFO: ContentType(DailyInfo, DailyInfoRow),
    RecordType.WEATHER: ContentType(Weather, WeatherRow),
}
