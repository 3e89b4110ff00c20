"""Runs the APNs and FCM mocks of dev/fixture-server. The push benchmark uses this too."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import httpx2

from server.tests.support.processes import Process, run_server

MOCKS_SCRIPT = Path(__file__).parents[2] / "dev/fixture-server/src/push/main.ts"


@dataclass(frozen=True)
class PushMocks:
    process: Process
    client: httpx2.Client

    def get_server_environment(self) -> dict[str, str]:
        return dict(self.client.get("/server-environment").json())

    def list_pushes(self) -> list[dict[str, Any]]:
        return list(self.client.get("/pushes").json())

    def count_pushes(self) -> int:
        return int(self.client.get("/pushes/summary").json()["acceptedCount"])

    def get_first_push_timestamp(self) -> float:
        return float(self.client.get("/pushes/summary").json()["firstPushAtMs"] / 1000)

    def clear_pushes(self) -> None:
        self.client.delete("/pushes").raise_for_status()


@contextmanager
def run_push_mocks(*options: str) -> Iterator[PushMocks]:
    with TemporaryDirectory() as directory:
        command = ["node", "--import=tsx", str(MOCKS_SCRIPT), f"--state-directory={directory}"]
        with (
            run_server([*command, *options]) as server,
            httpx2.Client(base_url=f"{server.url}/control", timeout=60) as client,
        ):
            yield PushMocks(server.process, client)
