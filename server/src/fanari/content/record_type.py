from enum import StrEnum


class RecordType(StrEnum):
    ARTICLES = "articles"
    FLIGHTS = "flights"
    QUAKES = "quakes"
    YACHTS = "yachts"
    CRUISE_CALLS = "cruise-calls"
    EVENTS = "events"
    BEACHES = "beaches"
    BEACH_RANKS = "beach-ranks"
    CAMERAS = "cameras"
    RADIO_STATION = "radio-station"
    RADIO_SHOWS = "radio-shows"
    NOW_PLAYING = "now-playing"
    PODCAST_EPISODES = "podcast-episodes"
    DAILY_INFO = "daily-info"
    WEATHER = "weather"
