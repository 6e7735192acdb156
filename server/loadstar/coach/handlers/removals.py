"""Takes exercises out of the plan."""

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    draft_plan_change,
    draft_session_change,
    format_names,
    join_sentences,
)
from loadstar.coach.handlers.lookup import (
    Occurrence,
    ask_for_exercise,
    describe_delay,
    describe_session,
    find_occurrence,
    find_similar_planned,
    get_scope,
    list_named_sessions,
    list_rotation,
    report_not_planned,
)
from loadstar.coach.handlers.notes import format_family, list_family_ids
from loadstar.coach.interpretation.types import ExerciseMention, Intent, Sentiment, Slots
from loadstar.coach.replies import QuickReply, Reply, Request, create_mention, create_request
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.engine.operations import DiffScope, ExcludeExercises, RemoveExercise
from loadstar.training.proposals.models import ChangeProposal


def remove_exercise(context: CoachContext, request: Request) -> Reply:
    slots = request.slots
    if slots.exercise is None:
        return ask_for_exercise(context, request, "drop")
    found = {
        mention: _find_removable(context, request, mention)
        for mention in (slots.exercise, *slots.other_exercises)
    }
    occurrences = list({item.exercise.id: item for item in found.values() if item}.values())
    if not occurrences:
        return report_not_planned(context, request, slots.exercise)

    first = occurrences[0]
    if len(occurrences) == 1 and (named := _find_named_occurrence(context, request, first)):
        if get_scope(slots) == DiffScope.SESSION:
            text, proposal = _remove_from_session(context, [named])
        else:
            text, proposal = _remove_from_template_day(context, named)
        return Reply(text, proposal=proposal, exercise_id=named.exercise.id)
    if get_scope(slots, first.session) == DiffScope.SESSION:
        text, proposal = _remove_from_session(context, occurrences)
    else:
        text, proposal = _remove_from_plan(context, occurrences)
    is_match = len(occurrences) == 1 and first.exercise.id in slots.exercise.candidate_ids
    return Reply(
        join_sentences(text, *(_describe_mismatch(context, *item) for item in found.items())),
        _list_alternatives(request, slots.exercise, proposal) if is_match else (),
        proposal=proposal,
        exercise_id=first.exercise.id,
    )


def _list_alternatives(
    request: Request, mention: ExerciseMention, proposal: ChangeProposal
) -> tuple[QuickReply, ...]:
    swap = QuickReply("Swap it instead", create_request(Intent.SWAP_EXERCISE, request.slots))
    if proposal.scope == DiffScope.SESSION or len(list_family_ids(mention)) == 1:
        return (swap,)
    dislike = create_request(
        Intent.STATE_PREFERENCE, Slots(exercise=mention, sentiment=Sentiment.DISLIKE)
    )
    return swap, QuickReply(f"No {format_family(mention)} of any kind", dislike)


def _find_named_occurrence(
    context: CoachContext, request: Request, occurrence: Occurrence
) -> Occurrence | None:
    """The occurrence in a session that `request` names, if other sessions have the exercise too."""
    occurrences = [
        Occurrence(session, planned)
        for session in list_rotation(context)
        for planned in session.exercises
        if planned.exercise_id == occurrence.exercise.id
    ]
    sessions = list_named_sessions((item.session for item in occurrences), request)
    named = [item for item in occurrences if item.session in sessions]
    return named[0] if 0 < len(named) < len(occurrences) else None


def _find_removable(
    context: CoachContext, request: Request, mention: ExerciseMention
) -> Occurrence | None:
    """A family name such as "lunges" also covers a planned exercise of the same movement.

    The family must have its kind of load, since "push-ups" does not mean a dumbbell press.
    """
    occurrence = find_occurrence(context, mention, request.slots)
    if occurrence or len(mention.candidate_ids) == 1:
        return occurrence
    similar = find_similar_planned(context, context.resolve_exercise(mention))
    load_types = {load_catalogue()[exercise_id].load_type for exercise_id in mention.candidate_ids}
    if similar is None or similar.load_type not in load_types:
        return None
    return find_occurrence(context, create_mention(similar), request.slots)


def _describe_mismatch(
    context: CoachContext, mention: ExerciseMention, occurrence: Occurrence | None
) -> str:
    if occurrence is None:
        return f"{context.resolve_exercise(mention).name} isn’t in your plan."
    if occurrence.exercise.id not in mention.candidate_ids:
        return f"That’s the closest thing to {mention.text.lower()} in your plan."
    return ""


def _remove_from_session(
    context: CoachContext, occurrences: list[Occurrence]
) -> tuple[str, ChangeProposal]:
    session = occurrences[0].session
    exercise_ids = [item.exercise.id for item in occurrences if item.planned in session.exercises]
    operations = (RemoveExercise("remove_exercise", exercise_id) for exercise_id in exercise_ids)
    proposal = draft_session_change(context, session, *operations)
    text = context.render(
        "exercises.remove_once",
        exercises=format_names(exercise_ids),
        session=describe_session(context, session),
    )
    return text, proposal


def _remove_from_template_day(
    context: CoachContext, occurrence: Occurrence
) -> tuple[str, ChangeProposal]:
    session, exercise_id = occurrence.session, occurrence.exercise.id
    operation = RemoveExercise("remove_exercise", exercise_id)
    proposal = draft_session_change(context, session, operation, scope=DiffScope.TEMPLATE)
    text = context.render(
        "exercises.remove_from_day", exercise=format_names([exercise_id]), session=session.name
    )
    return join_sentences(text, describe_delay(context)), proposal


def _remove_from_plan(
    context: CoachContext, occurrences: list[Occurrence]
) -> tuple[str, ChangeProposal]:
    exercise_ids = [item.exercise.id for item in occurrences]
    operation = ExcludeExercises("exclude_exercises", exercise_ids, should_replace=False)
    proposal = draft_plan_change(context, operation)
    return context.render("exercises.remove", exercises=format_names(exercise_ids)), proposal
