"""Explains GLP-1 mode, and proposes turning it on or off."""

from loadstar.coach.answers.medication import GLP1_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.drafts import draft_plan_change
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import SETTINGS_LINK, Reply, Request
from loadstar.training.engine.operations import ChangeGlp1Mode

_DRUG = rf"(?:an? |my |the )?(?:{GLP1_PATTERN})"
_SPEAKER = r"(?:^|(?:i|im|ive|i am|i have) )(?:just |now )?"
_MODE = rf"{_DRUG} mode"
_DISABLE_PATTERN = (
    rf"(?:off|disable|stop|end) {_MODE}|{_MODE} off"
    rf"|{_SPEAKER}(?:stopped|quit|came off|come off|off|no longer|not)(?: taking| on)? {_DRUG}"
)
_ENABLE_PATTERN = (
    rf"(?:on|enable|start) {_MODE}|{_MODE} on"
    rf"|(?:{_SPEAKER}(?:started|starting|taking|on|been)|put me)(?: taking| on)? {_DRUG}"
)
GLP1_MODE_PATTERN = f"{_MODE}|{_DISABLE_PATTERN}|{_ENABLE_PATTERN}"
_STATUS_QUESTION_PATTERN = "^(?:is|am|whats?|how|why|does)"
_EFFECT = (
    "It helps you keep muscle while you lose weight: your protein target is higher, a cut aims "
    "for 1% a week at most, and every big lift stays in when a session has to be shorter."
)


def change_glp1_mode(context: CoachContext, request: Request) -> Reply:
    is_enabled = context.profile.is_glp1_mode
    is_disabling = contains_pattern(request.text, _DISABLE_PATTERN)
    is_enabling = not is_disabling and contains_pattern(request.text, _ENABLE_PATTERN)
    is_change = is_disabling if is_enabled else is_enabling
    if not is_change or contains_pattern(request.text, _STATUS_QUESTION_PATTERN):
        status = "on" if is_enabled else "off"
        return Reply(f"GLP-1 mode is {status}. {_EFFECT}", links=(SETTINGS_LINK,))

    proposal = draft_plan_change(context, ChangeGlp1Mode("change_glp1_mode", is_enabling))
    if is_enabling:
        return Reply(f"This turns on GLP-1 mode. {_EFFECT}", proposal=proposal)
    text = "This turns off GLP-1 mode, and your protein target goes back to the usual one."
    return Reply(text, proposal=proposal)
