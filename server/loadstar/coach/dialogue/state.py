"""What the coach keeps between two messages."""

import datetime as dt
import uuid
from dataclasses import dataclass, replace
from typing import Self

from loadstar.coach.replies import Question, QuickReply, Reply, Request

# After this, a fragment such as "80" no longer amends the last request.
MAX_REQUEST_AGE = dt.timedelta(hours=3)


@dataclass(frozen=True)
class DialogueState:
    # The request that the latest reply answered, which "make it 4" amends.
    last_request: Request | None = None
    requested_at: dt.datetime | None = None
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
    assessment: str | None = None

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
            assessment=reply.assessment,
        )

    def drop_expired_request(self, now: dt.datetime) -> Self:
        is_expired = self.requested_at is not None and now - self.requested_at > MAX_REQUEST_AGE
        return replace(self, last_request=None, question=None) if is_expired else self


@dataclass(frozen=True)
class Turn:
    """The replies to one message, and the state that they leave."""

    replies: tuple[Reply, ...]
    dialogue: DialogueState

    @classmethod
    def from_reply(cls, reply: Reply) -> Self:
        return cls((reply,), DialogueState.from_reply(reply))

    def replace_last_reply(self, reply: Reply) -> Self:
        """`reply` differs from the last one in its text or its chips."""
        dialogue = replace(self.dialogue, quick_replies=reply.quick_replies)
        return replace(self, replies=(*self.replies[:-1], reply), dialogue=dialogue)
