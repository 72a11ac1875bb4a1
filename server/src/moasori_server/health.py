from typing import Literal

from fastapi import APIRouter, Request, status
from pydantic import BaseModel
from sqlalchemy import select

from moasori_server.database import read_rows
from moasori_server.schemas import ErrorResponse

router = APIRouter()


class Health(BaseModel):
    status: Literal["ok"]


@router.get(
    "/health",
    operation_id="getHealth",
    responses={status.HTTP_503_SERVICE_UNAVAILABLE: {"model": ErrorResponse}},
)
async def get_health(request: Request) -> Health:
    await read_rows(request.app.state.read_engine, select(1))
    return Health(status="ok")
