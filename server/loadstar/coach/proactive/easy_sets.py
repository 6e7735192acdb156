"""Proposes heavier weights for the lifts that were plainly easy."""

import datetime as dt

from sqlalchemy import select

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_session_change, format_names
from loadstar.coach.handlers.lookup import describe_session
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import can_send_prompt, get_last_prompt_date, send_prompt
from loadstar.coach.replies import Reply
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.easy_sets import find_heavier_target
from loadstar.training.engine.operations import ModifyExercise
from loadstar.training.engine.targets import Target
from loadstar.training.plans.models import ExerciseState

# The minimum interval between two prompts about one template day.
REPEAT_INTERVAL = dt.timedelta(days=7)


def send_easy_sets_prompt(context: CoachContext) -> None:
    """Send one card, for the first usual session that has such lifts."""
    db, user_id, kind = context.db, context.user.id, PromptKind.EASY_SETS
    rows = db.execute(
        select(ExerciseState.exercise_id, ExerciseState.target).filter_by(user_id=user_id)
    )
    targets = {
        exercise_id: target
        for exercise_id, target in rows
        if target and target.source_set and target.source_set.is_easy
    }
    if not targets or not can_send_prompt(db, user_id, kind, context.today):
        return
    for session in context.sessions:
        if session.is_started or session.adjustments:
            continue
        operations = [
            operation
            for item in session.exercises
            if item.exercise_id in targets and not item.is_paused
            if (operation := _build_operation(context, item.exercise_id, targets[item.exercise_id]))
        ]
        if not operations:
            continue
        prompted_on = get_last_prompt_date(db, user_id, kind, session.name) or dt.date.min
        if context.today - prompted_on >= REPEAT_INTERVAL:
            text = context.render(
                "proactive.easy_sets",
                exercises=format_names([operation.exercise_id for operation in operations]),
                session=describe_session(context, session),
            )
            proposal = draft_session_change(context, session, *operations)
            send_prompt(context, kind, session.name, Reply(text, proposal=proposal))
        return


def _build_operation(
    context: CoachContext, exercise_id: str, target: Target
) -> ModifyExercise | None:
    history, settings = context.state.get_history(exercise_id), context.state.profile.load_settings
    heavier = find_heavier_target(load_catalogue()[exercise_id], history, target, settings)
    if heavier is None:
        return None
    return ModifyExercise("modify_exercise", exercise_id, reps=heavier.reps, kg=heavier.kg)
