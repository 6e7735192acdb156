"""Replaces one exercise with another."""

from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import (
    describe_planned,
    describe_trimming,
    draft_session_change,
    find_change,
    get_minute_limit,
    join_sentences,
)
from loadstar.coach.handlers.limits import check_counts
from loadstar.coach.handlers.lookup import (
    Occurrence,
    ask_for_exercise,
    describe_obstacle,
    describe_scope,
    find_occurrence,
    find_pending_change,
    find_similar_planned,
    get_scope,
    report_not_planned,
)
from loadstar.coach.interpretation.types import Direction, ExerciseMention, Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import (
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
from loadstar.exercises.types import Exercise
from loadstar.training.engine.alternatives import rank_swaps
from loadstar.training.engine.operations import ModifyExercise, Operation, ReplaceExercise
from loadstar.training.engine.profile import is_too_hard

MAX_OPTION_COUNT = 3
_HARDER_PATTERN = "harder|tougher|challenging|too easy"
_EASIER_PATTERN = r"easier(?! on)|simpler|beginner|too (?:hard|difficult)|cant (?:do|manage)"


def swap_exercise(context: CoachContext, request: Request) -> Reply:
    request = _infer_replaced_exercise(context, _orient_substitution(context, request))
    slots = request.slots
    if slots.exercise is None:
        return ask_for_exercise(context, request, "swap")
    occurrence = find_occurrence(context, slots.exercise, slots)
    if occurrence is None:
        return report_not_planned(context, request, slots.exercise)

    options = _list_replacements(context, request, occurrence)
    if slots.replacement:
        replacement = _resolve_replacement(context, slots.replacement, occurrence, options)
    elif options:
        replacement = options[0]
    else:
        return _report_no_replacement(context, request, occurrence.exercise)

    chips = tuple(
        QuickReply(option.name, update_slots(request, replacement=create_mention(option)))
        for option in options
        if option != replacement
    )[:MAX_OPTION_COUNT]
    if obstacle := _describe_swap_obstacle(context, occurrence, replacement):
        if not chips:
            return Reply(obstacle)
        question = Question(request, "replacement", chips[0])
        return Reply(f"{obstacle} Would one of these do?", chips, question=question)
    return _propose_swap(context, request, occurrence, replacement, chips)


def _report_no_replacement(context: CoachContext, request: Request, exercise: Exercise) -> Reply:
    name = format_name(exercise)
    if not contains_pattern(request.text, _EASIER_PATTERN):
        text = context.render("exercises.no_swap", exercise=name)
        return Reply(text, links=(SETTINGS_LINK,), exercise_id=exercise.id)
    slots = Slots(exercise=create_mention(exercise), direction=Direction.DECREASE)
    choice = QuickReply("Lower the target", create_request(Intent.CHANGE_PRESCRIPTION, slots))
    text = f"Your plan has {name}, and I have no easier swap for it. Shall I lower its target?"
    return Reply(text, (choice,), yes_reply=choice, exercise_id=exercise.id)


def _orient_substitution(context: CoachContext, request: Request) -> Request:
    """People say "sub A for B" in both directions, so the planned lift is the one to go."""
    slots = request.slots
    if not (slots.exercise and slots.replacement and contains_pattern(request.text, r"sub\w*")):
        return request
    is_reversed = not find_occurrence(context, slots.exercise, slots) and find_occurrence(
        context, slots.replacement, slots
    )
    if not is_reversed:
        return request
    return update_slots(request, exercise=slots.replacement, replacement=slots.exercise)


def _infer_replaced_exercise(context: CoachContext, request: Request) -> Request:
    """In "can I do front squats instead?", the planned lift of that movement is the one to go."""
    slots = request.slots
    if slots.exercise:
        is_planned = find_occurrence(context, slots.exercise, slots) is not None
        # After a proposed swap, "swap it for ..." means the lift that is still planned.
        may_be_proposed = not is_planned or contains_pattern(request.text, "it|that|them")
        pending = find_pending_change(context, slots.exercise) if may_be_proposed else None
        if pending and pending.before:
            planned = load_catalogue()[pending.before.exercise_id]
            return update_slots(request, exercise=create_mention(planned))
        is_offer = contains_pattern(request.text, "instead(?! of)|switch to|rather")
        if is_offer and not is_planned and not slots.replacement:
            request = update_slots(request, exercise=None, replacement=slots.exercise)
    replacement = request.slots.replacement
    if request.slots.exercise or replacement is None:
        return request
    similar = find_similar_planned(context, context.resolve_exercise(replacement))
    return update_slots(request, exercise=create_mention(similar)) if similar else request


def _list_replacements(
    context: CoachContext, request: Request, occurrence: Occurrence
) -> list[Exercise]:
    """The closest first, leaving out those that share a session with the replaced one."""
    exercise, slots = occurrence.exercise, request.slots
    taken_ids = {
        item.exercise_id
        for session in context.sessions
        if any(other.exercise_id == exercise.id for other in session.exercises)
        for item in session.exercises
    }
    missing = set(slots.missing_equipment)
    preferred_id = (
        exercise.harder_variant_id if contains_pattern(request.text, _HARDER_PATTERN) else None
    )
    options = [
        option
        for option in rank_swaps(context.state, exercise, context.state.profile, preferred_id)
        if option.id not in taken_ids and missing.isdisjoint(option.required_equipment)
    ]
    # "Something easier on my back" puts the exercises that spare it first.
    is_sparing = contains_pattern(
        request.text, r"eas\w+|gentler?|kinder|friendl\w+|hurts?|bother\w*"
    )
    spared_region = slots.body_region if is_sparing else None
    options.sort(key=lambda option: spared_region in option.body_regions)
    if contains_pattern(request.text, _EASIER_PATTERN):
        harder_ids = _list_harder_ids(exercise)
        options = [
            option
            for option in options
            if option.id not in harder_ids and not is_too_hard(option, context.state.profile)
        ]
        options.sort(key=lambda option: exercise.id not in _list_harder_ids(option))
    return options


def _list_harder_ids(exercise: Exercise) -> list[str]:
    """The chain of harder variants that starts after `exercise`."""
    harder_id = exercise.harder_variant_id
    return [harder_id, *_list_harder_ids(load_catalogue()[harder_id])] if harder_id else []


def _resolve_replacement(
    context: CoachContext, mention: ExerciseMention, occurrence: Occurrence, options: list[Exercise]
) -> Exercise:
    """Return the best candidate that the user can do, or the best one if there is none."""
    candidates = [load_catalogue()[exercise_id] for exercise_id in mention.candidate_ids]
    return min(
        candidates,
        key=lambda candidate: (
            _describe_swap_obstacle(context, occurrence, candidate) is not None,
            candidate not in options,
        ),
    )


def _describe_swap_obstacle(
    context: CoachContext, occurrence: Occurrence, replacement: Exercise
) -> str | None:
    if any(item.exercise_id == replacement.id for item in occurrence.session.exercises):
        return f"{replacement.name} is already in {occurrence.session.name}."
    return describe_obstacle(context, replacement)


def _propose_swap(
    context: CoachContext,
    request: Request,
    occurrence: Occurrence,
    replacement: Exercise,
    chips: tuple[QuickReply, ...],
) -> Reply:
    exercise, session = occurrence.exercise, occurrence.session
    scope = get_scope(request.slots, session)
    set_count, rep_count = request.slots.set_count, request.slots.rep_count
    check_counts(replacement, set_count, rep_count)
    operations: list[Operation] = [ReplaceExercise("replace_exercise", exercise.id, replacement.id)]
    if set_count or rep_count:
        operations.append(ModifyExercise("modify_exercise", replacement.id, set_count, rep_count))
    proposal = draft_session_change(context, session, *operations, scope=scope)
    change = find_change(proposal, replacement.id)
    if change is None or change.after is None:
        minutes = get_minute_limit(context, session.id)
        text = context.render(
            "exercises.no_time", addition=format_name(replacement), minutes=minutes
        )
        return Reply(text, chips)

    text = context.render(
        "exercises.swap",
        exercise=format_name(exercise),
        replacement=format_name(replacement),
        prescription=describe_planned(context, change.after),
        scope=describe_scope(context, scope, session),
    )
    relation = _describe_relation(exercise, replacement)
    is_other_muscle = exercise.primary_muscle != replacement.primary_muscle
    return Reply(
        join_sentences(
            text,
            relation if is_other_muscle else "",
            describe_trimming(context, proposal, {exercise.id}),
        ),
        chips,
        proposal=proposal,
        exercise_id=replacement.id,
        explanation=relation,
    )


def _describe_relation(exercise: Exercise, replacement: Exercise) -> str:
    name, muscle = format_name(exercise), exercise.primary_muscle
    if replacement.primary_muscle != muscle:
        return (
            f"It mainly works your {replacement.primary_muscle}, where {name} works your {muscle}."
        )
    if replacement.movement_pattern == exercise.movement_pattern:
        return f"{replacement.name} is the same movement as {name}, and works your {muscle} too."
    return f"{replacement.name} trains your {muscle}, as {name} does."
