"""What the `wordpress` and `rss` formats share."""

import textwrap

from fanari.ingest.formats.parsing import ParseContext
from fanari.ingest.identity import calculate_digest
from fanari.ingest.plain_text import fold_text

BREAKING_TAG_OPTION = "breaking_tag"
DERIVED_TITLE_LENGTH = 80


def derive_post_record_id(post_id: int, guid: str) -> str:
    """Every WordPress site has a post 1, so the id includes the guid, which names the site."""
    return f"{post_id}-{calculate_digest(guid, 10)}"


def get_post_id(record_id: str) -> int | None:
    """Invert `derive_post_record_id`. None for an id that another format derived."""
    prefix, separator, _ = record_id.partition("-")
    return int(prefix) if separator and prefix.isdecimal() else None


def is_breaking_tag(tag_name: str, context: ParseContext) -> bool:
    breaking_tag = context.options.get(BREAKING_TAG_OPTION)
    return breaking_tag is not None and fold_text(tag_name) == fold_text(breaking_tag)


def choose_title(title: str, excerpt: str) -> str:
    """A short notice may be published without a title."""
    return title or textwrap.shorten(excerpt, DERIVED_TITLE_LENGTH, placeholder="…")
