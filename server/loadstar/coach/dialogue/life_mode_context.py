"""Reads a message against the user's life mode, which the classifier does not see."""

from loadstar.coach.context import CoachContext
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Request, create_request
from loadstar.training.engine.adjustments import LifeModeKind
from loadstar.training.engine.overrides import get_life_mode_on, get_unfinished_life_mode

_EXTENSION_PATTERN = r"(?:days?|weeks?) longer|extend it"
_HOME_EQUIPMENT_PATTERN = r"at home|home gym|bought|sold|ordered|joined|taken|in use|occupied"


def apply_life_mode_context(
    context: CoachContext, text: str, requests: list[Request]
) -> list[Request]:
    """Return one life mode request in place of `requests` if `text` is about one."""
    intents = {request.intent for request in requests}
    if not (_is_extension(context, text, intents) or _is_trip_equipment(context, text, intents)):
        return requests
    return [create_life_mode_request(context, text)]


def create_life_mode_request(context: CoachContext, text: str) -> Request:
    slots = extract_slots(Intent.START_LIFE_MODE, text, context.today)
    return create_request(Intent.START_LIFE_MODE, slots, text)


def _is_extension(context: CoachContext, text: str, intents: set[Intent]) -> bool:
    return (
        intents <= {Intent.CHANGE_SCHEDULE}
        and contains_pattern(text, _EXTENSION_PATTERN)
        and get_unfinished_life_mode(context.state.overrides, context.today) is not None
    )


def _is_trip_equipment(context: CoachContext, text: str, intents: set[Intent]) -> bool:
    """Equipment belongs to a trip that is running, or that the same message announces."""
    if contains_pattern(text, _HOME_EQUIPMENT_PATTERN):
        return False
    if intents == {Intent.START_LIFE_MODE, Intent.CHANGE_EQUIPMENT}:
        return True
    if not intents <= {Intent.CHANGE_EQUIPMENT}:
        return False
    slots = extract_slots(Intent.CHANGE_EQUIPMENT, text, context.today)
    is_stated = bool(slots.equipment_change or (intents and slots.equipment)) and not slots.scope
    life_mode = get_life_mode_on(context.state.overrides, context.today)
    return is_stated and life_mode is not None and life_mode.mode == LifeModeKind.TRAVEL
