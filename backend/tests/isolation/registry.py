"""What a file in cases/ uses to declare its routes. cases/accounts.py is an example."""

import re
from collections.abc import Callable
from dataclasses import dataclass

# Use it as a title or other text in the other group's rows: no response may include it.
PRIVATE_TEXT = "Private to the other group"


def normalize_operation(operation):
    """Drop parameter names, so that "GET /stories/{id}" equals "GET /stories/{story_id}"."""
    return re.sub(r"\{\w+\}", "{}", operation)


@dataclass(frozen=True)
class IsolationCase:
    operation: str
    expected_status: int
    build_request: Callable
    check_response: Callable | None


class IsolationCases:
    def __init__(self):
        self.cases = []
        self.public_operations = set()

    def allow_public(self, *operations):
        """Declare operations, such as "GET /health", that answer without a token by design."""
        self.public_operations.update(map(normalize_operation, operations))

    def register(self, operation, expected_status, check_response=None):
        """Decorate async build_request(scenario), which returns an unsent httpx request.

        It creates data in scenario.other, and builds the request with which a member of
        scenario.caller would read, change or reference that data. check_response(response) asserts
        what ids and PRIVATE_TEXT cannot show, such as a count.
        """

        def register_case(build_request):
            self.cases.append(
                IsolationCase(
                    normalize_operation(operation), expected_status, build_request, check_response
                )
            )
            return build_request

        return register_case
