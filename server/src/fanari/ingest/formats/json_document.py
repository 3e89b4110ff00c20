import codecs
from typing import Any

from pydantic_core import from_json

from fanari.ingest.formats.parsing import FormatError


def parse_json(content: bytes) -> Any:
    try:
        return from_json(content.removeprefix(codecs.BOM_UTF8))
    except ValueError as error:
        raise FormatError(f"content is not valid UTF-8 JSON: {error}") from error
