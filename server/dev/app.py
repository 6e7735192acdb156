"""The production application with development services, routes and CORS."""

from pydantic import PositiveInt, SecretStr
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.databases import DEFAULT_DATABASE_URL
from dev.fakes import AdjustableClock, ConsoleMailer
from dev.routes import router as dev_router
from dev.sample_estimator import SampleEstimator
from loadstar.app import Services, create_app
from loadstar.core.settings import Settings
from loadstar.vision.litert_estimator import load_estimator

# The browser preview runs on loopback, on a port that the end-to-end tests can choose.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    # A constant, so that tokens stay valid across restarts.
    secret_key: SecretStr = SecretStr("insecure-secret-key-for-development-only")
    code_request_limit_per_address: PositiveInt = 100_000
    code_request_limit_per_client: PositiveInt = 100_000


def create_dev_app(settings: Settings | None = None, *, should_run_jobs: bool = True) -> ASGIApp:
    settings = settings or DevSettings()
    services = Services(
        clock=AdjustableClock(),
        mailer=ConsoleMailer(),
        photo_estimator=load_estimator(settings.model_directory) or SampleEstimator(),
    )
    app = create_app(settings, services, should_run_jobs=should_run_jobs)
    app.include_router(dev_router)
    # Wrapping the application, unlike add_middleware, also adds the headers to 500 responses.
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
