"""An album that two members filled, with an upload link and guest photos to review."""

import asyncio
from uuid import uuid4

from app.clock import get_current_time
from dev.demo.photos import read_photo, upload_photo
from dev.household import DemoUserName, Household

UPLOADER_BY_PHOTO_NAME: dict[str, DemoUserName] = {
    "city-day-01": "claire",
    "coffeeshop": "claire",
    "architecture": "marc",
    "skyline": "marc",
    "senior-coffee": "claire",
}
GUEST_PHOTO_NAMES = ("friends", "city-day-02")


async def seed_demo_data(household: Household) -> None:
    client = household.get_client("claire")
    album_path = f"/albums/{uuid4()}"
    await client.put(
        album_path,
        json={
            "title": household.select_text("A day in town", "Sortie en ville"),
            "source": "group",
            "updatedAt": get_current_time().isoformat(),
        },
    )
    await asyncio.gather(
        *(
            upload_photo(household.get_client(user_name), f"{album_path}/media", photo_name)
            for photo_name, user_name in UPLOADER_BY_PHOTO_NAME.items()
        )
    )

    link = (await client.post(f"{album_path}/upload-links")).json()
    link_token = link["url"].partition("#")[2]
    for photo_name in GUEST_PHOTO_NAMES:
        await client.post(
            "/guest/photos",
            headers={"Authorization": f"Bearer {link_token}"},
            params={"guestName": "Julie"},
            data={"id": str(uuid4())},
            files={"file": read_photo(photo_name)},
        )
