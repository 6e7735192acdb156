"""The chips that offer an easier session."""

from loadstar.coach.interpretation.types import Intent, Scope, Slots
from loadstar.coach.replies import QuickReply, create_request

LIGHTER_SESSION_CHOICE = QuickReply(
    "Make it lighter", create_request(Intent.REQUEST_DELOAD, Slots(scope=Scope.TODAY_ONLY))
)
EASIER_SESSION_CHOICES = (
    QuickReply("Make it shorter", create_request(Intent.SHORTEN_SESSION)),
    LIGHTER_SESSION_CHOICE,
    QuickReply("Move it to another day", create_request(Intent.MOVE_SESSION)),
)
