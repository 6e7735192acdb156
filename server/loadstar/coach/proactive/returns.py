"""Greets a return: to the usual plan after a life mode, or to training after a long break."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.answers.reasons.decisions import list_approvals
from loadstar.coach.context import CoachContext
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import can_send_prompt, get_last_prompt_date, send_prompt
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.service import create_context
from loadstar.coach.wording.formatting import format_count
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.adjustments import Adjustment
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.next_target import REDUCE_AFTER_DAYS
from loadstar.training.engine.operations import EndLifeMode
from loadstar.training.engine.overrides import LifeMode, get_life_mode_on, select_overrides
from loadstar.training.engine.profile import is_paused
from loadstar.training.engine.upkeep.week import UsualWeek
from loadstar.training.plans.loading import require_program
from loadstar.training.plans.models import PlannedSession

# After this, the end of a life mode or of a break is no longer news.
MAX_AGE = dt.timedelta(days=3)
MAX_NAMED_EXERCISE_COUNT = 3


def send_life_mode_return(db: Session, user: User, _period: dt.date, now: dt.datetime) -> None:
    """Say what came back, once. A life mode that another one continues has not ended."""
    today = get_local_date(user, now)
    overrides = require_program(db, user.id).overrides
    ended = [
        item
        for item in select_overrides(overrides, LifeMode)
        if today - MAX_AGE <= item.end_date <= today
    ]
    if not ended or get_life_mode_on(overrides, today):
        return
    life_mode = max(ended, key=lambda item: item.end_date)
    kind, subject = PromptKind.LIFE_MODE_RETURN, life_mode.end_date.isoformat()
    if _is_due(db, user, kind, subject, today) and not _was_ended_early(db, user, life_mode):
        context = create_context(db, user, now)
        text = _describe_return(context, life_mode)
        send_prompt(
            context, kind, subject, Reply(text, links=(Link(LinkKind.PLAN, "See your plan"),))
        )


def send_welcome_back(db: Session, user: User, now: dt.datetime) -> None:
    """Greet the first session after a break that lowered the weights. Nobody absent is chased."""
    dates = db.scalars(
        select(PlannedSession.date)
        .filter_by(user_id=user.id, import_id=None)
        .where(PlannedSession.started_at.is_not(None))
        .order_by(PlannedSession.started_at.desc())
        .limit(2)
    ).all()
    today = get_local_date(user, now)
    match dates:
        case [latest, previous] if (latest - previous).days >= REDUCE_AFTER_DAYS:
            kind, subject = PromptKind.WELCOME_BACK, previous.isoformat()
            if today - latest <= MAX_AGE and _is_due(db, user, kind, subject, today):
                context = create_context(db, user, now)
                send_prompt(context, kind, subject, Reply(context.render("upkeep.welcome_back")))


def _is_due(db: Session, user: User, kind: PromptKind, subject: str, today: dt.date) -> bool:
    was_sent = get_last_prompt_date(db, user.id, kind, subject) is not None
    return not was_sent and can_send_prompt(db, user.id, kind, today)


def _was_ended_early(db: Session, user: User, life_mode: LifeMode) -> bool:
    """The user who approved the end has seen on its card what comes back."""
    return any(
        isinstance(operation, EndLifeMode)
        for approval in list_approvals(db, user.id)
        if approval.date == life_mode.end_date
        for operation in approval.proposal.diff.operations
    )


def _describe_return(context: CoachContext, life_mode: LifeMode) -> str:
    week, days, catalogue = UsualWeek(context.state), context.state.template.days, load_catalogue()
    set_counts = [
        (catalogue[exercise_id], set_count)
        for day in days
        for exercise_id, set_count in week.count_trimmed_day(day).items()
        if not is_paused(catalogue[exercise_id], week.profile)
    ]
    sentences = [
        context.render("upkeep.life_mode_return", sessions=format_count(len(days), "session"))
    ]
    # An injury or a deload changes the count, so the usual one would be wrong.
    next_week = [item for item in context.sessions if not item.is_started][: len(days)]
    is_scaled = any(set(item.adjustments) - {Adjustment.RETURN_FROM_ILLNESS} for item in next_week)
    if not week.profile.injured_regions and not is_scaled:
        sentences.append(f"That’s all {sum(count for _, count in set_counts)} working sets.")

    equipment = life_mode.restriction.equipment if life_mode.restriction else None
    names = dict.fromkeys(
        exercise.name
        for exercise, _ in set_counts
        if equipment is not None
        and exercise.is_compound
        and not equipment.issuperset(exercise.required_equipment)
    )
    if names:
        sentences.append(f"Back in: {format_list(list(names)[:MAX_NAMED_EXERCISE_COUNT])}.")
    if any(Adjustment.RETURN_FROM_ILLNESS in item.adjustments for item in next_week):
        sentences.append("Your first session is 10% lighter, to ease you in.")
    return " ".join(sentences)
