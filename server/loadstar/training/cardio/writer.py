"""Stores a walk or a run."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.core.ownership import find_own_row
from loadstar.profiles.service import require_profile
from loadstar.training.cardio.models import CardioSession
from loadstar.training.cardio.schemas import CardioSessionData
from loadstar.training.engine.cardio import estimate_kcal
from loadstar.training.logs.times import correct_date, correct_time


def write_cardio_session(
    db: Session, user: User, session_id: uuid.UUID, data: CardioSessionData, now: dt.datetime
) -> CardioSession:
    """Requires the lock on the user. If it raises, it has changed nothing."""
    bodyweight_kg = require_profile(db, user.id).bodyweight_kg
    session = find_own_row(db, CardioSession, session_id, user.id) or CardioSession(
        id=session_id, user_id=user.id, revision=0, device_sequences={}
    )
    session.type = data.type
    session.started_at = correct_time(user, data.started_at, session.started_at, now)
    session.date = correct_date(user, data.date, session.started_at)
    session.minutes = data.minutes
    session.kcal = data.measured_kcal or estimate_kcal(data.type, data.minutes, bodyweight_kg)
    session.average_heart_rate_bpm = data.average_heart_rate_bpm
    session.is_deleted = data.is_deleted
    db.add(session)
    return session
