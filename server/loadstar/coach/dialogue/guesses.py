"""Offers the likeliest readings of a message that the classifier is unsure of."""

from collections.abc import Sequence

from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import QuickReply, Reply, Request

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
    Intent.ASK_CONCEPT: "Answer a training question",
    Intent.LOG_MEAL: "Log a meal",
    Intent.LOG_WEIGHT: "Log my weight",
    Intent.REPORT_MISSED_SESSION: "I missed a session",
    Intent.REPORT_EMERGENCY: "I need urgent help",
}


def offer_guesses(context: CoachContext, guesses: Sequence[Request]) -> Reply:
    """Nothing runs until the user chooses."""
    options = tuple(
        QuickReply(_format_label(context, guess), guess)
        for guess in guesses
        if guess.intent in GUESS_LABELS
    )
    if not options:
        return Reply(context.render("dialogue.not_understood"), STARTERS)
    return Reply(
        context.render("dialogue.guesses"),
        (*options, QuickReply("Something else", None)),
        yes_reply=options[0] if len(options) == 1 else None,
    )


def _format_label(context: CoachContext, guess: Request) -> str:
    mention = guess.slots.exercise
    exercise = context.resolve_exercise(mention).name if mention else "an exercise"
    return GUESS_LABELS[guess.intent].format(exercise=exercise)
