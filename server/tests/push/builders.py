from datetime import timedelta

from sqlalchemy import select

from fanari.core.database import open_session
from fanari.push.models import SubscriptionRow
from fanari.push.notification import Notification
from fanari.push.schemas import PushSubscription
from fanari.push.subscriptions import save_subscription
from fanari.push.topics import Topic
from tests.builders import NOW, TODAY


def build_notification(**overrides):
    defaults = {
        "topic": Topic.QUAKES,
        "title": "T",
        "body": "B",
        "path": "/quakes/q43",
        "collapse_id": "quake-q43",
        "is_quiet": False,
        "expires_at": NOW + timedelta(hours=2),
    }
    return Notification(**defaults | overrides)


def subscribe_tokens(*tokens, topics=("quakes",), platform="ios", today=TODAY):
    with open_session() as session:
        for token in tokens:
            subscription = PushSubscription(token=token, platform=platform, topics=topics)
            save_subscription(session, subscription, today=today)


def load_subscriptions():
    with open_session() as session:
        return {row.token: row for row in session.scalars(select(SubscriptionRow))}
