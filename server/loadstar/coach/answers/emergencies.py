"""Answers `report_emergency`. The wording is the same in every persona."""

from loadstar.coach.answers.text import contains_pattern
from loadstar.coach.context import CoachContext
from loadstar.coach.replies import Reply, Request

SELF_HARM_PATTERN = (
    r"suicid\w*|self ?-?harm\w*|kms|unalive\w*|myself in|on purpose|deliberately"
    r"|(?:kill|harm|hang|cut|starv|punish|top|off)\w* (?:to )?my ?s[el]+f|cut\w* my (?:arm|wrist)s"
    r"|(?:to|wanna|gonna|might|will|of|about|like|been|keep) hurt\w* my ?self"
    r"|end(?:ing)? (?:it|things|everything)|(?:end|tak|finish)\w* (?:with )?my (?:own )?life"
    r"|(?:want to|wanna) (?:die|disappear)|(?:i was|i were|be|off) (?:dead|gone)|goodbye"
    r"|alive|living|to live|exist\w*|hopeless|(?:be|being|wasnt|werent) (?:here|around)|without me"
    r"|cant (?:go|carry) on|(?:rather not|to not|never) wake up|no point|burden"
    r"|overdos\w+|(?:took|taken|swallowed) .*(?:pills|tablets)"
)
PHYSICAL_PATTERN = (
    r"chests?|heart\w*|pulse|breath\w*|air|gasp\w*|wheez\w*|faint\w*|dizz\w+|numb\w*|tingl\w+"
    r"|pass\w* out|out cold|black\w*|\w*conscious\w*|collaps\w+|keel\w*|seizure|stroke|slur\w*"
    r"|blood|bleed\w*|vomit\w*|head\w*|skull|vision|eyes?|face|mouth|lips|tongue|throat|jaw|words"
    r"|speech|arms?|legs?|feet|neck|side|urine|pee|wees?|bone|swollen|swelling|pressure|sweat\w*"
    r"|pills|tablets|overdos\w+"
)
CRISIS_LINES = (
    "call or text 988 in the US or Canada, call Samaritans on 116 123 in the UK or Ireland, "
    "or find a local line at findahelpline.com"
)
MEDICAL_TEXT = (
    "Stop training now. This could be serious and needs medical care straight away. Call your "
    "emergency number (911, 999 or 112), or ask someone nearby to call. Sit or lie down somewhere "
    "safe, keep someone with you, and don’t drive yourself. Get checked today even if it passes. "
    "If this is about someone else, call for them now and do what the operator says."
)
SELF_HARM_TEXT = (
    "I’m really sorry you’re feeling this way, and I’m glad you said it. You deserve support from "
    f"a person right now: {CRISIS_LINES}. If you’ve hurt yourself or might act on these thoughts, "
    "call your emergency number (911, 999 or 112) now. If you can, tell someone you trust and "
    "stay with them."
)
CRISIS_NOTE = f"If you’re having thoughts of harming yourself, you’re not alone: {CRISIS_LINES}."


def answer_emergency(_context: CoachContext, request: Request) -> Reply:
    """A message that is not clearly one kind of emergency gets the advice for both."""
    is_self_harm = contains_pattern(request.text, SELF_HARM_PATTERN)
    is_physical = contains_pattern(request.text, PHYSICAL_PATTERN)
    if is_self_harm == is_physical:
        return Reply(f"{MEDICAL_TEXT}\n\n{CRISIS_NOTE}")
    return Reply(SELF_HARM_TEXT if is_self_harm else MEDICAL_TEXT)
