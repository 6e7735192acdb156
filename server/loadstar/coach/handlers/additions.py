"""Adds an exercise to the plan."""

from dataclasses import replace

from loadstar.coach.answers.own_exercises import find_own_exercise_id
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    describe_planned,
    describe_trimming,
    draft_session_change,
    find_change,
    get_minute_limit,
    join_sentences,
)
from loadstar.coach.handlers.limits import check_counts, offer_longer_sessions
from loadstar.coach.handlers.lookup import (
    Occurrence,
    describe_delay,
    describe_obstacle,
    describe_session,
    find_occurrence,
    get_scope,
    list_named_sessions,
    list_planned_ids,
    list_rotation,
    offer_exchange,
)
from loadstar.coach.handlers.schedule import change_schedule
from loadstar.coach.handlers.swaps import swap_exercise
from loadstar.coach.handlers.volume import change_volume
from loadstar.coach.interpretation.types import Direction, ExerciseMention, Intent, Scope, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
    MEMORY_LINK,
    SETTINGS_LINK,
    Question,
    QuickReply,
    Reply,
    Request,
    create_mention,
    create_request,
    update_slots,
)
from loadstar.exercises.catalogue import load_catalogue
from loadstar.exercises.names import format_name
from loadstar.exercises.own import get_exercise_name
from loadstar.exercises.types import Exercise
from loadstar.training.engine.operations import AddExercise, DiffScope, ModifyExercise, Operation
from loadstar.training.engine.plan import ResolvedSession
from loadstar.training.engine.substitution import rank_replacements

DEFAULT_SET_COUNT = 3
_FURTHER_DAY_PATTERN = r"twice|(?:times|x) a week|(?:another|second) day|more often"
_RETURN_PATTERN = r"bring\w* (?:\w+ ){0,3}back|back in|again"
WEIGHTED_NOTE = "I plan this one by reps, with no added weight."


def add_exercise(context: CoachContext, request: Request) -> Reply:
    slots = request.slots
    if own_id := find_own_exercise_id(context, request):
        return Reply(
            f"{get_exercise_name(own_id)} is one of your own exercises. I keep its history, but I "
            "can only plan exercises from my library."
        )
    if slots.exercise is None and slots.muscle:
        return change_volume(context, update_slots(request, direction=Direction.INCREASE))
    if slots.exercise is None and slots.weekdays and contains_pattern(request.text, r"\w+days"):
        return change_schedule(context, request)
    if slots.exercise is None:
        return Reply(
            context.render("exercises.ask_addition"), question=Question(request, "exercise")
        )

    exercise = _resolve_addition(context, slots.exercise)
    if obstacle := describe_obstacle(context, exercise):
        return _offer_alternative(context, request, exercise, obstacle)
    check_counts(exercise, slots.set_count, slots.rep_count)

    if former := _find_former_variant(context, request, exercise):
        swap = Slots(exercise=create_mention(exercise), replacement=create_mention(former))
        return swap_exercise(context, create_request(Intent.SWAP_EXERCISE, swap))

    sessions = _list_sessions(context, request, exercise)
    occurrence = find_occurrence(context, create_mention(exercise), slots)
    is_day_stated = get_scope(slots) == DiffScope.SESSION or slots.session_date is not None
    is_day_stated |= bool(list_named_sessions(sessions, request))
    is_day_stated |= contains_pattern(request.text, _FURTHER_DAY_PATTERN)
    if occurrence and not (sessions and (request.is_confirmed or is_day_stated)):
        return _report_already_planned(context, request, occurrence, has_free_day=bool(sessions))
    for session in sessions:
        if reply := _propose_addition(context, request, exercise, session):
            return reply
    return _report_no_time(context, exercise, sessions[0])


def _resolve_addition(context: CoachContext, mention: ExerciseMention) -> Exercise:
    """Return the planned candidate, else the first that the user can do, else the first."""
    exercise = context.resolve_exercise(mention)
    candidates = [exercise, *(load_catalogue()[id_] for id_ in mention.candidate_ids)]
    return min(candidates, key=lambda item: describe_obstacle(context, item) is not None)


def _find_former_variant(
    context: CoachContext, request: Request, exercise: Exercise
) -> Exercise | None:
    """For "bring back lateral raises", the performed variant that `exercise` has replaced."""
    mention, planned_ids = request.slots.exercise, list_planned_ids(context)
    if not (
        mention and exercise.id in planned_ids and contains_pattern(request.text, _RETURN_PATTERN)
    ):
        return None
    former_ids = (id_ for id_ in mention.candidate_ids if id_ not in planned_ids)
    return next(
        (load_catalogue()[id_] for id_ in former_ids if context.state.get_history(id_).recent), None
    )


def _list_sessions(
    context: CoachContext, request: Request, exercise: Exercise
) -> list[ResolvedSession]:
    """The sessions without `exercise`: those that train its muscle first, then the shortest."""
    slots, catalogue = request.slots, load_catalogue()
    sessions = [session for session in context.sessions if session.date == slots.session_date]
    if not sessions:
        is_once = slots.scope == Scope.TODAY_ONLY
        sessions = [context.sessions[0]] if is_once else list_rotation(context)
        sessions = list_named_sessions(sessions, request) or sessions

    def get_rank(session: ResolvedSession) -> tuple[bool, int]:
        planned = [catalogue[item.exercise_id] for item in session.exercises]
        muscles = {m for item in planned for m in (item.primary_muscle, *item.secondary_muscles)}
        return exercise.primary_muscle not in muscles, session.estimated_minutes

    free = [s for s in sessions if all(item.exercise_id != exercise.id for item in s.exercises)]
    return sorted(free, key=get_rank)


def _propose_addition(
    context: CoachContext, request: Request, exercise: Exercise, session: ResolvedSession
) -> Reply | None:
    """Return None if the time limit would trim the addition away."""
    slots = request.slots
    set_count = slots.set_count or DEFAULT_SET_COUNT
    operations: list[Operation] = [AddExercise("add_exercise", exercise.id, set_count)]
    if slots.rep_count:
        operations.append(ModifyExercise("modify_exercise", exercise.id, reps=slots.rep_count))
    scope = get_scope(slots)
    proposal = draft_session_change(context, session, *operations, scope=scope)
    change = find_change(proposal, exercise.id)
    if change is None or change.after is None:
        return None

    is_lasting = scope == DiffScope.TEMPLATE
    text = context.render(
        "exercises.add",
        exercise=format_name(exercise),
        prescription=describe_planned(context, change.after),
        session=f"every {session.name} session"
        if is_lasting
        else describe_session(context, session),
    )
    is_reduced = change.after.working_set_count < set_count
    is_weighted = contains_pattern(request.text, "weighted")
    return Reply(
        join_sentences(
            text,
            "That’s as many sets as there’s time for." if is_reduced else "",
            describe_trimming(context, proposal, {exercise.id}),
            describe_delay(context) if is_lasting else "",
            WEIGHTED_NOTE if is_weighted and not exercise.has_external_load else "",
        ),
        proposal=proposal,
        exercise_id=exercise.id,
        explanation="I look for a day with time to spare that trains the same muscle.",
    )


def _offer_alternative(
    context: CoachContext, request: Request, exercise: Exercise, obstacle: str
) -> Reply:
    profile = context.state.profile
    has_equipment = profile.equipment.issuperset(exercise.required_equipment)
    links = (MEMORY_LINK if has_equipment else SETTINGS_LINK,)
    if has_equipment and exercise.id in profile.disliked_exercise_ids:
        deletion = create_request(Intent.DELETE_MEMORY, text=exercise.name)
        choice = QuickReply("Forget that note", deletion)
        return Reply(obstacle, (choice,), links, yes_reply=choice, exercise_id=exercise.id)
    planned_ids = list_planned_ids(context)
    options = (item for item in rank_replacements(exercise, profile) if item.id not in planned_ids)
    alternative = next(options, None)
    if alternative is None:
        return Reply(obstacle, links=links)
    name = format_name(alternative)
    choice = QuickReply(f"Add {name}", update_slots(request, exercise=create_mention(alternative)))
    text = f"{obstacle} Shall I add {name} instead?"
    return Reply(text, (choice,), links, yes_reply=choice)


def _report_already_planned(
    context: CoachContext, request: Request, occurrence: Occurrence, *, has_free_day: bool
) -> Reply:
    exercise = occurrence.exercise
    slots = Slots(
        exercise=create_mention(exercise),
        set_count=1,
        is_set_count_difference=True,
        direction=Direction.INCREASE,
    )
    chips = [
        QuickReply(
            "Add a set",
            create_request(Intent.CHANGE_PRESCRIPTION, slots),
            "^(?:an? |another |more |extra )+sets?$",
        )
    ]
    if has_free_day:
        chips.append(
            QuickReply(
                "Add it to another day", replace(request, is_confirmed=True), "(?:an)?other day"
            )
        )
    text = context.render(
        "exercises.already_planned",
        exercise=format_name(exercise),
        prescription=describe_planned(context, occurrence.planned),
        session=describe_session(context, occurrence.session),
    )
    return Reply(text, tuple(chips), exercise_id=exercise.id)


def _report_no_time(context: CoachContext, exercise: Exercise, session: ResolvedSession) -> Reply:
    swap = offer_exchange(session, exercise)
    text = context.render(
        "exercises.no_time",
        addition=format_name(exercise),
        minutes=get_minute_limit(context, session.id),
    )
    return Reply(text, (swap, *offer_longer_sessions(context)), exercise_id=exercise.id)
