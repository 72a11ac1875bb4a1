"""Fixed-window attempt limits, counted in MySQL so that all API processes share them."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import HTTPException, status
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moasori_server.database import get_utc_now
from moasori_server.operators.models import AttemptCounter

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int

    def hash_key(self, subject: str) -> ColumnElement[str]:
        # MySQL's LOWER also selects the account, and unlike str.lower it maps U+0130 to "i".
        return func.sha2(func.lower(f"{self.name}:{subject}"), 256)


ADDRESS_LIMIT = RateLimit("address", max_attempt_count=30)
SIGN_IN_LIMIT = RateLimit("sign-in", max_attempt_count=5)


async def record_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by subject, and raise HTTP 429 if that exceeds limit."""
    now = get_utc_now()
    key_hash = limit.hash_key(subject)
    await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
    # Committing here releases the DELETE's gap locks, on which concurrent inserts would deadlock.
    await session.commit()

    await session.execute(
        insert(AttemptCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=now + WINDOW)
        .on_duplicate_key_update(attempt_count=AttemptCounter.attempt_count + 1)
    )
    counters = await session.execute(
        select(AttemptCounter.attempt_count, AttemptCounter.expires_at).filter_by(key_hash=key_hash)
    )
    attempt_count, expires_at = counters.one()
    await session.commit()

    if attempt_count > limit.max_attempt_count:
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"Exceeded {limit.max_attempt_count} attempts for the {limit.name} limit",
            headers={"Retry-After": str(int((expires_at - now).total_seconds()) + 1)},
        )


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(delete(AttemptCounter).filter_by(key_hash=limit.hash_key(subject)))
    await session.commit()
