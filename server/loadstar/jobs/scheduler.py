"""Looks for due jobs and unused photos, in background threads of each server process."""

import datetime as dt
from pathlib import Path
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler

from loadstar.core.clock import Clock
from loadstar.core.database import Database
from loadstar.jobs.runner import run_due_jobs
from loadstar.media.sweeping import sweep_untracked_files, sweep_unused_files

TICK_INTERVAL_SECONDS = 30
UNTRACKED_FILE_SWEEP_HOUR_UTC = 4


class JobScheduler:
    def __init__(self, database: Database, clock: Clock, media_directory: Path) -> None:
        self._stop_event = Event()
        self._scheduler = BackgroundScheduler(timezone=dt.UTC)
        # A tick that outlasts the interval is not joined by another: `max_instances` is 1.
        self._scheduler.add_job(
            run_due_jobs,
            "interval",
            seconds=TICK_INTERVAL_SECONDS,
            args=(database.session_factory, clock),
            kwargs={"stop_event": self._stop_event},
            misfire_grace_time=None,
        )
        self._scheduler.add_job(
            sweep_unused_files,
            "interval",
            seconds=TICK_INTERVAL_SECONDS,
            args=(database.session_factory, media_directory, clock),
            misfire_grace_time=None,
        )
        self._scheduler.add_job(
            sweep_untracked_files,
            "cron",
            hour=UNTRACKED_FILE_SWEEP_HOUR_UTC,
            args=(database.session_factory, media_directory),
            misfire_grace_time=None,
        )

    def start(self) -> None:
        self._scheduler.start()

    def stop(self) -> None:
        """Wait for the current run. The remaining ones stay due."""
        self._stop_event.set()
        self._scheduler.shutdown()
