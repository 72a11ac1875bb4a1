import uuid
from datetime import datetime

from fastapi_users_db_sqlalchemy import SQLAlchemyBaseUserTableUUID
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyBaseAccessTokenTable
from fastapi_users_db_sqlalchemy.generics import GUID
from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from moasori_server.database import Base


class Operator(SQLAlchemyBaseUserTableUUID, Base):
    __tablename__ = "operators"


class AccessToken(SQLAlchemyBaseAccessTokenTable[uuid.UUID], Base):
    __tablename__ = "access_tokens"

    user_id: Mapped[uuid.UUID] = mapped_column(
        GUID, ForeignKey(Operator.__table__.c.id, ondelete="cascade")
    )


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
