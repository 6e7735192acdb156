"""Describes GLP-1 mode."""

from loadstar.coach.answers.medication import GLP1_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.replies import SETTINGS_LINK, Reply

GLP1_MODE_PATTERN = rf"(?:{GLP1_PATTERN}) (?:mode|setting)"
GLP1_MODE_EFFECT = (
    "It helps you keep muscle while you lose weight: your protein target is higher, a cut aims "
    "for 1% a week at most, and every big lift stays in when a session has to be shorter."
)


def describe_glp1_mode(context: CoachContext) -> Reply:
    status = "on" if context.profile.is_glp1_mode else "off"
    return Reply(f"GLP-1 mode is {status}. {GLP1_MODE_EFFECT}", links=(SETTINGS_LINK,))
