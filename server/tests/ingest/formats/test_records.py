import codecs

import pytest

from fanari.ingest.formats.parsing import FormatError
from tests.builders import build_article
from tests.ingest.helpers import parse_content


def parse_article(**overrides):
    return parse_content("records", [build_article().model_dump(by_alias=True) | overrides])


@pytest.mark.parametrize(
    ("key", "value", "expected_value"),
    [
        ("id", 42, "42"),
        ("author", None, ""),
        ("imageUrl", "", None),
        ("imageUrl", "/a.jpg", "https://feeds.example.com/a.jpg"),
        ("imageUrl", "http://cdn.example/a.jpg", "https://cdn.example/a.jpg"),
        ("bodyHtml", "<p>Text</p><script>run()</script>", "<p>Text</p>"),
    ],
)
def test_value_is_normalised(key, value, expected_value):
    [article] = parse_article(**{key: value}).records

    assert article.model_dump(by_alias=True)[key] == expected_value


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("id", " "),
        ("title", None),
        ("url", ""),
        ("url", "javascript:run()"),
        ("imageUrl", "https://desk:secret@cdn.example/a.jpg"),
        ("publishedAt", "2027-06-29T10:00:00"),
    ],
)
def test_invalid_value_skips_the_item_and_names_the_field(key, value):
    [skipped_item] = parse_article(**{key: value}).skipped_items

    assert skipped_item.reason.startswith(f"{key}: ")
    assert "secret" not in skipped_item.reason


def test_byte_order_mark_is_ignored():
    content = codecs.BOM_UTF8 + build_article().model_dump_json(by_alias=True).encode()

    assert parse_content("records", content).records == [build_article()]


def test_null_now_playing_is_off_air():
    assert parse_content("records", "null", record_type="now-playing").withdrawn_ids == {"current"}


@pytest.mark.parametrize("content", [b"", b"42", b'{"error": "quota"}', b"[{", b'["\xe1"]'])
def test_unusable_document_is_refused(content):
    with pytest.raises(FormatError):
        parse_content("records", content)
