import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from selectolax.lexbor import LexborHTMLParser

from fanari.ingest.html_sanitizer import sanitize_html

PAGE_URL = "https://news.example.com/story/"
IMAGE_URL = "https://news.example.com/a.jpg"

ACTIVE_TAGS = ["script", "iframe", "object", "embed", "video", "audio", "style", "link", "meta"]
ACTIVE_TAGS += ["base", "form", "input", "svg", "math", "noscript", "template", "source"]
ATTRIBUTES = ["src", "href", "data-src", "srcset", "style", "onerror", "title", "srcdoc", "ping"]
VALUES = ["javascript:run()", " JaVa\tScript:run()", "data:text/html,x", "//[", "/a.jpg", '"><b>']

tag_names = st.sampled_from([*ACTIVE_TAGS, "a", "img", "p", "table", "td"])
opening_tags = st.builds(
    '<{} {}="{}">'.format, tag_names, st.sampled_from(ATTRIBUTES), st.sampled_from(VALUES)
)
markup = st.lists(opening_tags | tag_names.map("</{}>".format) | st.text(max_size=5)).map("".join)


def sanitize_body(content):
    return sanitize_html(content, base_url=PAGE_URL)


@settings(max_examples=500)
@given(markup)
def test_no_markup_survives_as_active_content(content):
    for element in LexborHTMLParser(sanitize_body(content)).css("*"):
        assert element.tag not in ACTIVE_TAGS
        assert set(element.attributes) <= {"src", "href", "rel", "title"}
        for name in {"src", "href"} & set(element.attributes):
            assert element.attributes[name].startswith("https://")


def test_figures_and_tables_are_kept():
    content = (
        f'<figure><img src="{IMAGE_URL}" alt="Pier"><figcaption>Το λιμάνι</figcaption></figure>'
        '<table><tbody><tr><td colspan="2">23:30</td></tr></tbody></table>'
    )

    assert sanitize_body(content) == content


def test_scripts_styles_and_handlers_are_removed():
    content = '<style>p{}</style><p onclick="run()" style="color:red">A<script>run()</script></p>'

    assert sanitize_body(content) == "<p>A</p>"


@pytest.mark.parametrize(
    "content",
    [
        '<img src="data:image/gif;base64,R0lG" data-src="/a.jpg">',
        '<img src="/blank.gif" data-lazy-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>',
        '<img data-srcset="/a.jpg 1024w, /small.jpg 300w">',
        '<img src="http://news.example.com/a.jpg">',
        '<picture><source srcset="/a.avif"><img src="../a.jpg"></picture>',
    ],
)
def test_image_gets_its_real_https_url(content):
    assert sanitize_body(content) == f'<img src="{IMAGE_URL}">'


@pytest.mark.parametrize(
    "content",
    [
        '<img src="/count.gif" width="1" height="1">',
        '<img src="/count.gif" style="border:0; height: 1px !important">',
        '<img src="/count.gif" style="display:none">',
        '<img src="https://pixel.wp.com/b.gif?post=7">',
        '<iframe src="https://tags.example/ns.html" width="0" height="0"></iframe>',
    ],
)
def test_tracking_pixel_is_removed(content):
    assert sanitize_body(content) == ""


@pytest.mark.parametrize(
    ("content", "expected_url", "expected_text"),
    [
        (
            '<iframe src="//video.example/1">Fallback</iframe>',
            "https://video.example/1",
            "video.example",
        ),
        (
            '<video><source src="https://cdn.example/a.mp4"></video>',
            "https://cdn.example/a.mp4",
            "cdn.example",
        ),
        (
            '<object><embed src="https://cdn.example/a.pdf"></object>',
            "https://cdn.example/a.pdf",
            "cdn.example",
        ),
        (
            '<iframe title="A &lt;b&gt;" src="https://www.youtube.com/embed/abcdefghijk?rel=0">',
            "https://www.youtube.com/watch?v=abcdefghijk",
            "A &lt;b&gt;",
        ),
    ],
)
def test_embedded_player_becomes_a_link(content, expected_url, expected_text):
    expected_html = f'<a href="{expected_url}" rel="noopener noreferrer">{expected_text}</a>'

    assert sanitize_body(content) == expected_html


@pytest.mark.parametrize(
    "url",
    [
        "https://s.w.org/images/core/emoji/14.0.0/72x72/1f30a.png",
        "https://static.xx.fbcdn.net/images/emoji.php/v9/tee/1/16/1f30a.png",
    ],
)
def test_emoji_image_becomes_its_character(url):
    assert sanitize_body(f'<p>Myrtos <img src="{url}" alt="🌊"></p>') == "<p>Myrtos 🌊</p>"


def test_hidden_image_is_removed():
    assert sanitize_body('<img hidden src="https://counter.example.net/hit.gif">') == ""
