"""The accounts that the development server offers as test logins."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.simulation import SimulatedUser
from loadstar.accounts.models import User
from loadstar.accounts.service import get_or_create_user
from loadstar.exercises.types import Equipment, Experience
from loadstar.onboarding.schemas import OnboardingRequest
from loadstar.onboarding.service import complete_onboarding
from loadstar.profiles.models import DietType, HeightUnit, Profile, Sex
from loadstar.training.engine.units import WeightUnit

HISTORY_DAYS = 12 * 7


@dataclass(frozen=True)
class DevLogin:
    email: str
    label: str


NEW_USER_LOGIN = DevLogin(email="new@example.com", label="New account")
HISTORY_LOGIN = DevLogin(email="history@example.com", label="12 weeks of history")
TEST_LOGINS = (NEW_USER_LOGIN, HISTORY_LOGIN)

GYM_USER_ANSWERS = OnboardingRequest(
    sex=Sex.MALE,
    birth_year=1994,
    height_cm=180,
    bodyweight_kg=82,
    height_unit=HeightUnit.CM,
    weight_unit=WeightUnit.KG,
    experience=Experience.INTERMEDIATE,
    weekdays={0, 2, 4},
    session_minutes=45,
    equipment=list(Equipment),
    max_dumbbell_kg=None,
    diet_type=DietType.OMNIVORE,
    allergies=[],
    disliked_exercise_ids=[],
)


def seed_test_logins(db: Session, now: datetime) -> None:
    """Create the accounts that are missing. It runs on every start, and the caller commits."""
    get_or_create_user(db, NEW_USER_LOGIN.email, "UTC", now)
    seed_user_with_history(db, HISTORY_LOGIN.email, now)


def seed_user_with_history(db: Session, email: str, now: datetime) -> User:
    """Return the user with `email`, first giving them history if they have no profile."""
    start = now - timedelta(days=HISTORY_DAYS)
    user = get_or_create_user(db, email, "UTC", start)
    if db.get(Profile, user.id) is None:
        complete_onboarding(db, user, GYM_USER_ANSWERS, start)
        simulated_user = SimulatedUser(db, user, seed=1)
        for day_index in range(0, HISTORY_DAYS, 7):
            simulated_user.train(start.date() + timedelta(days=day_index), day_count=7)
    return user
