"""Looks for due jobs at an interval, in a background thread of each server process."""

import datetime as dt
import logging
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler

from loadstar.core.clock import Clock
from loadstar.core.database import Database
from loadstar.jobs.runner import run_due_jobs

TICK_INTERVAL_SECONDS = 30


class JobScheduler:
    def __init__(self, database: Database, clock: Clock) -> None:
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

    def start(self) -> None:
        # At INFO it logs two lines for every tick.
        logging.getLogger("apscheduler").setLevel(logging.WARNING)
        self._scheduler.start()

    def stop(self) -> None:
        """Wait for the current run. The remaining ones stay due."""
        self._stop_event.set()
        self._scheduler.shutdown()
