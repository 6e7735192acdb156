"""Loads the profile and converts it to and from the engine's view of it."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.core.errors import ConflictError, InvalidInputError
from loadstar.memory.plan_memory import PlanMemory
from loadstar.profiles.body import ADULT_AGE, Body
from loadstar.profiles.models import Profile
from loadstar.profiles.schemas import ProfileUpdateRequest
from loadstar.training.engine.loads import LoadSettings
from loadstar.training.engine.profile import TrainingProfile

MIN_AGE = 13


class NotOnboardedError(ConflictError):
    code = "not_onboarded"

    def __init__(self) -> None:
        super().__init__("Finish setting up to get your plan.")


def require_profile(db: Session, user_id: uuid.UUID) -> Profile:
    profile = db.get(Profile, user_id)
    if profile is None:
        raise NotOnboardedError
    return profile


def calculate_age(birth_year: int, today: dt.date) -> int:
    """The age that the user reaches this year."""
    return today.year - birth_year


def is_adult(profile: Profile, today: dt.date) -> bool:
    return build_body(profile, today).is_adult


def build_body(profile: Profile, today: dt.date) -> Body:
    age = calculate_age(profile.birth_year, today)
    return Body(profile.sex, age, profile.height_cm, profile.bodyweight_kg)


def validate_birth_year(birth_year: int, today: dt.date, *, is_glp1_mode: bool = False) -> None:
    age = calculate_age(birth_year, today)
    if age < MIN_AGE:
        message = f"Loadstar is for ages {MIN_AGE} and up."
    elif is_glp1_mode and age < ADULT_AGE:
        message = f"GLP-1 mode is for ages {ADULT_AGE} and up. Turn it off first."
    else:
        return
    raise InvalidInputError(message, field_errors={"birth_year": message})


def update_profile(profile: Profile, request: ProfileUpdateRequest, today: dt.date) -> None:
    if request.birth_year is not None:
        validate_birth_year(request.birth_year, today, is_glp1_mode=profile.is_glp1_mode)
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(profile, name, value)
    profile.allergies = sorted(set(profile.allergies))
    if "max_protein_g" in request.model_fields_set:
        profile.max_protein_g = request.max_protein_g


def build_training_profile(profile: Profile, memory: PlanMemory, today: dt.date) -> TrainingProfile:
    return TrainingProfile(
        experience=profile.experience,
        age=calculate_age(profile.birth_year, today),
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
        is_running_enabled=profile.is_running_enabled,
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
