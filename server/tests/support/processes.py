"""Real server processes on loopback ports. The benchmarks use this too."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

FANARI_COMMAND = str(Path(sys.executable).with_name("fanari"))

Process = subprocess.Popen[bytes]


@dataclass(frozen=True)
class RunningServer:
    port: int
    process: Process

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition still false after timeout_seconds={timeout_seconds}")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def kill_process_group(process: Process) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    command: Sequence[str],
    *,
    environment: Mapping[str, str] | None = None,
    log_file: IO[bytes] | None = None,
) -> Iterator[Process]:
    """Run `command` with `environment` added to ours; afterwards kill it and its children."""
    process = subprocess.Popen(
        command,
        env={**os.environ, **(environment or {})},
        stdout=log_file,
        stderr=log_file,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_server(
    command: Sequence[str],
    *,
    port: int | None = None,
    environment: Mapping[str, str] | None = None,
    log_file: IO[bytes] | None = None,
) -> Iterator[RunningServer]:
    """Run `command --port PORT`, and wait until it accepts connections."""
    server_port = port or find_free_port()
    arguments = [*command, "--port", str(server_port)]
    with run_process(arguments, environment=environment, log_file=log_file) as process:
        wait_until(lambda: is_port_open(server_port) or process.poll() is not None)
        if process.returncode is not None:
            raise subprocess.CalledProcessError(process.returncode, arguments)
        yield RunningServer(server_port, process)


def run_api(
    environment: Mapping[str, str] | None = None, log_file: IO[bytes] | None = None
) -> AbstractContextManager[RunningServer]:
    return run_server([FANARI_COMMAND, "serve"], environment=environment, log_file=log_file)


def run_redis(port: int | None = None) -> AbstractContextManager[RunningServer]:
    """Run a private Redis server, which a test may stop or empty."""
    command = ["redis-server", "--bind", "127.0.0.1", "--save", "", "--logfile", os.devnull]
    return run_server(command, port=port)
