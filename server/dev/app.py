"""The API as the dev entry serves it: open to the LAN, except for the back office."""

from ipaddress import ip_address

from fastapi import FastAPI, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.requests import HTTPConnection
from fastapi.responses import PlainTextResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from moasori_server.app import create_app
from moasori_server.settings import Settings


def is_loopback_connection(connection: HTTPConnection) -> bool:
    # The Host check stops a web page that has rebound its own name to 127.0.0.1.
    return (
        connection.client is not None
        and ip_address(connection.client.host).is_loopback
        and connection.url.hostname in ("127.0.0.1", "localhost")
    )


class LoopbackOnlyMiddleware:
    """Keeps the test operator's published password useless to other machines."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if is_loopback_connection(HTTPConnection(scope)):
            await self.app(scope, receive, send)
            return
        refusal = PlainTextResponse(
            "In development the back office answers on 127.0.0.1 only.", status.HTTP_403_FORBIDDEN
        )
        await refusal(scope, receive, send)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings)
    app.state.back_office.add_middleware(LoopbackOnlyMiddleware)
    # The app's browser preview runs on another port. Cookies are not allowed across origins.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_headers=["*"])
    return app
