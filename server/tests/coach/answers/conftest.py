"""Fixtures that run a handler without the interpreter."""

import pytest

from loadstar.coach.answers.registry import ANSWER_HANDLERS
from loadstar.coach.interpretation.types import Slots
from loadstar.coach.replies import create_mention, create_request
from loadstar.coach.service import create_context
from loadstar.exercises.catalogue import load_catalogue
from loadstar.profiles.models import CoachPersona


@pytest.fixture
def ask(db, user, clock):
    """Return the reply of the handler of `intent`, in the voice of `persona`."""

    def run_handler(intent, text="", exercise_id=None, persona=CoachPersona.WARM, **slots):
        db.expire_all()
        mention = create_mention(load_catalogue()[exercise_id]) if exercise_id else None
        request = create_request(intent, Slots(exercise=mention, **slots), text)
        context = create_context(db, user, clock.now())
        context.profile.coach_persona = persona
        reply = ANSWER_HANDLERS[intent](context, request)
        db.commit()
        return reply

    return run_handler


@pytest.fixture
def log_squats(phone, clock):
    """Log one session of back squats at `kg`, with a target of 5 reps. Advances seven days."""

    def log(kg, *rep_counts):
        sets = [{"kg": kg, "target_kg": kg, "reps": reps, "rir": 2} for reps in rep_counts]
        items = phone.create_workout(phone.get_next_session_with("back_squat"), *sets)
        # One at a time, as a phone with a connection sends them.
        for item in items:
            phone.sync(item)
        # The week's other sessions are finished without sets, so that squats stay a week apart.
        for _ in range(2):
            clock.advance(days=2)
            phone.sync(*phone.create_workout(phone.get_next_session()))
        clock.advance(days=3)
        return items[1:-1]

    return log
