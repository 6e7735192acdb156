import datetime as dt

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from loadstar.coach.handlers.registry import HANDLERS
from loadstar.coach.interpretation import types
from loadstar.coach.interpretation.types import Command, ExerciseMention, Intent, Slots
from loadstar.exercises.types import BodyRegion, Equipment, Muscle
from loadstar.profiles.models import CoachPersona
from loadstar.training.engine.adjustments import LifeModeKind
from tests.coach.helpers import list_planned_sets

MESSAGES = (
    "drop squats and bench", "swap deadlifts for something else", "add dips", "squat 300 kg",
    "more chest", "I only have 20 minutes", "move today to tomorrow", "skip friday",
    "switch to 5 days a week", "I sold my rack", "I need a deload", "I'm travelling for a week",
    "I have the flu", "my knee hurts", "my knee is fine now", "I hate rows", "never on Mondays",
    "nothing overhead", "forget everything", "yes", "approve", "do it", "no", "why?", "undo",
    "the second one", "make it 4", "heavier", "just today", "you pick", "999999999999 sets",
)  # fmt: skip
EXERCISE_IDS = ("back_squat", "bench_press", "plank", "seated_leg_curl", "assisted_dip", "pull_up")

mentions = st.sampled_from(EXERCISE_IDS).map(lambda id_: ExerciseMention(id_, (id_,)))
counts = st.none() | st.integers(0, 12) | st.sampled_from([30, 45, 400])
dates = st.none() | st.dates(dt.date(2027, 1, 8), dt.date(2027, 2, 20))


def sample_optional(enum):
    return st.none() | st.sampled_from(enum)


def sample_tuples(values):
    return st.lists(st.sampled_from(values), max_size=3, unique=True).map(tuple)


slots = st.builds(
    Slots,
    exercise=mentions | st.none(),
    replacement=st.none() | mentions,
    muscles=sample_tuples(Muscle),
    body_region=sample_optional(BodyRegion),
    direction=sample_optional(types.Direction),
    sentiment=sample_optional(types.Sentiment),
    scope=sample_optional(types.Scope),
    mode=sample_optional(LifeModeKind),
    set_count=counts,
    rep_count=counts,
    weight=st.none() | st.floats(0, 600),
    is_weight_difference=st.booleans(),
    duration_minutes=counts,
    days_per_week=counts,
    session_date=dates,
    source_date=dates,
    start_date=dates,
    end_date=dates,
    weekdays=sample_tuples(range(7)),
    equipment=sample_tuples(Equipment),
    equipment_change=sample_optional(types.EquipmentChange),
)
commands = st.builds(Command, st.sampled_from(Intent), slots, st.sampled_from(MESSAGES), st.just(1))
# A typed message, the index of a chip to tap, or the commands of an interpreted message.
steps = st.sampled_from(MESSAGES) | st.integers(0, 5) | st.lists(commands, min_size=1, max_size=3)


@settings(max_examples=25, deadline=None, suppress_health_check=list(HealthCheck))
@given(persona=st.sampled_from(CoachPersona), conversation=st.lists(steps, min_size=4, max_size=8))
def test_no_conversation_changes_a_planned_set_without_approve(create_chat, persona, conversation):
    chat = create_chat()
    chat.phone.client.patch("/profile", json={"coach_persona": persona}).raise_for_status()
    expected = list_planned_sets(chat.phone)

    chips = []
    for step in conversation:
        if isinstance(step, list):
            reply = chat.send_interpreted(*step)[-1]
        elif isinstance(step, int):
            reply = chat.send(chips[step % len(chips)] if chips else "yes")
        else:
            reply = chat.send(step)
        chips = reply["quick_replies"]

    assert chat.list_messages()
    assert list_planned_sets(chat.phone) == expected


@pytest.mark.parametrize("intent", Intent)
def test_every_intent_has_a_handler(intent):
    assert intent in HANDLERS
