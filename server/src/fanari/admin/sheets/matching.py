"""Gives each sheet row the id of the stored record that it describes."""

from collections import defaultdict
from collections.abc import Collection

from fanari.admin.records.editing import generate_record_id
from fanari.content.content_row import ContentRow
from fanari.ingest.formats.sheet.layouts import SheetLayout
from fanari.ingest.formats.sheet.problems import RowLocation
from fanari.ingest.formats.sheet.row_identity import replace_record_id
from fanari.ingest.formats.sheet.rows import SheetRow


def match_occurrences(
    sheet_rows: list[SheetRow], stored_rows: list[ContentRow], layout: SheetLayout
) -> dict[RowLocation, str]:
    """Pair rows that share one natural key: those with equal times, then the rest in order."""
    stored_ids_by_occurrence = {layout.build_occurrence_key(row): row.id for row in stored_rows}
    matched_ids = {}
    unmatched_locations = []
    for row in sorted(sheet_rows, key=lambda row: layout.build_occurrence_key(row.record)):
        if stored_id := stored_ids_by_occurrence.pop(layout.build_occurrence_key(row.record), None):
            matched_ids[row.location] = stored_id
        else:
            unmatched_locations.append(row.location)

    unmatched_ids = [stored_id for _key, stored_id in sorted(stored_ids_by_occurrence.items())]
    # With more stored rows left than sheet rows, nothing tells which of them was corrected.
    if len(unmatched_ids) <= len(unmatched_locations):
        matched_ids.update(zip(unmatched_locations, unmatched_ids, strict=False))
    return matched_ids


def match_rows(
    sheet_rows: list[SheetRow], stored_rows: Collection[ContentRow], layout: SheetLayout
) -> list[SheetRow]:
    """Match by the stored values and not by id, so that records from a form match too."""
    own_ids = {row.record.get_row_id() for row in sheet_rows if row.has_own_id}
    stored_rows_by_key = defaultdict(list)
    for stored_row in stored_rows:
        if stored_row.id not in own_ids:
            stored_rows_by_key[layout.build_natural_key(stored_row)].append(stored_row)
    sheet_rows_by_key = defaultdict(list)
    for row in sheet_rows:
        if not row.has_own_id:
            sheet_rows_by_key[layout.build_natural_key(row.record)].append(row)

    matched_ids: dict[RowLocation, str] = {}
    for natural_key, rows in sheet_rows_by_key.items():
        matched_ids |= match_occurrences(rows, stored_rows_by_key[natural_key], layout)

    used_ids = own_ids | {stored_row.id for stored_row in stored_rows}

    def choose_id(row: SheetRow) -> str:
        derived_id = row.record.get_row_id()
        is_usable = row.has_own_id or derived_id not in used_ids
        return matched_ids.get(row.location) or (derived_id if is_usable else generate_record_id())

    return [replace_record_id(row, choose_id(row)) for row in sheet_rows]
