"""A page of the WordPress REST API's posts, requested with `_embed`."""

from datetime import UTC
from urllib.parse import unquote

from pydantic import BaseModel, Field, NaiveDatetime, ValidationError

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.article_fields import (
    choose_title,
    derive_post_record_id,
    is_breaking_tag,
)
from fanari.ingest.formats.json_document import parse_json
from fanari.ingest.formats.parsing import (
    FormatError,
    ParseContext,
    add_item,
    choose_image_url,
    describe_validation_error,
    skip_item,
)
from fanari.ingest.html_sanitizer import HtmlDepthError
from fanari.ingest.plain_text import build_excerpt, convert_html_to_line

STICKY_PRIORITY = 50


class RenderedText(BaseModel):
    rendered: str
    protected: bool = False


class EmbeddedResource(BaseModel):
    """An author, image or term. One that WordPress withholds is an error without these fields."""

    name: str = ""
    slug: str = ""
    taxonomy: str = ""
    # False if the attachment's file is gone.
    source_url: str | bool | None = None


class EmbeddedResources(BaseModel):
    author: list[EmbeddedResource] = []
    images: list[EmbeddedResource] = Field(default=[], alias="wp:featuredmedia")
    term_groups: list[list[EmbeddedResource] | EmbeddedResource] = Field(
        default=[], alias="wp:term"
    )

    def get_terms(self, taxonomy: str) -> list[EmbeddedResource]:
        groups = [group for group in self.term_groups if isinstance(group, list)]
        return [term for group in groups for term in group if term.taxonomy == taxonomy]


class PostReference(BaseModel):
    id: int
    guid: RenderedText

    def get_record_id(self) -> str:
        return derive_post_record_id(self.id, self.guid.rendered)


class Post(PostReference):
    date_gmt: NaiveDatetime
    link: str
    title: RenderedText
    content: RenderedText
    excerpt: RenderedText = RenderedText(rendered="")
    sticky: bool = False
    embedded: EmbeddedResources = Field(default=EmbeddedResources(), alias="_embedded")


def parse_wordpress(content: bytes, context: ParseContext) -> RecordBatch:
    batch = RecordBatch()
    for item_number, item in enumerate(parse_post_array(content), start=1):
        reference = parse_reference(item)
        label = f"post {reference.id}" if reference else f"item {item_number}"
        record_id = reference.get_record_id() if reference else None
        try:
            add_post(batch, Post.model_validate(item), label, context)
        except ValidationError as error:
            skip_item(batch, label, describe_validation_error(error), record_id)
        except HtmlDepthError as error:
            skip_item(batch, label, str(error), record_id)
    return batch


def add_post(batch: RecordBatch, post: Post, label: str, context: ParseContext) -> None:
    if post.content.protected:
        batch.withdrawn_ids.add(post.get_record_id())
    else:
        add_item(batch, build_article_fields(post, context), label=label, context=context)


def parse_post_array(content: bytes) -> list[object]:
    items = parse_json(content)
    if not isinstance(items, list):
        raise FormatError("content is not a JSON array of WordPress posts")
    return items


def parse_reference(item: object) -> PostReference | None:
    try:
        return PostReference.model_validate(item)
    except ValidationError:
        return None


def parse_post_index(content: bytes) -> list[str]:
    """Return the record ids of a page's posts, in order."""
    references = [parse_reference(item) for item in parse_post_array(content)]
    if None in references:
        raise FormatError("content has an item without the id and guid of a WordPress post")
    return [reference.get_record_id() for reference in references if reference]


def build_article_fields(post: Post, context: ParseContext) -> dict[str, object]:
    embedded = post.embedded
    excerpt = build_excerpt(post.excerpt.rendered) or build_excerpt(post.content.rendered)
    return {
        "id": post.get_record_id(),
        "title": choose_title(convert_html_to_line(post.title.rendered), excerpt),
        "excerpt": excerpt,
        "body_html": post.content.rendered,
        "image_url": choose_image_url(
            [image.source_url for image in embedded.images], context.base_url
        ),
        "category": get_first_name(embedded.get_terms("category")),
        "author": get_first_name(embedded.author),
        "published_at": post.date_gmt.replace(tzinfo=UTC),
        "priority": STICKY_PRIORITY if post.sticky else 0,
        "url": post.link,
        "is_breaking": any(
            is_breaking_tag(name, context)
            for tag in embedded.get_terms("post_tag")
            for name in (convert_html_to_line(tag.name), unquote(tag.slug))
        ),
    }


def get_first_name(resources: list[EmbeddedResource]) -> str:
    return convert_html_to_line(resources[0].name) if resources else ""
