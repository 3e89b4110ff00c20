"""Articles from an RSS or Atom feed. An item that scrolls out of the feed stays published."""

import html
import re
from dataclasses import replace

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.article_fields import (
    choose_title,
    derive_post_record_id,
    is_breaking_tag,
)
from fanari.ingest.formats.feed_document import (
    FeedElement,
    add_entry,
    get_title,
    parse_feed_document,
)
from fanari.ingest.formats.parsing import ParseContext, choose_image_url, skip_item
from fanari.ingest.html_sanitizer import HtmlDepthError, find_first_image_url, sanitize_html
from fanari.ingest.identity import derive_record_id
from fanari.ingest.plain_text import build_excerpt, convert_html_to_line
from fanari.ingest.urls import resolve_media_url

LEADING_IMAGE = re.compile(r'^((?:<(?:p|div|a)\b[^>]*>\s*)*)<img(?: [a-z]+="[^"]*")*>')
WORDPRESS_GUID = re.compile(r"https?://[^?]+\?p=([0-9]{1,18})")
# WordPress lists a protected post with its password form as the body.
WORDPRESS_PASSWORD_FORM = re.compile(r"<form [^<>]*post-password-form")


def parse_rss(content: bytes, context: ParseContext) -> RecordBatch:
    document = parse_feed_document(content, context)
    context = replace(context, base_url=document.base_url)
    batch = RecordBatch()
    for entry in document.entries:
        record_id = derive_record_id(get_entry_id(entry))
        if WORDPRESS_PASSWORD_FORM.search(get_body_html(entry)):
            batch.withdrawn_ids.add(record_id)
            continue
        try:
            add_entry(batch, entry, build_article_fields(entry, document.channel, context), context)
        except HtmlDepthError as error:
            skip_item(batch, entry.get("title") or record_id, str(error), record_id)
    return batch


def build_article_fields(
    entry: FeedElement, channel: FeedElement, context: ParseContext
) -> dict[str, object]:
    page_url = resolve_media_url(entry.get("link", ""), context.base_url)
    body_html = sanitize_html(get_body_html(entry), base_url=page_url)
    attached_image_url = choose_image_url(list_image_urls(entry), page_url)
    body_image_url = choose_image_url([find_first_image_url(body_html)], page_url)
    image_url = attached_image_url or body_image_url
    if image_url == body_image_url:
        # The app shows the article's image above the body, so it would appear twice in a row.
        body_html = LEADING_IMAGE.sub(r"\1", body_html)
    excerpt = build_excerpt(get_html(entry.get("summary_detail", {}))) or build_excerpt(body_html)
    tag_names = [convert_html_to_line(tag.get("term") or "") for tag in entry.get("tags", [])]
    categories = [name for name in tag_names if not is_breaking_tag(name, context)]
    return {
        "id": get_entry_id(entry),
        "title": choose_title(get_title(entry), excerpt),
        "excerpt": excerpt,
        "body_html": body_html,
        "image_url": image_url,
        "category": categories[0] if categories else "",
        "author": get_author_name(entry) or get_author_name(channel),
        "priority": 0,
        "url": entry.get("link"),
        "is_breaking": len(categories) < len(tag_names),
    }


def get_entry_id(entry: FeedElement) -> str:
    guid: str = (entry.get("id") or entry.get("link") or "").strip()
    # The id of the `wordpress` format, so that changing a site's format duplicates nothing.
    if guid_match := WORDPRESS_GUID.fullmatch(guid):
        return derive_post_record_id(int(guid_match[1]), guid)
    return guid


def get_html(text_element: FeedElement) -> str:
    text: str = text_element.get("value", "")
    if text_element.get("type") == "text/plain":
        return html.escape(text).replace("\n", "<br>")
    return text


def get_body_html(entry: FeedElement) -> str:
    for content in entry.get("content", []):
        if "html" in content.get("type", "") and content.get("value"):
            return get_html(content)
    # Plain-text content may be only an image's caption, which feedparser also lists as content.
    candidates = [*entry.get("content", []), entry.get("summary_detail", {})]
    return max(map(get_html, candidates), key=len)


def get_author_name(element: FeedElement) -> str:
    return convert_html_to_line(element.get("author_detail", {}).get("name") or "")


def list_image_urls(entry: FeedElement) -> list[str | None]:
    attachments = [*entry.get("media_content", []), *entry.get("enclosures", [])]
    images = [
        attachment
        for attachment in attachments
        if (attachment.get("medium") or attachment.get("type") or "image").startswith("image")
    ]
    images += entry.get("media_thumbnail", [])
    return [image.get("url") or image.get("href") for image in images]
