"""Who is writing: a source or an editor."""

from dataclasses import dataclass, field
from functools import cached_property

from fanari.ingest.identity import derive_id_suffix


@dataclass(frozen=True)
class SourceOrigin:
    source_id: int
    # May hold credentials.
    url: str = field(repr=False)
    # Whether newly listed events are announced.
    should_alert: bool = True

    @cached_property
    def id_suffix(self) -> str:
        return derive_id_suffix(self.url)


@dataclass(frozen=True)
class EditorOrigin:
    email: str
    should_alert: bool = True


Origin = SourceOrigin | EditorOrigin


def get_source_id(origin: Origin) -> int | None:
    return origin.source_id if isinstance(origin, SourceOrigin) else None


def get_editor_email(origin: Origin) -> str | None:
    return origin.email if isinstance(origin, EditorOrigin) else None
