"""Usage: seed_sources.py BASE_URL INTERVAL_SECONDS

Registers a fixture source for every record type, unless the database has sources already, and
polls each source once. It replaces 16 `fanari source` commands, which take a second each to start.
"""

import sys

from fanari.alerts.tasks import create_due_alerts
from fanari.content.record_type import RecordType
from fanari.core.clock import get_current_time
from fanari.core.database import open_session
from fanari.ingest.format_name import FormatName
from fanari.ingest.polling import poll_source_now
from fanari.ingest.schemas import SourceDefinition
from fanari.ingest.sources import add_source, find_sources


def seed_sources(base_url: str, interval_seconds: int) -> None:
    with open_session() as session:
        if not find_sources(session):
            for record_type in RecordType:
                definition = SourceDefinition(
                    record_type=record_type,
                    format=FormatName.RECORDS,
                    url=f"{base_url}/{record_type}",
                    interval_seconds=interval_seconds,
                )
                add_source(session, definition, now=get_current_time())
        sources = find_sources(session)
    for source in sources:
        poll_source_now(source.id)
    # Otherwise the ship that is already in port would alert the first subscriber.
    create_due_alerts()


if __name__ == "__main__":
    seed_sources(sys.argv[1], int(sys.argv[2]))
