"""Valid records with overridable fields, and a way to store them without the write path."""

from datetime import UTC, date, datetime, timedelta

from fanari.content.articles.schemas import Article
from fanari.content.beaches.schemas import Beach, BeachRank
from fanari.content.cameras.schemas import Camera
from fanari.content.content_types import CONTENT_TYPES
from fanari.content.daily.schemas import DailyInfo
from fanari.content.events.schemas import Event
from fanari.content.flights.schemas import Flight
from fanari.content.podcasts.schemas import PodcastEpisode
from fanari.content.quakes.schemas import Quake
from fanari.content.radio.schemas import NowPlaying, RadioShow, RadioStation
from fanari.content.record import Record
from fanari.content.vessels.schemas import CruiseCall, Yacht
from fanari.content.weather.schemas import Weather
from fanari.core.database import open_session

# Tuesday, 10:14 island time.
NOW = datetime(2027, 6, 29, 7, 14, tzinfo=UTC)
TODAY = date(2027, 6, 29)

MODELS_BY_SCHEMA = {content.schema: content.model for content in CONTENT_TYPES.values()}


def build_row_values(record: Record) -> dict[str, object]:
    return record.model_dump() | {"id": record.get_row_id(), "content_hash": ""}


def insert_records(*records: Record, **column_values: object) -> None:
    with open_session() as session:
        for record in records:
            session.add(MODELS_BY_SCHEMA[type(record)](**build_row_values(record) | column_values))


def build_article(**overrides: object) -> Article:
    defaults = {
        "id": "a1",
        "title": "Waterfront reopens",
        "excerpt": "After two years of works.",
        "body_html": "<p>The barriers came down at dawn.</p>",
        "category": "Local",
        "author": "News desk",
        "published_at": NOW,
        "priority": 0,
        "url": "https://news.example.com/waterfront",
    }
    return Article.model_validate(defaults | overrides)


def build_flight(**overrides: object) -> Flight:
    defaults = {
        "id": "f1",
        "flight_no": "XY204",
        "airline": "Aero",
        "origin": "Athens",
        "scheduled_at": NOW,
        "status": "scheduled",
        "is_private_jet": False,
    }
    return Flight.model_validate(defaults | overrides)


def build_quake(**overrides: object) -> Quake:
    defaults = {
        "id": "q1",
        "magnitude": 3.4,
        "lat": 38.02,
        "lon": 20.18,
        "depth_km": 12,
        "place": "South-west of Lixouri",
        "occurred_at": NOW,
    }
    return Quake.model_validate(defaults | overrides)


def build_yacht(**overrides: object) -> Yacht:
    defaults = {
        "id": "y1",
        "name": "Halcyon Blue",
        "length_m": 88,
        "flag": "Malta",
        "area": "Fiskardo",
        "seen_at": NOW,
    }
    return Yacht.model_validate(defaults | overrides)


def build_cruise_call(**overrides: object) -> CruiseCall:
    defaults = {
        "id": "c1",
        "ship": "Ionian Aurora",
        "line": "Meridian Line",
        "capacity": 2500,
        "arrive_at": NOW + timedelta(hours=3),
        "depart_at": NOW + timedelta(hours=12),
    }
    return CruiseCall.model_validate(defaults | overrides)


def build_event(**overrides: object) -> Event:
    defaults = {
        "id": "e1",
        "title": "The Birds",
        "category": "theatre",
        "venue": "Kefalos Theatre",
        "starts_at": NOW + timedelta(days=3),
        "description": "A comedy.",
        "created_at": NOW,
    }
    return Event.model_validate(defaults | overrides)


def build_beach(**overrides: object) -> Beach:
    defaults = {"id": "myrtos", "name": "Myrtos", "area": "Pylaros"}
    return Beach.model_validate(defaults | overrides)


def build_beach_rank(**overrides: object) -> BeachRank:
    defaults = {
        "date": TODAY,
        "rank": 1,
        "beach_id": "myrtos",
        "name": "Myrtos",
        "area": "Pylaros",
        "reason": "Calm water",
    }
    return BeachRank.model_validate(defaults | overrides)


def build_camera(**overrides: object) -> Camera:
    defaults = {
        "id": "port",
        "name": "Argostoli port",
        "stream_url": "https://cameras.example.com/port.m3u8",
        "online": True,
    }
    return Camera.model_validate(defaults | overrides)


def build_radio_station(**overrides: object) -> RadioStation:
    defaults = {"name": "Fanari Radio", "stream_url": "https://radio.example.com/live"}
    return RadioStation.model_validate(defaults | overrides)


def build_radio_show(**overrides: object) -> RadioShow:
    defaults = {
        "id": "s1",
        "title": "First Light",
        "host": "News desk",
        "day": 2,
        "start": "07:00",
        "end": "09:00",
    }
    return RadioShow.model_validate(defaults | overrides)


def build_now_playing(**overrides: object) -> NowPlaying:
    defaults = {"title": "Harbour Waltz", "updated_at": NOW}
    return NowPlaying.model_validate(defaults | overrides)


def build_podcast_episode(**overrides: object) -> PodcastEpisode:
    defaults = {
        "id": "p1",
        "show_title": "Island Voices",
        "title": "The summer of 1953",
        "audio_url": "https://radio.example.com/1953.mp3",
        "published_at": NOW,
    }
    return PodcastEpisode.model_validate(defaults | overrides)


def build_daily_info(**overrides: object) -> DailyInfo:
    defaults = {
        "date": TODAY,
        "name_days": ["Petros"],
        "word": "αμόντε",
        "meaning": "in vain",
        "example": "Πήγε αμόντε.",
    }
    return DailyInfo.model_validate(defaults | overrides)


def build_weather(**overrides: object) -> Weather:
    defaults = {"date": TODAY, "temp_c": 29, "icon": "clear", "wind_bft": 4, "forecast": []}
    return Weather.model_validate(defaults | overrides)
