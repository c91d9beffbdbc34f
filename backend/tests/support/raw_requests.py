import asyncio
from contextlib import closing
from http.client import HTTPConnection

from httpx import Response

from tests.media.multipart_bodies import HEADERS
from tests.support.waiting import WAIT_TIMEOUT_SEC


def read_response(connection):
    """Return an httpx Response, which decodes the Content-Encoding that httpx's headers accept."""
    response = connection.getresponse()
    return Response(response.status, headers=response.getheaders(), content=response.read())


async def post_body_prefix(client, path, body_prefix, content_length):
    """Await the response to a multipart body that is never completed, which httpx cannot do."""
    url = client.base_url
    headers = {**client.headers, **HEADERS, "Content-Length": content_length}

    def send_request():
        with closing(HTTPConnection(url.host, url.port, WAIT_TIMEOUT_SEC)) as connection:
            connection.request("POST", path, body_prefix, headers)
            return read_response(connection)

    return await asyncio.to_thread(send_request)
