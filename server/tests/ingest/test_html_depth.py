import pytest

from fanari.ingest.html_sanitizer import HtmlDepthError, sanitize_html
from tests.builders import build_article
from tests.ingest.documents import build_calendar, build_feed, build_post, build_vevent
from tests.ingest.helpers import parse_content

OVERNESTED_HTML = "<div>" * 1001
DOCUMENTS_BY_FORMAT = {
    "records": [build_article(body_html=OVERNESTED_HTML)],
    "wordpress": [build_post(1) | {"content": {"rendered": OVERNESTED_HTML}}],
    "rss": build_feed(f"<title>A</title><description><![CDATA[{OVERNESTED_HTML}]]></description>"),
    "icalendar": build_calendar(build_vevent(f"DESCRIPTION:{OVERNESTED_HTML}")),
}


@pytest.mark.parametrize(
    ("markup", "repeat_count"), [("<div>", 1000), ("<div></div>", 2000), ("<p><br>", 2000)]
)
def test_html_within_the_nesting_limit_is_kept(markup, repeat_count):
    assert "Myrtos" in sanitize_html(markup * repeat_count + "Myrtos", base_url="")


def test_html_past_the_nesting_limit_is_refused():
    with pytest.raises(HtmlDepthError):
        sanitize_html(OVERNESTED_HTML, base_url="")


@pytest.mark.parametrize("format_name", DOCUMENTS_BY_FORMAT)
def test_item_past_the_nesting_limit_is_skipped(format_name):
    batch = parse_content(format_name, DOCUMENTS_BY_FORMAT[format_name])

    assert [item.reason for item in batch.skipped_items] == ["HTML exceeds max_nesting_depth=1000"]
