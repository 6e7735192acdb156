"""Shortens or skips one session."""

import datetime as dt

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    draft_session_change,
    format_names,
    join_sentences,
)
from loadstar.coach.handlers.limits import MAX_SESSION_MINUTES, MIN_SHORTENED_MINUTES
from loadstar.coach.handlers.lookup import (
    describe_session,
    find_session,
)
from loadstar.coach.handlers.schedule import change_schedule
from loadstar.coach.interpretation.types import Intent, Scope, Slots
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_day
from loadstar.training.engine.operations import (
    ShortenSession,
    SkipSession,
)
from loadstar.training.engine.plan import ResolvedSession

MINUTE_OPTIONS = (45, 30, 20, 15, 10)
MAX_OPTION_COUNT = 3


def shorten_session(context: CoachContext, request: Request) -> Reply:
    minutes = request.slots.duration_minutes
    if request.slots.scope == Scope.FROM_NOW_ON:
        return change_schedule(context, request)
    session = find_session(context.sessions, request)
    if session is None:
        return report_rest_day(context, request)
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


def skip_session(context: CoachContext, request: Request) -> Reply:
    session = find_session(context.sessions, request)
    if session is None:
        return report_rest_day(context, request)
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


def list_unstarted(context: CoachContext) -> list[ResolvedSession]:
    return [session for session in context.sessions if not session.is_started]


def report_rest_day(context: CoachContext, request: Request) -> Reply:
    """The request names a date that has no open session."""
    slot_name = "source_date" if request.intent == Intent.MOVE_SESSION else "session_date"
    date: dt.date = getattr(request.slots, slot_name)
    unstarted = list_unstarted(context)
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
