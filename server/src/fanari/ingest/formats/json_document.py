from typing import Any

from pydantic_core import from_json

from fanari.ingest.formats.parsing import FormatError, decode_text


def parse_json(content: bytes) -> Any:
    try:
        return from_json(decode_text(content))
    except ValueError as error:
        raise FormatError(f"content is not valid JSON: {error}") from error
