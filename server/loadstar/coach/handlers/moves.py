"""Moves a session to another day, or exchanges the days of two sessions."""

import datetime as dt
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    draft_session_change,
    join_sentences,
)
from loadstar.coach.handlers.lookup import (
    describe_session,
    find_session,
    list_named_sessions,
)
from loadstar.coach.handlers.sessions import MAX_OPTION_COUNT, list_unstarted, report_rest_day
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_bare_day, format_date, format_day
from loadstar.training.engine.dates import HORIZON_DAYS, ONE_DAY
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.operations import (
    ExchangeSessions,
    MoveSession,
)
from loadstar.training.engine.plan import ResolvedSession

MAX_SUGGESTED_SHIFT = dt.timedelta(days=6)
# "Switch today to Friday" is a move.
_EXCHANGE_PATTERN = r"(?:swap|switch|exchang|trad|flip)\w* .*\b(?:with|and|for|a?round)"


def move_session(context: CoachContext, request: Request) -> Reply:
    unstarted = list_unstarted(context)
    session = find_session(unstarted, request)
    if session is None:
        return report_rest_day(context, request)
    date = request.slots.session_date
    is_exchange = request.is_exchange or contains_pattern(request.text, _EXCHANGE_PATTERN)
    if date is None:
        other = _find_other_named_session(unstarted, request, session) if is_exchange else None
        if other:
            return _exchange_sessions(context, session, other)
        return _ask_for_date(context, request, session)
    occupant = next((item for item in unstarted if item.date == date and item is not session), None)
    if occupant and is_exchange:
        return _exchange_sessions(context, session, occupant)
    try:
        proposal = draft_session_change(context, session, MoveSession("move_session", date))
    except PlanError as error:
        return _ask_for_date(context, request, session, error.message)

    text = context.render(
        "session_changes.move",
        session=describe_session(context, session),
        date=format_bare_day(date, context.today),
    )
    _, *displaced = proposal.comparison.date_changes
    moves = [
        f"{change.session_name} to {format_date(change.after, context.today)}"
        for change in displaced
        if change.after
    ]
    note = f"That shifts {format_list(moves)}." if moves else ""
    exchange = QuickReply("Swap the two days instead", replace(request, is_exchange=True))
    return Reply(join_sentences(text, note), (exchange,) if occupant else (), proposal=proposal)


def _find_other_named_session(
    sessions: list[ResolvedSession], request: Request, first: ResolvedSession
) -> ResolvedSession | None:
    """The next session of the second kind in "swap leg day and upper day"."""
    named = list_named_sessions(sessions, request)
    return next((item for item in named if item.name.split()[0] != first.name.split()[0]), None)


def _exchange_sessions(
    context: CoachContext, session: ResolvedSession, other: ResolvedSession
) -> Reply:
    operation = ExchangeSessions("exchange_sessions", other.date)
    proposal = draft_session_change(context, session, operation)
    text = context.render(
        "session_changes.exchange",
        first=f"{other.name} {format_day(session.date, context.today)}",
        second=f"{session.name} {format_day(other.date, context.today)}",
    )
    return Reply(text, proposal=proposal)


def _ask_for_date(
    context: CoachContext, request: Request, session: ResolvedSession, problem: str = ""
) -> Reply:
    today, state = context.today, context.state
    taken_dates = {item.date for item in context.sessions}
    taken_dates.update(item.date for item in state.started_sessions)
    free_dates = [
        date
        for date in (today + offset * ONE_DAY for offset in range(HORIZON_DAYS))
        if date not in taken_dates
        and abs(date - session.date) <= MAX_SUGGESTED_SHIFT
        and date.weekday() not in state.profile.blocked_weekdays
    ]
    nearest = sorted(free_dates, key=lambda date: abs(date - session.date))[:MAX_OPTION_COUNT]
    request = update_slots(request, source_date=session.date)
    chips = tuple(
        QuickReply(_format_date_label(date, today), update_slots(request, session_date=date))
        for date in sorted(nearest)
    )
    text = context.render("session_changes.ask_date", session=describe_session(context, session))
    question = Question(request, "session_date", next(iter(chips), None))
    return Reply(join_sentences(problem, text), chips, question=question)


def _format_date_label(date: dt.date, today: dt.date) -> str:
    label = format_bare_day(date, today)
    return label[0].upper() + label[1:]
