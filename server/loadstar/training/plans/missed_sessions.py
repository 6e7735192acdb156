"""Records the training dates that passed with no session, before the plan moves past them."""

import datetime as dt
import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from loadstar.core.columns import UserId
from loadstar.core.database import Base
from loadstar.training.engine.adjustments import Adjustment
from loadstar.training.plans.loading import StoredPlan
from loadstar.training.plans.models import PlannedSession, SessionStatus


class MissedSession(Base):
    """What the server knew when `date` ended. A log that arrives later may show otherwise."""

    __tablename__ = "missed_sessions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("planned_sessions.id", ondelete="CASCADE"), index=True
    )


def is_expected(session: PlannedSession) -> bool:
    """Whether the user is due to perform `session`: not in illness, nor with every lift paused."""
    return (
        session.status == SessionStatus.PLANNED
        and not session.is_deleted
        and Adjustment.ILLNESS not in session.adjustments
        and not all(exercise.is_paused for exercise in session.exercises)
    )


def record_missed_sessions(db: Session, stored: StoredPlan) -> None:
    """Call it before the sessions get new dates. With no missed session, it makes no query."""
    rows = [
        {"user_id": session.user_id, "date": session.date, "session_id": session.id}
        for session in stored.sessions.values()
        # A discarded session keeps the date of its start, which may have been a rest day.
        if stored.program.resolved_date <= session.date < stored.state.today
        and is_expected(session)
    ]
    if rows:
        db.execute(insert(MissedSession).values(rows).on_conflict_do_nothing())
