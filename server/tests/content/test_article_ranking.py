from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import text

from fanari.content.articles.ranking import assign_priorities, expire_priorities
from fanari.content.locking import lock_record_type
from fanari.content.record_type import RecordType
from fanari.content.tasks import expire_article_priorities
from fanari.core.database import open_session
from tests.builders import NOW, build_article, insert_records
from tests.support.processes import wait_until


def insert_ranked_article(article, **editor_columns):
    insert_records(article, **editor_columns)
    with open_session() as session:
        assign_priorities(session, [article.id], now=NOW)


def run_expiry(elapsed):
    with open_session() as session:
        return expire_priorities(session, now=NOW + elapsed)


def get_ranking(client):
    article = client.get("/articles/a1").json()
    return article["priority"], article["isBreaking"]


def test_breaking_article_has_priority_100(client):
    insert_ranked_article(build_article(is_breaking=True))

    assert get_ranking(client) == (100, True)


def test_breaking_priority_is_untouched_before_12_hours(database):
    insert_ranked_article(build_article(is_breaking=True))

    assert run_expiry(timedelta(hours=12, seconds=-1)) == []


def test_source_priority_returns_after_12_hours(client):
    insert_ranked_article(build_article(is_breaking=True, priority=7))

    run_expiry(timedelta(hours=12))

    assert get_ranking(client) == (7, False)


def test_old_article_with_a_breaking_tag_is_not_ranked(client):
    insert_ranked_article(build_article(is_breaking=True, published_at=NOW - timedelta(days=30)))

    assert get_ranking(client) == (0, False)


def test_confirmation_by_an_editor_makes_an_old_article_breaking(client):
    article = build_article(published_at=NOW - timedelta(days=1))

    insert_ranked_article(article, breaking_confirmed_at=NOW)

    assert get_ranking(client) == (100, True)


def test_promotion_outlasts_the_breaking_priority(client):
    insert_ranked_article(
        build_article(is_breaking=True),
        promotion_priority=75,
        promoted_until=NOW + timedelta(hours=24),
    )

    run_expiry(timedelta(hours=12))

    assert get_ranking(client) == (75, False)


def test_promotion_expires(client):
    insert_ranked_article(
        build_article(), promotion_priority=75, promoted_until=NOW + timedelta(hours=24)
    )

    run_expiry(timedelta(hours=24))

    assert get_ranking(client) == (0, False)


def test_ranking_accepts_more_ids_than_the_parameter_limit(database):
    insert_records(build_article(is_breaking=True))
    changed_ids = [f"a{index}" for index in range(65_536)]

    with open_session() as session:
        assert assign_priorities(session, changed_ids, now=NOW) == ["a1"]


def count_lock_waiters():
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event = 'advisory'"
    )
    with open_session() as session:
        return session.scalar(statement)


def test_expiry_task_waits_for_a_writer_of_articles(database):
    with ThreadPoolExecutor() as executor, open_session() as session:
        lock_record_type(session, RecordType.ARTICLES)

        expiry = executor.submit(expire_article_priorities)
        wait_until(lambda: expiry.done() or count_lock_waiters())

        assert not expiry.done()
