"""Decides what a message asks for, given the conversation so far."""

from dataclasses import replace

from loadstar.coach.answers.health import answer_health_warning
from loadstar.coach.answers.registry import ANSWER_HANDLERS
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.acts import DialogueAct, parse_dialogue_act, parse_option_index
from loadstar.coach.dialogue.asides import answer_asides
from loadstar.coach.dialogue.back_references import answer_back_reference
from loadstar.coach.dialogue.compounds import regroup_requests
from loadstar.coach.dialogue.execution import run_requests
from loadstar.coach.dialogue.follow_ups import (
    amend_request,
    complete_request,
    convert_skip_to_move,
    is_fragment,
    read_adjustment,
)
from loadstar.coach.dialogue.life_mode_context import apply_life_mode_context
from loadstar.coach.dialogue.meal_ideas import refine_meal_ideas
from loadstar.coach.dialogue.references import create_requests
from loadstar.coach.dialogue.refusals import answer_refusal, drop_refused_subject, is_refusal
from loadstar.coach.dialogue.short_answers import answer_dialogue_act, remind_of_emergency
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.dialogue.unclear import answer_unclear_message
from loadstar.coach.handlers.drafts import list_cards
from loadstar.coach.interpretation.interpreter import interpret_message
from loadstar.coach.interpretation.types import Intent, Interpretation
from loadstar.coach.keywords import contains_pattern, normalize_text
from loadstar.coach.replies import QuickReply, Reply, Request
from loadstar.training.proposals.models import ProposalStatus
from loadstar.training.proposals.service import decline_proposal

MAX_ANSWER_WORD_COUNT = 6
_VAGUE_INTENTS = (Intent.SMALL_TALK, Intent.ASK_CONCEPT, Intent.OUT_OF_SCOPE)


def take_turn(context: CoachContext, dialogue: DialogueState, text: str) -> Turn:
    """Chips and bare answers match the whole of `text`, so neither can hide an emergency."""
    act = parse_dialogue_act(text)
    if option := _find_chosen_option(dialogue, text, act):
        return _run_option(context, dialogue, option)
    if act:
        return answer_dialogue_act(context, dialogue, act, text)
    if parse_option_index(text) is not None:
        return answer_dialogue_act(context, dialogue, DialogueAct.ASK_OTHER, text)

    interpretation = interpret_message(text, context.today)
    commands = tuple(drop_refused_subject(item, context.today) for item in interpretation.commands)
    requests = create_requests(commands, dialogue.exercise_id, context.today)
    if turn := _answer_safety_concern(context, dialogue, text, requests):
        return turn
    if option := _match_answer_pattern(dialogue, text):
        return _run_option(context, dialogue, option)
    return _answer_requests(context, dialogue, text, interpretation, requests)


def _answer_requests(
    context: CoachContext,
    dialogue: DialogueState,
    text: str,
    interpretation: Interpretation,
    requests: list[Request],
) -> Turn:
    guesses = create_requests(interpretation.guesses[:1], dialogue.exercise_id, context.today)
    readings = requests or guesses
    if readings and all(map(is_refusal, readings)):
        return answer_refusal(context, dialogue, readings[0])
    requests = [request for request in requests if not is_refusal(request)]
    if turn := (
        refine_meal_ideas(context, dialogue, text, requests)
        or answer_back_reference(context, dialogue, text, requests)
    ):
        return turn
    if follow_up := _find_follow_up(context, dialogue, text, interpretation):
        is_revision = _has_same_subject(dialogue.last_request, follow_up)
        return _run_follow_up(context, dialogue, follow_up, is_revision=is_revision)
    if requests := apply_life_mode_context(context, text, requests):
        turn = run_requests(context, regroup_requests(requests, context.today))
        turn = _keep_subject_through_small_talk(dialogue, turn)
        return answer_asides(context, turn, text, guesses if interpretation.commands else ())
    return answer_unclear_message(context, dialogue, text, interpretation.guesses)


def _answer_safety_concern(
    context: CoachContext, dialogue: DialogueState, text: str, requests: list[Request]
) -> Turn | None:
    if emergencies := [item for item in requests if item.intent == Intent.REPORT_EMERGENCY]:
        return run_requests(context, emergencies[:1])
    is_vague = all(request.intent in _VAGUE_INTENTS for request in requests)
    if is_vague and (reminder := remind_of_emergency(dialogue)):
        return reminder
    warning = answer_health_warning(context, text)
    return Turn.from_reply(warning) if warning else None


def _find_chosen_option(
    dialogue: DialogueState, text: str, act: DialogueAct | None
) -> QuickReply | None:
    words = normalize_text(text)
    for option in (*dialogue.quick_replies, *STARTERS):
        if normalize_text(option.label) == words:
            return option

    options = [option for option in dialogue.quick_replies if option.request]
    index = parse_option_index(text)
    if index is not None and -len(options) <= index < len(options):
        return options[index]
    if act == DialogueAct.AFFIRM:
        return dialogue.yes_reply
    if act == DialogueAct.DENY:
        return dialogue.no_reply
    if act == DialogueAct.CANCEL and words == "none":
        return _match_answer_pattern(dialogue, text)
    if act == DialogueAct.DEFER_TO_COACH and dialogue.question:
        return dialogue.question.default_reply
    return None


def _match_answer_pattern(dialogue: DialogueState, text: str) -> QuickReply | None:
    """Return the only chip that a short answer matches."""
    words = normalize_text(text)
    matches = [
        option
        for option in dialogue.quick_replies
        if option.answer_pattern and contains_pattern(words, option.answer_pattern)
    ]
    is_plain_answer = (
        len(words.split()) <= MAX_ANSWER_WORD_COUNT
        and "?" not in text
        and not contains_pattern(words, "dont|not|cant")
    )
    return matches[0] if len(matches) == 1 and is_plain_answer else None


def _run_option(context: CoachContext, dialogue: DialogueState, option: QuickReply) -> Turn:
    if option.request:
        return _run_follow_up(context, dialogue, option.request, is_revision=option.is_alternative)
    if dialogue.deferred_requests:
        return run_requests(context, dialogue.deferred_requests)
    return Turn.from_reply(Reply(context.render("dialogue.cancelled"), STARTERS))


def _find_follow_up(
    context: CoachContext, dialogue: DialogueState, text: str, interpretation: Interpretation
) -> Request | None:
    if dialogue.question:
        completed = complete_request(
            dialogue.question, text, interpretation.commands, context.today
        )
        if completed:
            return completed
    request = dialogue.question.request if dialogue.question else dialogue.last_request
    if request and (move := convert_skip_to_move(request, interpretation.commands)):
        return move
    if not is_fragment(text, context.today) or _is_weigh_in(dialogue, interpretation):
        return None
    exercise_id = dialogue.exercise_id
    adjustment = read_adjustment(exercise_id, text, context.today) if exercise_id else None
    # Once a swap or an addition is approved, what is left to change is the new exercise.
    is_new_exercise = request and request.intent in (Intent.SWAP_EXERCISE, Intent.ADD_EXERCISE)
    if (
        adjustment
        and is_new_exercise
        and list_cards(context, dialogue.proposal_ids, ProposalStatus.APPROVED)
    ):
        return adjustment
    return (amend_request(request, text, context.today) if request else None) or adjustment


def _is_weigh_in(dialogue: DialogueState, interpretation: Interpretation) -> bool:
    """A read-only request takes no weight, so "88.6 today" cannot amend it."""
    request = dialogue.last_request
    return (
        request is not None
        and request.intent in ANSWER_HANDLERS
        and any(command.intent == Intent.LOG_WEIGHT for command in interpretation.commands)
    )


def _run_follow_up(
    context: CoachContext, dialogue: DialogueState, request: Request, *, is_revision: bool
) -> Turn:
    """Run `request`. The card of a revision takes the place of the previous one."""
    turn = run_requests(context, [request, *dialogue.deferred_requests])
    if is_revision and dialogue.request_count == 1 and turn.dialogue.proposal_ids:
        for card in list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING):
            decline_proposal(context.db, context.user, card.id, context.now)
    return turn


def _has_same_subject(first: Request | None, second: Request) -> bool:
    names = ("exercise", "muscle", "body_region")
    return first is not None and all(
        getattr(first.slots, name) == getattr(second.slots, name) for name in names
    )


def _keep_subject_through_small_talk(dialogue: DialogueState, turn: Turn) -> Turn:
    request = turn.dialogue.last_request
    if request is None or request.intent != Intent.SMALL_TALK:
        return turn
    kept = replace(
        turn.dialogue, exercise_id=dialogue.exercise_id, proposal_ids=dialogue.proposal_ids
    )
    return Turn(turn.replies, kept)
