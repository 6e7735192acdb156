"""Shortens, lightens, moves or skips one session."""

import datetime as dt
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    draft_plan_change,
    draft_session_change,
    format_names,
    join_sentences,
)
from loadstar.coach.handlers.limits import MAX_SESSION_MINUTES, MIN_SHORTENED_MINUTES
from loadstar.coach.handlers.lookup import (
    describe_session,
    find_exercise_in_progress,
    find_session,
    get_scope,
    list_named_sessions,
)
from loadstar.coach.handlers.schedule import change_schedule
from loadstar.coach.interpretation.types import Direction, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_bare_day, format_date, format_day, format_list
from loadstar.exercises.names import format_name
from loadstar.training.engine.dates import HORIZON_DAYS, ONE_DAY
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.operations import (
    DiffScope,
    ExchangeSessions,
    LightenSession,
    MoveSession,
    ShortenSession,
    SkipSession,
    StartDeload,
)
from loadstar.training.engine.plan import ResolvedSession

MINUTE_OPTIONS = (45, 30, 20, 15, 10)
MAX_OPTION_COUNT = 3
MAX_SUGGESTED_SHIFT = dt.timedelta(days=6)
# "Switch today to Friday" is a move.
_EXCHANGE_PATTERN = r"(?:swap|switch|exchang|trad|flip)\w* .*\b(?:with|and|for|a?round)"
_DELOAD_WEEK_PATTERN = r"weeks?|days|de-?load\w*"


def shorten_session(context: CoachContext, request: Request) -> Reply:
    minutes = request.slots.duration_minutes
    if request.slots.scope == Scope.FROM_NOW_ON:
        return change_schedule(context, request)
    session = find_session(context.sessions, request)
    if session is None:
        return _report_rest_day(context, request)
    if minutes is None or minutes < MIN_SHORTENED_MINUTES:
        return _ask_for_minutes(context, request, session)

    facts = {"session": describe_session(context, session), "before": session.estimated_minutes}
    if minutes >= session.estimated_minutes:
        has_paused = any(item.is_paused for item in session.exercises)
        note = "That leaves out the paused lifts, so ask again if you replace them."
        text = context.render("session_changes.already_short", **facts)
        return Reply(join_sentences(text, note if has_paused else ""))
    operation = ShortenSession("shorten_session", min(minutes, MAX_SESSION_MINUTES))
    proposal = draft_session_change(context, session, operation)
    comparison = proposal.comparison
    removed_ids = [c.before.exercise_id for c in comparison.changes if c.before and not c.after]
    text = context.render(
        "session_changes.shorten", after=comparison.after.minutes_per_session, **facts
    )
    return Reply(
        join_sentences(text, f"It leaves out {format_names(removed_ids)}." if removed_ids else ""),
        proposal=proposal,
        explanation=(
            "The big lifts do the most for your time, so I trim rest and accessory sets first."
        ),
    )


def move_session(context: CoachContext, request: Request) -> Reply:
    unstarted = _list_unstarted(context)
    session = find_session(unstarted, request)
    if session is None:
        return _report_rest_day(context, request)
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


def skip_session(context: CoachContext, request: Request) -> Reply:
    session = find_session(context.sessions, request)
    if session is None:
        return _report_rest_day(context, request)
    proposal = draft_session_change(context, session, SkipSession("skip_session"))
    move = create_request(Intent.MOVE_SESSION, Slots(source_date=session.date))
    shorten = create_request(Intent.SHORTEN_SESSION, Slots(session_date=session.date))
    lighten = create_request(Intent.REQUEST_DELOAD, Slots(session_date=session.date))
    return Reply(
        context.render("session_changes.skip", session=describe_session(context, session)),
        (
            QuickReply("Move it instead", move),
            QuickReply("Make it shorter", shorten),
            QuickReply("Make it lighter", lighten),
        ),
        proposal=proposal,
    )


def request_deload(context: CoachContext, request: Request) -> Reply:
    if _is_for_one_session(context, request):
        return _lighten_session(context, request)
    start_date, period = _list_unstarted(context)[0].date, request.slots.date_range
    if period and period.start_date > start_date:
        return _offer_earlier_deload(context, request, start_date)
    proposal = draft_plan_change(context, StartDeload("start_deload"))
    text = context.render(
        "session_changes.deload",
        start=format_day(start_date, context.today),
        before=proposal.comparison.before.working_set_count,
        after=proposal.comparison.after.working_set_count,
    )
    one_session = create_request(Intent.REQUEST_DELOAD, Slots(scope=Scope.TODAY_ONLY))
    return Reply(
        text,
        (QuickReply("Just one lighter session", one_session),),
        proposal=proposal,
        explanation=(
            "Fatigue fades much faster than strength. An easy week clears it while you keep "
            "practising the lifts, and it never lowers your targets."
        ),
    )


def _is_for_one_session(context: CoachContext, request: Request) -> bool:
    """During today's session, "lighter" applies to it unless `request` speaks of a longer time."""
    session = context.sessions[0]
    is_week = contains_pattern(request.text, _DELOAD_WEEK_PATTERN)
    is_current = session.date == context.today and not is_week
    return get_scope(request.slots, session if is_current else None) == DiffScope.SESSION


def _offer_earlier_deload(context: CoachContext, request: Request, start_date: dt.date) -> Reply:
    """`StartDeload` has no start date, so a later week cannot be planned in advance."""
    choice = QuickReply("Start it now", update_slots(request, date_range=None))
    text = (
        "A lighter week starts with your next session, so for a later one, ask me just before "
        f"it. Or shall I start it {format_day(start_date, context.today)}?"
    )
    return Reply(text, (choice,), yes_reply=choice)


def _lighten_session(context: CoachContext, request: Request) -> Reply:
    session = find_session(context.sessions, request)
    if session is None:
        return _report_rest_day(context, request)
    name = describe_session(context, session)
    proposal = draft_session_change(context, session, LightenSession("lighten_session"))
    chips = _list_lighter_alternatives(context, session) if session.is_started else ()
    if not proposal.comparison.changes:
        text = f"I’ve already made {name} a lighter one. Stop any set early if you need to."
        return Reply(text, chips)
    before = proposal.comparison.before.working_set_count
    after = proposal.comparison.after.working_set_count
    text = (
        context.render("session_changes.lighten", session=name, before=before, after=after)
        if after < before
        else f"This makes {name} about 10% lighter."
    )
    return Reply(text, chips, proposal=proposal)


def _list_lighter_alternatives(
    context: CoachContext, session: ResolvedSession
) -> tuple[QuickReply, ...]:
    """The other readings of "lighter" while `session` is in progress."""
    lasting = Slots(scope=Scope.FROM_NOW_ON)
    week = QuickReply("A lighter week", create_request(Intent.REQUEST_DELOAD, lasting))
    exercise = find_exercise_in_progress(context, session)
    if exercise is None:
        return (week,)
    slots = Slots(exercise=create_mention(exercise), direction=Direction.DECREASE)
    step = create_request(Intent.CHANGE_PRESCRIPTION, slots)
    return QuickReply(f"Just {format_name(exercise)}", step), week


def _list_unstarted(context: CoachContext) -> list[ResolvedSession]:
    return [session for session in context.sessions if not session.is_started]


def _report_rest_day(context: CoachContext, request: Request) -> Reply:
    """The request names a date that has no open session."""
    slot_name = "source_date" if request.intent == Intent.MOVE_SESSION else "session_date"
    date: dt.date = getattr(request.slots, slot_name)
    unstarted = _list_unstarted(context)
    session = next((item for item in unstarted if item.date > date), unstarted[0])
    choice = QuickReply(f"Yes, {session.name}", update_slots(request, **{slot_name: session.date}))
    text = context.render(
        "session_changes.rest_day",
        day=format_day(date, context.today),
        session=describe_session(context, session),
    )
    return Reply(text, (choice,), yes_reply=choice)


def _ask_for_minutes(context: CoachContext, request: Request, session: ResolvedSession) -> Reply:
    options = [minutes for minutes in MINUTE_OPTIONS if minutes < session.estimated_minutes]
    chips = tuple(
        QuickReply(f"{minutes} minutes", update_slots(request, duration_minutes=minutes))
        for minutes in options[:MAX_OPTION_COUNT]
    )
    text = context.render(
        "session_changes.ask_minutes",
        session=describe_session(context, session),
        minutes=session.estimated_minutes,
    )
    if request.slots.duration_minutes is not None:
        text = f"{MIN_SHORTENED_MINUTES} minutes is the shortest I can plan. Could you manage that?"
        shortest = update_slots(request, duration_minutes=MIN_SHORTENED_MINUTES)
        choice = QuickReply(f"{MIN_SHORTENED_MINUTES} minutes", shortest)
        return Reply(text, (choice,), yes_reply=choice)
    return Reply(
        text, chips, question=Question(request, "duration_minutes", next(iter(chips), None))
    )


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
