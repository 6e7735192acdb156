"""Answers a message that is below the classifier's confidence threshold."""

from dataclasses import replace

from loadstar.coach.answers.cardio import CARDIO_PATTERN
from loadstar.coach.answers.health import answer_health_concern
from loadstar.coach.answers.knowledge.search import search_articles
from loadstar.coach.answers.log_edits import answer_log_edit
from loadstar.coach.answers.medication import DOSE_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.execution import run_requests
from loadstar.coach.dialogue.guesses import append_guess, offer_guesses
from loadstar.coach.dialogue.life_mode_context import create_life_mode_request
from loadstar.coach.dialogue.references import create_requests
from loadstar.coach.dialogue.short_answers import repeat_options
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.handlers.meals import is_meal_correction
from loadstar.coach.interpretation.types import Command, Intent
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import Request, create_request
from loadstar.nutrition.plans.preferences import find_disliked_ingredients

# A wrong answer to one of these costs little, so a likely guess is answered without asking.
MIN_ANSWERED_CONFIDENCE = 0.5
_LOOKUP_INTENTS = frozenset(
    {
        Intent.ASK_HISTORY,
        Intent.ASK_NUTRITION,
        Intent.ASK_PLAN,
        Intent.ASK_PROGRESS,
        Intent.ASK_REASON,
        Intent.ASK_TECHNIQUE,
    }
)
_QUESTION_PATTERN = "^(?:whats?|why|how|when|which|is|are|does|do i|can|could|will)|should i"


def answer_unclear_message(
    context: CoachContext, dialogue: DialogueState, text: str, commands: tuple[Command, ...]
) -> Turn:
    """`commands` are the interpreter's guesses, best first."""
    if dialogue.question and not contains_pattern(text, _QUESTION_PATTERN):
        return repeat_options(context, dialogue, "dialogue.answer_not_understood")
    if contains_pattern(text, DOSE_PATTERN):
        return run_requests(context, [create_request(Intent.OUT_OF_SCOPE, text=text)])
    if reply := answer_health_concern(context, text) or answer_log_edit(text):
        return Turn.from_reply(reply)
    if is_meal_correction(context, text):
        return run_requests(context, [create_request(Intent.LOG_MEAL, text=text)])

    guesses = [
        # The dates and the equipment of a trip may be in different segments of the message.
        create_life_mode_request(context, text) if guess.intent == Intent.START_LIFE_MODE else guess
        for guess in create_requests(commands, dialogue.exercise_id, context.today)
    ]
    if request := _find_answerable_request(text, guesses):
        others = [guess for guess in guesses if guess.intent != request.intent]
        return append_guess(context, run_requests(context, [request]), others)
    reply = offer_guesses(context, guesses, text)
    return Turn.from_reply(replace(reply, exercise_id=reply.exercise_id or dialogue.exercise_id))


def _find_answerable_request(text: str, guesses: list[Request]) -> Request | None:
    """Return a guess that is safe to answer without asking, or a question that has an article."""
    if not guesses:
        return None
    best = guesses[0]
    is_question = "?" in text or contains_pattern(text, _QUESTION_PATTERN)
    supported = next((guess for guess in guesses[:2] if _has_support(guess, text)), None)
    # "I weighed 83 last month" resembles a question about history, but states its own answer.
    if supported and supported.intent == Intent.LOG_WEIGHT and not is_question:
        return supported
    is_likely = best.intent in _LOOKUP_INTENTS and best.confidence >= MIN_ANSWERED_CONFIDENCE
    if is_likely and normalize_text(best.text) == normalize_text(text):
        return best
    if supported:
        return supported
    search = search_articles(text)
    if is_question and search.article and search.is_close_match:
        return create_request(Intent.ASK_CONCEPT, text=text)
    return None


def _has_support(guess: Request, text: str) -> bool:
    """Whether evidence that the classifier lacks confirms `guess`. None of these changes a set."""
    match guess.intent:
        case Intent.STATE_PREFERENCE:
            return (
                bool(find_disliked_ingredients([text]))
                and guess.confidence >= MIN_ANSWERED_CONFIDENCE
            )
        case Intent.ASK_PLAN:
            return contains_pattern(text, CARDIO_PATTERN)
        case Intent.LOG_WEIGHT:
            return guess.slots.weight is not None and contains_pattern(text, r"weigh(?:ed)? \d+\w*")
    return False
