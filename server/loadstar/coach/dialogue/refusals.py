"""Detects a negated request, such as "don't skip Friday", which the classifier reads as a skip."""

import datetime as dt
import re
from dataclasses import replace

from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.guesses import list_guess_options
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.handlers.drafts import list_cards
from loadstar.coach.interpretation.slots import extract_slots
from loadstar.coach.interpretation.tokens import list_token_words
from loadstar.coach.interpretation.types import Command, Intent, Sentiment
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.replies import Reply, Request
from loadstar.training.proposals.models import ProposalStatus
from loadstar.training.proposals.service import decline_proposal

_REMOVE_PATTERN = r"remov\w+|drop\w*|tak(?:e|ing)|cut\w*|get rid|ditch\w*|delet\w+"
_ADJUST_PATTERN = (
    rf"{_REMOVE_PATTERN}|add\w*|increas\w+|raise(?= (?:my|the|it))|bump\w*|lower(?= (?:my|the|it))"
    r"|reduc\w+|chang\w+|touch|(?:make|go) (?:\w+ ){0,3}(?:harder|easier|heavier|lighter|up|down)"
)
# The words that name the action of each intent.
_ACTION_PATTERNS = {
    Intent.REMOVE_EXERCISE: _REMOVE_PATTERN,
    Intent.SWAP_EXERCISE: r"swap\w*|replac\w+|switch\w*|chang\w+|rotat\w+",
    Intent.ADD_EXERCISE: r"add\w*|put\w*|includ\w+",
    Intent.CHANGE_PRESCRIPTION: _ADJUST_PATTERN,
    Intent.CHANGE_VOLUME: _ADJUST_PATTERN,
    Intent.CHANGE_SCHEDULE: r"chang\w+|add\w*|drop\w*",
    Intent.SHORTEN_SESSION: r"shorten\w*|cut\w*|trim\w*|make (?:\w+ ){1,2}shorter",
    Intent.MOVE_SESSION: r"mov(?:e|ing)|reschedul\w+|shift\w*|postpon\w+",
    Intent.SKIP_SESSION: r"skip\w*|cancel\w*",
    Intent.REQUEST_DELOAD: r"deload\w*|(?:light|lighter|easy|easier) week",
    Intent.DELETE_MEMORY: r"forget|delet\w+|remov\w+",
}
# Ends where a refused action starts. "Can not" and "why not" refuse nothing.
_REFUSAL_PATTERN = re.compile(
    r"\b(?:(?<!can )(?<!could )(?<!why )not|never|no need(?: for)?|no(?= deload))"
    r"(?: (?:really|ever|even|actually|want|need|going|like|think|i|you|to|a|the|any|another))* "
)
_LEAVE_ALONE_PATTERN = r"(?:leave|keep) (?:\w+ ){1,4}(?:alone|the same|as (?:it )?is)"
_KEEP_PATTERN = r"(?:keep|leave) (?:it|them) in|but (?:\w+ ){0,2}keep (?:it|them)"


def is_refusal(request: Command) -> bool:
    """Whether `request.text` negates every mention of the action of `request.intent`."""
    text = " ".join(list_token_words(request.text))
    is_exclusion = request.intent == Intent.REMOVE_EXERCISE or (
        request.slots.exercise is not None and request.slots.sentiment == Sentiment.DISLIKE
    )
    if is_exclusion and contains_pattern(text, _KEEP_PATTERN):
        return not contains_pattern(text, rf"not (?:\w+ ){{0,2}}(?:{_KEEP_PATTERN})")
    pattern = _ACTION_PATTERNS.get(request.intent)
    if pattern is None:
        return False
    refused_indices = {match.end() for match in _REFUSAL_PATTERN.finditer(text)}
    action_indices = {match.start() for match in re.finditer(rf"\b(?:{pattern})\b", text)}
    return bool(action_indices) and action_indices <= refused_indices


def drop_refused_subject(command: Command, today: dt.date) -> Command:
    """In "don't swap the rows, swap the squats", read the slots from the second clause alone."""
    clauses = re.split(r"[,;]|\. |\bbut\b", command.text)
    kept = [
        clause
        for clause in clauses
        if not is_refusal(replace(command, text=clause))
        and not contains_pattern(clause, _LEAVE_ALONE_PATTERN)
    ]
    if len(kept) == len(clauses) or is_refusal(command):
        return command
    text = ",".join(kept)
    slots = extract_slots(command.intent, text, today)
    has_subject = slots.exercise or slots.muscle or slots.session_date
    return replace(command, slots=slots, text=text) if has_subject else command


def answer_refusal(context: CoachContext, dialogue: DialogueState, request: Request) -> Turn:
    """Withdraw an open card for the refused action, and offer `request` in case of a misreading."""
    previous = dialogue.last_request
    if previous and dialogue.request_count == 1 and _is_same_action(previous, request):
        for card in list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING):
            decline_proposal(context.db, context.user, card.id, context.now)
    options = list_guess_options(context, [request])
    chips = tuple(replace(option, label=f"{option.label} anyway") for option in options)
    return Turn.from_reply(Reply(context.render("dialogue.unchanged"), chips))


def _is_same_action(previous: Request, request: Request) -> bool:
    """Whether `request` has the intent of `previous` and names no other day or muscle."""
    return previous.intent == request.intent and all(
        getattr(request.slots, name) in (None, getattr(previous.slots, name))
        for name in ("muscle", "session_date")
    )
