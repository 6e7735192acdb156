"""Lightens a week or one session."""

import datetime as dt

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    draft_plan_change,
    draft_session_change,
)
from loadstar.coach.handlers.lookup import (
    describe_session,
    find_exercise_in_progress,
    find_session,
    get_scope,
)
from loadstar.coach.handlers.sessions import list_unstarted, report_rest_day
from loadstar.coach.interpretation.types import Direction, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
    update_slots,
)
from loadstar.coach.wording.formatting import format_day
from loadstar.exercises.names import format_name
from loadstar.training.engine.operations import (
    DiffScope,
    LightenSession,
    StartDeload,
)
from loadstar.training.engine.plan import ResolvedSession

_DELOAD_WEEK_PATTERN = r"weeks?|days|de-?load\w*"


def request_deload(context: CoachContext, request: Request) -> Reply:
    if _is_for_one_session(context, request):
        return _lighten_session(context, request)
    start_date, period = list_unstarted(context)[0].date, request.slots.date_range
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
        return report_rest_day(context, request)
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
