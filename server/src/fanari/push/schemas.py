from enum import StrEnum

from pydantic import Field

from fanari.core.schemas import ApiModel
from fanari.push.topics import Topic

# The senders rely on this: these characters need no escaping in a URL path or a JSON string.
TOKEN_PATTERN = r"^[A-Za-z0-9_:-]+$"
MAX_TOKEN_LENGTH = 1024
MAX_TOPIC_COUNT = 100


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushSubscription(ApiModel):
    token: str = Field(pattern=TOKEN_PATTERN, max_length=MAX_TOKEN_LENGTH, repr=False)
    platform: PushPlatform
    topics: list[Topic] = Field(max_length=MAX_TOPIC_COUNT)
