import datetime as dt
import itertools

import pytest

from loadstar.training.engine.plan import SetKind
from loadstar.training.logs.models import LoggedSet, SetSource
from loadstar.training.plans.models import PlannedSession, SessionStatus


@pytest.fixture
def store_session(db, user, clock):
    """Stores a finished session directly, with one working set for each of `sets`."""
    sequences = itertools.count(-1, -1)

    def store(*sets, days_ago=0, exercise_id="back_squat", adjustments=()):
        started_at = clock.now() - dt.timedelta(days=days_ago)
        session = PlannedSession(
            user_id=user.id,
            sequence=next(sequences),
            date=started_at.date(),
            name="Full body",
            status=SessionStatus.DONE,
            adjustments=list(adjustments),
            estimated_minutes=0,
            trimmed_set_count=0,
            exercises=(),
            started_at=started_at,
            finished_at=started_at,
        )
        db.add(session)
        db.flush()
        for order, fields in enumerate(sets):
            defaults = {
                "user_id": user.id,
                "session_id": session.id,
                "exercise_id": exercise_id,
                "kind": SetKind.WORKING,
                "order": order,
                "kg": 100,
                "reps": 5,
                "is_failed_attempt": False,
                "target_kg": 100,
                "target_reps": 5,
                "logged_at": started_at + dt.timedelta(minutes=order),
                "source": SetSource.PHONE,
                "is_deleted": False,
            }
            db.add(LoggedSet(**defaults | fields))
        db.commit()
        return session

    return store
