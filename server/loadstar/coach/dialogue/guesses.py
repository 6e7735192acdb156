"""Offers the likeliest readings of a message that the classifier is unsure of."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.dialogue.state import Turn
from loadstar.coach.interpretation.slots import extract_all_slots
from loadstar.coach.interpretation.types import ExerciseMention, Intent, Slots
from loadstar.coach.keywords import normalize_text
from loadstar.coach.replies import QuickReply, Reply, Request, create_request
from loadstar.exercises.names import format_name

GUESS_LABELS = {
    Intent.REMOVE_EXERCISE: "Drop {exercise}",
    Intent.SWAP_EXERCISE: "Swap {exercise}",
    Intent.ADD_EXERCISE: "Add {exercise}",
    Intent.CHANGE_PRESCRIPTION: "Change sets, reps or weight",
    Intent.CHANGE_VOLUME: "Change the work for a muscle",
    Intent.SHORTEN_SESSION: "Shorten a session",
    Intent.MOVE_SESSION: "Move a session",
    Intent.SKIP_SESSION: "Skip a session",
    Intent.CHANGE_SCHEDULE: "Change my schedule",
    Intent.CHANGE_EQUIPMENT: "Change my equipment",
    Intent.REQUEST_DELOAD: "Take a lighter week",
    Intent.START_LIFE_MODE: "Scale back for a while",
    Intent.END_LIFE_MODE: "Go back to my normal plan",
    Intent.CHANGE_PHASE: "Talk about a cut or bulk",
    Intent.REPORT_INJURY: "Something hurts",
    Intent.REPORT_RECOVERY: "An injury is better",
    Intent.STATE_PREFERENCE: "Remember this preference",
    Intent.STATE_CONSTRAINT: "Remember this limit",
    Intent.DELETE_MEMORY: "Forget something",
    Intent.LIST_MEMORY: "Show what you remember",
    Intent.ASK_REASON: "Explain a change",
    Intent.ASK_HISTORY: "Look up my history",
    Intent.ASK_PLAN: "Show my plan",
    Intent.ASK_NUTRITION: "Ask about food",
    Intent.ASK_PROGRESS: "Show my progress",
    Intent.ASK_TECHNIQUE: "How to do {exercise}",
    Intent.ASK_CONCEPT: "Just explain it to me",
    Intent.LOG_CARDIO: "Log a walk or run",
    Intent.LOG_SETS: "Log sets I did",
    Intent.LOG_MEAL: "Log a meal",
    Intent.LOG_WEIGHT: "Log my weight",
    Intent.REPORT_MISSED_SESSION: "I missed a session",
    Intent.REPORT_EMERGENCY: "I need urgent help",
}
_EXERCISE_ACTIONS = {
    "My history": Intent.ASK_HISTORY,
    "How to do it": Intent.ASK_TECHNIQUE,
    "Change sets, reps or weight": Intent.CHANGE_PRESCRIPTION,
    "Swap it": Intent.SWAP_EXERCISE,
}


def offer_guesses(context: CoachContext, guesses: Sequence[Request], text: str) -> Reply:
    """Nothing runs until the user chooses."""
    mention = extract_all_slots(text, context.today).exercise
    if mention and normalize_text(mention.text) == normalize_text(text):
        return _offer_exercise_actions(context, mention)
    options = list_guess_options(context, guesses)
    if not options:
        return Reply(context.render("dialogue.not_understood"), STARTERS)
    return Reply(
        context.render("dialogue.guesses"),
        (*options, QuickReply("Something else", None)),
        yes_reply=options[0] if len(options) == 1 else None,
    )


def append_guess(context: CoachContext, turn: Turn, guesses: Sequence[Request]) -> Turn:
    """Offer the best of `guesses` under the last reply, in case `turn` missed it."""
    reply, options = turn.replies[-1], list_guess_options(context, guesses)
    if reply.is_question or not options:
        return turn
    chips = (*reply.quick_replies, replace(options[0], is_alternative=False))
    return turn.replace_last_reply(replace(reply, quick_replies=chips))


def list_guess_options(context: CoachContext, guesses: Sequence[Request]) -> tuple[QuickReply, ...]:
    return tuple(
        QuickReply(_format_label(context, guess), guess)
        for guess in guesses
        if guess.intent in GUESS_LABELS
    )


def _offer_exercise_actions(context: CoachContext, mention: ExerciseMention) -> Reply:
    exercise = context.resolve_exercise(mention)
    options = tuple(
        QuickReply(label, create_request(intent, Slots(exercise=mention)))
        for label, intent in _EXERCISE_ACTIONS.items()
    )
    text = context.render("dialogue.about_exercise", exercise=format_name(exercise))
    return Reply(text, options, exercise_id=exercise.id)


def _format_label(context: CoachContext, guess: Request) -> str:
    mention = guess.slots.exercise
    exercise = format_name(context.resolve_exercise(mention)) if mention else "an exercise"
    return GUESS_LABELS[guess.intent].format(exercise=exercise)
