"""Says where to edit a saved weigh-in or meal, which the chat cannot do."""

from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import FOOD_LINK, HISTORY_LINK, Reply

_VERB_PATTERN = r"delete|remove|erase|undo|edit|fix"
_OBJECT_PATTERN = r"(?:(?:my|the|that|this|an?|todays|yesterdays) (?:[\w.]+ )?)?"
_WEIGH_IN_PATTERN = (
    rf"(?:{_VERB_PATTERN}|correct|^change|(?:i|you) change) {_OBJECT_PATTERN}"
    r"(?:weigh[ -]?ins?|(?:body ?)?weight entry)"
)
_MEAL_PATTERN = (
    rf"(?<!should i )(?:{_VERB_PATTERN}) {_OBJECT_PATTERN}"
    r"(?:breakfast|lunch|dinner|snack|meal|food log)(?! ?plan| ideas?)"
)
_ENTRY_PATTERN = (
    rf"(?:{_VERB_PATTERN}) .* from (?:my|the|todays|yesterdays) (?:food )?(?:log|diary)"
)
WEIGH_IN_TEXT = (
    "I can’t change a saved weigh-in from the chat. Open Progress, tap Weigh-ins on the Bodyweight "
    "card, then tap the entry to edit or delete it."
)
MEAL_TEXT = "I can’t change a saved meal from the chat. Tap it in Food to edit or delete it."
ENTRY_TEXT = (
    "I can’t change your log from the chat. Tap a meal in Food, or a set in History, to edit or "
    "delete it."
)


def answer_log_edit(text: str) -> Reply | None:
    """Return None unless `text` asks to edit or delete a logged entry."""
    if contains_pattern(text, _WEIGH_IN_PATTERN):
        return Reply(WEIGH_IN_TEXT)
    if contains_pattern(text, _MEAL_PATTERN):
        return Reply(MEAL_TEXT, links=(FOOD_LINK,))
    if contains_pattern(text, _ENTRY_PATTERN):
        return Reply(ENTRY_TEXT, links=(FOOD_LINK, HISTORY_LINK))
    return None
