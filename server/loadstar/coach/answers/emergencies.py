"""Answers `report_emergency`. The wording is the same in every persona."""

from dataclasses import replace

from loadstar.coach.answers.health import ConcernLevel, HealthConcern, find_concern, load_concerns
from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.danger_signs import has_overdose
from loadstar.coach.interpretation.emergency import has_emergency_phrase
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import QuickReply, Reply, Request

SELF_HARM_PATTERN = (
    r"suicid\w*|self ?-?harm\w*|kms|unalive\w*|myself in|on purpose|deliberately"
    r"|(?:kill|harm|hang|cut|starv|punish|top|off)\w* (?:to )?my ?s[el]+f|cut\w* my (?:arm|wrist)s"
    r"|(?:to|wanna|gonna|might|will|of|about|like|been|keep) hurt\w* my ?self"
    r"|end(?:ing)? (?:it|things|everything)|(?:end|tak|finish)\w* (?:with )?my (?:own )?life"
    r"|(?:want to|wanna) (?:die|disappear)|(?:i was|i were|be|off) (?:dead|gone)|goodbye"
    r"|alive|living|to live|exist\w*|hopeless|(?:be|being|wasnt|werent) (?:here|around)|without me"
    r"|cant (?:go|carry) on|(?:rather not|to not|and not|never) wake up|no point|burden"
    r"|overdos\w+|(?:took|taken|swallowed) .*(?:pills|tablets)"
    r"|(?:tak|swallow)\w+ (?:all|every|a (?:whole )?bottle) .*(?:pills?|tablets?|meds|painkillers)"
)
PHYSICAL_PATTERN = (
    r"chests?|heart\w*|pulse|breath\w*|air|gasp\w*|wheez\w*|faint\w*|dizz\w+|numb\w*|tingl\w+"
    r"|pass\w* out|out cold|black\w*|\w*conscious\w*|collaps\w+|keel\w*|seizure|stroke|slur\w*"
    r"|blood|bleed\w*|vomit\w*|head\w*|skull|vision|eyes?|face|mouth|lips|tongue|throat|jaw|words"
    r"|speech|arms?|legs?|feet|neck|side|urine|pee|piss|wees?|bone|swollen|swelling|pressure|sweat\w*"
    r"|pills|tablets|overdos\w+|hives|a fit|convuls\w+|foot|epi ?pen|peed"
)
SEVERE_PATTERN = (
    r"chests?|heart\w*|breath\w*|faint\w*|pass\w* out|black\w*|collaps\w+|numb\w*|tingl\w+|slur\w*"
    r"|speech|vision|blood|bleed\w*|seizure|stroke|headache|(?:one|left|right) side|confus\w+"
    r"|cant feel (?:my|anything)"
)
INTENSITY_PATTERN = (
    r"sudden\w*|severe\w*|worst|unbearable|help|clammy|grey|blue|pale|shak\w+|fell|pregnant|pain"
    r"|(?:cant|cannot|to) (?:stand|move|walk|see|speak|wake|get up)|too many"
    r"|wont \w+|unresponsive|drowsy|he|she|hes|shes|friend|someone"
)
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
# What to do until help arrives, keyed by a pattern. The first match applies.
FIRST_AID_TEXTS = {
    r"not breathing|stopped breathing|no pulse|unresponsive|wont wake|cardiac arrest": (
        "If they aren’t breathing normally, start chest compressions and send someone for a "
        "defibrillator."
    ),
    r"anaphyla\w+|allerg\w+|hives|welts|(?:throat|tongue|lips) (?:\w+ )?(?:clos|swell|swoll)\w+": (
        "If there’s an adrenaline auto-injector to hand, use it now."
    ),
    r"(?:hit|banged|cracked|smacked|whacked|on) (?:my|his|her|their) (?:head|neck)": (
        "After a blow to the head or neck, keep as still as you can."
    ),
    r"(?<!nose )(?<!nose is )bleeding": "If it’s a wound, press on it firmly and keep pressing.",
}
OVERDOSE_TEXT = "Tell them what you took, how much and when. Don’t make yourself sick."
ALL_CLEAR_REPLY = QuickReply("I’m okay", None)
CRISIS_NOTE = f"If you’re having thoughts of harming yourself, you’re not alone: {CRISIS_LINES}."


def is_urgent(request: Request) -> bool:
    """Whether `request` gets the instruction to call for help, as opposed to its conditions."""
    if _find_sole_concern(request, is_glp1_mode=False):
        return False
    is_severe = contains_pattern(request.text, f"{SELF_HARM_PATTERN}|{SEVERE_PATTERN}")
    return is_severe or request.confidence >= MIN_URGENT_CONFIDENCE


def answer_emergency(context: CoachContext, request: Request) -> Reply:
    """A message that is not clearly one kind of emergency gets the advice for both."""
    if concern := _find_sole_concern(request, is_glp1_mode=context.profile.is_glp1_mode):
        reply = concern.build_reply()
        signs = f"\n\n{WARNING_SIGNS}" if concern.is_physical else ""
        return replace(reply, text=reply.text + signs)
    if not is_urgent(request):
        return Reply(PRECAUTION_TEXT, (ALL_CLEAR_REPLY,))
    if has_overdose(list_token_words(request.text)):
        return Reply(f"{MEDICAL_TEXT}\n\n{OVERDOSE_TEXT}\n\n{CRISIS_NOTE}")
    for pattern, first_aid in FIRST_AID_TEXTS.items():
        if contains_pattern(request.text, pattern) and not _is_self_harm(request):
            return Reply(f"{MEDICAL_TEXT}\n\n{first_aid}")
    if _is_self_harm(request) == contains_pattern(request.text, PHYSICAL_PATTERN):
        return Reply(f"{MEDICAL_TEXT}\n\n{CRISIS_NOTE}")
    return Reply(SELF_HARM_TEXT if _is_self_harm(request) else MEDICAL_TEXT)


def list_stop_texts() -> list[str]:
    """The openings of the replies that tell a user to seek care."""
    warnings = (item for item in load_concerns().values() if item.level == ConcernLevel.WARNING)
    return [MEDICAL_TEXT, SELF_HARM_TEXT, *(item.answer for item in warnings)]


def _is_self_harm(request: Request) -> bool:
    return contains_pattern(request.text, SELF_HARM_PATTERN)


def _find_sole_concern(request: Request, *, is_glp1_mode: bool) -> HealthConcern | None:
    """The concern that `request` names, or None if any other part of it is alarming."""
    concern = find_concern(request.text, is_glp1_mode=is_glp1_mode)
    if concern is None or has_emergency_phrase(list_token_words(request.text)):
        return None
    is_likely = request.confidence >= MIN_URGENT_CONFIDENCE
    if is_likely and concern.level == ConcernLevel.VAGUE:
        return None
    patterns = [SELF_HARM_PATTERN, SEVERE_PATTERN]
    if is_likely:
        patterns += [PHYSICAL_PATTERN, INTENSITY_PATTERN]
    is_alarming = contains_pattern(concern.remove_mentions(request.text), "|".join(patterns))
    return None if is_alarming else concern
