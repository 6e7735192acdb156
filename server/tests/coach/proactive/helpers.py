"""Steps shared by the tests of the coach's prompts."""

import datetime as dt

from tests.training.helpers import list_exercise_ids


def list_prompts(phone):
    """Newest first."""
    messages = phone.get("/coach/messages")["messages"]
    return [message for message in messages if message["kind"] == "proactive"]


def create_result(kg, reps=5, rir=2):
    return {"kg": kg, "target_kg": kg, "reps": reps, "rir": rir}


def perform_weekly_squats(phone, clock, *results):
    """One session of one set for each of `results`, a week apart."""
    for result in results:
        clock.advance(days=7)
        _finish_sessions_without_squats(phone)
        phone.perform_squats(result)


def _finish_sessions_without_squats(phone):
    for session in phone.list_sessions():
        if "back_squat" in list_exercise_ids(session):
            return
        phone.sync(*phone.create_workout(session))


def set_utc_time(clock, time):
    clock.set_time(dt.datetime.fromisoformat(f"{time}Z"))
