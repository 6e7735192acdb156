"""What a handler receives and returns."""

import uuid
from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Any

from loadstar.coach.interpretation.types import Command, ExerciseMention, Intent, Slots
from loadstar.exercises.types import Exercise
from loadstar.phases.rules.goals import PhaseGoal
from loadstar.training.proposals.models import ChangeProposal
from loadstar.weigh_ins.schemas import WeighInDraft


@dataclass(frozen=True)
class Request(Command):
    """A command, with the choices that the user can only make by answering the coach."""

    # The user has accepted a warning about this request.
    is_confirmed: bool = False
    is_full_rest: bool | None = None
    is_for_all_exercises: bool = False
    is_exchange: bool = False
    memory_item_id: uuid.UUID | None = None
    # Further changes to the same exercise, such as "lighter" in "bench 4 sets and lighter".
    further_parts: tuple[Command, ...] = ()


def create_request(intent: Intent, slots: Slots | None = None, text: str = "") -> Request:
    return Request(intent, slots or Slots(), text, confidence=1)


def update_slots(request: Request, **values: Any) -> Request:  # noqa: ANN401 (the fields of Slots)
    return replace(request, slots=replace(request.slots, **values))


def has_amount(slots: Slots) -> bool:
    return (slots.set_count, slots.rep_count, slots.weight) != (None, None, None)


def create_mention(exercise: Exercise) -> ExerciseMention:
    return ExerciseMention(exercise.name, (exercise.id,))


@dataclass(frozen=True)
class QuickReply:
    """A chip. Choosing it runs `request` without interpretation."""

    label: str
    # None drops the subject.
    request: Request | None
    # A regular expression. A short typed answer that matches it chooses this chip too.
    answer_pattern: str | None = None
    # A card that `request` raises replaces the open card of the message that offered the chip.
    is_alternative: bool = True


class LinkKind(StrEnum):
    MEMORY = "memory"
    EXERCISE = "exercise"
    PLAN = "plan"
    PHASE = "phase"
    PHASE_SETUP = "phase_setup"
    HISTORY = "history"
    FOOD = "food"
    MEAL_PLAN = "meal_plan"
    SETTINGS = "settings"


@dataclass(frozen=True)
class Link:
    kind: LinkKind
    label: str
    exercise_id: str | None = None
    # The goal that Phase Setup preselects.
    goal: PhaseGoal | None = None


FOOD_LINK = Link(LinkKind.FOOD, "Open Food")
HISTORY_LINK = Link(LinkKind.HISTORY, "Open History")
MEAL_PLAN_LINK = Link(LinkKind.MEAL_PLAN, "Open meal plan")
MEMORY_LINK = Link(LinkKind.MEMORY, "Open Memory")
SETTINGS_LINK = Link(LinkKind.SETTINGS, "Open Settings")


@dataclass(frozen=True)
class Question:
    """`request` runs again once the answer has supplied the `Slots` field `slot_name`."""

    request: Request
    slot_name: str
    # What "you pick" and "not sure" choose.
    default_reply: QuickReply | None = None


@dataclass(frozen=True)
class Reply:
    text: str
    quick_replies: tuple[QuickReply, ...] = ()
    links: tuple[Link, ...] = ()
    proposal: ChangeProposal | None = None
    meal_draft_id: uuid.UUID | None = None
    weigh_in_draft: WeighInDraft | None = None
    question: Question | None = None
    # What a typed "yes" and "no" choose, when `text` ends in a yes-or-no question.
    yes_reply: QuickReply | None = None
    no_reply: QuickReply | None = None
    # The exercise that "it" means in the next message.
    exercise_id: str | None = None
    # The answer to a following "why?". It is stored, so it must not quote a memory item.
    explanation: str | None = None
    # The answer to a following "is that enough?".
    assessment: str | None = None

    @property
    def is_question(self) -> bool:
        return self.question is not None or self.yes_reply is not None
