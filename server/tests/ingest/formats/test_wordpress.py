from datetime import UTC, datetime

import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.ingest.documents import build_post
from tests.ingest.helpers import parse_content

ERROR_OBJECT = {"code": "rest_forbidden", "message": "Sorry.", "data": {"status": 401}}
EMBEDDED = {
    "author": [{"name": "Σύνταξη"}],
    "wp:featuredmedia": [{"source_url": "http://news.example.com/pier.jpg"}],
    "wp:term": [
        [{"taxonomy": "category", "name": "Arts &amp; Culture", "slug": "arts"}],
        [{"taxonomy": "post_tag", "name": "Έκτακτο", "slug": "ektakto"}],
    ],
}


def parse_post(post, **options):
    [article] = parse_content("wordpress", [post], **options).records
    return article


def test_embedded_resources_give_the_author_category_and_image():
    article = parse_post(build_post(_embedded=EMBEDDED))

    assert article.author == "Σύνταξη"
    assert article.category == "Arts & Culture"
    assert article.image_url == "https://news.example.com/pier.jpg"


def test_embedded_error_objects_are_ignored():
    article = parse_post(build_post(_embedded={name: [ERROR_OBJECT] for name in EMBEDDED}))

    assert (article.author, article.category, article.image_url) == ("", "", None)


def test_date_gmt_is_utc():
    assert parse_post(build_post()).published_at == datetime(2027, 6, 28, 9, tzinfo=UTC)


def test_title_is_plain_text():
    post = build_post(title="Ithaca&#8217;s <em>fire</em> &#038; ice: 5 &lt; 7")

    assert parse_post(post).title == "Ithaca’s fire & ice: 5 < 7"


def test_untitled_post_takes_its_title_from_the_excerpt():
    assert parse_post(build_post(title="")).title == "The first ship…"


def test_sticky_post_has_priority_50():
    assert parse_post(build_post(sticky=True)).priority == 50


@pytest.mark.parametrize(
    ("options", "expected_is_breaking"),
    [
        ({"breaking_tag": "ΕΚΤΑΚΤΟ"}, True),
        ({"breaking_tag": "ektakto"}, True),
        ({"breaking_tag": "arts"}, False),
        ({}, False),
    ],
)
def test_configured_tag_marks_breaking_news(options, expected_is_breaking):
    assert parse_post(build_post(_embedded=EMBEDDED), **options).is_breaking is expected_is_breaking


def test_protected_post_is_withdrawn():
    batch = parse_content("wordpress", [build_post(content={"rendered": "", "protected": True})])

    assert (batch.records, batch.withdrawn_ids) == ([], {parse_post(build_post()).id})


def test_invalid_post_is_skipped_under_its_id():
    batch = parse_content("wordpress", [build_post(7, date_gmt=None), build_post(8)])

    assert (len(batch.records), batch.skipped_items[0].label) == (1, "post 7")


def test_error_response_is_refused():
    with pytest.raises(FormatError):
        parse_content("wordpress", ERROR_OBJECT)
