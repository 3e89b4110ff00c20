import asyncio
from collections.abc import Iterator
from contextlib import contextmanager


class Subscriber:
    """Holds each changed type once, so a slow client's backlog cannot grow."""

    def __init__(self) -> None:
        self.changed_types: set[str] = set()
        self.has_changes = asyncio.Event()

    def add_change(self, record_type: str) -> None:
        self.changed_types.add(record_type)
        self.has_changes.set()

    async def wait_for_changes(self) -> set[str]:
        await self.has_changes.wait()
        self.has_changes.clear()
        changed_types, self.changed_types = self.changed_types, set()
        return changed_types


class Broadcaster:
    """Passes each change to every WebSocket client of this process."""

    def __init__(self) -> None:
        self.subscribers: set[Subscriber] = set()

    def broadcast_change(self, record_type: str) -> None:
        for subscriber in self.subscribers:
            subscriber.add_change(record_type)

    @contextmanager
    def register_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)
