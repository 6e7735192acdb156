"""Seeds weigh-ins and a running cut."""

import datetime as dt
import random
import uuid

from sqlalchemy import delete
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.jobs.models import JobRun
from loadstar.jobs.queue import schedule_run
from loadstar.jobs.registry import JOBS
from loadstar.nutrition.targets.service import calculate_formula_kcal, save_calorie_target
from loadstar.phases.emphasis import save_emphasis
from loadstar.phases.models import Phase
from loadstar.phases.queries import list_phases
from loadstar.phases.rules.body_fat import BodyFatBand
from loadstar.phases.rules.goals import PhaseGoal, plan_energy
from loadstar.phases.weekly_check import check_week
from loadstar.profiles.service import build_body, require_profile
from loadstar.training.engine.dates import ONE_DAY, ONE_WEEK, get_week_start
from loadstar.weigh_ins.models import WeighInSource
from loadstar.weigh_ins.schemas import WeighInData
from loadstar.weigh_ins.writer import update_bodyweight, write_weigh_in

CUT_WEEK_COUNT = 6
WEIGHT_NOISE_KG = 0.15


def seed_cut(db: Session, user: User, now: dt.datetime) -> None:
    """Give `user` a weigh-in for each day before today, and a cut that is on pace."""
    if list_phases(db, user.id):
        return
    profile, today = require_profile(db, user.id), get_local_date(user, now)
    start_date = get_week_start(today) - CUT_WEEK_COUNT * ONE_WEEK
    tdee_kcal = calculate_formula_kcal(profile, start_date)
    energy = plan_energy(PhaseGoal.CUT, build_body(profile, start_date), tdee_kcal)
    phase = Phase(
        user_id=user.id,
        goal=PhaseGoal.CUT,
        created_at=now - (today - start_date),
        start_date=start_date,
        start_kg=profile.bodyweight_kg,
        target_rate_percent=energy.target_rate_percent,
        offset_kcal=energy.offset_kcal,
        body_fat_band=BodyFatBand.HIGH,
    )
    db.add(phase)
    save_calorie_target(
        db, profile, start_date, kcal=tdee_kcal + energy.offset_kcal, tdee_kcal=tdee_kcal
    )
    _seed_weigh_ins(db, user, phase, now)
    for week_number in range(1, CUT_WEEK_COUNT + 1):
        sunday = start_date + week_number * ONE_WEEK - ONE_DAY
        check_week(db, user, sunday, now - (today - sunday))
    _reschedule_phase_check(db, user, get_week_start(today) + ONE_WEEK - ONE_DAY)
    update_bodyweight(db, user)
    save_emphasis(db, user, PhaseGoal.CUT, now)


def _reschedule_phase_check(db: Session, user: User, sunday: dt.date) -> None:
    """The overdue run would otherwise check the last seeded week again, and fail."""
    job = next(job for job in JOBS if job.name == "phase_check")
    db.execute(delete(JobRun).filter_by(user_id=user.id, job_name=job.name))
    schedule_run(db, user, job, sunday)


def _seed_weigh_ins(db: Session, user: User, phase: Phase, now: dt.datetime) -> None:
    rng, today = random.Random(1), get_local_date(user, now)
    for days_ago in range((now - user.created_at).days, 0, -1):
        date = today - days_ago * ONE_DAY
        week_count = max(0, (date - phase.start_date) / ONE_WEEK)
        trend_kg = phase.start_kg * (1 + phase.target_rate_percent / 100) ** week_count
        data = WeighInData(
            date=date,
            logged_at=now - days_ago * ONE_DAY,
            kg=round(rng.gauss(trend_kg, WEIGHT_NOISE_KG), 1),
            source=WeighInSource.MANUAL,
            is_deleted=False,
        )
        write_weigh_in(db, user.id, uuid.uuid4(), data, now)
