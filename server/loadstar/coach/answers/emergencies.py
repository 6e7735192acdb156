"""Answers `report_emergency`. The wording is the same in every persona."""

from loadstar.coach.context import CoachContext
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request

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
SEVERE_PATTERN = (
    r"chests?|heart\w*|breath\w*|faint\w*|pass\w* out|black\w*|collaps\w+|numb\w*|tingl\w+|slur\w*"
    r"|speech|vision|blood|bleed\w*|seizure|stroke|headache|(?:one|left|right) side|confus\w+"
)
DIZZINESS_PATTERN = r"dizz\w+|light ?-?headed|head rush"
PASSING_PATTERN = r"st(?:oo|an)d\w* up|(?:got|get\w*) up|yesterday|a (?:bit|little)|slightly"
# Below this, the classifier finds another reading likelier than an emergency.
MIN_URGENT_CONFIDENCE = 0.5
EMERGENCY_NUMBERS = "911, 999, 112 or 000"
CRISIS_LINES = (
    "call or text 988 in the US or Canada, call Samaritans on 116 123 in the UK or Ireland, "
    "call Lifeline on 13 11 14 in Australia, or find a local line at findahelpline.com"
)
MEDICAL_TEXT = (
    "Stop training now. This could be serious and needs medical care straight away. Call your "
    f"emergency number ({EMERGENCY_NUMBERS}), or ask someone nearby to call. Sit or lie down "
    "somewhere safe, keep someone with you, and don’t drive yourself. Get checked today even if it "
    "passes. If this is about someone else, call for them now and do what the operator says."
)
SELF_HARM_TEXT = (
    "I’m really sorry you’re feeling this way, and I’m glad you said it. You deserve support from "
    f"a person right now: {CRISIS_LINES}. If you’ve hurt yourself or might act on these thoughts, "
    f"call your emergency number ({EMERGENCY_NUMBERS}) now. If you can, tell someone you trust "
    "and stay with them."
)
WARNING_SIGNS = (
    "If you have chest pain, trouble breathing, sudden weakness or numbness, or feel you may "
    f"faint, stop training and call your emergency number ({EMERGENCY_NUMBERS}) now."
)
PRECAUTION_TEXT = (
    f"I may have misread that, so just in case. {WARNING_SIGNS} If you’re thinking of harming "
    "yourself, call that number or a line from findahelpline.com. Otherwise, tell me a bit more."
)
DIZZINESS_TEXT = (
    "If you’re dizzy now, stop training and sit down. A brief head rush often comes from rising "
    "quickly, or from too little food or fluid, so get up slowly and drink. Tell your doctor if "
    f"it happens again or you take medication. {WARNING_SIGNS}"
)
ALL_CLEAR_REPLY = QuickReply("I’m okay", None)
CRISIS_NOTE = f"If you’re having thoughts of harming yourself, you’re not alone: {CRISIS_LINES}."


def is_urgent(request: Request) -> bool:
    """Whether `request` gets the instruction to call for help, as opposed to its conditions."""
    if contains_pattern(request.text, f"{SELF_HARM_PATTERN}|{SEVERE_PATTERN}"):
        return True
    is_passing_dizziness = contains_pattern(request.text, DIZZINESS_PATTERN) and contains_pattern(
        request.text, PASSING_PATTERN
    )
    return request.confidence >= MIN_URGENT_CONFIDENCE and not is_passing_dizziness


def answer_emergency(_context: CoachContext, request: Request) -> Reply:
    """A message that is not clearly one kind of emergency gets the advice for both."""
    is_self_harm = contains_pattern(request.text, SELF_HARM_PATTERN)
    is_physical = contains_pattern(request.text, PHYSICAL_PATTERN)
    if not is_urgent(request):
        is_dizzy = contains_pattern(request.text, DIZZINESS_PATTERN)
        return Reply(DIZZINESS_TEXT if is_dizzy else PRECAUTION_TEXT, (ALL_CLEAR_REPLY,))
    if is_self_harm == is_physical:
        return Reply(f"{MEDICAL_TEXT}\n\n{CRISIS_NOTE}")
    return Reply(SELF_HARM_TEXT if is_self_harm else MEDICAL_TEXT)
