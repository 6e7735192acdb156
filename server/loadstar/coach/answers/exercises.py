"""Chooses the exercises that an answer is about."""

from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import ExerciseMention
from loadstar.coach.replies import QuickReply, Request, create_mention
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession


def resolve_performed_exercise(context: CoachContext, mention: ExerciseMention) -> Exercise:
    """Return the first candidate that has logged sets, else the usual resolution."""
    for exercise_id in mention.candidate_ids:
        if context.state.get_history(exercise_id).recent:
            return load_catalogue()[exercise_id]
    return context.resolve_exercise(mention)


def list_main_lifts(context: CoachContext, limit: int) -> list[Exercise]:
    """Return performed exercises: the template's by their index in a day, then any other."""
    indexes: dict[str, int] = {}
    for day in context.state.template.days:
        for index, slot in enumerate(day.slots):
            indexes[slot.exercise_id] = min(index, indexes.get(slot.exercise_id, index))
    performed_ids = sorted(id_ for id_, item in context.state.histories.items() if item.recent)
    performed_ids.sort(key=lambda id_: indexes.get(id_, len(indexes)))
    return [load_catalogue()[exercise_id] for exercise_id in performed_ids[:limit]]


def find_next_occurrence(
    context: CoachContext, exercise: Exercise
) -> tuple[ResolvedSession, PlannedExercise] | None:
    """Return the first open session in which `exercise` has working sets left to perform."""
    history = context.state.get_history(exercise.id)
    for session in context.sessions:
        performance = history.get_performance(session.id)
        logged_count = len(performance.sets) if performance else 0
        for planned in session.exercises:
            if planned.exercise_id == exercise.id and planned.working_set_count > logged_count:
                return session, planned
    return None


def create_exercise_choice(request: Request, exercise: Exercise) -> QuickReply:
    """A chip that repeats `request` for `exercise`."""
    slots = replace(request.slots, exercise=create_mention(exercise))
    return QuickReply(exercise.name, replace(request, slots=slots))
