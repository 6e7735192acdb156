"""One tick of the scheduler in a process of its own: `job_process DATABASE_URL TIME [--block]`.

It prints a line once it is ready, and starts when stdin closes. With `--block`, it then prints
another and blocks inside the first upkeep, after its writes and before their commit.
"""

import datetime as dt
import sys
import threading
from dataclasses import replace

import loadstar.app  # noqa: F401 (registers every table)
from loadstar.core.database import Database
from loadstar.core.settings import DatabaseSettings
from loadstar.jobs.registry import JOBS
from loadstar.jobs.runner import run_due_jobs
from tests.fakes import FakeClock

UPKEEP_JOB = next(job for job in JOBS if job.name == "weekly_upkeep")


def write_line(text):
    sys.stdout.write(f"{text}\n")
    sys.stdout.flush()


def run_upkeep_and_block(db, *arguments):
    UPKEEP_JOB.run(db, *arguments)
    db.flush()
    write_line("blocked")
    threading.Event().wait()


def main(database_url, time, *options):
    database = Database(DatabaseSettings(database_url=database_url))
    job = replace(UPKEEP_JOB, run=run_upkeep_and_block) if "--block" in options else UPKEEP_JOB
    write_line("ready")
    sys.stdin.read()
    run_due_jobs(database.session_factory, FakeClock(dt.datetime.fromisoformat(time)), [job])


if __name__ == "__main__":
    main(*sys.argv[1:])
