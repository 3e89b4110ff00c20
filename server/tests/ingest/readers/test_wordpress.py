from datetime import timedelta

import pytest

from fanari.ingest.formats.article_fields import get_post_id
from fanari.ingest.readers.wordpress_api import build_posts_url
from tests.builders import NOW
from tests.ingest.helpers import create_source, load_visible_values, poll_source
from tests.ingest.readers.fake_wordpress import FakeWordPress

LATER = NOW + timedelta(hours=3)
POST_IDS = list(range(1, 261))
FIFTH_PAGE_OFFSET = 196


@pytest.fixture
def site(source_server):
    site = FakeWordPress()
    site.add_posts(POST_IDS)
    source_server.routes["/"] = site.handle_request
    return site


@pytest.fixture
def source(database, source_server, site):
    return create_source("articles", source_server.url, "wordpress")


@pytest.fixture
def imported_source(source):
    poll_until_complete(source, NOW)
    return source


@pytest.fixture
def interrupted_source(source, site):
    site.failing_offset = FIFTH_PAGE_OFFSET
    assert poll_until_complete(source, NOW).error
    site.failing_offset = None
    return source


def poll_until_complete(source, now=LATER):
    outcome = poll_source(source, now)
    while outcome.has_backlog and not outcome.error:
        outcome = poll_source(source, now)
    return outcome


def load_post_ids():
    return sorted(map(get_post_id, load_visible_values("articles")))


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        ("/news", "/news/?rest_route=%2Fwp%2Fv2%2Fposts"),
        ("/wp-json/", "/wp-json/wp/v2/posts"),
        ("/wp-json/wp/v2/posts?categories=5", "/wp-json/wp/v2/posts?categories=5"),
    ],
)
def test_posts_route_is_derived_from_the_source_url(path, expected_path):
    assert build_posts_url(f"https://example.com{path}") == f"https://example.com{expected_path}"


def test_whole_archive_is_imported(imported_source):
    assert load_post_ids() == POST_IDS


def test_interrupted_archive_resumes_at_its_offset(source_server, interrupted_source):
    source_server.requests.clear()

    poll_until_complete(interrupted_source)

    offsets = {int(request.query.get("offset", 0)) for request in source_server.requests["/"]}
    assert min(offsets - {0}) == FIFTH_PAGE_OFFSET
    assert load_post_ids() == POST_IDS


def test_removals_during_the_archive_skip_no_post(site, interrupted_source):
    site.remove_posts(range(100, 170))

    poll_until_complete(interrupted_source)

    assert load_post_ids() == sorted(site.posts)


def test_unchanged_site_writes_nothing(imported_source):
    outcome = poll_until_complete(imported_source)

    assert (outcome.created_count, outcome.updated_count, outcome.removed_count) == (0, 0, 0)


def test_edit_of_an_old_post_is_imported(site, imported_source):
    site.posts[1] |= {"title": {"rendered": "Corrected"}, "modified": NOW + timedelta(minutes=1)}

    poll_until_complete(imported_source)

    assert "Corrected" in load_visible_values("articles", "title")


@pytest.mark.parametrize("post_count", [1, 150])
def test_scheduled_posts_are_imported_without_a_new_modified(site, imported_source, post_count):
    site.add_posts(range(1000, 1000 + post_count))

    poll_until_complete(imported_source)

    assert load_post_ids() == sorted(site.posts)


def test_priority_follows_the_sticky_flag_of_an_old_post(site, imported_source):
    top_priorities = []
    for is_sticky in (True, False):
        site.posts[1]["sticky"] = is_sticky
        poll_until_complete(imported_source)
        top_priorities.append(max(load_visible_values("articles", "priority")))

    assert top_priorities == [50, 0]


def test_removed_posts_are_hidden_whatever_their_age(site, imported_source):
    site.remove_posts([1, 260])

    poll_until_complete(imported_source)

    assert load_post_ids() == POST_IDS[1:-1]


def test_site_that_lists_no_posts_loses_none(site, imported_source):
    site.remove_posts(POST_IDS)

    poll_until_complete(imported_source)

    assert load_post_ids() == POST_IDS


def test_site_that_ignores_the_id_filter_fails_and_loses_nothing(site, imported_source):
    site.ignored_parameters = {"include"}

    assert poll_until_complete(imported_source).error.code == "invalid_content"
    assert load_post_ids() == POST_IDS
