"""The quick replies that can be sent at any point of a conversation."""

from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import QuickReply, create_request

STARTERS = tuple(
    QuickReply(label, create_request(intent, text=label), is_alternative=False)
    for label, intent in {
        "What’s my next session?": Intent.ASK_PLAN,
        "I’m short on time": Intent.SHORTEN_SESSION,
        "Swap an exercise": Intent.SWAP_EXERCISE,
        "Something hurts": Intent.REPORT_INJURY,
        "How am I progressing?": Intent.ASK_PROGRESS,
    }.items()
)
