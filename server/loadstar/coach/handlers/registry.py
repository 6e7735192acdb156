"""Maps each intent to its handler."""

from loadstar.coach.answers.registry import ANSWER_HANDLERS
from loadstar.coach.context import Handler
from loadstar.coach.interpretation.types import Intent

HANDLERS: dict[Intent, Handler] = {
    **ANSWER_HANDLERS,
}
