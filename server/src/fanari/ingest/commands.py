import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from pydantic_core import to_json

from fanari.content.record_type import RecordType
from fanari.core.clock import format_utc_time, get_current_time
from fanari.core.database import open_session
from fanari.core.errors import ApiError
from fanari.core.http_client import MAX_RESPONSE_BYTES, FetchError
from fanari.core.island import ISLAND_TIME_ZONE
from fanari.ingest.format_name import FormatName
from fanari.ingest.formats.parsing import (
    ParseContext,
    describe_validation_error,
    require_valid_item,
)
from fanari.ingest.models import SourceRow
from fanari.ingest.polling import poll_source_now
from fanari.ingest.schemas import SourceDefinition, normalize_source_url
from fanari.ingest.source_formats import SOURCE_FORMATS
from fanari.ingest.sources import add_source, find_sources, get_source, remove_source
from fanari.ingest.urls import remove_credentials

FormatOptions = Annotated[
    list[str] | None, typer.Option("--option", metavar="KEY=VALUE", help="An option of the format.")
]

commands = typer.Typer()
source_commands = typer.Typer(no_args_is_help=True, help="Manage the sources that are polled.")
commands.add_typer(source_commands, name="source")


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except ApiError as error:
        sys.exit(error.detail)
    except FetchError as error:
        sys.exit(str(error))


def parse_options(assignments: list[str] | None) -> dict[str, str]:
    options = {}
    for assignment in assignments or []:
        name, separator, value = assignment.partition("=")
        if not separator:
            raise typer.BadParameter(f"--option takes KEY=VALUE, not {assignment!r}")
        options[name] = value
    return options


def parse_time(text: str) -> datetime:
    parsed_time = datetime.fromisoformat(text)
    return parsed_time if parsed_time.tzinfo else parsed_time.replace(tzinfo=ISLAND_TIME_ZONE)


@commands.command("parse")
def print_file_records(
    format_name: Annotated[FormatName, typer.Argument(metavar="FORMAT")],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    record_type: Annotated[
        RecordType | None, typer.Option("--type", help="Needed if the format has several types.")
    ] = None,
    now: Annotated[
        datetime | None, typer.Option(parser=parse_time, metavar="ISO", help="The current time.")
    ] = None,
    url: Annotated[str | None, typer.Option(help="The base of the file's relative URLs.")] = None,
    assignments: FormatOptions = None,
) -> None:
    """Print a file's records as JSON. Skipped items go to stderr."""
    source_format = SOURCE_FORMATS[format_name]
    if record_type is None and len(source_format.record_types) > 1:
        raise typer.BadParameter(f"format {format_name} needs --type")
    record_type = record_type or next(iter(source_format.record_types))
    options = parse_options(assignments)
    try:
        source_format.validate_record_type(record_type)
        source_format.validate_options(options)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error
    with file.open("rb") as stream:
        content = stream.read(MAX_RESPONSE_BYTES + 1)
    if len(content) > MAX_RESPONSE_BYTES:
        sys.exit(f"file exceeds max_response_bytes={MAX_RESPONSE_BYTES}")

    with exit_on_error():
        base_url = remove_credentials(normalize_source_url(url)) if url else ""
        context = ParseContext(record_type, now or get_current_time(), options, base_url)
        batch = require_valid_item(source_format.parser(content, context))
    for item in batch.skipped_items:
        typer.echo(f"skipped {item.label}: {item.reason}", err=True)
    typer.echo(to_json(batch.records, indent=2, by_alias=True))


@source_commands.command("add")
def register_source(
    url: str,
    record_type: Annotated[RecordType, typer.Option("--type")],
    format_name: Annotated[FormatName, typer.Option("--format")],
    interval_seconds: Annotated[
        int | None, typer.Option("--interval", help="Seconds between polls. Default: by type.")
    ] = None,
    assignments: FormatOptions = None,
) -> None:
    """Add a source, or update the one that has this type and URL."""
    with exit_on_error(), open_session() as session:
        definition = SourceDefinition(
            record_type=record_type,
            format=format_name,
            url=url,
            options=parse_options(assignments),
            interval_seconds=interval_seconds,
        )
        source = add_source(session, definition, now=get_current_time())
    typer.echo(describe_source(source))


@source_commands.command("list")
def print_sources() -> None:
    """List the sources: id, type, format, interval, URL and state, separated by tabs."""
    with open_session() as session:
        for source in find_sources(session):
            typer.echo(describe_source(source))


@source_commands.command("poll")
def poll_sources(
    source_ids: Annotated[list[int] | None, typer.Argument(help="Default: every source.")] = None,
) -> None:
    """Poll now, in this process. Exits with status 1 if a poll fails."""
    with exit_on_error(), open_session() as session:
        named_sources = [get_source(session, source_id) for source_id in source_ids or []]
        sources = named_sources or find_sources(session)
    results = [poll_until_complete(source) for source in sources]
    if not all(results):
        raise typer.Exit(1)


@source_commands.command("remove")
def unregister_source(source_id: int) -> None:
    """Stop polling a source. Its records stay published."""
    with exit_on_error(), open_session() as session:
        remove_source(session, source_id)


def poll_until_complete(source: SourceRow) -> bool:
    """Poll until the source has no backlog. Returns False if a poll fails."""
    prefix = f"{source.id}\t{source.record_type}"
    while outcome := poll_source_now(source.id):
        if outcome.error:
            typer.echo(f"{prefix}\tfailed: {outcome.error}", err=True)
            return False
        typer.echo(
            f"{prefix}\t{outcome.created_count} created, {outcome.updated_count} updated, "
            f"{outcome.removed_count} removed, {outcome.skipped_count} skipped"
        )
        if not outcome.has_backlog:
            return True
    typer.echo(f"{prefix}\ta worker is polling this source")
    return True


def describe_source(source: SourceRow) -> str:
    if source.failing_since:
        state = f"failing since {format_utc_time(source.failing_since)}: {source.last_error}"
    elif source.last_success_at:
        state = f"last success {format_utc_time(source.last_success_at)}"
    else:
        state = "not polled yet"
    interval = f"{source.interval_seconds} s"
    return "\t".join(
        [str(source.id), source.record_type, source.format, interval, source.display_url, state]
    )
