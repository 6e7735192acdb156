"""Proposes another rep range or variant for a lift that has stopped progressing."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.answers.formatting import format_set
from loadstar.coach.context import CoachContext
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import (
    can_send_prompt,
    get_last_prompt_date,
    list_prompted_subjects,
    send_prompt,
)
from loadstar.coach.proactive.remedies import (
    find_easier_variant,
    find_harder_variant,
    find_rep_range,
    find_variant,
)
from loadstar.coach.replies import Reply
from loadstar.coach.service import create_context
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.history import RECENT_SESSION_COUNT, ExerciseHistory, Performance
from loadstar.training.engine.loads import is_heavier
from loadstar.training.engine.operations import Diff, DiffScope, ModifyExercise, ReplaceExercise
from loadstar.training.engine.overrides import get_life_mode_on
from loadstar.training.engine.profile import is_paused
from loadstar.training.engine.schedule import ScheduledSession, schedule_sessions
from loadstar.training.engine.targets import Target, TargetRule
from loadstar.training.plans.models import ExerciseState
from loadstar.training.proposals.service import create_proposal

PLATEAU_SESSION_COUNT = 3
MAX_STALL_AGE = dt.timedelta(days=14)
# A plateau and a progression limit last for many sessions, so a declined proposal waits this long.
REPEAT_INTERVAL = dt.timedelta(days=28)
# A stall this soon after the previous prompt is a second stall, which calls for a variant.
SECOND_STALL_INTERVAL = dt.timedelta(days=84)


class StallKind(StrEnum):
    """Each value is the name of a template in `proactive.toml`."""

    MISSES = "stall"
    TOO_HEAVY = "too_heavy"
    PLATEAU = "plateau"
    PROGRESSION_LIMIT = "progression_limit"


@dataclass(frozen=True)
class Stall:
    kind: StallKind
    exercise: Exercise
    target: Target
    is_second: bool


def send_stall_prompt(db: Session, user: User, _period: dt.date, now: dt.datetime) -> None:
    """Prompt for one stall that has had no prompt yet. The others wait for a later day."""
    today = get_local_date(user, now)
    stalls = _list_new_stalls(db, user, today)
    if not stalls or not can_send_prompt(db, user.id, PromptKind.STALL, today):
        return
    context = create_context(db, user, now)
    if get_life_mode_on(context.state.overrides, today):
        return
    for stall in stalls:
        session = _find_next_session(context, stall.exercise)
        if session and (reply := _build_reply(context, session, stall)):
            send_prompt(context, PromptKind.STALL, stall.exercise.id, reply)
            return


def _list_new_stalls(db: Session, user: User, today: dt.date) -> list[Stall]:
    """Compound lifts first."""
    stalls = []
    rows = db.execute(
        select(ExerciseState.exercise_id, ExerciseState.history, ExerciseState.target)
        .filter_by(user_id=user.id)
        .order_by(ExerciseState.exercise_id)
    )
    for exercise_id, history, target in rows.all():
        kind = _classify_stall(history, target) if target else None
        stalled_on = next((item.date for item in _list_full_sessions(history)), dt.date.min)
        if target is None or kind is None or today - stalled_on > MAX_STALL_AGE:
            continue
        prompted_on = get_last_prompt_date(db, user.id, PromptKind.STALL, exercise_id)
        prompted_on = prompted_on or dt.date.min
        is_repeat = target.rule != TargetRule.STALL and today - prompted_on < REPEAT_INTERVAL
        if prompted_on < stalled_on and not is_repeat:
            is_second = today - prompted_on <= SECOND_STALL_INTERVAL
            stalls.append(Stall(kind, load_catalogue()[exercise_id], target, is_second))
    return sorted(stalls, key=lambda stall: not stall.exercise.is_compound)


def _list_full_sessions(history: ExerciseHistory) -> list[Performance]:
    """Newest first. A lightened or life-mode session neither starts nor renews a stall."""
    return [item for item in history.recent if not item.is_lightened and not item.is_life_mode]


def _classify_stall(history: ExerciseHistory, target: Target) -> StallKind | None:
    match target.rule:
        case TargetRule.STALL:
            return StallKind.TOO_HEAVY if _is_too_heavy(history) else StallKind.MISSES
        case TargetRule.PROGRESSION_LIMIT:
            return StallKind.PROGRESSION_LIMIT
        case TargetRule.REPEAT_AT_ZERO_RIR if _is_plateau(history):
            return StallKind.PLATEAU
    return None


def _is_too_heavy(history: ExerciseHistory) -> bool:
    """Whether the misses are no loss of progress: the lift is new, or its reps are rising."""
    last_sets = [performance.sets[-1] for performance in history.recent]
    is_new = len(last_sets) < RECENT_SESSION_COUNT and all(item.is_miss for item in last_sets)
    latest, previous, *_ = last_sets
    return is_new or (latest.reps > previous.reps and not is_heavier(previous.kg, latest.kg))


def _is_plateau(history: ExerciseHistory) -> bool:
    """Whether the last three full sessions each ended at RIR 0, with no gain in weight."""
    last_sets = [item.sets[-1] for item in _list_full_sessions(history)[:PLATEAU_SESSION_COUNT]]
    return len(last_sets) == PLATEAU_SESSION_COUNT and all(
        item.rir == 0 and not item.is_miss and not is_heavier(last_sets[0].kg, item.kg)
        for item in last_sets
    )


def _find_next_session(context: CoachContext, exercise: Exercise) -> ScheduledSession | None:
    """None while `exercise` is paused, being performed, or only a temporary substitute."""
    if is_paused(exercise, context.state.profile):
        return None
    last_session_id = context.state.get_history(exercise.id).last_session_id
    for session in schedule_sessions(context.state):
        if session.id == last_session_id:
            return None
        slot = session.day.get_slot(exercise.id)
        if slot and not slot.replaced_exercise_ids and not session.is_started:
            return session
    return None


def _build_reply(context: CoachContext, session: ScheduledSession, stall: Stall) -> Reply | None:
    exercise = stall.exercise
    operation = _select_remedy(context, session, stall)
    if operation is None and stall.kind == StallKind.PROGRESSION_LIMIT:
        return None
    text = context.render(
        f"proactive.{stall.kind}", exercise=exercise.name, target=_format_target(context, stall)
    )
    if operation is None:
        return Reply(text, exercise_id=exercise.id)

    if isinstance(operation, ModifyExercise):
        offer = context.render("proactive.offer_reps", reps=operation.reps)
    else:
        replacement = load_catalogue()[operation.replacement_id]
        is_easier = replacement.harder_variant_id == exercise.id
        key = "proactive.offer_easier" if is_easier else "proactive.offer_variant"
        offer = context.render(key, replacement=replacement.name)
    diff = Diff(DiffScope.TEMPLATE, session.id, (operation,))
    proposal = create_proposal(context.db, context.user, diff, context.now, state=context.state)
    return Reply(f"{text} {offer}", proposal=proposal, exercise_id=exercise.id)


def _select_remedy(
    context: CoachContext, session: ScheduledSession, stall: Stall
) -> ModifyExercise | ReplaceExercise | None:
    if stall.kind == StallKind.PROGRESSION_LIMIT:
        return find_harder_variant(session, stall.exercise)
    easier = find_easier_variant(session, stall.exercise)
    if stall.kind == StallKind.TOO_HEAVY or (easier and stall.kind == StallKind.MISSES):
        return easier
    rep_range = find_rep_range(session, stall.exercise, stall.target)
    start_date = context.today - SECOND_STALL_INTERVAL
    stalled_ids = list_prompted_subjects(context.db, context.user.id, PromptKind.STALL, start_date)
    variant = find_variant(session, stall.exercise, stalled_ids)
    return (variant or rep_range) if stall.is_second else (rep_range or variant)


def _format_target(context: CoachContext, stall: Stall) -> str:
    return format_set(context, stall.exercise, stall.target.kg, stall.target.reps)
