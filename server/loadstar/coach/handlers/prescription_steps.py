"""Makes one exercise, or a whole session, one step harder or easier."""

from dataclasses import replace

from loadstar.coach.answers.queries import list_sessions
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import describe_trimming, draft_session_change, join_sentences
from loadstar.coach.handlers.lookup import Occurrence, describe_session
from loadstar.coach.interpretation.types import DateRange, Direction
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request
from loadstar.exercises.types import LoadType
from loadstar.training.engine.errors import PlanError
from loadstar.training.engine.loads import get_load_scale, is_heavier
from loadstar.training.engine.operations import ModifyExercise
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.progression import REPS_AFTER_WEIGHT_INCREASE, progresses_reps_first
from loadstar.training.engine.reduction import reduce_target
from loadstar.training.engine.targets import Target, TargetRule

# The changes that "lighter" and "more reps" stand for.
LIGHTER_RATIO = 0.95
REP_STEP = 2
HOLD_STEP_SECONDS = 10
MAX_KEPT_REPS = 12
# A step down to less than this fraction of the weight is partly returned as reps.
MIN_KEPT_REPS_WEIGHT_RATIO = 0.7
WEIGHT_STEP_PATTERN = "heavier|lighter"


def step_session(context: CoachContext, request: Request) -> Reply:
    session = _find_discussed_session(context, request)
    occurrences = [Occurrence(session, item) for item in session.exercises if not item.is_paused]
    steps = [build_step(context, request, occurrence) for occurrence in occurrences]
    proposal = draft_session_change(context, session, *steps)
    if not proposal.comparison.changes:
        raise PlanError("Those targets can’t go any further. Ask me to swap an exercise instead.")
    is_increase = request.slots.direction == Direction.INCREASE
    text = context.render(
        "prescriptions.session_step",
        session=describe_session(context, session),
        difficulty="harder" if is_increase else "easier",
    )
    return Reply(join_sentences(text, describe_trimming(context, proposal, ())), proposal=proposal)


def build_step(context: CoachContext, request: Request, occurrence: Occurrence) -> ModifyExercise:
    """A small change in the request's direction: of weight, unless it speaks of sets or reps."""
    exercise, planned = occurrence.exercise, occurrence.planned
    is_increase = request.slots.direction == Direction.INCREASE
    sign = 1 if is_increase else -1
    operation = ModifyExercise("modify_exercise", exercise.id)
    # In "lighter, I can't finish the sets", the sets are only the reason.
    text = "" if contains_pattern(request.text, WEIGHT_STEP_PATTERN) else request.text
    if contains_pattern(text, "sets?|volume"):
        return replace(operation, set_count=planned.working_set_count + sign)
    if contains_pattern(text, "reps?") or exercise.bodyweight_ratios is None:
        step = HOLD_STEP_SECONDS if exercise.load_type == LoadType.HOLD else REP_STEP
        return replace(operation, reps=max(1, get_reps(occurrence) + sign * step))
    return step_weight(context, occurrence, operation, is_increase=is_increase)


def step_weight(
    context: CoachContext, occurrence: Occurrence, operation: ModifyExercise, *, is_increase: bool
) -> ModifyExercise:
    exercise, planned = occurrence.exercise, occurrence.planned
    scale = get_load_scale(exercise, context.state.profile.load_settings)
    kg = planned.sets[-1].target_kg
    # More assistance makes an exercise easier.
    if is_increase != (exercise.load_type == LoadType.ASSISTED):
        return set_weight(context, occurrence, operation, scale.get_next_heavier(kg))
    lighter_kg = min(scale.get_next_lighter(kg), scale.round_to_nearest(kg * LIGHTER_RATIO))
    if operation.reps is None and lighter_kg < kg * MIN_KEPT_REPS_WEIGHT_RATIO:
        target = Target(kg, get_reps(occurrence), TargetRule.USER_REQUEST)
        if (reps := reduce_target(exercise, target, scale).reps) > target.reps:
            return replace(operation, kg=lighter_kg, reps=reps)
    return replace(operation, kg=lighter_kg)


def set_weight(
    context: CoachContext, occurrence: Occurrence, operation: ModifyExercise, kg: float
) -> ModifyExercise:
    """As in progression, the high reps of a dumbbell lift start over at a heavier weight."""
    exercise, reps = occurrence.exercise, get_reps(occurrence)
    is_restart = (
        exercise.has_external_load
        and progresses_reps_first(exercise, context.state.profile.load_settings)
        and is_heavier(kg, occurrence.planned.sets[-1].target_kg)
        and reps > MAX_KEPT_REPS
        and operation.reps in (None, reps)
    )
    return replace(
        operation, kg=kg, reps=REPS_AFTER_WEIGHT_INCREASE if is_restart else operation.reps
    )


def get_reps(occurrence: Occurrence) -> int:
    last_set = occurrence.planned.sets[-1]
    return last_set.target_duration_seconds or last_set.target_reps


def _find_discussed_session(context: CoachContext, request: Request) -> ResolvedSession:
    """The session on the stated date, else the repeat of one logged today, else the next."""
    today = DateRange(context.today, context.today)
    logged, _ = list_sessions(context.db, context.user.id, today, limit=1)
    names = {item.name for item in logged}
    return min(
        context.sessions,
        key=lambda item: (item.date != request.slots.session_date, item.name not in names),
    )
