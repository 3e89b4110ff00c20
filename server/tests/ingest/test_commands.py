import json

import pytest
from typer.testing import CliRunner

from fanari.cli import app
from tests.builders import build_quake
from tests.ingest.documents import build_fdsn_line, build_fdsn_text
from tests.ingest.helpers import (
    FEED_URL,
    create_source,
    load_visible_values,
    poll_source,
    reload_source,
)
from tests.support.source_server import respond_with


def run_command(command, *arguments):
    return CliRunner().invoke(app, [*command.split(), *map(str, arguments)], catch_exceptions=False)


@pytest.fixture
def quakes_file(tmp_path):
    file = tmp_path / "quakes.txt"
    file.write_bytes(build_fdsn_text(build_fdsn_line(), build_fdsn_line("q2", magnitude="")))
    return file


def test_parse_prints_the_records(quakes_file):
    result = run_command("parse fdsn-text", quakes_file)

    assert [(quake["id"], quake["depthKm"]) for quake in json.loads(result.stdout)] == [("q1", 12)]


def test_parse_reports_skipped_items_on_stderr(quakes_file):
    result = run_command("parse fdsn-text", quakes_file)

    assert result.stderr.startswith("skipped line 3: magnitude")


def test_parse_exits_with_the_cause_for_an_unusable_file(tmp_path):
    file = tmp_path / "feed.xml"
    file.write_text("<html></html>")

    result = run_command("parse rss", file)

    assert (result.exit_code, result.output) == (1, "content is not an RSS or Atom feed\n")


def test_added_source_is_listed_without_its_credentials(database):
    run_command("source add --type quakes --format records https://a:b@example.com/q?key=secret")

    assert run_command("source list").stdout.split("\t")[1:] == [
        "quakes",
        "records",
        "15 s",
        "https://example.com/q?key=***",
        "not polled yet\n",
    ]


def test_adding_a_source_again_changes_nothing(database, source_server):
    source_server.routes["/"] = respond_with([])
    source = create_source("quakes", source_server.url)
    poll_source(source)
    before = reload_source(source)

    result = run_command("source add --type quakes --format records", source_server.url)

    after = reload_source(source)
    assert result.exit_code == 0
    assert (after.cursor, after.next_poll_at) == (before.cursor, before.next_poll_at)


def test_adding_a_source_with_new_settings_updates_it(database):
    source = create_source("now-playing", format_name="icecast")

    run_command(
        "source add --type now-playing --format icecast --interval 5 --option mount=/fm", FEED_URL
    )

    source = reload_source(source)
    assert (source.interval_seconds, source.options) == (5, {"mount": "/fm"})


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("--type quakes --format records https://example.com/", "takes one source"),
        ("--type flights --format rss https://example.com/", "supplies articles, not flights"),
        ("--type articles --format rss --option a=b https://example.com/", "unknown option 'a'"),
        ("--type articles --format rss --interval 0 https://example.com/", "intervalSeconds"),
        ("--type articles --format rss ftp://example.com/", "'http' or 'https'"),
    ],
)
def test_invalid_source_is_refused_with_the_cause(database, arguments, expected_message):
    create_source("quakes")

    result = run_command(f"source add {arguments}")

    assert result.exit_code == 1
    assert expected_message in result.output


def test_poll_continues_after_a_failing_source_and_exits_with_1(database, source_server):
    source_server.routes["/quakes"] = respond_with([build_quake()])
    create_source("flights", f"{source_server.url}/flights")
    create_source("quakes", f"{source_server.url}/quakes")

    assert run_command("source poll").exit_code == 1
    assert load_visible_values("quakes") == ["q1"]


def test_removed_source_is_no_longer_listed(database):
    run_command("source remove", create_source("quakes").id)

    assert run_command("source list").stdout == ""
