"""Remembers what the user likes and dislikes."""

from dataclasses import replace

from loadstar.coach.answers.cardio import CARDIO_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.cardio import switch_runs
from loadstar.coach.handlers.lookup import describe_obstacle, list_planned_ids
from loadstar.coach.handlers.notes import (
    format_family,
    list_family_ids,
    propose_exclusion,
    remember_statement,
    save_note,
)
from loadstar.coach.interpretation.types import Direction, ExerciseMention, Intent, Sentiment, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.note_cards import withdraw_note_cards
from loadstar.coach.replies import (
    MEMORY_LINK,
    QuickReply,
    Reply,
    Request,
    create_request,
    update_slots,
)
from loadstar.exercises.names import format_name
from loadstar.memory.models import MemoryKind
from loadstar.memory.service import list_items, remove_item
from loadstar.nutrition.plans.preferences import find_disliked_ingredients, find_ingredients
from loadstar.training.engine.formatting import format_list

_REMOVAL_PATTERN = (
    r"(?:take|leave) .* out|remove|drop|rid of|stop|quit|enough with|(?:fed up|tired) of"
)


def state_preference(context: CoachContext, request: Request) -> Reply:
    slots = request.slots
    is_cardio = contains_pattern(request.text, CARDIO_PATTERN)
    if slots.exercise is None and is_cardio and slots.sentiment == Sentiment.DISLIKE:
        return switch_runs(context, request)
    if slots.exercise is None:
        return _remember_statement(context, request)
    mentions = (slots.exercise, *slots.other_exercises)
    if slots.sentiment is None:
        return _ask_for_sentiment(request, slots.exercise)
    if slots.sentiment == Sentiment.LIKE:
        return _remember_likes(context, mentions)
    return _remember_dislikes(context, mentions)


def _remember_statement(context: CoachContext, request: Request) -> Reply:
    slots, text = request.slots, request.text
    if contains_pattern(text, _REMOVAL_PATTERN) and find_ingredients([text]):
        # Meal plans find a dislike by the negative wording of its note.
        text = text if find_disliked_ingredients([text]) else f"Avoid: {text}"
    chips: tuple[QuickReply, ...] = ()
    if slots.muscles and slots.sentiment:
        is_liked = slots.sentiment == Sentiment.LIKE
        direction = Direction.INCREASE if is_liked else Direction.DECREASE
        change = create_request(
            Intent.CHANGE_VOLUME, Slots(muscles=slots.muscles, direction=direction)
        )
        label = f"{'More' if is_liked else 'Less'} work for {format_list(slots.muscles)}"
        chips = (QuickReply(label, change),)
    return replace(remember_statement(context, MemoryKind.PREFERENCE, text), quick_replies=chips)


def _remember_likes(context: CoachContext, mentions: tuple[ExerciseMention, ...]) -> Reply:
    for mention in mentions:
        exercise_ids = list_family_ids(mention)
        _remove_opposite_notes(context, exercise_ids, Sentiment.LIKE)
        text = f"Enjoys: {format_family(mention)}"
        save_note(context, MemoryKind.PREFERENCE, text, liked_exercise_ids=exercise_ids)

    exercise = context.resolve_exercise(mentions[0])
    text = context.render("notes.like", exercises=format_list(map(format_family, mentions)))
    if exercise.id in list_planned_ids(context) or describe_obstacle(context, exercise):
        return Reply(text, links=(MEMORY_LINK,), exercise_id=exercise.id)
    addition = create_request(Intent.ADD_EXERCISE, Slots(exercise=mentions[0]))
    choice = QuickReply(f"Add {format_name(exercise)}", addition)
    return Reply(
        f"{text} Shall I add it to your plan?", (choice,), yes_reply=choice, exercise_id=exercise.id
    )


def _remember_dislikes(context: CoachContext, mentions: tuple[ExerciseMention, ...]) -> Reply:
    subject = context.resolve_exercise(mentions[0])
    disliked_ids: list[str] = []
    for mention in mentions:
        exercise_ids = list_family_ids(mention)
        _remove_opposite_notes(context, exercise_ids, Sentiment.DISLIKE)
        if not context.state.profile.disliked_exercise_ids.issuperset(exercise_ids):
            text = f"Would rather not do: {format_family(mention)}"
            save_note(context, MemoryKind.PREFERENCE, text, disliked_exercise_ids=exercise_ids)
        disliked_ids += exercise_ids
    text = context.render("notes.dislike", exercises=format_list(map(format_family, mentions)))
    return replace(propose_exclusion(context, text, disliked_ids), exercise_id=subject.id)


def _remove_opposite_notes(
    context: CoachContext, exercise_ids: list[str], sentiment: Sentiment
) -> None:
    """A new preference replaces the opposite one. A constraint stays."""
    for item in list_items(context.db, context.user.id):
        is_like = sentiment == Sentiment.LIKE
        opposite_ids = item.disliked_exercise_ids if is_like else item.liked_exercise_ids
        is_covered = bool(opposite_ids) and set(opposite_ids) <= set(exercise_ids)
        if item.kind == MemoryKind.PREFERENCE and is_covered:
            withdraw_note_cards(context.db, item, context.now)
            remove_item(context.db, item)
            context.discard_cached_plan()


def _ask_for_sentiment(request: Request, mention: ExerciseMention) -> Reply:
    like = QuickReply("I like it", update_slots(request, sentiment=Sentiment.LIKE))
    dislike = QuickReply("Leave it out", update_slots(request, sentiment=Sentiment.DISLIKE))
    text = f"Just to be sure: do you enjoy {format_family(mention)}?"
    return Reply(text, (like, dislike), yes_reply=like, no_reply=dislike)
