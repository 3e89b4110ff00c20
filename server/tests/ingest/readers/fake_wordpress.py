"""The part of WordPress's posts route that the reader uses."""

from datetime import datetime, timedelta

from tests.builders import NOW
from tests.ingest.documents import build_post
from tests.support.source_server import respond_with

FIRST_POST_TIME = NOW - timedelta(days=365)


class FakeWordPress:
    def __init__(self):
        self.posts = {}
        self.failing_offset = None
        self.ignored_parameters = set()

    def add_posts(self, post_ids):
        """Publish posts that were last modified long ago. A higher id has a later date."""
        for post_id in post_ids:
            date_gmt = f"{FIRST_POST_TIME + timedelta(hours=post_id):%Y-%m-%dT%H:%M:%S}"
            self.posts[post_id] = build_post(post_id, date_gmt=date_gmt, modified=FIRST_POST_TIME)

    def remove_posts(self, post_ids):
        for post_id in post_ids:
            del self.posts[post_id]

    def find_posts(self, query):
        posts = sorted(self.posts.values(), key=lambda post: post["date_gmt"], reverse=True)
        if "include" in query:
            posts = [post for post in posts if str(post["id"]) in query["include"].split(",")]
        if "sticky" in query:
            posts = [post for post in posts if post["sticky"]]
        if "modified_after" in query:
            modified_after = datetime.fromisoformat(query["modified_after"])
            posts = [post for post in posts if post["modified"] > modified_after]
        return posts

    def handle_request(self, request):
        query = {
            name: request.query[name] for name in request.query.keys() - self.ignored_parameters
        }
        offset = int(query.get("offset", 0))
        posts = self.find_posts(query)
        respond_with(
            posts[offset : offset + int(query["per_page"])],
            status=500 if offset == self.failing_offset else 200,
            headers={"X-WP-Total": len(posts)},
        )(request)
