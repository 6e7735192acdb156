"""Request dependencies for authentication."""

import uuid
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from loadstar.accounts.mailer import Mailer
from loadstar.accounts.models import User
from loadstar.accounts.tokens import authenticate_token
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.errors import UnauthorizedError
from loadstar.core.settings import AppSettings

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(
    token: BearerToken, db: DatabaseSession, settings: AppSettings, now: Now
) -> User:
    return authenticate_token(db, settings, token, now)


async def get_current_user_id(
    token: BearerToken, database: AppDatabase, settings: AppSettings, now: Now
) -> uuid.UUID:
    """Ends its transaction, for a route that must hold no connection while it processes a file."""
    async with database.open_transaction() as db:
        user = await run_in_threadpool(authenticate_token, db, settings, token, now)
        return user.id


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.services.mailer
    return mailer


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentUserId = Annotated[uuid.UUID, Depends(get_current_user_id)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
ClientHost = Annotated[str, Depends(get_client_host)]
