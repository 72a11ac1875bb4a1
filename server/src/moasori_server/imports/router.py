import asyncio
from contextlib import suppress

from fastapi import APIRouter, Depends, HTTPException, Request, WebSocket, status
from starlette.datastructures import UploadFile
from starlette.websockets import WebSocketDisconnect

from moasori_server.database import UNAVAILABLE_ERRORS
from moasori_server.dependencies import SessionDependency, SettingsDependency, open_session
from moasori_server.imports.errors import ExportTooLargeError, InvalidExportError
from moasori_server.imports.schemas import ImportListResponse, ImportResponse
from moasori_server.imports.service import list_imports, start_import
from moasori_server.operators.dependencies import (
    OperatorDependency,
    find_operator,
    require_operator,
)
from moasori_server.settings import Settings

MAX_UPLOAD_BYTES = 500 * 1000**2
MULTIPART_OVERHEAD_BYTES = 4096
POLL_INTERVAL_SECONDS = 0.5

router = APIRouter(prefix="/imports")


@router.get("", dependencies=[Depends(require_operator)])
async def get_imports(
    session: SessionDependency, settings: SettingsDependency
) -> ImportListResponse:
    return await list_imports(session, settings)


@router.post(
    "",
    status_code=status.HTTP_202_ACCEPTED,
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_export(
    request: Request,
    operator: OperatorDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ImportResponse:
    # FastAPI would spool a declared UploadFile parameter to disk before checking the operator.
    async with request.form(max_files=1, max_fields=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile) or not upload.filename or not upload.size:
            raise HTTPException(
                status.HTTP_422_UNPROCESSABLE_CONTENT, "The file is missing or empty."
            )
        try:
            record = await start_import(
                session,
                settings=settings,
                celery=request.app.state.celery,
                source=upload.file,
                file_name=upload.filename,
                operator_email=operator.email,
            )
        except ExportTooLargeError as error:
            raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, str(error)) from error
        except InvalidExportError as error:
            raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, str(error)) from error
    return ImportResponse.model_validate(record)


async def send_import_changes(websocket: WebSocket, settings: Settings) -> None:
    """Send the list whenever it changes, until the operator's sign-in ends."""
    sent_imports = None
    while await find_operator(websocket) is not None:
        async with open_session(websocket) as session:
            imports = await list_imports(session, settings)
        if imports != sent_imports:
            await websocket.send_text(imports.model_dump_json())
            sent_imports = imports
        # The client sends nothing: receiving only detects its disconnection.
        with suppress(TimeoutError):
            await asyncio.wait_for(websocket.receive_text(), POLL_INTERVAL_SECONDS)


@router.websocket("/live")
async def stream_imports(websocket: WebSocket, settings: SettingsDependency) -> None:
    # Progress is polled from MySQL, so any API process can serve the socket.
    with suppress(WebSocketDisconnect):
        try:
            if await find_operator(websocket) is not None:
                await websocket.accept()
                await send_import_changes(websocket, settings)
        except UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
