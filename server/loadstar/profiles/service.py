"""Loads the profile and converts it to and from the engine's view of it."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.core.errors import ConflictError
from loadstar.memory.plan_memory import PlanMemory
from loadstar.profiles.models import Profile
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.profile import TrainingProfile

ADULT_AGE = 18


class NotOnboardedError(ConflictError):
    code = "not_onboarded"

    def __init__(self) -> None:
        super().__init__("Finish setting up to get your plan.")


def require_profile(db: Session, user_id: uuid.UUID) -> Profile:
    profile = db.get(Profile, user_id)
    if profile is None:
        raise NotOnboardedError
    return profile


def is_adult(profile: Profile, today: dt.date) -> bool:
    return today.year - profile.birth_year >= ADULT_AGE


def build_training_profile(profile: Profile, memory: PlanMemory) -> TrainingProfile:
    return TrainingProfile(
        experience=profile.experience,
        height_cm=profile.height_cm,
        bodyweight_kg=profile.bodyweight_kg,
        weekdays=tuple(profile.weekdays),
        session_minutes=profile.session_minutes,
        equipment=frozenset(profile.equipment),
        load_settings=LoadSettings(
            weight_unit=profile.weight_unit,
            bar_kg=profile.bar_kg,
            max_dumbbell_kg=profile.max_dumbbell_kg,
            step_kg_by_exercise=profile.step_kg_by_exercise,
        ),
        disliked_exercise_ids=memory.disliked_exercise_ids,
        liked_exercise_ids=memory.liked_exercise_ids,
        injured_regions=memory.injured_regions,
        blocked_weekdays=memory.blocked_weekdays,
        is_glp1_mode=profile.is_glp1_mode,
    )


def update_plan_settings(profile: Profile, training_profile: TrainingProfile) -> None:
    settings = training_profile.load_settings
    profile.weekdays = list(training_profile.weekdays)
    profile.session_minutes = training_profile.session_minutes
    profile.equipment = sorted(training_profile.equipment)
    profile.is_glp1_mode = training_profile.is_glp1_mode
    profile.weight_unit = settings.weight_unit
    profile.bar_kg = settings.bar_kg
    profile.max_dumbbell_kg = settings.max_dumbbell_kg
    profile.step_kg_by_exercise = settings.step_kg_by_exercise
