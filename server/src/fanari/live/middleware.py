import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI, WebSocket, WebSocketDisconnect
from starlette.types import ASGIApp, Receive, Scope, Send

from fanari.core.change_events import listen_for_changes
from fanari.live.broadcaster import Broadcaster, Subscriber


@asynccontextmanager
async def run_broadcaster(_app: FastAPI) -> AsyncIterator[dict[str, Broadcaster]]:
    broadcaster = Broadcaster()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(listen_for_changes(broadcaster.broadcast_change))
        yield {"broadcaster": broadcaster}
        listener.cancel()


class LiveMiddleware:
    """Serves `WS /live` ahead of routing, whose call stack would stay in memory for each client."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"] == "/live":
            await stream_changes(WebSocket(scope, receive, send))
        else:
            await self.app(scope, receive, send)


async def stream_changes(websocket: WebSocket) -> None:
    broadcaster: Broadcaster = websocket.state.broadcaster
    with broadcaster.register_subscriber() as subscriber:
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_changes(websocket, subscriber))
            await wait_for_disconnect(websocket)
            sender.cancel()


async def send_changes(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for record_type in await subscriber.wait_for_changes():
                await websocket.send_json({"type": record_type})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
