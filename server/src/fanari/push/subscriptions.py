from datetime import date, timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanari.push.models import SubscriptionRow
from fanari.push.schemas import PushSubscription
from fanari.push.settings import get_push_settings
from fanari.push.topics import Topic, list_receiving_topics

MAX_UNCONFIRMED_AGE = timedelta(days=300)


def save_subscription(session: Session, subscription: PushSubscription, *, today: date) -> None:
    if not subscription.topics:
        session.execute(delete(SubscriptionRow).where(SubscriptionRow.token == subscription.token))
        return
    values = {
        "platform": subscription.platform,
        "topics": sorted({topic.value for topic in subscription.topics}),
        "confirmed_on": today,
    }
    session.execute(
        insert(SubscriptionRow)
        .values(token=subscription.token, **values)
        .on_conflict_do_update(index_elements=[SubscriptionRow.token], set_=values)
    )


def delete_subscriptions(session: Session, condition: ColumnElement[bool]) -> None:
    # Locking in id order keeps two overlapping deletions from deadlocking.
    ids = select(SubscriptionRow.id).where(condition).order_by(SubscriptionRow.id).with_for_update()
    session.execute(delete(SubscriptionRow).where(SubscriptionRow.id.in_(ids)))


def delete_unconfirmed_subscriptions(session: Session, *, today: date) -> None:
    delete_subscriptions(session, SubscriptionRow.confirmed_on <= today - MAX_UNCONFIRMED_AGE)


def build_recipient_condition(topic: Topic) -> ColumnElement[bool]:
    topic_names = [item.value for item in list_receiving_topics(topic)]
    condition: ColumnElement[bool] = SubscriptionRow.topics.overlap(topic_names)
    return condition


def count_subscriptions(session: Session, *conditions: ColumnElement[bool]) -> int:
    return session.execute(select(func.count(SubscriptionRow.id)).where(*conditions)).scalar_one()


def count_recipients(session: Session, topic: Topic) -> int:
    """Count the devices that an alert under `topic` would be sent to now."""
    is_reachable = SubscriptionRow.platform.in_(get_push_settings().list_configured_platforms())
    return count_subscriptions(session, build_recipient_condition(topic), is_reachable)


def count_subscribers_by_topic(session: Session) -> dict[Topic, int]:
    topic_name = func.unnest(SubscriptionRow.topics).label("topic_name")
    statement = select(topic_name, func.count()).group_by(topic_name)
    counts = dict(session.execute(statement).tuples().all())
    return {topic: counts.get(topic, 0) for topic in Topic}
