"""Starts the reader of a source's format."""

import time
from collections.abc import Callable, Iterator, Mapping
from datetime import datetime
from typing import Any

from fanari.core.http_client import HttpClient
from fanari.ingest.formats.parsing import ParseContext
from fanari.ingest.readers.reading import PollContext, PollStep
from fanari.ingest.schedule import get_poll_limits
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.settings import IngestSettings
from fanari.ingest.source_formats import SOURCE_FORMATS
from fanari.ingest.urls import remove_credentials


def read_source(
    definition: SourceDefinition,
    *,
    now: datetime,
    cursor: Mapping[str, Any],
    find_stored_ids: Callable[[str, int], list[str]],
) -> Iterator[PollStep]:
    source_format = SOURCE_FORMATS[definition.format]
    base_url = remove_credentials(definition.url)
    poll = PollContext(
        url=definition.url,
        parser=source_format.parser,
        parse_context=ParseContext(definition.record_type, now, definition.options, base_url),
        http_client=HttpClient(IngestSettings().allowed_private_hosts),
        deadline=time.monotonic() + get_poll_limits(definition.record_type).timeout_seconds,
        cursor=cursor,
        find_stored_ids=find_stored_ids,
    )
    return source_format.reader(poll)
