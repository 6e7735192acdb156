"""Applies a week's upkeep and stores it with its decisions."""

import datetime as dt
import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.training.engine.dates import ONE_DAY, get_week_start
from loadstar.training.engine.plan import SetKind
from loadstar.training.engine.upkeep.report import UpkeepReport
from loadstar.training.engine.upkeep.weekly import apply_upkeep
from loadstar.training.logs.models import LoggedSet
from loadstar.training.plans.decisions import DecisionLog
from loadstar.training.plans.loading import load_plan
from loadstar.training.plans.models import PlannedSession, SessionStatus
from loadstar.training.plans.saving import save_plan
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus
from loadstar.training.proposals.service import refresh_proposals


def run_upkeep(db: Session, user: User, sunday: dt.date, now: dt.datetime) -> UpkeepReport | None:
    """Review the week that ends on `sunday`. Requires the lock on `user`."""
    stored = load_plan(db, user, now)
    result = apply_upkeep(
        stored.state,
        _count_working_sets(db, user.id, sunday),
        week_start=sunday + ONE_DAY,
        program_start=stored.program.start_date,
    )
    if result.report:
        DecisionLog(db, user.id, result.state, now).record_upkeep(result.report)
    save_plan(db, stored, result.state, now)

    pending = select(ChangeProposal).filter_by(user_id=user.id, status=ProposalStatus.PENDING)
    refresh_proposals(db, user, db.scalars(pending).all(), now)
    publish_event(db, user.id, EventTopic.PLAN)
    return result.report


def _count_working_sets(db: Session, user_id: uuid.UUID, sunday: dt.date) -> list[tuple[str, int]]:
    """(exercise id, set count) for the sessions that started from Monday to `sunday`."""
    rows = db.execute(
        select(LoggedSet.exercise_id, func.count())
        .join(PlannedSession)
        .where(
            PlannedSession.user_id == user_id,
            PlannedSession.import_id.is_(None),
            PlannedSession.status.in_((SessionStatus.IN_PROGRESS, SessionStatus.DONE)),
            PlannedSession.date.between(get_week_start(sunday), sunday),
            LoggedSet.kind == SetKind.WORKING,
            ~LoggedSet.is_deleted,
            ~LoggedSet.is_failed_attempt,
        )
        .group_by(LoggedSet.exercise_id)
    )
    return [(exercise_id, set_count) for exercise_id, set_count in rows]
