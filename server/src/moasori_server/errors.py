import logging

from fastapi import FastAPI, Request, status
from fastapi.responses import JSONResponse
from starlette.requests import ClientDisconnect

from moasori_server.database import UNAVAILABLE_ERRORS

logger = logging.getLogger(__name__)


async def handle_unavailable_database(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable for %s: %r", request.url.path, error)
    return JSONResponse(
        {"detail": "Database unavailable"},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": "5", "Cache-Control": "no-store"},
    )


async def handle_client_disconnect(_request: Request, _error: Exception) -> JSONResponse:
    """Treat a cancelled upload as a client error, so that it logs no traceback."""
    return JSONResponse({"detail": "Incomplete request body"}, status.HTTP_400_BAD_REQUEST)


def add_error_handlers(app: FastAPI) -> None:
    app.add_exception_handler(ClientDisconnect, handle_client_disconnect)
    for error_type in UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_unavailable_database)
