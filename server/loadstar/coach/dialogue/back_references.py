"""Answers a short question whose subject is the coach's last answer."""

import re

from loadstar.coach.answers.knowledge.search import has_topic, search_articles
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.execution import run_requests
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import normalize_text
from loadstar.coach.replies import Reply, Request, create_request

_ASSESSMENT_PATTERN = re.compile(
    r"(?:(?:and|so|ok|okay) )?is (?:that|this|it) (?:really |even )?"
    r"(?:enough|good(?: enough)?|ok|okay|alright|bad|normal|a lot"
    r"|too (?:much|many|little|low|high))(?: for me| though)?"
)
# The answers about a session or a set already state its day and its duration.
_DETAIL_PATTERN = re.compile(
    r"(?:and )?(?:(?:when|what day) (?:is|was) (?:that|it)"
    r"|how long (?:is|will|does|should) (?:that|it)(?: take| be)?(?: me)?)"
)
_YESTERDAY_PATTERN = re.compile(r"(?:and|what about|how about) yesterday")
_TOPIC_QUESTION_PATTERN = re.compile(r"(?:and |so )?(?:how much|(?:should|can|do) i)\b.*")
_GENERAL_INTENTS = (Intent.ASK_CONCEPT, Intent.SMALL_TALK)
_DETAIL_INTENTS = (Intent.ASK_HISTORY, Intent.ASK_PLAN)
_TOPIC_INTENTS = (Intent.ASK_CONCEPT, Intent.REPORT_MISSED_SESSION)


def answer_back_reference(
    context: CoachContext, dialogue: DialogueState, text: str, requests: list[Request]
) -> Turn | None:
    """Return None if `requests`, the readings of `text`, have a subject of their own."""
    previous, words = dialogue.last_request, normalize_text(text)
    if previous is None or any(request.intent not in _GENERAL_INTENTS for request in requests):
        return None
    if dialogue.assessment and _ASSESSMENT_PATTERN.fullmatch(words):
        return Turn((Reply(dialogue.assessment, dialogue.quick_replies),), dialogue)
    if previous.intent in _DETAIL_INTENTS and _DETAIL_PATTERN.fullmatch(words):
        return run_requests(context, [previous])
    if previous.intent == Intent.ASK_NUTRITION and _YESTERDAY_PATTERN.fullmatch(words):
        request = create_request(Intent.ASK_NUTRITION, text="What did I eat yesterday?")
        return run_requests(context, [request])
    is_topic_question = _TOPIC_QUESTION_PATTERN.fullmatch(words) and not has_topic(text)
    if previous.intent in _TOPIC_INTENTS and is_topic_question:
        question = f"{previous.text} {text}"
        if search_articles(question).article:
            return run_requests(context, [create_request(Intent.ASK_CONCEPT, text=question)])
    return None
