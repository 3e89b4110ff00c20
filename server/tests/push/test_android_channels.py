import re
from pathlib import Path

from fanari.push.fcm import get_channel_id
from fanari.push.topics import Topic
from tests.push.builders import build_notification

APP_CONFIG_PATH = Path(__file__).parents[3] / "mobile/src/config/notificationChannels.ts"


def test_app_creates_the_channels_that_the_server_names():
    app_config = APP_CONFIG_PATH.read_text("utf-8")
    app_channel_list = re.search(r"ANDROID_CHANNEL_IDS = \[(.*?)\]", app_config, re.DOTALL)[1]

    server_channel_ids = {
        get_channel_id(build_notification(topic=topic, is_quiet=is_quiet))
        # An event alert is always sent under its category.
        for topic in set(Topic) - {Topic.EVENTS_ALL}
        for is_quiet in (False, True)
    }

    assert set(re.findall(r"'([\w-]+)'", app_channel_list)) == server_channel_ids
