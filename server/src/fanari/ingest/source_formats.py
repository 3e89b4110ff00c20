from collections.abc import Collection, Mapping
from dataclasses import dataclass

from fanari.content.record_type import RecordType
from fanari.ingest.batch import RecordBatch
from fanari.ingest.format_name import FormatName
from fanari.ingest.formats.parsing import FormatError, ParseContext
from fanari.ingest.formats.records import parse_records
from fanari.ingest.readers.document import read_document
from fanari.ingest.readers.reading import Parser, Reader


@dataclass(frozen=True)
class SourceFormat:
    record_types: Collection[RecordType]
    parser: Parser
    option_names: Collection[str] = ()
    reader: Reader = read_document

    def validate_usage(self, record_type: RecordType, options: Mapping[str, str]) -> None:
        if record_type not in self.record_types:
            supported_types = ", ".join(sorted(self.record_types))
            raise ValueError(f"this format supplies {supported_types}, not {record_type}")
        for name in options:
            if name not in self.option_names:
                supported_names = ", ".join(self.option_names) or "none"
                raise ValueError(f"unknown option {name!r} (supported options: {supported_names})")

    def parse_document(self, content: bytes, context: ParseContext) -> RecordBatch:
        """Parse `content`, and refuse it if it has items but not one of them is usable."""
        batch = self.parser(content, context)
        if batch.skipped_items and not batch.records and not batch.withdrawn_ids:
            first_item = batch.skipped_items[0]
            raise FormatError(
                f"no item is valid (item_count={len(batch.skipped_items)}); "
                f"{first_item.label}: {first_item.reason}"
            )
        return batch


SOURCE_FORMATS = {
    FormatName.RECORDS: SourceFormat(list(RecordType), parse_records),
}
