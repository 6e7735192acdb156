"""Replies to a bare "yes", "no", "why?" or "undo" that chooses no quick reply."""

from dataclasses import replace

from loadstar.coach.answers.emergencies import is_urgent
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.acts import DialogueAct
from loadstar.coach.dialogue.execution import run_requests
from loadstar.coach.dialogue.meal_ideas import find_idea_request
from loadstar.coach.dialogue.starters import STARTERS
from loadstar.coach.dialogue.state import DialogueState, Turn
from loadstar.coach.handlers.drafts import list_cards
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.keywords import contains_pattern
from loadstar.coach.log_cards import LogCard, answer_card, list_latest_cards
from loadstar.coach.replies import MEMORY_LINK, Reply, create_mention, create_request
from loadstar.coach.schemas import LogCardStatus
from loadstar.core.errors import InvalidInputError
from loadstar.exercises.catalogue import load_catalogue
from loadstar.training.proposals.models import ProposalStatus
from loadstar.training.proposals.service import decline_proposal

# After one of these, "forget that" deletes the note that it stored.
_NOTE_INTENTS = (Intent.STATE_CONSTRAINT, Intent.STATE_PREFERENCE)
# The meal and weigh-in cards that each act answers.
_CARD_STATUSES_BY_ACT = {
    DialogueAct.AFFIRM: (LogCardStatus.PENDING,),
    DialogueAct.DENY: (LogCardStatus.PENDING,),
    DialogueAct.CANCEL: (LogCardStatus.PENDING,),
    DialogueAct.UNDO: (LogCardStatus.PENDING, LogCardStatus.SAVED),
}
NO_OPEN_CARD_TEXT = (
    "I haven’t logged anything new. If a card further up is still waiting, tap its Log button."
)
EMERGENCY_REMINDER = (
    "I can’t judge this from here, and your safety matters more than any session. "
    "Please get help now. Training can wait."
)


def answer_dialogue_act(
    context: CoachContext, dialogue: DialogueState, act: DialogueAct, text: str
) -> Turn:
    request = dialogue.last_request
    if reminder := remind_of_emergency(dialogue):
        return reminder
    statuses = () if dialogue.question else _CARD_STATUSES_BY_ACT.get(act, ())
    if statuses and (cards := list_latest_cards(context.db, context.user.id, *statuses)):
        return _answer_log_cards(context, dialogue, cards, is_discarded=act != DialogueAct.AFFIRM)
    match act:
        case DialogueAct.AFFIRM:
            return _answer_yes(context, dialogue, text)
        case DialogueAct.DENY | DialogueAct.CANCEL:
            is_note = request and request.intent in _NOTE_INTENTS and not dialogue.question
            if request and is_note and "forget" in text.lower():
                deletion = create_request(Intent.DELETE_MEMORY, text=request.text)
                return run_requests(context, [deletion])
            return _answer_no(context, dialogue)
        case DialogueAct.UNDO:
            return _answer_undo(context, dialogue)
        case DialogueAct.ASK_WHY:
            return _answer_why(context, dialogue, text)
        case DialogueAct.ASK_OTHER | DialogueAct.DEFER_TO_COACH:
            return _offer_options(context, dialogue)


def remind_of_emergency(dialogue: DialogueState) -> Turn | None:
    """None unless the last request was an urgent emergency."""
    request = dialogue.last_request
    if request and request.intent == Intent.REPORT_EMERGENCY and is_urgent(request):
        return _keep_dialogue(dialogue, EMERGENCY_REMINDER)
    return None


def repeat_options(context: CoachContext, dialogue: DialogueState, template_key: str) -> Turn:
    return _keep_dialogue(dialogue, context.render(template_key))


def _keep_dialogue(dialogue: DialogueState, text: str) -> Turn:
    return Turn((Reply(text, dialogue.quick_replies),), dialogue)


def _answer_log_cards(
    context: CoachContext, dialogue: DialogueState, cards: list[LogCard], *, is_discarded: bool
) -> Turn:
    try:
        for card in cards:
            answer_card(context, card, is_discarded=is_discarded)
    except InvalidInputError as error:
        return Turn.from_reply(Reply(f"{error.message} Tap Edit on the card to fix it."))
    text = context.render("nutrition.discarded" if is_discarded else "nutrition.logged")
    return Turn((Reply(text),), DialogueState(proposal_ids=dialogue.proposal_ids))


def _answer_yes(context: CoachContext, dialogue: DialogueState, text: str) -> Turn:
    """Only the Approve button changes the plan."""
    if dialogue.question:
        return repeat_options(context, dialogue, "dialogue.which_option")
    if list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING):
        return _keep_dialogue(dialogue, context.render("dialogue.tap_approve"))
    if contains_pattern(text, "log"):
        return _keep_dialogue(dialogue, NO_OPEN_CARD_TEXT)
    if dialogue.is_asking and dialogue.quick_replies:
        return repeat_options(context, dialogue, "dialogue.which_option")
    return _keep_dialogue(dialogue, context.render("dialogue.acknowledged"))


def _answer_no(context: CoachContext, dialogue: DialogueState) -> Turn:
    if dialogue.deferred_requests:
        return run_requests(context, dialogue.deferred_requests)
    cards = list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING)
    if dialogue.question or not cards:
        return Turn.from_reply(Reply(context.render("dialogue.cancelled"), STARTERS))
    if len(cards) > 1:
        return _keep_dialogue(dialogue, context.render("dialogue.tap_decline"))
    decline_proposal(context.db, context.user, cards[0].id, context.now)
    return _keep_dialogue(dialogue, context.render("dialogue.declined"))


def _answer_undo(context: CoachContext, dialogue: DialogueState) -> Turn:
    if list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING):
        return _answer_no(context, dialogue)
    return Turn.from_reply(Reply(context.render("dialogue.tap_undo"), links=(MEMORY_LINK,)))


def _offer_options(context: CoachContext, dialogue: DialogueState) -> Turn:
    if request := find_idea_request(dialogue):
        return run_requests(context, [request])
    if dialogue.quick_replies:
        return repeat_options(context, dialogue, "dialogue.options")
    return Turn.from_reply(Reply(context.render("dialogue.open_question"), STARTERS))


def _answer_why(context: CoachContext, dialogue: DialogueState, text: str) -> Turn:
    if dialogue.explanation:
        return _keep_dialogue(replace(dialogue, explanation=None), dialogue.explanation)
    if dialogue.question:
        return repeat_options(context, dialogue, "dialogue.why_asking")
    if list_cards(context, dialogue.proposal_ids, ProposalStatus.PENDING):
        return _keep_dialogue(dialogue, context.render("dialogue.why_card"))
    mention = (
        create_mention(load_catalogue()[dialogue.exercise_id]) if dialogue.exercise_id else None
    )
    return run_requests(context, [create_request(Intent.ASK_REASON, Slots(exercise=mention), text)])
