"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.middleware.gzip import GZipMiddleware

from loadstar.account_data.routes import router as account_data_router
from loadstar.accounts.mailer import Mailer
from loadstar.accounts.routes import router as accounts_router
from loadstar.coach.memory_routes import router as memory_router
from loadstar.coach.routes import router as coach_router
from loadstar.core.body_limit import BodyLimitMiddleware
from loadstar.core.clock import Clock
from loadstar.core.database import Database
from loadstar.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from loadstar.core.health import router as health_router
from loadstar.core.request_log import RequestLogMiddleware
from loadstar.core.settings import Settings
from loadstar.events.hub import EventHub
from loadstar.events.routes import router as events_router
from loadstar.exercises.routes import router as exercises_router
from loadstar.foods.routes import router as foods_router
from loadstar.imports.routes import router as imports_router
from loadstar.jobs.scheduler import JobScheduler
from loadstar.media.progress_photos.routes import router as progress_photos_router
from loadstar.media.routes import router as media_router
from loadstar.nutrition.meals.routes import router as meals_router
from loadstar.nutrition.parsing.routes import router as meal_parsing_router
from loadstar.nutrition.plans.routes import router as meal_plans_router
from loadstar.nutrition.targets.routes import router as targets_router
from loadstar.onboarding.routes import router as onboarding_router
from loadstar.phases.routes import router as phases_router
from loadstar.profiles.routes import router as profiles_router
from loadstar.progress.routes import router as progress_router
from loadstar.streaks.routes import router as streak_router
from loadstar.sync.routes import router as sync_router
from loadstar.training.logs.routes import router as logs_router
from loadstar.training.plans.routes import router as plans_router
from loadstar.training.proposals.routes import router as proposals_router
from loadstar.vision.estimator import PhotoEstimator
from loadstar.vision.routes import router as vision_router
from loadstar.weigh_ins.routes import router as weigh_ins_router


@dataclass(frozen=True)
class Services:
    """The implementations that differ between production, development and tests."""

    clock: Clock
    mailer: Mailer
    # None if the server has no photo models.
    photo_estimator: PhotoEstimator | None = None


def create_app(settings: Settings, services: Services, *, should_run_jobs: bool = False) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.database = Database(settings)
    app.state.event_hub = EventHub(settings.database_url)
    app.state.should_run_jobs = should_run_jobs
    return app


def create_api() -> FastAPI:
    """Return the routes and middleware with no state, which is all that OpenAPI export needs."""
    app = FastAPI(
        title="Loadstar",
        version="1.0.0",
        lifespan=_manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    # The fastest level takes a 200 kB plan to 35 kB in about a millisecond.
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)

    app.include_router(health_router)
    app.include_router(accounts_router)
    app.include_router(account_data_router)
    app.include_router(exercises_router)
    app.include_router(foods_router)
    app.include_router(profiles_router)
    app.include_router(onboarding_router)
    app.include_router(plans_router)
    app.include_router(logs_router)
    app.include_router(imports_router)
    app.include_router(proposals_router)
    app.include_router(sync_router)
    app.include_router(meals_router)
    app.include_router(meal_parsing_router)
    app.include_router(vision_router)
    app.include_router(meal_plans_router)
    app.include_router(weigh_ins_router)
    app.include_router(progress_router)
    app.include_router(media_router)
    app.include_router(progress_photos_router)
    app.include_router(targets_router)
    app.include_router(phases_router)
    app.include_router(memory_router)
    app.include_router(streak_router)
    app.include_router(events_router)
    app.include_router(coach_router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = None
    if app.state.should_run_jobs:
        scheduler = JobScheduler(
            app.state.database, app.state.services.clock, app.state.settings.media_directory
        )
        scheduler.start()
    yield
    if scheduler:
        await run_in_threadpool(scheduler.stop)
    await app.state.event_hub.stop()
    app.state.database.engine.dispose()
