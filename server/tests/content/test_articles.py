from datetime import timedelta

import pytest

from tests.builders import NOW, build_article, insert_records
from tests.support.responses import get_ids


def insert_feed(article_count, **fields):
    insert_records(
        *(
            build_article(id=f"a{index}", published_at=NOW - timedelta(minutes=index), **fields)
            for index in range(article_count)
        )
    )


def test_article_has_camel_case_fields_and_utc_times(client):
    insert_records(build_article(published_at="2027-06-29T10:02:00+03:00"))

    assert client.get("/articles/a1").json() == {
        "id": "a1",
        "title": "Waterfront reopens",
        "excerpt": "After two years of works.",
        "bodyHtml": "<p>The barriers came down at dawn.</p>",
        "imageUrl": None,
        "category": "Local",
        "author": "News desk",
        "publishedAt": "2027-06-29T07:02:00Z",
        "priority": 0,
        "url": "https://news.example.com/waterfront",
        "isBreaking": False,
    }


def test_higher_priority_precedes_newer_article(client):
    insert_records(
        build_article(id="newer"),
        build_article(id="important", priority=5, published_at=NOW - timedelta(days=2)),
    )

    assert get_ids(client.get("/articles")) == ["important", "newer"]


def test_first_page_holds_the_20_newest_articles(client):
    insert_feed(22)

    assert get_ids(client.get("/articles")) == [f"a{index}" for index in range(20)]


def test_second_page_continues_the_first(client):
    insert_feed(22)

    assert get_ids(client.get("/articles?page=2")) == ["a20", "a21"]


def test_articles_with_equal_times_appear_on_one_page_each(client):
    insert_records(*(build_article(id=f"a{index}") for index in range(4)))

    pages = [get_ids(client.get(f"/articles?size=2&page={page}")) for page in (1, 2, 3)]

    assert pages == [["a3", "a2"], ["a1", "a0"], []]


def test_category_filters_the_feed(client):
    insert_records(build_article(id="local"), build_article(id="sport", category="Αθλητικά"))

    assert get_ids(client.get("/articles?category=Αθλητικά")) == ["sport"]


def test_empty_category_is_no_filter(client):
    insert_records(build_article())

    assert get_ids(client.get("/articles?category=")) == ["a1"]


@pytest.mark.parametrize("column", ["is_missing", "is_hidden"])
def test_withdrawn_article_is_not_listed(client, column):
    insert_records(build_article(), **{column: True})

    assert get_ids(client.get("/articles")) == []


def test_related_articles_share_the_category(client):
    insert_feed(6, category="Nature")
    insert_records(build_article(id="other", priority=9))

    assert get_ids(client.get("/articles/a1/related")) == ["a0", "a2", "a3", "a4"]


def test_related_articles_of_a_small_category_continue_with_the_feed(client):
    insert_feed(2, category="Nature")
    insert_records(build_article(id="other", priority=9))

    assert get_ids(client.get("/articles/a0/related")) == ["a1", "other"]


def test_categories_are_ordered_by_frequency(client):
    insert_feed(2, category="Travel")
    insert_records(build_article(id="local"), build_article(id="none", category=""))

    assert client.get("/article-categories").json() == ["Travel", "Local"]
