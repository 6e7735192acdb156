"""Proposes turning GLP-1 mode on or off."""

from loadstar.coach.answers.glp1 import GLP1_MODE_EFFECT, describe_glp1_mode
from loadstar.coach.answers.medication import GLP1_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request
from loadstar.training.engine.operations import ChangeGlp1Mode

_DISABLE_PATTERN = r"off|disable|stop\w*|end|quit|finished|no longer|not (?:on|taking)"
_QUESTION_PATTERN = r"^(?:is|am|whats?|how|why|does)"
_OTHER_PERSON_PATTERN = r"my (?:wife|husband|partner|friend|mum|mom|dad|sister|brother)"


def is_about_own_glp1(text: str) -> bool:
    is_about_other = contains_pattern(text, _OTHER_PERSON_PATTERN)
    return contains_pattern(text, GLP1_PATTERN) and not is_about_other


def change_glp1_mode(context: CoachContext, request: Request) -> Reply:
    should_enable = not contains_pattern(request.text, _DISABLE_PATTERN)
    is_question = contains_pattern(request.text, _QUESTION_PATTERN)
    if is_question or should_enable == context.profile.is_glp1_mode:
        return describe_glp1_mode(context)

    proposal = draft_plan_change(context, ChangeGlp1Mode("change_glp1_mode", should_enable))
    if should_enable:
        return Reply(f"This turns on GLP-1 mode. {GLP1_MODE_EFFECT}", proposal=proposal)
    text = "This turns off GLP-1 mode, and your protein target goes back to the usual one."
    return Reply(text, proposal=proposal)
