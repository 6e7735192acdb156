"""Prompts in the evening of a day that would end the streak."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import can_send_prompt, send_prompt
from loadstar.coach.replies import Link, LinkKind, Reply
from loadstar.coach.service import create_context
from loadstar.coach.wording.formatting import format_count
from loadstar.coach.wording.templates import Wording
from loadstar.profiles.service import require_profile
from loadstar.streaks.schemas import StreakReminderResponse
from loadstar.streaks.service import Streak, get_streak

START_TIME = dt.time(20)
END_TIME = dt.time(22)
REMINDER_TITLE = "Keep your streak going"


def send_streak_prompt(db: Session, user: User, period: dt.date, now: dt.datetime) -> None:
    if now >= dt.datetime.combine(period, END_TIME, ZoneInfo(user.time_zone)):
        return
    streak = get_streak(db, user, now)
    if period not in streak.due_dates or not can_send_prompt(
        db, user.id, PromptKind.STREAK, period
    ):
        return
    context = create_context(db, user, now)
    text = context.render("proactive.streak", days=format_count(streak.day_count, "day"))
    reply = Reply(text, links=(Link(LinkKind.PLAN, "See today’s session"),))
    message = send_prompt(context, PromptKind.STREAK, period.isoformat(), reply)
    message.is_streak_prompt = True


def build_reminder(
    db: Session, user: User, streak: Streak, now: dt.datetime
) -> StreakReminderResponse:
    """The same prompt for the phone to show by itself. It names no count, which may go stale."""
    today = get_local_date(user, now)
    key = "proactive.streak_reminder"
    wording = Wording(require_profile(db, user.id).coach_persona, {key: streak.day_count})
    is_blocked_today = today in streak.due_dates and not can_send_prompt(
        db, user.id, PromptKind.STREAK, today
    )
    return StreakReminderResponse(
        # The later dates matter only if today gets a log, after which the phone asks again.
        dates=[] if is_blocked_today else list(streak.due_dates),
        hour=START_TIME.hour,
        title=REMINDER_TITLE,
        body=wording.render(key),
    )
