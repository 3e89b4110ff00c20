"""A loopback proxy in front of PostgreSQL, which a test closes to simulate an outage."""

import asyncio
from contextlib import suppress

from anyio.from_thread import BlockingPortal

from fanari.core.database import get_database_url, get_engine
from tests.support.processes import find_free_port


class DatabaseProxy:
    def __init__(self, portal: BlockingPortal):
        self.portal = portal
        self.port = find_free_port()
        self.client_writers = []
        with get_engine().connect() as connection:
            info = connection.connection.driver_connection.info
            self.database_host, self.database_port = info.host, info.port

    def get_url(self):
        url = get_database_url().set(host="127.0.0.1", port=self.port, query={})
        return url.render_as_string(hide_password=False)

    def start_listening(self):
        self.server = self.portal.call(
            asyncio.start_server, self.forward_connection, "127.0.0.1", self.port
        )

    def stop_listening(self):
        self.portal.call(self.server.close)
        for writer in self.client_writers:
            self.portal.call(writer.close)

    async def forward_connection(self, client_reader, client_writer):
        self.client_writers.append(client_writer)
        database_reader, database_writer = await self.connect_to_database()
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )

    def connect_to_database(self):
        if self.database_host.startswith("/"):
            socket_path = f"{self.database_host}/.s.PGSQL.{self.database_port}"
            return asyncio.open_unix_connection(socket_path)
        return asyncio.open_connection(self.database_host, self.database_port)


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()
