"""Starts and ends phases."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.core.errors import ConflictError, NotFoundError
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.nutrition.targets.service import (
    get_calorie_target,
    get_tdee_in_use,
    save_calorie_target,
)
from loadstar.phases import texts
from loadstar.phases.emphasis import save_emphasis
from loadstar.phases.measurements import load_average_kg
from loadstar.phases.models import Phase
from loadstar.phases.queries import get_active_phase
from loadstar.phases.rules.endings import ENFORCED_REASONS, EndReason
from loadstar.phases.rules.goals import PhaseGoal, calculate_target_kcal
from loadstar.phases.schemas import StartPhaseRequest
from loadstar.phases.setup import assess_user
from loadstar.phases.summaries import load_end_reason
from loadstar.profiles.models import Profile
from loadstar.profiles.service import require_profile


def start_phase(db: Session, user: User, request: StartPhaseRequest, now: dt.datetime) -> Phase:
    """Replaces the running phase. A repeated request returns the phase that it started."""
    lock_user(db, user.id)
    if existing := db.get(Phase, request.id):
        if existing.user_id != user.id:
            raise ConflictError("That phase couldn’t be started. Please try again.")
        return existing
    profile, today = require_profile(db, user.id), get_local_date(user, now)
    assessment = assess_user(db, profile, request, today)
    if assessment.missing_weigh_in_count:
        raise ConflictError(
            "A phase needs weigh-ins on three of the last 14 days.", code="weigh_ins_missing"
        )
    if limit := assessment.limits.get(request.goal):
        raise ConflictError(texts.LIMIT_TEXTS[limit], code="goal_unavailable")

    if running := get_active_phase(db, user.id):
        _close_phase(db, profile, running, today)
    energy, targets = assessment.plan_goal(request.goal)
    phase = Phase(
        id=request.id,
        user_id=user.id,
        goal=request.goal,
        created_at=now,
        start_date=today,
        start_kg=load_average_kg(db, profile, today),
        target_rate_percent=energy.target_rate_percent,
        offset_kcal=energy.offset_kcal,
        body_fat_band=assessment.evidence.band,
        waist_cm=request.waist_cm,
    )
    db.add(phase)
    save_calorie_target(db, profile, today, kcal=targets.kcal, tdee_kcal=assessment.tdee_kcal)
    save_emphasis(db, user, request.goal, now)
    publish_event(db, user.id, EventTopic.PHASES)
    return phase


def end_phase(db: Session, user: User, phase_id: uuid.UUID, now: dt.datetime) -> None:
    """Return to maintenance and the usual plan. Does nothing if the phase has ended."""
    lock_user(db, user.id)
    phase = db.get(Phase, phase_id)
    if phase is None or phase.user_id != user.id:
        raise NotFoundError("We couldn’t find that phase.")
    if phase.end_date:
        return
    profile, today = require_profile(db, user.id), get_local_date(user, now)
    _close_phase(db, profile, phase, today)
    tdee_kcal = get_tdee_in_use(db, profile, today)
    save_calorie_target(db, profile, today, kcal=tdee_kcal, tdee_kcal=tdee_kcal)
    save_emphasis(db, user, PhaseGoal.MAINTAIN, now)
    publish_event(db, user.id, EventTopic.PHASES)


def enforce_limits(db: Session, user: User, now: dt.datetime) -> Phase | None:
    """Hold the running phase to the limits after the user's body details have changed.

    Returns the phase if the user's age or BMI has ended it. Requires the lock on `user`.
    """
    phase = get_active_phase(db, user.id)
    if phase is None:
        return None
    profile, today = require_profile(db, user.id), get_local_date(user, now)
    if load_end_reason(db, profile, phase, today) in ENFORCED_REASONS:
        end_phase(db, user, phase.id, now)
        return phase
    # The calorie floor depends on the user's sex.
    if target := get_calorie_target(db, user.id, today):
        kcal = calculate_target_kcal(target.tdee_kcal, phase.offset_kcal, profile.sex)
        if kcal > target.kcal:
            save_calorie_target(db, profile, today, kcal=kcal, tdee_kcal=target.tdee_kcal)
    return None


def _close_phase(db: Session, profile: Profile, phase: Phase, today: dt.date) -> None:
    phase.end_reason = load_end_reason(db, profile, phase, today) or EndReason.USER_CHOICE
    phase.end_kg = load_average_kg(db, profile, today)
    phase.end_date = today
    db.flush()
