import asyncio
import json
from contextlib import nullcontext
from http import HTTPStatus
from tempfile import SpooledTemporaryFile
from typing import Annotated, BinaryIO, cast

from fastapi import APIRouter, Header, Request, UploadFile
from pydantic import ValidationError

from app.errors import UnprocessableError
from app.routes.body_limit import begin_upload
from app.routes.dependencies import CurrentUnitOfWork
from app.schemas.base import convert_validation_errors
from app.schemas.messages.webhook import MessageDeliveryRequest
from app.services.messages import delivery_service, webhook_signature

MAX_WEBHOOK_BODY_BYTES = 16 * 1024**2
# A delivery holds about three copies of its body, so larger ones are spooled and serialized.
MAX_UNQUEUED_BODY_BYTES = 2 * 1024**2

# The body is parsed only after its signature is verified, so it is not a parameter of the route.
DELIVERY_OPENAPI_EXTRA = {
    "requestBody": {
        "required": True,
        "content": {"application/json": {"schema": MessageDeliveryRequest.model_json_schema()}},
    }
}

large_delivery_lock = asyncio.Lock()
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
    with SpooledTemporaryFile(MAX_UNQUEUED_BODY_BYTES) as spool:
        body = UploadFile(cast(BinaryIO, spool))
        async for chunk in request.stream():
            await body.write(chunk)
        async with large_delivery_lock if spool.tell() > MAX_UNQUEUED_BODY_BYTES else nullcontext():
            await body.seek(0)
            content = await body.read()
            settings = unit_of_work.settings
            webhook_signature.require_valid_signature(settings, timestamp, content, signature)
            await delivery_service.deliver_message(unit_of_work, _parse_delivery(content))


def _parse_delivery(content: bytes) -> MessageDeliveryRequest:
    try:
        # model_validate_json would refuse the whole document for one lone surrogate.
        return MessageDeliveryRequest.model_validate(json.loads(content))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
    except (ValueError, RecursionError) as error:
        raise UnprocessableError("validation_failed", "body is not UTF-8 JSON") from error
