"""The operator's page and its API, an application apart from the learner's API."""

from collections.abc import Awaitable, Callable
from pathlib import Path

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request, Response, status
from fastapi.requests import HTTPConnection
from fastapi.staticfiles import StaticFiles

from moasori_server.database import create_write_engine
from moasori_server.dependencies import SettingsDependency
from moasori_server.errors import add_error_handlers
from moasori_server.imports.router import router as imports_router
from moasori_server.imports.tasks import create_celery
from moasori_server.operators.router import create_operators_router
from moasori_server.settings import Settings

STATIC_DIRECTORY = Path(__file__).parent / "static"
# The upload route sets its own limit.
MAX_BODY_BYTES = 16 * 1024
RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "X-Content-Type-Options": "nosniff",
}


async def require_same_origin(connection: HTTPConnection, settings: SettingsDependency) -> None:
    """Refuse other ports and subdomains, to which a browser does send a SameSite cookie."""
    origin = connection.headers.get("origin")
    allowed_origins = (
        str(settings.public_url).rstrip("/"),
        f"{settings.public_url.scheme}://{connection.headers.get('host')}",
    )
    if origin is not None and origin not in allowed_origins:
        raise HTTPException(status.HTTP_403_FORBIDDEN, f"Origin {origin} is not PUBLIC_URL")


async def add_response_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    response.headers.update(RESPONSE_HEADERS)
    return response


def create_back_office(settings: Settings) -> FastAPI:
    app = FastAPI(openapi_url=None, max_body_size=MAX_BODY_BYTES)
    app.state.settings = settings
    app.state.write_engine = create_write_engine(settings.database_url)
    app.state.celery = create_celery(settings)
    app.middleware("http")(add_response_headers)
    add_error_handlers(app)

    api = APIRouter(prefix="/api", dependencies=[Depends(require_same_origin)])
    api.include_router(create_operators_router(settings))
    api.include_router(imports_router)
    app.include_router(api)
    app.mount("/", StaticFiles(directory=STATIC_DIRECTORY, html=True))
    return app
