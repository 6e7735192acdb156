"""Authentication for routes that must hold no connection while they process an image."""

import uuid
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool

from loadstar.accounts.dependencies import BearerToken
from loadstar.accounts.tokens import authenticate_token
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase
from loadstar.core.settings import AppSettings


async def get_current_user_id(
    token: BearerToken, database: AppDatabase, settings: AppSettings, now: Now
) -> uuid.UUID:
    async with database.open_transaction() as db:
        user = await run_in_threadpool(authenticate_token, db, settings, token, now)
        return user.id


CurrentUserId = Annotated[uuid.UUID, Depends(get_current_user_id)]
