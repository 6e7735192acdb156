"""Chooses the exercises that an answer is about."""

from collections.abc import Collection
from dataclasses import replace

from loadstar.coach.answers.queries import count_sets_by_exercise
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.types import DateRange, ExerciseMention
from loadstar.coach.replies import QuickReply, Request, create_mention
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.types import Exercise, Muscle
from loadstar.progress.strength import sort_by_slot_index
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession


def resolve_performed_exercise(
    context: CoachContext, mention: ExerciseMention, period: DateRange | None
) -> Exercise:
    """Prefer the first candidate with sets in `period`, then the first with any sets."""
    performed_ids = [id_ for id_ in mention.candidate_ids if context.state.get_history(id_).recent]
    if not performed_ids:
        return context.resolve_exercise(mention)
    if period and len(performed_ids) > 1:
        set_counts = dict(count_sets_by_exercise(context.db, context.user.id, period))
        performed_ids.sort(key=lambda id_: id_ not in set_counts)
    return load_catalogue()[performed_ids[0]]


def list_main_lifts(context: CoachContext, muscles: Collection[Muscle] = ()) -> list[Exercise]:
    """Return the performed exercises, of `muscles` if given, by their index in a template day."""
    performed_ids = sorted(id_ for id_, item in context.state.histories.items() if item.recent)
    performed_ids = sort_by_slot_index(performed_ids, context.state.template)
    exercises = (load_catalogue()[exercise_id] for exercise_id in performed_ids)
    return [item for item in exercises if not muscles or item.primary_muscle in muscles]


def find_next_occurrence(
    context: CoachContext, exercise: Exercise
) -> tuple[ResolvedSession, PlannedExercise] | None:
    """Return the first open session in which `exercise` has working sets left to perform."""
    for session in context.sessions:
        for planned in session.exercises:
            if planned.exercise_id == exercise.id and count_remaining_sets(
                context, session, planned
            ):
                return session, planned
    return None


def count_remaining_sets(
    context: CoachContext, session: ResolvedSession, planned: PlannedExercise
) -> int:
    performance = context.state.get_history(planned.exercise_id).get_performance(session.id)
    return max(0, planned.working_set_count - (len(performance.sets) if performance else 0))


def create_exercise_choice(request: Request, exercise: Exercise) -> QuickReply:
    """A chip that repeats `request` for `exercise`."""
    slots = replace(request.slots, exercise=create_mention(exercise))
    return QuickReply(exercise.name, replace(request, slots=slots))
