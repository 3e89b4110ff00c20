"""Who is writing: a source or an editor."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SourceOrigin:
    source_id: int
    display_url: str
    # Whether newly listed events are announced.
    should_alert: bool = True


@dataclass(frozen=True)
class EditorOrigin:
    email: str
    should_alert: bool = True


Origin = SourceOrigin | EditorOrigin


def get_source_id(origin: Origin) -> int | None:
    return origin.source_id if isinstance(origin, SourceOrigin) else None


def get_editor_email(origin: Origin) -> str | None:
    return origin.email if isinstance(origin, EditorOrigin) else None
