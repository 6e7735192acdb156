"""Prompts in the evening of a day that would end the streak."""

import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.answers.emergencies import list_stop_texts
from loadstar.coach.models import CoachMessage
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
# A user who was told to seek care is not urged to train for this long.
MEDICAL_PAUSE = dt.timedelta(days=3)
REMINDER_TITLE = "Keep your streak going"


def send_streak_prompt(db: Session, user: User, period: dt.date, now: dt.datetime) -> None:
    if now >= dt.datetime.combine(period, END_TIME, ZoneInfo(user.time_zone)):
        return
    streak = get_streak(db, user, now)
    if period not in streak.due_dates or _is_blocked(db, user, period, now):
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
    is_blocked_today = today in streak.due_dates and _is_blocked(db, user, today, now)
    return StreakReminderResponse(
        # The later dates matter only if today gets a log, after which the phone asks again.
        dates=[] if is_blocked_today else list(streak.due_dates),
        hour=START_TIME.hour,
        title=REMINDER_TITLE,
        body=wording.render(key),
    )


def _is_blocked(db: Session, user: User, today: dt.date, now: dt.datetime) -> bool:
    was_told_to_stop = exists().where(
        CoachMessage.user_id == user.id,
        CoachMessage.created_at > now - MEDICAL_PAUSE,
        or_(*(CoachMessage.body.startswith(text) for text in list_stop_texts())),
    )
    can_send = can_send_prompt(db, user.id, PromptKind.STREAK, today)
    return not can_send or bool(db.scalar(select(was_told_to_stop)))
