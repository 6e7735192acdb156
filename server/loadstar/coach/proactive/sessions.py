"""The prompts that follow the start or the finish of a session."""

import datetime as dt
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.coach.proactive.easy_sets import send_easy_sets_prompt
from loadstar.coach.proactive.records import send_record_prompt
from loadstar.coach.proactive.returns import send_welcome_back
from loadstar.coach.proactive.stalls import send_stall_prompt
from loadstar.coach.service import create_context
from loadstar.training.plans.models import PlannedSession

# Covers a weekend offline. An edit to an older session is not news.
MAX_SESSION_AGE = dt.timedelta(days=3)

logger = logging.getLogger(__name__)


def send_start_prompts(db: Session, user: User, now: dt.datetime) -> None:
    """Call it only for a batch that starts or finishes a session."""
    with _isolate_errors(db, user):
        send_welcome_back(db, user, now)


def send_session_prompts(
    db: Session, user: User, sessions: Iterable[PlannedSession], now: dt.datetime
) -> None:
    """Prompt for the recently finished `sessions`. With none, it makes no query."""
    finished = [
        (session.finished_at, session.id)
        for session in sessions
        if session.finished_at
        and now - session.finished_at <= MAX_SESSION_AGE
        and session.import_id is None
    ]
    if not finished:
        return
    with _isolate_errors(db, user):
        context = create_context(db, user, now)
        for _, session_id in sorted(finished):
            send_record_prompt(context, session_id)
        send_stall_prompt(db, user, context.today, now)
        send_easy_sets_prompt(context)


@contextmanager
def _isolate_errors(db: Session, user: User) -> Iterator[None]:
    """The phone would resend a failed batch forever, so a prompt must not cost the user a log."""
    db.flush()
    try:
        with db.begin_nested():
            yield
    except OperationalError:
        # A database failure is transient, and may have ended the whole transaction.
        raise
    except Exception:
        logger.exception("Session prompts failed for user_id=%s", user.id)
