"""Development ASGI entry point: uvicorn dev.main:app."""

from fastapi.middleware.cors import CORSMiddleware

from app.application import build_app
from app.config import Settings
from dev.gateways import build_dev_gateways
from dev.routes import router

settings = Settings()
app = build_app(settings, build_dev_gateways(settings))
app.include_router(router)
# Only the browser preview needs CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
