"""Reads and writes a user's daily targets."""

import datetime as dt
import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.nutrition.targets.models import CalorieTarget
from loadstar.nutrition.targets.rules import (
    DailyTargets,
    calculate_formula_tdee,
    calculate_protein_g,
    split_calories,
    suggest_max_protein_g,
)
from loadstar.profiles.models import Profile
from loadstar.profiles.service import build_body


@dataclass(frozen=True)
class TargetPeriod:
    """Applies from `start_date` until the next period."""

    start_date: dt.date
    targets: DailyTargets


def get_daily_targets(db: Session, profile: Profile, date: dt.date) -> DailyTargets:
    row = get_calorie_target(db, profile.user_id, date)
    if row is None:
        return calculate_maintenance_targets(profile, date)
    return build_targets(profile, row.kcal, row.bodyweight_kg)


def get_calorie_target(db: Session, user_id: uuid.UUID, date: dt.date) -> CalorieTarget | None:
    """The row that applies on `date`, or None if that is before the first phase."""
    return db.scalar(
        select(CalorieTarget)
        .where(CalorieTarget.user_id == user_id, CalorieTarget.start_date <= date)
        .order_by(CalorieTarget.start_date.desc())
        .limit(1)
    )


def list_target_periods(db: Session, profile: Profile) -> list[TargetPeriod]:
    """Oldest first."""
    rows = db.scalars(
        select(CalorieTarget).filter_by(user_id=profile.user_id).order_by(CalorieTarget.start_date)
    )
    return [
        TargetPeriod(row.start_date, build_targets(profile, row.kcal, row.bodyweight_kg))
        for row in rows
    ]


def calculate_maintenance_targets(profile: Profile, date: dt.date) -> DailyTargets:
    return build_targets(profile, calculate_formula_kcal(profile, date), profile.bodyweight_kg)


def calculate_formula_kcal(profile: Profile, date: dt.date) -> int:
    return calculate_formula_tdee(build_body(profile, date), len(profile.weekdays))


def build_targets(profile: Profile, kcal: int, bodyweight_kg: float) -> DailyTargets:
    protein_g = calculate_protein_g(
        bodyweight_kg, is_glp1_mode=profile.is_glp1_mode, max_protein_g=profile.max_protein_g
    )
    return split_calories(kcal, protein_g)


def suggest_protein_limit(profile: Profile, today: dt.date) -> int | None:
    """None once the user has set a limit."""
    if profile.max_protein_g is not None:
        return None
    return suggest_max_protein_g(build_body(profile, today), is_glp1_mode=profile.is_glp1_mode)


def get_tdee_in_use(db: Session, profile: Profile, today: dt.date) -> int:
    row = get_calorie_target(db, profile.user_id, today)
    return calculate_formula_kcal(profile, today) if row is None else row.tdee_kcal


def calculate_carried_tdee(db: Session, profile: Profile, today: dt.date) -> int:
    """The TDEE in use, moved by as much as the formula has moved since it was stored."""
    formula_kcal = calculate_formula_kcal(profile, today)
    row = get_calorie_target(db, profile.user_id, today)
    return formula_kcal if row is None else row.tdee_kcal + formula_kcal - row.formula_kcal


def save_calorie_target(
    db: Session, profile: Profile, today: dt.date, *, kcal: int, tdee_kcal: int
) -> None:
    """Replaces an earlier target of `today`. Requires the lock on the user."""
    db.merge(
        CalorieTarget(
            user_id=profile.user_id,
            start_date=today,
            kcal=kcal,
            tdee_kcal=tdee_kcal,
            formula_kcal=calculate_formula_kcal(profile, today),
            bodyweight_kg=profile.bodyweight_kg,
        )
    )
