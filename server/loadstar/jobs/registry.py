"""Every scheduled job."""

from loadstar.jobs.queue import Job

JOBS: tuple[Job, ...] = ()
