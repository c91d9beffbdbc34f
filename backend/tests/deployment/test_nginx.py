import asyncio
import ssl
import time
from contextlib import closing
from http.client import HTTPSConnection
from uuid import uuid4

import pytest
from httpx import URL, AsyncClient

from tests.deployment.programs import DEPLOY_DIRECTORY, HOST, find_free_port, run_server_program
from tests.media.media_files import encode_photo
from tests.media.multipart_bodies import CLOSING_BOUNDARY, HEADERS, encode_part
from tests.media.requests import build_media_path, upload_photo
from tests.support.raw_requests import read_response
from tests.support.waiting import WAIT_TIMEOUT_SEC, wait_until

MIB = 1024**2
# nginx's defaults allow pauses of 5 s (lingering_timeout), and 30 s in all (lingering_time).
PAUSES_SEC = [6, *[1] * 27]
# Debian's build would create these directories under /var/lib/nginx.
TEMPORARY_PATH_NAMES = ("client_body", "fastcgi", "proxy", "scgi", "uwsgi")


@pytest.fixture
async def nginx_port(server_url, certificate, tmp_path):
    port = find_free_port()
    site = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
    for deployed_value, test_value in {
        "listen 443": f"listen {HOST}:{port}",
        "http://127.0.0.1:8000": server_url,
        "/etc/ssl/veranda/fullchain.pem": certificate.path,
        "/etc/ssl/veranda/privkey.pem": certificate.key_path,
        "/var/log/nginx": tmp_path,
    }.items():
        assert deployed_value in site
        site = site.replace(deployed_value, str(test_value))
    temporary_paths = "".join(f"{name}_temp_path {tmp_path};" for name in TEMPORARY_PATH_NAMES)
    configuration_path = tmp_path / "nginx.conf"
    configuration_path.write_text(
        f"daemon off; master_process off; pid {tmp_path}/nginx.pid; events {{}} "
        f"http {{ access_log off; {temporary_paths}\n{site} }}"
    )
    async with run_server_program(["nginx", "-e", "stderr", "-c", configuration_path], port):
        yield port


@pytest.fixture
def ssl_context(certificate):
    return ssl.create_default_context(cafile=certificate.path)


@pytest.fixture
def upload_slowly(owner, album, nginx_port, ssl_context):
    def send_whole_body_then_read(media_id, byte_count):
        """A phone's uploader does the same."""
        file_part = encode_part("file", encode_photo().ljust(byte_count, b"\0"))
        body = encode_part("id", str(media_id).encode()) + file_part + CLOSING_BOUNDARY
        chunk_size = len(body) // len(PAUSES_SEC)

        def stream_body():
            for index, pause_sec in enumerate(PAUSES_SEC):
                yield body[index * chunk_size : (index + 1) * chunk_size]
                time.sleep(pause_sec)
            yield body[len(PAUSES_SEC) * chunk_size :]

        headers = {**owner.client.headers, **HEADERS, "Content-Length": len(body)}
        with closing(
            HTTPSConnection(HOST, nginx_port, timeout=WAIT_TIMEOUT_SEC, context=ssl_context)
        ) as connection:
            connection.request("POST", build_media_path(album), stream_body(), headers)
            response = read_response(connection)
            return response.status_code, response.json().get("code")

    return lambda *arguments: asyncio.to_thread(send_whole_body_then_read, *arguments)


async def test_slow_uploads_receive_their_early_responses(
    owner, album, settings, upload_slowly, monkeypatch
):
    stored_photo = await upload_photo(owner, album)
    monkeypatch.setattr(settings, "group_storage_limit_bytes", MIB)

    # They run together, because each takes over 30 s.
    replay, over_quota, too_large = await asyncio.gather(
        upload_slowly(stored_photo["id"], 8 * MIB),
        upload_slowly(uuid4(), 8 * MIB),
        upload_slowly(uuid4(), 101 * MIB),
    )

    assert replay == (200, None)
    assert over_quota == (413, "storage_quota_exceeded")
    assert too_large == (413, "file_too_large")


async def test_access_log_has_no_signature(owner, album, nginx_port, ssl_context, tmp_path):
    signed_url = URL((await upload_photo(owner, album))["displayUrl"])

    async with AsyncClient(verify=ssl_context, trust_env=False) as client:
        await client.get(signed_url.copy_with(scheme="https", host=HOST, port=nginx_port))

    log = await wait_until((tmp_path / "veranda.log").read_text)
    assert f"GET {signed_url.path} 200" in log
    assert signed_url.params["signature"] not in log
