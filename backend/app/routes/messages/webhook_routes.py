import json
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Request
from pydantic import ValidationError

from app.errors import UnprocessableError
from app.routes.body_limit import begin_upload
from app.routes.dependencies import CurrentUnitOfWork
from app.schemas.base import convert_validation_errors
from app.schemas.messages.webhook import MessageDeliveryRequest
from app.services.messages import delivery_service, webhook_signature

MAX_WEBHOOK_BODY_BYTES = 16 * 1024**2

# The body is parsed only after its signature is verified, so it is not a parameter of the route.
DELIVERY_OPENAPI_EXTRA = {
    "requestBody": {
        "required": True,
        "content": {"application/json": {"schema": MessageDeliveryRequest.model_json_schema()}},
    }
}

router = APIRouter(tags=["messages"])


@router.post(
    "/webhooks/messages", status_code=HTTPStatus.NO_CONTENT, openapi_extra=DELIVERY_OPENAPI_EXTRA
)
async def receive_message(
    request: Request,
    unit_of_work: CurrentUnitOfWork,
    timestamp: Annotated[int, Header(alias="Veranda-Timestamp")],
    signature: Annotated[str, Header(alias="Veranda-Signature")],
) -> None:
    """Accept a text or photo message from the operator's SMS gateway."""
    webhook_signature.require_recent_timestamp(timestamp)
    await begin_upload(request, unit_of_work, MAX_WEBHOOK_BODY_BYTES)
    content = await request.body()
    webhook_signature.require_valid_signature(unit_of_work.settings, timestamp, content, signature)
    await delivery_service.deliver_message(unit_of_work, _parse_delivery(content))


def _parse_delivery(content: bytes) -> MessageDeliveryRequest:
    try:
        # model_validate_json would refuse the whole document for one lone surrogate.
        return MessageDeliveryRequest.model_validate(json.loads(content))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
    except (ValueError, RecursionError) as error:
        raise UnprocessableError("validation_failed", "body is not UTF-8 JSON") from error
