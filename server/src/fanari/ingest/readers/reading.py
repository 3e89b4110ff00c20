"""What a reader, which makes the requests of one poll, is given and yields."""

import asyncio
import time
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field, replace
from http import HTTPStatus
from typing import Any

from fanari.core.http_client import FetchedResponse, HttpClient
from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import ParseContext
from fanari.ingest.urls import remove_credentials

Parser = Callable[[bytes, ParseContext], RecordBatch]


@dataclass(frozen=True)
class PollContext:
    url: str = field(repr=False)
    parser: Parser
    parse_context: ParseContext
    http_client: HttpClient
    # The time.monotonic() value by which every request of the poll must be complete.
    deadline: float
    # The cursor of the last step that was saved.
    cursor: Mapping[str, Any]
    # Given an id and a limit, returns the ids of the source's stored records that sort after it.
    find_stored_ids: Callable[[str, int], list[str]]

    def get_remaining_seconds(self) -> float:
        return max(0, self.deadline - time.monotonic())

    def fetch_url(self, url: str, headers: Mapping[str, str] | None = None) -> FetchedResponse:
        timeout_seconds = self.get_remaining_seconds()
        return asyncio.run(
            self.http_client.fetch_url(url, timeout_seconds=timeout_seconds, headers=headers)
        )

    def parse_response(self, response: FetchedResponse) -> RecordBatch:
        if response.status_code == HTTPStatus.NO_CONTENT:
            return RecordBatch()
        base_url = remove_credentials(response.url)
        return self.parser(response.content, replace(self.parse_context, base_url=base_url))


@dataclass(frozen=True)
class PollStep:
    """A batch, and the cursor that is committed with it."""

    batch: RecordBatch
    cursor: dict[str, Any]
    # The batch is only a part of the source, so items that were skipped earlier stay reported.
    is_partial: bool = False
    # The source has more to read, so the next poll starts at once.
    has_backlog: bool = False


Reader = Callable[[PollContext], Iterator[PollStep]]
