"""Endpoints for the app's development entries and the end-to-end tests."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime

from dev.fakes import AdjustableClock, ConsoleMailer
from dev.seed import TEST_LOGINS, seed_user_with_history
from loadstar.accounts.schemas import Email, TimeZone, TokenResponse, UserResponse
from loadstar.accounts.service import get_or_create_user
from loadstar.accounts.tokens import issue_token
from loadstar.core.clock import Now
from loadstar.core.database import AppDatabase, DatabaseSession
from loadstar.core.errors import InvalidInputError, NotFoundError
from loadstar.core.schemas import RequestSchema, ResponseSchema
from loadstar.core.settings import AppSettings
from loadstar.jobs.runner import run_due_jobs

TEST_EMAIL_SUFFIX = "@example.com"

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoginResponse(ResponseSchema):
    email: str
    label: str


class SignInRequest(RequestSchema):
    email: Email
    # Applies only when the account is created.
    time_zone: TimeZone = "UTC"
    has_history: bool = False


class CodeResponse(ResponseSchema):
    code: str


class ClockRequest(RequestSchema):
    now: AwareDatetime | None


class ClockResponse(ResponseSchema):
    now: datetime


class JobsResponse(ResponseSchema):
    run_count: int


async def get_adjustable_clock(request: Request) -> AdjustableClock:
    clock: AdjustableClock = request.app.state.services.clock
    return clock


async def get_console_mailer(request: Request) -> ConsoleMailer:
    mailer: ConsoleMailer = request.app.state.services.mailer
    return mailer


@router.get("/logins")
def list_logins() -> list[LoginResponse]:
    return [LoginResponse.model_validate(login) for login in TEST_LOGINS]


@router.post("/sign-in")
def sign_in(
    body: SignInRequest, db: DatabaseSession, settings: AppSettings, now: Now
) -> TokenResponse:
    if not body.email.endswith(TEST_EMAIL_SUFFIX):
        message = f"Use an address that ends in {TEST_EMAIL_SUFFIX}."
        raise InvalidInputError(message, field_errors={"email": message})
    if body.has_history:
        seed_user_with_history(db, body.email, now)
    user = get_or_create_user(db, body.email, body.time_zone, now)
    token = issue_token(db, settings, user, now)
    return TokenResponse(token=token, user=UserResponse.model_validate(user))


@router.get("/codes/latest")
def get_latest_code(
    email: Email, mailer: Annotated[ConsoleMailer, Depends(get_console_mailer)]
) -> CodeResponse:
    if email not in mailer.latest_codes:
        raise NotFoundError(f"No code has been sent to {email}.")
    return CodeResponse(code=mailer.latest_codes[email])


@router.get("/clock")
def get_clock(now: Now) -> ClockResponse:
    return ClockResponse(now=now)


@router.put("/clock")
def set_clock(
    body: ClockRequest, clock: Annotated[AdjustableClock, Depends(get_adjustable_clock)]
) -> ClockResponse:
    clock.set_time(body.now)
    return ClockResponse(now=clock.now())


@router.post("/jobs/run")
def run_jobs(
    database: AppDatabase, clock: Annotated[AdjustableClock, Depends(get_adjustable_clock)]
) -> JobsResponse:
    """Run the due jobs without waiting for the scheduler's next tick."""
    return JobsResponse(run_count=run_due_jobs(database.session_factory, clock))
