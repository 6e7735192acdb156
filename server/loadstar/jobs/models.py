"""The table of job runs."""

import datetime as dt

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstar.core.columns import UserId
from loadstar.core.database import Base


class JobRun(Base):
    """One occurrence of a job for one user. The primary key allows one run per period."""

    __tablename__ = "job_runs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("finished_at IS NULL")),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    job_name: Mapped[str] = mapped_column(primary_key=True)
    # The local date of the occurrence.
    period: Mapped[dt.date] = mapped_column(primary_key=True)
    local_time: Mapped[dt.time]
    # `period` and `local_time` in the user's time zone, or the time of the next attempt.
    due_at: Mapped[dt.datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    finished_at: Mapped[dt.datetime | None]
