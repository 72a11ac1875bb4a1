import uuid
from typing import Annotated

from fastapi import BackgroundTasks, Depends, HTTPException, Request, status
from fastapi.requests import HTTPConnection
from fastapi_users.authentication.strategy import DatabaseStrategy
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyAccessTokenDatabase

from moasori_server.dependencies import SessionDependency, SettingsDependency, open_session
from moasori_server.operators.models import AccessToken, Operator
from moasori_server.operators.rate_limit import ADDRESS_LIMIT, record_attempt
from moasori_server.operators.service import BackOfficeOperatorManager, OperatorManager

COOKIE_NAME = "moasori_operator"
TOKEN_LIFETIME_SECONDS = 12 * 3600


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_operator_manager(
    request: Request,
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
) -> BackOfficeOperatorManager:
    return BackOfficeOperatorManager(
        session,
        settings=settings,
        background_tasks=background_tasks,
        client_address=get_client_address(request),
    )


def get_token_strategy(
    session: SessionDependency,
) -> DatabaseStrategy[Operator, uuid.UUID, AccessToken]:
    return DatabaseStrategy(
        SQLAlchemyAccessTokenDatabase(session, AccessToken), TOKEN_LIFETIME_SECONDS
    )


async def find_operator(connection: HTTPConnection) -> Operator | None:
    """Resolve the cookie of a request or a WebSocket, without holding a database connection."""
    async with open_session(connection) as session:
        operator = await get_token_strategy(session).read_token(
            connection.cookies.get(COOKIE_NAME), OperatorManager(session)
        )
    return operator if operator is not None and operator.is_active else None


async def require_operator(connection: HTTPConnection) -> Operator:
    operator = await find_operator(connection)
    if operator is None:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED, "Missing or expired operator cookie")
    return operator


async def limit_attempts_by_address(request: Request, session: SessionDependency) -> None:
    await record_attempt(session, ADDRESS_LIMIT, get_client_address(request))


OperatorDependency = Annotated[Operator, Depends(require_operator)]
