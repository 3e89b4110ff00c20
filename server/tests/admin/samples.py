from tests import builders
from tests.builders import TODAY

# A valid record of each type, and one of its text fields.
SAMPLES = {
    "articles": (builders.build_article(), "title"),
    "flights": (builders.build_flight(), "origin"),
    "quakes": (builders.build_quake(), "place"),
    "yachts": (builders.build_yacht(), "name"),
    "cruise-calls": (builders.build_cruise_call(), "ship"),
    "events": (builders.build_event(), "title"),
    "beaches": (builders.build_beach(), "name"),
    "beach-ranks": (builders.build_beach_rank(), "reason"),
    "cameras": (builders.build_camera(), "name"),
    "radio-station": (builders.build_radio_station(), "name"),
    "radio-shows": (builders.build_radio_show(), "host"),
    "now-playing": (builders.build_now_playing(), "title"),
    "podcast-episodes": (builders.build_podcast_episode(), "title"),
    "daily-info": (builders.build_daily_info(), "word"),
    "weather": (
        builders.build_weather(forecast=[{"date": TODAY, "min_c": 20, "max_c": 30, "icon": "fog"}]),
        "icon",
    ),
}
