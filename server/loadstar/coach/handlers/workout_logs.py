"""Tells a user who reports lifting in the chat where to log it."""

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.lookup import find_occurrence
from loadstar.coach.interpretation.slots import read_past_day
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import HISTORY_LINK, QuickReply, Reply, Request, create_request

_CORRECTION_PATTERN = r"wrong|mistake|typo|fix|correct|edit|delete|accident\w*"
_OMISSION_PATTERN = r"forg[eo]t\w*|(?:didnt|never|not) (?:log|track|record|sav)\w*"
CORRECTION_TEXT = (
    "Tap the logged set to correct or delete it, in your session or in History. I’ll work out "
    "your next target again."
)
LATE_LOG_TEXT = (
    "It still counts. Start your next session on Today, enter the sets you did and finish it. It "
    "will carry today’s date, and your next targets will build on it."
)


def log_sets(context: CoachContext, request: Request) -> Reply:
    """Sets belong to a session, which only the phone starts."""
    if contains_pattern(request.text, _CORRECTION_PATTERN):
        return Reply(CORRECTION_TEXT, links=(HISTORY_LINK,))
    session = next((item for item in context.sessions if item.is_started), None)
    is_past = read_past_day(request.text, context.today) < context.today
    if session is None and (is_past or contains_pattern(request.text, _OMISSION_PATTERN)):
        return Reply(LATE_LOG_TEXT)

    where = f"Open {session.name}" if session else "Start your session"
    text = f"I can’t log sets from the chat. {where} on Today and enter it there, so it counts."
    mention = request.slots.exercise
    if mention is None:
        return Reply(text)
    session = session or context.sessions[0]
    if all(item.exercise_id not in mention.candidate_ids for item in session.exercises):
        text += " You can add any exercise to a session once it has started."
    exercise_id = context.resolve_exercise(mention).id
    return Reply(text, _offer_target(context, request.slots), exercise_id=exercise_id)


def _offer_target(context: CoachContext, slots: Slots) -> tuple[QuickReply, ...]:
    if not (slots.exercise and slots.weight and find_occurrence(context, slots.exercise, slots)):
        return ()
    target = Slots(
        exercise=slots.exercise,
        rep_count=slots.rep_count,
        weight=slots.weight,
        weight_unit=slots.weight_unit,
    )
    return (QuickReply("Make it my target", create_request(Intent.CHANGE_PRESCRIPTION, target)),)
