"""Maps each intent to its handler."""

from loadstar.coach.context import Handler
from loadstar.coach.interpretation.types import Intent

HANDLERS: dict[Intent, Handler] = {
}
