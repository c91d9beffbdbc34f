"""Reads API responses and exports in the form that expected.json stores."""

import hashlib
import io
import json
import zipfile

SIGNED_URL_MARKER = "&signature="


def compute_digest(content):
    return f"sha256:{hashlib.sha256(content).hexdigest()}"


async def replace_media_urls(client, value):
    """Replace each signed URL in a JSON value with the digest of the file that it serves."""
    if isinstance(value, dict):
        return {key: await replace_media_urls(client, child) for key, child in value.items()}
    if isinstance(value, list):
        return [await replace_media_urls(client, child) for child in value]
    if isinstance(value, str) and SIGNED_URL_MARKER in value:
        return compute_digest((await client.get(value)).raise_for_status().content)
    return value


async def fetch_response(client, path):
    return await replace_media_urls(client, (await client.get(path)).raise_for_status().json())


async def fetch_export(client):
    """Map each file name in the archive to its parsed JSON, or to the digest of its media."""
    response = (await client.get("/group/export")).raise_for_status()
    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        return {
            name: (json.loads if name.endswith(".json") else compute_digest)(archive.read(name))
            for name in archive.namelist()
        }


def omit_added_keys(value, expected):
    """Return value without the keys that expected lacks, at any depth."""
    if isinstance(value, dict) and isinstance(expected, dict):
        return {key: omit_added_keys(value[key], expected[key]) for key in expected if key in value}
    if isinstance(value, list) and isinstance(expected, list) and len(value) == len(expected):
        return list(map(omit_added_keys, value, expected))
    return value
