import pytest

from fanari.ingest.urls import redact_url, resolve_media_url


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("https://desk:p@ss@example.com:8443/feed#secret", "https://example.com:8443/feed"),
        ("https://example.com/?feed=rss2&sig=secret", "https://example.com/?feed=rss2&sig=***"),
        ("https://example.com/?c2VjcmV0==", "https://example.com/?***"),
        ("https://example.com/?feed=rss2;key=secret", "https://example.com/?feed=***"),
        ("https://example.com/private-0123456789abcdef/a", "https://example.com/***/a"),
        ("https://example.com/d/2PACX-1vQx7Lm3Rt9Kp2Zw8Yb_c/pub", "https://example.com/d/***/pub"),
        ("https://a.example/3f2b8c1e-9d4a-4e6b-8a7c-1d2e3f4a5b6c.ics", "https://a.example/***.ics"),
    ],
)
def test_redacted_url_has_no_credentials(url, expected_url):
    assert redact_url(url) == expected_url


def test_path_without_a_token_is_shown():
    url = "https://example.com/kefaloniaairportarrivals/summer-events-2027/v2/feed.json"

    assert redact_url(url) == url


@pytest.mark.parametrize(
    ("url", "base_url", "expected_url"),
    [
        ("a.jpg", "https://example.com/news/", "https://example.com/news/a.jpg"),
        ("http://cdn.example/a.jpg", "https://example.com/", "https://cdn.example/a.jpg"),
        ("http://cdn.example/a.jpg", "http://example.com/", "http://cdn.example/a.jpg"),
        ("http://fm.example:8000/live", "https://example.com/", "http://fm.example:8000/live"),
    ],
)
def test_media_url_is_resolved_and_upgraded(url, base_url, expected_url):
    assert resolve_media_url(url, base_url) == expected_url
