from collections.abc import Collection, Mapping
from dataclasses import dataclass

from pydantic_core import PydanticCustomError

from fanari.content.record_type import RecordType
from fanari.ingest.format_name import FormatName
from fanari.ingest.formats.article_fields import BREAKING_TAG_OPTION
from fanari.ingest.formats.fdsn_text import parse_fdsn_text
from fanari.ingest.formats.icalendar.parser import CATEGORY_OPTION, parse_icalendar
from fanari.ingest.formats.icecast import MOUNT_OPTION, parse_icecast
from fanari.ingest.formats.podcast import parse_podcast
from fanari.ingest.formats.records import parse_records
from fanari.ingest.formats.rss import parse_rss
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.parser import parse_sheet
from fanari.ingest.formats.wordpress import parse_wordpress
from fanari.ingest.readers.document import read_document
from fanari.ingest.readers.fdsn import read_fdsn_service
from fanari.ingest.readers.reading import Parser, Reader
from fanari.ingest.readers.wordpress import read_wordpress_site


@dataclass(frozen=True)
class SourceFormat:
    record_types: Collection[RecordType]
    parser: Parser
    option_names: Collection[str] = ()
    reader: Reader = read_document

    def validate_record_type(self, record_type: RecordType) -> None:
        if record_type not in self.record_types:
            raise PydanticCustomError(
                "unsupported_record_type",
                "this format supplies {supported_types}, not {record_type}",
                {
                    "record_type": record_type,
                    "supported_types": ", ".join(sorted(self.record_types)),
                },
            )

    def validate_options(self, options: Mapping[str, str]) -> None:
        for name in options:
            if name not in self.option_names:
                raise PydanticCustomError(
                    "unknown_option",
                    "unknown option '{option_name}' (supported options: {supported_names})",
                    {
                        "option_name": name,
                        "supported_names": ", ".join(self.option_names) or "none",
                    },
                )


SOURCE_FORMATS = {
    FormatName.RECORDS: SourceFormat(list(RecordType), parse_records),
    FormatName.WORDPRESS: SourceFormat(
        [RecordType.ARTICLES], parse_wordpress, [BREAKING_TAG_OPTION], read_wordpress_site
    ),
    FormatName.RSS: SourceFormat([RecordType.ARTICLES], parse_rss, [BREAKING_TAG_OPTION]),
    FormatName.FDSN_TEXT: SourceFormat(
        [RecordType.QUAKES], parse_fdsn_text, reader=read_fdsn_service
    ),
    FormatName.ICALENDAR: SourceFormat([RecordType.EVENTS], parse_icalendar, [CATEGORY_OPTION]),
    FormatName.PODCAST: SourceFormat([RecordType.PODCAST_EPISODES], parse_podcast),
    FormatName.ICECAST: SourceFormat([RecordType.NOW_PLAYING], parse_icecast, [MOUNT_OPTION]),
    FormatName.SHEET: SourceFormat(list(SHEET_LAYOUTS), parse_sheet),
}
