"""The `fanari` command. Modules that are slow to import load in the command that needs them."""

import json
import sys
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from fanari.admin.commands import commands as admin_commands
from fanari.admin.settings import BackofficeSettings
from fanari.alerts.settings import AlertSettings
from fanari.core.settings import Settings
from fanari.core.task_queue import QueueName
from fanari.ingest.commands import commands as ingest_commands
from fanari.ingest.settings import IngestSettings
from fanari.push.settings import PushSettings
from fanari.worker import start_scheduler, start_worker

SETTINGS_CLASSES = [Settings, AlertSettings, BackofficeSettings, IngestSettings, PushSettings]
COMMANDS_WITHOUT_SETTINGS = {"openapi", "parse"}
# Clients send nothing on /live.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(ingest_commands)
app.add_typer(admin_commands)


@app.callback()
def validate_settings(context: typer.Context) -> None:
    """The Fanari server."""
    if context.invoked_subcommand in COMMANDS_WITHOUT_SETTINGS or "--help" in sys.argv:
        return
    problems = []
    for settings_class in SETTINGS_CLASSES:
        try:
            settings_class()
        except ValidationError as error:
            for item in error.errors():
                setting_name = str(item["loc"][0]).upper() if item["loc"] else "settings"
                problems.append(f"{setting_name}: {item['msg']}")
    if problems:
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database's tables."""
    from fanari.core.migration import upgrade_database

    upgrade_database()


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the API and the back office."""
    uvicorn.run(
        "fanari.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The access log holds client addresses.
        access_log=False,
        log_level="warning",
        server_header=False,
        timeout_graceful_shutdown=10,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@app.command("worker")
def run_worker(
    queue: Annotated[QueueName | None, typer.Option(help="Default: every queue.")] = None,
    concurrency: Annotated[int, typer.Option(min=1, help="Number of child processes.")] = 16,
) -> None:
    """Poll sources and send alerts."""
    start_worker([queue] if queue else list(QueueName), concurrency)


@app.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic tasks. Run exactly one."""
    start_scheduler()


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from fanari.app import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))


def main() -> None:
    try:
        app()
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")
