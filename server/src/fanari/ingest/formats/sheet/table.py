import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from fanari.ingest.formats.sheet.problems import RowLocation
from fanari.ingest.plain_text import fold_text

# Text pasted from a web page brings no-break spaces and invisible characters along.
PASTED_CHARACTER_TABLE = str.maketrans("\u00a0\u202f", "  ", "\u00ad\u200b\u200e\u200f\ufeff\x1a")


@dataclass(frozen=True)
class TextRow:
    """A row with content. XLSX cells become text too, so that both formats share one parser."""

    location: RowLocation
    cells: list[str]


def clean_cells(cells: Iterable[str]) -> list[str]:
    return [clean_cell(cell) if cell else "" for cell in cells]


def clean_cell(text: str) -> str:
    visible_text = unicodedata.normalize("NFC", text).translate(PASTED_CHARACTER_TABLE)
    return "\n".join(visible_text.strip().splitlines())


def normalize_spelling(text: str) -> str:
    """Drop case, accents, spaces and punctuation: "Flight No." becomes "flightno"."""
    return "".join(filter(str.isalnum, fold_text(text)))
