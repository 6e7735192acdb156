"""Describes the user's logged walks and runs."""

from sqlalchemy import func, select

from loadstar.coach.answers.formatting import format_period
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_count
from loadstar.training.cardio.models import CardioSession
from loadstar.training.engine.formatting import format_list


def describe_cardio_log(context: CoachContext, period: DateRange) -> str:
    rows = context.db.execute(
        select(CardioSession.type, func.count(), func.sum(CardioSession.minutes))
        .filter_by(user_id=context.user.id, is_deleted=False)
        .where(CardioSession.date.between(period.start_date, period.end_date))
        .group_by(CardioSession.type)
        .order_by(CardioSession.type)
    ).all()
    when = format_period(period, context.today)
    if not rows:
        return f"I have no walks or runs logged {when}."
    totals = (f"{format_count(count, type_)} ({minutes} min)" for type_, count, minutes in rows)
    return f"You logged {format_list(totals)} {when}."
