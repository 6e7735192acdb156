"""The production entry: `uvicorn loadstar.main:app`."""

from loadstar.accounts.mailer import SmtpMailer
from loadstar.app import Services, create_app
from loadstar.core.clock import SystemClock
from loadstar.core.logs import configure_logging
from loadstar.core.process import tune_garbage_collection
from loadstar.core.settings import Settings, SmtpSettings
from loadstar.vision.litert_estimator import load_estimator

configure_logging()

clock = SystemClock()
settings = Settings()
services = Services(
    clock=clock,
    mailer=SmtpMailer(SmtpSettings(), clock),
    photo_estimator=load_estimator(settings.model_directory),
)
app = create_app(settings, services, should_run_jobs=True)
tune_garbage_collection()
