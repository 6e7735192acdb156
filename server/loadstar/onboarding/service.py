"""Turns onboarding answers into a profile and a first plan."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, lock_user
from loadstar.core.errors import ConflictError
from loadstar.exercises.catalogue import load_catalogue
from loadstar.jobs.runner import schedule_jobs
from loadstar.memory.plan_memory import PlanMemory
from loadstar.memory.service import add_dislike
from loadstar.onboarding.schemas import OnboardingRequest, WeekPreviewResponse
from loadstar.profiles.models import Profile
from loadstar.profiles.service import build_training_profile, validate_birth_year
from loadstar.training.engine.coverage import describe_equipment_gaps
from loadstar.training.engine.generation import generate_first_template
from loadstar.training.engine.loads import get_default_bar_kg
from loadstar.training.engine.resolution import resolve_plan
from loadstar.training.engine.state import PlanState
from loadstar.training.plans.loading import load_histories
from loadstar.training.plans.schemas import SessionContent
from loadstar.training.plans.service import start_program


def preview_first_week(
    db: Session, user: User, request: OnboardingRequest, now: datetime
) -> WeekPreviewResponse:
    today, histories = get_local_date(user, now), load_histories(db, user.id)
    memory = PlanMemory(frozenset(request.disliked_exercise_ids))
    profile = build_training_profile(_build_profile(user, request, now), memory, today)
    template = generate_first_template(profile, histories, today)
    state = PlanState(uuid.uuid4(), today, profile, template, histories=histories)
    sessions = resolve_plan(state).sessions[: len(profile.weekdays)]
    return WeekPreviewResponse(
        sessions=[SessionContent.model_validate(session) for session in sessions],
        notices=describe_equipment_gaps(profile),
    )


def complete_onboarding(
    db: Session, user: User, request: OnboardingRequest, now: datetime
) -> Profile:
    lock_user(db, user.id)
    if db.get(Profile, user.id):
        raise ConflictError("Your plan is already set up.", code="already_onboarded")

    profile = _build_profile(user, request, now)
    db.add(profile)
    disliked_exercise_ids = frozenset(request.disliked_exercise_ids)
    for exercise_id in sorted(disliked_exercise_ids):
        add_dislike(db, user.id, load_catalogue()[exercise_id], now)
    memory, today = PlanMemory(disliked_exercise_ids), get_local_date(user, now)
    start_program(db, user, build_training_profile(profile, memory, today), now)
    schedule_jobs(db, user, now)
    return profile


def _build_profile(user: User, request: OnboardingRequest, now: datetime) -> Profile:
    validate_birth_year(request.birth_year, now.date())
    return Profile(
        user_id=user.id,
        sex=request.sex,
        birth_year=request.birth_year,
        height_cm=request.height_cm,
        bodyweight_kg=request.bodyweight_kg,
        height_unit=request.height_unit,
        diet_type=request.diet_type,
        allergies=sorted(set(request.allergies)),
        experience=request.experience,
        weekdays=sorted(request.weekdays),
        session_minutes=request.session_minutes,
        equipment=sorted(set(request.equipment)),
        is_glp1_mode=False,
        is_running_enabled=True,
        weight_unit=request.weight_unit,
        bar_kg=get_default_bar_kg(request.weight_unit),
        max_dumbbell_kg=request.max_dumbbell_kg,
        step_kg_by_exercise={},
    )
