"""The accounts that the development server offers as test logins."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dev.seed_meals import seed_meals
from dev.seed_phases import seed_cut
from dev.seed_photos import seed_progress_photos
from dev.simulation import SimulatedUser
from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date, get_or_create_user
from loadstar.coach.memory_flows import report_injury, update_thread
from loadstar.coach.models import CoachMessage
from loadstar.coach.service import mark_read
from loadstar.exercises.types import BodyRegion, Equipment, Experience
from loadstar.onboarding.schemas import OnboardingRequest
from loadstar.onboarding.service import complete_onboarding
from loadstar.profiles.models import DietType, HeightUnit, Profile, Sex
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.operations import Diff, DiffScope, StartLifeMode
from loadstar.training.engine.units import WeightUnit
from loadstar.training.proposals.models import ChangeProposal
from loadstar.training.proposals.service import approve_proposal, create_proposal

HISTORY_DAYS = 12 * 7
TRAVEL_USER_HISTORY_DAYS = 3 * 7
TRAVEL_DURATION = timedelta(days=10)
KEPT_MESSAGE_COUNT = 2


@dataclass(frozen=True)
class DevLogin:
    email: str
    label: str


NEW_USER_LOGIN = DevLogin(email="new@example.com", label="New account")
HISTORY_LOGIN = DevLogin(email="history@example.com", label="12 weeks of history")
TRAVEL_LOGIN = DevLogin(email="travel@example.com", label="Travelling, with an injury")
TEST_LOGINS = (NEW_USER_LOGIN, HISTORY_LOGIN, TRAVEL_LOGIN)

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


def seed_test_logins(db: Session, media_directory: Path, now: datetime) -> None:
    """Create the accounts that are missing. It runs on every start, and the caller commits."""
    get_or_create_user(db, NEW_USER_LOGIN.email, "UTC", now)
    history_user = seed_user_with_history(db, HISTORY_LOGIN.email, now)
    seed_cut(db, history_user, now)
    seed_meals(db, history_user, now)
    seed_progress_photos(db, media_directory, history_user, now)
    _seed_travelling_user(db, now)


def seed_user_with_history(
    db: Session, email: str, now: datetime, day_count: int = HISTORY_DAYS
) -> User:
    """Return the user with `email`, first giving them history if they have no profile."""
    start = now - timedelta(days=day_count)
    user = get_or_create_user(db, email, "UTC", start)
    if db.get(Profile, user.id) is None:
        complete_onboarding(db, user, GYM_USER_ANSWERS, start)
        simulated_user = SimulatedUser(db, user, seed=1)
        for day_index in range(0, day_count, 7):
            simulated_user.train(start.date() + timedelta(days=day_index), day_count=7)
        _trim_thread(db, user)
    return user


def _trim_thread(db: Session, user: User) -> None:
    """Keep the last few of the prompts that the simulated weeks raised, and mark them read."""
    messages = db.scalars(
        select(CoachMessage).filter_by(user_id=user.id).order_by(CoachMessage.sequence.desc())
    ).all()
    for message in messages[KEPT_MESSAGE_COUNT:]:
        db.execute(delete(ChangeProposal).filter_by(user_id=user.id, message_id=message.id))
        db.delete(message)
    if messages:
        mark_read(db, user, messages[0].id)


def _seed_travelling_user(db: Session, now: datetime) -> None:
    if db.scalar(select(User.id).filter_by(email=TRAVEL_LOGIN.email)):
        return
    user = seed_user_with_history(db, TRAVEL_LOGIN.email, now, TRAVEL_USER_HISTORY_DAYS)
    today = get_local_date(user, now)
    travel = StartLifeMode(
        kind="start_life_mode",
        mode=LifeModeKind.TRAVEL,
        start_date=today,
        end_date=today + TRAVEL_DURATION,
        equipment=[Equipment.DUMBBELLS, Equipment.BENCH],
        is_full_rest=False,
    )
    proposal = create_proposal(db, user, Diff(DiffScope.TEMPLATE, None, (travel,)), now)
    approve_proposal(db, user, proposal.id, now)
    # The proposal to work around the injury is left pending.
    update_thread(db, user, report_injury(db, user, BodyRegion.KNEE, now), now)
