import uuid

from fastapi import APIRouter, Depends
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, CookieTransport

from moasori_server.operators.dependencies import (
    COOKIE_NAME,
    TOKEN_LIFETIME_SECONDS,
    OperatorDependency,
    get_operator_manager,
    get_token_strategy,
    limit_attempts_by_address,
)
from moasori_server.operators.models import Operator
from moasori_server.operators.schemas import OperatorResponse
from moasori_server.settings import Settings


async def get_current_operator(operator: OperatorDependency) -> OperatorResponse:
    return OperatorResponse(email=operator.email)


def create_operators_router(settings: Settings) -> APIRouter:
    """Route sign-in, sign-out and the password reset. There is no registration route."""
    transport = CookieTransport(
        cookie_name=COOKIE_NAME,
        cookie_max_age=TOKEN_LIFETIME_SECONDS,
        cookie_path="/operator",
        cookie_secure=settings.public_url.scheme == "https",
        cookie_samesite="strict",
    )
    backend = AuthenticationBackend("cookie", transport, get_token_strategy)
    accounts = FastAPIUsers[Operator, uuid.UUID](get_operator_manager, [backend])

    router = APIRouter()
    router.include_router(accounts.get_auth_router(backend))
    router.include_router(
        accounts.get_reset_password_router(), dependencies=[Depends(limit_attempts_by_address)]
    )
    router.add_api_route("/me", get_current_operator)
    return router
