"""Runs the weekly upkeep and posts its report."""

import datetime as dt

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.models import MessageKind
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.service import create_context, post_coach_message
from loadstar.coach.wording.formatting import format_count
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
        text,
        links=(Link(LinkKind.PLAN, "See your plan"),),
        explanation=" ".join(
            (*(f"{change.title}: {change.reason}" for change in report.changes), *report.notes)
        ),
    )
    post_coach_message(context, reply, MessageKind.UPKEEP_REPORT).upkeep_report = report
