"""Runs the requests of one message and orders their replies."""

from collections.abc import Sequence
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.cards import merge_conflicting_cards
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.handlers.registry import HANDLERS
from loadstar.coach.interpretation.types import Intent
from loadstar.coach.replies import QuickReply, Reply, Request
from loadstar.memory.service import MemoryFullError
from loadstar.training.engine.errors import PlanError

MAX_REQUEST_COUNT = 5
CANCEL_REPLY = QuickReply("Never mind", None)
# These write memory at once. They run first, so that the other proposals respect what they store.
_MEMORY_INTENTS = frozenset(
    {
        Intent.REPORT_INJURY,
        Intent.REPORT_RECOVERY,
        Intent.STATE_CONSTRAINT,
        Intent.STATE_PREFERENCE,
        Intent.DELETE_MEMORY,
    }
)


def run_requests(context: CoachContext, requests: Sequence[Request]) -> Turn:
    """Answer each request. One question at most is asked, last, where its chips are live."""
    requests = [item for item in requests if item.intent != Intent.SMALL_TALK] or requests[:1]
    accepted = sorted(
        requests[:MAX_REQUEST_COUNT], key=lambda request: request.intent not in _MEMORY_INTENTS
    )
    results = [(request, _run_request(context, request)) for request in accepted]
    questions = [(request, reply) for request, reply in results if reply.is_question]
    replies = merge_conflicting_cards(
        context, [reply for _, reply in results if not reply.is_question]
    )
    # Only the last reply has live chips.
    replies.sort(key=lambda reply: bool(reply.quick_replies) and reply.proposal is None)
    replies = _append_approval_hint(context, replies)
    if len(requests) > MAX_REQUEST_COUNT:
        replies.append(Reply(context.render("dialogue.too_many", count=MAX_REQUEST_COUNT)))
    if questions:
        replies.append(_append_cancel_reply(questions[0][1]))

    dialogue = replace(
        DialogueState.from_reply(replies[-1]),
        last_request=questions[0][0] if questions else accepted[-1],
        requested_at=context.now,
        deferred_requests=tuple(request for request, _ in questions[1:]),
        proposal_ids=tuple(reply.proposal.id for reply in replies if reply.proposal),
        request_count=len(accepted),
    )
    return Turn(tuple(replies), dialogue)


def _run_request(context: CoachContext, request: Request) -> Reply:
    try:
        return HANDLERS[request.intent](context, request)
    except (PlanError, MemoryFullError) as error:
        mention = request.slots.exercise
        return Reply(
            context.render("dialogue.refused", reason=error.message),
            exercise_id=context.resolve_exercise(mention).id if mention else None,
        )


def _append_approval_hint(context: CoachContext, replies: list[Reply]) -> list[Reply]:
    last_card = next((reply for reply in reversed(replies) if reply.proposal), None)
    if last_card is None:
        return replies
    text = f"{last_card.text} {context.render('dialogue.approval_hint')}"
    return [replace(reply, text=text) if reply is last_card else reply for reply in replies]


def _append_cancel_reply(reply: Reply) -> Reply:
    if reply.no_reply:
        return reply
    return replace(reply, quick_replies=(*reply.quick_replies, CANCEL_REPLY))
