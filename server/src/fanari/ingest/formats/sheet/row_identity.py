from collections import Counter
from dataclasses import replace

from fanari.content.record import IdentifiedRecord
from fanari.ingest.formats.sheet.layouts import SheetLayout
from fanari.ingest.formats.sheet.rows import SheetRow
from fanari.ingest.identity import derive_record_id


def build_duplicate_key(row: SheetRow, layout: SheetLayout) -> tuple[str, ...]:
    """Two rows with an equal result describe the same record."""
    if row.has_own_id:
        return (row.record.get_row_id(),)
    return (layout.build_natural_key(row.record), layout.build_occurrence_key(row.record))


def replace_record_id(row: SheetRow, record_id: str) -> SheetRow:
    if not isinstance(row.record, IdentifiedRecord):
        return row
    return replace(row, record=row.record.model_copy(update={"id": record_id}))


def assign_natural_ids(rows: list[SheetRow], layout: SheetLayout) -> list[SheetRow]:
    """Derive each absent id from the natural key. Rows that share one are numbered by time."""
    occurrence_counts: Counter[str] = Counter()
    rows_by_location = {row.location: row for row in rows}
    for row in sorted(rows, key=lambda row: layout.build_occurrence_key(row.record)):
        if not row.has_own_id:
            natural_key = layout.build_natural_key(row.record)
            occurrence_counts[natural_key] += 1
            record_id = derive_record_id(f"{natural_key}/{occurrence_counts[natural_key]}")
            rows_by_location[row.location] = replace_record_id(row, record_id)
    return list(rows_by_location.values())
