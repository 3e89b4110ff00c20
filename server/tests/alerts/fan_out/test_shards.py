from datetime import timedelta
from itertools import chain

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanari.alerts.fan_out.shards import claim_shard, find_due_shards, split_range
from fanari.core.database import open_session
from fanari.push.topics import Topic
from tests.alerts.helpers import publish_records
from tests.builders import NOW, build_quake
from tests.push.builders import subscribe_tokens


@pytest.fixture
def _pending_quake_alert(database):
    subscribe_tokens("t1")
    publish_records(build_quake(magnitude=5))


def load_due_shards(topic=Topic.QUAKES, now=NOW):
    with open_session() as session:
        return find_due_shards(session, [topic], now=now)


@given(start=st.integers(1, 1000), length=st.integers(1, 200), part_count=st.integers(1, 64))
def test_split_range_covers_each_id_once(start, length, part_count):
    ids = range(start, start + length)

    assert list(chain(*split_range(ids, part_count))) == list(ids)


@pytest.mark.usefixtures("_pending_quake_alert")
def test_claimed_shard_cannot_be_claimed_again():
    shard_id = load_due_shards()[0].id

    with open_session() as first_session, open_session() as second_session:
        assert claim_shard(first_session, shard_id) is not None
        assert claim_shard(second_session, shard_id) is None


@pytest.mark.usefixtures("_pending_quake_alert")
def test_shard_is_due_from_its_creation():
    assert load_due_shards(now=NOW - timedelta(seconds=1)) == []
    assert load_due_shards(now=NOW) != []


@pytest.mark.usefixtures("_pending_quake_alert")
def test_shard_of_another_topic_is_not_found():
    assert load_due_shards(topic=Topic.CRUISE) == []
