from fastapi import FastAPI

from moasori_server import health
from moasori_server.definitions.router import router as definitions_router


def create_public_api() -> FastAPI:
    app = FastAPI(title="Moasori API", version="1.0.0", docs_url=None, redoc_url=None)
    app.include_router(definitions_router)
    app.include_router(health.router)
    return app
