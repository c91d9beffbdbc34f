import asyncio
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url

DEFAULT_PORTS = {"postgres": 5432, "postgresql": 5432, "redis": 6379}
READ_SIZE_BYTES = 65536


class TcpProxy:
    """Forwards a loopback port to target_url. Stopping it is an outage for its clients only."""

    def __init__(self, target_url):
        self._target = make_url(target_url)
        self._port = 0
        self._server = None
        self._writers = []

    @property
    def url(self):
        proxy_url = self._target.set(host="127.0.0.1", port=self._port)
        return proxy_url.render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        while self._writers:
            self._writers.pop().close()

    @asynccontextmanager
    async def cause_outage(self):
        self.stop()
        try:
            yield
        finally:
            await self.start()

    async def _forward_connection(self, client_reader, client_writer):
        port = self._target.port or DEFAULT_PORTS[self._target.drivername]
        target_reader, target_writer = await asyncio.open_connection(self._target.host, port)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    # A reset by either peer ends the copy, like the end of the stream.
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(READ_SIZE_BYTES):
            writer.write(chunk)
            await writer.drain()
