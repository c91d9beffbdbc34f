import asyncio
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import update

from app.clock import get_current_time
from app.models.stories.story import Story
from app.unit_of_work import open_unit_of_work
from dev.demo.photos import upload_photo
from dev.household import DemoUserName, Household


class DemoStory(NamedTuple):
    """Each text is an (English, French) pair. captions is keyed by photo name."""

    author_name: DemoUserName
    age: timedelta
    title: tuple[str, str]
    captions: dict[str, tuple[str, str]]


STORIES = [
    DemoStory(
        "marc",
        timedelta(days=9),
        ("Our trip to New York", "Notre voyage à New York"),
        {
            "city-night-01": (
                "We walked across the bridge after dinner.",
                "Nous avons traversé le pont à pied après le souper.",
            ),
            "city-night-02": (
                "The view from the last ferry of the night.",
                "La vue depuis le dernier traversier du soir.",
            ),
        },
    ),
    DemoStory(
        "claire",
        timedelta(days=4),
        ("Julie’s new home", "Chez Julie"),
        {
            "couple-moving-03": (
                "Julie and Sam labelled every single box.",
                "Julie et Sam ont étiqueté chaque boîte.",
            ),
            "couple-moving-01": (
                "Your blue vase will go in the kitchen.",
                "Ton vase bleu ira dans la cuisine.",
            ),
            "couple-moving-02": ("Too tired to unpack!", "Trop fatigués pour déballer !"),
        },
    ),
    DemoStory(
        "marc",
        timedelta(days=1),
        ("Theo is five", "Théo a cinq ans"),
        {
            "family-play-02": (
                "Theo opened your present first.",
                "Théo a ouvert ton cadeau en premier.",
            ),
            "family-play-01": (
                "The little blue car has not left his hands since.",
                "Depuis, il ne lâche plus sa petite voiture bleue.",
            ),
        },
    ),
    DemoStory(
        "claire",
        timedelta(hours=2),
        ("Sunday at home", "Un dimanche en famille"),
        {
            "family": (
                "Léa would not let go of Dad all afternoon.",
                "Léa n’a pas lâché son papa de l’après-midi.",
            ),
            "family-play-03": (
                "Then it was Emma’s turn to fly.",
                "Puis ce fut au tour d’Emma de s’envoler.",
            ),
            "family-reading": (
                "We ended with the book you used to read to me.",
                "Nous avons fini avec le livre que tu me lisais.",
            ),
        },
    ),
]


async def seed_story(household: Household, story: DemoStory) -> None:
    client = household.get_client(story.author_name)
    album_id = str(uuid4())
    shared_fields = {
        "title": household.select_text(*story.title),
        "updatedAt": (get_current_time() - story.age).isoformat(),
    }
    await client.put(f"/albums/{album_id}", json={**shared_fields, "source": "group"})
    slides = [
        {
            "mediaItemId": await upload_photo(client, f"/albums/{album_id}/media", photo_name),
            "caption": household.select_text(*caption),
        }
        for photo_name, caption in story.captions.items()
    ]
    await client.put(
        f"/stories/{uuid4()}",
        json={
            **shared_fields,
            "albumId": album_id,
            "mode": "photo",
            "narration": "",
            "featured": True,
            "slides": slides,
        },
    )


async def seed_demo_data(household: Household) -> None:
    await asyncio.gather(*(seed_story(household, story) for story in STORIES))
    # The API stamps published_at with the current time, which would make every story today's.
    async with open_unit_of_work(household.runtime) as unit_of_work:
        await unit_of_work.session.execute(
            update(Story)
            .where(Story.group_id == household.group_id)
            .values(published_at=Story.updated_at)
        )
