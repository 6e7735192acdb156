"""Sets the intent where the classifier cannot: it lacks the topic, its wording or plan state."""

from loadstar.coach.answers.cardio import CARDIO_PATTERN
from loadstar.coach.answers.medication import DOSE_PATTERN
from loadstar.coach.answers.nutrition import MEAL_PLAN_PATTERN
from loadstar.coach.answers.reasons.questions import UPKEEP_PATTERN
from loadstar.coach.context import CoachContext
from loadstar.coach.handlers.glp1 import GLP1_MODE_PATTERN
from loadstar.coach.interpretation.slots import extract_all_slots, extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Request, create_request
from loadstar.nutrition.plans.preferences import find_disliked_ingredients
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.overrides import get_unfinished_life_mode

# What the classifier makes of a topic that it has no label for. None is an unclear message.
_VAGUE_INTENTS = frozenset(
    {None, Intent.ASK_CONCEPT, Intent.ASK_PLAN, Intent.OUT_OF_SCOPE, Intent.SMALL_TALK}
)
_CARDIO_INTENTS = _VAGUE_INTENTS | {
    Intent.SHORTEN_SESSION,
    Intent.REPORT_MISSED_SESSION,
    Intent.STATE_CONSTRAINT,
}
_RETURN_DATE_PATTERN = (
    r"(?:when|how long) .*(?:(?:normal|usual) plan|back to normal"
    r"|(?:travel|busy|recovery|life) (?:plan|mode))"
)
_EXTENSION_PATTERN = r"(?:days?|weeks?) longer|extend it"
_RECOVERY_PATTERN = r"(?<!not )(?:feeling|i feel|im|all) (?:much |a lot )?(?:better|well again)"
_HOME_EQUIPMENT_PATTERN = r"home|bought|sold|ordered|joined|taken|in use|occupied"
_PHASE_QUESTION_PATTERN = r"(?:when|how|what) .*(?:my|the|this) (?:cut|bulk|phase)"
_BODYWEIGHT_QUESTION_PATTERN = r"do i weigh"
_REFUSAL_PATTERN = r"hate|cant stand|no more|stop (?:giving|suggesting)"


def apply_intent_rules(context: CoachContext, text: str, requests: list[Request]) -> list[Request]:
    """Return `requests`, or the request of the rule that matches a message with at most one."""
    if len(requests) > 1:
        return requests
    classified = requests[0].intent if requests else None
    intent = (
        _match_topic(context, text, classified)
        or _match_life_mode(context, text, classified)
        or _match_nutrition(context, text, classified)
    )
    if intent is None:
        return requests
    return [create_request(intent, extract_slots(intent, text, context.today), text)]


def _match_topic(context: CoachContext, text: str, classified: Intent | None) -> Intent | None:
    if classified in _CARDIO_INTENTS and contains_pattern(text, CARDIO_PATTERN):
        slots = extract_all_slots(text, context.today)
        is_symptom = slots.body_region and "?" not in text
        return None if slots.exercise or is_symptom else Intent.ASK_PLAN
    if classified in _VAGUE_INTENTS and contains_pattern(text, GLP1_MODE_PATTERN):
        is_other_question = "?" in text or contains_pattern(text, DOSE_PATTERN)
        is_about_mode = contains_pattern(text, "mode") or not is_other_question
        return Intent.STATE_CONSTRAINT if is_about_mode else None
    if classified is None and contains_pattern(text, UPKEEP_PATTERN):
        return Intent.ASK_REASON
    return None


def _match_life_mode(context: CoachContext, text: str, classified: Intent | None) -> Intent | None:
    if classified not in {*_VAGUE_INTENTS, Intent.CHANGE_SCHEDULE, Intent.CHANGE_EQUIPMENT}:
        return None
    life_mode = get_unfinished_life_mode(context.state.overrides, context.today)
    if life_mode is None:
        return None
    if contains_pattern(text, f"{_RETURN_DATE_PATTERN}|{_EXTENSION_PATTERN}"):
        return Intent.START_LIFE_MODE
    if life_mode.start_date > context.today:
        return None
    if life_mode.mode == LifeModeKind.ILLNESS and classified in (None, Intent.SMALL_TALK):
        return Intent.REPORT_RECOVERY if contains_pattern(text, _RECOVERY_PATTERN) else None
    if life_mode.mode == LifeModeKind.TRAVEL and classified in (None, Intent.CHANGE_EQUIPMENT):
        slots = extract_slots(Intent.CHANGE_EQUIPMENT, text, context.today)
        is_at_destination = not slots.scope and not contains_pattern(text, _HOME_EQUIPMENT_PATTERN)
        return Intent.START_LIFE_MODE if slots.equipment_change and is_at_destination else None
    return None


def _match_nutrition(context: CoachContext, text: str, classified: Intent | None) -> Intent | None:
    if classified in _VAGUE_INTENTS and contains_pattern(text, _BODYWEIGHT_QUESTION_PATTERN):
        return Intent.ASK_HISTORY
    if classified is None and contains_pattern(text, _PHASE_QUESTION_PATTERN):
        return Intent.ASK_PROGRESS
    if classified is None and contains_pattern(text, MEAL_PLAN_PATTERN):
        return Intent.ASK_NUTRITION
    if classified in (None, Intent.REMOVE_EXERCISE) and contains_pattern(text, _REFUSAL_PATTERN):
        is_about_exercise = extract_all_slots(text, context.today).exercise is not None
        if not is_about_exercise and find_disliked_ingredients([text]):
            return Intent.STATE_PREFERENCE
    return None
