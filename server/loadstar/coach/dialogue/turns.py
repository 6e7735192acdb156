"""Decides what a message asks for, given the conversation so far."""

from dataclasses import dataclass

from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.state import DialogueState
from loadstar.coach.replies import Reply


@dataclass(frozen=True)
class Turn:
    replies: tuple[Reply, ...]
    dialogue: DialogueState


def take_turn(context: CoachContext, dialogue: DialogueState, text: str) -> Turn:
    raise NotImplementedError
