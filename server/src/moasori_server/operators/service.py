import uuid

from fastapi import BackgroundTasks, Request, Response
from fastapi.security import OAuth2PasswordRequestForm
from fastapi_users import BaseUserManager, InvalidPasswordException, UUIDIDMixin
from fastapi_users.password import PasswordHelper
from fastapi_users.schemas import BaseUserCreate
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from moasori_server.database import create_write_engine
from moasori_server.mail import send_mail
from moasori_server.operators.models import AccessToken, Operator
from moasori_server.operators.rate_limit import (
    ADDRESS_LIMIT,
    SIGN_IN_LIMIT,
    clear_attempts,
    record_attempt,
)
from moasori_server.settings import Settings

MIN_PASSWORD_LENGTH = 12

password_helper = PasswordHelper()


class OperatorManager(UUIDIDMixin, BaseUserManager[Operator, uuid.UUID]):
    """The account rules that the command line and the back office share."""

    def __init__(self, session: AsyncSession) -> None:
        super().__init__(SQLAlchemyUserDatabase(session, Operator), password_helper)
        self.session = session

    async def validate_password(self, password: str, user: BaseUserCreate | Operator) -> None:
        if len(password) < MIN_PASSWORD_LENGTH:
            raise InvalidPasswordException(f"Use at least {MIN_PASSWORD_LENGTH} characters.")


class BackOfficeOperatorManager(OperatorManager):
    """Adds attempt limits and the password reset by mail."""

    reset_password_token_lifetime_seconds = 3600

    def __init__(
        self,
        session: AsyncSession,
        *,
        settings: Settings,
        background_tasks: BackgroundTasks,
        client_address: str,
    ) -> None:
        super().__init__(session)
        self.settings = settings
        self.background_tasks = background_tasks
        self.client_address = client_address
        self.reset_password_token_secret = settings.secret_key

    async def authenticate(self, credentials: OAuth2PasswordRequestForm) -> Operator | None:
        await record_attempt(self.session, ADDRESS_LIMIT, self.client_address)
        await record_attempt(self.session, SIGN_IN_LIMIT, credentials.username)
        return await super().authenticate(credentials)

    async def on_after_login(
        self, user: Operator, request: Request | None = None, response: Response | None = None
    ) -> None:
        await clear_attempts(self.session, SIGN_IN_LIMIT, user.email)

    async def on_after_forgot_password(
        self, user: Operator, token: str, request: Request | None = None
    ) -> None:
        # The token is in the fragment, which reaches no access log. The mail is sent after the
        # response, so that SMTP latency does not reveal which addresses have an account.
        self.background_tasks.add_task(
            send_mail,
            self.settings,
            recipient=user.email,
            subject="Reset your Moasori password",
            body=(
                "Open this link within an hour to choose a new password:\n\n"
                f"{self.settings.back_office_url}#reset={token}\n\n"
                "If you did not ask for it, ignore this message."
            ),
        )

    async def on_after_reset_password(self, user: Operator, request: Request | None = None) -> None:
        await self.session.execute(delete(AccessToken).filter_by(user_id=user.id))
        await self.session.commit()
        await clear_attempts(self.session, SIGN_IN_LIMIT, user.email)


async def create_operator(database_url: str, *, email: str, password: str) -> Operator:
    engine = create_write_engine(database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as session:
            account = BaseUserCreate(email=email, password=password)
            return await OperatorManager(session).create(account)
    finally:
        await engine.dispose()
