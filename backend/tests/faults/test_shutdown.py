import os
import signal

from httpx import URL

from tests.media.requests import list_item_directories, upload_photo
from tests.support.waiting import wait_until

# More than the kernel's socket buffers hold, so that the response stalls until the client reads.
DOWNLOAD_BYTE_COUNT = 256 * 1024**2


async def test_stalled_download_does_not_keep_a_stopping_api_process_alive(
    api_process, remote_owner, album, settings
):
    photo = await upload_photo(remote_owner, album)
    [directory] = list_item_directories(settings)
    os.truncate(directory / "display.jpg", DOWNLOAD_BYTE_COUNT)

    async with remote_owner.client.stream("GET", URL(photo["displayUrl"]).raw_path.decode()):
        os.kill(api_process.pid, signal.SIGTERM)
        await wait_until(lambda: not api_process.is_running)

    assert "timeout graceful shutdown exceeded" in api_process.log
