from collections.abc import Set

# Two more digits complete a number that regulators reserve for fiction.
FICTIONAL_PREFIXES = {
    "CA": [f"+1{area_code}55501" for area_code in (438, 450, 418, 613, 416, 604, 403, 902)],
    "US": [f"+1{area_code}55501" for area_code in (202, 212, 312, 415)],
    "GB": [f"+442079460{digit}" for digit in range(10)],
}


class FictionalNumberProvider:
    async def find_available_number(
        self, country: str, unavailable_numbers: Set[str], preferred_numbers: Set[str]
    ) -> str | None:
        prefixes = FICTIONAL_PREFIXES[country]
        numbers = (f"{prefix}{suffix:02}" for prefix in prefixes for suffix in range(100))
        available_numbers = [number for number in numbers if number not in unavailable_numbers]
        return max(available_numbers, key=lambda number: number in preferred_numbers, default=None)
