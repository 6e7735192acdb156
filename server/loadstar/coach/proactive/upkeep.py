"""Runs the weekly upkeep and posts its report."""

import datetime as dt

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.answers.cautions import format_injured_regions
from loadstar.coach.answers.progress import describe_best_gain
from loadstar.coach.answers.queries import count_sets_by_exercise, list_sessions
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import join_sentences
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.models import MessageKind
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.service import create_context, post_coach_message
from loadstar.coach.wording.formatting import format_count
from loadstar.training.engine.dates import ONE_DAY, WEEKS_PER_BLOCK, get_week_start
from loadstar.training.engine.upkeep.report import UpkeepReport
from loadstar.training.upkeep.service import run_upkeep


def run_weekly_upkeep(db: Session, user: User, period: dt.date, now: dt.datetime) -> None:
    report = run_upkeep(db, user, period, now)
    if report is None:
        return
    context = create_context(db, user, now)
    if report.changes:
        text = context.render("upkeep.changed", changes=format_count(len(report.changes), "change"))
    else:
        text = context.render("upkeep.unchanged")
    reply = Reply(
        join_sentences(
            _describe_week(context, period),
            _describe_block(context, report),
            text,
            _describe_injuries(context),
        ),
        links=(Link(LinkKind.PLAN, "See your plan"),),
        explanation=" ".join(
            (*(f"{change.title}: {change.reason}" for change in report.changes), *report.notes)
        ),
    )
    post_coach_message(context, reply, MessageKind.UPKEEP_REPORT).upkeep_report = report


def _describe_week(context: CoachContext, sunday: dt.date) -> str:
    """What was logged in the week that ends on `sunday`. Empty for a week with no session."""
    db, user_id, week = context.db, context.user.id, DateRange(get_week_start(sunday), sunday)
    _, session_count = list_sessions(db, user_id, week, limit=1)
    if not session_count:
        return ""
    set_count = sum(count for _, count in count_sets_by_exercise(db, user_id, week))
    return context.render(
        "upkeep.recap",
        sessions=format_count(session_count, "session"),
        sets=format_count(set_count, "set"),
    )


def _describe_block(context: CoachContext, report: UpkeepReport) -> str:
    """What was logged in the block that has just ended. Empty within a block."""
    if report.week_in_block > 1 or report.block_number == 1:
        return ""
    start_date = report.week_start - dt.timedelta(weeks=WEEKS_PER_BLOCK)
    block = DateRange(start_date, report.week_start - ONE_DAY)
    _, session_count = list_sessions(context.db, context.user.id, block, limit=1)
    if not session_count:
        return ""
    sessions = format_count(session_count, "session")
    text = f"That completes a block of {WEEKS_PER_BLOCK} weeks, with {sessions}."
    return join_sentences(text, describe_best_gain(context, block))


def _describe_injuries(context: CoachContext) -> str:
    regions = format_injured_regions(context)
    return f"I’m still working around your {regions}." if regions else ""
