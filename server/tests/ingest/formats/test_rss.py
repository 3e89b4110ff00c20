from datetime import UTC, datetime, timedelta

import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.builders import NOW
from tests.ingest.documents import build_feed
from tests.ingest.helpers import create_source, load_visible_values, parse_content, save_response

ITEM = "<title>Νέα προβλήτα</title><link>https://news.example.com/pier</link>"


def parse_item(elements):
    [article] = parse_content("rss", build_feed(ITEM + elements), breaking_tag="breaking").records
    return article


def test_full_content_is_the_body_and_the_description_is_the_excerpt():
    article = parse_item(
        "<description>A summary that is longer than its story</description>"
        "<content:encoded><![CDATA[<p>Story</p><script>run()</script>]]></content:encoded>"
    )

    assert article.excerpt == "A summary that is longer than its story"
    assert article.body_html == "<p>Story</p>"


@pytest.mark.parametrize(
    "date_text",
    [
        "Tue, 08 Jun 2027 15:30:00 GMT",
        "Tue, 08 Jun 2027 18:30:00 +0300",
        "Tue, 08 Jun 2027 18:30:00 GMT+0300",
        "Tue, 08 Jun 2027 18:30:00 EEST",
        "Tue, 08 Jun 2027 17:30:00 EET",
        "Tue, 08 Jun 2027 06:30:00 PM +0300",
        "2027-06-08T15:30:00Z",
        "2027-06-08 18:30",
        "08/06/2027 18:30",
    ],
)
def test_date_is_read_with_its_zone(date_text):
    article = parse_item(f"<pubDate>{date_text}</pubDate>")

    assert article.published_at == datetime(2027, 6, 8, 15, 30, tzinfo=UTC)


@pytest.mark.parametrize("date_text", ["yesterday", "18:30", "08 Jun 2027 18:30 XYZ"])
def test_unreadable_date_skips_the_item(date_text):
    batch = parse_content("rss", build_feed(f"{ITEM}<pubDate>{date_text}</pubDate>"))

    assert [item.label for item in batch.skipped_items] == ["Νέα προβλήτα"]


def test_undated_item_keeps_the_time_it_was_first_seen(database):
    source = create_source("articles", format_name="rss")
    save_response(source, build_feed(ITEM))

    result = save_response(source, build_feed(ITEM), NOW + timedelta(hours=1))

    assert (result.unchanged_count, load_visible_values("articles", "published_at")) == (1, [NOW])


def test_feed_proves_no_absence():
    assert parse_content("rss", build_feed(ITEM)).coverage is None


@pytest.mark.parametrize(
    "elements",
    [
        '<media:thumbnail url="/a.jpg"/>',
        '<media:content url="/a.jpg" medium="image"/>',
        '<media:content url="/a.jpg" width="460"/>',
        '<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="/a.jpg" type="image/jpeg"/>',
        '<description><![CDATA[<img src="/p.gif" width="1"><img src="/a.jpg">]]></description>',
    ],
)
def test_image_is_found(elements):
    assert parse_item(elements).image_url == "https://news.example.com/a.jpg"


def test_leading_image_moves_out_of_the_body():
    article = parse_item('<description><![CDATA[<p><img src="/a.jpg">Story</p>]]></description>')

    assert article.body_html == "<p>Story</p>"


def test_breaking_tag_is_not_the_category():
    article = parse_item("<category>Breaking</category><category>Local</category>")

    assert (article.is_breaking, article.category) == (True, "Local")


def test_author_is_a_name_without_the_email_address():
    assert parse_item("<author>desk@example.com (News desk)</author>").author == "News desk"


def test_atom_file_resolves_links_against_its_self_link():
    content = (
        '<feed xmlns="http://www.w3.org/2005/Atom"><link rel="self" href="https://example.com/f"/>'
        '<entry><id>urn:1</id><title>1 &lt;b 2</title><link href="/pier"/>'
        "<updated>2027-06-29T07:14:00Z</updated></entry></feed>"
    )

    [article] = parse_content("rss", content, base_url="").records

    assert (article.title, article.url) == ("1 <b 2", "https://example.com/pier")


def test_declared_encoding_is_used():
    content = f'<?xml version="1.0" encoding="windows-1253"?>{build_feed(ITEM)}'.encode("cp1253")

    assert parse_content("rss", content).records[0].title == "Νέα προβλήτα"


def test_unescaped_ampersand_is_tolerated():
    assert parse_item("<description>Fish & chips</description>").excerpt == "Fish & chips"


def test_protected_wordpress_post_is_left_out():
    body = '<form action="/wp-login.php" class="post-password-form" method="post"></form>'
    content = build_feed(f"{ITEM}<content:encoded><![CDATA[{body}]]></content:encoded>")

    assert parse_content("rss", content).records == []


def test_truncated_feed_is_refused():
    with pytest.raises(FormatError, match="truncated"):
        parse_content("rss", build_feed(ITEM, ITEM)[:-40])


def test_content_is_never_opened_as_a_path(tmp_path):
    file = tmp_path / "feed.xml"
    file.write_bytes(build_feed(ITEM).encode())

    with pytest.raises(FormatError, match="not an RSS or Atom feed"):
        parse_content("rss", str(file))
