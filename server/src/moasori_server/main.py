"""Production entry of the API: `uvicorn moasori_server.main:app`."""

from moasori_server.app import create_app
from moasori_server.settings import Settings

app = create_app(Settings())
