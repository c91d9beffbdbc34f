from random import Random

from schemathesis import GenerationMode

from tests.fuzzing.generation import (
    EXAMPLE_COUNT,
    StoredValues,
    generate_inputs,
    generate_mutations,
)
from tests.isolation.snapshot import fetch_all_rows

MAX_MUTATION_COUNT = 10 * EXAMPLE_COUNT


def list_operations(schema):
    return [result.ok() for result in schema.get_all_operations()]


async def fuzz_operation(runtime, operation, send_input, overrides):
    """Send valid inputs, then mutations of the fullest accepted one, then invalid inputs.

    send_input asserts on the response, and returns whether the server accepted the input. overrides
    maps a field's snake_case name to the value that it always takes in a valid input.
    Returns whether any valid input was accepted.
    """
    stored_values = StoredValues(await fetch_all_rows(runtime.engine), overrides)
    random = Random(operation.label)
    valid_inputs = [
        stored_values.substitute_values(generated_input, random, probability)
        for generated_input in generate_inputs(operation, GenerationMode.POSITIVE)
        for probability in (1, 0.5)
    ]
    valid_inputs = list({repr(value): value for value in valid_inputs}.values())
    accepted_inputs = [value for value in valid_inputs if await send_input(value)]
    mutations = max(
        (list(generate_mutations(value)) for value in accepted_inputs or valid_inputs), key=len
    )
    mutations = random.sample(mutations, min(len(mutations), MAX_MUTATION_COUNT))
    for value in (*mutations, *generate_inputs(operation, GenerationMode.NEGATIVE)):
        await send_input(value)
    return bool(accepted_inputs)
