import secrets
from collections.abc import Iterable, Set
from typing import Protocol

import phonenumbers

from app.phone_numbers import is_valid_number, normalize_number

MESSAGING_COUNTRIES = ("CA", "GB", "US")


class NumberProvider(Protocol):
    async def find_available_number(
        self, country: str, unavailable_numbers: Set[str], preferred_numbers: Set[str]
    ) -> str | None:
        """Return an E.164 number of country, from preferred_numbers if possible, or None."""


class PoolNumberProvider:
    """Chooses among the numbers that the operator owns."""

    def __init__(self, pool: Iterable[str]) -> None:
        self._countries_by_number = dict(map(_parse_pool_entry, pool))

    async def find_available_number(
        self, country: str, unavailable_numbers: Set[str], preferred_numbers: Set[str]
    ) -> str | None:
        available_numbers = {
            number
            for number, number_country in self._countries_by_number.items()
            if number_country == country and number not in unavailable_numbers
        }
        candidates = list(available_numbers & preferred_numbers or available_numbers)
        # The first candidate would usually be the one whose withholding ended last.
        return secrets.choice(candidates) if candidates else None


def _parse_pool_entry(entry: str) -> tuple[str, str]:
    number = normalize_number(entry)
    if is_valid_number(number):
        country = phonenumbers.region_code_for_number(phonenumbers.parse(number))
        if country in MESSAGING_COUNTRIES:
            return number, country
    raise ValueError(
        f"PHONE_NUMBER_POOL entry {entry!r} must be a number of one of {MESSAGING_COUNTRIES} "
        "with its country code, such as +15145550100"
    )
