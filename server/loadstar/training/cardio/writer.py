"""Applies the walks and runs of a sync batch."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.core.errors import NotFoundError
from loadstar.profiles.service import require_profile
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.schemas import CardioSessionData
from loadstar.training.engine.cardio import estimate_kcal
from loadstar.training.logs.times import correct_date, correct_time


class CardioWriter:
    """Requires the lock on the user. A method that raises has changed nothing."""

    def __init__(self, db: Session, user: User, now: dt.datetime) -> None:
        self._db = db
        self._user = user
        self._now = now

    def get_session(self, session_id: uuid.UUID) -> CardioSession | None:
        # Not scoped to the user, so that an id of another account is refused and not inserted.
        session = self._db.get(CardioSession, session_id)
        if session and session.user_id != self._user.id:
            raise NotFoundError("This can't be saved to your account.")
        return session

    def write_session(self, session_id: uuid.UUID, data: CardioSessionData) -> CardioSession:
        bodyweight_kg = require_profile(self._db, self._user.id).bodyweight_kg
        session = self.get_session(session_id) or CardioSession(
            id=session_id, user_id=self._user.id, revision=0, device_sequences={}
        )
        session.type = data.type
        session.started_at = correct_time(
            self._user, data.started_at, session.started_at, self._now
        )
        session.date = correct_date(self._user, data.date, session.started_at)
        session.minutes = data.minutes
        session.kcal = estimate_kcal(data.type, data.minutes, bodyweight_kg)
        session.average_heart_rate_bpm = data.average_heart_rate_bpm
        session.is_deleted = data.is_deleted
        self._db.add(session)
        return session
