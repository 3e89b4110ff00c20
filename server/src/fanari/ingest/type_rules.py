"""How the record types differ on the way in."""

from fanari.content.record_type import RecordType

# The types that may have several sources, each with a field that, like the title, tells whether
# two records with one id are the same record.
DISTINGUISHING_FIELDS = {
    RecordType.ARTICLES: "url",
    RecordType.EVENTS: "starts_at",
    RecordType.PODCAST_EPISODES: "audio_url",
}
MULTI_SOURCE_TYPES = frozenset(DISTINGUISHING_FIELDS)

# The field that puts a record inside or outside the period that a response covers.
PERIOD_FIELDS = {
    RecordType.FLIGHTS: "scheduled_at",
    RecordType.QUAKES: "occurred_at",
    RecordType.CRUISE_CALLS: "arrive_at",
    RecordType.EVENTS: "starts_at",
    RecordType.PODCAST_EPISODES: "published_at",
}

# Feeds of these types list only their latest records, so an absent one is merely old.
ARCHIVED_TYPES = frozenset(
    {
        RecordType.ARTICLES,
        RecordType.PODCAST_EPISODES,
        RecordType.BEACH_RANKS,
        RecordType.DAILY_INFO,
        RecordType.WEATHER,
    }
)

# Formats set these to the time of the poll, so a difference in them alone is not a change.
UNHASHED_FIELDS = {RecordType.EVENTS: {"created_at"}, RecordType.NOW_PLAYING: {"updated_at"}}

DEFAULT_INTERVAL_SECONDS = 300
INTERVAL_SECONDS = {
    RecordType.QUAKES: 15,
    RecordType.NOW_PLAYING: 15,
    RecordType.FLIGHTS: 30,
    RecordType.ARTICLES: 60,
}
