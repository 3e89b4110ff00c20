from enum import StrEnum


class Topic(StrEnum):
    BREAKING = "breaking"
    QUAKES = "quakes"
    EVENTS_ALL = "events-all"
    EVENTS_CONCERT = "events-concert"
    EVENTS_THEATRE = "events-theatre"
    EVENTS_FESTIVAL = "events-festival"
    EVENTS_SPORT = "events-sport"
    EVENTS_OTHER = "events-other"
    CRUISE = "cruise"
    TOP_BEACH = "topbeach"


EVENT_TOPIC_PREFIX = "events-"
URGENT_TOPICS = frozenset({Topic.BREAKING, Topic.QUAKES})


def list_receiving_topics(topic: Topic) -> list[Topic]:
    """Return the topics whose subscribers receive an alert that is sent under `topic`."""
    return [topic, Topic.EVENTS_ALL] if topic.startswith(EVENT_TOPIC_PREFIX) else [topic]
