"""The bounds of the operations' fields, which a message can exceed."""

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.replies import QuickReply, create_request
from loadstar.exercises.types import Exercise, LoadType
from loadstar.training.engine.diffs.exercises import MAX_REQUESTED_REPS
from loadstar.training.engine.errors import PlanError

MAX_SET_COUNT = 10
MAX_HOLD_SECONDS = 300
MIN_SHORTENED_MINUTES = 10
MIN_SESSION_MINUTES, MAX_SESSION_MINUTES = 20, 120
MIN_DAY_COUNT, MAX_DAY_COUNT = 2, 6
MIN_DUMBBELL_KG, MAX_DUMBBELL_KG = 1, 100
EXTENSION_MINUTES = 15


def check_counts(exercise: Exercise, set_count: int | None, rep_count: int | None) -> None:
    """Raises PlanError. For a hold, `rep_count` is seconds."""
    if set_count is not None and not 1 <= set_count <= MAX_SET_COUNT:
        raise PlanError(f"I can plan from 1 to {MAX_SET_COUNT} sets of one exercise.")
    is_hold = exercise.load_type == LoadType.HOLD
    max_count, unit = (MAX_HOLD_SECONDS, "seconds") if is_hold else (MAX_REQUESTED_REPS, "reps")
    if rep_count is not None and not 1 <= rep_count <= max_count:
        raise PlanError(f"I can plan from 1 to {max_count} {unit} a set.")


def offer_longer_sessions(context: CoachContext) -> tuple[QuickReply, ...]:
    minutes = min(context.profile.session_minutes + EXTENSION_MINUTES, MAX_SESSION_MINUTES)
    if minutes == context.profile.session_minutes:
        return ()
    request = create_request(Intent.CHANGE_SCHEDULE, Slots(duration_minutes=minutes))
    return (QuickReply(f"Make sessions {minutes} minutes", request, "^(?:longer|more time)"),)
