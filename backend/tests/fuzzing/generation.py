"""Generates the inputs of an OpenAPI operation, as {"path", "query", "headers", "body"}."""

import os
import re
from collections import defaultdict
from contextlib import suppress
from uuid import UUID

from fastapi.encoders import jsonable_encoder
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))
# schemathesis also adds fields with random names, which the server ignores.
FIELD_NAME_PATTERN = re.compile(r"[A-Za-z][A-Za-z_-]+")
EXTREME_TEXTS = ["", " ", "a\x00b", "\ud800", "a\r\nb", "%_\\'\"<{{", "👵\u202e", "9" * 5000]
EXTREME_DATES = [
    f"{date}{time}"
    for date in ("0001-01-01", "1900-01-01", "2027-02-29", "2200-12-31", "9999-12-31")
    for time in ("", "T23:59:59.999999", "T00:00:00+23:59", "T23:59:59-23:59")
]
EXTREME_NUMBERS = [-1, 0, 2**31, 2**63, -(10**30), 10**99, 1e308, float("inf"), float("nan")]


def generate_inputs(operation, generation_mode):
    inputs = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode))
    def collect_input(case):
        # A generated token would replace the real one, and every response would be 401.
        case.headers.pop("Authorization", None)
        inputs.append(
            {
                "path": case.path_parameters,
                "query": case.query,
                "headers": dict(case.headers),
                "body": case.body if case.media_type else None,
            }
        )

    # An operation whose parameters accept every value has no negative case.
    ignored_errors = [Unsatisfiable] if generation_mode is GenerationMode.NEGATIVE else []
    with suppress(*ignored_errors):
        collect_input()
    return inputs


def generate_mutations(value):
    """Yield copies of value in which one leaf is replaced by one extreme value."""
    match value:
        case dict():
            for key in filter(FIELD_NAME_PATTERN.fullmatch, value):
                yield from (value | {key: mutation} for mutation in generate_mutations(value[key]))
        case [first_item, *other_items]:
            yield [first_item, first_item]
            yield from ([mutation, *other_items] for mutation in generate_mutations(first_item))
        case bool():
            yield not value
        case int() | float():
            yield from EXTREME_NUMBERS
        case str() if is_uuid(value):
            yield from (str(UUID(int=0)), "\x00")
        case str() if value[:4].isdigit() and value[4:5] == "-":
            yield from (*EXTREME_DATES, 2**63)
        case str():
            yield from EXTREME_TEXTS


def is_uuid(value):
    try:
        return bool(UUID(value))
    except ValueError:
        return False


class StoredValues:
    """Puts values from the database into an input, so that it passes lookups and validators."""

    def __init__(self, rows, overrides):
        self._overrides = overrides
        self._values_by_column = defaultdict(list)
        self._ids_by_table = defaultdict(list)
        for row in jsonable_encoder(rows):
            for column, value in row.items():
                if column == "id":
                    self._ids_by_table[row["table"]].append(value)
                elif value is not None and not isinstance(value, dict):
                    self._values_by_column[column].append(value)

    def substitute_values(self, value, random, probability, name=""):
        """Replace each id and, with probability, each other leaf that is named after a column."""
        if name in self._overrides:
            return self._overrides[name]
        if isinstance(value, dict):
            return {
                key: self.substitute_values(child, random, probability, to_snake(key))
                for key, child in value.items()
            }
        if isinstance(value, list):
            item_name = name.removesuffix("s")
            return [self.substitute_values(item, random, probability, item_name) for item in value]
        candidates = self._values_by_column[name]
        if name.endswith("_id") and value is not None:
            return random.choice(candidates or self._find_ids(name) or [value])
        return random.choice(candidates) if candidates and random.random() < probability else value

    def _find_ids(self, name):
        """For link_id, return the ids of upload_links."""
        stem = name.removesuffix("_id")
        return [id_ for table, ids in self._ids_by_table.items() if stem in table for id_ in ids]
