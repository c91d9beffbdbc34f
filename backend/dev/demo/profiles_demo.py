from dev.demo.photos import upload_photo
from dev.household import Household

PHOTO_NAMES = {
    "claire": "profile-picture-woman-06",
    "marc": "profile-picture-man-01",
    "rose": "profile-picture-woman-07",
    "julie": "profile-picture-woman-01",
    "paul": "profile-picture-man-02",
    "anne": "profile-picture-woman-02",
    "sophie": "profile-picture-woman-03",
    "emma": "profile-picture-woman-04",
    "lucie": "profile-picture-woman-05",
}


async def seed_demo_data(household: Household) -> None:
    for user_name, account in household.accounts.items():
        await upload_photo(account.client, "/me/photo", PHOTO_NAMES[user_name])
