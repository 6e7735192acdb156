"""Stores weigh-ins. Requires the lock on the user. A function that raises has changed nothing."""

import datetime as dt
import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.core.log_dates import correct_log_time, validate_log_date
from loadstar.core.ownership import find_own_row
from loadstar.profiles.service import require_profile
from loadstar.weigh_ins.models import StartingWeight, WeighIn
from loadstar.weigh_ins.queries import list_latest_weights
from loadstar.weigh_ins.schemas import WeighInData


def find_sample(db: Session, user_id: uuid.UUID, health_sample_id: str | None) -> WeighIn | None:
    """Return the weigh-in that was read from a health sample, even if it has been deleted."""
    if health_sample_id is None:
        return None
    return db.scalar(select(WeighIn).filter_by(user_id=user_id, health_sample_id=health_sample_id))


def write_weigh_in(
    db: Session, user_id: uuid.UUID, weigh_in_id: uuid.UUID, data: WeighInData, now: dt.datetime
) -> WeighIn:
    """Call `update_bodyweight` after the last write."""
    require_profile(db, user_id)
    if not data.is_deleted:
        validate_log_date(data.date, now)
    weigh_in = find_own_row(db, WeighIn, weigh_in_id, user_id) or WeighIn(
        id=weigh_in_id,
        user_id=user_id,
        health_sample_id=data.health_sample_id,
        revision=0,
        device_sequences={},
    )
    weigh_in.date = data.date
    weigh_in.logged_at = correct_log_time(data.logged_at, now)
    weigh_in.kg = data.kg
    weigh_in.source = data.source
    weigh_in.is_deleted = data.is_deleted
    db.add(weigh_in)
    return weigh_in


def update_bodyweight(db: Session, user: User) -> None:
    """Copy the latest plausible weight to the profile, unless onboarding's answer is newer."""
    profile = require_profile(db, user.id)
    starting_weight = db.get(StartingWeight, user.id)
    if starting_weight is None:
        starting_weight = StartingWeight(user_id=user.id, kg=profile.bodyweight_kg)
        db.add(starting_weight)
    latest = next(iter(list_latest_weights(db, user.id)), None)
    if latest and latest.date >= get_local_date(user, user.created_at):
        profile.bodyweight_kg = latest.kg
    else:
        profile.bodyweight_kg = starting_weight.kg
