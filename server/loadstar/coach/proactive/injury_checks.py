"""Asks in the thread whether an expired injury still hurts."""

import datetime as dt
import uuid

from sqlalchemy.orm import Session

from loadstar.accounts.models import User
from loadstar.accounts.service import get_local_date
from loadstar.coach.context import CoachContext
from loadstar.coach.dialogue.state import DialogueState
from loadstar.coach.interpretation.types import Intent, Slots
from loadstar.coach.models import MessageKind
from loadstar.coach.proactive.models import PromptKind
from loadstar.coach.proactive.prompts import can_send_prompt, get_last_prompt_date, send_prompt
from loadstar.coach.queries import get_newest_message
from loadstar.coach.replies import MEMORY_LINK, QuickReply, Reply, create_request
from loadstar.coach.service import create_context, get_or_create_thread
from loadstar.coach.wording.formatting import format_body_region
from loadstar.events.publishing import EventTopic, publish_event
from loadstar.exercises.types import BodyRegion
from loadstar.memory.service import list_expired_injuries


def send_injury_check(db: Session, user: User, _period: dt.date, now: dt.datetime) -> None:
    """Ask once for each expiry, about one injury a day."""
    today = get_local_date(user, now)
    kind = PromptKind.INJURY_CHECK
    for injury in list_expired_injuries(db, user.id, today):
        asked_on = get_last_prompt_date(db, user.id, kind, str(injury.id))
        was_asked = asked_on and injury.expires_on and asked_on >= injury.expires_on
        if injury.body_region and not was_asked and can_send_prompt(db, user.id, kind, today):
            context = create_context(db, user, now)
            send_prompt(context, kind, str(injury.id), _build_question(context, injury.body_region))
            publish_event(db, user.id, EventTopic.MEMORY)


def close_injury_check(db: Session, user_id: uuid.UUID, body_region: BodyRegion) -> None:
    """Remove the chips of a question that the user has answered outside the thread."""
    message = get_newest_message(db, user_id)
    if message is None or message.kind != MessageKind.PROACTIVE:
        return
    if message.quick_replies == _build_answers(body_region):
        message.quick_replies = ()
        get_or_create_thread(db, user_id).dialogue = DialogueState()
        publish_event(db, user_id, EventTopic.COACH)


def _build_question(context: CoachContext, body_region: BodyRegion) -> Reply:
    yes_reply, no_reply = _build_answers(body_region)
    return Reply(
        context.render("proactive.injury_check", region=format_body_region(body_region)),
        quick_replies=(yes_reply, no_reply),
        links=(MEMORY_LINK,),
        yes_reply=yes_reply,
        no_reply=no_reply,
    )


def _build_answers(body_region: BodyRegion) -> tuple[QuickReply, QuickReply]:
    slots = Slots(body_region=body_region)
    return (
        QuickReply("Yes, still hurts", create_request(Intent.REPORT_INJURY, slots)),
        QuickReply("No, it’s better", create_request(Intent.REPORT_RECOVERY, slots)),
    )
