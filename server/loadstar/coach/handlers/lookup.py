"""Finds the session and the exercise that a request is about."""

import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import select

from loadstar.coach.answers.exercises import count_remaining_sets, create_exercise_choice
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import find_change
from loadstar.coach.interpretation.types import ExerciseMention, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    Question,
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
)
from loadstar.coach.wording.formatting import format_day, format_equipment
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.exercise_changes import ChangeKind, ExerciseChange
from loadstar.training.engine.operations import DiffScope
from loadstar.training.engine.plan import PlannedExercise, ResolvedSession
from loadstar.training.engine.profile import is_paused
from loadstar.training.proposals.models import ChangeProposal, ProposalStatus

MAX_CHOICE_COUNT = 6
RECENT_CARD_AGE = dt.timedelta(hours=1)
# Words that name a session, by the start of the session's name.
_SESSION_NAME_PATTERNS = {
    "Upper": "upper",
    "Lower": "lower|legs?",
    "Legs": "lower|legs?",
    "Push": "push (?:day|session|workout)",
    "Pull": "pull (?:day|session|workout)",
}


@dataclass(frozen=True)
class Occurrence:
    session: ResolvedSession
    planned: PlannedExercise

    @property
    def exercise(self) -> Exercise:
        return load_catalogue()[self.planned.exercise_id]


def list_rotation(context: CoachContext) -> list[ResolvedSession]:
    """The next unstarted, unscaled session of each template day, in date order."""
    sessions: dict[str, ResolvedSession] = {}
    for session in context.sessions:
        if not session.is_started and not session.is_scaled:
            sessions.setdefault(session.name, session)
    return list(sessions.values())


def describe_delay(context: CoachContext) -> str:
    """For a lasting change that is drafted on `list_rotation`. Empty if it applies at once."""
    return (
        "It applies in full once your usual plan is back." if context.sessions[0].is_scaled else ""
    )


def list_planned_ids(context: CoachContext) -> list[str]:
    sessions = context.sessions
    return list(dict.fromkeys(item.exercise_id for each in sessions for item in each.exercises))


def find_session(sessions: Iterable[ResolvedSession], request: Request) -> ResolvedSession | None:
    """Return the session on the request's date, else the one that it names, else the first."""
    sessions = list(sessions)
    is_move = request.intent == Intent.MOVE_SESSION
    if date := request.slots.source_date if is_move else request.slots.session_date:
        return next((session for session in sessions if session.date == date), None)
    return next(iter(list_named_sessions(sessions, request) or sessions), None)


def list_named_sessions(
    sessions: Iterable[ResolvedSession], request: Request
) -> list[ResolvedSession]:
    """The sessions that `request` names, as "leg day" names Lower A. "Leg curls" names none."""
    mention = request.slots.exercise
    text = request.text.replace(mention.text, "") if mention else request.text
    return [
        session
        for session in sessions
        if (pattern := _SESSION_NAME_PATTERNS.get(session.name.split()[0]))
        and contains_pattern(text, pattern)
    ]


def find_occurrence(
    context: CoachContext, mention: ExerciseMention, slots: Slots
) -> Occurrence | None:
    """Return the next occurrence of the best planned candidate, on the stated day if possible."""
    date = context.today if slots.scope == Scope.TODAY_ONLY else None
    date = slots.session_date or date
    occurrences = [
        Occurrence(session, planned)
        for session in context.sessions
        for planned in session.exercises
        if planned.exercise_id in mention.candidate_ids
    ]
    is_exact = _is_exact_name(mention)
    return min(
        occurrences,
        key=lambda item: (
            is_exact and not date and item.planned.exercise_id != mention.candidate_ids[0],
            item.session.date != date and not item.session.is_started,
            mention.candidate_ids.index(item.planned.exercise_id),
        ),
        default=None,
    )


def _is_exact_name(mention: ExerciseMention) -> bool:
    """Whether `mention` names its best candidate, as "bench" does and "rows" does not."""
    best = load_catalogue()[mention.candidate_ids[0]]
    return mention.text.lower() in (name.lower() for name in (best.name, *best.aliases))


def find_unscaled_occurrence(context: CoachContext, exercise_id: str) -> Occurrence | None:
    occurrences = (
        Occurrence(session, planned)
        for session in list_rotation(context)
        for planned in session.exercises
        if planned.exercise_id == exercise_id
    )
    return next(occurrences, None)


def find_exercise_in_progress(context: CoachContext, session: ResolvedSession) -> Exercise | None:
    """The first exercise of `session` that has both logged and remaining working sets."""
    for planned in session.exercises:
        if 0 < count_remaining_sets(context, session, planned) < planned.working_set_count:
            return load_catalogue()[planned.exercise_id]
    return None


def find_similar_planned(context: CoachContext, exercise: Exercise) -> Exercise | None:
    planned = (load_catalogue()[exercise_id] for exercise_id in list_planned_ids(context))
    return next((e for e in planned if e.movement_pattern == exercise.movement_pattern), None)


def find_pending_change(context: CoachContext, mention: ExerciseMention) -> ExerciseChange | None:
    """Return the change on a recent open card that would bring `mention` into the plan."""
    cards = context.db.scalars(
        select(ChangeProposal)
        .filter_by(user_id=context.user.id, status=ProposalStatus.PENDING)
        .where(ChangeProposal.message_id.is_not(None))
        .where(ChangeProposal.created_at > context.now - RECENT_CARD_AGE)
        .order_by(ChangeProposal.created_at.desc())
    ).all()
    changes = (find_change(card, id_) for card in cards for id_ in mention.candidate_ids)
    return next((c for c in changes if c and c.kind != ChangeKind.MODIFIED), None)


def get_scope(slots: Slots, session: ResolvedSession | None = None) -> DiffScope:
    """A change lasts unless the request names one day or is made during `session`."""
    if slots.scope:
        return DiffScope.SESSION if slots.scope == Scope.TODAY_ONLY else DiffScope.TEMPLATE
    is_for_one_session = slots.session_date or (session and session.is_started)
    return DiffScope.SESSION if is_for_one_session else DiffScope.TEMPLATE


def describe_session(context: CoachContext, session: ResolvedSession) -> str:
    """For example "today’s Upper A" or "Upper A on Friday 15 January"."""
    day = format_day(session.date, context.today)
    return f"{session.name} {day}" if day.startswith("on ") else f"{day}’s {session.name}"


def describe_scope(context: CoachContext, scope: DiffScope, session: ResolvedSession) -> str:
    if scope == DiffScope.TEMPLATE:
        return "from now on"
    return f"just for {describe_session(context, session)}"


def describe_obstacle(context: CoachContext, exercise: Exercise) -> str | None:
    """Why `exercise` cannot join the plan, or None if it can."""
    profile = context.state.profile
    if missing := set(exercise.required_equipment) - profile.equipment:
        return (
            f"{exercise.name} needs {format_equipment(missing)}, which I don’t have you down for."
        )
    if is_paused(exercise, profile):
        return f"{exercise.name} loads an area that you said hurts, so it can wait."
    if exercise.id in profile.disliked_exercise_ids:
        return (
            f"You asked me to leave out {format_name(exercise)}. Delete that note and it’s back on."
        )
    return None


def ask_for_exercise(context: CoachContext, request: Request, action: str) -> Reply:
    """Offers the exercises of the next session, or those for the muscle that `request` names."""
    exercises = [load_catalogue()[exercise_id] for exercise_id in list_planned_ids(context)]
    matching = [item for item in exercises if item.primary_muscle in request.slots.muscles]
    return Reply(
        context.render("exercises.ask_which", action=action),
        tuple(
            create_exercise_choice(request, exercise)
            for exercise in (matching or exercises)[:MAX_CHOICE_COUNT]
        ),
        question=Question(request, "exercise"),
    )


def report_not_planned(context: CoachContext, request: Request, mention: ExerciseMention) -> Reply:
    exercise = context.resolve_exercise(mention)
    if find_pending_change(context, mention):
        text = context.render("exercises.approve_first", exercise=format_name(exercise))
        return Reply(text, exercise_id=exercise.id)
    text = context.render("exercises.not_planned", exercise=format_name(exercise))
    similar, replacement = find_similar_planned(context, exercise), request.slots.replacement
    if similar and replacement and similar.id in replacement.candidate_ids:
        return Reply(f"{text} You already have {format_name(similar)}.", exercise_id=similar.id)
    slots = Slots(
        exercise=create_mention(exercise),
        set_count=request.slots.set_count,
        session_date=request.slots.session_date,
    )
    addition = QuickReply(
        f"Add {format_name(exercise)}", create_request(Intent.ADD_EXERCISE, slots)
    )
    if similar is None:
        return Reply(text, (addition,), exercise_id=exercise.id)
    choice = create_exercise_choice(request, similar)
    chips = (choice,) if request.intent == Intent.REMOVE_EXERCISE else (choice, addition)
    question = f"Did you mean {format_name(similar)}?"
    return Reply(f"{text} {question}", chips, yes_reply=choice, exercise_id=exercise.id)


def offer_exchange(session: ResolvedSession, addition: Exercise) -> QuickReply:
    """A chip that makes room for `addition` by replacing the last exercise of `session`."""
    last = load_catalogue()[session.exercises[-1].exercise_id]
    slots = Slots(exercise=create_mention(last), replacement=create_mention(addition))
    return QuickReply(f"Swap out {format_name(last)}", create_request(Intent.SWAP_EXERCISE, slots))
