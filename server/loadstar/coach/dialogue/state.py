"""What the coach keeps between two messages."""

import uuid
from dataclasses import dataclass
from typing import Self

from loadstar.coach.replies import Question, QuickReply, Reply, Request


@dataclass(frozen=True)
class DialogueState:
    # The request that the latest reply answered, which "make it 4" amends.
    last_request: Request | None = None
    # Requests of the same message that wait for the answer to `question`.
    deferred_requests: tuple[Request, ...] = ()
    # How many requests the latest replies answered, and the proposals that they carry.
    request_count: int = 0
    proposal_ids: tuple[uuid.UUID, ...] = ()
    # The latest reply ends in a question mark, so "yes" is more than an acknowledgement.
    is_asking: bool = False
    # These mirror the fields of the latest `Reply`.
    question: Question | None = None
    quick_replies: tuple[QuickReply, ...] = ()
    yes_reply: QuickReply | None = None
    no_reply: QuickReply | None = None
    exercise_id: str | None = None
    explanation: str | None = None

    @classmethod
    def from_reply(cls, reply: Reply) -> Self:
        return cls(
            proposal_ids=(reply.proposal.id,) if reply.proposal else (),
            is_asking=reply.text.endswith("?"),
            question=reply.question,
            quick_replies=reply.quick_replies,
            yes_reply=reply.yes_reply,
            no_reply=reply.no_reply,
            exercise_id=reply.exercise_id,
            explanation=reply.explanation,
        )


@dataclass(frozen=True)
class Turn:
    """The replies to one message, and the state that they leave."""

    replies: tuple[Reply, ...]
    dialogue: DialogueState

    @classmethod
    def from_reply(cls, reply: Reply) -> Self:
        return cls((reply,), DialogueState.from_reply(reply))
