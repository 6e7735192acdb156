"""Answers `small_talk` with one line that fits the message."""

from loadstar.coach.answers.cautions import ILLNESS_CAUTION, is_ill
from loadstar.coach.answers.choices import EASIER_SESSION_CHOICES, LIGHTER_SESSION_CHOICE
from loadstar.coach.answers.health import answer_health_concern
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request

# Keyed by template name. The first match wins.
PATTERNS = {
    "identity": r"(?:who|what) (?:are|r) (?:you|u)|(?:your|ur) name|human|robot|bot|ai|real person"
    r"|(?:you|u) (?:real|have a name)|call you",
    "capabilities": r"(?:what|how) (?:can|do) (?:you|u) (?:do|help)|^help",
    "apology": r"sorry|my bad|oops|apolog\w+",
    "complaint": r"(?:you|u|this app|youre) (?:\w+ )?(?:sucks?|useless|wrong|stupid|dumb|annoying)"
    r"|not help\w*|unhelpful|hate (?:you|this)|shut up",
    "self_doubt": r"(?:im|i am|am i|i feel|like im) (?:\w+ ){0,3}(?:useless|rubbish|hopeless"
    r"|pathetic|bad at|failure|unfit|fat|chubby|out of shape)|(?:im|i am|am i) (?:\w+ ){0,2}weak"
    r"|never be any good|stronger than me",
    "low_mood": r"sad|down|low(?! energy)|depress\w+|stress\w*|anxious|lonely|upset|miserable"
    r"|(?:bad|rough|long|hard|awful|terrible) (?:day|week)|frustrat\w+|discourag\w+|awful",
    "low_energy": r"tired|weak|exhausted|drained|sleepy|knackered|wiped|meh|ugh+|lazy|unmotivated"
    r"|(?:no|zero|low|lost|need|some) (?:\w+ )?(?:energy|motivation)|cant be bothered|dread\w*"
    r"|(?:not|dont) (?:\w+ )?(?:feel\w*|motivated|great|good|want|wanna|in the mood)",
    "thanks": r"thanks?|thx|thanx|ty|tysm|cheers|ta|appreciate\w*",
    "compliment": r"(?:youre|ur|you are|youve been) (?:\w+ ){0,2}(?:best|great|nice|kind|funny|goat"
    r"|legend|wonderful|awesome|amazing)|you rock|love (?:you|this app)",
    "farewell": r"bye|goodbye|good ?night|night|gn|see (?:you|ya|u)|later|cya|gotta go|peace"
    r"|nite|ttyl|cheerio|tomorrow|talk soon|have a (?:\w+ )(?:day|weekend|one)",
    "celebration": r"(?:crush|smash|nail|kill)ed|pr|pb|proud|done|finished|did it|brutal"
    r"|(?:great|good|awesome|amazing|solid|best) (?:session|workout|lift|one)|felt \w+"
    r"|(?:murder|destroy)\w*|jelly|rip|dead|dying|chuffed|buzzing|stoked|yay|unreal|awesome|loved"
    r"|that was (?:\w+ )?(?:hard|tough)",
    "eagerness": r"lets (?:go+|do|get)|lfg|ready|pumped|hyped?|excited|fired up|pep talk"
    r"|feel\w* (?:\w+ )?(?:great|good|strong|amazing|awesome)|wish me"
    r"|motivat\w+|encourag\w+|(?:off|heading|going) to the gym|light weight|beast mode",
    "wellbeing": r"how (?:are|r) (?:you|u)|hows (?:it|your|things|life)|how (?:you|ya) \w+ing",
    "greeting": r"hi+|hey+|hello+|hiya|heya|yo+|sup|howdy|morning|afternoon|evening|gm"
    r"|whats up|gday|greetings|to meet you",
    "laughter": r"lol|lmao|(?:ha ?)+|funny",
}
# These urge the user to train.
TRAINING_TEMPLATE_NAMES = frozenset({"eagerness", "low_energy"})
CHOICES = {
    "greeting": STARTERS,
    "capabilities": STARTERS,
    "complaint": STARTERS,
    "self_doubt": (LIGHTER_SESSION_CHOICE,),
    "low_energy": EASIER_SESSION_CHOICES,
}


def contains_self_doubt(text: str) -> bool:
    return contains_pattern(text, PATTERNS["self_doubt"])


def answer_small_talk(context: CoachContext, request: Request) -> Reply:
    if reply := answer_health_concern(context, request.text):
        return reply
    name = next(
        (name for name, pattern in PATTERNS.items() if contains_pattern(request.text, pattern)),
        "acknowledgement",
    )
    if name in TRAINING_TEMPLATE_NAMES and is_ill(context):
        return Reply(ILLNESS_CAUTION)
    return Reply(context.render(f"small_talk.{name}"), CHOICES.get(name, ()))
