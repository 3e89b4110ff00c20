"""The requests made to a WordPress site's REST API."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

from httpx2 import URL

from fanari.core.http_client import FetchedResponse
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.article_fields import get_post_id
from fanari.ingest.formats.parsing import FormatError
from fanari.ingest.formats.wordpress import parse_post_index
from fanari.ingest.readers.reading import PollContext

POSTS_ROUTE = "/wp/v2/posts"
# The API's maximum. Rendering is slow, so whole posts are requested in smaller pages.
INDEX_PAGE_SIZE = 100
POST_PAGE_SIZE = 50

Parameters = Mapping[str, str | int]

INDEX_PARAMETERS: Parameters = {"per_page": INDEX_PAGE_SIZE, "_fields": "id,guid"}
POST_PARAMETERS: Parameters = {
    "per_page": POST_PAGE_SIZE,
    "_embed": "author,wp:featuredmedia,wp:term",
    "_fields": "id,guid,date_gmt,link,title,content,excerpt,sticky,_links,_embedded",
}


@dataclass(frozen=True)
class PostPage:
    batch: RecordBatch
    # Newest first, with the skipped and protected posts.
    record_ids: list[str]
    is_last: bool


def build_posts_url(source_url: str) -> URL:
    """Accept the site's address, its REST root or its posts route."""
    url = URL(source_url)
    path = url.path.rstrip("/")
    if path.endswith("/wp-json"):
        return url.copy_with(path=path + POSTS_ROUTE)
    if "/wp/v2/" in path or "rest_route" in url.params:
        return url
    # This form works with every permalink setting.
    return url.copy_with(path=f"{path}/").copy_set_param("rest_route", POSTS_ROUTE)


def request_posts(poll: PollContext, parameters: Parameters) -> FetchedResponse:
    ordering: Parameters = {"orderby": "date", "order": "desc", "page": 1}
    url = build_posts_url(poll.url).copy_merge_params({**ordering, **parameters})
    return poll.fetch_url(str(url))


def fetch_index(poll: PollContext, filters: Parameters) -> set[str]:
    """Return the record ids of the newest published posts that match `filters`."""
    return set(parse_post_index(request_posts(poll, {**INDEX_PARAMETERS, **filters}).content))


def fetch_page(poll: PollContext, filters: Parameters, *, offset: int) -> PostPage:
    # A page number past the end is an error, whereas an offset past the end is an empty page.
    response = request_posts(poll, {**POST_PARAMETERS, **filters, "offset": offset})
    record_ids = parse_post_index(response.content)
    # A plugin can withhold posts from a page, so a short page proves less than the total.
    total = response.headers.get("x-wp-total", "")
    if total.isdecimal():
        is_last = offset + POST_PAGE_SIZE >= int(total)
    else:
        is_last = len(record_ids) < POST_PAGE_SIZE
    return PostPage(poll.parse_response(response), record_ids, is_last)


def fetch_posts_by_id(poll: PollContext, record_ids: Collection[str]) -> RecordBatch:
    """Fetch up to POST_PAGE_SIZE posts, and withdraw those that are no longer published."""
    page = fetch_page(poll, build_id_filter(record_ids), offset=0)
    if not set(map(get_post_id, page.record_ids)) <= set(map(get_post_id, record_ids)):
        raise FormatError("the site ignores the include parameter; a cache may drop query strings")
    page.batch.withdrawn_ids |= set(record_ids) - set(page.record_ids)
    return page.batch


def build_id_filter(record_ids: Collection[str]) -> Parameters:
    # No post has the id 0.
    post_ids = {get_post_id(record_id) or 0 for record_id in record_ids}
    return {"include": ",".join(map(str, sorted(post_ids)))}
