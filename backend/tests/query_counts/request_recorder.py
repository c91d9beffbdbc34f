"""Records the duration and the query count of each request that an app serves."""

import time
from dataclasses import dataclass

from fastapi import FastAPI
from sqlalchemy import event
from starlette.types import ASGIApp, Receive, Scope, Send


@dataclass(frozen=True)
class RequestSample:
    operation_id: str
    query_count: int
    duration_ms: float


class RequestRecorder:
    """Requests must not overlap, because one counter serves all of them."""

    def __init__(self, app: FastAPI) -> None:
        self._samples: list[RequestSample] = []
        self._query_count = 0
        app.add_middleware(self._wrap_app)
        engine = app.state.runtime.engine.sync_engine
        event.listen(engine, "before_cursor_execute", self._count_query)

    def drain_samples(self) -> list[RequestSample]:
        samples, self._samples = self._samples, []
        return samples

    def _count_query(self, *_arguments: object) -> None:
        self._query_count += 1

    def _wrap_app(self, app: ASGIApp) -> ASGIApp:
        async def record_request(scope: Scope, receive: Receive, send: Send) -> None:
            self._query_count = 0
            start_time = time.perf_counter()
            await app(scope, receive, send)
            duration_ms = (time.perf_counter() - start_time) * 1000
            self._samples.append(RequestSample(scope["route"].name, self._query_count, duration_ms))

        return record_request
