"""Explains one change of a target, with the sets behind it."""

from dataclasses import replace

from sqlalchemy import select

from loadstar.coach.answers.formatting import format_set, format_sets
from loadstar.coach.answers.queries import list_sessions, load_session_sets
from loadstar.coach.answers.reasons.decisions import BETWEEN_SESSION_RULES, Load, TargetChange
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange
from loadstar.coach.wording.formatting import format_count, format_day
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.dates import ONE_DAY
from loadstar.training.engine.formatting import format_list
from loadstar.training.engine.history import OPEN_ENDED_RIR, RECENT_SESSION_COUNT
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.next_target import (
    REDUCE_AFTER_DAYS,
    REPEAT_AFTER_DAYS,
    STALL_MISS_COUNT,
)
from loadstar.training.engine.plan import PlannedExercise
from loadstar.training.engine.reasons import Trend
from loadstar.training.engine.targets import TargetRule
from loadstar.training.plans.models import PlannedSession

PROGRESSION_RULES = (TargetRule.WEIGHT_PROGRESSION, TargetRule.REP_PROGRESSION)
CAUSES = {
    TargetRule.FIRST_ESTIMATE: "It’s a cautious estimate from your size and experience, "
    "and what you log will take over from it.",
    TargetRule.CALIBRATION: "That first set showed me where to start you.",
    TargetRule.PROGRESSION_LIMIT: "You’ve outgrown this one, so a harder swap is the next step.",
    TargetRule.REPEAT_AT_ZERO_RIR: "The last set left no reps to spare, so you repeat it before "
    "we add more.",
    TargetRule.REPEAT_AFTER_MISS: "The last set at that weight came in under the target, so you "
    "get another go.",
    TargetRule.STALL: "The last set came in under the target twice in a row, so I eased it back "
    "for you to build up again.",
    TargetRule.REPEAT_AFTER_BREAK: f"After {REPEAT_AFTER_DAYS} days or more between sessions, "
    "I repeat what you last lifted.",
    TargetRule.REDUCTION_AFTER_BREAK: f"After {REDUCE_AFTER_DAYS} days or more between sessions, "
    "I restart a lift about 10% easier.",
    TargetRule.REDUCTION_AFTER_INJURY: "A lift that was paused restarts about 10% easier.",
    TargetRule.LIGHTENED: "It’s lighter on purpose, and your usual target will be waiting.",
    TargetRule.REP_RANGE_CHANGE: "The reps changed, so I set the weight for the same effort.",
    TargetRule.USER_REQUEST: "That’s the target you asked for and approved.",
}


def explain_change(context: CoachContext, exercise: Exercise, change: TargetChange) -> str:
    sentences = (
        _describe_outcome(context, exercise, change),
        _describe_source_sets(context, exercise, change),
        CAUSES.get(change.rule) or _describe_progression(context, exercise, change),
    )
    return " ".join(sentence for sentence in sentences if sentence)


def explain_back_off(context: CoachContext, exercise: Exercise, planned: PlannedExercise) -> str:
    """A back-off target lasts for one session, so no decision records it."""
    last_set = planned.sets[-1]
    target = format_set(context, exercise, last_set.target_kg, last_set.target_reps)
    return (
        f"A set of {format_name(exercise)} came in under its target, so the rest are {target}, "
        "for you to finish with good reps. That’s just for today, and these lighter sets don’t "
        "lower your next target."
    )


def _describe_outcome(context: CoachContext, exercise: Exercise, change: TargetChange) -> str:
    before, lifted = change.before, change.inputs.set
    is_progression = change.rule in PROGRESSION_RULES and exercise.has_external_load
    if is_progression and before and lifted and is_heavier(lifted.kg, before.kg):
        # The user lifted more than the old target, and the increment adds to that.
        before = Load(lifted.kg, lifted.target_reps)
    return context.render(
        f"reasons.target_{replace(change, before=before).get_trend(exercise)}",
        exercise=format_name(exercise),
        day=format_day(change.date, context.today),
        before=before and format_set(context, exercise, before.kg, before.reps),
        after=format_set(context, exercise, change.after.kg, change.after.reps),
    )


def _describe_source_sets(
    context: CoachContext, exercise: Exercise, change: TargetChange
) -> str | None:
    session_id, date = change.inputs.session_id, change.inputs.session_date
    if session_id is None or date is None or change.rule == TargetRule.USER_REQUEST:
        return None
    db, user_id = context.db, context.user.id
    sources = [(session_id, date)]
    if change.rule == TargetRule.STALL:
        period = DateRange(date - 365 * ONE_DAY, date)
        sessions, _ = list_sessions(
            db, user_id, period, exercise_id=exercise.id, limit=2 * RECENT_SESSION_COUNT
        )
        counted = [(item.id, item.date) for item in sessions if not item.is_lightened]
        sources = counted[:STALL_MISS_COUNT][::-1]

    performances = [
        f"{format_sets(context, exercise, sets)} {format_day(source_date, context.today)}"
        for source_id, source_date in sources
        if (sets := load_session_sets(db, user_id, source_id).get(exercise.id))
    ]
    if not performances:
        return None
    verb = "Before that, you last logged" if change.rule in BETWEEN_SESSION_RULES else "You logged"
    return f"{verb} {format_list(performances)}."


def _describe_progression(context: CoachContext, exercise: Exercise, change: TargetChange) -> str:
    query = select(PlannedSession.import_id).filter_by(id=change.inputs.session_id)
    if context.db.scalar(query):
        return "I build on your best set from that imported workout."
    if change.get_trend(exercise) != Trend.UP:
        return "I build on the last set that you lifted, rather than on the earlier target."
    rir = change.inputs.set and change.inputs.set.rir
    text = "You reached the target on your last set"
    if isinstance(rir, int):
        count = f"{OPEN_ENDED_RIR}+ reps" if rir >= OPEN_ENDED_RIR else format_count(rir, "rep")
        text += f" with {count} to spare"
    if change.rep_trend == Trend.DOWN:
        return f"{text}, so you move to the next weight and the reps start lower again."
    if change.rule == TargetRule.REP_PROGRESSION and exercise.has_external_load:
        return f"{text}, and on this lift the reps rise before the weight does."
    return f"{text}, so it was time for more."
