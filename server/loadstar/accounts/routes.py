"""Endpoints for sign-in and the current user."""

from fastapi import APIRouter, status
from fastapi.concurrency import run_in_threadpool

from loadstar.accounts import sign_in, time_zones, tokens
from loadstar.accounts.dependencies import AppMailer, BearerToken, ClientHost, CurrentUser
from loadstar.accounts.schemas import (
    CodeRequest,
    TokenRequest,
    TokenResponse,
    UserResponse,
    UserUpdateRequest,
)
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.settings import AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(
    body: CodeRequest,
    client_host: ClientHost,
    database: AppDatabase,
    mailer: AppMailer,
    settings: AppSettings,
    now: Now,
) -> None:
    """Email a six-digit sign-in code."""
    # The transaction ends before sending, so a slow SMTP server holds no database connection.
    async with database.open_transaction() as db:
        code = await run_in_threadpool(
            sign_in.start_sign_in, db, settings, body.email, client_host, now
        )
    await mailer.send_sign_in_code(body.email, code)


@router.post("/auth/token")
def create_token(
    body: TokenRequest, db: DatabaseSession, settings: AppSettings, now: Now
) -> TokenResponse:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    return sign_in.complete_sign_in(db, settings, body, now)


@router.delete("/auth/token", status_code=status.HTTP_204_NO_CONTENT)
def revoke_token(token: BearerToken, db: DatabaseSession, settings: AppSettings) -> None:
    """Revoke the request's bearer token. Revoking it again also succeeds."""
    tokens.revoke_token(db, settings, token)


@router.get("/me")
def get_user(user: CurrentUser) -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_user(body: UserUpdateRequest, user: CurrentUser, db: DatabaseSession) -> UserResponse:
    """Change the time zone that defines the user's calendar days."""
    time_zones.set_time_zone(db, user, body.time_zone)
    return UserResponse.model_validate(user)
