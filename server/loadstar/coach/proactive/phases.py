"""Runs the weekly phase check and posts its report."""

import datetime as dt
from statistics import fmean

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.answers.phases import (
    PHASE_LINK,
    describe_advice,
    describe_end,
    describe_pace,
    explain_calorie_target,
)
from loadstar.coach.context import CoachContext
from loadstar.coach.models import MessageKind
from loadstar.coach.replies import Reply
from loadstar.coach.service import create_context, post_coach_message
from loadstar.coach.wording.nutrition import format_kcal
from loadstar.nutrition.meals.queries import list_daily_intake
from loadstar.nutrition.targets.service import get_daily_targets
from loadstar.phases import texts
from loadstar.phases.rules.goals import Limit
from loadstar.phases.summaries import summarize_phase
from loadstar.phases.weekly_check import TargetChange, WeeklyCheck, check_week
from loadstar.training.engine.dates import ONE_DAY

MIN_LOGGED_DAY_COUNT = 4


def run_phase_check(db: Session, user: User, period: dt.date, now: dt.datetime) -> None:
    """The report is no prompt, so it does not count towards the daily limit."""
    check = check_week(db, user, period, now)
    has_new_target = check.target is not None and check.target.kcal_change != 0
    if not (check.phase or check.is_losing_too_fast or has_new_target):
        return
    context = create_context(db, user, now)
    reply = Reply(
        " ".join(_list_sentences(context, check)),
        links=(PHASE_LINK,) if check.phase else (),
        explanation=explain_calorie_target(context),
    )
    post_coach_message(context, reply, MessageKind.PROACTIVE)


def _list_sentences(context: CoachContext, check: WeeklyCheck) -> list[str]:
    if check.phase and check.phase.end_reason:
        return [
            texts.LIMIT_TEXTS[Limit(check.phase.end_reason)],
            describe_end(context, check.phase),
        ]
    sentences = []
    advice = texts.MORE_FOOD_ADVICE if check.is_losing_too_fast else None
    if check.phase:
        summary = summarize_phase(context.db, context.profile, check.phase, context.today)
        sentences.append(describe_pace(context, summary))
        advice = summary.advice
    if intake := _describe_intake(context):
        sentences.append(intake)
    if check.target:
        sentences.append(_describe_target(context, check.target))
    return [*sentences, describe_advice(advice)] if advice else sentences


def _describe_intake(context: CoachContext) -> str | None:
    """The daily means of the last seven days, or None if too few have a log."""
    today = context.today
    days = list_daily_intake(context.db, context.user.id, today - 6 * ONE_DAY, today)
    if len(days) < MIN_LOGGED_DAY_COUNT:
        return None
    targets = get_daily_targets(context.db, context.profile, today)
    return (
        f"You logged about {format_kcal(fmean(day.nutrients.kcal for day in days))} a day, with "
        f"{fmean(day.nutrients.protein_g for day in days):.0f} of your {targets.protein_g} g of "
        "protein."
    )


def _describe_target(context: CoachContext, target: TargetChange) -> str:
    kcal = f"{target.kcal:,}"
    if target.kcal_change == 0:
        return context.render("phases.target_unchanged", kcal=kcal)
    key = "phases.target_raised" if target.kcal_change > 0 else "phases.target_lowered"
    return context.render(key, kcal=kcal, change=abs(target.kcal_change))
