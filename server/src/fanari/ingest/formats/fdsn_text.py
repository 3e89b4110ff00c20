"""The pipe-separated text format of FDSN event services."""

import re
from datetime import UTC, datetime

from fanari.ingest.batch import RecordBatch
from fanari.ingest.formats.parsing import (
    FormatError,
    ParseContext,
    add_item,
    decode_text,
    infer_coverage,
    skip_item,
)
from fanari.ingest.identity import derive_record_id

REQUIRED_COLUMNS = ["eventid", "time", "latitude", "longitude", "depthkm", "magnitude"]
# Agencies invent event types, so only the ones known not to be earthquakes are left out.
WITHDRAWN_EVENT_TYPE = re.compile(r"blast|explosion|not.existing|duplicate|deleted", re.I)


def parse_fdsn_text(content: bytes, context: ParseContext) -> RecordBatch:
    numbered_lines = enumerate(decode_text(content).splitlines(), start=1)
    lines = [(line_number, line) for line_number, line in numbered_lines if line.strip(" \t|")]
    batch = RecordBatch()
    if not lines:
        return batch
    column_names = parse_header(lines[0][1])
    for line_number, line in lines[1:]:
        if line.startswith("#"):
            continue
        cells = [cell.strip() for cell in line.split("|")]
        label = f"line {line_number}"
        if len(cells) < len(column_names) or any(cells[len(column_names) :]):
            skip_item(batch, label, f"expected {len(column_names)} columns, found {len(cells)}")
        else:
            add_event(batch, dict(zip(column_names, cells, strict=False)), label, context)
    # Not the requested window: a service that caps its rows leaves out the oldest ones.
    batch.coverage = infer_coverage(batch, context)
    return batch


def parse_header(line: str) -> list[str]:
    column_names = [re.sub("[^a-z]", "", name.lower()) for name in line.rstrip(" |").split("|")]
    missing_names = [name for name in REQUIRED_COLUMNS if name not in column_names]
    if missing_names:
        raise FormatError(
            f"the first line is not a pipe-separated FDSN header (no {', '.join(missing_names)})"
        )
    return column_names


def add_event(batch: RecordBatch, row: dict[str, str], label: str, context: ParseContext) -> None:
    record_id = derive_record_id(row["eventid"])
    if WITHDRAWN_EVENT_TYPE.search(row.get("eventtype", "")):
        batch.withdrawn_ids.add(record_id)
        return
    try:
        occurred_at = datetime.fromisoformat(row["time"])
    except ValueError:
        skip_item(batch, label, f"time is not ISO 8601: {row['time']!r}", record_id)
        return
    fields = {
        "id": row["eventid"],
        "magnitude": row["magnitude"],
        "lat": row["latitude"],
        "lon": row["longitude"],
        "depth_km": row["depthkm"] or None,
        "place": row.get("eventlocationname", ""),
        "occurred_at": occurred_at if occurred_at.tzinfo else occurred_at.replace(tzinfo=UTC),
    }
    add_item(batch, fields, label=label, context=context)
