"""Reduces article HTML to text, images, figures and tables that run and embed nothing."""

import html
import re
from itertools import accumulate

import nh3
from selectolax.lexbor import LexborHTMLParser, LexborNode

from fanari.core.http_client import FetchError, FetchErrorCode
from fanari.ingest.urls import get_http_host, resolve_media_url, resolve_url

INVISIBLE_TAGS = ["button", "noscript", "script", "select", "style", "svg", "template", "textarea"]
EMBED_SELECTOR = "iframe, embed, object, video, audio"
# Lazy-loading plugins keep a placeholder in `src`, so it comes last.
SOURCE_ATTRIBUTES = ["data-src", "data-lazy-src", "data-original", "data-lazy", "src", "data"]
SOURCE_SET_ATTRIBUTES = ["data-srcset", "data-lazy-srcset", "srcset"]

PIXEL_DIMENSION = re.compile(r"\s*[012](px)?\s*", re.I)
PIXEL_STYLE = re.compile(
    r"(^|;)\s*((width|height)\s*:\s*[012](px)?|display\s*:\s*none|visibility\s*:\s*hidden)"
    r"\s*(;|!|$)",
    re.I,
)
TRACKER_URL = re.compile(
    r"https?://([\w-]+\.)*(pixel\.wp\.com|stats\.wordpress\.com|google-analytics\.com"
    r"|doubleclick\.net|scorecardresearch\.com|facebook\.com/tr|feedburner\.com/~r)\b",
    re.I,
)
# WordPress feeds and text pasted from Facebook load each emoji from that company's server.
EMOJI_IMAGE_URL = re.compile(r"https?://(s\.w\.org|s\d\.wp\.com|static\.xx\.fbcdn\.net)/.*emoji")
YOUTUBE_PLAYER_URL = re.compile(
    r"https?://(?:www\.)?youtube(?:-nocookie)?\.com/embed/(?!videoseries)([\w-]{11})(?:\?.*)?"
)
# Parsing time grows with the square of the depth.
MAX_NESTING_DEPTH = 1000
# Any tag but those of void elements and of elements whose end tag is optional.
NESTING_TAG = re.compile(r"<(/?)(?!(?:br|dd|dt|hr|img|li|option|p|td|th|tr|wbr)[\s/>])[a-z]", re.I)

cleaner = nh3.Cleaner(
    tags=(nh3.ALLOWED_TAGS | {"tfoot"}) - {"area", "map"},
    clean_content_tags=set(INVISIBLE_TAGS),
    attributes={
        "a": {"href"},
        "img": {"src", "alt", "width", "height"},
        "ol": {"start"},
        "td": {"colspan", "rowspan"},
        "th": {"colspan", "rowspan", "scope"},
    },
    url_schemes={"http", "https", "mailto", "tel"},
    url_relative="deny",
)


class HtmlDepthError(FetchError):
    def __init__(self) -> None:
        message = f"HTML exceeds max_nesting_depth={MAX_NESTING_DEPTH}"
        super().__init__(FetchErrorCode.INVALID_CONTENT, message)


def sanitize_html(content: str, *, base_url: str) -> str:
    """Return `content` as the app may show it. Relative URLs are resolved against `base_url`."""
    body = parse_html_body(content)
    # Children come first, because replacing an element discards its descendants.
    for embed in reversed(body.css(EMBED_SELECTOR)):
        replace_embed_with_link(embed, base_url)
    for image in body.css("img"):
        rewrite_image(image, base_url)
    for link in body.css("a[href]"):
        link.attrs["href"] = resolve_url(link.attributes["href"] or "", base_url)
    # The rewriting above is cosmetic. Safety rests on this last step alone.
    return cleaner.clean(body.html or "").strip()


def parse_html_body(content: str) -> LexborNode:
    """Parse an HTML fragment, without the elements that show no content."""
    depths = accumulate(-1 if slash else 1 for slash in NESTING_TAG.findall(content))
    if max(depths, default=0) > MAX_NESTING_DEPTH:
        raise HtmlDepthError
    document = LexborHTMLParser(f"<body>{content}")
    document.strip_tags(INVISIBLE_TAGS)
    assert document.body is not None
    return document.body


def find_source_url(element: LexborNode, base_url: str) -> str | None:
    attributes = element.attributes
    candidates = [attributes.get(name) or "" for name in SOURCE_ATTRIBUTES]
    for name in SOURCE_SET_ATTRIBUTES:
        candidates += [url.rstrip(",") for url in (attributes.get(name) or "").split()[:1]]
    urls = (resolve_media_url(url, base_url) for url in candidates if url.strip())
    return next((url for url in urls if get_http_host(url)), None)


def replace_embed_with_link(embed: LexborNode, base_url: str) -> None:
    urls = (find_source_url(element, base_url) for element in [embed, *embed.css("source")])
    url = next(filter(None, urls), None)
    if url is None or is_tracking_pixel(embed, url):
        # An <object> may wrap an <embed>, which is a link by now.
        for link in embed.css("a")[:1]:
            embed.insert_before(link)
        embed.decompose()
        return
    if player_match := YOUTUBE_PLAYER_URL.fullmatch(url):
        # YouTube refuses to play an /embed/ URL outside a frame.
        url = f"https://www.youtube.com/watch?v={player_match[1]}"
    label = (embed.attributes.get("title") or "").strip() or get_http_host(url) or url
    link_html = f'<a href="{html.escape(url)}">{html.escape(label)}</a>'
    embed.replace_with(parse_html_body(link_html).css("a")[0])


def rewrite_image(image: LexborNode, base_url: str) -> None:
    url = find_source_url(image, base_url)
    if url and EMOJI_IMAGE_URL.match(url):
        image.replace_with(image.attributes.get("alt") or "")
    elif url is None or is_tracking_pixel(image, url):
        image.decompose()
    else:
        image.attrs["src"] = url


def is_tracking_pixel(element: LexborNode, url: str) -> bool:
    attributes = element.attributes
    return bool(
        "hidden" in attributes
        or PIXEL_DIMENSION.fullmatch(attributes.get("width") or "")
        or PIXEL_DIMENSION.fullmatch(attributes.get("height") or "")
        or PIXEL_STYLE.search(attributes.get("style") or "")
        or TRACKER_URL.match(url)
    )


def find_first_image_url(sanitized_html: str) -> str | None:
    image = parse_html_body(sanitized_html).css_first("img")
    return image.attributes.get("src") if image else None
