"""Answers the parts of a message that accompany its requests."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.answers.small_talk import contains_self_doubt
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.guesses import append_guess
from loadstar.coach.dialogue.state import Turn
from loadstar.coach.replies import Request

# A guess below this is more likely a remark than a second request.
MIN_OFFERED_CONFIDENCE = 0.4


def answer_asides(context: CoachContext, turn: Turn, text: str, guesses: Sequence[Request]) -> Turn:
    """`guesses` are the readings of the parts of `text` that `turn` has not answered."""
    reply = turn.replies[-1]
    # The interpreter drops small talk beside a request.
    if reply.proposal and contains_self_doubt(text):
        reassurance = context.render("dialogue.reassurance")
        turn = turn.replace_last_reply(replace(reply, text=f"{reply.text}\n\n{reassurance}"))
    likely = [guess for guess in guesses if guess.confidence >= MIN_OFFERED_CONFIDENCE]
    return append_guess(context, turn, likely)
