"""Reads a message that answers a list of meal ideas."""

import re
from dataclasses import replace

from loadstar.coach.answers.meal_ideas import (
    find_refused_ingredients,
    is_idea_request,
    list_refused_foods,
)
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.execution import run_requests
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import MEAL_PLAN_LINK, QuickReply, Reply, Request, create_request

_OTHER_IDEAS_PATTERN = r"^(?:something|anything) (?:else|different|\w+er)\W*$"
_SMALLER_IDEAS_PATTERN = r"smaller|lighter"
# After "no tofu", "or fish" refuses another food.
_FURTHER_REFUSAL_PATTERN = re.compile(r"^(?:or|nor)\b", re.IGNORECASE)
_RECIPE_PATTERN = (
    r"how (?:do i|do you|to) (?:make|cook) (?:that|it|the \w+ one)\W*$"
    r"|the recipe|recipe for (?:that|it|the)"
)
RECIPE_TEXT = (
    "I can’t show a recipe in the chat. Your meal plan is made from the same dishes, and each meal "
    "in it has its amounts and method."
)
_LASTING_PATTERN = r"allerg\w+|intoleran\w+|ever|never|always|again|any ?more|from now|future"
# A message of any other intent, such as "had a salad with no cheese", changes the subject.
_REFINING_INTENTS = frozenset(
    {Intent.STATE_CONSTRAINT, Intent.STATE_PREFERENCE, Intent.ASK_NUTRITION}
)


def find_idea_request(dialogue: DialogueState) -> Request | None:
    """The last request, if it asked for meal ideas."""
    request = dialogue.last_request
    is_about_food = request is not None and request.intent == Intent.ASK_NUTRITION
    return request if request and is_about_food and is_idea_request(request.text) else None


def refine_meal_ideas(
    context: CoachContext, dialogue: DialogueState, text: str, requests: list[Request]
) -> Turn | None:
    """After a list of ideas, "nothing with dairy" is about that meal, and is no lasting note."""
    previous = find_idea_request(dialogue)
    if previous is None:
        return None
    if contains_pattern(text, _OTHER_IDEAS_PATTERN):
        if contains_pattern(text, _SMALLER_IDEAS_PATTERN):
            refusals = "".join(f". No {food}" for food in list_refused_foods(previous.text))
            previous = replace(previous, text=f"Snack ideas{refusals}")
        return run_requests(context, [previous])
    if contains_pattern(text, _RECIPE_PATTERN):
        return Turn(
            (Reply(RECIPE_TEXT, links=(MEAL_PLAN_LINK,)),), replace(dialogue, quick_replies=())
        )
    if find_refused_ingredients(previous.text):
        text = _FURTHER_REFUSAL_PATTERN.sub("No", text)
    if (
        any(request.intent not in _REFINING_INTENTS for request in requests)
        or is_idea_request(text)
        or contains_pattern(text, _LASTING_PATTERN)
        or not find_refused_ingredients(text)
    ):
        return None
    turn = run_requests(context, [replace(previous, text=f"{previous.text}. {text}")])
    lasting = QuickReply(
        "Always leave that out", create_request(Intent.STATE_PREFERENCE, text=text)
    )
    reply = turn.replies[-1]
    return turn.replace_last_reply(replace(reply, quick_replies=(*reply.quick_replies, lasting)))
