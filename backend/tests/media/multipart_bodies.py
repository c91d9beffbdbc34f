"""Multipart bodies that a test sends chunk by chunk."""

from uuid import uuid4

from tests.media.media_files import encode_photo

HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
CLOSING_BOUNDARY = b"--boundary--\r\n"


def encode_part(name, content):
    header = f'--boundary\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n'
    return header.encode() + content + b"\r\n"


MEDIA_ID = str(uuid4())
ID_PART = encode_part("id", MEDIA_ID.encode())
FILE_PART = encode_part("file", encode_photo())


async def post_chunks(client, path, chunks, content_length=None):
    """Return the response and the number of chunks that the server read."""
    read_chunks = []

    async def stream_body():
        for chunk in chunks:
            read_chunks.append(chunk)
            yield chunk

    headers = HEADERS | ({"Content-Length": str(content_length)} if content_length else {})
    response = await client.post(path, content=stream_body(), headers=headers)
    return response, len(read_chunks)
