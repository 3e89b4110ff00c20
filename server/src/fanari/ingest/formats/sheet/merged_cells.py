"""openpyxl's streaming mode ignores merges, and its other mode builds every cell of a range."""

import re
from collections.abc import Mapping

from openpyxl.worksheet.cell_range import CellRange

MERGE_ELEMENT = re.compile(rb"<(?:\w+:)?mergeCell\s+ref=[\"']([A-Z]+\d+:[A-Z]+\d+)")

# The row number and the column index of a range's first cell.
CellAddress = tuple[int, int]


def parse_last_row_numbers(worksheet_xml: bytes) -> dict[CellAddress, int]:
    """Map the first cell of each merged range to the number of the range's last row."""
    ranges = (CellRange(reference.decode()) for reference in MERGE_ELEMENT.findall(worksheet_xml))
    return {(item.min_row, item.min_col - 1): item.max_row for item in ranges}


class MergedCellFiller:
    """Repeats a merged cell's text in each row that it spans. Takes the rows in order."""

    def __init__(self, last_row_numbers: Mapping[CellAddress, int]) -> None:
        self.last_row_numbers = last_row_numbers
        self.merges_by_column_index: dict[int, tuple[str, int]] = {}

    def fill_row(self, row_number: int, cells: list[str]) -> list[str]:
        for index, text in enumerate(cells):
            if last_row_number := self.last_row_numbers.get((row_number, index)):
                self.merges_by_column_index[index] = (text, last_row_number)
        filled_cells = list(cells)
        for index, (text, last_row_number) in self.merges_by_column_index.items():
            if row_number <= last_row_number:
                filled_cells[index] = text
        return filled_cells
