from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from moasori_server.back_office import create_back_office
from moasori_server.database import create_read_engine
from moasori_server.definitions.loader import DefinitionsLoader
from moasori_server.definitions.router import router as definitions_router
from moasori_server.errors import add_error_handlers
from moasori_server.health import router as health_router
from moasori_server.settings import Settings


@asynccontextmanager
async def close_connections_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.read_engine.dispose()
    await app.state.back_office.state.write_engine.dispose()
    app.state.back_office.state.celery.close()


def create_learner_api() -> FastAPI:
    """Declare the routes of openapi.json. This needs no settings and no database."""
    app = FastAPI(
        title="Moasori API", version="1.0.0", docs=None, lifespan=close_connections_on_shutdown
    )
    app.include_router(definitions_router)
    app.include_router(health_router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_learner_api()
    app.state.read_engine = create_read_engine(settings.database_url)
    app.state.definitions_loader = DefinitionsLoader(app.state.read_engine)
    app.state.back_office = create_back_office(settings)
    app.mount("/operator", app.state.back_office)
    return app
