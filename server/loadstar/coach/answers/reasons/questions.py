"""Keyword patterns that tell what a "why" question is about."""

import re

from loadstar.coach.keywords import contains_pattern
from loadstar.training.engine.reasons import Trend

DECREASE_PATTERN = (
    r"down|drop\w*|lower\w*|light\w*|less|fewer|reduc\w+|decreas\w+|deload\w*|reset|cut|fell|easier"
    r"|back(?:ed)? off|backwards?|regress\w*|t\w+ (?:\w+ ){1,2}off"
)
INCREASE_PATTERN = r"up|increas\w+|heav\w+|jump\w*|more|rais\w+|bump\w*|higher|harder|add\w*"
UNCHANGED_PATTERN = r"same|still|stuck|stay\w*|repeat\w*|not|didnt|hasnt|isnt|wont|havent|doesnt"
SELECTION_PATTERN = (
    r"swap\w*|replac\w+|switch\w*|remov\w+|gone|missing|disappear\w*|vanish\w*"
    r"|instead|anymore|pick\w*|all these|so many|point of|giv\w+ me(?! (?:\d|more|less))|put\w* in"
    r"|cho[os]+se|(?:am i|do i have to|do i|are we) do(?:ing)?|in (?:my|the) (?:plan|program\w*)"
    r"|t\w+ (?:\w+ ){0,2}(?:out|away)|(?:you|u) add\w*(?! (?:\d|weight|more|a rep|reps))"
    r"|rid of|where (?:did|have|has|are|is)|happened to"
    r"|(?:is|are) (?:\w+ ){1,3}back(?! (?:down|up|to|off|squat))"
)
ABSENCE_PATTERN = r"no|nothing|never|any"
LENGTH_PATTERN = r"(?:today|sessions?|workouts?) (?:\w+ )?so long"
TOO_LIGHT_PATTERN = r"only|so (?:light|low|easy)"
SET_COUNT_PATTERN = r"sets?|trim\w*|short\w*|volume"
PAUSE_PATTERN = r"paus\w+|gr[ae]yed|blocked|on hold|locked"
ORDER_PATTERN = r"first(?! (?:set|time))|order|before|last exercise"
TODAY_PATTERN = r"todays?|tonights?|this (?:session|workout)"
NUTRITION_PATTERN = r"\w*calories?|k?cals?|protein|carbs?|macros?|food|eat\w*|deficit|surplus"
UPKEEP_PATTERN = r"upkeep|(?:weekly|sunday\w*) (?:update|review|report|changes?)"
# A question about the plan as a whole, rather than about a target.
PLAN_PATTERN = (
    rf"{SELECTION_PATTERN}|{SET_COUNT_PATTERN}|{UPKEEP_PATTERN}|mov\w+|rest day|days?|schedule"
    r"|chang\w+ (?:my|the) (?:plan|workouts?|sessions?|program\w*|exercises)"
    r"|(?:plan|workout|session|program\w*|exercises) (?:\w+ )?(?:chang\w+|different)"
)
_COMPARISON_PATTERN = re.compile(r"(?<=\w) (?:when|if|but|though|since) i\b.*", re.IGNORECASE)


def remove_comparison(text: str) -> str:
    """Drop a trailing clause such as "when I did 100 last week", which dates another event."""
    question = _COMPARISON_PATTERN.sub("", text)
    return question if contains_pattern(question, "why|how come") else text


def read_trend(text: str) -> Trend | None:
    """None for a question about the current target, such as "why didn't it go up?"."""
    if contains_pattern(text, DECREASE_PATTERN):
        return Trend.DOWN
    if contains_pattern(text, UNCHANGED_PATTERN):
        return None
    return Trend.UP if contains_pattern(text, INCREASE_PATTERN) else None
